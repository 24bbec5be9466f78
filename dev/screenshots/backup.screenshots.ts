import { EVERY_RECORD_SQL } from '../backup/everyRecordSql';
import { createFakeBackend } from '../backup/fakeBackend';
import { serveFakeBackend } from '../backup/serveFakeBackend';
import { test } from '../node/previewDriver';
import { LIMIT_VARIANTS } from './limitVariants';

const NOW = new Date('2026-05-18T08:30:00Z');
const EARLIER_BACKUP_DATES = ['2026-01-31', '2026-02-28', '2026-03-30', '2026-04-29'];
// One transaction is old enough for the reminder, and one is newer than any backup.
const RECORDS_SQL = `${EVERY_RECORD_SQL}
  UPDATE transactions SET created_at = '2026-03-01T08:00:00.000Z' WHERE sequence = 3;
  UPDATE transactions SET amount = 420, updated_at = '2026-05-18T20:00:00.000Z' WHERE sequence = 12`;

const backend = createFakeBackend(() => NOW);
let server: Awaited<ReturnType<typeof serveFakeBackend>>;

test.beforeAll(async () => {
  server = await serveFakeBackend(backend);
});

test.afterAll(() => server.close());

test('backup', async ({ app }) => {
  test.slow();
  const { page } = app;
  const ports = { apiPort: String(server.port), googlePort: String(server.port) };
  await app.openApp({ data: 'empty', sql: RECORDS_SQL, ...ports });
  await page.getByText('Time for a backup').scrollIntoViewIfNeeded();
  await app.captureScreenshots('home-backup-reminder');
  await app.pressButton('Back up my records');
  await app.captureScreenshots('data-signed-out');

  await app.pressButton('Sign in with Google');
  await page.getByText('Signed in').waitFor();
  await page.getByText('Signed in').waitFor({ state: 'hidden' });
  await app.captureScreenshots('data-no-backups');

  backend.delayNextRequest(25_000);
  await app.pressButton('Back up now');
  await app.captureScreenshots('data-uploading');
  await app.pressButton('Cancel');
  await page.waitForTimeout(1000);

  EARLIER_BACKUP_DATES.forEach((date, index) =>
    backend.addBackup(new Uint8Array(1), {
      createdAt: `${date}T19:12:00Z`,
      size: 9e5 * (index + 4),
    }),
  );
  backend.failNextRequest('internal_error');
  await app.pressButton('Back up now');
  await app.getByRole('button', 'Try again').waitFor();
  await app.captureScreenshots('data-backup-failed');
  await app.pressButton('Try again');
  await page.getByText('Backed up to Google Drive').waitFor();
  await page.getByText('Backed up to Google Drive').waitFor({ state: 'hidden' });
  await app.captureScreenshots('data-backups');

  await app.pressButton(/^Backup from/);
  await app.captureScreenshots('data-backup-menu');
  await app.pressButton('Delete');
  await app.captureScreenshots('data-backup-delete');
  await app.pressButton('Cancel');

  backend.delayNextRequest(12_000);
  await app.pressButton(/^Backup from/);
  await app.pressButton('Restore');
  await app.captureScreenshots('data-downloading');
  await page.getByText('Restore this backup?').waitFor();
  await app.captureScreenshots('data-restore-confirmation');
  await app.pressButton('Cancel');

  await app.pressButton('Sign out');
  await app.captureScreenshots('data-sign-out');
  await app.pressButton('Cancel');

  backend.failNextRequest('internal_error');
  await page.reload();
  await app.openDrawerItem('Data');
  await app.getByRole('button', 'Try again').waitFor();
  await app.captureScreenshots('data-list-error');

  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await app.captureScreenshots('data-offline');
});

for (const [variantName, { width, textScale }] of Object.entries(LIMIT_VARIANTS)) {
  test(`backup at its limits: ${variantName}`, async ({ app }) => {
    const capture = (name: string) =>
      app.captureScreenshots(`data-${name}-${variantName}`, { textScale });
    const ports = { apiPort: String(server.port), googlePort: String(server.port) };
    await app.page.setViewportSize({ width, height: 1100 });
    await app.openApp({ data: 'empty', sql: RECORDS_SQL, ...ports });
    await app.openDrawerItem('Data');
    await app.pressButton('Sign in with Google');
    await app.pressButton('Back up now');
    await app.page.getByText('Backed up to Google Drive').waitFor();
    await capture('backups');
    await app.pressButton(/^Backup from/);
    await app.pressButton('Restore');
    await app.page.getByText('Restore this backup?').waitFor();
    await capture('restore-confirmation');
  });
}

test('backup without settings', async ({ app }) => {
  await app.openApp({ data: 'empty', simulate: 'drive-not-set-up' });
  await app.openDrawerItem('Data');
  await app.captureScreenshots('data-drive-not-set-up');
});

test('recovery', async ({ app }) => {
  test.slow();
  const { page } = app;
  await app.openApp({ data: 'empty', sql: RECORDS_SQL });
  await app.openDrawerItem('Data');
  const download = page.waitForEvent('download');
  await app.pressButton('Save a backup file');
  const archivePath = await (await download).path();

  await app.openApp({ simulate: 'database-corrupt' });
  await app.captureScreenshots('recovery-corrupt');
  await app.pressButton('Start fresh');
  await app.captureScreenshots('recovery-start-fresh');
  await app.pressButton('Cancel');

  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Restore a backup');
  await (await fileChooser).setFiles(archivePath);
  await page.getByText('Restore this backup?').waitFor();
  await app.captureScreenshots('recovery-restore-confirmation');
  await app.pressButton('Restore');
  await page.getByText('Backup restored').waitFor();
  await app.captureScreenshots('recovery-restored');
});

test('recovery of a newer database', async ({ app }) => {
  await app.openApp({ data: 'empty', sql: 'PRAGMA user_version = 99' });
  await app.captureScreenshots('recovery-newer');
});
