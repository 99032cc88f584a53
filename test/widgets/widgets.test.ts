import * as fc from 'fast-check';

import '@/app/deviceEngine';
import { rankOf } from '@/game/climb/levels';
import { HOUR, MINUTE } from '@/game/time/calendar';
import { DARK, LIGHT } from '@/styles/theme';

import { WidgetPhone } from './WidgetPhone';
import { WITH_HISTORY, settle } from '../support/TestPhone';

// Every screen needs one of these, so nothing in this file can load a screen.
function mockScreenPart() {
  throw new Error('An update loaded a part of a screen');
}
jest.mock('react-native-reanimated', () => mockScreenPart());
jest.mock('react-native-svg', () => mockScreenPart());
jest.mock('@react-navigation/native', () => mockScreenPart());
jest.mock('@/hooks/common/useEngine', () => mockScreenPart());

const NOT_SET_UP = 'Open Cairnstep to start counting';
const NO_ACCESS = 'Open Cairnstep to allow motion access';

describe.each(WITH_HISTORY)('%s', (kind) => {
  /** A walker who took so many steps on Monday 1 June, and last looked at 20:00. */
  async function afterEvening(steps = 9000) {
    const phone = await new WidgetPhone(kind).onboard({ dailyGoal: 8000 });
    phone.walkDays({ '2026-06-01': steps });
    await phone.relaunch('2026-06-01 20:00');
    await phone.leave();
    return phone;
  }

  describe('an evening', () => {
    test('shows Home’s figures and their time, says them, and opens Home', async () => {
      const phone = await afterEvening(5212);
      expect(phone.widget).toEqual({ steps: 5212, goal: 8000, streak: 0, time: '20:00' });
      expect(phone.host.read()).toMatchObject({
        texts: expect.arrayContaining([rankOf(phone.game.level).rankName]),
        spoken: expect.stringContaining('Today’s steps: 5,212 of 8,000, Streak: 0 days'),
        link: 'cairnstep://',
      });
    });

    test('a live step never updates it, and leaving does', async () => {
      const phone = await afterEvening(5000);
      await phone.open();
      const { updates } = phone.host;
      await phone.walk(300);
      expect([phone.today.steps, phone.host.updates]).toEqual([5300, updates]);
      await phone.leave();
      expect([phone.widget.steps, phone.host.updates]).toEqual([5300, updates + 1]);
    });

    test('a launch, a sync on screen and a wake each update it once', async () => {
      const phone = await afterEvening();
      phone.host.updates = 0;
      await phone.relaunch('2026-06-01 20:10');
      expect(phone.host.updates).toBe(1);
      await phone.waitUntil('2026-06-01 20:16');
      expect([phone.host.updates, phone.widget.time]).toEqual([2, '20:15']);
      await phone.leave();
      await phone.wake('2026-06-01 22:00');
      expect([phone.host.updates, phone.widget.time]).toEqual([4, '22:00']);
    });

    test('the system’s update brings a walk that the closed app has not seen', async () => {
      const phone = await afterEvening(5000);
      await phone.walk(1500);
      await phone.updateWidget('2026-06-01 20:30');
      expect(phone.widget).toMatchObject({ steps: 6500, time: '20:30' });
      expect(await phone.tapWidget()).toEqual({ widget: 6500, home: 6500 });
    });

    test('steps from before the walker’s start are left out', async () => {
      const phone = new WidgetPhone(kind);
      await phone.walk(3000);
      await phone.onboard();
      await phone.leave();
      await phone.walk(400);
      await phone.updateWidget('2026-06-01 09:00');
      expect(await phone.tapWidget()).toEqual({ widget: 400, home: 400 });
    });
  });

  describe('the next morning', () => {
    test('it has turned to 0 by itself, and a met goal has lengthened the streak', async () => {
      const phone = await afterEvening();
      await phone.sleepUntil('2026-06-01 23:59');
      expect(phone.widget).toMatchObject({ steps: 9000, streak: 0 });
      await phone.sleepUntil('2026-06-02 00:02');
      expect(phone.widget).toMatchObject({
        steps: 0,
        streak: 1,
        time: expect.stringMatching(/^00:0/),
      });
    });

    test('a goal met after the last look is never shown as a lost streak', async () => {
      const phone = await afterEvening(7000);
      await phone.walk(2000);
      await phone.sleepUntil('2026-06-02 07:00');
      await phone.walk(600);
      await phone.updateWidget('2026-06-02 07:30');
      // Only Android's update runs the app's rules.
      expect(phone.widget).toMatchObject({ steps: 600, streak: kind === 'ios' ? null : 1 });
      await phone.open();
      expect(phone.widget).toMatchObject({ steps: 600, streak: 1 });
    });
  });

  test('a week unopened: each day shows its own steps, and no streak that is not known', async () => {
    const phone = await afterEvening();
    for (let day = 2; day <= 8; day++) {
      const date = `2026-06-0${day}`;
      await phone.sleepUntil(`${date} 06:00`);
      expect(phone.widget.steps).toBe(0);
      phone.walkDays({ [date]: 8000 + day });
      await phone.updateWidget(`${date} 12:00`);
      const streak = kind === 'ios' && day > 2 ? null : day - 1;
      expect(phone.widget).toEqual({ steps: 8000 + day, goal: 8000, streak, time: '12:00' });
    }
    expect(await phone.tapWidget()).toEqual({ widget: 8008, home: 8008 });
    expect(phone.widget.streak).toBe(7);
  });

  describe('a flight', () => {
    test('east into tomorrow leaves the evening’s steps behind', async () => {
      const phone = await afterEvening();
      await phone.walk(1000);
      await phone.waitUntil('2026-06-01 23:00');
      phone.zone = 'Asia/Tokyo';
      await phone.updateWidget();
      expect(phone.widget.steps).toBe(0);
      await phone.waitUntil('2026-06-02 09:00');
      await phone.walk(700);
      await phone.updateWidget('2026-06-02 10:00');
      expect(await phone.tapWidget()).toEqual({ widget: 700, home: 700 });
    });

    test('west, with a night walk that becomes yesterday’s, shows no lost streak', async () => {
      const phone = await afterEvening();
      await phone.relaunch('2026-06-03 01:30');
      await phone.leave();
      expect(phone.widget.streak).toBe(0);
      await phone.walk(9000);
      phone.zone = 'America/Los_Angeles';
      await phone.updateWidget('2026-06-03 00:30');
      expect(phone.widget.streak).toBe(kind === 'ios' ? null : 2);
      expect(phone.host.read().spoken).not.toContain('0 days');
    });

    test('west into yesterday shows that day again, and the later one when it comes', async () => {
      const phone = await afterEvening(5000);
      await phone.waitUntil('2026-06-02 06:00');
      await phone.walk(1200);
      await phone.relaunch('2026-06-02 06:40');
      await phone.leave();
      expect(phone.widget.steps).toBe(1200);

      phone.zone = 'America/Los_Angeles';
      await phone.updateWidget('2026-06-01 22:00');
      expect(await phone.tapWidget()).toEqual({ widget: 5000, home: 5000 });
      await phone.leave();
      await phone.sleepUntil('2026-06-02 00:05');
      expect(await phone.tapWidget()).toEqual({ widget: 1200, home: 1200 });
    });
  });

  test('a new goal shows at once, and holds tomorrow and next week', async () => {
    const phone = await afterEvening(5000);
    await phone.open();
    await phone.changeSettings({ dailyGoal: 4000 });
    expect(phone.widget).toMatchObject({ steps: 5000, goal: 4000 });
    await phone.leave();
    await phone.sleepUntil('2026-06-02 07:00');
    expect(phone.widget).toMatchObject({ steps: 0, goal: 4000, streak: 1 });
    await phone.updateWidget('2026-06-08 07:00');
    expect(phone.widget).toMatchObject({ steps: 0, goal: 4000 });
  });

  test('a restore on a new phone brings the backup’s day and streak', async () => {
    const old = await afterEvening();
    old.walkDays({ '2026-06-02': 3000 });
    await old.relaunch('2026-06-02 12:00');
    const backup = await old.backUp();
    await old.leave();

    const phone = new WidgetPhone(kind, '2026-06-02 13:00');
    await phone.open();
    expect(phone.widget).toBe(NOT_SET_UP);
    await phone.restore(backup);
    expect(phone.widget).toEqual({ steps: 3000, goal: 8000, streak: 1, time: '13:00' });
    await phone.leave();
    await phone.walk(500);
    await phone.updateWidget('2026-06-02 13:30');
    // The new iPhone's pedometer has only 500, so the app's figure stands, with its own time.
    expect(phone.widget).toMatchObject(
      kind === 'ios' ? { steps: 3000, time: '13:00' } : { steps: 3500, time: '13:30' },
    );
  });

  test.each(['fail', 'hang'])(
    'when the pedometer’s calls %s, the count keeps its time, and still goes at midnight',
    async (fault) => {
      const phone = await afterEvening(5000);
      await phone.walk(4000);
      phone.sensors.fault = fault;
      await phone.updateWidget('2026-06-01 22:00');
      expect(phone.widget).toMatchObject({ steps: 5000, time: '20:00' });
      await phone.sleepUntil('2026-06-02 07:00');
      expect(phone.widget).toEqual({ steps: 0, goal: 8000, streak: null, time: '00:00' });
    },
  );

  test.each([
    ['a wake', (phone) => phone.engine.wake()],
    ['a launch', (phone) => (phone.stop = phone.engine.launch())],
  ])('an update that meets %s, at any point, counts the walk once', async (_, meet) => {
    for (const turns of [0, 1, 5, 20, 60, 150, 400]) {
      const phone = await afterEvening(5000);
      await phone.walk(1500);
      await phone.waitUntil('2026-06-01 20:30');
      phone.createEngine();
      const update = phone.isIos ? phone.host.reload() : phone.host.runTask('WIDGET_UPDATE');
      for (let turn = 0; turn < turns; turn++) await null;
      await Promise.all([update, meet(phone), settle()]);
      expect(phone.widget.steps).toBe(6500);
      await phone.relaunch();
      expect([phone.today.steps, phone.game.lifetime.totalXp]).toEqual([6500, 6500]);
      await phone.leave();
    }
  });

  describe('has no figures', () => {
    test('without motion access, until it is back', async () => {
      const phone = await afterEvening();
      phone.sensors.permission = { status: 'denied', canAskAgain: false };
      await phone.updateWidget('2026-06-01 20:30');
      expect(phone.widget).toBe(NO_ACCESS);
      await phone.open();
      await phone.leave();
      await phone.sleepUntil('2026-06-02 07:00');
      expect(phone.host.read()).toEqual({
        texts: [NO_ACCESS],
        spoken: NO_ACCESS,
        link: 'cairnstep://',
      });
      phone.sensors.permission = { status: 'granted', canAskAgain: true };
      await phone.open();
      expect(phone.widget).toMatchObject({ steps: 0, streak: 1 });
    });

    test('after "Delete all", and keeps none', async () => {
      const phone = await afterEvening(5212);
      await phone.open();
      await phone.engine.deleteEverything();
      await settle();
      expect(phone.widget).toBe(NOT_SET_UP);
      expect(JSON.stringify(phone.host.pages ?? phone.host.nodes())).not.toMatch(
        /\b5,?212\b|8,000/,
      );
      await phone.leave();
      await phone.walk(500);
      await phone.updateWidget('2026-06-01 21:00');
      expect(phone.widget).toBe(NOT_SET_UP);
    });

    test('while storage cannot be read', async () => {
      const phone = await afterEvening();
      const { get } = phone.storage;
      phone.storage.get = () => Promise.reject(new Error('Locked'));
      await phone.wake('2026-06-02 03:00');
      expect(phone.widget).toBe('Open Cairnstep to see your steps');
      phone.storage.get = get;
      await phone.wake('2026-06-02 05:00');
      expect(phone.widget).toMatchObject({ steps: 0, streak: 1 });
    });
  });

  test('in any life it shows no more than Home, and no streak but Home’s', async () => {
    const zones = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];
    const stretch = fc.record({
      steps: fc.constantFrom(0, 600, 9000),
      hours: fc.integer({ min: 1, max: 30 }),
      zone: fc.option(fc.constantFrom(...zones), { freq: 2 }),
      isOpened: fc.boolean(),
    });
    const lives = fc.asyncProperty(
      fc.array(stretch, { minLength: 1, maxLength: 6 }),
      async (life) => {
        const phone = await afterEvening();
        for (const [index, { steps, hours, zone, isOpened }] of life.entries()) {
          if (steps) await phone.walk(steps);
          await phone.sleepUntil(Date.now() + hours * HOUR + 7 * MINUTE);
          phone.zone = zone ?? phone.zone;
          await phone.updateWidget();
          if (!isOpened && index < life.length - 1) continue;
          const shown = phone.widget;
          await phone.open();
          await phone.leave();
          expect(shown.steps).toBeLessThanOrEqual(phone.today.steps);
          expect([null, phone.game.streak]).toContain(shown.streak);
        }
      },
    );
    await fc.assert(lives, { numRuns: Number(process.env.WIDGET_LIVES ?? 15), seed: 1 });
  });
});

