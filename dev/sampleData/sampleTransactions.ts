import { addMonthsToDate, type LocalDate } from '../../src/domain/dates';
import { listOccurrences } from '../../src/domain/schedule';
import { getToday, type RecordContext } from '../../src/services/serviceContext';
import { createTransactions } from '../../src/services/transactionService';
import { createRandom } from './random';
import { createPatternTransaction, SPENDING_PATTERNS } from './spendingPatterns';

export function listDaysEndingAt(today: LocalDate, monthCount: number): LocalDate[] {
  const startDate = addMonthsToDate(today, -monthCount);
  return listOccurrences(
    { anchorDate: startDate, frequency: 'daily' },
    { startDate, endDate: today },
  );
}

/** Two years of everyday spending, ending today. Pay, rent and bills come from recurring rules. */
export async function addSampleTransactions(context: RecordContext): Promise<void> {
  const random = createRandom(20_260_518);
  const today = getToday(context.clock);
  const inputs = listDaysEndingAt(today, 24).flatMap((date) =>
    SPENDING_PATTERNS.filter(
      (pattern, index) =>
        random.isTrueWith(pattern.dailyProbability) || (date === today && index < 2),
    ).map((pattern) => createPatternTransaction(pattern, date, random)),
  );
  await createTransactions(context, inputs);
}
