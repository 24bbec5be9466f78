import { escapeFormula, formatCsv } from '../../domain/csv/csvWriter';
import { calculatePercent, formatDecimalAmount } from '../../domain/money';
import { formatPeriod } from '../../domain/reportPeriod';
import { translate as t } from '../../i18n/i18n';
import type { Report } from '../reportService';
import {
  buildDetailTables,
  buildSummaryTable,
  type ReportCell,
  type ReportFormatting,
} from './reportTables';

function formatCell(cell: ReportCell, decimalCount: number): string {
  if (cell.kind === 'text') return escapeFormula(cell.value);
  if (cell.kind === 'date') return cell.value;
  if (cell.kind === 'status') return t(`budgets.status.${cell.value}`);
  if (cell.kind === 'share') return `${calculatePercent(cell.value, cell.total)}%`;
  if (cell.value === null) return '';
  return cell.kind === 'amount' ? formatDecimalAmount(cell.value, decimalCount) : `${cell.value}%`;
}

/** One block of rows for each section, with numbers that a spreadsheet can calculate with. */
export function renderReportCsv(report: Report, formatting: ReportFormatting): string {
  const { currency, dateFormatter } = formatting;
  const tables = [buildSummaryTable(report), ...buildDetailTables(report, formatting)];
  return formatCsv([
    [
      t(`reports.documentTitles.${report.period.unit}`),
      formatPeriod(report.period, dateFormatter.formatMonth),
    ],
    [t('reports.currency'), currency.code],
    ...tables.flatMap(({ title, columnNames, rows }) => [
      [],
      [title],
      columnNames,
      ...rows.map((cells) => cells.map((cell) => formatCell(cell, currency.decimalCount))),
    ]),
  ]);
}
