import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { DEFAULT_SETTINGS } from '@/config/settings';
import { challengeStateOf, nextTryIfOutOfReach, tierStatusOf } from '@/game/awards/challengeState';
import { tierOpenedBy } from '@/game/awards/circuit';
import { countOfSteps } from '@/game/days/count';
import { blankDay, revise } from '@/game/days/day';
import { NO_TOTALS } from '@/game/days/totals';
import { shiftDate } from '@/game/time/calendar';
import { judgeDay, startJudging } from '@/game/walker/judgeDays';
import { describeNotice } from '@/hooks/notices/noticeWords';

import { TestPhone } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

const dayNumber = (number) => shiftDate('2026-06-01', number - 1);
const times = (count, steps) => new Array(count).fill(steps);
const challenge = (id) => CHALLENGES.find((each) => each.id === id);

const stateOn = ({ game, state }, id) =>
  challengeStateOf(challenge(id), game, state.walker.progress);

/** Judges closed days from 1 June. A null is a date with no record. */
function judge(stepsByDay, { completions = {}, strideCm = 70 } = {}) {
  return stepsByDay.reduce(
    (judged, steps, index) => {
      const day = blankDay(dayNumber(index + 1), { ...DEFAULT_SETTINGS, strideCm });
      return steps === null
        ? judged
        : judgeDay(judged, revise(day, { counted: countOfSteps(steps), isClosed: true }));
    },
    startJudging(NO_TOTALS, completions, {}),
  );
}

const oneStepShort = (days) => [...days.slice(0, -1), days.at(-1) - 1];

const AT_CHALLENGE_TARGET = {
  'bronze-day': [5000],
  'bronze-total': [7000, 7000, 6000],
  'bronze-goals': times(3, 8000),
  'silver-day': [10_000],
  'silver-total': [...times(6, 7000), 8000],
  'silver-goals': [8000, 0, 8000, 8000, 0, 8000, 8000],
  'gold-day': [15_000],
  'gold-total': [...times(13, 7000), 9000],
  'gold-goals': times(10, 8000),
  'platinum-day': [20_000],
  'platinum-distance': [...times(6, 6000), 6195],
  'platinum-goals': [...times(5, 0), ...times(25, 8000)],
};

test.each(CHALLENGES.map(({ id }) => id))(
  '%s is completed at its target, and not a step under',
  (id) => {
    const days = AT_CHALLENGE_TARGET[id];
    const others = CHALLENGES.filter((each) => each.id !== id).map((each) => [
      each.id,
      dayNumber(1),
    ]);
    const options = { completions: Object.fromEntries(others), strideCm: 100 };
    expect(judge(oneStepShort(days), options).circuit.completions[id]).toBeUndefined();
    expect(judge(days, options).circuit.completions[id]).toBe(dayNumber(days.length));
  },
);

const AT_BADGE_TARGET = {
  'steps-10k': [4000, 6000],
  'steps-100k': times(2, 50_000),
  'steps-500k': times(10, 50_000),
  'steps-1m': times(20, 50_000),
  'steps-5m': times(100, 50_000),
  ...Object.fromEntries([3, 7, 14, 30, 100].map((days) => [`streak-${days}`, times(days, 8000)])),
  'distance-10': [10_000],
  'distance-marathon': [42_000, 195],
  'distance-100': times(2, 50_000),
  'distance-500': times(10, 50_000),
  'distance-1000': times(20, 50_000),
};

test.each(BADGES.filter(({ category }) => category !== 'duel').map(({ id }) => id))(
  '%s is earned at its target, and not a step under',
  (id) => {
    const days = AT_BADGE_TARGET[id];
    expect(judge(oneStepShort(days), { strideCm: 100 }).badges[id]).toBeUndefined();
    expect(judge([...days, 9000], { strideCm: 100 }).badges[id]).toBe(dayNumber(days.length));
  },
);

