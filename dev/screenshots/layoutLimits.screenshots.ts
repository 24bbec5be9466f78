import { translate } from '../../src/i18n/i18n';
import { DRAWER_GROUPS } from '../../src/navigation/drawerGroups';
import { test, type OpenOptions } from '../node/previewDriver';

interface Variant extends OpenOptions {
  width: number;
  textScale?: number;
}

const VARIANTS: Record<string, Variant> = {
  'extreme-kwd': { width: 320, data: 'extreme', currency: 'KWD' },
  'extreme-eur': { width: 390, data: 'extreme' },
  'narrow-jpy': { width: 320, data: 'sample', currency: 'JPY' },
  'large-text': { width: 390, data: 'sample', textScale: 2 },
};

/** The buttons to press, in turn, from each drawer screen. Each press is captured. */
const DETAIL_BUTTONS: Record<string, Record<string, string | RegExp>> = {
  Home: { 'transaction-form': 'Add transaction' },
  Budgets: { 'budget-form': 'Edit budget' },
  Subscriptions: { 'subscription-detail': /^Gym/ },
  Loans: { 'loan-detail': /^Car loan/ },
  Goals: { 'goal-detail': /^Japan/ },
};

function toKebabCase(name: string): string {
  return name.replace(/(?!^)[A-Z]/g, '-$&').toLowerCase();
}

for (const [variantName, { width, textScale, ...openOptions }] of Object.entries(VARIANTS)) {
  test(`every drawer screen: ${variantName}`, async ({ app }) => {
    const capture = (name: string) =>
      app.captureScreenshots(`${name}-${variantName}`, { textScale });
    await app.page.setViewportSize({ width, height: 1400 });
    await app.openApp(openOptions);
    await app.getByRole('tab', 'Analytics').click();
    await capture('analytics');
    await app.getByRole('tab', 'Overview').click();

    for (const routeName of Object.values(DRAWER_GROUPS).flat()) {
      await app.openDrawerItem(translate(`navigation.${routeName}`));
      await capture(toKebabCase(routeName));
      for (const [screenName, buttonName] of Object.entries(DETAIL_BUTTONS[routeName] ?? {})) {
        await app.pressButton(buttonName);
        await capture(screenName);
        await app.pressButton(/^(Back|Close)$/);
      }
    }
  });
}
