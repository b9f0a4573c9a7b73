/** Renders the app icon and splash image from the logo that the app draws. */
import { chromium } from '@playwright/test';

import { BRAND_MARK } from '../apps/mobile/src/theme/brandMark.ts';
import { BRAND_COLORS } from '../apps/mobile/src/theme/tokens.ts';
import { findChromium } from './chromium.mts';

const SIZE = 1024;
const { outlinePath, outlineWidth, dot } = BRAND_MARK;
const MARK = `<path d="${outlinePath}" fill="none" stroke="${BRAND_COLORS.outline}" stroke-width="${outlineWidth}" stroke-linecap="round" stroke-linejoin="round"/><circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${BRAND_COLORS.dot}"/>`;
const IMAGES = {
  icon: `<rect width="100" height="100" fill="${BRAND_COLORS.background}"/>${MARK}`,
  'splash-icon': `<rect width="100" height="100" rx="24" fill="${BRAND_COLORS.background}"/>${MARK}`,
  // Android masks everything outside the central two thirds.
  'adaptive-icon': `<g transform="translate(17 17) scale(0.66)">${MARK}</g>`,
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, content] of Object.entries(IMAGES)) {
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${content}</svg>`,
  );
  await page.screenshot({ path: `apps/mobile/assets/${name}.png`, omitBackground: true });
}
await browser.close();