test('windows are fixed and back to back, with or without records', () => {
  const { circuit } = judge([0, 0, 12_000, 12_000, null, null, null, 4000]);
  expect(circuit.completions['bronze-total']).toBeUndefined();
  expect(circuit.attempts['bronze-total']).toEqual({
    first: dayNumber(7),
    last: dayNumber(9),
    progress: 4000,
  });
});

test.each([0, null])('a day of %s steps ends a run, and the next day starts one', (missed) => {
  expect(judge([8000, missed, 8000, 8000, 8000]).circuit.completions['bronze-goals']).toBe(
    dayNumber(5),
  );
});

test('a tier starts on the day that unlocked it, and that whole day counts', () => {
  const { circuit } = judge([9000, 11_000]);
  expect(circuit.completions).toEqual({
    'bronze-day': dayNumber(1),
    'bronze-total': dayNumber(2),
    'silver-day': dayNumber(2),
  });
  expect(circuit.attempts['silver-total']).toEqual({
    first: dayNumber(2),
    last: dayNumber(8),
    progress: 11_000,
  });
});

test('today counts once its goal is met, and raising the goal takes nothing back', async () => {
  const phone = await new TestPhone().onboard({ dailyGoal: 100 });
  phone.walkDays({ '2026-06-01': 5000, '2026-06-02': 100 });
  await phone.relaunch('2026-06-03 09:00');
  expect(tierStatusOf('silver', phone.game)).toBe('locked');
  await phone.walk(100);
  expect(phone.state.walker.progress.notices).toContainEqual({
    kind: 'challenge',
    ids: expect.arrayContaining(['bronze-goals']),
  });

  await phone.changeSettings({ dailyGoal: 9000 });
  await phone.relaunch('2026-09-10 09:00');
  expect(stateOn(phone, 'bronze-goals')).toMatchObject({
    startDate: '2026-06-01',
    completedAt: '2026-06-03',
  });
  expect(stateOn(phone, 'silver-total')).toMatchObject({
    status: 'active',
    startDate: '2026-09-09',
  });
});

test('what was earned under a clock set ahead stays earned once it is put right', async () => {
  const phone = await new TestPhone().onboard();
  await phone.relaunch('2031-01-01 09:00');
  await phone.walk(10_000);
  await phone.relaunch('2026-06-01 12:00');
  expect(phone.state.walker).toMatchObject({
    badges: { 'steps-10k': '2031-01-01' },
    completions: { 'bronze-day': '2031-01-01' },
  });
});

test.each([
  ['2026-06-04', 0, null],
  ['2026-06-04', 8000, null],
  ['2026-06-05', 0, '2026-06-08'],
  ['2026-06-05', 8000, '2026-06-08'],
])(
  'with one of 5 of 7 days met, on %s at %i steps the next try is %s',
  async (date, steps, next) => {
    const phone = await new TestPhone().onboard();
    phone.walkDays({ '2026-06-01': 20_000, [date]: steps });
    await phone.relaunch(`${date} 12:00`);
    const mostDays = challenge('silver-goals');
    const state = stateOn(phone, mostDays.id);
    expect(nextTryIfOutOfReach(mostDays, state, phone.today)).toBe(next);
  },
);

describe('with two met days and 1,200 steps today, a goal lowered to 1,000', () => {
  let phone;
  beforeEach(async () => {
    phone = await walkNightly(await new TestPhone().onboard(), ['2026-06-01', '2026-06-02']);
    await walkNightly(phone, ['2026-06-03'], 1200);
    await phone.changeSettings({ dailyGoal: 1000 });
  });

  test('meets the day at once, and completes Hat-Trick at midnight', async () => {
    expect([phone.today.goalMet, stateOn(phone, 'bronze-goals').progress]).toEqual([true, 2]);
    await phone.relaunch('2026-06-04 00:00');
    expect(phone.state.walker.completions['bronze-goals']).toBe('2026-06-03');
  });

  test('completes nothing if it is put right', async () => {
    await phone.changeSettings({ dailyGoal: 10_000 });
    await phone.relaunch('2026-06-04 00:00');
    expect(phone.state.walker.completions['bronze-goals']).toBeUndefined();
  });
});

