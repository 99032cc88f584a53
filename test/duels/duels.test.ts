import { ALPHABET, writeInvite, writeResult } from '@/game/duels/codes';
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
    [result(500, 'opponent'), 'sameInvite'],
    [writeResult({ ...duels[0], steps: 500 }), 'ownCode'],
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
  expect((await phone.engine.duels.enter(result(99))).value.duelId).toBe(duel().id);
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

test('my own result is told from that of a friend who took the same invite', async () => {
  await winOn('2026-06-04');
  expect(await enter(result(100, 'opponent'))).toBe('ownCode');
  expect(await enter(result(101, 'opponent'))).toBe('sameInvite');
});

test.each(['CODE-Bo', 'CODE Bo', 'CODE-J.R', 'Here it is: CODE Al, see you'])(
  'no typo in "%s" is taken for a result',
  async (text) => {
    const code = invite('2026-06-01').slice(0, 10);
    const typos = [...code].flatMap((_, at) =>
      [...ALPHABET].map((symbol) => code.slice(0, at) + symbol + code.slice(at + 1)),
    );
    const problems = new Set();
    for (const typo of typos)
      if (typo !== code) problems.add(await enter(text.replace('CODE', typo)));
    expect([...problems]).toEqual(['unrecognised']);
  },
);

test('a result typed in groups is still read', async () => {
  const inGroups = (size) => result(500).replace(new RegExp(`.{${size}}`, 'g'), '$& ');
  expect(await enter(inGroups(4))).toBe('unknownDuel');
  await enter(invite('2026-06-01'));
  await enter(inGroups(5));
  expect(duel().opponentSteps).toBe(500);
});

test.each([
  ['invite', () => writeInvite({ ...duel(), nickname: 'Bo' })],
  ['result', () => writeResult({ ...duel(), steps: 0 })],
])('my own %s brings back a duel that I removed', async (_, code) => {
  await phone.engine.duels.create('Bo', 3);
  await phone.engine.duels.remove(duel().id);
  expect((await phone.engine.duels.enter(code())).value.isRepeat).toBe(false);
  expect(phone.state.walker.duels).toMatchObject([{ role: 'challenger', isRemoved: false }]);
  expect(await enter(code())).toBe('ownCode');
});

test('a total fixed on this phone outlasts the old phone’s stale one', async () => {
  await enter(invite('2026-06-01'));
  await phone.relaunch('2026-06-04 07:00');
  expect([await phone.engine.duels.freeze(duel().id), duel().mySteps]).toEqual(['frozen', 0]);
  const stale = await phone.backUp();
  phone.kill();

  phone = await new TestPhone().onboard();
  await winOn('2026-06-04');
  await phone.restore(stale);
  expect([duel().mySteps, outcomeOf(duel())]).toEqual([100, 'won']);
});

test('my own invite, taken on a new phone, gives way to the restored duel', async () => {
  await phone.engine.duels.create('Bo', 3);
  const [mine, backup] = [duel(), await phone.backUp()];
  phone.kill();

  phone = await new TestPhone('ios', '2026-06-02 08:00').onboard();
  expect(await enter(writeInvite({ ...mine, nickname: 'Bo' }))).toBe('active');
  const againstMyself = await phone.backUp();
  for (const file of [backup, againstMyself]) {
    await phone.restore(file);
    expect(phone.state.walker.duels).toEqual([mine]);
  }
});
