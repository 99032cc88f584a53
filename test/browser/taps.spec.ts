import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { onboardingStep } from './scenes/ways';

for (const gap of [0, 150]) {
  test.describe(`a double tap ${gap} ms apart acts once`, () => {
    async function tapTwice(button) {
      await button.click({ trial: true });
      const { x, y, width, height } = await button.boundingBox();
      const tap = () => button.page().mouse.click(x + width / 2, y + height * 0.6);
      await Promise.all([tap(), new Promise((resolve) => setTimeout(resolve, gap))]);
      await tap();
    }

    async function expectBoostsUnspent(app) {
      await app.id('boost-button').click({ trial: true });
      await expect(app.text('2 left today')).toBeVisible();
    }

    test('on Continue', async ({ app }) => {
      await onboardingStep(2)(app);
      await tapTwice(app.id('onboarding-next'));
      await app.id('onboarding-next').click({ trial: true });
      await expect(app.id('onboarding-next')).toHaveText('Start counting');
    });

    test('on Keep walking, over Levels', async ({ app }) => {
      await app.openSample(8, { path: '/levels' });
      await app.id('rank-17').click();
      await tapTwice(app.id('celebration-dismiss'));
      await expectBoostsUnspent(app);
    });

    test('on a button that opens a screen', async ({ app }) => {
      await app.openSample(8);
      await tapTwice(app.button('Levels'));
      await expectBoostsUnspent(app);
    });

    test('on Back', async ({ app, page }) => {
      await app.openSample(8, { path: '/duels' });
      await app.tap('Enter code');
      await tapTwice(app.button('Back'));
      await app.button('New duel').click({ trial: true });
      await expect(page).toHaveURL(/\/duels(\?|$)/);
    });

    test('on a button that opens a sheet', async ({ app, page }) => {
      await onboardingStep(2)(app);
      await tapTwice(app.button('Help me find it'));
      await app.tap('Close');
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  });
}

test('a deliberate next tap gets through, even while no timer runs', async ({ app, page }) => {
  await app.openAt('2026-06-01 08:00');
  await page.clock.pauseAt(app.instant('2026-06-01 08:05'));
  for (let tap = 0; tap < 3; tap++) await app.id('onboarding-next').click();
  await expect(app.id('today-steps')).toHaveText('0');
});

test('a covered Home is left as it was, and catches up when it is uncovered', async ({ app }) => {
  await app.onboard();
  await app.tap('Levels');
  await app.phone('walk', 10);
  await expect(app.id('total-xp')).toHaveText('10 XP');
  await app.page.waitForTimeout(1000);
  await expect(app.id('today-steps')).toHaveText('0');
  await app.tap('Back');
  await expect(app.id('today-steps')).toHaveText('10');
});
