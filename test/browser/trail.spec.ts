import { expect } from '@playwright/test';

import { xpOfStar } from '@/game/climb/levels';

import { test } from './DemoApp';
import { openAtXp } from './scenes/levels';

test('a waymark changes the scene, the bar and Levels as it is reached', async ({ app }) => {
  await openAtXp(app, xpOfStar(1) + 19_600, { when: '2027-10-15 15:00' });
  await expect(app.id('scene')).toHaveAccessibleName(/^Coast, autumn.* an old shipwreck/);
  await expect(app.id('xp-to-go')).toHaveText('400 XP to Lighthouse');
  await expect(app.id('waymark')).toHaveCount(4);

  await app.tap('Levels');
  await expect(app.id('stage')).toHaveText(/Next: Lighthouse.*400 steps away/);
  await expect(app.id('stage')).toBeInViewport();
  await app.tap('Back');

  await app.phone('walk', 400);
  await expect(app.id('scene')).toHaveAccessibleName(/a lighthouse/);
  await expect(app.id('xp-to-go')).toHaveText('10,000 XP to Harbour');
});

test.describe('in the south', () => {
  test.use({ locale: 'en-AU' });

  test('the animal comes with the goal and leaves at midnight, as the season turns', async ({
    app,
  }) => {
    await app.onboard({ goal: '2500' }, '2026-08-31 20:00');
    await app.walkToNextLevel(2499);
    await expect(app.id('scene')).toHaveAccessibleName(/^Meadow, winter.* duck pond\. Your cairn/);
    await expect(app.id('companion')).toBeHidden();

    await app.phone('walk', 1);
    await expect(app.id('companion')).toBeVisible();
    await expect(app.id('scene')).toHaveAccessibleName(/A rabbit walks with you/);

    await app.setTime('2026-09-01 00:01');
    await app.phone('walk', 1);
    await expect(app.id('scene')).toHaveAccessibleName(/^Meadow, spring/);
    await expect(app.id('companion')).toBeHidden();
  });
});
