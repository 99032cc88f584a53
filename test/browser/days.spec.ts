import { expect } from '@playwright/test';

import { datesFrom } from '@/game/time/calendar';

import { test } from './DemoApp';

/** A first day of 9,000 steps, 3,000 of them on a bus after two. */
async function afterBusRide(app, when) {
  await app.onboard({ stride: '80', weight: '60' });
  await app.walkDays({ '2026-06-01': 6000 });
  await app.walkBetween(3000, '2026-06-01 14:10', '2026-06-01 14:40');
  await app.openAt(when);
  await app.id('celebration-dismiss').click();
}

async function correct(app, hour, text) {
  await app.id(`hour-${hour}`).click();
  await app.fill({ hour: text });
  await app.id('hour-save').click();
}

test('a day opens from Home, shows its figures, hours and awards, and steps to the next', async ({
  app,
}) => {
  await afterBusRide(app, '2026-06-02 09:00');
  await app.id('ring-2026-06-01').click();
  const figures = {
    'day-steps': '9,000',
    'day-goal': 'of 8,000 steps · 112%',
    'day-distance': '7.2 km',
    'day-calories': '216 kcal',
    'day-active': '90 min',
    'day-xp': '9,000 XP',
    'hour-10': /^10:006,000/,
  };
  for (const [id, text] of Object.entries(figures)) await expect(app.id(id)).toHaveText(text);
  for (const text of ['Goal met', 'at least 60 steps', 'Levels 2 to 6', 'Bronze challenge'])
    await expect(app.text(text).first()).toBeVisible();
  await expect(app.id(/^hour-\d+$/)).toHaveCount(2);
  await expect(app.button('Previous day')).toBeDisabled();

  await app.tap('Next day');
  await app.phone('walk', 120);
  await expect(app.id('day-steps')).toHaveText('120');
  await expect(app.button('Next day')).toBeDisabled();
  await app.tap('Back');
  await expect(app.id('today-steps')).toBeVisible();
});

test('a link to no date, or to one still to come, says so', async ({ app }) => {
  await app.onboard();
  for (const date of ['2026-02-30', 'soon', '2026-06-02']) {
    await app.open(`/days/${date}`);
    await expect(app.text('Nothing here')).toBeVisible();
  }
  await app.open('/days/0001-01-01');
  await expect(app.text('Nothing recorded')).toBeVisible();
});

test('an hour is corrected and put back', async ({ app }) => {
  await afterBusRide(app, '2026-06-02 09:00');
  await app.tap('Stats');
  await app.tap(/1 Jun: 9,000 steps/);
  await app.id('hour-14').click();
  for (const hour of ['3001', '', '-5', '2.5', 'abc']) {
    await app.fill({ hour });
    await app.id('hour-save').click();
    await expect(app.id('field-error')).toHaveText('Enter a whole number from 0 to 3,000 steps.');
  }
  await app.fill({ hour: '1 000' });
  await app.id('hour-save').click();
  await expect(app.id('day-steps')).toHaveText('7,000');
  await expect(app.id('day-xp')).toHaveText('9,000 XP');
  await expect(app.id('hour-14')).toContainText('1,000was 3,000');
  await expect(app.text('Corrected')).toBeVisible();
  await app.tap('Back');
  for (const id of ['lifetime-steps', 'best-day', 'month-total'])
    await expect(app.id(id)).toHaveText('7,000');
  await expect(app.text('1 Jun: Goal of 8,000 met before the correction')).toHaveCount(2);

  await app.open('/days/2026-06-01');
  await app.id('hour-14').click();
  await app.tap('I was not walking');
  await expect(app.id('day-steps')).toHaveText('6,000');
  await expect(app.text('Goal of 8,000 met before the correction')).toBeVisible();
  await app.id('hour-14').click();
  await expect(app.button('I was not walking')).toBeHidden();
  await app.tap('Undo correction');
  await expect(app.id('day-steps')).toHaveText('9,000');
  await expect(app.text('Corrected')).toBeHidden();
});

test('today’s correction waits for midnight, and one that cannot be saved is refused', async ({
  app,
}) => {
  await afterBusRide(app, '2026-06-01 18:00');
  await app.id('today-ring').click();
  await app.phone('failStorage', 'write');
  await correct(app, 14, '0');
  await expect(app.id('storage-refusal')).toBeVisible();
  await app.phone('failStorage', null);
  await app.id('hour-save').click();
  await expect(app.text('3,000 steps will come off at midnight')).toBeVisible();
  await expect(app.id('day-steps')).toHaveText('9,000');
  await app.openAt('2026-06-02 00:01', '/days/2026-06-01');
  await expect(app.id('day-steps')).toHaveText('6,000');
});

