import { CONSTELLATIONS } from '@/game/sky/constellations';
import { test } from '@/test/browser/DemoApp';
import { CELEBRATION_SCENES } from '@/test/browser/scenes/celebrations';

import { pathFor, shoot } from './shoot';

const ON_A_SHEET = 30;

async function savePicture(app, name) {
  const download = app.page.waitForEvent('download');
  await app.tap('Share');
  await (await download).saveAs(pathFor(`${name}-picture`));
}

test('the 88 constellations', async ({ app, page }) => {
  test.slow();
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openSample(4400, { path: '/levels' });
  await app.id('atlas').waitFor();
  const cells = [];
  for (const { number, name } of CONSTELLATIONS.toReversed()) {
    const tile = page.getByLabel(new RegExp(`^${name}, finished`));
    if (!(await tile.count())) await app.button('Earlier constellations').press('Enter');
    await tile.press('Enter');
    const chart = await page.getByLabel(`The stars of ${name}.`).screenshot();
    cells.unshift(
      `<div><img src="data:image/png;base64,${chart.toString('base64')}">${number} · ${name}</div>`,
    );
    await app.id('celebration-dismiss').press('Enter');
  }
  await page.goto('about:blank');
  await page.setViewportSize({ width: 1000, height: 1000 });
  for (let sheet = 1; cells.length > 0; sheet++) {
    await page.setContent(`
      <style>
        body { display: grid; grid: auto-flow / repeat(6, 1fr); gap: 2px; margin: 0; font: 9px sans-serif }
        img { display: block; width: 100% }
      </style>${cells.splice(0, ON_A_SHEET).join('')}`);
    await shoot(app, `constellations-${sheet}`, 0);
  }
});

test('a constellation, frame by frame', async ({ app }) => {
  await app.openSample(87);
  await app.phone('walk', 30_000);
  await app.id('celebration-constellation').waitFor();
  for (const [frame, wait] of [300, 400, 1800].entries())
    await shoot(app, `constellation-frame-${frame + 1}`, wait);
  await savePicture(app, 'constellation');
});

for (const [name, show] of Object.entries(CELEBRATION_SCENES)) {
  test(`${name}: its picture`, async ({ app }) => {
    await show(app);
    await savePicture(app, name);
  });
}
