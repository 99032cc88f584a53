import { expect } from '@playwright/test';

import { test } from './DemoApp';

test.beforeEach(async ({ app }) => {
  await app.onboard({ goal: '5000' });
  await app.tap('Settings');
});

test('Typing', async ({ app, page }) => {
  await app.fill({ goal: '8.000', weight: '93,5' });
  await app.id('settings-save').click();
  await expect(app.text('Saved.')).toBeVisible();
  await page.reload();
  await expect(app.id('goal-input')).toHaveValue('8000');
  await expect(app.id('weight-input')).toHaveValue('93.5');
});

test('Bad field', async ({ app }) => {
  for (const goal of ['', '0', '-5', 'abc']) {
    await app.fill({ goal });
    await app.id('settings-save').click();
    await expect(app.id('field-error')).toHaveText(
      'Enter a whole number from 100 to 100,000 steps.',
    );
  }
  await app.tap('Back');
  await app.tap('Discard');
  await expect(app.id('today-goal')).toHaveText('5,000 steps');
});

test('Units', async ({ app }) => {
  for (let round = 0; round < 5; round++) {
    for (const [units, weight, stride] of [
      ['imperial', '154.3', '27.5'],
      ['metric', '70', '70'],
    ]) {
      await app.id(`units-${units}`).click();
      await app.id('settings-save').click();
      await expect(app.id('weight-input')).toHaveValue(weight);
      await expect(app.id('stride-input')).toHaveValue(stride);
    }
  }
});

test('a stride is worked out from a known distance', async ({ app, page }) => {
  await app.tap('Help me find it');
  await page.getByRole('radio', { name: 'A known distance' }).click();
  await page.getByLabel('Distance, in m').fill('400');
  await page.getByLabel('Steps it took').fill('50');
  await expect(app.text('Nobody has that stride')).toBeVisible();
  await page.getByLabel('Steps it took').fill('500');
  await app.tap('Use 80 cm');
  await expect(app.id('stride-input')).toHaveValue('80');
});

test('a level crossed while typing waits for the form', async ({ app }) => {
  await app.fill({ goal: '90' });
  await app.phone('walk', 600);
  await app.id('goal-input').pressSequentially('00');
  await expect(app.id('celebration-level')).toBeHidden();
  await app.id('settings-save').click();
  await expect(app.id('celebration-level')).toHaveText('Level 2');
  await app.id('celebration-dismiss').click();
  await expect(app.id('goal-input')).toHaveValue('9000');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });
  test('units start imperial', async ({ app }) => {
    await expect(app.id('weight-input')).toHaveValue('154.3');
    await expect(app.id('today-distance')).toHaveText('0.0 mi');
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 480 } });

  test('Save brings a bad field’s error into view, every time', async ({ app }) => {
    await app.fill({ goal: '150,000' });
    for (let time = 0; time < 2; time++) {
      await app.id('delete-data').scrollIntoViewIfNeeded();
      await expect(app.id('goal-input')).not.toBeInViewport();
      await app.id('settings-save').dispatchEvent('click');
      await expect(app.id('goal-input')).toBeInViewport({ ratio: 1 });
      await expect(app.id('field-error')).toBeInViewport({ ratio: 1 });
    }
  });

  test('so does Continue in onboarding', async ({ app }) => {
    await app.id('delete-data').click();
    await app.id('delete-confirm').click();
    await app.id('onboarding-next').click();
    await app.fill({ weight: '5' });
    await app.id('goal-input').focus();
    await expect(app.id('field-error')).not.toBeInViewport();
    await app.id('onboarding-next').click();
    await expect(app.id('field-error')).toBeInViewport({ ratio: 1 });
  });
});

test('the delete sheet reopens without its old error', async ({ app }) => {
  await app.phone('failStorage', 'write');
  await app.id('delete-data').click();
  await app.id('delete-confirm').click();
  await expect(app.text('nothing was deleted')).toBeVisible();
  await app.tap('Keep my data');
  await app.id('delete-data').click();
  await expect(app.id('delete-confirm')).toBeVisible();
  await expect(app.text('nothing was deleted')).toBeHidden();
});
