import { useWindowDimensions, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import {
  calculateSubscriptionCost,
  getSubscriptionStatus,
  type Subscription,
} from '../../../domain/subscription';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';
import { DUE_TEXT_COLORS } from '../subscriptionAppearance';
import { StatusBadge } from './StatusBadge';
import { SubscriptionTile } from './SubscriptionTile';

/** At the default text size. With less room for each, the two columns become one. */
const MIN_COLUMN_WIDTH = 110;

function SubscriptionFacts({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { formatDate } = useDates();
  const { getCategory, getPaymentMethod } = useLedger();
  const { isActive, nextDueDate, lastPaidDate, reminderDays } = subscription;
  const yearlyCost = calculateSubscriptionCost([{ ...subscription, isActive: true }]).yearly;
  const reminderText =
    reminderDays === 0
      ? t('subscriptions.detail.reminderOnDueDate')
      : t('subscriptions.detail.reminderBefore', { count: reminderDays });
  const facts = [
    { label: t('subscriptions.detail.nextDue'), value: isActive ? formatDate(nextDueDate) : '—' },
    {
      label: t('subscriptions.detail.lastPaid'),
      value: lastPaidDate ? formatDate(lastPaidDate) : t('subscriptions.detail.neverPaid'),
    },
    {
      label: t('subscriptions.yearlyCost'),
      value: <Amount amount={yearlyCost} maxWidthRatio={0.36} />,
    },
    { label: t('subscriptions.detail.reminder'), value: isActive ? reminderText : '—' },
    { label: t('common.category'), value: getCategory(subscription.categoryId).name },
    {
      label: t('common.paymentMethod'),
      value: getPaymentMethod(subscription.paymentMethodId).name,
    },
  ];
  return (
    <View style={tw`flex-row flex-wrap gap-y-3`}>
      {facts.map(({ label, value }) => (
        <View key={label} style={[tw`grow w-1/2 pr-2`, { minWidth: MIN_COLUMN_WIDTH * fontScale }]}>
          <Stat label={label}>{value}</Stat>
        </View>
      ))}
    </View>
  );
}

export function SubscriptionOverview({ subscription }: { subscription: Subscription }) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { formatDueDate } = useDates();
  const status = getSubscriptionStatus(subscription, useToday());
  return (
    <Card style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-4`}>
        <SubscriptionTile subscription={subscription} size={60} />
        <View accessible style={tw`flex-1`}>
          <Amount amount={subscription.amount} variant="heading" maxWidthRatio={0.55} />
          <Text variant="caption" color="textMuted">
            {t(`subscriptions.perCycle.${subscription.cycle}`)}
          </Text>
        </View>
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <Text variant="caption" weight="medium" color={DUE_TEXT_COLORS[status]} style={tw`flex-1`}>
          {subscription.isActive
            ? formatDueDate(subscription.nextDueDate)
            : t('subscriptions.detail.pausedNote')}
        </Text>
        <StatusBadge status={status} />
      </View>
      <Divider />
      <SubscriptionFacts subscription={subscription} />
    </Card>
  );
}
