import type { SqlExecutor } from '../database/database';
import {
  deleteEmergencyFundRows,
  deleteFundContributionRow,
  findEmergencyFund,
  insertFundContribution,
  listFundContributions,
  upsertEmergencyFund,
} from '../database/emergencyFundRepository';
import { validateContribution, type Contribution } from '../domain/contribution';
import { getMonth } from '../domain/dates';
import { assertValidEmergencyFund, type EmergencyFund } from '../domain/emergencyFund';
import { assertValid, requireRecord } from '../domain/validation';
import { createContribution, reverseContribution } from './contributionService';
import { getToday, type RecordContext } from './serviceContext';
import { loadSpendingAverages, type SpendingAverages } from './spendingAverageService';

export interface EmergencyFundDetail {
  fund: EmergencyFund;
  contributions: Contribution[];
}

export interface EmergencyFundFormData {
  fund: EmergencyFund | null;
  averages: SpendingAverages | null;
}

async function requireFund(executor: SqlExecutor): Promise<EmergencyFund> {
  return requireRecord(await findEmergencyFund(executor), 'emergencyFund', '1');
}

export async function loadEmergencyFundDetail(
  executor: SqlExecutor,
): Promise<EmergencyFundDetail | null> {
  const fund = await findEmergencyFund(executor);
  return fund && { fund, contributions: await listFundContributions(executor) };
}

export async function loadEmergencyFundFormData({
  database,
  clock,
}: RecordContext): Promise<EmergencyFundFormData> {
  return {
    fund: await findEmergencyFund(database),
    averages: await loadSpendingAverages(database, getMonth(getToday(clock))),
  };
}

/** A change of `currentSaved` is recorded as a contribution, so that the history adds up to it. */
export function saveEmergencyFund(context: RecordContext, fund: EmergencyFund): Promise<void> {
  return context.database.runInTransaction(async (executor) => {
    assertValidEmergencyFund(fund);
    const savedChange =
      fund.currentSaved - ((await findEmergencyFund(executor))?.currentSaved ?? 0);
    await upsertEmergencyFund(executor, fund);
    if (savedChange !== 0) {
      await insertFundContribution(executor, createContribution(context, savedChange));
    }
  });
}

export function deleteEmergencyFund({ database }: RecordContext): Promise<void> {
  return database.runInTransaction(deleteEmergencyFundRows);
}

/** A negative `amount` is a withdrawal. */
export function addFundContribution(context: RecordContext, amount: number): Promise<Contribution> {
  return context.database.runInTransaction(async (executor) => {
    const fund = await requireFund(executor);
    assertValid('amount', validateContribution(fund.currentSaved, amount));
    const contribution = createContribution(context, amount);
    await insertFundContribution(executor, contribution);
    await upsertEmergencyFund(executor, { ...fund, currentSaved: fund.currentSaved + amount });
    return contribution;
  });
}

export function deleteFundContribution({ database }: RecordContext, id: string): Promise<void> {
  return database.runInTransaction(async (executor) => {
    const fund = await requireFund(executor);
    const deletedRow = await deleteFundContributionRow(executor, id);
    const { amount } = requireRecord(deletedRow, 'contribution', id);
    const currentSaved = reverseContribution(fund.currentSaved, amount);
    await upsertEmergencyFund(executor, { ...fund, currentSaved });
  });
}
