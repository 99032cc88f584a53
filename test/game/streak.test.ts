import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/config/settings';
import { countOfSteps } from '@/game/days/count';
import { blankDay, revise } from '@/game/days/day';
import { pastDaysOf } from '@/game/days/pastDays';
import { isEveningAt } from '@/game/streak/evening';
import { runToHonour } from '@/game/streak/honour';
import { latestPassedOver } from '@/game/streak/passedOver';
import { bestRuns, countDaysMet } from '@/game/streak/runs';
import { instantOf, shiftDate } from '@/game/time/calendar';
import { describeGoalMet } from '@/hooks/goal/describeGoalMet';
import { describeWalkLeft } from '@/hooks/streak/streakWords';

const FIRST = '2026-05-25';
const on = (index) => shiftDate(FIRST, index);

const KINDS = {
  M: { counted: countOfSteps(9000) },
  '-': {},
  S: { savedByStreakSaver: true },
  T: { excuse: 'travel' },
};

/** One letter a day: Met, missed (-), Saved, Travelled, or a space for a date with no record. */
const lived = (letters) =>
  pastDaysOf(
    [...letters].flatMap((letter, index) =>
      KINDS[letter] ? revise(blankDay(on(index), DEFAULT_SETTINGS), KINDS[letter]) : [],
    ),
  );

describe('the best runs', () => {
  test('have their dates across months and passed-over days, and the later of equals leads', () => {
    expect(bestRuns(lived('MM-TMMMSMTMT-M MM'), 3)).toEqual([
      { days: 5, first: '2026-05-29', last: '2026-06-04', endedOn: '2026-06-06' },
      { days: 2, first: '2026-06-09', last: '2026-06-10', endedOn: null },
      { days: 2, first: '2026-05-25', last: '2026-05-26', endedOn: '2026-05-27' },
    ]);
  });

  test('end after more than seven days in a row are passed over', () => {
    const lengths = (gap) => bestRuns(lived(`MMM${'T'.repeat(gap)}MM`), 3).map(({ days }) => days);
    expect(lengths(7)).toEqual([5]);
    expect(lengths(8)).toEqual([3, 2]);
  });

  test('are those that a reading of every day finds', () => {
    const stretch = fc.constantFrom('M', 'MMM', 'M'.repeat(40), '-', ' ', 'SM', 'TTM', 'T-');
    fc.assert(
      fc.property(fc.array(stretch, { maxLength: 40, size: 'max' }), (stretches) => {
        const letters = stretches.join('');
        const runs = [...letters.matchAll(/M([MST]*M)?/g)].map(({ 0: run, index }) => ({
          days: run.replace(/[ST]/g, '').length,
          first: on(index),
          last: on(index + run.length - 1),
        }));
        const expected = runs.reverse().sort((a, b) => b.days - a.days);
        expect(bestRuns(lived(letters), 3)).toMatchObject(expected.slice(0, 3));
        expect(countDaysMet(lived(letters))).toBe(letters.replace(/[^M]/g, '').length);
      }),
    );
  });
});

test('days passed over in a row for one reason are listed together, the latest first', () => {
  const pastDays = lived('MTMMMTTTSM-T');
  expect(latestPassedOver(pastDays, 3)).toEqual([
    { reason: 'travel', first: '2026-06-05', last: '2026-06-05' },
    { reason: 'saved', first: '2026-06-02', last: '2026-06-02' },
    { reason: 'travel', first: '2026-05-30', last: '2026-06-01' },
  ]);
  expect(latestPassedOver(pastDays, 10)).toHaveLength(4);
});

describe('a run that has ended', () => {
  function honoured(letters, { lastSeen = letters.length, honouredRunEnd = null } = {}) {
    const walker = {
      pastDays: lived(letters),
      today: { date: on(letters.length) },
      progress: { honouredRunEnd },
    };
    return runToHonour(walker, { date: on(lastSeen) })?.days;
  }

  test.each([
    ['is honoured if it lasted a week', 'MMMMMMM-', {}, 7],
    ['is not if it was shorter', 'MMMMMM-', {}, undefined],
    ['is not if the Saver kept it', 'MMMMMMMS', {}, undefined],
    ['is still news on the third day, past a shorter run', 'MMMMMMM-M-', {}, 7],
    ['is old on the fourth, as after an upgrade or a restore', 'MMMMMMM----', {}, undefined],
    ['waits for a walker who was away', `MMMMMMM${'-'.repeat(20)}`, { lastSeen: 6 }, 7],
    ['but not for months', `MMMMMMM${'-'.repeat(40)}`, { lastSeen: 6 }, undefined],
    ['is honoured once', 'MMMMMMM-', { honouredRunEnd: on(6) }, undefined],
    ['also if late steps add a day to it', 'MMMMMMMM-', { honouredRunEnd: on(6) }, undefined],
    ['leaves room for the next', 'MMMMMMM-MMMMMMMM-', { honouredRunEnd: on(6) }, 8],
  ])('%s', (_, letters, options, days) => expect(honoured(letters, options)).toBe(days));
});

test('from 18:00 the walk that is left has its minutes', () => {
  const zone = 'Asia/Kolkata';
  const isEvening = (time) => isEveningAt({ now: instantOf(FIRST, time, zone), zone });
  expect(['00:00', '17:59', '18:00', '23:59'].map(isEvening)).toEqual([false, false, true, true]);
  expect(describeWalkLeft(120)).toBe('120 steps, about 2 minutes');
  expect(describeWalkLeft(1)).toBe('1 step, about 1 minute');
});

test.each([
  ['Goal met', { steps: 9000, counted: 9000, startingGoal: 3000 }],
  ['Goal of 3,000 met', { steps: 3600, counted: 3600, startingGoal: 3000 }],
  ['Goal of 8,000 met before the correction', { steps: 2900, counted: 9000, startingGoal: 8000 }],
  ['Goal of 3,000 met before the correction', { steps: 900, counted: 3600, startingGoal: 3000 }],
  ['An earlier goal was met', { steps: 3600, counted: 3600, startingGoal: 8000 }],
])('a met day whose goal is 8,000 can say “%s”', (words, { counted, ...day }) => {
  expect(describeGoalMet({ ...day, dailyGoal: 8000, counted: { steps: counted } })).toBe(words);
});
