import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { rankOf } from '@/game/climb/levels';

import { test } from './DemoApp';
import { reachLevel } from './scenes/home';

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
  await expect(app.id('rank-22')).toContainText(/XP to go · about 3 days/);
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
  await expect(app.id('notice')).toBeHidden();
  await app.id('celebration-dismiss').click();
  await expect(app.id('notice')).toContainText('today’s goal');
  await expect(app.id('today-percent')).toHaveText('116%');
  await page.reload();
  await app.phone('walk', 10);
  await expect(app.id('today-steps')).toHaveText('710');
  await expect(app.id('notice')).toBeHidden();
});

test('a replay gives the steps of its own moment, whatever was boosted later', async ({ app }) => {
  await app.onboard();
  await app.walkToNextLevel(500);
  await app.openAt('2026-06-01 09:00', '/levels');
  await app.id('boost-button').click();
  await expect(app.id('boost-button')).toBeDisabled();
  await app.setTime('2026-06-01 09:50');
  await app.walkBetween(5000, '2026-06-01 09:05', '2026-06-01 09:45');
  await app.id('celebration-dismiss').click();
  await expect(app.id('total-xp')).toHaveText('10,500 XP');
  await app.id('rank-2').click();
  await expect(app.text(/^500 steps and/)).toBeVisible();
  await expect(app.id('celebration-next')).toHaveText('Next came Ambler');
});

test('a level reveals its landmark and names the next', async ({ app }) => {
  await reachLevel(app, 17);
  await expect(app.id('celebration-landmark')).toHaveText('New: a mesa');
  await expect(app.id('celebration-next')).toContainText('Next: Nomad · ');
  await expect(app.id('celebration-drift')).toBeAttached();
  await expect(app.id('celebration-old-land')).not.toBeAttached();
});

test('a new band leaves the old land behind, and brings kit', async ({ app }) => {
  await reachLevel(app, 11);
  await expect(app.id('celebration-old-land')).toBeAttached();
  await expect(app.id('celebration-old-land')).not.toBeInViewport({ ratio: 0.01 });
  await expect(app.id('celebration-landmark')).toHaveText('New: stepping stones and a rucksack');
});

test('the finale builds the cairn again, with the figures of the climb', async ({ app }) => {
  await app.onboard();
  await app.walkDays({ '2026-06-01': 70_000, '2026-06-02': 100_000, '2026-06-04': 50_000 });
  await app.openAt('2026-06-05 12:00');
  await expect(app.id('finale-rank')).not.toHaveText('Cairn Keeper');
  await expect(app.id('finale-rank')).toHaveText('Cairn Keeper');
  await expect(app.id('climb-days')).toHaveText('4');
  await expect(app.id('climb-steps')).toHaveText('217,500');
  await expect(app.id('climb-distance')).toHaveText('152.3 km');
  await expect(app.id('climb-best-day')).toHaveText('100,000');
  await expect(app.id('celebration-next')).toHaveText('Next: your first star · 47,500 steps away');
});

for (const level of [2, 6, 30]) {
  test(`one tap closes the celebration of level ${level} before it has begun`, async ({
    app,
    page,
  }) => {
    await app.onboard();
    await page.clock.pauseAt(app.instant('2026-06-01 08:30'));
    await app.phone('walk', rankOf(level).xpRequired);
    await app.id('celebration-dismiss').click();
    await expect(app.id('celebration-dismiss')).toBeHidden();
    await expect(app.id('level')).toHaveText(`Level ${level}`);
  });
}