test('a day that was not read gives its cause in the chart, the calendar and its own screen', async ({
  app,
}) => {
  await app.onboard();
  await app.walkDays({ '2026-06-09': 400 });
  await app.openAt('2026-06-20 12:00', '/stats');
  await app.tap('Previous week');
  await expect(app.id('week-total')).toHaveText('Not read');
  await expect(app.text(/^7 days not read in full\. The phone had forgotten/)).toBeVisible();
  await expect(app.text('13 days not read in full. The phone had forgotten')).toBeVisible();
  await expect(app.id('month-total')).toHaveText('Not read');
  await app.tap(/^Tuesday,? 9 June 2026: .*not read: The phone had forgotten/);
  await expect(app.text('Steps may be missing. The phone had forgotten')).toBeVisible();

  await app.tap('Fill from Apple Health');
  await expect(app.id('hour-10')).toContainText('400');
  await expect(app.text('Not read')).toBeHidden();
});

test('an average over unread days is the usual one, with a note', async ({ app }) => {
  await app.onboard();
  await app.walkDays(Object.fromEntries(datesFrom('2026-06-14', 7).map((date) => [date, 10_000])));
  await app.openAt('2026-06-20 12:00', '/stats');
  await app.id('celebration-dismiss').click();
  await expect(app.id('average-30')).toHaveText('3,500');
  await expect(app.text('may be too low')).toHaveText(
    'The 30-day average may be too low: 13 days were not read in full.',
  );
});

test('while the history cannot be read, no screen shows a beginner’s figures', async ({ app }) => {
  await app.openSample(3);
  await app.phone('failStorage', 'read');
  for (const path of ['/badges', '/levels', '/circuit', '/days/2027-01-06', '/stats']) {
    await app.open(path);
    await expect(app.text('Your history couldn’t be read')).toBeVisible();
    await expect(app.text(/\d/)).toHaveCount(0);
  }
  await app.phone('failStorage', null);
  await app.tap('Retry');
  await expect(app.id('lifetime-steps')).toHaveText(/\d,\d{3}/);
});

test('a calendar that was paged back to this month goes on into the next', async ({ app }) => {
  await app.page.clock.install();
  await app.onboard({}, '2026-05-31 08:00');
  await app.openAt('2026-06-30 23:50', '/stats');
  await app.tap('Previous month');
  await app.tap('Next month');
  await app.page.clock.fastForward('15:00');
  await expect(app.button(/choose a month/)).toContainText('July 2026');
});

test('the phone’s own days from before the first show as earlier history', async ({ app }) => {
  await app.setTime('2026-06-01 08:00');
  await app.walkDays({ '2026-05-30': 7000 });
  await app.onboard();
  await app.id('earlier-steps-accept').click();
  await expect(app.id('ring-2026-05-30')).toHaveAccessibleName(/7,000 steps, earlier history/);
  await app.tap('Stats');
  await expect(app.id('earlier-total')).toHaveText('7,000');
  await expect(app.text('leave out earlier history')).toBeVisible();
  await expect(app.text('No steps yet')).toBeHidden();
  await app.tap(/choose a month/);
  await expect(app.page.getByRole('dialog')).toContainText('7,000 stepsAll from earlier history.');
  await app.tap('Close');
  await app.tap(/30 May: 7,000 steps, earlier history/);
  await expect(app.text('Counted by your phone before Cairnstep')).toBeVisible();
});

test('a day ten years ago is five taps from Home', async ({ app }) => {
  await app.openSample(3653);
  await app.tap('Stats');
  await app.tap(/choose a month/);
  await app.page.getByRole('radio', { name: '2017' }).click();
  const march = app.button(/^March 2017/);
  const [total] = (await march.innerText()).match(/[\d,]+$/);
  await march.click();
  await expect(app.id('month-total')).toHaveText(total);
  const day = app.id('calendar-2017-03-14');
  const [, steps] = (await day.getAttribute('aria-label')).match(/: ([\d,]+) steps/);
  await day.click();
  await expect(app.id('day-steps')).toHaveText(steps);
  await expect(app.text(/14 Mar 2017/)).toBeVisible();
});

test('the week has its own total, and is blank before the first day', async ({ app }) => {
  await afterBusRide(app, '2026-06-02 09:00');
  await app.tap('Stats');
  await app.phone('walk', 100);
  await expect(app.id('week-total')).toHaveText('9,100 steps');
  await expect(app.id('month-average')).toHaveText('4,550');
  await expect(app.button(/31 May: nothing recorded/)).toHaveText('Sun');
});

for (const [locale, weekdays, place] of [
  ['en-GB', 'MTWTFSS', 0],
  ['en-US', 'SMTWTFS', 1],
  ['ar-EG', 'سحنثرخج', 2],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('weeks start as the locale says', async ({ app }) => {
      await app.onboard();
      await app.open('/stats');
      await expect(app.id('weekdays')).toHaveText(new RegExp([...weekdays].join('\\W*')));
      const [row, monday] = await Promise.all(
        ['weekdays', 'calendar-2026-06-01'].map((id) => app.id(id).boundingBox()),
      );
      expect(Math.round((monday.x - row.x) / monday.width)).toBe(place);
    });
  });
}
