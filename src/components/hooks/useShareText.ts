import { calculatePercent } from '../../domain/money';
import { useTranslate } from '../../i18n/useTranslate';

/** Returns a function that formats an amount as a percentage of `total`, never as a false 0%. */
export function useShareText(total: number): (amount: number) => string {
  const t = useTranslate();
  return (amount) => {
    const percent = calculatePercent(amount, total) ?? 0;
    return t('common.percent', { percent: percent === 0 && amount > 0 ? '<1' : percent });
  };
}
