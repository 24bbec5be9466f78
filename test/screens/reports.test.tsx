import { screen } from '@testing-library/react-native';

import { openDrawerItem, pressButton, pressByRole, renderApp } from '../helpers/renderApp';
import { openScreenAndSuspendReads } from '../helpers/suspendReads';
import { saveTransactions } from '../helpers/testContext';

function seedTransactions(context) {
  return saveTransactions(context, [
    { type: 'income', amount: 100_000 },
    { amount: 25_000 },
    { amount: 5000, date: '2026-01-10' },
  ]);
}

async function openReports() {
  const context = await renderApp({ seed: seedTransactions });
  await openDrawerItem('Reports');
  return context;
}

test('Reports opens on the current month', async () => {
  await openReports();

  expect(screen.getByTestId('report-savings')).toHaveTextContent('Saved in May 2026€750.00');
});

test('the Year tab covers every month', async () => {
  await openReports();

  await pressByRole('tab', 'Year');

  expect(screen.getByTestId('report-savings')).toHaveTextContent('Saved in 2026€700.00');
});

test('a month without transactions shows the empty state', async () => {
  await openReports();

  await pressButton('Previous month');

  expect(screen.getByText('Nothing in April 2026')).toBeOnTheScreen();
});

test('a loading period hides the previous report', async () => {
  await openScreenAndSuspendReads('Reports', seedTransactions);

  await pressButton('Previous month');

  expect(screen.queryByTestId('report-savings')).toBeNull();
});

test('Export PDF does not share the previous report while another period loads', async () => {
  const context = await openScreenAndSuspendReads('Reports', seedTransactions);
  await pressButton('Previous month');

  await pressButton('Export PDF');

  expect(context.fileSharer.sharedFiles).toEqual([]);
});

test('Export PDF opens the share sheet', async () => {
  const { fileSharer } = await openReports();

  await pressButton('Export PDF');

  expect(fileSharer.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a failed export says so', async () => {
  const { pdfRenderer, crashReporter } = await openReports();
  crashReporter.captureError.mockImplementation(() => undefined);
  pdfRenderer.renderPdf = () => Promise.reject(new Error('printing failed'));

  await pressButton('Export PDF');

  expect(screen.getByText(/The report could not be exported/)).toBeOnTheScreen();
});