describe('a completed challenge lists the days that won it', () => {
  test('after an earlier backup has moved its windows, and on the next phone too', async () => {
    const earlier = await (await new TestPhone().onboard()).backUp();
    const phone = await new TestPhone('ios', '2026-06-05 08:00').onboard();
    await walkNightly(phone, ['2026-06-05', '2026-06-06', '2026-06-07'], 7000);
    const won = { startDate: '2026-06-05', endDate: '2026-06-07' };
    await phone.restore(earlier);
    await phone.relaunch('2026-10-01 08:00');
    expect(phone.game.firstDate).toBe('2026-06-01');
    expect(stateOn(phone, 'bronze-total')).toMatchObject(won);

    const later = await phone.backUp();
    phone.kill();
    const next = await new TestPhone('ios', '2026-10-02 08:00').onboard();
    await next.restore(later);
    expect(stateOn(next, 'bronze-total')).toMatchObject(won);
  });

  test('across a date that a flight skipped', async () => {
    const phone = await new TestPhone('ios', '2026-06-02 08:00', 'America/Los_Angeles').onboard();
    await walkNightly(phone, ['2026-06-02', '2026-06-03']);
    phone.zone = 'Australia/Sydney';
    await phone.relaunch('2026-06-05 06:00');
    await walkNightly(phone, ['2026-06-05']);
    expect(stateOn(phone, 'bronze-goals')).toMatchObject({
      startDate: '2026-06-02',
      completedAt: '2026-06-05',
    });
  });
});

describe.each([
  [6000, 'badges', BADGES.find(({ category }) => category === 'distance').id],
  [55_000, 'completions', CHALLENGES.find(({ type }) => type === 'distance').id],
])('after %i steps, a stride of 175', (steps, awards, id) => {
  let phone;
  const wonOn = () => phone.state.walker[awards][id];
  beforeEach(async () => {
    phone = await new TestPhone().onboard({ strideCm: 20 });
    // It takes two such days to open Platinum.
    for (const date of awards === 'badges' ? ['2026-06-02'] : ['2026-06-01', '2026-06-02']) {
      await walkAt(phone, `${date} 09:00`, steps);
    }
    await phone.relaunch('2026-06-02 21:00');
    await phone.changeSettings({ strideCm: 175 });
  });

  test('wins at midnight, and not at a launch before it', async () => {
    await phone.relaunch();
    expect(wonOn()).toBeUndefined();
    await phone.relaunch('2026-06-03 00:00');
    expect(wonOn()).toBe('2026-06-02');
  });

  test('wins nothing if it is put right, be that on a new phone', async () => {
    const backup = await phone.backUp();
    phone.kill();
    phone = await new TestPhone('ios', '2026-06-02 22:00').onboard();
    await phone.restore(backup);
    expect(phone.today).toMatchObject({ steps, strideCm: 175 });
    await phone.changeSettings({ strideCm: 75 });
    await phone.relaunch('2026-06-03 00:00');
    expect(wonOn()).toBeUndefined();
  });
});

test.each([
  [['bronze-day'], [], undefined],
  [['bronze-total'], ['bronze-day'], 'silver'],
  [['bronze-goals'], ['bronze-day', 'bronze-total'], undefined],
  [['bronze-day', 'bronze-total', 'silver-day', 'silver-total'], [], 'gold'],
])('completing %j after %j opens %s', (ids, earlier, tier) => {
  const completions = Object.fromEntries([...earlier, ...ids].map((id) => [id, '2026-06-01']));
  expect(tierOpenedBy(ids, completions)).toBe(tier);
  const { detail } = describeNotice({ kind: 'challenge', ids }, { completions });
  expect(detail.toLowerCase().match(/(\w+) is open/)?.[1]).toBe(tier);
});
