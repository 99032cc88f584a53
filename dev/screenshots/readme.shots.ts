import { test } from '@/test/browser/DemoApp';
import { CELEBRATION_SCENES } from '@/test/browser/scenes/celebrations';

import { look, pathFor, saveSheet } from './shoot';

test('the README’s picture', async ({ app, page }) => {
  const pictures = [];
  await app.openSample(4, { when: '2027-04-15 14:00' });
  pictures.push(await look(app, 1500));

  await app.openSample(8, { when: '2027-07-08 14:00' });
  await app.phone('walk', 9000);
  await app.id('celebration-dismiss').waitFor();
  pictures.push(await look(app, 3000));

  await app.openSample(30, { when: '2027-07-15 16:30' });
  pictures.push(await look(app, 1500));

  await CELEBRATION_SCENES['celebration-month'](app);
  pictures.push(await look(app, 1500));

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openSample(87, { when: '2027-01-07 22:30' });
  pictures.push(await look(app, 1500));

  await saveSheet(page, pathFor('readme'), pictures);
});
