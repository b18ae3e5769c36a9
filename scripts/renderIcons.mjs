import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium.mjs';

const { expo: appConfig } = JSON.parse(readFileSync('app.json', 'utf8'));
const sourceSvg = readFileSync('assets/icon.svg', 'utf8');

/** `scale` is the comb's share of the image. Android crops an adaptive icon to its central 61%. */
const IMAGES = [
  {
    path: 'assets/icon.png',
    size: 1024,
    scale: 0.8,
    background: appConfig.android.adaptiveIcon.backgroundColor,
  },
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.54 },
  { path: 'assets/monochrome-icon.png', size: 1024, scale: 0.54, color: 'white' },
  { path: 'assets/notification-icon.png', size: 96, scale: 1, color: 'white' },
  { path: 'assets/splash-icon.png', size: 1024, scale: 1 },
  { path: 'dev/public/favicon.png', size: 64, scale: 1 },
];

const browser = await chromium.launch(getChromiumLaunchOptions());
for (const { path, size, scale, background, color } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background ?? 'none'}; }
    svg { width: ${scale * 100}%; ${color ? `color: ${color};` : ''} }
  </style>${sourceSvg}`);
  await page.screenshot({ path, omitBackground: !background });
}
await browser.close();
