import * as fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/game/time/calendar';
import { deviceHealth } from '@/services/health/deviceHealth';
import { sum } from '@/utils/numbers';

import { plugInNew } from '../fakes/nativeModules';
import { stepsBetween } from '../standins/stepLog';

const NOON = Date.parse('2020-03-02T12:00Z');
const THAT_DAY = { from: NOON - 12 * HOUR, to: NOON + 12 * HOUR };

const totalOf = (points) => sum(points.map(({ steps }) => steps));

async function askedPhone(zone?) {
  const phone = plugInNew('ios', zone);
  await deviceHealth.requestAccess();
  return phone;
}

test('Health is asked once, and never queried before that', async () => {
  const { health } = plugInNew('ios');
  expect(await deviceHealth.access()).toBe('askable');
  await expect(deviceHealth.readSums(THAT_DAY, 'minute')).rejects.toThrow();
  expect([health.timesAsked, health.queries]).toEqual([0, 0]);

  expect(await deviceHealth.requestAccess()).toBe('asked');
  expect(await deviceHealth.requestAccess()).toBe('asked');
  expect(health.timesAsked).toBe(1);
});

test.each([
  ['the iOS adapter', deviceHealth],
  ['its twin', jest.requireActual('@/services/health/deviceHealth.ts').deviceHealth],
])('without Health, %s asks nothing and reads nothing', async (_name, adapter) => {
  const { health } = plugInNew('android');
  expect(await adapter.access()).toBe('unavailable');
  expect(await adapter.requestAccess()).toBe('unavailable');
  await expect(adapter.readSums(THAT_DAY, 'day')).rejects.toThrow();
  expect([health.timesAsked, health.queries]).toEqual([0, 0]);
});

test('a refusal looks like no steps, and a locked phone fails the read', async () => {
  const { health, sensors } = await askedPhone();
  sensors.walks.push({ from: NOON, to: NOON + HOUR, steps: 6000 });
  health.answer = 'denied';
  expect(await deviceHealth.access()).toBe('asked');
  expect(await deviceHealth.readSums(THAT_DAY, 'day')).toEqual([]);

  health.answer = 'granted';
  health.isLocked = true;
  await expect(deviceHealth.readSums(THAT_DAY, 'day')).rejects.toThrow('inaccessible');
  health.isLocked = false;
  expect(await deviceHealth.readSums(THAT_DAY, 'day')).toEqual([{ ...THAT_DAY, steps: 6000 }]);
});

test('steps that were typed in are left out', async () => {
  const { health } = await askedPhone();
  const hour = { from: NOON, to: NOON + HOUR };
  health.samples.push(
    { ...hour, steps: 50_000, metadata: { HKWasUserEntered: true } },
    { ...hour, steps: 200, metadata: { HKWasUserEntered: false } },
    { ...hour, steps: 30 },
  );
  expect(totalOf(await deviceHealth.readSums(THAT_DAY, 'minute'))).toBe(230);
});

test.each([24, 36])('%i steps over an hour are neither lost nor made more', async (steps) => {
  const { health } = await askedPhone();
  health.samples.push({ from: NOON, to: NOON + HOUR, steps });
  const minutes = await deviceHealth.readSums(THAT_DAY, 'minute');
  expect(minutes.map((minute) => minute.steps)).toEqual(Array(steps).fill(1));
});

test('minutes are the clock’s, cut at the ends of the range', async () => {
  const { sensors } = await askedPhone();
  sensors.walks.push({ from: NOON - HOUR, to: NOON + HOUR, steps: 14_400 });
  const range = { from: NOON + 45 * SECOND, to: NOON + 130 * SECOND };
  expect(await deviceHealth.readSums(range, 'minute')).toEqual([
    { from: range.from, to: NOON + MINUTE, steps: 30 },
    { from: NOON + MINUTE, to: NOON + 2 * MINUTE, steps: 120 },
    { from: NOON + 2 * MINUTE, to: range.to, steps: 20 },
  ]);
});

test('days follow the calendar over a change of the clocks, and empty ones are left out', async () => {
  const { sensors } = await askedPhone('Europe/Berlin');
  const [friday, saturday, sunday, monday, tuesday] = [
    '2020-03-27T00:00+01:00',
    '2020-03-28T00:00+01:00',
    '2020-03-29T00:00+01:00',
    '2020-03-30T00:00+02:00',
    '2020-03-31T00:00+02:00',
  ].map(Date.parse);
  sensors.walks.push({ from: saturday, to: tuesday + HOUR, steps: 7200 });
  expect(await deviceHealth.readSums({ from: friday, to: tuesday }, 'day')).toEqual([
    { from: saturday, to: sunday, steps: 2400 },
    { from: sunday, to: monday, steps: 2300 },
    { from: monday, to: tuesday, steps: 2400 },
  ]);
});

test('any range gives its own steps and no others, in order', async () => {
  const span = (longest) =>
    fc
      .tuple(fc.integer({ min: NOON, max: NOON + DAY }), fc.integer({ min: 1, max: longest }))
      .map(([from, length]) => ({ from, to: from + length }));
  const walk = fc.tuple(span(5 * HOUR), fc.nat(9000)).map(([time, steps]) => ({ ...time, steps }));

  await fc.assert(
    fc.asyncProperty(
      fc.array(walk),
      span(2 * DAY),
      fc.constantFrom('minute', 'day'),
      async (walks, range, interval) => {
        (await askedPhone()).sensors.walks = walks;
        const sums = await deviceHealth.readSums(range, interval);
        expect(totalOf(sums)).toBe(stepsBetween(walks, range.from, range.to));
        expect(sums.filter(({ from, to, steps }) => from >= to || steps < 1)).toEqual([]);
        const edges = [range.from, ...sums.flatMap(({ from, to }) => [from, to]), range.to];
        expect(edges).toEqual([...edges].sort((a, b) => a - b));
      },
    ),
  );
});
