import { listLoans } from '../../src/database/loanRepository';
import { upsertSnapshot } from '../../src/database/netWorthRepository';
import { addMonthsToMonth, getMonth, getMonthRange, type Month } from '../../src/domain/dates';
import {
  calculateOutstandingAmount,
  countInstallmentsDueBy,
  type Loan,
} from '../../src/domain/loan';
import { sumAmounts } from '../../src/domain/money';
import type { NetWorthItemInput, NetWorthItemType } from '../../src/domain/netWorth';
import { saveNetWorthItem } from '../../src/services/netWorthService';
import { getToday, type RecordContext } from '../../src/services/serviceContext';

const SAMPLE_ITEMS: NetWorthItemInput[] = [
  { type: 'asset', kind: 'pension', name: 'Workplace pension', valueAmount: 2_146_000 },
  { type: 'asset', kind: 'vehicle', name: 'Car', valueAmount: 1_450_000 },
  { type: 'asset', kind: 'savings', name: 'Savings account', valueAmount: 984_000 },
  { type: 'asset', kind: 'investment', name: 'Index fund', valueAmount: 761_250 },
  { type: 'asset', kind: 'cash', name: 'Current account', valueAmount: 231_480 },
  { type: 'liability', kind: 'creditCard', name: 'Visa card', valueAmount: 64_820 },
];

/** The growth of the assets in each of the past months, latest first. */
const MONTHLY_ASSET_GROWTH = [
  68_400, 112_300, -141_500, 54_900, 97_200, -88_600, 131_000, 76_800, -62_300, 45_100, 158_700,
  -39_400, 83_500, 61_200, 29_900,
];

function sumItems(type: NetWorthItemType): number {
  const items = SAMPLE_ITEMS.filter((item) => item.type === type);
  return sumAmounts(items, (item) => item.valueAmount);
}

function sumOutstandingAtMonthEnd(loans: Loan[], month: Month): number {
  const { endDate } = getMonthRange(month);
  return sumAmounts(loans, (loan) =>
    calculateOutstandingAmount(loan, countInstallmentsDueBy(loan, endDate)),
  );
}

/** Assets, a liability, and past snapshots that agree with the loans already added. */
export async function addSampleNetWorth(context: RecordContext): Promise<void> {
  for (const input of SAMPLE_ITEMS) await saveNetWorthItem(context, { input });

  const loans = await listLoans(context.database);
  let month = getMonth(getToday(context.clock));
  let assetAmount = sumItems('asset');
  for (const growthAmount of MONTHLY_ASSET_GROWTH) {
    month = addMonthsToMonth(month, -1);
    assetAmount -= growthAmount;
    const liabilityAmount = sumItems('liability') + sumOutstandingAtMonthEnd(loans, month);
    await upsertSnapshot(context.database, { month, assetAmount, liabilityAmount });
  }
}
