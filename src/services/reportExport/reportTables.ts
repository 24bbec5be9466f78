import type { BudgetProgress, BudgetStatus } from '../../domain/budget';
import type { Category } from '../../domain/category';
import type { DateFormatter } from '../../domain/dateFormatter';
import type { LocalDate } from '../../domain/dates';
import type { RecordCurrency } from '../../domain/money';
import type { MoneyFormatter } from '../../domain/moneyFormatter';
import type { PaymentMethod } from '../../domain/paymentMethod';
import { formatPeriod, getPreviousPeriod } from '../../domain/reportPeriod';
import { translate as t } from '../../i18n/i18n';
import type { Breakdown } from '../breakdownService';
import { listComparisonRows, type Report } from '../reportService';

/** The formatters and lookups that turn a report's values into text. */
export interface ReportFormatting {
  currency: RecordCurrency;
  moneyFormatter: MoneyFormatter;
  dateFormatter: DateFormatter;
  getCategory: (id: string) => Category;
  getPaymentMethod: (id: string) => PaymentMethod;
}

/** Each file format renders the kinds in its own way. A null value is an empty cell. */
export type ReportCell =
  | { kind: 'text'; value: string; color?: string }
  | { kind: 'date'; value: LocalDate }
  | { kind: 'status'; value: BudgetStatus }
  | { kind: 'share'; value: number; total: number }
  | { kind: 'amount' | 'percent' | 'change'; value: number | null };

export interface ReportTable {
  title: string;
  columnNames: string[];
  rows: ReportCell[][];
}

const createTextCell = (value: string, color?: string): ReportCell => ({
  kind: 'text',
  value,
  color,
});
const createAmountCell = (value: number | null): ReportCell => ({ kind: 'amount', value });
const createPercentCell = (value: number | null): ReportCell => ({ kind: 'percent', value });

function createCategoryCell(categoryId: string, { getCategory }: ReportFormatting): ReportCell {
  const { name, color } = getCategory(categoryId);
  return createTextCell(name, color);
}

export function getComparisonTitle(report: Report, { formatMonth }: DateFormatter): string {
  const period = formatPeriod(getPreviousPeriod(report.period), formatMonth);
  const isRunning = report.expense.isRunning;
  return t(`reports.sections.${isRunning ? 'runningComparison' : 'comparison'}`, { period });
}

export function buildSummaryTable(report: Report): ReportTable {
  return {
    title: t('reports.sections.summary'),
    columnNames: [t('reports.columns.figure'), t('reports.columns.value')],
    rows: [
      [createTextCell(t('reports.figures.income')), createAmountCell(report.income.total)],
      [createTextCell(t('reports.figures.expense')), createAmountCell(report.expense.total)],
      [createTextCell(t('reports.figures.savings')), createAmountCell(report.savings)],
      [createTextCell(t('reports.savingsRate')), createPercentCell(report.savingsPercent)],
      [createTextCell(t('reports.dailyAverage')), createAmountCell(report.expense.dailyAverage)],
      [
        createTextCell(t('reports.subscriptionCost')),
        createAmountCell(report.monthlySubscriptionCost),
      ],
    ],
  };
}

function buildComparisonTable(report: Report, { dateFormatter }: ReportFormatting): ReportTable {
  const periodNames = [report.period, getPreviousPeriod(report.period)].map((period) =>
    formatPeriod(period, dateFormatter.formatMonth),
  );
  return {
    title: getComparisonTitle(report, dateFormatter),
    columnNames: [t('reports.columns.figure'), ...periodNames, t('reports.columns.change')],
    rows: listComparisonRows(report)
      .filter(({ current, previous }) => current !== 0 || previous !== 0)
      .map(({ figure, current, previous, changePercent }) => [
        createTextCell(t(`reports.figures.${figure}`)),
        createAmountCell(current),
        createAmountCell(previous),
        { kind: 'change', value: changePercent },
      ]),
  };
}

