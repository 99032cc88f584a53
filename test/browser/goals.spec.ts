import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { weekOf } from './scenes/levels';
import { onboardingStep } from './scenes/ways';

test('onboarding starts on 8,000, and a preset becomes the goal', async ({ app, page }) => {
  await onboardingStep(2)(app);
  await expect(page.getByRole('radio', { name: '8,000' })).toBeChecked();
  await page.getByRole('radio', { name: '3,000' }).click();
  await app.id('onboarding-next').click();
  await app.id('onboarding-next').click();
  await expect(app.id('today-goal')).toContainText('3,000');
});

for (const [answer, goal] of [
  ['Try 2,000', '2,000'],
  ['Keep 8,000', '8,000'],
]) {
  test(`a suggested goal is answered with ${answer}`, async ({ app }) => {
    await weekOf(2140)(app);
    await app.tap(answer);
    await expect(app.id('goal-suggestion')).toBeHidden();
    await app.open();
    await expect(app.id('today-goal')).toContainText(goal);
    await expect(app.id('goal-suggestion')).toBeHidden();
  });
}

test('a celebration earned in the background opens only when the walker is back', async ({
  app,
  page,
}) => {
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await app.onboard();
  await setVisibility('hidden');
  await app.setTime('2026-06-01 10:00');
  await app.phone('walk', 600);
  await app.phone('wake');
  await expect(app.id('level')).toHaveText('Level 2');
  await page.waitForTimeout(500);
  await expect(app.id('celebration-dismiss')).toBeHidden();
  await setVisibility('visible');
  await expect(app.id('celebration-level')).toHaveText('Level 2');
});
