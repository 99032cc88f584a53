import { expect } from '@playwright/test';

import { test } from './DemoApp';

test('an iPhone’s widget counts on with the app closed, and starts each day from 0', async ({
  app,
}) => {
  await app.close();
  expect(await app.phone('widget')).toBeNull();
  await app.onboard({ goal: '1000' });
  await app.tap('Settings');
  await app.id('add-widget').click();
  await expect(app.text('On the lock screen')).toBeVisible();

  await app.walkDays({ '2026-06-01': 1200 });
  await app.setTime('2026-06-01 20:00');
  expect(await app.phone('widget')).toEqual({ steps: 1200, goal: 1000, streak: 0, level: 1 });
  await app.setTime('2026-06-02 07:00');
  expect(await app.phone('widget')).toEqual({ steps: 0, goal: 1000, streak: null, level: 1 });
  await app.phone('wake');
  expect(await app.phone('widget')).toMatchObject({ steps: 0, streak: 1 });
  await app.phone('setMotion', 'denied');
  expect(await app.phone('widget')).toBeNull();
});

test('in the panel, Android’s widget syncs at a tap on its time, and opens Home', async ({
  app,
  page,
}) => {
  await app.close();
  await app.phone('setModel', 'android');
  await app.onboard();
  await page.setViewportSize({ width: 1100, height: 900 });
  await page.goto('/settings');
  await app.id('add-widget').click();
  await expect(app.text(/tap Widgets, and drag/)).toBeVisible();
  await app.tap('Close');
  await app.tap('Close the app');
  await app.setTime('2026-06-01 12:00');
  await app.walkBetween(432, '2026-06-01 10:00', '2026-06-01 10:05');
  expect(await app.phone('widget')).toMatchObject({ steps: 0 });

  await page.getByLabel('Update now').first().click();
  await app.id('widgets').getByText('432').first().click();
  await expect(app.id('today-steps')).toHaveText('432');
});
