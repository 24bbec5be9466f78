import { useNavigation } from '@react-navigation/native';

import { getSignedAmount, type Transaction } from '../../domain/transaction';
import { useTranslate } from '../../i18n/useTranslate';
import { useToday } from '../../store/hooks';
import { Amount } from '../Amount';
import { useDates } from '../hooks/useDates';
import { useLedger } from '../hooks/useLedger';
import { useMoney } from '../hooks/useMoney';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../ListRow';
import { Text } from '../Text';
import { CategoryTile } from './CategoryTile';

interface TransactionRowProps extends Partial<ListRowProps> {
  transaction: Transaction;
  /** Shows the date in place of the payment method, for lists that are not grouped by day. */
  hasDate?: boolean;
}

/** Opens the transaction's form unless `onPress` is given. */
export function TransactionRow({ transaction, hasDate, ...rowProps }: TransactionRowProps) {
  const t = useTranslate();
  const navigation = useNavigation();
  const money = useMoney();
  const { formatDay } = useDates();
  const { getCategory, getPaymentMethod } = useLedger();
  const isUpcoming = transaction.date > useToday();

  const category = getCategory(transaction.categoryId);
  const amount = getSignedAmount(transaction);
  const hasReceipt = transaction.receiptPaths.length > 0;
  const isRecurring = transaction.recurringId !== null;
  const title = transaction.note.replace(/\s+/g, ' ') || category.name;
  const details = [
    transaction.note !== '' && category.name,
    hasDate ? formatDay(transaction.date) : getPaymentMethod(transaction.paymentMethodId).name,
  ].filter(Boolean);
  const spokenParts = [
    title,
    money.format(amount, { hasPlusSign: true }),
    ...details,
    isUpcoming && t('common.upcoming'),
    isRecurring && t('common.isRecurring'),
    hasReceipt && t('common.hasReceipt'),
  ];

  return (
    <ListRow
      aria-label={spokenParts.filter(Boolean).join(', ')}
      title={title}
      subtitle={details.join(' · ')}
      subtitleAccessory={
        <>
          {isRecurring && <Icon name="repeat" size={14} color="textMuted" />}
          {hasReceipt && <Icon name="attach" size={15} color="textMuted" />}
        </>
      }
      leading={<CategoryTile category={category} />}
      trailing={
        <>
          <Amount amount={amount} isSigned />
          {isUpcoming && (
            <Text variant="micro" weight="medium" color="info">
              {t('common.upcoming')}
            </Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('TransactionForm', { transactionId: transaction.id })}
      {...rowProps}
    />
  );
}
