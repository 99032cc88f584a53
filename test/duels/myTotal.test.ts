import { writeInvite } from '@/game/duels/codes';
import {
  earlierStepsOnOffer,
  hindranceTo,
  knownOnlyFrom,
  myStepsIn,
  unreadDays,
} from '@/game/duels/myTotal';
import { DAY, MINUTE } from '@/game/time/calendar';

import { TestPhone, WITH_HISTORY } from '../support/TestPhone';
import { walkAt, walkNightly } from '../support/walkers';

let phone;
const duel = () => phone.state.walker.duels[0];
const ofDuel = (rule) => rule(duel(), phone.state, Date.now());
const unread = () => unreadDays(duel(), phone.state.walker);
const mySteps = () => myStepsIn(duel(), phone.state.walker);
const freeze = (options) => phone.engine.duels.freeze(duel().id, options);
const accept = (days) =>
  phone.engine.duels.enter(
    writeInvite({ key: 7, startDate: '2026-06-01', days, nickname: 'Mira' }),
  );

describe('installed on day two of three, with 9,000 steps on each', () => {
  async function installLate(kind) {
    phone = new TestPhone(kind, '2026-06-02 18:00');
    phone.walkDays({ '2026-05-31': 500, '2026-06-01': 9000, '2026-06-02': 9000 });
    await phone.onboard();
    await accept(3);
  }

  async function walkDayThree() {
    await walkNightly(phone, ['2026-06-03']);
    await phone.relaunch('2026-06-04 08:00');
  }

  test('an iPhone offers its own count, for the duel alone', async () => {
    await installLate('ios');
    expect([ofDuel(earlierStepsOnOffer), ofDuel(knownOnlyFrom)]).toEqual([18_000, null]);
    await walkDayThree();
    expect([await freeze(), ofDuel(hindranceTo)]).toEqual(['hindered', 'short']);
    await phone.engine.duels.countEarlierSteps(duel().id);
    await freeze();
    expect([duel().mySteps, phone.game.lifetime.steps]).toEqual([27_000, 9000]);
  });

  test('the morning that Home adds as well counts once', async () => {
    await installLate('ios');
    await phone.engine.duels.countEarlierSteps(duel().id);
    await phone.engine.earlierSteps.accept();
    expect([phone.today.steps, mySteps()]).toEqual([9000, 18_000]);
  });

  test('an Android phone says at once from when it knows', async () => {
    await installLate('android');
    expect(ofDuel(knownOnlyFrom)).toBe(phone.instant('2026-06-02 18:00'));
    await walkDayThree();
    expect([await freeze(), duel().mySteps]).toEqual(['frozen', 9000]);
  });
});

describe('a day that is not read', () => {
  async function awayTooLong() {
    phone = await new TestPhone().onboard();
    await accept(3);
    await walkNightly(phone, ['2026-06-01']);
    await phone.relaunch('2026-06-02 08:00');
    phone.walkDays({ '2026-06-02': 9000, '2026-06-03': 9000 });
    await phone.relaunch('2026-06-09 20:00');
    expect(await freeze()).toBe('hindered');
    expect(unread()).toEqual([{ date: '2026-06-02', cause: 'forgotten' }]);
  }

  test('is named, and counts once Health has filled it', async () => {
    await awayTooLong();
    await phone.engine.health.turnOn();
    expect([await freeze(), duel().mySteps]).toEqual(['frozen', 27_000]);
  });

  test('is left out if the walker goes on', async () => {
    await awayTooLong();
    expect([await freeze({ acceptsShort: true }), duel().mySteps]).toEqual(['frozen', 18_000]);
  });

  test('is named after an older backup is restored, until a newer one is', async () => {
    phone = await new TestPhone('android').onboard();
    await accept(3);
    const older = await (await walkNightly(phone, ['2026-06-01', '2026-06-02'])).backUp();
    await (await walkNightly(phone, ['2026-06-03'])).relaunch('2026-06-04 07:00');
    const newer = await phone.backUp();
    phone.kill();

    phone = await new TestPhone('android', '2026-06-04 08:00').onboard();
    await phone.restore(older);
    expect(await freeze()).toBe('hindered');
    expect(unread()).toContainEqual({ date: '2026-06-03', cause: 'betweenPhones' });
    await phone.restore(newer);
    expect([await freeze(), duel().mySteps]).toEqual(['frozen', 27_000]);
  });
});

describe.each(WITH_HISTORY)('shared just after midnight on %s, with history lagging', (kind) => {
  async function walk6000From(time) {
    phone = await new TestPhone(kind).onboard();
    phone.sensors.lag = 10 * MINUTE;
    await accept(1);
    await walkAt(phone, `2026-06-01 ${time}`, 6000);
    await phone.relaunch('2026-06-02 00:01');
  }

  test('a walk until 23:59 is waited for, until 00:30', async () => {
    await walk6000From('22:59');
    expect([await freeze(), ofDuel(hindranceTo)]).toEqual(['hindered', 'lagging']);
    await phone.relaunch('2026-06-02 00:29');
    expect(await freeze()).toBe('hindered');
    await phone.relaunch('2026-06-02 00:30');
    expect([await freeze(), duel().mySteps]).toEqual(['frozen', 6000]);
  });

  test('the wait does not stand in for a reading', async () => {
    await walk6000From('22:59');
    phone.sensors.fault = 'fail';
    await phone.relaunch('2026-06-02 00:30');
    expect(await freeze()).toBe('hindered');
    expect(unread()).toEqual([{ date: '2026-06-01', cause: 'late' }]);
  });

  test('a walk that ended at 23:00 is not waited for', async () => {
    await walk6000From('22:00');
    expect([await freeze(), duel().mySteps]).toEqual(['frozen', 6000]);
  });
});

test('a total fixed under a clock set ahead counts on once the clock is put right', async () => {
  phone = await new TestPhone().onboard();
  await accept(3);
  await walkNightly(phone, ['2026-06-01']);
  phone.setClock(3 * DAY);
  expect([await freeze(), duel().mySteps]).toEqual(['frozen', 9000]);
  phone.setClock(-3 * DAY);
  await phone.relaunch();
  await walkNightly(phone, ['2026-06-02']);
  expect(mySteps()).toBe(18_000);
});
