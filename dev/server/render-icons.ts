import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

const ASSETS_DIRECTORY = 'apps/mobile/assets';
const MARK_ONLY = '#background { display: none }';

const OUTPUTS = [
  { path: `${ASSETS_DIRECTORY}/icon.png`, sizePx: 1024, css: '' },
  {
    // Android masks an adaptive icon to the central 72 of its 108 dp.
    path: `${ASSETS_DIRECTORY}/adaptive-icon.png`,
    sizePx: 1024,
    css: `${MARK_ONLY} svg { scale: 0.6 }`,
  },
  {
    path: `${ASSETS_DIRECTORY}/notification-icon.png`,
    sizePx: 96,
    css: `${MARK_ONLY} svg { scale: 1.35 }`,
  },
  {
    path: 'docs/images/logo.png',
    sizePx: 256,
    css: '#background { rx: 14px }',
  },
];

const svg = readFileSync(`${ASSETS_DIRECTORY}/icon.svg`, 'utf8');
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage();

for (const { path, sizePx, css } of OUTPUTS) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden } ${css}</style>${svg}`
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
