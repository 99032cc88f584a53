import { expect } from '@playwright/test';

import { test } from './DemoApp';
import { SCENES } from './scenes';

test('a star and a finished constellation are each celebrated once, and the latter replays', async ({
  app,
  page,
}) => {
  await app.openSample(80, { path: '/levels' });
  await expect(app.text('Next star: Schedar')).toBeInViewport();
  await expect(app.id('next-constellation')).toContainText(/Lyra.*about 6 weeks/);
  await app.setTime('2027-01-07 23:00');
  await app.walkBetween(30_000, '2027-01-07 16:00', '2027-01-07 22:00');
  await expect(app.id('celebration-star')).toHaveText('Schedar');
  await expect(app.id('celebration-old-land')).toBeAttached();
  await expect(app.id('celebration-landmark')).toHaveText('On to the next land: Highland');
  await app.id('celebration-dismiss').click();
  await expect(app.id('celebration-star')).toBeHidden();

  await app.close();
  await app.walkBetween(50_000, '2027-01-08 08:00', '2027-01-08 20:00');
  await app.openAt('2027-01-08 21:00');
  await expect(app.id('celebration-constellation')).toHaveText('Cassiopeia');
  await expect(page.getByLabel(/Schedar, lit 7 Jan\. Caph, lit today\./)).toBeVisible();
  await app.id('celebration-dismiss').click();

  await app.open('/levels');
  await app.tap('Cassiopeia, finished 8 Jan 2027');
  await expect(app.text('Your 3rd constellation')).toBeVisible();
  const saving = page.waitForEvent('download');
  await app.tap('Share');
  expect((await saving).suggestedFilename()).toBe('cairnstep-constellation-3.png');
  await app.id('celebration-dismiss').click();
  await expect(app.id('celebration-constellation')).toBeHidden();
});

test('the atlas reaches back to the first constellation', async ({ app }) => {
  await app.openSample(730, { path: '/levels' });
  await app.tap('Earlier constellations');
  await app.tap(/^Triangulum, finished/);
  await expect(app.id('celebration-constellation')).toHaveText('Triangulum');
});

test('offline, Boost is not pinned over the ranks', async ({ app }) => {
  await SCENES['levels-offline'](app);
  await expect(app.id('boost-button')).toBeDisabled();
  await app.id('rank-1').scrollIntoViewIfNeeded();
  await expect(app.id('boost-button')).not.toBeInViewport();
});
