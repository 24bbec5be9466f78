import { useWindowDimensions, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { useDates } from '../../../components/hooks/useDates';
import { useMoney } from '../../../components/hooks/useMoney';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { getMonth } from '../../../domain/dates';
import { getNextDueDate, type LoanSummary } from '../../../domain/loan';
import { formatRate } from '../../../domain/loanForm';
import { useTranslate } from '../../../i18n/useTranslate';
import { useToday } from '../../../store/hooks';
import { useAppTheme } from '../../../theme/appTheme';

/** The window width taken by the gutters, the card's padding, the ring and the gap after it. */
const RESERVED_WIDTH = 190;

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
        <>
          <Text variant="title">{t('common.percent', { percent })}</Text>
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.3}>
            {t('loans.repaid')}
          </Text>
        </>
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
  const { tw } = useAppTheme();
  const money = useMoney();
  const { width } = useWindowDimensions();
  const { loan, remainingCount } = summary;
  const isOpen = remainingCount > 0;
  return (
    <Card>
      <View style={tw`flex-row items-center gap-5`}>
        <RepaidRing summary={summary} />
        <View accessible style={tw`flex-1 items-start`}>
          <Text variant="caption" color="textMuted">
            {t(isOpen ? 'loans.stillOwed' : 'loans.repaidInFull')}
          </Text>
          <Amount
            amount={isOpen ? summary.outstandingAmount : loan.principalAmount}
            variant="heading"
            maxWidthRatio={1 - RESERVED_WIDTH / width}
          />
          <Text variant="caption" color="textMuted" style={tw`mb-1.5`}>
            {t(isOpen ? 'loans.ofPrincipalAtRate' : 'loans.installmentsAtRate', {
              amount: money.format(loan.principalAmount),
              count: summary.installmentCount,
              rate: formatRate(loan.annualRatePercent, money.decimalSeparator),
            })}
          </Text>
          <Badge
            tone="success"
            icon={isOpen ? undefined : 'ribbon-outline'}
            label={
              isOpen ? t('loans.remainingCount', { count: remainingCount }) : t('loans.paidOff')
            }
          />
        </View>
      </View>
      {isOpen && (
        <>
          <Divider />
          <UpcomingStats summary={summary} />
        </>
      )}
    </Card>
  );
}

function AmountCard({ label, amount }: { label: string; amount: number }) {
  const { tw } = useAppTheme();
  return (
    <Card style={tw`flex-1`}>
      <Stat label={label}>
        <Amount amount={amount} maxWidthRatio={0.32} />
      </Stat>
    </Card>
  );
}

export function InterestCards({ summary }: SummaryProps) {
  const t = useTranslate();
  const { tw } = useAppTheme();
  const { loan, paidInterestAmount } = summary;
  return (
    <View style={tw`flex-row gap-3`}>
      <AmountCard label={t('loans.interestPaid')} amount={paidInterestAmount} />
      {summary.remainingCount > 0 ? (
        <AmountCard label={t('loans.interestToPay')} amount={summary.remainingInterestAmount} />
      ) : (
        <AmountCard
          label={t('loans.totalPaid')}
          amount={loan.principalAmount + paidInterestAmount}
        />
      )}
    </View>
  );
}
