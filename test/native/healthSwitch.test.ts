import { HOUR } from '@/game/time/calendar';
import { countingNewsOf } from '@/stores/countingNews';

import { TestPhone, WITH_HISTORY } from '../support/TestPhone';

async function withAWatch(kind) {
  const phone = await new TestPhone(kind).onboard();
  phone.health.add('Watch', 6000, Date.now() + HOUR, Date.now() + 2 * HOUR);
  await phone.relaunch('2026-06-01 12:00');
  return phone;
}

describe.each(WITH_HISTORY)('Health’s switch on %s', (kind) => {
  test('says how many steps it added, and keeps them when it is turned off', async () => {
    const phone = await withAWatch(kind);
    await Promise.all([phone.engine.health.turnOn(), phone.engine.health.turnOn()]);
    expect([phone.state.healthOutcome, countingNewsOf(phone.state)]).toEqual([6000, 'health']);
    await phone.engine.health.turnOff();
    phone.health.add('Watch', 500, Date.now(), Date.now() + HOUR);
    await phone.relaunch('2026-06-01 15:00');
    expect(phone.today).toMatchObject({ steps: 6000, hasHealthSteps: true });
  });

  test('stays off if storage refuses it', async () => {
    const phone = await withAWatch(kind);
    phone.storage.onCall = (call) => call === 'write' && Promise.reject(new Error('Full'));
    await phone.engine.health.turnOn();
    expect([phone.state.healthOutcome, phone.today.steps]).toEqual(['unsaved', 0]);
  });

  test('goes on counting while motion access is off', async () => {
    const phone = await withAWatch(kind);
    phone.sensors.permission = { status: 'denied' };
    await phone.engine.health.turnOn();
    await phone.relaunch('2026-06-02 08:00');
    expect(phone.game).toMatchObject({ caughtUp: true, lifetime: { steps: 6000 } });
  });
});

test('advice to allow Apple Health goes once the walker has, and the steps come', async () => {
  const phone = await withAWatch('ios');
  phone.health.answer = 'denied';
  await phone.engine.health.turnOn();
  expect(phone.state.healthOutcome).toBe('empty');
  phone.background();
  phone.health.answer = 'granted';
  await phone.open();
  expect([phone.state.healthOutcome, phone.today.steps]).toEqual([null, 6000]);
});

test('a refusal of Health Connect leaves the switch off', async () => {
  const phone = await withAWatch('android');
  phone.health.answer = 'denied';
  await phone.engine.health.turnOn();
  expect([phone.state.healthOutcome, phone.state.walker.ledger.health]).toEqual(['refused', null]);
});
