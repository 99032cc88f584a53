import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { DemoApp, test } from './DemoApp';
import { PLAIN_SCENES } from './scenes/plain';

async function phoneIn(browser, zone, when) {
  const context = await browser.newContext({ timezoneId: zone });
  const app = new DemoApp(await context.newPage(), zone);
  await app.onboard({}, when);
  return app;
}

async function resultOf(app, when) {
  await app.openAt(when, '/duels');
  await app.tap(/Against/);
  await app.id('share-result').click();
  return app.id('result-code').innerText();
}

for (const [steps, mine, theirs] of [
  [301, 'You won', 'You lost'],
  [299, 'You lost', 'You won'],
  [300, 'Tie', 'Tie'],
]) {
  test(`Check 8: Duel winner (${mine})`, async ({ app, browser }) => {
    const friend = await phoneIn(browser, app.zone);
    await app.onboard();
    await friend.enterCode(await app.createDuel('Mira', 1));
    await expect(friend.id('share-result')).toBeHidden();
    await app.phone('walk', steps);
    await friend.phone('walk', 300);

    const codes = [
      await resultOf(app, '2026-06-02 08:00'),
      await resultOf(friend, '2026-06-02 08:00'),
    ];
    await friend.enterCode(codes[0]);
    await app.tap('Enter their result');
    await app.id('code-input').fill(codes[1]);
    await app.id('code-submit').click();
    await expect(app.id('duel-outcome')).toHaveText(mine);
    await expect(friend.id('duel-outcome')).toHaveText(theirs);
  });
}

test('Check 8: Duel winner (three days, Auckland and Los Angeles)', async ({ browser }) => {
  const east = await phoneIn(browser, 'Pacific/Auckland', '2026-06-02 08:00');
  const west = await phoneIn(browser, 'America/Los_Angeles', '2026-06-01 13:00');
  await west.enterCode(await east.createDuel('Mira', 3));
  await expect(west.id('duel-next-step')).toContainText('It starts on Tue 2 Jun');
  await east.walkDays({ '2026-06-02': 100, '2026-06-04': 150 });
  await west.walkDays({ '2026-06-03': 100, '2026-06-04': 151, '2026-06-05': 90 });

  await west.openAt('2026-06-04 09:00');
  await west.enterCode(await resultOf(east, '2026-06-05 04:00'));
  await expect(west.id('duel-next-step')).toContainText('stays sealed');
  await expect(west.text('250')).toBeHidden();

  await east.enterCode(await resultOf(west, '2026-06-05 12:00'));
  await expect(west.id('duel-outcome')).toHaveText('You won');
  await expect(east.id('duel-outcome')).toHaveText('You lost');
  await expect(east.text('251 steps')).toBeVisible();
});

test('Check 9: Bad code', async ({ app }) => {
  await app.onboard({}, '2027-01-07 08:00');
  await app.enterCode('8BG49NF7YC-Mira');
  await expect(app.id('field-error')).toHaveText('Code not recognised');
  await expect(app.id('code-input')).toHaveValue('8BG49NF7YC-Mira');
  await app.open('/duels');
  await expect(app.text('No duels yet')).toBeVisible();
});

