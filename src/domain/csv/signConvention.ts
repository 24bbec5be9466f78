import type { TransactionType } from '../transaction';
import type { RowFields } from './rowFields';

export interface SignConvention {
  /** Whether the file writes the amounts of each stated type with a minus. */
  isNegativeByType: Record<TransactionType, boolean>;
  /** Whether the sign gives the type of a row that states none. */
  isSignMeaningful: boolean;
  /** Whether such rows exist, and nothing shows if they are income or expenses. */
  isAmbiguous: boolean;
}

export function getStatedType({ namedType, amountType }: RowFields): TransactionType | null {
  return amountType ?? (namedType === 'transfer' ? null : namedType);
}

function countNegative(rows: readonly RowFields[]): number {
  return rows.filter(({ amount }) => amount?.sign === '-').length;
}

export function detectSignConvention(
  allRows: readonly RowFields[],
  isNativeFormat: boolean,
): SignConvention {
  const rows = allRows.filter((row) => row.date && row.amount && row.namedType !== 'transfer');
  const expenseRows = rows.filter((row) => getStatedType(row) === 'expense');
  const incomeRows = rows.filter((row) => getStatedType(row) === 'income');
  const untypedRows = rows.filter((row) => getStatedType(row) === null);

  const isExpenseNegative = countNegative(expenseRows) > expenseRows.length / 2;
  // Card statements write every credit with a minus. One such row alone may be a mistake.
  const isIncomeNegative =
    !isNativeFormat &&
    !isExpenseNegative &&
    expenseRows.length > 0 &&
    incomeRows.length > 1 &&
    countNegative(incomeRows) === incomeRows.length;

  const hasSigns = isExpenseNegative || untypedRows.some(({ amount }) => amount?.sign);
  const hasNamedType = isNativeFormat || rows.some(({ namedType }) => namedType !== null);
  const hasNamedExpense = expenseRows.some(({ namedType }) => namedType !== null);
  const isSignMeaningful = hasNamedExpense ? isExpenseNegative : hasSigns || !hasNamedType;
  return {
    isNegativeByType: { expense: isExpenseNegative, income: isIncomeNegative },
    isSignMeaningful,
    isAmbiguous: isSignMeaningful && !hasSigns && untypedRows.length > 0,
  };
}
