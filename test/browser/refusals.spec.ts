import { expect } from '@playwright/test';

import { test } from './DemoApp';

async function expectRefusal(app) {
  await expect(app.text('That couldn’t be saved')).toBeInViewport();
  await expect(app.id('qr-code')).toBeHidden();
}

for (const fault of ['read', 'write']) {
  test(`while storage cannot ${fault}, a duel and a weight are refused at the time`, async ({
    app,
  }) => {
    await app.onboard({}, '2027-01-07 08:00');
    await app.phone('failStorage', fault);
    await app.open('/duels/new');
    await app.fill({ nickname: 'Bo' });
    await app.id('duel-create').click();
    await expectRefusal(app);
    await app.enterCode('8BG49NF6YC-Mira');
    await expectRefusal(app);

    await app.open('/duels');
    await expect(app.text('No duels yet')).toBeVisible({ visible: fault === 'write' });
    await expect(app.text('couldn’t be read')).toBeVisible({ visible: fault === 'read' });

    await app.open('/settings');
    await app.fill({ weight: '81' });
    await app.id('settings-save').click();
    await expectRefusal(app);
    await expect(app.id('weight-input')).toHaveValue('81');
  });
}

test('a boost is refused while storage cannot write, and not offered while it cannot read', async ({
  app,
}) => {
  await app.onboard();
  await app.phone('failStorage', 'write');
  await app.open('/levels');
  await app.id('boost-button').click();
  await expectRefusal(app);

  await app.phone('failStorage', 'read');
  await app.open('/levels');
  await expect(app.text('couldn’t be read')).toBeVisible();
  await expect(app.id('boost-button')).toBeHidden();
});

test('a result is not shown until its total is stored', async ({ app }) => {
  await app.onboard();
  await app.createDuel('Bo', 1);
  await app.openAt('2026-06-02 08:00', '/duels');
  await app.tap(/Against/);
  await app.phone('failStorage', 'write');
  await app.id('share-result').click();
  await expectRefusal(app);
  await app.phone('failStorage', null);
  await app.id('share-result').click();
  await expect(app.id('result-code')).toBeVisible();
});
