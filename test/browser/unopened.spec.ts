import { expect } from '@playwright/test';

import { datesFrom } from '@/game/time/calendar';

import { test } from './DemoApp';

const daily = (count) =>
  Object.fromEntries(datesFrom('2026-06-01', count).map((date) => [date, 9000]));

test('wakes keep a fortnight that the app stayed closed', async ({ app }) => {
  await app.onboard();
  await app.walkDays(daily(14));
  for (const day of ['05', '10']) {
    await app.setTime(`2026-06-${day} 03:00`);
    await app.phone('wake');
  }
  await app.openAt('2026-06-15 08:00');
  await expect(app.id('celebration-level')).toContainText('22');
  await app.id('celebration-dismiss').click();
  await expect(app.id('streak')).toHaveText('14 days');
  await expect(app.id('health-fill')).toBeHidden();
});

test('without a wake, Home offers Health until the lost days are filled', async ({ app }) => {
  await app.onboard();
  await app.walkDays(daily(14));
  await app.phone('setHealth', 'denied');
  await app.openAt('2026-06-15 08:00');
  await app.id('celebration-dismiss').click();
  await app.open();
  await expect(app.id('away-card')).toContainText('the phone had forgotten');
  await app.id('health-fill').click();
  await expect(app.id('away-card')).toContainText('switch on Steps');
  await app.phone('setHealth', 'askable');
  await app.id('health-fill').click();
  await app.id('celebration-dismiss').click();
  await expect(app.id('streak')).toHaveText('14 days');
  await expect(app.id('health-fill')).toBeHidden();
});

test('a first year that was one ahead moves back when the walker says so', async ({ app }) => {
  await app.onboard({ goal: '100' }, '2027-06-01 08:00');
  await app.walkDays({ '2027-06-01': 100, '2027-06-02': 120 });
  await app.openAt('2027-06-02 21:00');
  await app.openAt('2026-06-03 08:00');
  await app.phone('walk', 30);
  await expect(app.id('today-steps')).toHaveText('150');
  await expect(app.id('scene')).toBeVisible();
  await app.id('clock-confirm').click();
  await expect(app.id('today-steps')).toHaveText('30');
  await expect(app.id('streak')).toHaveText('2 days');
  await app.open('/days/2026-06-02');
  await expect(app.id('day-steps')).toContainText('120');
});

test('the steps from before onboarding can be taken a fortnight later', async ({ app }) => {
  await app.walkDays({ '2026-05-30': 7000, '2026-06-01': 9000 });
  await app.onboard({}, '2026-06-01 13:00');
  await app.phone('walk', 10);
  await expect(app.id('earlier-steps-card')).toContainText('9,000 steps from earlier today');
  await expect(app.id('today-steps')).toHaveText('10');
  await app.openAt('2026-06-15 08:00');
  await app.id('earlier-steps-accept').click();
  await app.id('celebration-dismiss').click();
  await expect(app.id('earlier-steps-card')).toBeHidden();
  await app.open('/stats');
  await expect(app.id('lifetime-steps')).toHaveText('9,010');
  await expect(app.id('longest-streak')).toHaveText('1 day');
  await app.open('/days/2026-05-30');
  await expect(app.id('day-steps')).toContainText('7,000');
});

test('Counting status gives a storage problem, and a month without a backup is mentioned once', async ({
  app,
}) => {
  await app.onboard();
  await app.openAt('2026-07-02 08:00');
  await expect(app.id('backup-card')).toBeVisible();
  await app.open();
  await app.phone('failStorage', 'write');
  await app.phone('walk', 10);
  await expect(app.id('storage-banner')).toBeVisible();
  await expect(app.id('backup-card')).toBeHidden();
  await app.tap('Counting status');
  await expect(app.text(/Free some space/)).toBeVisible();
  await expect(app.text('All is well')).toBeHidden();
});