test('the QR on screen and the shared message both carry the invite', async ({
  app,
  browser,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.onboard();
  const code = await app.createDuel('Zoë مريم 🚶', 7);
  const { data, width, height } = PNG.sync.read(await app.id('qr-code').screenshot());
  const link = jsQR(new Uint8ClampedArray(data), width, height).data;
  expect(link).toBe(`cairnstep://duels/enter?code=${encodeURIComponent(code)}`);

  await app.tap('Share');
  await expect(app.text('Copied')).toBeVisible();
  const friend = await phoneIn(browser, app.zone);
  await friend.enterCode(await app.page.evaluate(() => navigator.clipboard.readText()));
  await expect(friend.id('duel-next-step')).toContainText('with \u2068Zoë مريم 🚶\u2069.');

  await friend.tap('Edit names');
  await friend.page.getByLabel('Your nickname').fill('<i>Bo</i>');
  await friend.tap('Save names');
  await expect(friend.text('<i>Bo</i>')).toBeVisible();
});

const INVITE = '8BG49NF6YC-Mira';

test('a link fills in Enter code, also before onboarding, and waits for a tap', async ({
  app,
  page,
}) => {
  await app.setTime('2027-01-07 08:00');
  for (const onboardingTaps of [3, 0]) {
    await page.goto(`/duels/enter?code=${INVITE}&panel=off`);
    for (let tap = 0; tap < onboardingTaps; tap++) await app.id('onboarding-next').click();
    await expect(app.id('code-input')).toHaveValue(INVITE);
  }
  await app.id('code-submit').click();
  await expect(app.id('duel-next-step')).toContainText('Mira');
  await expect(app.text('already entered')).toBeHidden();

  await app.enterCode('8BG49NF6YC Mira');
  await expect(app.id('duel-next-step')).toContainText('Mira');
  await expect(app.text('You had already entered that code')).toBeVisible();
});

test('a code that is not for this phone says why', async ({ app }) => {
  await app.onboard();
  const mine = await app.createDuel('J.R.', 1);
  await expect(app.page.getByText('J.R', { exact: true })).toBeVisible();
  for (const [code, reason] of [
    [mine, 'This is your own code'],
    ['ANWVVG00R388', 'a duel that is not on this phone'],
  ]) {
    await app.enterCode(code);
    await expect(app.id('field-error')).toHaveText('Code not recognised');
    await expect(app.text(reason)).toBeVisible();
  }
});

test('a won duel names its friend, offers a rematch, and keeps its win when removed', async ({
  app,
  browser,
  page,
}) => {
  const friend = await phoneIn(browser, app.zone);
  await app.onboard();
  await friend.enterCode(await app.createDuel('Mira', 1));
  await app.phone('walk', 10);
  await app.openAt('2026-06-02 08:00');
  await expect(app.id('duels-dot')).toBeVisible();
  await app.enterCode(await resultOf(friend, '2026-06-02 08:00'));
  await app.tap('Name your friend');
  await page.getByLabel('Their nickname').fill('Bo');
  await app.tap('Save names');

  await app.tap('Rematch');
  await expect(app.id('duel-days-1')).toBeChecked();
  await app.id('duel-create').click();
  await expect(app.id('duel-next-step')).toContainText('swap results with \u2068Bo');

  await app.open('/duels');
  await app.tap(/You won/);
  await app.tap('Remove duel');
  await app.tap('Remove');
  await expect(app.button(/Against/)).toHaveCount(1);
  await app.open('/badges');
  await expect(app.id('badge-wins-1')).toContainText('1 Jun 2026');
  await expect(app.id('badge-wins-5')).toContainText('1 so far');
});

test('steps from before onboarding are offered, and what the phone lacks is said', async ({
  app,
}) => {
  await PLAIN_SCENES['duel-earlier-steps'](app);
  await expect(app.text('Your steps count from 8 Jan')).toBeVisible();
  await app.tap('Count them for this duel');
  await expect(app.text(/^9,000 steps$/)).toBeVisible();
});

for (const [way, total] of [
  ['Fill from Apple Health', '400 steps'],
  ['Go on with 0 steps', '0 steps'],
]) {
  test(`an unread day is named before the total is fixed: ${way}`, async ({ app }) => {
    await PLAIN_SCENES['duel-short'](app);
    await expect(app.id('duel-short')).toContainText('1 Jun could not be read');
    await app.tap(way);
    await expect(app.id('result-code')).toBeVisible();
    await expect(app.text(new RegExp(`^${total}$`))).toBeVisible();
  });
}

test('a result that waits for a late walk comes by itself', async ({ app, page }) => {
  await page.clock.install();
  await PLAIN_SCENES['duel-waiting'](app);
  await page.clock.fastForward('30:00');
  await expect(app.id('result-code')).toBeVisible();
});

test('the panel plays the friend', async ({ app, page }) => {
  await app.onboard();
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/duels/enter');
  async function enterFromFriend(button) {
    await app.tap(button);
    await app.id('code-input').fill(await app.id('friend-code').innerText());
    await app.id('code-submit').click();
  }
  await enterFromFriend('Send me an invite');
  await app.tap('Skip to tomorrow');
  await app.tap('Enter their result');
  await enterFromFriend('They win');
  await expect(app.id('duel-outcome')).toHaveText('You lost');
});
