import { RECORD_COLORS, type Category } from './category';
import { sumAmounts } from './money';
import type { GroupTotal } from './transaction';

export const MAX_SLICE_COUNT = 6;

export interface ChartSlice extends GroupTotal {
  label: string;
  color: string;
}

/** `totals` must be largest first. The smallest ones merge into one slice named `remainderLabel`. */
export function listCategorySlices(
  totals: readonly GroupTotal[],
  getCategory: (id: string) => Category,
  remainderLabel: string,
): ChartSlice[] {
  const slices = totals.map(({ id, amount }) => {
    const { name, color } = getCategory(id);
    return { id, amount, color, label: name };
  });
  if (slices.length <= MAX_SLICE_COUNT) return slices;
  const amount = sumAmounts(slices.slice(MAX_SLICE_COUNT - 1), (slice) => slice.amount);
  return [
    ...slices.slice(0, MAX_SLICE_COUNT - 1),
    { id: 'remainder', label: remainderLabel, amount, color: RECORD_COLORS.slate },
  ];
}
