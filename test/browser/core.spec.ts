import { expect } from '@playwright/test';

import { test } from './DemoApp';

test('Check 1: Onboarding', async ({ app }) => {
  await app.onboard({ goal: '6,000' });
  await expect(app.id('today-steps')).toHaveText('0');
  await expect(app.id('today-goal')).toHaveText('6,000 steps');
  await app.tap('Badges');
  await expect(app.id('badges-earned')).toHaveText('0');
});

test('Check 2: Ring', async ({ app }) => {
  await app.onboard();
  await app.walkToNextLevel(4000);
  await expect(app.id('today-percent')).toHaveText('50%');
});

test('Check 3: Distance and calories', async ({ app }) => {
  await app.onboard({ stride: '80', weight: '60' });
  await app.walkToNextLevel(10_000);
  await expect(app.id('today-distance')).toHaveText('8.0 km');
  await expect(app.id('today-calories')).toHaveText('240 kcal');
});

test('Check 4: Level-up', async ({ app, page }) => {
  await app.onboard();
  await app.phone('walk', 490);
  await expect(app.id('today-steps')).toHaveText('490');
  await expect(app.id('celebration-level')).toBeHidden();
  await app.phone('walk', 10);
  await expect(app.id('celebration-level')).toHaveText('Level 2');
  await app.id('celebration-dismiss').click();
  await app.phone('walk', 100);
  await page.reload();
  await expect(app.id('today-steps')).toHaveText('600');
  await expect(app.id('celebration-level')).toBeHidden();
  await expect(app.text('Sample walkers')).toBeHidden();
});

test('Check 10: Permission denied', async ({ app }) => {
  await app.close();
  await app.phone('setMotion', 'denied');
  await app.onboard();
  await app.phone('walk', 200);
  await expect(
    app.id('motion-banner').getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(app.id('today-steps')).toHaveText('0');
  await app.tap('Open settings');
  await app.phone('setMotion', 'granted');
  await expect(app.id('motion-banner')).toBeHidden();
  await expect(app.id('today-steps')).toHaveText('200');
});

test('Check 12: Delete data', async ({ app }) => {
  await app.onboard();
  await app.walkToNextLevel(12_000);
  await app.tap('Settings');
  await app.id('delete-data').click();
  await app.id('delete-confirm').click();
  await expect(app.id('onboarding-next')).toBeVisible();
  expect(await app.stored()).toEqual({});
  await app.onboard({}, '2026-06-01 09:00');
  await app.tap('Stats');
  await expect(app.text('No steps yet')).toBeVisible();
  await expect(app.id('lifetime-steps')).toHaveText('0');
});

test('Install, on a clock that stands still', async ({ app, page }) => {
  await page.clock.setFixedTime(app.instant('2026-06-01 12:00'));
  await app.open();
  await app.phone('walk', 9000);
  for (let tap = 0; tap < 3; tap++) await app.id('onboarding-next').click();
  await expect(app.id('today-steps')).toHaveText('0');
  await app.phone('walk', 10);
  await expect(app.id('today-steps')).toHaveText('10');
  await page.reload();
  await expect(app.id('today-steps')).toHaveText('10');
  await expect(app.id('level')).toHaveText('Level 1');
});

test('days away bring one celebration and a card', async ({ app }) => {
  await app.onboard();
  await app.walkDays({ '2026-06-01': 9000, '2026-06-02': 9000, '2026-06-03': 9000 });
  await app.openAt('2026-06-04 07:00');
  await expect(app.id('celebration-level')).toHaveText('Level 10');
  await expect(app.text('Passed 8 ranks')).toBeVisible();
  await app.id('celebration-dismiss').click();
  await expect(app.id('streak')).toHaveText('3 days');
  await expect(app.id('away-card')).toContainText('27,000 steps counted');
  await app.tap('Dismiss');
  await expect(app.id('away-card')).toBeHidden();
});

test('Midnight, open', async ({ app, page }) => {
  await app.onboard({}, '2026-06-01 23:58');
  await app.walkToNextLevel(10_000);
  await app.phone('walk', 100);
  await page.clock.fastForward('03:00');
  await expect(app.id('today-steps')).toHaveText('0');
  await app.phone('walk', 50);
  await expect(app.id('today-steps')).toHaveText('50');
  await expect(app.id('streak')).toHaveText('1 day');
  await app.tap('Levels');
  await expect(app.id('total-xp')).toHaveText('10,150 XP');
});

test('Counting status names the days that could not be read', async ({ app }) => {
  await app.onboard();
  await app.openAt('2026-06-12 09:00', '/settings');
  await app.tap('Counting status');
  await expect(
    app.text(/^1 Jun – 5 Jun could not be read in full. The phone had forgotten/),
  ).toBeVisible();
  await expect(app.text(/12 Jun, 0?9:00\s+It had 0 steps for today/)).toBeVisible();
});

test('the panel plays the phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await app.setTime('2026-06-01 09:00');
  await page.goto('/');
  for (let tap = 0; tap < 3; tap++) await app.id('onboarding-next').click();
  await app.tap('Add steps');
  await app.id('celebration-dismiss').click();
  await app.tap('Close the app');
  await app.tap('Add steps');
  await app.tap('Reopen the app');
  await expect(app.id('today-steps')).toHaveText('1,200');
  await app.tap('Skip to tomorrow');
  await expect(app.id('today-steps')).toHaveText('0');
  await app.tap('Brisk');
  await expect(app.id('today-steps')).not.toHaveText('0');
  await app.tap('Two years');
  await expect(app.id('level')).toHaveText('Level 30');
});
