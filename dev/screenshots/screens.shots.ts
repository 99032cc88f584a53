import { RANKS } from '@/config/ranks';
import { test } from '@/test/browser/DemoApp';
import { SCENES } from '@/test/browser/scenes';

import { pathFor, shoot } from './shoot';

for (const [name, show] of Object.entries(SCENES)) {
  test(name, async ({ app }) => {
    await show(app);
    await shoot(app, name);
  });
}

test('a new band, frame by frame', async ({ app, page }) => {
  await app.openSample(2);
  await app.phone('walk', 4500);
  for (const [frame, wait] of [300, 500, 250, 500].entries())
    await shoot(app, `celebration-frame-${frame + 1}`, wait);
  await shoot(app, 'celebration-band', 200);
  const download = page.waitForEvent('download');
  await app.tap('Share');
  await (await download).saveAs(pathFor('share-card'));
  await app.id('celebration-dismiss').click();
  await shoot(app, 'home-goal', 500);
});

test('the top, after days away', async ({ app }) => {
  await app.openSample(19);
  await app.walkBetween(4000, '2027-01-07 18:00', '2027-01-07 19:00');
  await app.walkDays({ '2027-01-08': 21_000, '2027-01-09': 19_000, '2027-01-10': 11_000 });
  await app.openAt('2027-01-10 12:00');
  await shoot(app, 'celebration-top', 3300);
  await app.id('celebration-dismiss').click();
  await app.id('moment').waitFor({ state: 'hidden' });
  await shoot(app, 'home-away');
});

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
