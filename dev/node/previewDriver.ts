import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Preferences } from '../../src/domain/preferences';

export interface OpenOptions {
  /** 'empty', 'sample', 'extreme' or a transaction count. Without it the app starts as a fresh install. */
  data?: string;
  currency?: string;
  /** Runs after the data set has loaded. */
  sql?: string;
  now?: string;
  preferences?: Partial<Preferences>;
  /** Comma-separated conditions for the stand-ins, such as 'notifications-denied'. */
  simulate?: string;
}

const DEFAULT_NOW = '2026-05-18T09:30';
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const ANIMATION_SETTLE_MS = 500;

interface CaptureOptions {
  /** Enlarges the viewport, to show a whole page. */
  height?: number;
  /** Approximates the system's text size setting, which a browser lacks. */
  textScale?: number;
}

/** Runs in the page. Makes layouts that depend on `fontScale` render again. */
function reportFontScale(textScale: number): void {
  document.documentElement.dataset.fontScale = String(textScale);
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

/** Runs in the page. Like the Text component, it enlarges large text by at most 1.4. */
function scaleText(textScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
    const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
    if (!fontFamily.includes('Inter')) continue;
    const factor = parseFloat(fontSize) >= 20 ? Math.min(1.4, textScale) : textScale;
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    element.dataset.scaled = '';
  }
}

function createPreviewDriver(page: Page) {
  const getByRole = (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const pressButton = (name: string | RegExp) => getByRole('button', name).first().click();

  return {
    page,
    getByRole,
    pressButton,
    fillField: (label: string, text: string) => getByRole('textbox', label).fill(text),

    async openApp({ preferences, now = DEFAULT_NOW, ...options }: OpenOptions = {}) {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      const parameters = new URLSearchParams({ ...options, now });
      if (preferences) parameters.set('preferences', JSON.stringify(preferences));
      await page.goto(`/?${parameters}`);
      await page.getByRole('heading').first().waitFor({ timeout: 100_000 });
    },

    async openDrawerItem(name: string) {
      await pressButton('Open menu');
      await getByRole('menuitem', name).click();
    },

    /** Writes screenshots/<name>-light.png and -dark.png. */
    async captureScreenshots(name: string, { height, textScale }: CaptureOptions = {}) {
      const viewport = page.viewportSize();
      if (height && viewport) await page.setViewportSize({ ...viewport, height });
      if (textScale) await page.evaluate(reportFontScale, textScale);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await expect(
          page.getByLabel('Loading', { exact: true }).filter({ visible: true }),
        ).toHaveCount(0);
        if (textScale) await page.evaluate(scaleText, textScale);
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
      }
      if (height && viewport) await page.setViewportSize(viewport);
    },
  };
}

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;

/** Provides `app`, and fails the test on an uncaught error in the page. */
export const test = baseTest.extend<{ app: PreviewDriver }>({
  async app({ page }, provideFixture) {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    await provideFixture(createPreviewDriver(page));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
