import { createFakeBackend } from '../backup/fakeBackend';
import { serveFakeBackend } from '../backup/serveFakeBackend';
import { test as previewTest } from '../node/previewDriver';

const NOW = new Date('2026-05-18T08:30:00Z');
const EARLIER_BACKUP_DATES = ['2026-01-31', '2026-02-28', '2026-03-30', '2026-04-29'];
const AGE_RECORDS_SQL = `UPDATE transactions SET created_at = '2026-03-01T08:00:00.000Z'
  WHERE sequence = 1; UPDATE transactions SET updated_at = date || 'T08:00:00.000Z'`;

async function startBackend() {
  const backend = createFakeBackend(() => NOW);
  const { port, close } = await serveFakeBackend(backend);
  return { ...backend, close, ports: { apiPort: String(port), googlePort: String(port) } };
}

const test = previewTest.extend<{ backend: Awaited<ReturnType<typeof startBackend>> }>({
  // Playwright reads a fixture's dependencies from this destructuring pattern.
  async backend({}, provideFixture) {
    const backend = await startBackend();
    await provideFixture(backend);
    await backend.close();
  },
});

test('backup', async ({ app, backend }) => {
  const { page } = app;
  await app.openApp({ data: 'sample', sql: AGE_RECORDS_SQL, ...backend.ports });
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

  backend.delayNextRequest(6000);
  await app.pressButton(/^Backup from/);
  await app.pressButton('Restore');
  await app.captureScreenshots('data-downloading');
  await page.getByText('Restore this backup?').waitFor();
  await app.captureScreenshots('data-restore-confirmation');
  await app.pressButton('Cancel');

  await page.evaluate(() => window.dispatchEvent(new Event('offline')));
  await app.captureScreenshots('data-offline');
});

test('backup without settings', async ({ app }) => {
  await app.openApp({ data: 'empty', simulate: 'drive-not-set-up' });
  await app.openDrawerItem('Data');
  await app.captureScreenshots('data-drive-not-set-up');
});

test('recovery', async ({ app }) => {
  const { page } = app;
  await app.openApp({ data: 'sample', simulate: 'drive-not-set-up' });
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
