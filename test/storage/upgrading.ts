import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone } from '../support/TestPhone';

/** A phone as an earlier release left it, with this release installed and not yet opened. */
export function upgradedFrom({ kind = 'ios', now, zone, sensors = {}, storage }) {
  const phone = new TestPhone(kind, now, zone);
  Object.assign(phone.sensors, structuredClone(sensors));
  phone.storage = createMemoryStorage(Object.entries(storage));
  return phone;
}

/** Kills the first launch at each write in turn, and hands each second launch to `check`. */
export async function killAtEachWrite(sample, check) {
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const phone = upgradedFrom(sample);
    let left = writes;
    phone.storage.onCall = (call) => call === 'write' && left-- <= 0 && new Promise(() => {});
    await phone.open();
    wasKilled = left < 0;
    phone.storage.onCall = undefined;
    await phone.relaunch();
    check(phone);
    const older = [...phone.storage.values].filter(([, text]) => JSON.parse(text).format !== 3);
    // Format 3 has no value of this name to write over it, and never reads it.
    expect(older.filter(([key]) => key !== 'cairnstep/gaps')).toEqual([]);
    phone.kill();
  }
}

export const stepsAndStreak = ({ game }) => [game.lifetime.steps, game.streak];

/** The cases of which both earlier formats have a sample. */
export function testCountingGoesOn({ lagging, flownWest }) {
  // 6,000 steps from 10:30 to 11:30, a recorder 20 minutes behind, and three minutes seen live.
  test('an Android phone upgraded in the middle of a walk gets all of it, once', async () => {
    const phone = upgradedFrom(lagging);
    await phone.open();
    await phone.relaunch('2026-06-03 13:00');
    phone.health.holdsPhoneSteps = true;
    await phone.engine.health.turnOn();
    expect(phone.stepsByDate).toEqual({ '06-01': 9000, '06-02': 9000, '06-03': 6000 });
    expect(phone.sensors.recorderStarts).toBe(0);
  });

  // 4,000 steps from 07:00 in Berlin, and now it is 06:30 on the same date in Los Angeles.
  test('after a flight west a new walk adds to the day, and Health counts no old one again', async () => {
    const phone = upgradedFrom(flownWest);
    await phone.waitUntil('2026-06-04 07:00');
    await phone.walk(3000);
    await phone.open();
    await phone.engine.health.turnOn();
    expect(phone.stepsByDate).toEqual({
      '06-01': 9500,
      '06-02': 9000,
      '06-03': 9000,
      '06-04': 7000,
    });
  });
}
