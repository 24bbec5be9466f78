import { chromium } from '@playwright/test';

import { renderLogoSvg } from '../../src/theme/logo';
import { findChromiumPath } from '../node/chromium';

const GRADIENT = 'linear-gradient(135deg, #0E9F6E, #047857 45%, #0B3B3A)';

const ICONS = [
  { name: 'icon', size: 1024, logoSize: 700, color: '#FFFFFF', background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, logoSize: 540, color: '#FFFFFF', background: 'none' },
  { name: 'splash-icon', size: 512, logoSize: 512, color: '#0E9F6E', background: 'none' },
  { name: 'notification-icon', size: 96, logoSize: 88, color: '#FFFFFF', background: 'none' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  for (const { name, size, logoSize, color, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        ${renderLogoSvg(logoSize, color)}
      </body>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
