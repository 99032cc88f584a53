import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { doubleText } from './largeText';
import { HOME_SCENES } from './scenes/home';

test.use({ viewport: { width: 375, height: 667 }, contextOptions: { reducedMotion: 'reduce' } });

/**
 * Runs in the page, and notes where every button is in each frame. The test's clock fakes
 * `requestAnimationFrame`, so an element that never stops resizing marks the real ones.
 */
function watchButtons() {
  window.layouts = new Set();
  window.framesSeen = 0;
  const placeOf = (button) => {
    const { x, y, width, height } = button.getBoundingClientRect();
    const id = button.dataset.testid ?? '';
    // The figure walks along the trail by the steps taken since the last visit.
    return `${id} ${[id === 'walker-figure' ? 0 : x, y, width, height].map(Math.round)}`;
  };
  addEventListener('DOMContentLoaded', () => {
    const ticker = document.body.appendChild(document.createElement('div'));
    const child = ticker.appendChild(document.createElement('div'));
    ticker.animate({ width: ['0', '300px'] }, { duration: 1000, iterations: Infinity });
    const note = new ResizeObserver(() => {
      note.disconnect();
      const places = [...document.querySelectorAll('main button')].map(placeOf);
      if (places.length === 0) return;
      window.layouts.add(places.join('\n'));
      window.framesSeen++;
    });
    // An observer that another one starts runs after all of the app's own, just before paint.
    new ResizeObserver(() => note.observe(child)).observe(ticker);
  });
}

async function expectStill(page) {
  const seen = await page.evaluate(() => document.fonts.ready.then(() => window.framesSeen));
  await expect.poll(() => page.evaluate(() => window.framesSeen)).toBeGreaterThan(seen + 20);
  const [first, ...later] = await page.evaluate(() => [...window.layouts]);
  expect(first).toContain('walker-figure');
  for (const layout of later) expect(layout).toBe(first);
}

for (const name of ['home-two-years', 'home-saver', 'home-lost-days']) {
  test(`${name}: nothing moves after the first frame`, async ({ app, page }) => {
    await page.addInitScript(watchButtons);
    await HOME_SCENES[name](app);
    await expectStill(page);
  });
}

test('the scene holds still when an evening’s last steps keep the streak', async ({ app }) => {
  await app.openSample(3, { when: '2027-01-07 18:00', outings: [['09:00', 80, 7880]] });
  await expect(app.id('evening-line')).toContainText('120 steps, about 2 minutes');
  const scene = await app.id('scene').boundingBox();
  await app.phone('walk', 120);
  await expect(app.id('evening-line')).toContainText('Today is won');
  expect(await app.id('scene').boundingBox()).toEqual(scene);
});

test('of four cards the Saver stays, and the rest take turns', async ({ app, page }) => {
  await page.addInitScript(watchButtons);
  await HOME_SCENES['home-four-cards'](app);
  await expectStill(page);
  const rest = ['away-card', 'backup-card', 'reminder-offer'];
  for (const id of rest) {
    for (const part of [app.id(id), app.id('saver-card'), app.id('scene'), app.button('Levels')])
      await expect(part).toBeInViewport({ ratio: 0.99 });
    await expect(app.id(new RegExp(rest.join('|')))).toHaveCount(1);
    await app.id(id).getByRole('button').last().click();
  }
});

test('with large text the scene is there on scrolling', async ({ app, page }) => {
  await HOME_SCENES['home-saver'](app);
  await page.evaluate(doubleText);
  await app.id('scene').scrollIntoViewIfNeeded();
  await expect(app.id('scene')).toBeInViewport({ ratio: 0.99 });
  await expect(app.button('Levels')).toBeInViewport({ ratio: 1 });
});
