import { test, type OpenOptions } from '../node/previewDriver';

const VARIANTS: Record<string, OpenOptions & { width: number; textScale?: number }> = {
  'extreme-kwd': { width: 320, data: 'extreme', currency: 'KWD' },
  'large-text': { width: 390, data: 'sample', textScale: 2 },
};

for (const [variantName, { width, textScale, ...openOptions }] of Object.entries(VARIANTS)) {
  test(`planning sheets and forms: ${variantName}`, async ({ app }) => {
    const capture = (name: string, height?: number) =>
      app.captureScreenshots(`${name}-${variantName}`, { textScale, height });
    await app.page.setViewportSize({ width, height: 844 });
    await app.openApp(openOptions);
    await app.pressButton(/^Safe to spend today:/);
    await capture('home-safe-to-spend-sheet');
    await app.pressButton('Close');

    await app.openDrawerItem('Subscriptions');
    await app.pressButton(/^Mark Gym.* paid$/);
    await capture('subscriptions-mark-paid');
    await app.pressButton('Close');

    await app.openDrawerItem('Recurring');
    await app.pressButton(/^Rent.*Monthly/);
    await app.getByRole('textbox', 'Amount').waitFor();
    await capture('recurring-form', 1400);
    await app.pressButton('Delete');
    await capture('recurring-form-delete');
    await app.pressButton('Cancel');
    await app.pressButton('Close');

    await app.openDrawerItem('Reports');
    await capture('reports-whole-page', 5600);
  });
}

test('planning screens whose queries fail', async ({ app }) => {
  await app.openApp({
    data: 'sample',
    sql: ['budgets', 'subscriptions', 'recurring_rules']
      .map((tableName) => `ALTER TABLE ${tableName} RENAME TO missing_${tableName}`)
      .join(';'),
  });
  await app.captureScreenshots('home-planning-error');
  for (const name of ['Budgets', 'Subscriptions', 'Recurring', 'Reports']) {
    await app.openDrawerItem(name);
    await app.getByRole('button', 'Try again').waitFor();
    await app.captureScreenshots(`${name.toLowerCase()}-error`);
  }
});
