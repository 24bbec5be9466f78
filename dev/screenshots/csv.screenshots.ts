import { test, type PreviewDriver } from '../node/previewDriver';
import { LIMIT_VARIANTS } from './limitVariants';

const BANK_CSV = `Date,Description,Amount,Category
02/05/2026,Green Street Market,-48.20,Groceries
03/05/2026,City bus,-2.80,Transport
05/05/2026,Riverside Vets,-64.00,Pets
07/05/2026,Northwind payroll,"3,200.00",Salary
31/04/2026,Corner café,-4.10,Food
12/05/2026,Garden centre,-23.95,Garden
14/05/2026,Pharmacy,pending,Health
16/05/2026,Cinema,-19.00,Fun
`;
const GERMAN_CSV = `Buchungstag;Empfänger;Verwendungszweck;Betrag;Währung;Saldo
02.05.2026;Marktplatz;Wocheneinkauf;1.250;CHF;2.410
03.05.2026;Stadtwerke;Strom Mai;84;CHF;2.326
05.05.2026;Bäckerei Sonne;Frühstück;12;CHF;2.314
`;
const EXTREME_CSV = `Date,Description,Amount,Category,Payment method
2025-09-28,Deposit for the apartment on the harbour front,-1000000000.000,Home improvements and repairs,Joint savings account abroad
2026-04-30,Sale of the family business,999999999.999,Salary,
2026-05-01,Pharmacy,pending,Health,
`;

async function pickFile(app: PreviewDriver, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

async function openDataScreen(app: PreviewDriver) {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Data');
}

async function answerQuestion(app: PreviewDriver, screenshotName: string, choiceName: RegExp) {
  await app.getByRole('radio', choiceName).click();
  await app.captureScreenshots(screenshotName);
  await app.pressButton('Continue');
}

test('csv import', async ({ app }) => {
  await openDataScreen(app);
  await pickFile(app, 'Import CSV', 'statement-may.csv', Buffer.from(BANK_CSV));
  await app.getByRole('tab', 'Valid: 6').waitFor();
  await app.captureScreenshots('csv-import-preview');
  await app.getByRole('tab', 'Invalid: 2').click();
  await app.captureScreenshots('csv-import-invalid');
  await app.pressButton('Import 6 transactions');
  await app.getByRole('heading', '6 transactions imported').waitFor();
  await app.captureScreenshots('csv-import-summary');
  await app.pressButton('Undo import');
  await app.captureScreenshots('csv-import-undo');
  await app.pressButton('Cancel');
  await app.pressButton('Close');

  await pickFile(app, 'Import CSV', 'statement-may.csv', Buffer.from(BANK_CSV));
  await app.getByRole('tab', 'Duplicates: 6').waitFor();
  await app.captureScreenshots('csv-import-duplicates');
  await app.pressButton('Columns');
  await app.getByRole('switch', 'Flip the sign').click();
  await app.pressButton('Continue');
  await app.getByRole('tab', 'Duplicates: 0').click();
  await app.captureScreenshots('csv-import-empty-tab');
});

test('csv import mapping and questions', async ({ app }) => {
  await openDataScreen(app);
  await pickFile(app, 'Import CSV', 'umsatz.csv', Buffer.from(GERMAN_CSV, 'latin1'));
  await app.getByRole('button', 'Choose another file').waitFor();
  await app.captureScreenshots('csv-import-refused');

  await pickFile(app, 'Choose another file', 'umsatz.csv', Buffer.from(GERMAN_CSV));
  await app.pressButton('Buchungstag: Not used');
  await app.captureScreenshots('csv-import-column-sheet');
  await app.pressButton('Date');
  await app.pressButton('Empfänger: Not used');
  await app.pressButton('Note');
  await app.captureScreenshots('csv-import-columns-incomplete');
  await app.pressButton('Betrag: Not used');
  await app.pressButton('Amount');
  await app.captureScreenshots('csv-import-columns');
  await app.pressButton('Continue');

  await answerQuestion(app, 'csv-import-question-currency', /^Import the same/);
  await answerQuestion(app, 'csv-import-question-date', /^Day first/);
  await answerQuestion(app, 'csv-import-question-decimals', /^A comma/);
  await answerQuestion(app, 'csv-import-question-sign', /^Expenses/);
});

test('csv export in parts', async ({ app }) => {
  await openDataScreen(app);
  await pickFile(app, 'Import CSV', 'statement-may.csv', Buffer.from(BANK_CSV));
  await app.pressButton('Import 6 transactions');
  await app.getByRole('heading', '6 transactions imported').waitFor();
  await app.pressButton('Close');
  const lines = Array.from(
    { length: 10_000 },
    (_, index) => `2024-0${1 + (index % 9)}-15,-2.80,Bus`,
  );
  await pickFile(
    app,
    'Import CSV',
    'fares.csv',
    Buffer.from(`Date,Amount,Note\n${lines.join('\n')}`),
  );
  await app.pressButton('Import 10,000 transactions');
  await app.captureScreenshots('csv-import-progress');
  await app.getByRole('heading', '10,000 transactions imported').waitFor({ timeout: 100_000 });
  await app.pressButton('Close');
  await app.pressButton('Export CSV');
  await app.pressButton('Share part 1');
  await app.captureScreenshots('csv-export-parts');
});

test('csv import with hidden amounts', async ({ app }) => {
  await app.openApp({ data: 'empty', preferences: { areAmountsHidden: true } });
  await app.openDrawerItem('Data');
  await pickFile(app, 'Import CSV', 'statement-may.csv', Buffer.from(BANK_CSV));
  await app.getByRole('button', 'Show amounts').waitFor();
  await app.captureScreenshots('csv-import-hidden-amounts');
});

for (const [variantName, { width, textScale }] of Object.entries(LIMIT_VARIANTS)) {
  test(`csv import at its limits: ${variantName}`, async ({ app }) => {
    const capture = (name: string) =>
      app.captureScreenshots(`csv-import-${name}-${variantName}`, { textScale });
    await app.page.setViewportSize({ width, height: 1100 });
    await app.openApp({ data: 'empty', currency: 'KWD' });
    await app.openDrawerItem('Data');
    const fileName = 'current-account-statement-january-to-december.csv';
    await pickFile(app, 'Import CSV', fileName, Buffer.from(EXTREME_CSV));
    await app.getByRole('tab', 'Valid: 2').waitFor();
    await capture('preview');
    await app.pressButton('Columns');
    await capture('columns');
    await app.pressButton('Continue');
    await app.pressButton('Import 2 transactions');
    await app.getByRole('heading', '2 transactions imported').waitFor();
    await capture('summary');
  });
}
