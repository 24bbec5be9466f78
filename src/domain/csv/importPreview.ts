import { OTHER_CATEGORY_IDS, RECORD_COLORS, type Category } from '../category';
import type { DateRange } from '../dates';
import type { PaymentMethod } from '../paymentMethod';
import { normalizeText } from '../text';
import type { Totals, TransactionType } from '../transaction';
import { getDuplicateKey } from './csvFormat';
import type { InvalidRow, ValidRow } from './rowValidation';

/** `isNew` marks a record that the import will create. */
type Planned<Value> = Value & { isNew: boolean };

export interface PreviewRow extends ValidRow {
  category: Planned<Category>;
  paymentMethod: Planned<PaymentMethod> | null;
  isDuplicate: boolean;
}

export interface ImportPreview {
  /** Valid rows in file order, duplicates included. */
  rows: PreviewRow[];
  invalidRows: InvalidRow[];
}

/** What the saved transactions say about one row of the file. */
export interface StoredMatch {
  duplicateCount: number;
  /** Of the latest transaction with the row's type and note. */
  categoryId: string | null;
}

interface PlanningContext {
  categories: readonly Category[];
  paymentMethods: readonly PaymentMethod[];
  /** One per row. */
  storedMatches: readonly StoredMatch[];
  generateId: () => string;
}

const NEW_CATEGORY_ICON = 'pricetag-outline';
const NEW_CATEGORY_COLORS = Object.values(RECORD_COLORS);

function getTypedKey(type: TransactionType, text: string): string {
  return `${type} ${normalizeText(text)}`;
}

function createCategoryResolver({ categories, generateId }: PlanningContext) {
  const storedCategories = categories.map((category) => ({ ...category, isNew: false }));
  const categoriesById = new Map(storedCategories.map((category) => [category.id, category]));
  const categoriesByName = new Map(
    storedCategories.map((category) => [getTypedKey(category.type, category.name), category]),
  );
  const categoriesByNote = new Map<string, Planned<Category>>();

  function resolveName(type: TransactionType, name: string): Planned<Category> {
    const key = getTypedKey(type, name);
    const category = categoriesByName.get(key) ?? {
      id: generateId(),
      name,
      type,
      icon: NEW_CATEGORY_ICON,
      color: NEW_CATEGORY_COLORS[categoriesByName.size % NEW_CATEGORY_COLORS.length] as string,
      isBuiltIn: false,
      isNew: true,
    };
    categoriesByName.set(key, category);
    return category;
  }

  return ({ type, categoryName, note }: ValidRow, storedCategoryId?: string | null) => {
    const noteKey = getTypedKey(type, note);
    if (categoryName === '') {
      const fallback = categoriesById.get(storedCategoryId ?? OTHER_CATEGORY_IDS[type]);
      return categoriesByNote.get(noteKey) ?? (fallback as Planned<Category>);
    }
    const category = resolveName(type, categoryName);
    if (note !== '') categoriesByNote.set(noteKey, category);
    return category;
  };
}

function createPaymentMethodResolver({ paymentMethods, generateId }: PlanningContext) {
  const methodsByName = new Map(
    paymentMethods.map((method) => [normalizeText(method.name), { ...method, isNew: false }]),
  );
  return (name: string) => {
    if (name === '') return null;
    const key = normalizeText(name);
    const method = methodsByName.get(key) ?? {
      id: generateId(),
      name,
      isBuiltIn: false,
      isNew: true,
    };
    methodsByName.set(key, method);
    return method;
  };
}

/** Resolves names to records, and flags as many occurrences of a row as are already saved. */
export function planRows(rows: readonly ValidRow[], context: PlanningContext): PreviewRow[] {
  const resolveCategory = createCategoryResolver(context);
  const resolvePaymentMethod = createPaymentMethodResolver(context);
  const occurrenceCounts = new Map<string, number>();

  function countOccurrence(row: ValidRow): number {
    const key = getDuplicateKey(row);
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return occurrenceCount;
  }

  return rows.map((row, index) => {
    const { duplicateCount = 0, categoryId } = context.storedMatches[index] ?? {};
    return {
      category: resolveCategory(row, categoryId),
      paymentMethod: resolvePaymentMethod(row.paymentMethodName),
      isDuplicate: duplicateCount > 0 && countOccurrence(row) <= duplicateCount,
      ...row,
    };
  });
}

export interface ImportSummary {
  totals: Totals;
  /** Null when there are no rows. */
  dateRange: DateRange | null;
  newCategories: Category[];
  newPaymentMethods: PaymentMethod[];
  missingPaymentMethodCount: number;
  shortenedRowCount: number;
}

export function summarizeRows(rows: readonly PreviewRow[]): ImportSummary {
  const totals = { income: 0, expense: 0 };
  const newCategories = new Set<Category>();
  const newPaymentMethods = new Set<PaymentMethod>();
  let dateRange: DateRange | null = null;
  for (const { type, amount, date, category, paymentMethod } of rows) {
    totals[type] += amount;
    if (category.isNew) newCategories.add(category);
    if (paymentMethod?.isNew) newPaymentMethods.add(paymentMethod);
    dateRange ??= { startDate: date, endDate: date };
    if (date < dateRange.startDate) dateRange.startDate = date;
    if (date > dateRange.endDate) dateRange.endDate = date;
  }
  return {
    totals,
    dateRange,
    newCategories: [...newCategories],
    newPaymentMethods: [...newPaymentMethods],
    missingPaymentMethodCount: rows.filter(({ paymentMethod }) => paymentMethod === null).length,
    shortenedRowCount: rows.filter(({ isTextShortened }) => isTextShortened).length,
  };
}

/** True when signs make most rows income, as in a card statement that lists purchases as positive. */
export function isSignSuspect(rows: readonly PreviewRow[]): boolean {
  const incomeRows = rows.filter(({ type, isTypeFromSign }) => isTypeFromSign && type === 'income');
  return incomeRows.length > rows.length / 2;
}
