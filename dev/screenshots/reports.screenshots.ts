import { readFile } from 'node:fs/promises';

import { test, type PreviewDriver } from '../node/previewDriver';

/** The preview downloads the report's HTML, which Chromium prints as a phone would. */
async function printReport(app: PreviewDriver, name: string): Promise<void> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export PDF'),
  ]);
  const printPage = await app.page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: `screenshots/${name}.pdf`, format: 'A4' });
  await printPage.close();
}

test('reports', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Reports');
  await app.captureScreenshots('reports-month');
  await app.captureScreenshots('reports-month-whole-page', { height: 3700 });
  await printReport(app, 'reports-month');

  await app.pressButton('Next month');
  await app.captureScreenshots('reports-empty');
  await printReport(app, 'reports-empty');

  await app.getByRole('tab', 'Year').click();
  await app.pressButton('Previous year');
  await app.captureScreenshots('reports-year');
  await printReport(app, 'reports-year');
});

test('reports with extreme values', async ({ app }) => {
  await app.openApp({ data: 'extreme', currency: 'KWD' });
  await app.openDrawerItem('Reports');
  await app.page.getByTestId('report-savings').waitFor();
  await printReport(app, 'reports-month-extreme');
  await app.getByRole('tab', 'Year').click();
  await app.page.getByText(/ in 2026$/).waitFor();
  await printReport(app, 'reports-year-extreme');
});
