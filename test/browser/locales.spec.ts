import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { sample } from './scenes/ways';

/** Runs in the page. Where each word stands on screen, from the left. */
function placesOf(element, words) {
  const node = [...element.childNodes].find(({ data }) => data?.includes(words[0]));
  return words.map((word) => {
    const range = document.createRange();
    range.setStart(node, node.data.indexOf(word));
    range.setEnd(node, node.data.indexOf(word) + word.length);
    return range.getBoundingClientRect().left;
  });
}

test.describe('in Iran', () => {
  test.use({ locale: 'fa-IR' });
  test('on New Year’s Day, yesterday reads from the right and has its year', async ({ app }) => {
    await app.onboard({}, '2027-03-20 08:00');
    await app.phone('walk', 300);
    await app.openAt('2027-03-21 08:00', '/stats');
    const best = app.text(/Best day.*29 اسفند 1405/s);
    const [day, month, year] = await best.evaluate(placesOf, ['29', 'اسفند', '1405']);
    expect([day > month, month > year]).toEqual([true, true]);
  });
});

test.describe('in Egypt', () => {
  test.use({ locale: 'ar-EG' });
  test('every screen has one set of digits', async ({ app, page }) => {
    await sample(21, '/')(app);
    for (const path of ['/levels', '/circuit', '/duels', '/stats', '/badges', '/settings']) {
      await app.open(path);
      const digits = (await page.locator('#root').textContent()).match(/\p{Nd}/gu);
      expect(digits.join('')).toMatch(/^[0-9]+$/);
    }
  });
});

test('on a mirrored page, Back stands on the right and points to it', async ({ app, page }) => {
  await app.onboard();
  await page.evaluate(() => (document.dir = 'rtl'));
  await app.tap('Settings');
  expect((await app.button('Back').boundingBox()).x).toBeGreaterThan(300);
  const arrow = app.button('Back').locator('[aria-hidden]');
  await expect(arrow).toHaveCSS('transform', 'matrix(-1, 0, 0, 1, 0, 0)');
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });
  test('numbers and dates follow the locale', async ({ app }) => {
    await app.onboard({ goal: '5000' });
    await app.walkToNextLevel(2500);
    await app.open('/levels');
    await expect(app.id('total-xp')).toHaveText('2.500 XP');
    await expect(app.id('today-distance')).toHaveText('1,8 km');
    await expect(app.id('rank-2')).toContainText('1. Juni');
  });
});
