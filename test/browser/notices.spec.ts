import { expect } from '@playwright/test';

import { withProgress } from '@/game/walker/walker';

import { test } from './DemoApp';

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

/** The names of the buttons that the notice lies on. It runs in the page. */
function buttonsUnder(words) {
  const pill = words.parentElement;
  const over = pill.getBoundingClientRect();
  const isCovered = (button) => {
    const { left, right, top, bottom } = button.getBoundingClientRect();
    const [x, y] = [Math.max(left, over.left) + 1, Math.max(top, over.top) + 1];
    const meets = x < Math.min(right, over.right) && y < Math.min(bottom, over.bottom);
    return meets && !pill.contains(button) && document.elementsFromPoint(x, y).includes(button);
  };
  return [...document.querySelectorAll('button')].filter(isCovered).map((each) => each.ariaLabel);
}

test('the goal’s notice moves nothing on Home, and covers no button', async ({ app }) => {
  await app.openSample(80);
  await expect(app.id('today-steps')).toHaveText('5,212');
  const places = () =>
    Promise.all([app.id('cairn'), app.button('Levels')].map((each) => each.boundingBox()));
  await app.setTime('2027-01-07 17:00');
  const before = await places();
  await app.walkBetween(2800, '2027-01-07 16:00', '2027-01-07 16:40');
  await expect(app.id('notice')).toContainText('today’s goal');
  expect([await app.id('notice').evaluate(buttonsUnder), await places()]).toEqual([[], before]);
});

test('notices take turns over a screen’s title, and outlive a kill', async ({ app, page }) => {
  const notices = [
    { kind: 'challenge', ids: ['bronze-day', 'bronze-total'] },
    { kind: 'badge', ids: ['streak-7'] },
  ];
  await app.openSample(12, {
    path: '/levels',
    change: (walker) => withProgress(walker, { notices }),
  });
  expect(await app.id('notice').evaluate(buttonsUnder)).toEqual([]);
  await app.tap('Hide this notice');
  await expect(app.id('notice')).toContainText('Kindling');
  await page.reload();
  await expect(app.id('notice')).toContainText('Kindling');
  await expect(app.id('notice')).toBeHidden();
});
