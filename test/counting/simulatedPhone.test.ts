import { randomUUID } from 'node:crypto';

import { DEFAULT_SETTINGS } from '@/config/settings';
import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { createEngine } from '@/stores/engine';

import { createMemoryStorage } from '../standins/memoryStorage';
import { MODELS, createPhoneState } from '../standins/phoneState';
import { createSimulatedPhone } from '../standins/simulatedPhone';
import { settle } from '../support/TestPhone';

const START = Date.parse('2026-06-01T08:00Z');

const between = (from, to) => [from, to].map((time) => new Date(START + time).toISOString());

/** The model is set under the running app, as a script does it. The clock moves only when told. */
async function onboard(model) {
  jest.setSystemTime(START);
  const { phone, controls } = createSimulatedPhone(
    {
      storage: createMemoryStorage(),
      clock: { now: () => Date.now(), zone: () => 'UTC' },
      system: { onPresence: () => () => {}, preferredUnits: () => 'metric', newId: randomUUID },
      files: { removeTemporary: async () => {} },
    },
    createPhoneState(),
  );
  const engine = createEngine(phone);
  const play = async (control, ...values) => {
    controls[control](...values);
    await settle();
    return engine.store.getState().game.lifetime.steps;
  };
  engine.launch();
  await settle();
  await play('setModel', model);
  await play('walk', 9000);
  await engine.finishOnboarding({ ...DEFAULT_SETTINGS, units: 'metric' });
  await settle();
  return { play, health: phone.health };
}

describe.each(MODELS)('the demo’s %s', (model) => {
  test.each([0, 50])('counts walks of any size taken %i ms apart', async (pause) => {
    const { play } = await onboard(model);
    let walked = 0;
    for (const steps of [1, 10, 600, 8000, 25, 123_456, 3]) {
      jest.advanceTimersByTime(pause);
      expect(await play('walk', steps)).toBe((walked += steps));
    }
  });

  test('counts dated walks that overlap or are too fast, and none before its time', async () => {
    const { play } = await onboard(model);
    expect(await play('walk', 1200, ...between(HOUR, 3 * HOUR))).toBe(0);
    jest.setSystemTime(START + 2 * HOUR);
    expect(await play('walk', 500, ...between(HOUR, 2 * HOUR))).toBe(1100);
    expect(await play('walk', 30_000, ...between(MINUTE, 2 * MINUTE))).toBe(31_100);
  });

  test('keeps its count over a restart', async () => {
    const { play } = await onboard(model);
    jest.setSystemTime(START + HOUR);
    await play('walk', 4120);
    await play('restart');
    jest.setSystemTime(START + 2 * HOUR);
    expect(await play('walk', 300, ...between(HOUR, 2 * HOUR))).toBe(4420);
  });

  test('has a Health that holds an old walk in short records, and a watch’s record whole', async () => {
    const { play, health } = await onboard(model);
    const longAgo = between(-90 * DAY, -90 * DAY + 30 * MINUTE);
    await play('walk', 3000, ...longAgo);
    await play('addToHealth', 'Watch', 3100, ...longAgo);
    expect(await health.requestAccess()).toBe('asked');
    const sources = await health.readRecords({ from: 0, to: START });
    expect(sources.map((records) => records.map(({ steps }) => steps))).toEqual([
      [1000, 1000, 1000],
      [3100],
    ]);

    await play('setHealth', 'denied');
    expect([health.kind, await health.requestAccess()]).toEqual(
      model === 'iphone' ? ['appleHealth', 'asked'] : ['healthConnect', 'askable'],
    );
  });
});
