import { expect } from '@playwright/test';

import { test } from './DemoApp';

test('a year follows its level, is shared, and opens again from the calendar with its months', async ({
  app,
  page,
}) => {
  await app.onboard({}, '2026-12-25 08:00');
  await app.walkDays(
    Object.fromEntries([25, 26, 27, 28, 29, 30, 31].map((day) => [`2026-12-${day}`, day * 100])),
  );
  await app.openAt('2027-01-01 07:00');
  await expect(app.id('celebration-level')).toHaveText('Level 9');
  await app.id('celebration-dismiss').click();
  await expect(app.id('celebration-recap')).toHaveText('19,600');
  await expect(app.text('Your 2026')).toBeVisible();
  await expect(page.getByLabel('The best was 31 December, with 3,100 steps.')).toBeAttached();
  const saving = page.waitForEvent('download');
  await app.tap('Share');
  expect((await saving).suggestedFilename()).toBe('cairnstep-2026.png');
  await app.id('celebration-dismiss').click();
  await expect(app.id('celebration-dismiss')).toBeHidden();

  await app.open('/stats');
  await expect(app.button('Look back on this month')).toBeHidden();
  await app.tap('Previous month');
  await app.tap('Look back on this month');
  await expect(app.text('Your December 2026')).toBeVisible();
  await expect(app.id('celebration-recap')).toHaveText('19,600');
  await app.id('celebration-dismiss').click();
  await app.tap(/choose a month/);
  await app.tap('Look back on 2026');
  await expect(app.text('Your 2026')).toBeVisible();
  await app.id('celebration-dismiss').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
