import { writeInvite, writeResult } from '@/game/duels/codes';
import { outcomeOf, stateOf } from '@/game/duels/duel';

import { TestPhone, settle } from '../support/TestPhone';

const invite = (startDate, key = 7) => writeInvite({ key, startDate, days: 3, nickname: 'Mira' });
const result = (steps, role = 'challenger', key = 7) =>
  writeResult({ key, startDate: '2026-06-01', role, steps });

let phone;
const duel = () => phone.state.walker.duels.at(-1);
const enter = (text) => phone.engine.duels.enter(text).problem ?? stateOf(duel(), phone.today.date);

beforeEach(async () => {
  phone = await new TestPhone().onboard();
});

test.each([
  ['2026-06-04', 'unrecognised'],
  ['2026-06-03', 'waiting'],
  ['2026-05-30', 'active'],
  ['2026-05-29', 'ended'],
])('on 1 June, a three-day invite from %s is %s', (startDate, outcome) => {
  expect(enter(invite(startDate))).toBe(outcome);
});

test('a code entered twice, a refused one and my own change nothing', () => {
  phone.engine.duels.create('Bo', 1);
  const mine = writeInvite({ ...duel(), nickname: 'Bo' });
  enter(invite('2026-06-01'));
  expect(enter(`> ${invite('2026-06-01')}\nDone: ${result(500)}`)).toBe('active');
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
    [result(500, 'opponent'), 'unrecognised'],
    [result(500, 'challenger', 8), 'unrecognised'],
    [mine, 'unrecognised'],
    [`${invite('2026-06-01', 8)} or ${invite('2026-06-01', 9)}`, 'twoCodes'],
    [invite('2026-06-01', 8).padEnd(2001), 'tooLong'],
  ];
  for (const [text, outcome] of outcomes) expect(enter(text)).toBe(outcome);
  expect(phone.state.walker.duels).toBe(duels);
});

test('my total has the unopened last day, waits for a good reading, and then stands', async () => {
  enter(invite('2026-06-01'));
  enter(result(6000));
  expect([await phone.engine.duels.freeze(duel().id), outcomeOf(duel())]).toEqual([false, null]);

  phone.walkDays({ '2026-06-01': 1000, '2026-06-03': 5000, '2026-06-04': 700 });
  phone.sensors.fault = 'fail';
  await phone.relaunch('2026-06-04 12:00');
  expect(await phone.engine.duels.freeze(duel().id)).toBe(false);
  phone.sensors.fault = null;
  expect([await phone.engine.duels.freeze(duel().id), outcomeOf(duel())]).toEqual([true, 'tied']);

  phone.walkDays({ '2026-06-03': 40 });
  await phone.relaunch();
  await phone.engine.duels.freeze(duel().id);
  expect([phone.day('2026-06-03').steps, duel().mySteps]).toEqual([5040, 6000]);
});

test('each duel badge comes with exactly its win, counted once', async () => {
  const keys = Array.from({ length: 26 }, (_, key) => key);
  keys.forEach((key) => enter(invite('2026-06-01', key)));
  await settle();
  phone.walkDays({ '2026-06-02': 100 });
  await phone.relaunch('2026-06-05 08:00');

  const earnedAtWin = {};
  for (const wins of keys) {
    const code = result(wins === 0 ? 101 : 99, 'challenger', wins);
    for (let time = 0; time < 2; time++)
      await phone.engine.duels.freeze(phone.engine.duels.enter(code).value.duelId);
    for (const id of Object.keys(phone.state.walker.badges)) earnedAtWin[id] ??= wins;
  }
  expect(earnedAtWin).toEqual({ 'wins-1': 1, 'wins-5': 5, 'wins-10': 10, 'wins-25': 25 });
  expect(phone.state.walker.badges['wins-1']).toBe('2026-06-03');
  expect(phone.state.walker.progress.notices[0]).toEqual({
    kind: 'badge',
    ids: Object.keys(earnedAtWin),
  });
});
