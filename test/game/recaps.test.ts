import { layOutTrail } from '@/components/recap/trailLayout';
import { DEFAULT_SETTINGS } from '@/config/settings';
import { xpOfStar } from '@/game/climb/levels';
import { blankDay, revise } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { marksOn, recapOwed, withMark } from '@/game/recap/marks';
import { datesOf, lastMonthOf } from '@/game/recap/periods';
import { recapOf } from '@/game/recap/recap';
import { monthCaption, recapFigures, yearCaption } from '@/hooks/recap/recapWords';

/** Takes the steps of each month's first days. */
const historyOf = (months) =>
  pastDaysOf(
    Object.entries(months).flatMap(([month, days]) =>
      days.map((steps, index) =>
        revise(blankDay(datesOf(month)[index], DEFAULT_SETTINGS), {
          counted: { steps, bonusXp: 0, activeMinutes: 0 },
        }),
      ),
    ),
  );
const days = (count, steps = 9000) => Array(count).fill(steps);

/** Opens the app on each date in turn, and lists the recaps that come. */
function recapsOn(history, dates) {
  let marks = [];
  return dates.split(' ').flatMap((date) => {
    marks = marksOn(date, marks);
    const period = recapOwed(history, marks, date);
    if (period) marks = withMark(marks, lastMonthOf(period));
    return period ?? [];
  });
}

describe('which recap is owed', () => {
  const history = historyOf({
    '2027-08': days(7),
    '2027-09': days(7),
    '2027-10': days(7),
    '2027-11': [...days(6), ...days(24, 0)],
    '2027-12': days(2),
    '2028-01': days(7),
  });

  test.each([
    ['once, when it has ended', '2027-09-30 2027-10-01 2027-10-01 2027-10-20', ['2027-09']],
    ['only the latest', '2027-08-20 2027-11-03 2027-11-04', ['2027-10']],
    ['none for six days with steps', '2027-11-02 2027-12-01', []],
    ['the latest that has one', '2027-10-20 2027-12-01 2027-12-02', ['2027-10']],
    ['a year, whatever its last month', '2027-12-05 2028-01-01 2028-02-01', ['2027', '2028-01']],
    ['a month later than the year', '2027-12-05 2028-02-01 2028-02-02', ['2028-01']],
    ['once, around a flight west', '2027-10-20 2027-11-01 2027-10-31 2027-11-01', ['2027-10']],
    ['none for a flight west on the first day', '2027-11-01 2027-10-31 2027-11-01', []],
    ['none for a date far behind', '2027-11-05 2027-09-09 2000-01-01 2027-11-05', []],
    [
      'all that follow a date far ahead',
      '2027-09-10 2031-05-05 2027-09-10 2027-10-01 2027-11-01 2027-12-05 2028-01-01',
      ['2028', '2027-09', '2027-10', '2027'],
    ],
    [
      'again, for one that a wrong date cut short',
      '2027-09-10 2027-10-10 2027-09-10 2027-10-01',
      ['2027-09', '2027-09'],
    ],
  ])('%s', (_, dates, recaps) => {
    expect(recapsOn(history, dates)).toEqual(recaps);
  });

  test('a year stands in for its last month', () => {
    const december = historyOf({ '2027-12': days(31) });
    expect(recapsOn(december, '2027-12-31 2028-01-01 2028-01-02')).toEqual(['2027']);
  });
});

describe('what a recap says', () => {
  const history = historyOf({
    '2027-12': days(25),
    '2028-01': [...days(10, 10_000), 0, 3000, 20_000, ...days(18)],
    '2028-02': days(9, 2000),
  });
  const figures = (period) =>
    recapFigures(recapOf(history, period), 'metric').map(({ label, value }) => `${label} ${value}`);

  test('a month has every date, and only its own steps', () => {
    const { days: all, ...recap } = recapOf(history, '2028-01');
    expect(all).toHaveLength(31);
    expect(recap).toMatchObject({ steps: 285_000, daysWalked: 30, totalXp: 510_000 });
    expect(figures('2028-01')).toEqual([
      'Distance 199.5 km',
      'Goal met 29 days',
      'Best day 20,000',
    ]);
  });

  test('a best month is named, and a worse one is compared with nothing', () => {
    const captions = history.map(({ key }) => monthCaption(recapOf(history, key), 'your'));
    expect(captions).toEqual([
      'steps in your first month',
      'steps, your most in a month',
      'steps along the trail',
    ]);
    expect(figures('2028-02')).toContain('On foot 9 days');
  });

  test('a year counts its own streak and stars, and names its best month', () => {
    const year = recapOf(history, '2028');
    expect([year.days.length, year.totalXp > xpOfStar(6)]).toEqual([366, true]);
    expect(figures('2028')).toEqual(['Distance 212.1 km', 'Best streak 19 days', 'Stars lit 6']);
    expect(yearCaption(year, 'your')).toBe('Your best year yet · Best month: January');
  });
});

test.each([
  [320, 200],
  [390, 340],
  [430, 460],
])('on a trail of %i × %i every stone is whole, and touches no other', (width, height) => {
  for (const month of ['2027-02', '2027-10']) {
    datesOf(month).forEach((_, best, dates) => {
      const history = historyOf({ [month]: days(dates.length).with(best, 9001) });
      const { stones } = layOutTrail(recapOf(history, month), { width, height });
      const isAmiss = ({ x, y, radius }, index) =>
        Math.min(x, y, width - x, height - y) < radius ||
        stones
          .slice(0, index)
          .some((at) => Math.hypot(at.x - x, at.y - y) < 0.95 * (at.radius + radius));
      expect([stones.length, stones.filter(isAmiss)]).toEqual([dates.length, []]);
    });
  }
});

test('only a first trail leaves out the days before its first steps', () => {
  const late = [...days(21, 0), ...days(9)];
  const history = historyOf({ '2027-06': late, '2027-07': late });
  const starts = history.map(
    ({ key }) => layOutTrail(recapOf(history, key), { width: 390, height: 340 }).stones[0],
  );
  expect(starts).toMatchObject([{ dayOfMonth: 22 }, { dayOfMonth: 1, kind: 'rest' }]);
});
