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

test('without a wake, Home offers Health until the lost days are filled', async ({ app, page }) => {
  await app.onboard();
  await app.walkDays(daily(14));
  await app.phone('setHealth', 'denied');
  await app.openAt('2026-06-15 08:00');
  await app.id('celebration-dismiss').click();
  await app.open();
  await expect(app.id('away-card')).toContainText('forgotten');
  await app.id('health-fill').click();
  await expect(app.id('away-card')).toContainText('switch on Steps');
  await app.phone('setHealth', 'granted');
  await app.id('celebration-dismiss').click();
  await expect(app.id('streak')).toHaveText('14 days');
  await expect(app.id('health-fill')).toBeHidden();
  await app.tap('Settings');
  await expect(page.getByRole('switch', { name: /Apple Health/ })).toBeChecked();
});

test('a date set back a week and put right asks nothing, and does no harm', async ({ app }) => {
  await app.onboard({ goal: '100' });
  await app.walkDays({ '2026-06-01': 100, '2026-06-02': 120 });
  await app.openAt('2026-06-02 21:00');
  await expect(app.id('streak')).toHaveText('1 day');
  await app.openAt('2026-05-26 21:05');
  await expect(app.id('today-steps')).toHaveText('0');
  await app.openAt('2026-06-02 21:10');
  await expect(app.id('today-steps')).toHaveText('120');
  await expect(app.id('streak')).toHaveText('1 day');
});

test('the steps from before onboarding can be declined, and taken days later', async ({ app }) => {
  await app.walkDays({ '2026-05-30': 7000, '2026-06-01': 9000 });
  await app.onboard({}, '2026-06-01 13:00');
  await app.phone('walk', 10);
  await expect(app.id('earlier-steps-card')).toContainText('9,000');
  await expect(app.id('today-steps')).toHaveText('10');
  await app.tap('No thanks');
  await expect(app.id('earlier-steps-card')).toBeHidden();
  await app.openAt('2026-06-04 08:00', '/settings/counting');
  await app.tap('Add them');
  await app.id('celebration-dismiss').click();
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
  await app.id('away-card').getByRole('button', { name: 'Dismiss' }).click();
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
