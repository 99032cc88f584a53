import { expect } from '@playwright/test';

import { DemoApp, test } from './DemoApp';

test('a walker moves to a new phone', async ({ app, page, browser }) => {
  await app.onboard({ goal: '5000' });
  await app.walkToNextLevel(3000);
  await app.tap('Settings');
  const saving = page.waitForEvent('download');
  await app.tap('Save a backup');
  const file = await (await saving).path();

  const next = new DemoApp(await (await browser.newContext()).newPage());
  await next.openAt('2026-06-01 12:00');
  await next.pickBackup({
    name: 'notes.json',
    mimeType: 'application/json',
    buffer: Buffer.from('[]'),
  });
  await expect(next.text('not a Cairnstep backup')).toBeVisible();
  await next.pickBackup(file);
  await expect(next.id('backup-summary')).toContainText('3,000 steps');
  expect(await next.stored()).toEqual({});
  await next.tap('Restore');
  await expect(next.id('today-goal')).toHaveText('5,000 steps');
  await next.phone('walk', 400);

  await next.tap('Settings');
  await next.pickBackup(file);
  await next.tap('Restore');
  await expect(next.text('Your backup is restored.')).toBeVisible();
  await next.open();
  await expect(next.id('today-steps')).toHaveText('3,400');
  await expect(next.id('celebration-level')).toBeHidden();
});

test('storage faults show on Home, and Retry mends them', async ({ app, page }) => {
  await app.onboard();
  await app.phone('failStorage', 'write');
  await app.phone('walk', 300);
  await expect(app.id('storage-banner')).toContainText('aren’t saved');
  await app.phone('failStorage', null);
  await app.tap('Retry');
  await expect(app.id('storage-banner')).toBeHidden();

  await app.phone('failStorage', 'read');
  await page.reload();
  await expect(app.id('storage-banner')).toContainText('couldn’t be read');
  await expect(app.id('today-steps')).toHaveText('0');
  await app.phone('walk', 50);
  await app.phone('failStorage', null);
  await app.tap('Retry');
  await expect(app.id('today-steps')).toHaveText('350');
});
