import { minutesOf } from '@/game/counting/minutes';
import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { NotRecordingError } from '@/services/steps/StepSource';
import { createPedometerSource } from '@/services/steps/pedometerSource';
import { sum } from '@/utils/numbers';

import { plugIn } from '../fakes/nativeModules';
import { restarted } from '../standins/counter';
import { createPhoneState } from '../standins/phoneState';
import { createStepStandIn } from '../standins/stepSource';
import { TestPhone, settle } from '../support/TestPhone';

const START = Date.parse('2026-06-01T06:00:00Z');

const hours = (from, to) => ({ from: START + from * HOUR, to: START + to * HOUR, steps: 0 });

function shipped(kind) {
  const phone = new TestPhone(kind, START);
  const { sensors } = phone;
  plugIn(phone);
  return {
    source: createPedometerSource(),
    record: (walk) => sensors.walks.push(walk),
    deliver: () => sensors.deliver(),
    deny: () => (sensors.permission = { status: 'denied', canAskAgain: false }),
    removeSensor: () => (sensors.hasHardware = false),
    restart: () => sensors.reboot(),
  };
}

function standIn(model) {
  jest.setSystemTime(START);
  const state = createPhoneState();
  const { source, emit } = createStepStandIn(state, { now: () => Date.now(), zone: () => 'UTC' });
  state.setState({ model });
  return {
    source,
    record: (walk) => state.setState({ walks: [...state.getState().walks, walk] }),
    deliver: emit,
    deny: () => state.setState({ motion: 'denied' }),
    removeSensor: () => state.setState({ motion: 'unavailable' }),
    restart: () => state.setState(({ counter }) => ({ counter: restarted(counter) })),
  };
}

describe.each([
  ['iOS', () => shipped('ios'), 7],
  ['Android with the recorder', () => shipped('android'), 10],
  ['Android without the recorder', () => shipped('android-no-recorder'), 0],
  ['the demo’s iPhone', () => standIn('iphone'), 7],
  ['the demo’s Android', () => standIn('android'), 10],
  ['the demo’s basic Android', () => standIn('android-basic'), 0],
])('the step source on %s', (name, create, historyDays) => {
  let phone;
  let source;

  beforeEach(async () => {
    phone = create();
    source = phone.source;
    if (historyDays > 0) await source.recorder?.start();
  });

  function walk(steps, duration = MINUTE) {
    phone.record({ from: Date.now(), to: Date.now() + duration, steps });
    jest.advanceTimersByTime(duration);
    phone.deliver(steps);
  }

  test('tells granted, denied and no sensor apart', async () => {
    expect(await source.requestAccess()).toBe('granted');
    phone.deny();
    expect([await source.access(), await source.requestAccess()]).toEqual(['denied', 'denied']);
    phone.removeSensor();
    expect(await source.access()).toBe('unavailable');
  });

  test('says how far back it remembers', async () => {
    const keepsHistory = (await source.recorder?.isAvailable()) ?? true;
    expect(keepsHistory ? source.history.days : 0).toBe(historyDays);
  });

  test('reports exactly the steps since subscribing, until stopped', async () => {
    for (let subscription = 0; subscription < 2; subscription++) {
      walk(500);
      const totals = [];
      const stop = source.subscribe((total) => totals.push(total));
      await settle();
      walk(10);
      walk(15);
      stop();
      walk(99);
      expect(totals.filter((total) => total !== 0)).toEqual([10, 25]);
    }
  });

  test('rejects a read that it cannot make, and never answers zero', async () => {
    walk(100);
    if (historyDays > 0) phone.deny();
    await expect(source.history.readRanges([hours(0, 1)])).rejects.toThrow();
    await expect(source.getToday(START, Date.now())).rejects.toThrow();
  });

  const isAndroid = name.includes('Android');

  if (isAndroid) {
    test('counts steps and time since the phone last started', async () => {
      const first = await source.readCounter();
      walk(100);
      expect(await source.readCounter()).toEqual({
        ...first,
        steps: first.steps + 100,
        sinceBootMs: first.sinceBootMs + MINUTE,
      });
      phone.restart();
      walk(30);
      expect(await source.readCounter()).toEqual({
        steps: 30,
        bootCount: first.bootCount + 1,
        sinceBootMs: MINUTE,
      });
    });
  }

  if (historyDays === 0) return;

  if (isAndroid) {
    test('records only while its recorder runs', async () => {
      await source.recorder.stop();
      walk(100);
      await expect(source.getToday(START, Date.now())).rejects.toThrow(NotRecordingError);
      await source.recorder.start();
      walk(30);
      expect(await source.getToday(START, Date.now())).toBe(30);
    });
  }

  test('gives each step of a range once, oldest first', async () => {
    walk(777, HOUR);
    walk(6000, 2 * HOUR);
    walk(555, HOUR);
    const points = await source.history.readRanges([hours(1, 1.5), hours(1.5, 2), hours(2, 3)]);
    expect(sum(points.map((point) => point.steps))).toBe(6000);
    expect(points.slice(1).every((point, index) => point.from >= points[index].to)).toBe(true);
    expect(await source.getToday(START, Date.now())).toBe(7332);
  });

  test('gives steps by minute', async () => {
    walk(0, 2 * MINUTE);
    walk(270, 3 * MINUTE);
    walk(0);
    const query = { from: START, to: Date.now() };
    const points = await source.history.readMinutes(query, new AbortController().signal);
    expect([...minutesOf(points)]).toEqual(
      [2, 3, 4].map((minute) => [START / MINUTE + minute, 90]),
    );
  });

  test('forgets older steps without an error', async () => {
    walk(1000);
    walk(0, 2 * DAY);
    walk(200);
    walk(0, (historyDays - 1) * DAY);
    expect(await source.getToday(START, Date.now())).toBe(200);
  });
});
