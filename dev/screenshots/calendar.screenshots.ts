import { expect, test } from '../node/previewDriver';

test('calendar', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.openDrawerItem('Calendar');
  await app.captureScreenshots('calendar-full');

  await app.page.mouse.move(280, 340);
  await app.page.mouse.down();
  await app.page.mouse.move(100, 340, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.getByRole('button', 'June 2026')).toBeVisible();
  await app.pressButton(/payments? due$/);
  await app.captureScreenshots('calendar-due');

  await app.pressButton('Go to today');
  await app.pressButton(/2026, net \+/);
  await app.captureScreenshots('calendar-income-day', { height: 1100 });
});

test('calendar without records', async ({ app }) => {
  await app.openApp({ data: 'empty' });
  await app.openDrawerItem('Calendar');
  await app.captureScreenshots('calendar-empty');
});
