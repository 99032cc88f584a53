import { isRunningInExpoGo } from 'expo';
import { openURL } from 'expo-linking';

import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { deviceHealth } from '@/services/health/deviceHealth';
import { indices, sum } from '@/utils/numbers';

import { plugInNew } from '../fakes/nativeModules';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const NOON = Date.parse('2020-03-02T12:00Z');
const THAT_DAY = { from: NOON - 12 * HOUR, to: NOON + 12 * HOUR };
const THAT_HOUR = [NOON, NOON + HOUR];

const totalOf = (points) => sum(points.map(({ steps }) => steps));
const readTotals = async (range = THAT_DAY) =>
  (await deviceHealth.readRecords(range)).map(totalOf).sort((a, b) => a - b);
const readThatDay = async () => totalOf(await deviceHealth.readDays(THAT_DAY, 'UTC'));

async function askedPhone(kind, zone?) {
  const phone = plugInNew(kind, zone);
  await deviceHealth.requestAccess();
  return phone;
}

beforeEach(() => {
  jest.setSystemTime(NOON + 100 * DAY);
  isRunningInExpoGo.mockReturnValue(false);
});

describe.each(['ios', 'android'])('Health on %s', (kind) => {
  test('is asked once, and gives nothing before that', async () => {
    const { health } = plugInNew(kind);
    expect(await deviceHealth.access()).toBe('askable');
    await expect(readTotals()).rejects.toThrow();
    expect(health.timesAsked).toBe(0);

    expect(await deviceHealth.requestAccess()).toBe('asked');
    expect(await deviceHealth.requestAccess()).toBe('asked');
    expect(health.timesAsked).toBe(1);
  });

  test('is unavailable in Expo Go', async () => {
    const { health } = plugInNew(kind);
    isRunningInExpoGo.mockReturnValue(true);
    expect([await deviceHealth.requestAccess(), health.timesAsked]).toEqual(['unavailable', 0]);
  });

  test('keeps every device and app apart, and a day takes the largest', async () => {
    const { health, sensors } = await askedPhone(kind);
    health.holdsPhoneSteps = true;
    sensors.walks.push({ from: NOON, to: NOON + HOUR, steps: 6000 });
    health.add('watch', 6100, ...THAT_HOUR);
    health.add('ring', 5900, ...THAT_HOUR);
    expect([await readTotals(), await readThatDay()]).toEqual([[5900, 6000, 6100], 6100]);
  });

  test('keeps apart two devices that one app writes for', async () => {
    const { health } = await askedPhone(kind);
    health.add('tracker', 700, ...THAT_HOUR, { device: 'Band' });
    health.add('tracker', 650, ...THAT_HOUR, { device: 'Phone' });
    expect(await readTotals()).toEqual([650, 700]);
  });

  test('gives whole every record that touches the range, oldest first', async () => {
    const { health } = await askedPhone(kind);
    health.add('watch', 1, NOON + HOUR, NOON + 2 * HOUR);
    health.add('watch', 200, NOON + 55 * MINUTE, NOON + 65 * MINUTE);
    health.add('watch', 1, NOON - HOUR, NOON);
    health.add('watch', 9000, THAT_DAY.from, NOON + 5 * MINUTE);
    expect(await deviceHealth.readRecords({ from: NOON, to: NOON + HOUR })).toEqual([
      [
        { from: THAT_DAY.from, to: NOON + 5 * MINUTE, steps: 9000 },
        { from: NOON + 55 * MINUTE, to: NOON + 65 * MINUTE, steps: 200 },
      ],
    ]);
  });

  test('takes each moment once where one source’s records overlap', async () => {
    const { health } = await askedPhone(kind);
    health.add('watch', 600, NOON, NOON + 10 * MINUTE);
    health.add('watch', 600, NOON, NOON + 10 * MINUTE);
    health.add('watch', 100, NOON + 2 * MINUTE, NOON + 3 * MINUTE);
    health.add('watch', 801, NOON + 5 * MINUTE, NOON + 20 * MINUTE);
    expect(await readTotals()).toEqual([1134]);
    // HealthKit adds up its days itself.
    if (kind === 'android') expect(await readThatDay()).toBe(1134);
  });

  test('leaves out what was typed in', async () => {
    const { health } = await askedPhone(kind);
    health.add('watch', 50_000, ...THAT_HOUR, { isTypedIn: true });
    health.add('watch', 230, ...THAT_HOUR);
    expect([await readTotals(), await readThatDay()]).toEqual([[230], 230]);
  });

  test.each([0, -5, NaN, 900_000, Infinity])('reads past a record of %d steps', async (steps) => {
    const { health } = await askedPhone(kind);
    health.add('watch', 100, NOON - 2 * MINUTE, NOON);
    health.add('watch', steps, NOON, NOON + MINUTE);
    health.add('watch', 30, NOON + 2 * MINUTE, NOON + 3 * MINUTE);
    expect(await readTotals()).toEqual([130]);
    expect(health.queries).toBeLessThan(30);
  });

  test('gives a week of minutes whole', async () => {
    const { health } = await askedPhone(kind);
    for (const from of indices(2500).map((index) => NOON + 4 * index * MINUTE)) {
      health.add('watch', 10, from, from + MINUTE);
    }
    expect(await readTotals({ from: NOON, to: NOON + 7 * DAY })).toEqual([25_000]);
    expect(health.queries).toBe(kind === 'ios' ? 1 : 3);
  });

  test('fails a read that it refuses, and never gives a zero for it', async () => {
    const { health } = await askedPhone(kind);
    health.isLocked = true;
    await expect(readTotals()).rejects.toThrow();
    await expect(readThatDay()).rejects.toThrow();
  });

  test('has days that follow the calendar over a change of the clocks', async () => {
    const { health, sensors } = await askedPhone(kind, 'Europe/Berlin');
    const [longAgo, saturday, tuesday] = [
      '2008-01-01T00:00+01:00',
      '2020-03-28T00:00+01:00',
      '2020-03-31T00:00+02:00',
    ].map(Date.parse);
    health.holdsPhoneSteps = true;
    sensors.walks.push({ from: saturday, to: tuesday + HOUR, steps: 72 * 120 });
    expect(await deviceHealth.readDays({ from: longAgo, to: tuesday }, 'Europe/Berlin')).toEqual([
      { date: '2020-03-28', steps: 24 * 120 },
      { date: '2020-03-29', steps: 23 * 120 },
      { date: '2020-03-30', steps: 24 * 120 },
    ]);
  });
});

