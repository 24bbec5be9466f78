import type { Month } from '../domain/dates';
import type { NetWorthItem, NetWorthSnapshot } from '../domain/netWorth';
import type { SqlExecutor } from './database';

const SELECT_ITEMS = `
  SELECT id, type, name, kind, value_amount AS valueAmount, updated_at AS updatedAt
  FROM net_worth_items`;

const SELECT_SNAPSHOTS = `
  SELECT month, asset_amount AS assetAmount, liability_amount AS liabilityAmount
  FROM net_worth_snapshots`;

export function listNetWorthItems(executor: SqlExecutor): Promise<NetWorthItem[]> {
  return executor.selectAll(`${SELECT_ITEMS} ORDER BY name`);
}

export function findNetWorthItem(executor: SqlExecutor, id: string): Promise<NetWorthItem | null> {
  return executor.selectOne(`${SELECT_ITEMS} WHERE id = ?`, [id]);
}

export async function upsertNetWorthItem(
  executor: SqlExecutor,
  { id, type, name, kind, valueAmount, updatedAt }: NetWorthItem,
): Promise<void> {
  await executor.run(
    `REPLACE INTO net_worth_items (id, type, name, kind, value_amount, updated_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, type, name, kind, valueAmount, updatedAt],
  );
}

export async function deleteNetWorthItemRow(executor: SqlExecutor, id: string): Promise<void> {
  await executor.run('DELETE FROM net_worth_items WHERE id = ?', [id]);
}

/** Oldest first. */
export function listSnapshotsBefore(
  executor: SqlExecutor,
  month: Month,
): Promise<NetWorthSnapshot[]> {
  return executor.selectAll(`${SELECT_SNAPSHOTS} WHERE month < ? ORDER BY month`, [month]);
}

export function findSnapshot(
  executor: SqlExecutor,
  month: Month,
): Promise<NetWorthSnapshot | null> {
  return executor.selectOne(`${SELECT_SNAPSHOTS} WHERE month = ?`, [month]);
}

export function findLatestSnapshotBefore(
  executor: SqlExecutor,
  month: Month,
): Promise<NetWorthSnapshot | null> {
  return executor.selectOne(`${SELECT_SNAPSHOTS} WHERE month < ? ORDER BY month DESC LIMIT 1`, [
    month,
  ]);
}

export async function upsertSnapshot(
  executor: SqlExecutor,
  { month, assetAmount, liabilityAmount }: NetWorthSnapshot,
): Promise<void> {
  await executor.run(
    'REPLACE INTO net_worth_snapshots (month, asset_amount, liability_amount) VALUES (?, ?, ?)',
    [month, assetAmount, liabilityAmount],
  );
}

export async function deleteSnapshot(executor: SqlExecutor, month: Month): Promise<void> {
  await executor.run('DELETE FROM net_worth_snapshots WHERE month = ?', [month]);
}
