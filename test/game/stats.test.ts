import { sampleWalker } from '@/dev/samples/sampleWalker';
import { allDays } from '@/game/days/pastDays';
import { inWeeks, periodAround, periodsIn, placeInWeek, weekOnPage } from '@/game/stats/periods';
import { shownDays } from '@/game/stats/shownDays';
import { averageSteps } from '@/game/stats/stats';
import { datesIn } from '@/game/time/calendar';
import { gameStateOf } from '@/game/walker/gameState';
import { formatMonth, formatThousands, formatYear } from '@/utils/formatCalendar';
import { indices } from '@/utils/numbers';

import { TestPhone } from '../support/TestPhone';

const lengthOf = (range) => datesIn(range).length;

test('averages divide by the days since install, and a tie for best goes to the earlier', async () => {
  const phone = await new TestPhone().onboard();
  const averages = () =>
    [7, 30].map((days) => averageSteps(phone.state.walker, phone.game.firstDate, days));
  phone.walkDays({ '2026-06-01': 9000, '2026-06-03': 9000, '2026-06-08': 5000 });
  await phone.relaunch('2026-06-03 12:00');
  expect(averages()).toEqual([6000, 6000]);
  await phone.relaunch('2026-06-08 12:00');
  expect(averages()).toEqual([2000, 2875]);
  await phone.relaunch('2026-07-02 12:00');
  expect(averages()).toEqual([0, 467]);
  expect(phone.game.lifetime.bestDay).toEqual({ date: '2026-06-01', steps: 9000 });
});

test('the weeks page back through every day, the first page ending today', () => {
  const { walker } = sampleWalker(139, { now: Date.parse('2027-01-07T12:00Z'), zone: 'UTC' });
  const days = allDays(walker);
  const state = { walker, game: gameStateOf(walker) };
  const paged = indices(20)
    .reverse()
    .flatMap((page) => shownDays(state, weekOnPage('2027-01-07', page)));
  expect(paged.map(({ date, steps }) => [date, steps])).toEqual(
    days.map(({ date, steps }) => [date, steps]),
  );
});

test('months and years have their true lengths', () => {
  const monthsOf = (date) => periodsIn(periodAround(date, formatYear), formatMonth).map(lengthOf);
  expect(monthsOf('2024-12-31')).toEqual([31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
  expect(monthsOf('2027-01-01')[1]).toBe(28);
  const years = periodsIn({ first: '2016-12-31', last: '2027-01-01' }, formatYear);
  expect(years.map(({ first }) => first)).toEqual(indices(12).map((n) => `${2016 + n}-01-01`));
});

test('a phone on the Persian calendar gets Persian months', () => {
  const persian = (options) => (date) =>
    new Date(date).toLocaleDateString('fa-IR', { ...options, year: 'numeric', timeZone: 'UTC' });
  const year = periodAround('2027-01-07', persian({}));
  expect(year).toEqual({ first: '2026-03-21', last: '2027-03-20' });
  expect(periodsIn(year, persian({ month: 'long' })).map(lengthOf)).toEqual([
    31, 31, 31, 31, 31, 31, 30, 30, 30, 30, 30, 29,
  ]);
});

test.each([
  ['Monday', 1, 0, 4],
  ['Sunday', 0, 1, 5],
  ['Saturday', 6, 2, 5],
])('February 2027 in weeks that start on %s', (_, firstWeekday, blanks, rows) => {
  const weeks = inWeeks(indices(28), placeInWeek('2027-02-01', firstWeekday));
  expect([weeks[0].indexOf(0), weeks.length]).toEqual([blanks, rows]);
});

test('a short figure never rounds up to a goal', () => {
  expect([999, 1000, 7999, 8000, 99_999, 123_456].map(formatThousands)).toEqual([
    '999',
    '1k',
    '7.9k',
    '8k',
    '99.9k',
    '123k',
  ]);
});
