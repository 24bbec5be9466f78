import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { RingPercent, RingSummary } from '../../../components/RingSummary';
import { Stat, StatRow } from '../../../components/Stat';
import { getMonth } from '../../../domain/dates';
import { getNextDueDate, type LoanSummary } from '../../../domain/loan';
import { formatRate } from '../../../domain/loanForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

interface SummaryProps {
  summary: LoanSummary;
}

function RepaidRing({ summary: { repaidPercent: percent, remainingCount } }: SummaryProps) {
  const t = useTranslate();
  const { colors } = useAppTheme();
  return (
    <ProgressRing
      ratio={percent / 100}
      color={colors.successFill}
      label={t('loans.percentRepaid', { percent })}
    >
      {remainingCount === 0 ? (
        <Icon name="checkmark" size={44} color="success" />
      ) : (
        <RingPercent percent={percent} caption={t('loans.repaid')} />
      )}
    </ProgressRing>
  );
}

function UpcomingStats({ summary }: SummaryProps) {
  const t = useTranslate();
  const { formatShortDate, formatMonth } = useDates();
  const nextDueDate = getNextDueDate(summary);
  const isOverdue = nextDueDate < useToday();
  return (
    <StatRow>
      <Stat
        label={t(isOverdue ? 'loans.overdueSince' : 'loans.nextDue')}
        labelColor={isOverdue ? 'danger' : 'textMuted'}
      >
        {formatShortDate(nextDueDate)}
      </Stat>
      <Stat label={t('loans.eachMonth')}>
        <Amount amount={summary.loan.installmentAmount} />
      </Stat>
      <Stat label={t('loans.ends')}>{formatMonth(getMonth(summary.endDate), 'shortWithYear')}</Stat>
    </StatRow>
  );
}

export function LoanProgressCard({ summary }: SummaryProps) {
  const t = useTranslate();
  const money = useMoney();
  const { loan, remainingCount } = summary;
  const isOpen = remainingCount > 0;
  return (
    <Card>
      <RingSummary
        ring={<RepaidRing summary={summary} />}
        label={t(isOpen ? 'loans.stillOwed' : 'loans.repaidInFull')}
        amount={isOpen ? summary.outstandingAmount : loan.principalAmount}
        totalAmount={loan.principalAmount}
        caption={t(isOpen ? 'loans.ofPrincipalAtRate' : 'loans.installmentsAtRate', {
          amount: money.format(loan.principalAmount),
          count: summary.installmentCount,
          rate: formatRate(loan.annualRatePercent, money.decimalSeparator),
        })}
        badge={
          isOpen ? (
            <Badge tone="success" label={t('loans.remainingCount', { count: remainingCount })} />
          ) : (
            <Badge tone="success" icon="ribbon-outline" label={t('loans.paidOff')} />
          )
        }
      />
      {isOpen && (
        <>
          <Divider />
          <UpcomingStats summary={summary} />
        </>
      )}
    </Card>
  );
}
