import { Chip, ChipScroller } from '../../../components/Chip';
import { SUBSCRIPTION_STATUSES, type SubscriptionStatus } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';

interface StatusChipsProps {
  /** The status of each subscription. */
  statuses: SubscriptionStatus[];
  /** Null selects all. */
  selectedStatus: SubscriptionStatus | null;
  onSelect: (status: SubscriptionStatus | null) => void;
}

export function StatusChips({ statuses, selectedStatus, onSelect }: StatusChipsProps) {
  const t = useTranslate();
  const statusChoices = SUBSCRIPTION_STATUSES.map((status) => ({
    status,
    label: t(`subscriptions.statuses.${status}`),
    total: statuses.filter((other) => other === status).length,
  }));
  const choices = [
    { status: null, label: t('subscriptions.filterAll'), total: statuses.length },
    ...statusChoices.filter(({ status, total }) => total > 0 || status === selectedStatus),
  ];
  return (
    <ChipScroller>
      {choices.map(({ status, label, total }) => (
        <Chip
          key={label}
          role="radio"
          aria-checked={status === selectedStatus}
          label={t('subscriptions.filterLabel', { label, total })}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipScroller>
  );
}
