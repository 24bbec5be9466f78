import { calculatePercent } from '../domain/money';
import { translate } from './i18n';

/** `amount` as a whole percentage of `total`. A positive share that rounds to 0 is "<1%". */
export function formatShare(amount: number, total: number): string {
  const percent = calculatePercent(amount, total) ?? 0;
  return translate('common.percent', { percent: percent === 0 && amount > 0 ? '<1' : percent });
}
