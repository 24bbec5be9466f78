import { Badge } from '../../../components/Badge';
import type { SubscriptionStatus } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { STATUS_TONES } from '../subscriptionAppearance';

export function StatusBadge({ status }: { status: SubscriptionStatus }) {
  const t = useTranslate();
  return <Badge label={t(`subscriptions.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
