import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Subscription, SubscriptionStatus } from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useAppTheme } from '../../../theme/appTheme';
import { DUE_TEXT_COLORS } from '../subscriptionAppearance';
import { StatusBadge } from './StatusBadge';
import { SubscriptionTile } from './SubscriptionTile';

interface SubscriptionRowProps {
  subscription: Subscription;
  status: SubscriptionStatus;
}

export function SubscriptionRow({ subscription, status }: SubscriptionRowProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const money = useMoney();
  const { formatShortDate } = useDates();
  const { id, name, amount, cycle, nextDueDate, isActive } = subscription;
  const details = [t(`subscriptions.cycles.${cycle}`)];
  const date = formatShortDate(nextDueDate);
  // Beside the "Paid" badge, a bare date would read as the date of the payment.
  if (isActive) details.push(status === 'paid' ? t('subscriptions.nextDueOn', { date }) : date);
  return (
    <ListRow
      aria-label={[
        name,
        money.format(amount),
        ...details,
        t(`subscriptions.statuses.${status}`),
      ].join(', ')}
      title={name}
      titleColor={isActive ? 'text' : 'textMuted'}
      subtitle={details.join(' · ')}
      isSubtitleMultiline
      leading={<SubscriptionTile subscription={subscription} />}
      trailing={
        <>
          <Amount amount={amount} color={isActive ? 'text' : 'textMuted'} />
          <StatusBadge status={status} />
        </>
      }
      onPress={() => navigation.navigate('SubscriptionDetail', { subscriptionId: id })}
    />
  );
}

/** An overdue or upcoming subscription, with its "Mark paid" button. */
export function PayableSubscriptionCard({
  subscription,
  status,
  onMarkPaid,
}: SubscriptionRowProps & { onMarkPaid: () => void }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatDueDate } = useDates();
  return (
    <ListCard>
      <SubscriptionRow subscription={subscription} status={status} />
      <View style={tw`flex-row items-center gap-2 pl-4`}>
        <Text
          variant="caption"
          weight="medium"
          color={DUE_TEXT_COLORS[status]}
          style={tw`flex-1 py-2`}
        >
          {formatDueDate(subscription.nextDueDate)}
        </Text>
        <Button
          variant="text"
          isCompact
          icon="checkmark-circle-outline"
          label={t('subscriptions.payment.markPaid')}
          accessibilityLabel={t('subscriptions.payment.markNamePaid', { name: subscription.name })}
          onPress={onMarkPaid}
        />
      </View>
    </ListCard>
  );
}
