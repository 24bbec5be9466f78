import { useNavigation } from '@react-navigation/native';

import { Amount } from '../../../components/Amount';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useLedger } from '../../../components/hooks/useLedger';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { TransactionRow } from '../../../components/records/TransactionRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { getMonth } from '../../../domain/dates';
import { useTranslate } from '../../../i18n/useTranslate';
import type { SubscriptionDetail } from '../../../services/subscriptionService';
import { useAppTheme } from '../../../theme/appTheme';

export function PaymentHistory({
  subscription,
  recentPayments,
  paymentTotals,
}: SubscriptionDetail) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { formatDate, formatMonth } = useDates();
  const { getPaymentMethod } = useLedger();
  const { paymentCount, amount, firstDate } = paymentTotals;
  const seeAllAction = {
    label: t('subscriptions.detail.seeAllPayments', { count: paymentCount }),
    onPress: () =>
      navigation.navigate('TransactionSearch', { filter: { subscriptionId: subscription.id } }),
  };

  return (
    <>
      <SectionLabel
        title={t('subscriptions.detail.history')}
        action={paymentCount > recentPayments.length ? seeAllAction : undefined}
      />
      <ListCard>
        {firstDate === null ? (
          <ListRow
            title={t('subscriptions.detail.noPaymentsTitle')}
            subtitle={t('subscriptions.detail.noPaymentsMessage')}
            isSubtitleMultiline
            leading={<IconTile name="receipt-outline" color={colors.neutralFill} />}
          />
        ) : (
          <ListRow
            title={t('subscriptions.detail.totalPaid', {
              date: formatMonth(getMonth(firstDate), 'shortWithYear'),
            })}
            titleColor="textMuted"
            trailing={<Amount amount={amount} />}
          />
        )}
        {recentPayments.map((transaction) => (
          <TransactionRow
            key={transaction.id}
            transaction={transaction}
            hasDate
            title={formatDate(transaction.date)}
            subtitle={getPaymentMethod(transaction.paymentMethodId).name}
            leading={<IconTile name="checkmark-circle-outline" color={colors.successFill} />}
          />
        ))}
      </ListCard>
    </>
  );
}
