import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../../components/Card';
import { CategoryBreakdown } from '../../../components/charts/CategoryBreakdown';
import { PaymentMethodBars } from '../../../components/charts/PaymentMethodBars';
import { EmptyState } from '../../../components/EmptyState';
import { useDates } from '../../../components/hooks/useDates';
import { IconIllustration } from '../../../components/Illustration';
import { TransactionRow } from '../../../components/records/TransactionRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { RECORD_COLORS } from '../../../domain/category';
import { formatPeriod } from '../../../domain/reportPeriod';
import { useTranslate } from '../../../i18n/useTranslate';
import { hasTransactions, type Report } from '../../../services/reportService';
import { BudgetSection } from './BudgetSection';
import { ComparisonSection } from './ComparisonSection';
import { SavingsCard } from './SavingsCard';
import { SubscriptionSection } from './SubscriptionSection';
import { DailySpendingSection, MonthlyTotalsSection } from './TimelineSection';

function EmptyReport({ report }: { report: Report }) {
  const t = useTranslate();
  const navigation = useNavigation();
  const period = formatPeriod(report.period, useDates().formatMonth);
  return (
    <EmptyState
      illustration={<IconIllustration icon="document-text-outline" color={RECORD_COLORS.pink} />}
      title={t('reports.emptyTitle', { period })}
      message={t('reports.emptyMessage')}
      secondaryAction={{
        label: t('reports.emptyAction'),
        onPress: () => navigation.navigate('TransactionForm', {}),
      }}
    />
  );
}

function SpendingSections({ report }: { report: Report }) {
  const t = useTranslate();
  const props = { type: 'expense', period: report.range, breakdown: report.expense } as const;
  return (
    <>
      <CategoryBreakdown title={t('reports.sections.expenseCategories')} {...props} />
      <SectionLabel title={t('reports.sections.majorTransactions')} />
      <ListCard>
        {report.majorTransactions.map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} hasDate />
        ))}
      </ListCard>
      <PaymentMethodBars title={t('reports.sections.paymentMethods')} {...props} />
    </>
  );
}

export function ReportContent({ report }: { report: Report }) {
  const t = useTranslate();
  if (!hasTransactions(report)) return <EmptyReport report={report} />;
  return (
    <>
      <SavingsCard report={report} />
      {report.period.unit === 'month' ? (
        <DailySpendingSection report={report} />
      ) : (
        <MonthlyTotalsSection report={report} />
      )}
      <ComparisonSection report={report} />
      {report.expense.total > 0 && <SpendingSections report={report} />}
      {report.income.total > 0 && (
        <CategoryBreakdown
          title={t('reports.sections.incomeCategories')}
          type="income"
          period={report.range}
          breakdown={report.income}
        />
      )}
      <BudgetSection report={report} />
      <SubscriptionSection report={report} />
    </>
  );
}
