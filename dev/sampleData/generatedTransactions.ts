import { getToday, type RecordContext } from '../../src/services/serviceContext';
import { createTransactions } from '../../src/services/transactionService';
import { createRandom } from './random';
import { listDaysEndingAt } from './sampleTransactions';
import { createPatternTransaction, SPENDING_PATTERNS } from './spendingPatterns';

const MIN_ROW_COUNT = 1_000;
const MAX_ROW_COUNT = 1_000_000;
const BATCH_SIZE = 20_000;

/** Adds `rowCount` transactions, spread evenly over the three years that end today. */
export async function addGeneratedTransactions(
  context: RecordContext,
  rowCount: number,
): Promise<void> {
  if (!Number.isInteger(rowCount) || rowCount < MIN_ROW_COUNT || rowCount > MAX_ROW_COUNT) {
    throw new RangeError(`rowCount ${rowCount} is outside ${MIN_ROW_COUNT} to ${MAX_ROW_COUNT}`);
  }
  const random = createRandom(rowCount);
  const today = getToday(context.clock);
  const dates = listDaysEndingAt(today, 36);
  for (let offset = 0; offset < rowCount; offset += BATCH_SIZE) {
    const inputs = Array.from({ length: Math.min(BATCH_SIZE, rowCount - offset) }, (_, index) => {
      const date = dates[Math.floor(((offset + index) / rowCount) * dates.length)] ?? today;
      return createPatternTransaction(random.pickItem(SPENDING_PATTERNS), date, random);
    });
    await createTransactions(context, inputs);
  }
}
