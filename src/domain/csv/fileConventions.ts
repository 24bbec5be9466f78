import type { RecordCurrency } from '../money';
import { detectDecimalSeparator, type DecimalSeparator } from './amountCells';
import type { CsvTable } from './csvTable';
import { isMarkOfCurrency } from './currencyMarks';
import { listPossibleDateOrders, type DateOrder } from './dateCells';
import type { RowFields } from './rowFields';
import { detectSignConvention, type SignConvention } from './signConvention';

/** What the user has decided. An absent field is detected from the file, or asked. */
export interface ImportAnswers {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** True when positive amounts are expenses and negative ones are income. */
  isSignFlipped?: boolean;
  otherCurrencyAction?: 'import' | 'skip';
}

export interface QuestionChoice {
  name: DateOrder | 'decimalPoint' | 'decimalComma' | 'expense' | 'income' | 'import' | 'skip';
  answer: ImportAnswers;
  /** The question's `value` as this choice reads it: a date or decimal text. */
  reading?: string | null;
}

export interface ImportQuestion {
  kind: 'dateOrder' | 'decimalSeparator' | 'sign' | 'currency';
  /** The row and the cell text that raise the question. */
  rowNumber: number;
  value: string;
  choices: QuestionChoice[];
}

export interface FileConventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  sign: SignConvention;
  isSignFlipped: boolean;
  /** The currency marks whose rows are left out. */
  skippedCurrencyMarks: readonly string[];
}

function findExampleRow(rows: RowFields[], getReadings: (row: RowFields) => unknown[]) {
  const differingRows = rows.filter((row) => new Set(getReadings(row)).size > 1);
  return differingRows.find((row) => !getReadings(row).includes(null)) ?? differingRows[0];
}

function createDateQuestion(rows: RowFields[], orders: DateOrder[]): ImportQuestion {
  const row = findExampleRow(rows, ({ date }) => orders.map((order) => date?.[order]));
  return {
    kind: 'dateOrder',
    rowNumber: row?.rowNumber ?? 0,
    value: row?.dateText ?? '',
    choices: orders.map((dateOrder) => ({
      name: dateOrder,
      answer: { dateOrder },
      reading: row?.date?.[dateOrder],
    })),
  };
}

function createDecimalQuestion(rows: RowFields[]): ImportQuestion {
  const row = findExampleRow(rows, ({ amount }) => Object.values(amount?.readings ?? {}));
  const readings = row?.amount?.readings;
  return {
    kind: 'decimalSeparator',
    rowNumber: row?.rowNumber ?? 0,
    value: row?.amountText ?? '',
    choices: [
      { name: 'decimalPoint', answer: { decimalSeparator: '.' }, reading: readings?.['.'] },
      { name: 'decimalComma', answer: { decimalSeparator: ',' }, reading: readings?.[','] },
    ],
  };
}

function createSignQuestion(rows: RowFields[]): ImportQuestion {
  const row = rows.find(({ amountType }) => amountType === null);
  return {
    kind: 'sign',
    rowNumber: row?.rowNumber ?? 0,
    value: row?.amountText ?? '',
    choices: [
      { name: 'expense', answer: { isSignFlipped: true } },
      { name: 'income', answer: { isSignFlipped: false } },
    ],
  };
}

function createCurrencyQuestion(rows: RowFields[], otherMarks: string[]): ImportQuestion {
  const otherRows = rows.filter(({ currencyMark }) => otherMarks.includes(currencyMark ?? ''));
  const choices: QuestionChoice[] = [{ name: 'import', answer: { otherCurrencyAction: 'import' } }];
  if (otherRows.length < rows.length) {
    choices.unshift({ name: 'skip', answer: { otherCurrencyAction: 'skip' } });
  }
  return {
    kind: 'currency',
    rowNumber: otherRows[0]?.rowNumber ?? 0,
    value: otherMarks.slice(0, 3).join(', '),
    choices,
  };
}

function listOtherCurrencyMarks(rows: RowFields[], recordCurrencyCode: string): string[] {
  const marks = new Set(rows.flatMap(({ currencyMark }) => currencyMark ?? []));
  return [...marks].filter((mark) => !isMarkOfCurrency(mark, recordCurrencyCode));
}

/** Decides each convention once from all rows, or returns the first question that needs an answer. */
export function resolveFileConventions(
  table: CsvTable,
  allRows: readonly RowFields[],
  answers: ImportAnswers,
  currency: RecordCurrency,
): FileConventions | ImportQuestion {
  const rows = allRows.filter(({ misalignedText }) => misalignedText === null);
  const amountRows = rows.filter(({ amount }) => amount !== null);
  const completeRows = amountRows.filter(({ date }) => date !== null);

  const otherMarks = listOtherCurrencyMarks(completeRows, currency.code);
  if (otherMarks.length > 0 && answers.otherCurrencyAction === undefined) {
    return createCurrencyQuestion(completeRows, otherMarks);
  }

  const dateOrders = listPossibleDateOrders(rows.flatMap(({ date }) => date ?? []));
  const dateOrder = answers.dateOrder ?? (dateOrders.length === 1 ? dateOrders[0] : undefined);
  if (dateOrder === undefined) return createDateQuestion(rows, dateOrders);

  // The decimals of the record currency say nothing about amounts in another one.
  const hints = otherMarks.length === 0 ? { ...table, decimalCount: currency.decimalCount } : null;
  const decimalSeparator = answers.decimalSeparator ?? detectDecimalSeparator(amountRows, hints);
  if (decimalSeparator === null) return createDecimalQuestion(amountRows);

  const sign = detectSignConvention(rows, table.isNativeFormat);
  if (sign.isAmbiguous && answers.isSignFlipped === undefined) {
    return createSignQuestion(completeRows);
  }

  return {
    dateOrder,
    decimalSeparator,
    sign,
    isSignFlipped: answers.isSignFlipped ?? false,
    skippedCurrencyMarks: answers.otherCurrencyAction === 'skip' ? otherMarks : [],
  };
}
