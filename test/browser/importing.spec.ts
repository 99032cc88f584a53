import { expect } from '@playwright/test';

import { sum } from '@/utils/numbers';

import { test } from './DemoApp';
import { pickExport } from './pickExport';
import { APP_EXPORTS, sampleDays } from '../fixtures/appExports';

test.beforeEach(async ({ app }) => {
  await app.onboard();
  await app.tap('Settings');
});

test('a walker brings nine years along, looks back, and removes them', async ({ app }) => {
  const days = sampleDays(3200, '2026-06-01');
  const total = (some) => sum(some.map((day) => day.steps)).toLocaleString('en-GB');
  const { name, write } = APP_EXPORTS['Samsung Health, day summary'];
  await pickExport(app, write(days), name);
  await expect(app.id('import-days')).toHaveText('3,200');
  await expect(app.id('import-steps')).toHaveText(total(days));
  await expect(app.id('import-dates')).toHaveText('28 Aug 2017 – 1 Jun 2026');
  await expect(app.id('import-plan')).toHaveText(
    /3,199 days will be added.*1 day left out: today.*6,400 rows left out: a repeated date/,
  );
  await app.id('import-confirm').dblclick();
  await expect(app.id('import-outcome')).toContainText('3,199 days added');

  await app.open('/stats');
  await expect(app.id('earlier-total')).toHaveText(total(days.slice(0, -1)));
  await expect(app.id('lifetime-steps')).toHaveText('0');
  await app.tap('Previous month');
  await expect(app.id('month-total')).toHaveText(total(days.slice(-32, -1)));
  await app.id('calendar-2026-05-31').click();
  await expect(app.id('day-steps')).toHaveText(total(days.slice(-2, -1)));
  await expect(app.text('Imported from another app')).toBeVisible();

  await app.open('/settings');
  await pickExport(app, write(days), name);
  await expect(app.id('import-plan')).toContainText('nothing new');
  await app.tap('Done');
  await app.tap('Remove imported days');
  await app.tap('Remove');
  await expect(app.button('Remove imported days')).toBeHidden();
  await app.open('/days/2026-05-31');
  await expect(app.text('Nothing recorded')).toBeVisible();
});

test('ten years by the hour show their progress, and then their first days', async ({ app }) => {
  const { name, write } = APP_EXPORTS['QS Access, by the hour'];
  const processor = await app.page.context().newCDPSession(app.page);
  await processor.send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await pickExport(app, write(sampleDays(3650, '2026-05-31')), name);
  const bar = app.page.getByRole('progressbar', { name: 'Reading the file' });
  await expect(bar).toBeInViewport();
  await expect(bar).toHaveAttribute('aria-valuenow', /[1-9]/);
  await processor.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(app.id('import-days')).toHaveText('3,650');
  await expect(app.id('import-first-days')).toContainText('3 Jun 20166,543 steps');
});

test('an unclear file is asked about, and a wrong one is refused with its cause', async ({
  app,
}) => {
  for (const [text, cause] of [
    ['Week of,Steps\n2024-03-04,52000', 'weekly or monthly totals'],
    ['Date,Weight\n2024-03-14,71', 'no column of steps'],
    ['0'.repeat(10_000_001), 'at most 10 MB'],
  ]) {
    await pickExport(app, text);
    await expect(app.id('import-outcome')).toContainText(cause);
    await expect(app.id('import-outcome')).toBeInViewport();
  }
  await pickExport(app, 'When,Ada,Bo\n03/04/2024,5000,6543');
  await app.tap(/^\W?Bo\b/);
  await app.tap(/4 March 2024/);
  await expect(app.id('import-steps')).toHaveText('6,543');
  await expect(app.id('import-dates')).toHaveText('4 Mar 2024');

  await app.phone('failStorage', 'write');
  await app.id('import-confirm').click();
  await expect(app.id('import-outcome')).toContainText('nothing was changed');
  await expect(app.button('Remove imported days')).toBeHidden();
});

test('Apple Health is offered where the phone has it, and a refusal is explained', async ({
  app,
}) => {
  await app.walkBetween(700, '2020-01-15 23:30', '2020-01-15 23:40');
  await app.walkBetween(800, '2020-07-01 00:10', '2020-07-01 00:20');
  await app.phone('setHealth', 'denied');
  await app.tap('Import from Apple Health');
  await expect(app.id('import-outcome')).toContainText('switch on Steps');
  await app.phone('setHealth', 'askable');
  await app.tap('Import from Apple Health');
  await expect(app.id('import-dates')).toHaveText('15 Jan 2020 – 1 Jul 2020');
  await app.id('import-confirm').click();
  await expect(app.id('import-outcome')).toContainText('2 days added');

  await app.phone('setHealth', 'unavailable');
  await app.open('/settings');
  await expect(app.button('Remove imported days')).toBeVisible();
  await expect(app.button('Import from Apple Health')).toBeHidden();
});