describe('Android', () => {
  async function walker() {
    const phone = await new WidgetPhone('android').onboard({ dailyGoal: 8000 });
    await phone.leave();
    await phone.walk(1500);
    await phone.waitUntil('2026-06-01 09:00');
    return phone;
  }

  test('a tap on the time syncs, and its area is large enough for a thumb', async () => {
    const phone = await walker();
    const { props } = phone.host.nodes().findLast((node) => node.props.clickAction);
    expect(props.accessibilityLabel).toMatch(/^Last counted: Mon 0?8:00.*, Update now$/);
    expect(Math.min(props.width, props.height)).toBeGreaterThanOrEqual(44);
    await phone.runTask('WIDGET_CLICK', { clickAction: props.clickAction, clickActionData: '{}' });
    expect(phone.widget).toMatchObject({ steps: 1500, time: '09:00' });
  });

  test('a new one is drawn for its size, in light and dark, and a removed one starts no sync', async () => {
    const phone = await walker();
    await phone.runTask('WIDGET_DELETED');
    expect(phone.widget.steps).toBe(0);
    const small = phone.host.place('Small', { width: 110, height: 110 });
    await phone.runTask('WIDGET_ADDED');
    expect(phone.host.read(small).texts).toEqual([
      '1,500',
      'of 8,000',
      '0',
      expect.stringMatching(/^Mon/),
    ]);
    const faceIn = (scheme) => phone.host.nodes(small, scheme)[0].props.backgroundColor;
    expect([faceIn('light'), faceIn('dark')]).toEqual([LIGHT.page, DARK.card]);
  });

  test('one added before the first launch says what to do, and stores nothing', async () => {
    const phone = new WidgetPhone('android');
    await phone.runTask('WIDGET_ADDED');
    expect([phone.widget, await phone.storage.keys()]).toEqual([NOT_SET_UP, []]);
  });

  test('a counter that is silent in the background still leaves no yesterday', async () => {
    const phone = await new WidgetPhone('android-no-recorder').onboard();
    await phone.walk(300);
    await phone.leave();
    expect(phone.widget.steps).toBe(300);
    await phone.sleepUntil('2026-06-02 07:00');
    expect(phone.widget).toMatchObject({ steps: 0, streak: null, time: '00:00' });
  });

  test('Settings has the launcher offer one, and learns if it cannot', async () => {
    const { engine, host } = await walker();
    expect([await engine.widgets.offer(), host.offered]).toEqual([true, ['Wide']]);
    host.canPin = false;
    expect(await engine.widgets.offer()).toBe(false);
  });
});

