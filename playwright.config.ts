import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/node/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: { executablePath: findChromiumPath(), args: ['--font-render-hinting=none'] },
    viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844 },
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 900_000 },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '*.screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx expo export --platform web --no-minify && npx expo serve --port ${port}`,
    cwd: 'dev',
    port,
    timeout: 600_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
