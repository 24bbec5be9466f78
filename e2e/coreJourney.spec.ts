import { expect, test, type PreviewDriver } from '../dev/node/previewDriver';

async function pressButtons(app: PreviewDriver, names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await app.pressButton(name);
}

async function addTransaction(app: PreviewDriver, buttonNames: string[], note: string) {
  await pressButtons(app, ['Add transaction', ...buttonNames]);
  await app.fillField('Note', note);
  await app.pressButton(/^Save /);
  await expect(app.getByRole('button', new RegExp(`^${note},`))).toBeVisible();
}

test('a new user adds, edits, finds, deletes and restores transactions that survive a reload', async ({
  app,
}) => {
  const { page } = app;
  const rows = page.getByTestId('transaction-list').getByLabel(/, [+−]€/);

  await test.step('onboard', async () => {
    await app.openApp();
    await pressButtons(app, ['Get started', 'Continue with EUR', 'Continue', 'Not now']);
    await expect(app.getByRole('button', 'Set a PIN')).toBeHidden();
    await app.pressButton('Not now');
    await expect(page.getByTestId('balance')).toHaveText('Balance€0.00');
  });

  await test.step('add', async () => {
    await addTransaction(app, ['1', '2', 'Decimal point', '5', 'Food'], 'Lunch');
    await addTransaction(app, ['8', 'Transport'], 'Taxi home');
    await expect(page.getByTestId('balance')).toHaveText('Balance−€20.50');
  });

  await test.step('edit', async () => {
    await pressButtons(app, [/^Taxi home,/, 'Plus', '2', /^Save /]);
    await expect(page.getByTestId('balance')).toHaveText('Balance−€22.50');
  });

  await test.step('search', async () => {
    await app.openDrawerItem('Transactions');
    await app.fillField('Search notes and categories', 'taxi');
    await expect(rows).toHaveText([/Taxi home/]);
    await app.pressButton('Clear search');
  });

  await test.step('filter', async () => {
    await app.pressButton('Filter by category');
    await app.getByRole('checkbox', 'Food').click();
    await app.pressButton('Done');
    await expect(rows).toHaveText([/Lunch/]);
  });

  await test.step('delete and undo', async () => {
    await rows.first().click();
    await app.pressButton('Delete');
    await expect(page.getByText('Delete this transaction?')).toBeVisible();
    await app.pressButton('Delete');
    await expect(page.getByText('No matching transactions')).toBeVisible();
    await app.pressButton('Undo');
    await expect(rows).toHaveText([/Lunch/]);
  });

  await test.step('reload', async () => {
    await page.reload();
    await expect(page.getByTestId('balance')).toHaveText('Balance−€22.50');
  });
});
