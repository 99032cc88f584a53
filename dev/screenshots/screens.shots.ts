import { RANKS } from '@/config/ranks';
import { test } from '@/test/browser/DemoApp';
import { SCENES } from '@/test/browser/scenes';

import { shoot } from './shoot';

for (const [name, show] of Object.entries(SCENES)) {
  test(name, async ({ app }) => {
    await show(app);
    await shoot(app, name);
  });
}

test('the thirty stones', async ({ app, page }) => {
  await app.openSample(40, { path: '/levels' });
  const cells = [];
  for (const { level, rankName } of RANKS) {
    const stone = await app
      .id(`rank-${level}`)
      .locator('svg')
      .evaluate((svg) => svg.outerHTML);
    cells.push(`<div><b>${stone}</b>${stone}<br>${level} · ${rankName}</div>`);
  }
  await page.goto('about:blank');
  await page.setViewportSize({ width: 1000, height: 900 });
  await page.setContent(`
    <style>
      :root { color-scheme: light dark; font: 14px Roboto, sans-serif; text-align: center }
      body { display: grid; grid: auto-flow / repeat(5, 1fr); gap: 14px; margin: 16px }
      b svg { width: 110px; height: 110px; margin-right: 8px }
    </style>${cells.join('')}`);
  await shoot(app, 'stones', 0);
});
