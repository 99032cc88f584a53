import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { DemoApp, test } from './DemoApp';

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
  expect(jsQR(new Uint8ClampedArray(data), width, height).data).toBe(code);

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
