import type { DateFormatter } from '../../domain/dateFormatter';
import { listMonthsEndingAt, type Month } from '../../domain/dates';
import type { TrendPoint } from './TrendChart';

const MAX_AXIS_LABEL_COUNT = 6;
/** Longer series are labelled with years. */
const MAX_MONTH_AXIS_LENGTH = 24;

/** Chart points for `amounts`, which belong to consecutive months that end with `lastMonth`. */
export function listMonthPoints(
  amounts: readonly number[],
  lastMonth: Month,
  formatMonth: DateFormatter['formatMonth'],
): TrendPoint[] {
  const hasYearAxis = amounts.length > MAX_MONTH_AXIS_LENGTH;
  const monthsPerUnit = hasYearAxis ? 12 : 1;
  const labelInterval =
    monthsPerUnit * Math.ceil(amounts.length / monthsPerUnit / MAX_AXIS_LABEL_COUNT);
  const formatAxisLabel = (month: Month) =>
    hasYearAxis ? month.slice(0, 4) : formatMonth(month, 'short');

  return listMonthsEndingAt(lastMonth, amounts.length).map((month, index) => {
    const hasAxisLabel = (amounts.length - 1 - index) % labelInterval === 0;
    return {
      label: formatMonth(month, 'shortWithYear'),
      axisLabel: hasAxisLabel ? formatAxisLabel(month) : undefined,
      amount: amounts[index] ?? null,
    };
  });
}
