import type { IconName } from '../../components/Icon';
import { RECORD_COLORS } from '../../domain/category';
import type { HealthMetricName } from '../../domain/health';

export const METRIC_APPEARANCES: Record<HealthMetricName, { icon: IconName; color: string }> = {
  savingsRate: { icon: 'leaf-outline', color: RECORD_COLORS.emerald },
  expenseRatio: { icon: 'pie-chart-outline', color: RECORD_COLORS.sky },
  spendingTrend: { icon: 'stats-chart-outline', color: RECORD_COLORS.violet },
  emergencyFund: { icon: 'shield-checkmark-outline', color: RECORD_COLORS.blue },
  debtToIncome: { icon: 'business-outline', color: RECORD_COLORS.orange },
  subscriptionBurden: { icon: 'repeat-outline', color: RECORD_COLORS.pink },
};

export const RATING_APPEARANCES = {
  good: { tone: 'success', fillColor: 'successFill', icon: 'checkmark-circle' },
  fair: { tone: 'warning', fillColor: 'warningFill', icon: 'remove-circle' },
  poor: { tone: 'danger', fillColor: 'dangerFill', icon: 'alert-circle' },
} as const;
