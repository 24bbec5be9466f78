import type { SqlExecutor } from '../database/database';
import { listLoans } from '../database/loanRepository';
import {
  deleteNetWorthItemRow,
  deleteSnapshot,
  findLatestSnapshotBefore,
  findNetWorthItem,
  findSnapshot,
  listNetWorthItems,
  listSnapshotsBefore,
  upsertNetWorthItem,
  upsertSnapshot,
} from '../database/netWorthRepository';
import { getMonth, type Month } from '../domain/dates';
import {
  assertValidNetWorthItem,
  calculateNetWorth,
  calculateNetWorthTotals,
  createNetWorthEntries,
  fillSnapshotGaps,
  type NetWorthEntry,
  type NetWorthItemInput,
  type NetWorthSnapshot,
  type NetWorthTotals,
} from '../domain/netWorth';
import { requireRecord } from '../domain/validation';
import { getToday, type RecordContext } from './serviceContext';

export interface NetWorthSummary {
  entries: NetWorthEntry[];
  totals: NetWorthTotals;
  /** The change since the end of the previous month; null without an earlier snapshot. */
  changeAmount: number | null;
}

export interface NetWorthStatement extends NetWorthSummary {
  /** Every month from the first snapshot to the current month, oldest first. */
  history: NetWorthSnapshot[];
}

export async function loadNetWorthSummary(
  executor: SqlExecutor,
  currentMonth: Month,
): Promise<NetWorthSummary> {
  const entries = createNetWorthEntries(
    await listNetWorthItems(executor),
    await listLoans(executor),
  );
  const totals = calculateNetWorthTotals(entries);
  const previous = await findLatestSnapshotBefore(executor, currentMonth);
  const changeAmount = previous && calculateNetWorth(totals) - calculateNetWorth(previous);
  return { entries, totals, changeAmount };
}

export async function loadNetWorthStatement(
  executor: SqlExecutor,
  currentMonth: Month,
): Promise<NetWorthStatement> {
  const summary = await loadNetWorthSummary(executor, currentMonth);
  const earlierSnapshots = await listSnapshotsBefore(executor, currentMonth);
  const currentSnapshot = { month: currentMonth, ...summary.totals };
  return { ...summary, history: fillSnapshotGaps([...earlierSnapshots, currentSnapshot]) };
}

/** True when there are no entries and no earlier snapshot. */
export function isNetWorthEmpty({ entries, changeAmount }: NetWorthSummary): boolean {
  return entries.length === 0 && changeAmount === null;
}

async function refreshSnapshot(executor: SqlExecutor, month: Month): Promise<void> {
  const summary = await loadNetWorthSummary(executor, month);
  if (isNetWorthEmpty(summary)) await deleteSnapshot(executor, month);
  else await upsertSnapshot(executor, { month, ...summary.totals });
}

/** Runs `write` and refreshes the current month's snapshot, in one database transaction. */
export function writeWithSnapshot<Result>(
  { database, clock }: RecordContext,
  write: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  return database.runInTransaction(async (executor) => {
    const result = await write(executor);
    await refreshSnapshot(executor, getMonth(getToday(clock)));
    return result;
  });
}

/** Writes the snapshot of `month` unless it exists. */
export async function ensureMonthlySnapshot(
  { database }: RecordContext,
  month: Month,
): Promise<void> {
  if ((await findSnapshot(database, month)) !== null) return;
  await database.runInTransaction((executor) => refreshSnapshot(executor, month));
}

/** Updates the item `id`, or creates one without it. Resolves with the item's id. */
export function saveNetWorthItem(
  context: RecordContext,
  { id, input }: { id?: string; input: NetWorthItemInput },
): Promise<string> {
  return writeWithSnapshot(context, async (executor) => {
    assertValidNetWorthItem(input);
    if (id !== undefined) requireRecord(await findNetWorthItem(executor, id), 'netWorthItem', id);
    const item = {
      ...input,
      id: id ?? context.crypto.generateId(),
      name: input.name.trim(),
      updatedAt: context.clock.getNow().toISOString(),
    };
    await upsertNetWorthItem(executor, item);
    return item.id;
  });
}

export function deleteNetWorthItem(context: RecordContext, id: string): Promise<void> {
  return writeWithSnapshot(context, (executor) => deleteNetWorthItemRow(executor, id));
}