describe('Apple Health', () => {
  test('is never queried before it was asked, since that ends the app', async () => {
    const { health } = plugInNew('ios');
    await Promise.allSettled([readTotals(), readThatDay()]);
    expect(health.queries).toBe(0);
  });

  test('makes a refusal look like no steps', async () => {
    const { health } = await askedPhone('ios');
    health.add('watch', 6000, ...THAT_HOUR);
    health.answer = 'denied';
    expect([await deviceHealth.access(), await readTotals()]).toEqual(['asked', []]);
  });

  test('has fractions of steps and records of no length, and none is lost', async () => {
    const { health } = await askedPhone('ios');
    for (const at of indices(60).map((index) => NOON + index * MINUTE))
      health.add('app', 0.4, at, at);
    const [records] = await deviceHealth.readRecords(THAT_DAY);
    expect(records.map(({ from, to, steps }) => [to - from, steps])).toEqual(
      Array(24).fill([1, 1]),
    );
  });
});

describe('Health Connect', () => {
  test('is asked to read steps, in the background and from the past, and to write nothing', async () => {
    const { health } = await askedPhone('android');
    expect(health.connect.requested).toEqual(
      ['Steps', 'BackgroundAccessPermission', 'ReadHealthDataHistory'].map((recordType) => ({
        accessType: 'read',
        recordType,
      })),
    );
  });

  test('can be asked again after access is withdrawn, and fails reads until then', async () => {
    const { health } = await askedPhone('android');
    health.answer = 'denied';
    await expect(readTotals()).rejects.toThrow('PERMISSION_ERROR');
    expect([await deviceHealth.requestAccess(), health.timesAsked]).toEqual(['askable', 2]);
  });

  test('fails the whole read if its rate limit stops a later page', async () => {
    const { health } = await askedPhone('android');
    for (const at of indices(1500)) health.add('watch', 1, NOON + at, NOON + at + 1);
    health.connect.quota = 1;
    await expect(readTotals()).rejects.toThrow('SERVICE_UNAVAILABLE');
    expect(health.queries).toBe(2);
  });

  test('has days that count once the time that two records of one app share', async () => {
    const { health } = await askedPhone('android');
    health.add('watch', 6000, ...THAT_HOUR);
    health.add('watch', 6000, ...THAT_HOUR);
    health.add('watch', 6000, NOON + HOUR / 2, NOON + 1.5 * HOUR);
    expect(await readThatDay()).toBe(9000);
  });

  test.each(['unavailable', 'needsUpdate'])('is not asked while it is %s', async (status) => {
    const { health } = plugInNew('android');
    health.connect.status = status;
    expect([await deviceHealth.requestAccess(), health.timesAsked]).toEqual([status, 0]);
    await expect(readTotals()).rejects.toThrow();
  });

  test('opens its own settings, or the store if it needs an update', async () => {
    const { health } = plugInNew('android');
    await deviceHealth.openSettings();
    health.connect.status = 'needsUpdate';
    await deviceHealth.openSettings();
    expect(health.connect.settingsOpened).toBe(1);
    expect(openURL.mock.calls).toEqual([[expect.stringMatching(/^market:.*healthdata/)]]);
  });
});
