import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { doubleText, findDamagedText } from './largeText';
import { SCENES } from './scenes';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const smallTargets = (elements) =>
  elements
    .filter(
      (element) =>
        element.checkVisibility() && Math.min(element.offsetWidth, element.offsetHeight) < 44,
    )
    .map((element) => element.textContent);

for (const [name, show] of Object.entries(SCENES)) {
  test(`${name}: axe, touch targets and Large text`, async ({ app, page }) => {
    await show(app);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      // The app has no frames, so axe needs no second page to gather their results in.
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      // The dark theme changes nothing but colours.
      const { violations } = await (
        colorScheme === 'dark' ? axe.withRules('color-contrast') : axe
      ).analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect(
        serious.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
        ),
      ).toEqual([]);
    }
    expect(await page.locator('button, [role=radio]').evaluateAll(smallTargets)).toEqual([]);

    await page.evaluate(doubleText);
    await expect.poll(() => page.evaluate(findDamagedText)).toEqual([]);
  });
}

test('with half the screen left above a keyboard, each field and its button stay in view', async ({
  app,
  page,
}) => {
  await app.onboard();
  await page.setViewportSize({ width: 320, height: 300 });
  for (const [path, field, button] of [
    ['/settings', 'weight-input', 'weight-input'],
    ['/duels/new', 'nickname-input', 'duel-create'],
    ['/duels/enter', 'code-input', 'code-submit'],
  ]) {
    await app.open(path);
    await app.id(field).focus();
    await expect(app.id(field)).toBeInViewport({ ratio: 0.99 });
    await expect(app.id(button)).toBeInViewport({ ratio: 0.99 });
  }
});
