import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { doubleText } from './largeText';
import { HOME_SCENES, openAtLevel } from './scenes/home';

const placeOf = async (locator) => (await locator.boundingBox()).x;

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

test('the last step to the goal wins the ring and the first day', async ({ app }) => {
  await app.openSample(0, { outings: [['09:00', 80, 7999]] });
  await expect(app.id('today-to-go')).toHaveText('1 to go');
  await expect(app.id('today-xp')).toHaveText('+7,999 XP today');
  await expect(app.id('xp-to-go')).toHaveText('2,501 XP to Path Seeker');
  await expect(app.id('goal-medal')).toBeHidden();
  await expect(app.id('streak-pill')).toHaveAccessibleName('Streak: 0 days');

  await app.phone('walk', 1);
  await expect(app.id('goal-medal')).toBeVisible();
  await expect(app.id('today-ring')).toHaveAccessibleName(
    'Today’s steps: 8,000 of 8,000 steps, 100%, goal met',
  );
  await expect(app.id('streak-pill')).toHaveText(/^\D*0 daysStarts tonight\D*$/);
  await expect(app.id('streak')).toHaveText('0 days');
});

test('a goal that is raised after it was met is named', async ({ app }) => {
  await app.openSample(3, { outings: [['09:00', 80, 8080]], path: '/settings' });
  await app.fill({ goal: '22000' });
  await app.id('settings-save').click();
  await app.open();
  await expect(app.id('today-percent')).toHaveText('36%');
  await expect(app.id('today-to-go')).toHaveText('Goal of 8,000 met');
  await app.openAt('2027-01-08 09:00', '/days/2027-01-07');
  await expect(app.text('Goal of 8,000 met')).toBeVisible();
});

test('the ring and the days open the day, and the scene opens Levels', async ({ app, page }) => {
  await app.openSample(3);
  await expect(app.id('ring-2027-01-06')).toHaveAccessibleName('Wed 6 Jan: goal met');
  await expect(app.id('scene')).toHaveAccessibleName(
    'River, winter. Newest landmark: a heron’s ford. Your cairn of 12 stones',
  );
  for (const [id, path] of [
    ['today-ring', /days\/2027-01-07/],
    ['ring-2027-01-04', /days\/2027-01-04/],
    ['scene', /levels/],
  ]) {
    await app.id(id).click();
    await expect(page).toHaveURL(path);
    await app.tap('Back');
  }
});

test('coming back counts up and walks on from what was last seen', async ({ app, page }) => {
  await app.onboard();
  await app.phone('walk', 5);
  await page.clock.pauseAt(app.instant('2026-06-01 08:30'));
  await page.clock.runFor(1000);
  const start = await placeOf(app.id('walker-figure'));

  await setVisibility(page, 'hidden');
  await page.clock.fastForward('30:00');
  await app.walkBetween(395, '2026-06-01 08:40', '2026-06-01 08:50');
  await setVisibility(page, 'visible');
  await expect(app.id('today-ring')).toHaveAccessibleName(/400 of/);
  await expect(app.id('today-steps')).toHaveText('5');

  await page.clock.runFor(700);
  await expect(app.id('today-steps')).toHaveText('400');
  const midway = await placeOf(app.id('walker-figure'));
  expect(midway).toBeGreaterThan(start + 10);
  await page.clock.runFor(3000);
  expect(await placeOf(app.id('walker-figure'))).toBeGreaterThan(midway + 10);
});

test('a launch counts up from the last visit, though a background sync stored the steps', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.phone('walk', 5);
  await expect(app.id('today-steps')).toHaveText('5');
  await app.walkDays({ '2026-06-01': 395 });
  await app.setTime('2026-06-01 12:00');
  await app.phone('wake');
  await page.addInitScript(() => {
    window.shown = new Set();
    new MutationObserver(() =>
      window.shown.add(document.querySelector('[data-testid="today-steps"]')?.textContent),
    ).observe(document, { childList: true, characterData: true, subtree: true });
  });
  await app.open();
  await expect(app.id('today-steps')).toHaveText('400');
  expect(await page.evaluate(() => [...window.shown].find(Boolean))).toBe('5');
});

