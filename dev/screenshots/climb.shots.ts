import { readFileSync } from 'node:fs';

import { LAND_IDS } from '@/config/lands';
import { test } from '@/test/browser/DemoApp';
import { SCENES } from '@/test/browser/scenes';
import { openAtLevel, reachLevel } from '@/test/browser/scenes/home';

import { look, pathFor, saveSheet } from './shoot';
import { animalsSheet, landsSheet } from './trailSheets';

const TIMES = ['07:00', '12:00', '19:00', '22:00'];

test('every land in every season, and the animals', async ({ page, colorScheme, viewport }) => {
  test.skip(viewport.width !== 390, 'These sheets are the same at every size');
  await page.setViewportSize({ width: 2000, height: 100 });
  const sky = { scheme: colorScheme, phase: colorScheme === 'dark' ? 'night' : 'day' };
  const sheets = [
    ['animals', animalsSheet()],
    ...LAND_IDS.map((land) => [land, landsSheet([land], sky)]),
  ];
  for (const [name, sheet] of sheets) {
    await page.setContent(sheet);
    await page.screenshot({ path: pathFor(`sheet-${name.toLowerCase()}`), fullPage: true });
  }
});

test('Home from dawn to night', async ({ app, page }) => {
  const pictures = [];
  for (const [index, level] of [4, 14, 19, 23].entries()) {
    await openAtLevel(app, level, { when: `2027-01-07 ${TIMES[index]}` });
    pictures.push(await look(app));
  }
  for (const [index, days] of [32, 78, 200, 730].entries()) {
    await app.openSample(days, { when: `2027-01-07 ${TIMES[index]}` });
    pictures.push(await look(app));
  }
  await saveSheet(page, pathFor('sheet-hours'), pictures, 4);
});

test('a celebration in each band', async ({ app, page }) => {
  const pictures = [];
  for (const level of [3, 8, 14, 18, 25, 27]) {
    await reachLevel(app, level);
    pictures.push(await look(app, 2300));
  }
  await saveSheet(page, pathFor('sheet-bands'), pictures, 3);
});

for (const [name, level, waits] of [
  ['band', 11, [200, 400, 900, 3500]],
  ['finale', 30, [600, 1400, 2500, 3500]],
]) {
  test(`a ${name}, frame by frame, and its picture`, async ({ app, page }) => {
    await reachLevel(app, level);
    const pictures = [];
    for (const wait of waits) pictures.push(await look(app, wait));
    const download = page.waitForEvent('download');
    await app.tap('Share');
    pictures.push(readFileSync(await (await download).path()));
    await saveSheet(page, pathFor(`sheet-${name}`), pictures);
  });
}

test('the picture in the README', async ({ app, page }) => {
  await app.openSample(4);
  const pictures = [await look(app)];
  await reachLevel(app, 18);
  pictures.push(await look(app, 2200));
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openSample(78, { when: '2027-01-07 21:30' });
  pictures.push(await look(app));
  await SCENES['celebration-constellation'](app);
  pictures.push(await look(app, 6000));
  await saveSheet(page, pathFor('sheet-readme'), pictures);
});
