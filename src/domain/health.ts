import type { EmergencyFundProgress } from './emergencyFund';
import { divideRoundingHalfUp } from './money';
import { calculateNet, type Totals } from './transaction';

export const HEALTH_METRIC_NAMES = [
  'savingsRate',
  'expenseRatio',
  'spendingTrend',
  'emergencyFund',
  'debtToIncome',
  'subscriptionBurden',
] as const;

export type HealthMetricName = (typeof HEALTH_METRIC_NAMES)[number];
export type HealthRating = 'good' | 'fair' | 'poor';

export interface HealthMetric {
  /** With at most one decimal. */
  percent: number;
  rating: HealthRating;
}

/** A metric is null when there is not enough data for it. */
export type HealthMetrics = Record<HealthMetricName, HealthMetric | null>;

export interface HealthFigures {
  totals: Totals;
  /** The expenses of comparable spans of the month and of the month before. */
  spending: { currentAmount: number; previousAmount: number; isRunning: boolean };
  fund: EmergencyFundProgress | null;
  installmentAmount: number;
  subscriptionAmount: number;
}

/** Each limit belongs to the better of the two ratings that it separates. */
export interface RatingLimits {
  goodPercent: number;
  fairPercent: number;
}

export const RATING_LIMITS = {
  savingsRate: { goodPercent: 20, fairPercent: 0 },
  expenseRatio: { goodPercent: 80, fairPercent: 100 },
  spendingTrend: { goodPercent: 5, fairPercent: 20 },
  debtToIncome: { goodPercent: 20, fairPercent: 36 },
  subscriptionBurden: { goodPercent: 5, fairPercent: 10 },
} satisfies Record<string, RatingLimits>;

const FUND_RATINGS = { secure: 'good', building: 'fair', low: 'poor' } as const;

export function isHigherBetter({ goodPercent, fairPercent }: RatingLimits): boolean {
  return goodPercent > fairPercent;
}

function rateRatio(part: number, total: number, limits: RatingLimits): HealthRating {
  function isWithinLimit(limitPercent: number): boolean {
    const excess = BigInt(part) * 100n - BigInt(total) * BigInt(limitPercent);
    return isHigherBetter(limits) ? excess >= 0n : excess <= 0n;
  }
  if (isWithinLimit(limits.goodPercent)) return 'good';
  return isWithinLimit(limits.fairPercent) ? 'fair' : 'poor';
}

/** Null when `total` is 0. */
function measureRatio(part: number, total: number, limits: RatingLimits): HealthMetric | null {
  if (total === 0) return null;
  const rating = rateRatio(part, total, limits);
  const permille = divideRoundingHalfUp(BigInt(part) * 1000n, total);
  if (rateRatio(permille, 1000, limits) === rating) return { percent: permille / 10, rating };
  // Rounding reached the limit of a better rating, so the percentage steps back from it.
  return { percent: (permille + (isHigherBetter(limits) ? -1 : 1)) / 10, rating };
}

export function calculateHealthMetrics(figures: HealthFigures): HealthMetrics {
  const { totals, fund } = figures;
  const { currentAmount, previousAmount } = figures.spending;
  const { income } = totals;
  const hasIncome = income > 0;
  return {
    savingsRate: measureRatio(calculateNet(totals), income, RATING_LIMITS.savingsRate),
    expenseRatio: measureRatio(totals.expense, income, RATING_LIMITS.expenseRatio),
    spendingTrend: hasIncome
      ? measureRatio(currentAmount - previousAmount, previousAmount, RATING_LIMITS.spendingTrend)
      : null,
    emergencyFund:
      hasIncome && fund ? { percent: fund.percent, rating: FUND_RATINGS[fund.status] } : null,
    debtToIncome: measureRatio(figures.installmentAmount, income, RATING_LIMITS.debtToIncome),
    subscriptionBurden: measureRatio(
      figures.subscriptionAmount,
      income,
      RATING_LIMITS.subscriptionBurden,
    ),
  };
}
