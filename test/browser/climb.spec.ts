import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { test } from './DemoApp';
import { SCENES } from './scenes';

test('a celebration survives a kill until it is dismissed', async ({ app, page }) => {
  await app.onboard();
  await app.phone('walk', 7600);
  await expect(app.id('celebration-level')).toHaveText('Level 6');
  await page.reload();
  await expect(app.text('7,600 steps and 5.3 km behind you.')).toBeVisible();
  await expect(app.text('Woodland Lv 6')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.id('celebration-level')).toBeHidden();
  await page.reload();
  await expect(app.id('level')).toHaveText('Level 6');
  await expect(app.id('celebration-level')).toBeHidden();
});

test('a tap skips ahead', async ({ app, page }) => {
  await app.onboard();
  await page.clock.pauseAt(app.instant('2026-06-01 08:30'));
  await app.phone('walk', 600);
  await expect(app.id('celebration-xp')).toHaveText('0 XP');
  await app.id('celebration-stage').click();
  await expect(app.id('celebration-xp')).toHaveText('600 XP');
  await page.clock.runFor(100);
  await expect(app.id('celebration-stone')).toHaveCSS('opacity', '1');
});

test('the burst plays from the app’s own files, and ends', async ({ app }) => {
  await app.onboard();
  await app.phone('walk', 600);
  await expect(app.id('burst').locator('canvas')).toBeVisible();
  await expect(app.id('burst')).toBeHidden();
});

test('with reduced motion it is a still card', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.onboard();
  await page.clock.pauseAt(app.instant('2026-06-01 08:30'));
  await app.phone('walk', 600);
  await expect(app.id('celebration-xp')).toHaveText('600 XP');
  await expect(app.id('celebration-stone')).toHaveCSS('opacity', '1');
  await expect(app.id('burst')).toBeHidden();
});

test('Levels opens on the current rank, and a reached one replays', async ({ app }) => {
  await app.openSample(9, { path: '/levels' });
  await expect(app.id('rank-19')).toContainText('You are here');
  await expect(app.id('rank-19')).toBeInViewport({ ratio: 1 });
  await expect(app.id('rank-22')).toContainText(/XP to go · about 4 days/);
  await app.id('rank-11').click();
  await expect(app.id('celebration-level')).toHaveText('Level 11');
  await expect(app.id('celebration-xp')).toHaveText('27,500 XP');
  await expect(app.text('27,500 steps and 19.3 km behind you.')).toBeVisible();
  await app.id('celebration-dismiss').click();
  await expect(app.id('rank-11')).toContainText('Reached 1 Jan');
});

test('the share card is saved as a picture', async ({ app, page }) => {
  await app.onboard();
  await app.phone('walk', 600);
  const saving = page.waitForEvent('download');
  await app.tap('Share');
  const download = await saving;
  const { width, height, data } = PNG.sync.read(readFileSync(await download.path()));
  expect([download.suggestedFilename(), width, height]).toEqual([
    'cairnstep-level-2.png',
    360,
    450,
  ]);
  expect(new Set(new Uint32Array(data.buffer)).size).toBeGreaterThan(500);
});

test('notices wait for the celebration, and the goal’s comes once a day', async ({ app, page }) => {
  await app.onboard({ goal: '600' });
  await app.phone('walk', 700);
  await expect(app.id('celebration-level')).toBeVisible();
  await expect(app.id('moment')).toBeHidden();
  await app.id('celebration-dismiss').click();
  await expect(app.id('moment')).toContainText('today’s goal');
  await expect(app.id('today-percent')).toHaveText('116%');
  await page.reload();
  await app.phone('walk', 10);
  await expect(app.id('today-steps')).toHaveText('710');
  await expect(app.id('moment')).toBeHidden();
});

test('cards never push today’s steps off the smallest phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await SCENES['home-cards'](app);
  await expect(app.id('away-card')).toBeVisible();
  await expect(app.id('today-distance')).toBeInViewport({ ratio: 1 });
});

test('past the top, XP earns stars', async ({ app }) => {
  await app.onboard();
  await app.walkToNextLevel(267_499);
  await app.open();
  await expect(app.text('1 XP to next star')).toBeVisible();
  await app.phone('walk', 1);
  await expect(app.id('moment')).toContainText('A new star');
  await expect(app.id('level')).toHaveText('Level 30');
  await app.tap('Levels');
  await expect(app.id('stars')).toHaveText('1 star');
});
