import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import { EVERY_RECORD_SQL, RECEIPT_NAMES } from '../dev/backup/everyRecordSql';
import { expect, test, type PreviewDriver } from '../dev/node/previewDriver';
import { startDevServer } from './devServer';

let server: Awaited<ReturnType<typeof startDevServer>>;

test.beforeAll(async () => {
  server = await startDevServer();
});

test.afterAll(() => server.stop());

/** Writes a different JPEG for each name into the preview's storage, before the app starts. */
async function storeReceipts(page: Page): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate(async (names) => {
    const cache = await caches.open('documents');
    for (const name of names) {
      const canvas = new OffscreenCanvas(300, 400);
      const context = canvas.getContext('2d');
      context.fillStyle = 'white';
      context.fillText(name, 20, 40);
      const query = new URLSearchParams({ uri: `file:///documents/receipts/${name}` });
      await cache.put(
        `/?${query}`,
        new Response(await canvas.convertToBlob({ type: 'image/jpeg' })),
      );
    }
  }, RECEIPT_NAMES);
}

/** The bytes of every stored file, by URL. */
function readStoredFiles(page: Page): Promise<Record<string, string>> {
  return page.evaluate(async () => {
    const cache = await caches.open('documents');
    const files = {};
    for (const request of await cache.keys()) {
      files[request.url] = new Uint8Array(await (await cache.match(request)).arrayBuffer()).join();
    }
    return files;
  });
}

/** The browser's database is not readable from outside, so its rows come from a backup file. */
async function readTables({ page, pressButton }: PreviewDriver) {
  const download = page.waitForEvent('download');
  await pressButton('Save a backup file');
  const entries = unzipSync(readFileSync(await (await download).path()));
  return JSON.parse(strFromU8(entries['backup.json'])).tables;
}

test('a Drive backup restores every field and receipt byte after "Delete all data"', async ({
  app,
}) => {
  const { page } = app;
  await storeReceipts(page);
  await app.openApp({ data: 'empty', sql: EVERY_RECORD_SQL, ...server.ports });
  await app.openDrawerItem('Data');
  await app.pressButton('Sign in with Google');
  await app.pressButton('Back up now');
  await expect(page.getByText('Backed up to Google Drive')).toBeVisible();
  const expectedTables = await readTables(app);
  const expectedFiles = await readStoredFiles(page);
  expect(expectedTables.transactions.rows).toHaveLength(4);
  expect(Object.keys(expectedFiles)).toHaveLength(3);

  await app.openDrawerItem('Settings');
  await app.pressButton('Delete all data');
  await app.pressButton('Delete everything');
  await expect(page.getByText('Add your first transaction')).toBeVisible();
  expect(await readStoredFiles(page)).toEqual({});

  await app.openDrawerItem('Data');
  await app.pressButton('Sign in with Google');
  await app.pressButton(/^Backup from/);
  await app.pressButton('Restore');
  await expect(page.getByLabel('Transactions: 4 in the backup, 0 on this phone')).toBeVisible();
  await app.pressButton('Restore');
  await expect(page.getByText('Backup restored')).toBeVisible();

  expect(await readTables(app)).toEqual(expectedTables);
  expect(await readStoredFiles(page)).toEqual(expectedFiles);
});
