import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useIsAmountWide } from '../../../components/hooks/useIsAmountWide';
import { useLedger } from '../../../components/hooks/useLedger';
import { useMoney } from '../../../components/hooks/useMoney';
import { IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { CategoryTile } from '../../../components/records/CategoryTile';
import { Stat } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getNextDueDate, type LoanSummary } from '../../../domain/loan';
import { formatRate } from '../../../domain/loanForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

interface LoanItemProps {
  summary: LoanSummary;
}

function RepaymentProgress({ summary }: LoanItemProps) {
  const t = useTranslate();
  const { tw, colors } = useAppTheme();
  const { formatDueDate } = useDates();
  const nextDueDate = getNextDueDate(summary);
  const isOverdue = nextDueDate < useToday();
  return (
    <>
      <ProgressBar ratio={summary.repaidPercent / 100} color={colors.successFill} />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5`}>
        <Text variant="caption" color="textMuted">
          {t('loans.progress', { percent: summary.repaidPercent, count: summary.remainingCount })}
        </Text>
        <Badge
          label={formatDueDate(nextDueDate)}
          tone={isOverdue ? 'danger' : 'neutral'}
          icon={isOverdue ? 'alert-circle-outline' : 'calendar-outline'}
        />
      </View>
    </>
  );
}

export function OpenLoanCard({ summary }: LoanItemProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const money = useMoney();
  const navigation = useNavigation();
  const { getCategory } = useLedger();
  const { loan } = summary;
  const isAmountBelow = useIsAmountWide(summary.outstandingAmount);
  const termsText = t('loans.perMonthAtRate', {
    amount: money.format(loan.installmentAmount),
    rate: formatRate(loan.annualRatePercent, money.decimalSeparator),
  });
  return (
    <ListCard>
      <ListRow
        title={loan.name}
        subtitle={termsText}
        isSubtitleMultiline
        leading={<CategoryTile category={getCategory(loan.categoryId)} />}
        trailing={
          !isAmountBelow && (
            <>
              <Amount amount={summary.outstandingAmount} />
              <Text variant="caption" color="textMuted">
                {t('loans.owed')}
              </Text>
            </>
          )
        }
        footer={
          <>
            {isAmountBelow && (
              <Stat label={t('loans.stillOwed')}>
                <Amount amount={summary.outstandingAmount} variant="title" />
              </Stat>
            )}
            <RepaymentProgress summary={summary} />
          </>
        }
        style={tw`py-4`}
        onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
      />
    </ListCard>
  );
}

export function ClosedLoanRow({ summary: { loan } }: LoanItemProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  const money = useMoney();
  const navigation = useNavigation();
  return (
    <ListRow
      title={loan.name}
      subtitle={t('loans.principalAtRate', {
        amount: money.format(loan.principalAmount),
        rate: formatRate(loan.annualRatePercent, money.decimalSeparator),
      })}
      isSubtitleMultiline
      leading={<IconTile name="checkmark-done-outline" color={colors.successFill} />}
      trailing={<Badge label={t('loans.paidOff')} tone="success" />}
      onPress={() => navigation.navigate('LoanDetail', { loanId: loan.id })}
    />
  );
}
