import { expect } from '@playwright/test';

import { test } from './DemoApp';

const metOn = (...days) => Object.fromEntries(days.map((day) => [`2026-06-0${day}`, 8000]));

test.beforeEach(({ app }) => app.onboard());

test('Check 5: Boost', async ({ app }) => {
  await app.phone('walk', 50);
  await app.tap('Levels');
  await app.id('boost-button').dblclick();
  await expect(app.id('boost-button')).toBeDisabled();
  await app.phone('walk', 100);
  await expect(app.id('total-xp')).toHaveText('250 XP');
  await app.tap('Back');
  await expect(app.id('boost-timer')).toContainText('60 min left');
  await app.openAt('2026-06-01 10:00', '/levels');
  await expect(app.id('total-xp')).toHaveText('250 XP');
  await expect(app.text('1 left today')).toBeVisible();
});

test('Check 6: Streak Saver', async ({ app }) => {
  await app.walkDays(metOn(1, 2, 3, 4, 5));
  await app.openAt('2026-06-07 08:00');
  await app.id('celebration-dismiss').click();
  await app.phone('setAds', 'offline');
  await expect(app.id('saver-button')).toBeDisabled();
  await expect(app.text('Needs a connection')).toBeVisible();
  for (const result of ['skipped', 'failed']) {
    await app.phone('setAds', result);
    await app.id('saver-button').click();
    await expect(app.page.getByRole('alert')).toContainText(result);
    await expect(app.id('streak')).toHaveText('0 days');
  }
  await app.phone('setAds', 'completed');
  await app.id('saver-button').click();
  await expect(app.id('streak')).toHaveText('5 days');
  await expect(app.text('Yesterday is saved')).toBeVisible();

  await app.walkDays(metOn(7));
  await app.openAt('2026-06-09 08:00');
  await app.id('celebration-dismiss').click();
  await expect(app.id('streak')).toHaveText('0 days');
  await expect(app.id('saver-button')).toBeHidden();
});

test('offline, the Saver is one line, and once dismissed is left to the streak’s sheet', async ({
  app,
  page,
}) => {
  await app.walkDays({ ...metOn(1), '2026-06-02': 6800 });
  await app.phone('setAds', 'offline');
  await app.openAt('2026-06-03 08:00');
  await app.id('celebration-dismiss').click();
  await expect(app.id('saver-button')).toContainText('Needs a connection');
  expect((await app.id('saver-card').boundingBox()).height).toBe(44);
  await app.tap('Dismiss Streak Saver');
  await expect(app.id('saver-card')).toBeHidden();
  await page.reload();
  await expect(app.id('streak')).toBeVisible();
  await expect(app.id('saver-card')).toBeHidden();
  await app.id('streak-pill').click();
  await expect(page.getByRole('dialog')).toContainText(/1,200 steps short.*once in 7 days/);
  await expect(app.id('saver-button')).toBeDisabled();
  await app.tap('Close');

  await app.tap('Levels');
  await expect(app.id('boost-button')).toBeDisabled();
  await expect(app.id('boost-button')).toContainText('Needs a connection');
});

test('Check 7: Tier unlock', async ({ app }) => {
  await app.walkToNextLevel(19_999);
  await app.tap('Circuit');
  await expect(app.id('tier-silver-state')).toHaveText('Locked');
  await app.phone('walk', 1);
  await expect(app.id('tier-silver-state')).toHaveText('Active');
  await app.id('challenge-silver-total').click();
  await expect(app.text('Started 1 Jun. Ends 7 Jun.')).toBeVisible();
  await expect(app.text('20,000 steps so far')).toBeVisible();
});

test('Check 11: Reminder gap', async ({ app, page }) => {
  await app.tap('Settings');
  await app.id('reminders-switch').click();
  await page.getByLabel('Reminder time').selectOption('19:30');
  const first = async () => (await app.phone('reminders'))[0];
  await expect.poll(first).toBe('2026-06-01T17:30:00.000Z');
  await app.openAt('2026-06-02 12:00', '/settings');
  await expect.poll(first).toBe('2026-06-04T17:30:00.000Z');

  await app.phone('setNotifications', 'denied');
  await expect(app.text('Notifications are denied')).toBeVisible();
  await expect.poll(first).toBeUndefined();
});

test('Stats and Badges show what was walked', async ({ app }) => {
  await app.walkDays(metOn(1, 2, 3));
  await app.openAt('2026-06-05 12:00');
  await app.walkDays({ '2026-06-08': 12_000 });
  await app.openAt('2026-06-08 12:00', '/stats');
  await app.id('celebration-dismiss').click();
  const figures = {
    'average-7': '4,000',
    'average-30': '4,500',
    'best-day': '12,000',
    'lifetime-steps': '36,000',
    'lifetime-distance': '25.2 km',
    'longest-streak': '3 days',
  };
  for (const [id, text] of Object.entries(figures)) await expect(app.id(id)).toHaveText(text);
  await app.tap('Previous week');
  await expect(app.button(/1 Jun: 8,000 steps, goal 8,000/)).toBeVisible();
  await expect(app.button('Previous week')).toBeDisabled();

  await app.open('/badges');
  await expect(app.id('badges-earned')).toHaveText('3');
  await expect(app.id('badge-streak-3')).toContainText('3 Jun 2026');
});

test('with the panel on, a sample ad plays and can be skipped', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/levels');
  await app.id('boost-button').click();
  await app.tap('Skip');
  await expect(app.text('The ad was skipped')).toBeVisible();
  await app.id('boost-button').click();
  await expect(app.text('Boost on for 60 min more')).toBeVisible();
});
