import { countMonthsBetween, listMonthsEndingAt, type Month, type Timestamp } from './dates';
import { calculateOutstandingAmount, type Loan } from './loan';
import { sumAmounts } from './money';
import { assertValid, validateAmount, validateName } from './validation';

export const NET_WORTH_KINDS = {
  asset: ['savings', 'cash', 'investment', 'pension', 'property', 'vehicle', 'other'],
  liability: ['creditCard', 'mortgage', 'loan', 'overdraft', 'tax', 'personal', 'other'],
} as const;

export type NetWorthItemType = keyof typeof NET_WORTH_KINDS;
export type NetWorthKind = (typeof NET_WORTH_KINDS)[NetWorthItemType][number];

export interface NetWorthItem {
  id: string;
  type: NetWorthItemType;
  name: string;
  /** Any text, because a restored backup can hold a kind that this version does not offer. */
  kind: string;
  valueAmount: number;
  updatedAt: Timestamp;
}

export type NetWorthItemInput = Omit<NetWorthItem, 'id' | 'updatedAt'>;

/** A line of the net worth statement: an item, or an open loan at its outstanding principal. */
export interface NetWorthEntry extends Omit<NetWorthItem, 'kind' | 'updatedAt'> {
  source: 'item' | 'loan';
  kind: NetWorthKind;
  /** Null for a loan. */
  updatedAt: Timestamp | null;
}

export interface NetWorthTotals {
  assetAmount: number;
  liabilityAmount: number;
}

export interface NetWorthSnapshot extends NetWorthTotals {
  month: Month;
}

export interface NetWorthKindGroup {
  kind: NetWorthKind;
  totalAmount: number;
  entries: NetWorthEntry[];
}

function findKind(type: NetWorthItemType, kind: string): NetWorthKind | undefined {
  return NET_WORTH_KINDS[type].find((offeredKind) => offeredKind === kind);
}

export function assertValidNetWorthItem(input: NetWorthItemInput): void {
  assertValid('name', validateName(input.name));
  assertValid('kind', findKind(input.type, input.kind) ? null : 'netWorth.form.kindRequired');
  assertValid('valueAmount', validateAmount(input.valueAmount, { isZeroAllowed: true }));
}

function toItemEntry(item: NetWorthItem): NetWorthEntry {
  return { ...item, source: 'item', kind: findKind(item.type, item.kind) ?? 'other' };
}

function toLoanEntry(loan: Loan): NetWorthEntry {
  return {
    id: loan.id,
    source: 'loan',
    type: 'liability',
    name: loan.name,
    kind: 'loan',
    valueAmount: calculateOutstandingAmount(loan, loan.paidInstallmentCount),
    updatedAt: null,
  };
}

/** Largest first. Closed loans and loans that are not counted in net worth are omitted. */
export function createNetWorthEntries(
  items: readonly NetWorthItem[],
  loans: readonly Loan[],
): NetWorthEntry[] {
  const loanEntries = loans
    .filter((loan) => loan.isCountedInNetWorth)
    .map(toLoanEntry)
    .filter((entry) => entry.valueAmount > 0);
  return [...items.map(toItemEntry), ...loanEntries].sort(
    (first, second) => second.valueAmount - first.valueAmount,
  );
}

function sumValues(entries: readonly NetWorthEntry[]): number {
  return sumAmounts(entries, (entry) => entry.valueAmount);
}

export function calculateNetWorthTotals(entries: readonly NetWorthEntry[]): NetWorthTotals {
  return {
    assetAmount: sumValues(entries.filter((entry) => entry.type === 'asset')),
    liabilityAmount: sumValues(entries.filter((entry) => entry.type === 'liability')),
  };
}

export function calculateNetWorth({ assetAmount, liabilityAmount }: NetWorthTotals): number {
  return assetAmount - liabilityAmount;
}

/** The entries of `type` by kind, largest total first. Kinds without entries are omitted. */
export function groupEntriesByKind(
  entries: readonly NetWorthEntry[],
  type: NetWorthItemType,
): NetWorthKindGroup[] {
  return NET_WORTH_KINDS[type]
    .map((kind) => {
      const kindEntries = entries.filter((entry) => entry.type === type && entry.kind === kind);
      return { kind, entries: kindEntries, totalAmount: sumValues(kindEntries) };
    })
    .filter((group) => group.entries.length > 0)
    .sort((first, second) => second.totalAmount - first.totalAmount);
}

/** One snapshot for every month from the first to the last; a gap carries the previous value. */
export function fillSnapshotGaps(snapshots: readonly NetWorthSnapshot[]): NetWorthSnapshot[] {
  return snapshots.flatMap((snapshot, index) => {
    const previous = snapshots[index - 1];
    if (previous === undefined) return [snapshot];
    const monthCount = countMonthsBetween(previous.month, snapshot.month);
    return listMonthsEndingAt(snapshot.month, monthCount).map((month) =>
      month === snapshot.month ? snapshot : { ...previous, month },
    );
  });
}
