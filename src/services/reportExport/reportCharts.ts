import { sumAmounts } from '../../domain/money';
import { escapeHtml } from './escapeHtml';
import { PRINT_COLORS } from './reportStyles';
import type { ReportFormatting } from './reportTables';

const COLUMN_CHART = { width: 700, height: 170, top: 10, bottom: 20, minLeft: 40 };
const MAX_AXIS_INTERVAL_COUNT = 5;
const LABEL_CHARACTER_WIDTH = 6;
const DONUT = { size: 150, radius: 58, strokeWidth: 26, gap: 1.5 };

interface ColumnGroup {
  label: string;
  columns: { amount: number; color: string }[];
}

/** Ticks from 0 to `maxAmount` or above, 1, 2 or 5 times a power of ten whole units apart. */
export function listAxisAmounts(maxAmount: number, decimalCount: number): number[] {
  let magnitude = 10 ** decimalCount;
  while (magnitude * 5 * MAX_AXIS_INTERVAL_COUNT < maxAmount) magnitude *= 10;
  const multiplier =
    [1, 2].find((factor) => magnitude * factor * MAX_AXIS_INTERVAL_COUNT >= maxAmount) ?? 5;
  const interval = magnitude * multiplier;
  return Array.from(
    { length: Math.ceil(maxAmount / interval) + 1 },
    (_, index) => index * interval,
  );
}

export function renderColumnChart(
  groups: ColumnGroup[],
  { currency, moneyFormatter }: ReportFormatting,
): string {
  const { width, height, top, bottom, minLeft } = COLUMN_CHART;
  const formatAmount = (amount: number) => moneyFormatter.format(amount, { isRounded: true });
  const amounts = groups.flatMap(({ columns }) => columns.map(({ amount }) => amount));
  const axisAmounts = listAxisAmounts(Math.max(1, ...amounts), currency.decimalCount);
  const maxAmount = Math.max(...axisAmounts);
  const left = Math.max(minLeft, (formatAmount(maxAmount).length + 2) * LABEL_CHARACTER_WIDTH);
  const groupWidth = (width - left) / groups.length;
  const toY = (amount: number) => top + (1 - amount / maxAmount) * (height - top - bottom);

  const gridLines = axisAmounts.map(
    (amount) => `
      <line x1="${left}" x2="${width}" y1="${toY(amount)}" y2="${toY(amount)}" stroke="${PRINT_COLORS.border}"/>
      <text x="${left - 8}" y="${toY(amount) + 3}" text-anchor="end">${escapeHtml(formatAmount(amount))}</text>`,
  );
  const renderedGroups = groups.map(({ label, columns }, groupIndex) => {
    const centerX = left + (groupIndex + 0.5) * groupWidth;
    const columnWidth = (groupWidth * 0.7) / columns.length;
    const rectangles = columns.map(({ amount, color }, index) => {
      const x = centerX + (index - columns.length / 2) * columnWidth + 1;
      return `<rect x="${x}" y="${toY(amount)}" width="${columnWidth - 2}" height="${toY(0) - toY(amount)}" rx="3" fill="${color}"/>`;
    });
    return `${rectangles.join('')}<text x="${centerX}" y="${height - 4}" text-anchor="middle">${escapeHtml(label)}</text>`;
  });
  return `<svg viewBox="0 0 ${width} ${height}" width="100%">${gridLines.join('')}${renderedGroups.join('')}</svg>`;
}

export function renderDonutChart(slices: readonly { amount: number; color: string }[]): string {
  const { size, radius, strokeWidth, gap } = DONUT;
  const circumference = 2 * Math.PI * radius;
  const total = sumAmounts(slices, ({ amount }) => amount);
  let offset = 0;
  const arcs = slices.map(({ amount, color }) => {
    const length = (amount / total) * circumference;
    const dashLength = Math.max(0, length - (slices.length > 1 ? gap : 0));
    const arc = `<circle r="${radius}" stroke="${escapeHtml(color)}" stroke-dasharray="${dashLength} ${circumference}" stroke-dashoffset="${-offset}"/>`;
    offset += length;
    return arc;
  });
  return `<svg width="${size}" height="${size}">
    <g transform="translate(${size / 2} ${size / 2}) rotate(-90)" fill="none" stroke-width="${strokeWidth}">${arcs.join('')}</g>
  </svg>`;
}
