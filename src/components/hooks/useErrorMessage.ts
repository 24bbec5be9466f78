import { useCallback } from 'react';

import { toErrorDescriptor } from '../../domain/appError';
import { LIMITS } from '../../domain/limits';
import { useTranslate } from '../../i18n/useTranslate';
import { useLedger } from './useLedger';

/** Returns a function that gives the user's message for any thrown value or `{ messageKey }`. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useTranslate();
  const { currency, moneyFormatter } = useLedger();
  return useCallback(
    (error) => {
      const { messageKey, messageParameters } = toErrorDescriptor(error);
      return t(messageKey, {
        decimalCount: currency.decimalCount,
        maxAmountText: moneyFormatter.format(LIMITS.maxAmount),
        ...messageParameters,
      });
    },
    [currency, moneyFormatter, t],
  );
}