function buildCategoryTable(
  title: string,
  breakdown: Breakdown,
  formatting: ReportFormatting,
): ReportTable {
  return {
    title,
    columnNames: [
      t('common.category'),
      t('common.amount'),
      t('reports.columns.share'),
      t('reports.columns.change'),
    ],
    rows: breakdown.categories.map(({ id, amount, changePercent }) => [
      createCategoryCell(id, formatting),
      createAmountCell(amount),
      { kind: 'share', value: amount, total: breakdown.total },
      { kind: 'change', value: changePercent },
    ]),
  };
}

function buildMajorTransactionTable(report: Report, formatting: ReportFormatting): ReportTable {
  return {
    title: t('reports.sections.majorTransactions'),
    columnNames: [t('common.date'), t('common.category'), t('common.note'), t('common.amount')],
    rows: report.majorTransactions.map(({ date, categoryId, note, amount }) => [
      { kind: 'date', value: date },
      createCategoryCell(categoryId, formatting),
      createTextCell(note),
      createAmountCell(amount),
    ]),
  };
}

function buildBudgetTable(report: Report, formatting: ReportFormatting): ReportTable {
  const createRow = (
    nameCell: ReportCell,
    { limit, spent, remaining, percent, status }: BudgetProgress,
  ): ReportCell[] => [
    nameCell,
    ...[limit, spent, remaining].map(createAmountCell),
    createPercentCell(percent),
    { kind: 'status', value: status },
  ];
  return {
    title: t('reports.sections.budgets'),
    columnNames: (['budget', 'limit', 'spent', 'remaining', 'used', 'status'] as const).map(
      (name) => t(`reports.columns.${name}`),
    ),
    rows: [
      ...report.monthBudgets.map((budget) =>
        createRow(createTextCell(formatting.dateFormatter.formatMonth(budget.month)), budget),
      ),
      ...report.categoryBudgets.map((budget) =>
        createRow(createCategoryCell(budget.categoryId, formatting), budget),
      ),
    ],
  };
}

function buildSubscriptionTable({ subscriptions }: Report): ReportTable {
  return {
    title: t('reports.sections.subscriptions'),
    columnNames: [
      t('common.name'),
      t('reports.columns.cycle'),
      t('reports.columns.price'),
      t('reports.columns.paid'),
    ],
    rows: subscriptions.map(({ name, cycle, amount, paidAmount }) => [
      createTextCell(name),
      createTextCell(t(`subscriptions.cycles.${cycle}`)),
      createAmountCell(amount),
      createAmountCell(paidAmount),
    ]),
  };
}

function buildPaymentMethodTable({ expense }: Report, formatting: ReportFormatting): ReportTable {
  return {
    title: t('reports.sections.paymentMethods'),
    columnNames: [t('common.paymentMethod'), t('common.amount'), t('reports.columns.share')],
    rows: expense.paymentMethods.map(({ id, amount }) => [
      createTextCell(formatting.getPaymentMethod(id).name),
      createAmountCell(amount),
      { kind: 'share', value: amount, total: expense.total },
    ]),
  };
}

function buildTimelineTable(
  { period, timeline }: Report,
  { dateFormatter }: ReportFormatting,
): ReportTable {
  return {
    title: t(`reports.sections.timeline.${period.unit}`),
    columnNames: [
      t('reports.columns.period'),
      t('common.income'),
      t('common.expenses'),
      t('common.net'),
    ],
    rows: timeline
      .filter(({ income, expense }) => income > 0 || expense > 0)
      .map(({ key, income, expense }) => [
        period.unit === 'month'
          ? { kind: 'date', value: key }
          : createTextCell(dateFormatter.formatMonth(key)),
        ...[income, expense, income - expense].map(createAmountCell),
      ]),
  };
}

/** The sections that follow the summary in both the PDF and the CSV. Empty ones are omitted. */
export function buildDetailTables(report: Report, formatting: ReportFormatting): ReportTable[] {
  return [
    buildComparisonTable(report, formatting),
    buildCategoryTable(t('reports.sections.expenseCategories'), report.expense, formatting),
    buildCategoryTable(t('reports.sections.incomeCategories'), report.income, formatting),
    buildMajorTransactionTable(report, formatting),
    buildBudgetTable(report, formatting),
    buildSubscriptionTable(report),
    buildPaymentMethodTable(report, formatting),
    buildTimelineTable(report, formatting),
  ].filter(({ rows }) => rows.length > 0);
}