describe('iOS', () => {
  const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'];

  test.each(FAMILIES)('%s shows and says the pedometer’s count, and its time', async (family) => {
    const phone = await new WidgetPhone('ios').onboard({ dailyGoal: 8000 });
    await phone.leave();
    await phone.walk(12_500);
    await phone.updateWidget('2026-06-01 11:00');
    expect(phone.host.read(family)).toMatchObject({
      texts: expect.arrayContaining(['12,500', expect.stringMatching(/^11:00/)]),
      spoken: 'Today’s steps: 12,500 of 8,000, Streak: 0 days',
    });
  });

  test('with its cache cleared it shows the app’s name, until the app next runs', async () => {
    const phone = await new WidgetPhone('ios').onboard();
    await phone.leave();
    phone.host.pages = [];
    await phone.updateWidget();
    expect(phone.widget).toBe('Cairnstep');
    await phone.open();
    expect(phone.widget.steps).toBe(0);
  });

  test('a widget that refuses its update does not fail the wake', async () => {
    const phone = await new WidgetPhone('ios').onboard();
    await phone.leave();
    phone.host.reload = () => {
      throw new Error('UpdatedTimelineWithoutLayout');
    };
    await phone.walk(500);
    expect([await phone.wake(), phone.today.steps]).toEqual([true, 500]);
  });
});
