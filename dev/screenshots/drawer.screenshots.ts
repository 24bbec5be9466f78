import { test } from '../node/previewDriver';

test('drawer', async ({ app }) => {
  await app.openApp({ data: 'sample' });
  await app.pressButton('Open menu');
  await app.captureScreenshots('drawer-open');
});
