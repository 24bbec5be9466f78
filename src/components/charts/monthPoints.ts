import type { DateFormatter } from '../../domain/dateFormatter';
import { listMonthsEndingAt, type Month } from '../../domain/dates';
import type { TrendPoint } from './TrendChart';

const MAX_AXIS_LABEL_COUNT = 6;
/** A longer series is labelled with years, at January. */
const MAX_MONTH_AXIS_LENGTH = 24;

/** Evenly spaced members of `months`, including the last. */
function selectAxisMonths(months: readonly Month[]): Set<Month> {
  const interval = Math.ceil(months.length / MAX_AXIS_LABEL_COUNT);
  return new Set(months.filter((_, index) => (months.length - 1 - index) % interval === 0));
}

/** Chart points for `amounts`, which belong to consecutive months that end with `lastMonth`. */
export function listMonthPoints(
  amounts: readonly number[],
  lastMonth: Month,
  formatMonth: DateFormatter['formatMonth'],
): TrendPoint[] {
  const months = listMonthsEndingAt(lastMonth, amounts.length);
  const hasYearAxis = months.length > MAX_MONTH_AXIS_LENGTH;
  const axisMonths = selectAxisMonths(
    hasYearAxis ? months.filter((month) => month.endsWith('-01')) : months,
  );
  const formatAxisLabel = (month: Month) =>
    hasYearAxis ? month.slice(0, 4) : formatMonth(month, 'short');
  return months.map((month, index) => ({
    label: formatMonth(month, 'shortWithYear'),
    axisLabel: axisMonths.has(month) ? formatAxisLabel(month) : undefined,
    amount: amounts[index] ?? null,
  }));
}
