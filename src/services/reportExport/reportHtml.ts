import { listCategorySlices } from '../../domain/categorySlices';
import { getDayOfMonth } from '../../domain/dates';
import { formatPeriod } from '../../domain/reportPeriod';
import type { TransactionType } from '../../domain/transaction';
import { formatShare } from '../../i18n/formatShare';
import { translate as t } from '../../i18n/i18n';
import { renderLogoSvg } from '../../theme/logo';
import { hasTransactions, type Report } from '../reportService';
import { escapeHtml } from './escapeHtml';
import { renderColumnChart, renderDonutChart } from './reportCharts';
import { PRINT_COLORS, REPORT_STYLES } from './reportStyles';
import {
  buildDetailTables,
  buildSummaryTable,
  type ReportCell,
  type ReportFormatting,
  type ReportTable,
} from './reportTables';

/** A longer table may continue on the next page, below a repeated header row. */
const MAX_UNBROKEN_ROW_COUNT = 12;
const TYPE_COLORS = { income: PRINT_COLORS.successFill, expense: PRINT_COLORS.infoFill };

function renderDot(color: string): string {
  return `<i class="dot" style="background: ${escapeHtml(color)}"></i>`;
}

function formatCell(cell: ReportCell, { moneyFormatter, dateFormatter }: ReportFormatting): string {
  if (cell.kind === 'text') return cell.value;
  if (cell.kind === 'date') return dateFormatter.formatDate(cell.value);
  if (cell.kind === 'status') return t(`budgets.status.${cell.value}`);
  if (cell.kind === 'share') return formatShare(cell.value, cell.total);
  if (cell.value === null) return t('reports.noValue');
  if (cell.kind === 'amount') return moneyFormatter.format(cell.value);
  const positiveSign = cell.kind === 'change' && cell.value > 0 ? '+' : '';
  return (
    (cell.value < 0 ? '−' : positiveSign) + t('reports.percent', { percent: Math.abs(cell.value) })
  );
}

function getCellClass(cell: ReportCell | undefined): string {
  const kind = cell?.kind;
  return kind === 'text' || kind === 'date' || kind === 'status' ? kind : 'number';
}

function renderCell(cell: ReportCell, formatting: ReportFormatting): string {
  const text = escapeHtml(formatCell(cell, formatting));
  const dot = cell.kind === 'text' && cell.color ? renderDot(cell.color) : '';
  const content =
    cell.kind === 'status' ? `<span class="badge ${cell.value}">${text}</span>` : text;
  return `<td class="${getCellClass(cell)}">${dot}${content}</td>`;
}

function renderRows(rows: ReportCell[][], formatting: ReportFormatting): string {
  return rows
    .map((cells) => `<tr>${cells.map((cell) => renderCell(cell, formatting)).join('')}</tr>`)
    .join('');
}

function renderSection(title: string, content: string, isUnbroken = true): string {
  return `<section class="${isUnbroken ? 'unbroken' : ''}"><h2>${escapeHtml(title)}</h2>${content}</section>`;
}

function renderTable(
  { title, columnNames, rows }: ReportTable,
  formatting: ReportFormatting,
): string {
  const headerCells = columnNames.map(
    (name, index) => `<th class="${getCellClass(rows[0]?.[index])}">${escapeHtml(name)}</th>`,
  );
  return renderSection(
    title,
    `<table><thead><tr>${headerCells.join('')}</tr></thead><tbody>${renderRows(rows, formatting)}</tbody></table>`,
    rows.length <= MAX_UNBROKEN_ROW_COUNT,
  );
}

function renderFigures(report: Report, formatting: ReportFormatting): string {
  const figures = buildSummaryTable(report).rows.map((cells) => {
    const [label, value] = cells.map((cell) => escapeHtml(formatCell(cell, formatting)));
    return `<div class="figure"><span>${label}</span><strong>${value}</strong></div>`;
  });
  return `<div class="figures">${figures.join('')}</div>`;
}

function renderTimeline(
  { period, timeline, expense }: Report,
  formatting: ReportFormatting,
): string {
  const isMonthly = period.unit === 'month';
  if (isMonthly && expense.total === 0) return '';
  const types: TransactionType[] = isMonthly ? ['expense'] : ['income', 'expense'];
  const chart = renderColumnChart(
    timeline.map((point) => ({
      label: isMonthly
        ? String(getDayOfMonth(point.key))
        : formatting.dateFormatter.formatMonth(point.key, 'short'),
      columns: types.map((type) => ({ amount: point[type], color: TYPE_COLORS[type] })),
    })),
    formatting,
  );
  if (isMonthly) return renderSection(t('reports.sections.dailySpending'), chart);
  const legend = types.map(
    (type) => `<span>${renderDot(TYPE_COLORS[type])}${t(`reports.figures.${type}`)}</span>`,
  );
  return renderSection(
    t('reports.sections.incomeAndExpenses'),
    `${chart}<p class="legend">${legend.join('')}</p>`,
  );
}

function renderCategoryDonut({ expense }: Report, formatting: ReportFormatting): string {
  if (expense.total === 0) return '';
  const slices = listCategorySlices(
    expense.categories,
    formatting.getCategory,
    t('common.everythingElse'),
  );
  const rows = slices.map(({ label, color, amount }): ReportCell[] => [
    { kind: 'text', value: label, color },
    { kind: 'share', value: amount, total: expense.total },
  ]);
  return renderSection(
    t('analytics.expense.categories'),
    `<div class="donut">${renderDonutChart(slices)}<table>${renderRows(rows, formatting)}</table></div>`,
  );
}

/** A self-contained document without scripts or external resources. All user text is escaped. */
export function renderReportHtml(report: Report, formatting: ReportFormatting): string {
  const { dateFormatter, currency } = formatting;
  const periodName = formatPeriod(report.period, dateFormatter.formatMonth);
  const documentTitle = t(`reports.documentTitles.${report.period.unit}`);
  const charts = hasTransactions(report)
    ? renderTimeline(report, formatting) + renderCategoryDonut(report, formatting)
    : `<p class="empty">${t('reports.emptyMessage')}</p>`;
  const tables = buildDetailTables(report, formatting).map((table) =>
    renderTable(table, formatting),
  );
  const footer = t('reports.createdOn', {
    date: dateFormatter.formatDate(report.today, 'long'),
    currencyCode: currency.code,
  });
  return `<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${documentTitle}, ${periodName}</title>
        <style>${REPORT_STYLES}</style>
      </head>
      <body>
        <header>
          ${renderLogoSvg(60, PRINT_COLORS.onGradient)}
          <div><p>${documentTitle}</p><h1>${periodName}</h1></div>
          <strong>${t('common.appName')}</strong>
        </header>
        ${renderFigures(report, formatting)}${charts}${tables.join('')}
        <footer>${escapeHtml(footer)}</footer>
      </body>
    </html>`;
}
