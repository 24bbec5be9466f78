import type { TransactionType } from '../../domain/transaction';
import type { Tone } from '../../theme/palette';

/** Less spending and more income are good news. Red is reserved for overdue and over budget. */
export function getChangeTone(type: TransactionType, changePercent: number): Tone {
  if (changePercent === 0) return 'neutral';
  return changePercent > 0 === (type === 'income') ? 'success' : 'warning';
}

export function getChangeKey(changePercent: number) {
  if (changePercent === 0) return 'common.change.none';
  return changePercent > 0 ? 'common.change.up' : 'common.change.down';
}
