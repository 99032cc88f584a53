import { writeInvite, writeResult } from '@/game/duels/codes';
import { isAnyResultDue, isInPlay, outcomeOf, stateOf, winDates } from '@/game/duels/duel';

import { TestPhone, settle } from '../support/TestPhone';

const invite = (startDate, key = 7) => writeInvite({ key, startDate, days: 3, nickname: 'Mira' });
const result = (steps, role = 'challenger', key = 7) =>
  writeResult({ key, startDate: '2026-06-01', role, steps });

let phone;
const duel = () => phone.state.walker.duels.at(-1);
const enter = async (text) =>
  (await phone.engine.duels.enter(text)).problem ?? stateOf(duel(), phone.today.date);

beforeEach(async () => {
  phone = await new TestPhone().onboard();
});

test.each([
  ['2026-06-04', 'tooEarly'],
  ['2026-06-03', 'waiting'],
  ['2026-05-30', 'active'],
  ['2026-05-29', 'ended'],
])('on 1 June, a three-day invite from %s is %s', async (startDate, outcome) => {
  expect(await enter(invite(startDate))).toBe(outcome);
});

test('a code entered twice, a refused one and my own change nothing', async () => {
  await phone.engine.duels.create('Bo', 1);
  const mine = writeInvite({ ...duel(), nickname: 'Bo' });
  await enter(invite('2026-06-01'));
  expect(await enter(`> ${invite('2026-06-01')}\nDone: ${result(500)}`)).toBe('active');
  const { duels } = phone.state.walker;
  expect(duel()).toMatchObject({
    myNick: 'Bo',
    opponentNick: 'Mira',
    endDate: '2026-06-03',
    opponentSteps: 500,
  });

  const outcomes = [
    [invite('2026-06-01'), 'active'],
    [result(500), 'active'],
    [result(501), 'secondResult'],
    [result(500, 'opponent'), 'ownCode'],
    [result(500, 'challenger', 8), 'unknownDuel'],
    [mine, 'ownCode'],
    ['8BG49NF7YC-Mira', 'unrecognised'],
    [`${invite('2026-06-01', 8)} or ${invite('2026-06-01', 9)}`, 'twoCodes'],
    [invite('2026-06-01', 8).padEnd(2001), 'tooLong'],
  ];
  for (const [text, outcome] of outcomes) expect(await enter(text)).toBe(outcome);
  expect(phone.state.walker.duels).toBe(duels);
});

test('my total has the unopened last day, waits for a good reading, and then stands', async () => {
  await enter(invite('2026-06-01'));
  await enter(result(6000));
  expect([await phone.engine.duels.freeze(duel().id), outcomeOf(duel())]).toEqual([
    'hindered',
    null,
  ]);

  phone.walkDays({ '2026-06-01': 1000, '2026-06-03': 5000, '2026-06-04': 700 });
  phone.sensors.fault = 'fail';
  await phone.relaunch('2026-06-04 12:00');
  expect(await phone.engine.duels.freeze(duel().id)).toBe('hindered');
  phone.sensors.fault = null;
  expect([await phone.engine.duels.freeze(duel().id), outcomeOf(duel())]).toEqual([
    'frozen',
    'tied',
  ]);

  phone.walkDays({ '2026-06-03': 40 });
  await phone.relaunch();
  await phone.engine.duels.freeze(duel().id);
  expect([phone.day('2026-06-03').steps, duel().mySteps]).toEqual([5040, 6000]);
});

test('each duel badge comes with exactly its win, counted once', async () => {
  const keys = Array.from({ length: 26 }, (_, key) => key);
  for (const key of keys) await enter(invite('2026-06-01', key));
  await settle();
  phone.walkDays({ '2026-06-02': 100 });
  await phone.relaunch('2026-06-05 08:00');

  const earnedAtWin = {};
  for (const wins of keys) {
    const code = result(wins === 0 ? 101 : 99, 'challenger', wins);
    for (let time = 0; time < 2; time++)
      await phone.engine.duels.freeze((await phone.engine.duels.enter(code)).value.duelId);
    for (const id of Object.keys(phone.state.walker.badges)) earnedAtWin[id] ??= wins;
  }
  expect(earnedAtWin).toEqual({ 'wins-1': 1, 'wins-5': 5, 'wins-10': 10, 'wins-25': 25 });
  expect(phone.state.walker.badges['wins-1']).toBe('2026-06-03');
  expect(phone.state.walker.progress.notices[0]).toEqual({
    kind: 'badge',
    ids: Object.keys(earnedAtWin),
  });
});

test.each([
  ['2026-06-03', true, false],
  ['2026-06-04', true, true],
  ['2026-06-17', true, true],
  ['2026-06-18', false, false],
])('on %s a duel that ended on 3 June is active: %s, due: %s', async (today, active, due) => {
  await enter(invite('2026-06-01'));
  expect([isInPlay(duel(), today), isAnyResultDue([duel()], today)]).toEqual([active, due]);
  expect(isAnyResultDue([{ ...duel(), mySteps: 0 }], today)).toBe(false);
});

async function winOn(day) {
  await enter(invite('2026-06-01'));
  await phone.walk(100);
  await phone.relaunch('2026-06-04 08:00');
  await phone.relaunch(`${day} 08:00`);
  await enter(result(99));
  await phone.engine.duels.freeze(duel().id);
}

test('an unanswered duel still takes a late result', async () => {
  await winOn('2026-09-01');
  expect(outcomeOf(duel())).toBe('won');
});

test('a removed duel keeps its one win, outlasts a restore, and returns with its code', async () => {
  await winOn('2026-06-04');
  const listed = await phone.backUp();
  await phone.engine.duels.remove(duel().id);
  await phone.restore(listed);
  await phone.relaunch();
  expect([duel().isRemoved, phone.state.walker.badges['wins-1']]).toEqual([true, '2026-06-03']);

  const removed = await phone.backUp();
  expect((await phone.engine.duels.enter(result(99))).value.isRepeat).toBe(true);
  await phone.restore(removed);
  expect([duel().isRemoved, winDates(phone.state.walker.duels)]).toEqual([false, ['2026-06-03']]);
});

test('every field of a duel outlasts a launch, and damage costs only the row that it hit', async () => {
  await phone.engine.duels.create('Bo', 7, '{"Al"}');
  await phone.engine.duels.countEarlierSteps(duel().id);
  await winOn('2026-06-04');
  await phone.engine.duels.remove(duel().id);
  const { duels } = phone.state.walker;
  await phone.relaunch();
  expect(phone.state.walker.duels).toEqual(duels);

  const stored = await phone.storage.get('cairnstep/duels');
  await phone.storage.set('cairnstep/duels', stored.slice(0, -10));
  await phone.relaunch();
  expect([phone.state.wasRepaired, phone.state.walker.duels]).toEqual([true, [duels[0]]]);
});
