import { test } from '@/test/browser/DemoApp';

import { pathFor, saveSheet } from './shoot';

test.use({ viewport: { width: 1100, height: 1500 } });

const setModel = (app, model) => app.phone('setModel', model);

for (const model of ['iphone', 'android']) {
  test(`the widgets of an ${model} in each state`, async ({ app, page }, { project }) => {
    test.skip(!project.name.startsWith('390'), 'They are the same at every size');
    const pictures = [];
    async function shoot() {
      await page.waitForTimeout(500);
      pictures.push(await app.id('widgets').screenshot());
    }
    async function load(sample) {
      await app.tap(sample);
      await page.waitForTimeout(1000);
      await setModel(app, model);
    }
    await app.setTime('2026-10-15 15:00');
    await page.goto('/');
    await setModel(app, model);
    await shoot();
    for (const sample of ['First day', 'Three weeks', 'Two years']) {
      await load(sample);
      await shoot();
    }
    for (const [steps, hour] of [
      [6000, 16],
      [14_000, 19],
    ]) {
      await app.setTime(`2026-10-15 ${hour + 1}:10`);
      await app.walkBetween(steps, `2026-10-15 ${hour}:00`, `2026-10-15 ${hour + 1}:00`);
      await shoot();
    }
    await page.getByText('Close the app').click();
    for (const when of ['2026-10-16 00:05', '2026-10-17 07:00']) {
      await app.setTime(when);
      await app.phone('walk', 0);
      await shoot();
    }
    await app.phone('setMotion', 'denied');
    await app.phone('wake');
    await shoot();
    await page.setViewportSize({ width: 460, height: 100 });
    await saveSheet(page, pathFor(`widgets-${model}`), pictures, 3);
  });
}

test('the pictures in Android’s list of widgets', async ({ app, page }, { project }) => {
  test.skip(project.name !== '390x844-light', 'There is one of each');
  await app.setTime('2026-06-18 15:00');
  await page.goto('/');
  await app.tap('Mid-climb');
  await app.id('today-steps').waitFor();
  await setModel(app, 'android');
  await page.addStyleTag({
    content: 'html, body, .desk, .panel section, .wallpaper { background: none !important }',
  });
  // One picture serves every language, so only the figures stay.
  await app
    .id('widgets')
    .getByText(/[a-z]/)
    .or(page.getByLabel('Update now'))
    .or(
      app
        .id('widgets')
        .getByText(/days?$/)
        .locator('..'),
    )
    .evaluateAll((all) => all.forEach((each) => (each.style.display = 'none')));
  for (const [index, size] of ['wide', 'small'].entries()) {
    await page
      .locator('.wallpaper > *')
      .nth(index)
      .screenshot({ path: `assets/images/widget-${size}.png`, omitBackground: true });
  }
});
