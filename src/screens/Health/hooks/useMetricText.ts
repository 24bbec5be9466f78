import { useMoney } from '../../../components/hooks/useMoney';
import type { HealthMetricName } from '../../../domain/health';
import { useTranslate } from '../../../i18n/useTranslate';
import type { HealthReport } from '../../../services/healthService';

interface MetricText {
  /** The formula in words. */
  formula: string;
  /** The formula with the user's amounts. Null, like `value`, without enough data. */
  calculation: string | null;
  value: string | null;
}

export function useMetricText(name: HealthMetricName, report: HealthReport): MetricText {
  const t = useTranslate();
  const { format, decimalSeparator } = useMoney();
  const { totals, spending, fund } = report;

  const describeShare = (part: number, total: number) =>
    t('health.share', { part: format(part), total: format(total) });
  const describeDifference = (first: number, second: number, total: number) =>
    t('health.shareOfDifference', {
      first: format(first),
      second: format(second),
      total: format(total),
    });

  function describeCalculation(): string | null {
    switch (name) {
      case 'savingsRate':
        return describeDifference(totals.income, totals.expense, totals.income);
      case 'expenseRatio':
        return describeShare(totals.expense, totals.income);
      case 'spendingTrend': {
        const { currentAmount, previousAmount } = spending;
        return describeDifference(currentAmount, previousAmount, previousAmount);
      }
      case 'emergencyFund':
        return fund && describeShare(fund.saved, fund.target);
      case 'debtToIncome':
        return describeShare(report.installmentAmount, totals.income);
      case 'subscriptionBurden':
        return describeShare(report.subscriptionAmount, totals.income);
    }
  }

  function formatPercent(percent: number): string {
    const positiveSign = name === 'spendingTrend' && percent > 0 ? '+' : '';
    const digits = String(Math.abs(percent)).replace('.', decimalSeparator);
    return t('common.percent', { percent: (percent < 0 ? '−' : positiveSign) + digits });
  }

  const metric = report.metrics[name];
  const isRunningTrend = name === 'spendingTrend' && spending.isRunning;
  return {
    formula: t(isRunningTrend ? 'health.spendingTrend.runningFormula' : `health.${name}.formula`),
    calculation: metric && describeCalculation(),
    value: metric && formatPercent(metric.percent),
  };
}
