import { useMemo } from 'react';

import { formatDecimalAmount, parseAmount, parseValidAmount } from '../../domain/money';
import { joinMoneyParts, type MoneyFormatter } from '../../domain/moneyFormatter';
import { usePreference } from '../../store/hooks';
import { useLedger } from './useLedger';

const MASK = '••••';

export function maskFormatter(formatter: MoneyFormatter): MoneyFormatter {
  const parts = { ...formatter.formatParts(0), integer: MASK, fraction: '' };
  return { ...formatter, formatParts: () => parts, format: () => joinMoneyParts(parts) };
}

/** The formatter for everything on screen, including accessibility labels. */
export function useMoney(): MoneyFormatter {
  const { moneyFormatter } = useLedger();
  const areAmountsHidden = usePreference('areAmountsHidden');
  return useMemo(
    () => (areAmountsHidden ? maskFormatter(moneyFormatter) : moneyFormatter),
    [areAmountsHidden, moneyFormatter],
  );
}

/** Converts between minor units and the text of an amount field. */
export function useAmountText() {
  const { currency, moneyFormatter } = useLedger();
  return useMemo(() => {
    const { decimalCount } = currency;
    return {
      decimalCount,
      formatAmountText: (amount: number | null | undefined) =>
        typeof amount === 'number'
          ? formatDecimalAmount(amount, decimalCount, moneyFormatter.decimalSeparator)
          : '',
      /** For submitted values; throws on invalid text. */
      parseAmountText: (text: string) => parseValidAmount(text, decimalCount),
      /** For optional fields and live previews; undefined on blank or invalid text. */
      tryParseAmountText: (text: string) => parseAmount(text, decimalCount).amount,
    };
  }, [currency, moneyFormatter]);
}
