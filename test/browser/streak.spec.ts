import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { HOME_SCENES, loseAWeek } from './scenes/home';

test('a lost week is honoured once the Saver is closed, and the sheet can still save it', async ({
  app,
}) => {
  await loseAWeek(app);
  await app.openAt('2027-01-08 12:00');
  await app.openAt('2027-01-09 09:00');
  await expect(app.id('saver-button')).toBeEnabled();
  await expect(app.id('honour-card')).toBeHidden();
  await app.tap('Dismiss Streak Saver');
  await expect(app.id('honour-card')).toContainText(/7 days, a fine run.*1 Jan – 7 Jan/);
  await app.tap('Dismiss');
  await app.open();
  await expect(app.id('honour-card')).toBeHidden();

  await app.id('streak-pill').click();
  await expect(app.id('days-met')).toHaveText('42 days');
  await expect(app.id('best-run').first()).toHaveText('10 days21 Dec – 30 Dec 2026');
  await app.id('saver-button').click();
  await expect(app.id('streak-today')).toContainText('7 days');
  await expect(app.id('passed-over')).toContainText('8 JanYou used the Streak Saver.');
  await app.id('passed-over').click();
  await expect(app.id('day-steps')).toHaveText('300');
});

test('reminders are offered once, in the visit after the first met goal', async ({ app }) => {
  await app.onboard({ goal: '1000' });
  await app.walkToNextLevel(1000);
  await expect(app.id('goal-medal')).toBeVisible();
  await expect(app.id('reminder-offer')).toBeHidden();
  await app.open();

  await app.phone('failStorage', 'write');
  await app.tap('Remind me');
  await expect(app.id('storage-refusal')).toBeVisible();
  await app.phone('failStorage', null);
  await app.tap('Remind me');
  await expect(app.id('reminder-offer')).toContainText('Reminders are on');
  await expect.poll(() => app.phone('reminders')).toHaveLength(3);
  await app.open();
  await expect(app.id('reminder-offer')).toBeHidden();
});

test('the offer says when notifications are denied', async ({ app }) => {
  await HOME_SCENES['home-reminder-offer'](app);
  await app.tap('Remind me');
  await app.phone('setNotifications', 'denied');
  await expect(app.id('reminder-offer')).toContainText('Notifications are denied');
  await app.tap('Dismiss');
  await expect(app.id('reminder-offer')).toBeHidden();
});
