import { test, type OpenOptions } from '../node/previewDriver';

const VARIANTS: Record<string, OpenOptions & { width: number; textScale?: number }> = {
  'extreme-kwd': { width: 320, data: 'extreme', currency: 'KWD' },
  'large-text': { width: 390, data: 'sample', textScale: 2 },
};

/** For each drawer screen, the table whose absence makes its query fail. */
const REQUIRED_TABLES = {
  Loans: 'loans',
  'Emergency Fund': 'emergency_funds',
  Goals: 'goals',
  'Net Worth': 'net_worth_items',
  Health: 'loans',
};

for (const [variantName, { width, textScale, ...openOptions }] of Object.entries(VARIANTS)) {
  test(`debt and savings forms and sheets: ${variantName}`, async ({ app }) => {
    async function captureAfterPress(buttonName: string | RegExp, name: string, exitName: string) {
      await app.pressButton(buttonName);
      await app.captureScreenshots(`${name}-${variantName}`, { textScale });
      await app.pressButton(exitName);
    }
    await app.page.setViewportSize({ width, height: 1000 });
    await app.openApp(openOptions);

    await app.openDrawerItem('Loans');
    await app.pressButton(/^Car loan.*repaid/);
    await captureAfterPress(/What if I pay more/, 'loan-detail-what-if', 'Close');
    await captureAfterPress('Record payment', 'loan-detail-record-payment', 'Close');
    await captureAfterPress(/^See all \d/, 'loan-schedule', 'Back');
    await app.pressButton('More options');
    await captureAfterPress('Edit loan', 'loan-form', 'Close');
    await app.pressButton('Back');

    await app.openDrawerItem('Emergency Fund');
    await captureAfterPress('Add contribution', 'emergency-fund-contribution-sheet', 'Close');
    await captureAfterPress('Edit emergency fund', 'emergency-fund-form', 'Close');

    await app.openDrawerItem('Goals');
    await captureAfterPress(/^Gravel bike/, 'goal-detail-achieved', 'Back');
    await app.pressButton(/^Japan/);
    await app.pressButton('More options');
    await captureAfterPress('Edit goal', 'goal-form', 'Close');
    await app.pressButton('Back');

    await app.openDrawerItem('Net Worth');
    await captureAfterPress(/^Index fund/, 'net-worth-edit-item', 'Close');
  });
}

test('debt and savings load errors', async ({ app }) => {
  const statements = [...new Set(Object.values(REQUIRED_TABLES))].map(
    (tableName) => `ALTER TABLE ${tableName} RENAME TO missing_${tableName}`,
  );
  await app.openApp({ data: 'empty', sql: statements.join(';') });
  for (const screenName of Object.keys(REQUIRED_TABLES)) {
    await app.openDrawerItem(screenName);
    await app.captureScreenshots(`${screenName.toLowerCase().replace(' ', '-')}-error`);
  }
});
