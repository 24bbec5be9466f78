import { findRecordCurrency, upsertRecordCurrency } from '../database/currencyRepository';
import type { SqlExecutor } from '../database/database';
import {
  findIndivisibleAmount,
  findNonZeroAmount,
  findOverflowingAmount,
  rescaleAmounts,
} from '../database/moneyColumnRepository';
import { AppError } from '../domain/appError';
import { findCurrency } from '../domain/currencies';
import { LIMITS } from '../domain/limits';
import type { RecordCurrency } from '../domain/money';
import { requireRecord } from '../domain/validation';
import type { RecordContext } from './serviceContext';
import { assertTotalsSafe } from './transactionService';

export interface CurrencyChangePlan {
  currency: RecordCurrency;
  /** The power of ten by which stored amounts are multiplied. */
  exponent: number;
  /** True when the old decimals stay because dropping them would round an amount. */
  areDecimalsKept: boolean;
  /** One of the user's amounts in the old and the new minor units; null without records. */
  example: { amountBefore: number; amountAfter: number } | null;
}

/** Throws when an amount would exceed its limit in the currency `code`. */
export async function planCurrencyChange(
  executor: SqlExecutor,
  code: string,
): Promise<CurrencyChangePlan> {
  const target = requireRecord(findCurrency(code) ?? null, 'currency', code);
  const current = (await findRecordCurrency(executor)) ?? target;
  const difference = target.decimalCount - current.decimalCount;
  const factor = 10 ** Math.abs(difference);

  if (difference > 0 && (await findOverflowingAmount(executor, factor)) !== null) {
    throw new AppError('settings.currency.tooLarge', `an amount exceeds its limit in ${code}`, {
      code,
      limit: LIMITS.maxAmount / 10 ** target.decimalCount,
    });
  }

  const indivisibleAmount = difference < 0 ? await findIndivisibleAmount(executor, factor) : null;
  const areDecimalsKept = indivisibleAmount !== null;
  const exponent = areDecimalsKept ? 0 : difference;
  const amountBefore = indivisibleAmount ?? (await findNonZeroAmount(executor));
  const rescale = (amount: number) => (exponent < 0 ? amount / factor : amount * 10 ** exponent);
  return {
    currency: { code, decimalCount: current.decimalCount + exponent },
    exponent,
    areDecimalsKept,
    example: amountBefore === null ? null : { amountBefore, amountAfter: rescale(amountBefore) },
  };
}

/** Relabels every amount without converting it. The first call finishes onboarding. */
export function changeCurrency({ database }: RecordContext, code: string): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const { currency, exponent } = await planCurrencyChange(executor, code);
    await rescaleAmounts(executor, exponent);
    await upsertRecordCurrency(executor, currency);
    await assertTotalsSafe(executor);
  });
}
