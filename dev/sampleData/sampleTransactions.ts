import { addMonthsToDate, getDayOfMonth, type LocalDate } from '../../src/domain/dates';
import { listOccurrences } from '../../src/domain/schedule';
import type { TransactionInput } from '../../src/domain/transaction';
import { getToday, type RecordContext } from '../../src/services/serviceContext';
import { createTransactions } from '../../src/services/transactionService';
import { createRandom } from './random';
import { createPatternTransaction, SPENDING_PATTERNS } from './spendingPatterns';

export const MONTHLY_TRANSACTIONS = [
  { day: 1, type: 'expense', categoryId: 'housing', amount: 85_000, note: 'Rent' },
  { day: 1, type: 'income', categoryId: 'salary', amount: 320_000, note: 'Monthly pay' },
  { day: 8, type: 'expense', categoryId: 'bills', amount: 3_499, note: 'Broadband' },
  { day: 24, type: 'expense', categoryId: 'bills', amount: 7_800, note: 'Electricity' },
] as const;

export function listDaysEndingAt(today: LocalDate, monthCount: number): LocalDate[] {
  const startDate = addMonthsToDate(today, -monthCount);
  return listOccurrences(
    { anchorDate: startDate, frequency: 'daily' },
    { startDate, endDate: today },
  );
}

/** Two years of one person's everyday income and spending, ending today. */
export async function addSampleTransactions(context: RecordContext): Promise<void> {
  const random = createRandom(20_260_518);
  const today = getToday(context.clock);
  const inputs = listDaysEndingAt(today, 24).flatMap((date): TransactionInput[] => [
    ...MONTHLY_TRANSACTIONS.filter(({ day }) => day === getDayOfMonth(date)).map((monthly) => ({
      ...monthly,
      date,
      paymentMethodId: 'bank-transfer',
    })),
    ...SPENDING_PATTERNS.filter(
      (pattern, index) =>
        random.isTrueWith(pattern.dailyProbability) || (date === today && index < 2),
    ).map((pattern) => createPatternTransaction(pattern, date, random)),
  ]);
  await createTransactions(context, inputs);
}
