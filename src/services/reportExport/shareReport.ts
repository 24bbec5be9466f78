import { AppError } from '../../domain/appError';
import { CSV_MIME_TYPE } from '../../domain/csv/csvWriter';
import { formatPeriod } from '../../domain/reportPeriod';
import type { Report } from '../reportService';
import type { ServiceContext } from '../serviceContext';
import { getExportUri } from '../storagePaths';
import { renderReportCsv } from './reportCsv';
import { renderReportHtml } from './reportHtml';
import type { ReportFormatting } from './reportTables';

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
const MIME_TYPES = { pdf: 'application/pdf', csv: CSV_MIME_TYPE };

export type ReportFileType = keyof typeof MIME_TYPES;

async function writePdf(
  { deviceInfo, pdfRenderer, fileStorage }: ServiceContext,
  html: string,
  uri: string,
) {
  const pageSize = LETTER_REGION_CODES.includes(deviceInfo.regionCode ?? '')
    ? LETTER_SIZE
    : A4_SIZE;
  await fileStorage.moveFile(await pdfRenderer.renderPdf(html, pageSize), uri);
}

/** Writes `pennyfern-report-<period>.<fileType>` and opens the share sheet. */
export async function shareReport(
  context: ServiceContext,
  fileType: ReportFileType,
  report: Report,
  formatting: ReportFormatting,
): Promise<void> {
  const periodName = formatPeriod(report.period, (month) => month);
  const uri = getExportUri(context.fileStorage, `pennyfern-report-${periodName}.${fileType}`);
  try {
    if (fileType === 'pdf') await writePdf(context, renderReportHtml(report, formatting), uri);
    else await context.fileStorage.writeFile(uri, renderReportCsv(report, formatting));
    await context.fileSharer.shareFile(uri, MIME_TYPES[fileType]);
  } catch (error) {
    context.crashReporter.captureError(error);
    throw new AppError('reports.exportFailed', `export of fileType ${fileType} failed`);
  }
}
