// Draws the icons, the splash, the favicon and the wordmark from the SVG sources beside this file.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from '../scripts/chromium.cjs';

const source = (name, style) =>
  `<div style="${style}">${readFileSync(`dev/art/${name}.svg`, 'utf8')}</div>`;
const cairn = (width, style = '') => source('cairn', `width:${width}%;${style}`);
const NIGHT = 'background:linear-gradient(#4A3C9A,#17132F)';

// Android may crop an adaptive icon to the circle inside its middle 61%.
const IMAGES = [
  ['assets/images/icon.png', 1024, 1024, NIGHT, cairn(70)],
  ['assets/images/adaptive-icon.png', 1024, 1024, '', cairn(48, 'margin-top:-6%')],
  [
    'assets/images/monochrome-icon.png',
    1024,
    1024,
    '',
    cairn(48, 'margin-top:-6%;filter:brightness(0)'),
  ],
  ['assets/images/notification-icon.png', 96, 96, '', cairn(92, 'filter:brightness(0) invert(1)')],
  ['assets/images/splash-icon.png', 1024, 1024, '', cairn(72, 'margin-top:-8%')],
  ['assets/images/favicon.png', 96, 96, `${NIGHT};border-radius:22%`, cairn(80)],
  [
    'docs/images/wordmark.png',
    720,
    220,
    `${NIGHT};border-radius:40px`,
    cairn(21) + source('wordmark', 'width:62%'),
  ],
];

const font = readFileSync('assets/fonts/Karantina-Bold.ttf', 'base64');
const browser = await chromium.launch({ executablePath: findChromium() });
for (const [path, width, height, style, content] of IMAGES) {
  const page = await browser.newPage({ viewport: { width, height } });
  await page.setContent(`
    <style>
      @font-face { font-family: Karantina; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0 }
      svg { display: block }
      main { height: 100vh; display: flex; gap: 3%; align-items: center; justify-content: center }
    </style>
    <main style="${style}">${content}</main>`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