test('a small ring tells a short day from a saved one, and from one not read', async ({ app }) => {
  await HOME_SCENES['home-saver'](app);
  await expect(app.id('ring-2027-01-07')).toHaveAccessibleName(
    'Thu 7 Jan: short of the goal, at 65%',
  );
  await app.id('saver-button').click();
  await expect(app.id('ring-2027-01-07')).toHaveAccessibleName('Thu 7 Jan: streak saved, at 65%');
  await HOME_SCENES['home-lost-days'](app);
  await expect(app.id('ring-2027-01-09')).toHaveAccessibleName('Sat 9 Jan: not read');
});

test('with reduced motion the figures and the walker are in place at once', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.onboard();
  const start = await placeOf(app.id('walker-figure'));
  await page.clock.pauseAt(app.instant('2026-06-01 08:30'));
  await app.phone('walk', 400);
  await expect(app.id('today-steps')).toHaveText('400');
  await page.clock.runFor(50);
  expect(await placeOf(app.id('walker-figure'))).toBeGreaterThan(start + 120);
});

test('the walker keeps the colours that they choose', async ({ app, page }) => {
  await HOME_SCENES['walker-colours'](app);
  for (const name of ['Deep skin', 'Teal jacket']) await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name: 'Teal jacket' })).toBeChecked();
  await app.open();
  for (const colour of ['#6b432c', '#0fa396'])
    await expect(app.id('walker-figure').locator(`[fill="${colour}" i]`).first()).toBeVisible();
});

test('past the top, the constellation shows by day and the next waymark has its name', async ({
  app,
}) => {
  await openAtLevel(app, 30, { part: 0.5 });
  await expect(app.id('home-constellation')).toBeVisible();
  await expect(app.id('scene')).toHaveAccessibleName(/Triangulum, 0 of 3 stars lit/);
  await expect(app.id('xp-to-go')).toHaveText('5,000 XP to Balloon');
  await app.walkToNextLevel(25_000);
  await expect(app.id('scene')).toHaveAccessibleName(/1 of 3 stars lit/);
  await expect(app.id('level')).toHaveText('Level 30');
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the scene gives way to a one-day offer, and the ring and buttons stay', async ({ app }) => {
    await app.openSample(3);
    await expect(app.id('scene')).toBeInViewport({ ratio: 0.99 });
    const ring = await app.id('today-ring').boundingBox();
    await HOME_SCENES['home-saver'](app);
    await expect(app.id('saver-card')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Levels')).toBeInViewport({ ratio: 1 });
    expect(await app.id('today-ring').boundingBox()).toEqual(ring);
  });

  test('more cards than fit scroll, above buttons that stay', async ({ app }) => {
    await HOME_SCENES['home-cards'](app);
    const levels = await app.button('Levels').boundingBox();
    await app.phone('setMotion', 'denied');
    await expect(app.id('motion-banner')).toBeVisible();
    for (const id of ['boost-timer', 'saver-button'])
      await expect(app.id(id)).toBeInViewport({ ratio: 1 });
    await app.id('scene').scrollIntoViewIfNeeded();
    await expect(app.id('scene')).toBeInViewport({ ratio: 0.99 });
    expect(await app.button('Levels').boundingBox()).toEqual(levels);
  });

  test('200% text doubles the ring’s goal and percent', async ({ app, page }) => {
    await app.openSample(3);
    const heightOf = async (id) => (await app.id(id).boundingBox()).height;
    const usual = await heightOf('today-goal');
    await page.evaluate(doubleText);
    for (const id of ['today-goal', 'today-percent'])
      await expect.poll(() => heightOf(id)).toBeGreaterThan(usual * 1.9);
  });
});
