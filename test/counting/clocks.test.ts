import { DAY, HOUR, MINUTE, datesFrom } from '@/game/time/calendar';

import { EVERY_PHONE, TestPhone, WITH_HISTORY } from '../support/TestPhone';
import { threeDayStreak, walkAt, walkNightly } from '../support/walkers';

async function openAfterSetting(phone, change) {
  phone.kill();
  phone.setClock(change);
  await phone.open();
}

/** Five days of 9,000 from 1 June, each seen that evening. */
const fiveDays = async (kind) =>
  walkNightly(await new TestPhone(kind).onboard(), datesFrom('2026-06-01', 5));

const each = (dates, steps) => Object.fromEntries(dates.map((date) => [date.slice(5), steps]));
const outcomeOf = ({ stepsByDate, game, today, state }) => ({
  stepsByDate,
  streak: game.streak,
  xp: game.lifetime.totalXp,
  today: today.date,
  gaps: state.walker.gaps,
});

describe.each(EVERY_PHONE)('a wrong clock on %s', (kind) => {
  test.each([
    ['five hours', 5 * HOUR],
    ['a day', DAY],
    ['three days', 3 * DAY],
    ['ten years', 3653 * DAY],
  ])('set %s ahead and put right changes nothing', async (_, error) => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, error);
    await phone.walk(200);
    await openAfterSetting(phone, -error);
    expect(phone.asksAboutClock).toBe(error >= DAY);
    await phone.confirmClock();
    expect([phone.today.date, phone.today.steps, phone.game.streak]).toEqual([
      '2026-06-04',
      600,
      3,
    ]);

    await phone.walk(400);
    for (const day of [5, 6, 7, 8]) {
      await phone.relaunch(`2026-06-0${day} 18:00`);
      await phone.walk(1000);
    }
    expect(phone.days.map((day) => day.steps)).toEqual(new Array(8).fill(1000));
    expect(phone.game).toMatchObject({ streak: 7, lifetime: { totalXp: 8000 } });
    expect(phone.state.walker.gaps).toEqual([]);
  });

  test('left a year ahead for days gives the streak that those days earned', async () => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, 365 * DAY);
    for (const day of [4, 5, 6]) {
      await phone.relaunch(`2027-06-0${day} 13:00`);
      await phone.walk(1000);
    }
    await openAfterSetting(phone, -365 * DAY);
    await phone.confirmClock();
    expect(phone.stepsByDate).toMatchObject({ '06-04': 1400, '06-05': 1000, '06-06': 1000 });
    expect(phone.game.streak).toBe(5);
  });

  test('that was ahead during onboarding lets counting go on at the true date', async () => {
    const phone = await new TestPhone(kind, '2030-01-01 10:00').onboard();
    await phone.walk(300);
    await openAfterSetting(phone, '2026-06-01 11:00');
    await phone.walk(100);
    await phone.confirmClock();
    expect(phone.stepsByDate).toEqual({ '06-01': 400 });
  });

  test.each([
    ['a day', DAY],
    ['two days', 2 * DAY],
    ['a year', 365 * DAY],
    ['26 years', 9500 * DAY],
  ])('set %s behind rewrites no day, and no step is lost or doubled', async (_, error) => {
    const phone = await threeDayStreak(kind);
    await openAfterSetting(phone, -error - 3 * HOUR);
    await phone.walk(200);
    expect(phone.today).toMatchObject({ date: '2026-06-04', steps: 600 });
    await openAfterSetting(phone, error + 3 * HOUR);
    expect(phone.days.map((day) => day.steps)).toEqual([1000, 1000, 1000, 600]);
    expect(phone.game.streak).toBe(3);
  });
});

describe.each(WITH_HISTORY)('on %s', (kind) => {
  test('a date set back a day and put right changes nothing, and the question goes', async () => {
    const phone = await fiveDays(kind);
    await walkAt(phone, '2026-06-06 10:00', 7000);
    await phone.open();
    const before = outcomeOf(phone);
    await openAfterSetting(phone, -DAY);
    expect([outcomeOf(phone), phone.asksAboutClock]).toEqual([before, true]);
    await openAfterSetting(phone, DAY);
    expect([outcomeOf(phone), phone.asksAboutClock]).toEqual([before, false]);
  });

  test('a clock that resets into an unused month moves nothing', async () => {
    const phone = await new TestPhone(kind, '2026-01-01 08:00').onboard();
    await walkNightly(phone, [...datesFrom('2026-01-01', 3), ...datesFrom('2026-05-01', 31)]);
    const before = outcomeOf(phone);
    await openAfterSetting(phone, '2026-02-05 12:00');
    await openAfterSetting(phone, '2026-05-31 22:00');
    expect(outcomeOf(phone)).toEqual(before);
  });

  test.each([0, 10 * HOUR, DAY])(
    'a first year one ahead, corrected %i ms after the last look',
    async (wait) => {
      const phone = await new TestPhone(kind, '2028-02-01 08:00').onboard();
      await walkNightly(phone, datesFrom('2028-02-01', 3));
      phone.kill();
      phone.setClock(-365 * DAY);
      phone.walkDays({ '2027-02-04': 9000 });
      await phone.relaunch(Date.now() + wait);
      await phone.confirmClock();
      await walkNightly(phone, datesFrom('2027-02-05', 9));
      expect(phone.stepsByDate).toEqual(each(datesFrom('2027-02-01', 13), 9000));
      expect(phone.game).toMatchObject({
        streak: 12,
        firstDate: '2027-02-01',
        lifetime: { steps: 117_000 },
      });
      expect(phone.state.walker.badges['steps-10k']).toBe('2027-02-02');
    },
  );

  test.each([
    ['seen that morning', true],
    ['last seen the night before', false],
  ])('a walk under a clock three days behind is today’s, %s', async (_, isSeen) => {
    const phone = await fiveDays(kind);
    phone.kill();
    await phone.waitUntil('2026-06-06 09:30');
    if (isSeen) {
      await phone.open();
      await phone.walk(100);
    }
    await openAfterSetting(phone, -3 * DAY);
    await walkAt(phone, '2026-06-03 10:00', isSeen ? 8900 : 9000);
    await phone.waitUntil('2026-06-03 20:00');
    await openAfterSetting(phone, 3 * DAY);
    expect(phone.stepsByDate).toEqual(each(datesFrom('2026-06-01', 6), 9000));
    expect([phone.asksAboutClock, phone.game.streak]).toEqual([false, 5]);
  });

  test('steps counted on screen under a clock behind leave the finished day again', async () => {
    const phone = await fiveDays(kind);
    phone.kill();
    await phone.waitUntil('2026-06-06 09:30');
    await openAfterSetting(phone, -3 * DAY);
    await phone.walk(1500);
    await openAfterSetting(phone, 3 * DAY);
    expect(phone.stepsByDate).toMatchObject({ '06-03': 9000, '06-05': 9000, '06-06': 1500 });
    expect(phone.state.walker.completions['silver-day']).toBeUndefined();
  });

  test('a clock behind the day of onboarding counts none of the steps from before it', async () => {
    const phone = new TestPhone(kind, '2026-06-04 08:00');
    phone.walkDays({ '2026-06-01': 5000, '2026-06-02': 6000 });
    await phone.onboard();
    await openAfterSetting(phone, -3 * DAY);
    await walkAt(phone, '2026-06-01 09:30', 9000);
    await phone.waitUntil('2026-06-01 20:00');
    await openAfterSetting(phone, 3 * DAY);
    expect([phone.stepsByDate, phone.game.firstDate]).toEqual([{ '06-04': 9000 }, '2026-06-04']);
  });

  test.each([true, false])(
    'three days ahead overnight keeps the streak (walk seen: %s)',
    async (isSeen) => {
      const phone = await fiveDays(kind);
      await openAfterSetting(phone, 3 * DAY);
      await walkAt(phone, '2026-06-09 10:00', 9000);
      if (isSeen) await phone.open();
      await openAfterSetting(phone, -3 * DAY);
      expect(phone.today).toMatchObject({ date: '2026-06-09', steps: 9000 });
      await phone.confirmClock();
      await walkNightly(phone, datesFrom('2026-06-07', 4));
      expect(phone.stepsByDate).toEqual(each(datesFrom('2026-06-01', 10), 9000));
      expect(phone.game.streak).toBe(9);
    },
  );

  test('a correction first seen a day later keeps the streak and every step', async () => {
    const phone = await fiveDays(kind);
    await openAfterSetting(phone, 3 * DAY);
    await walkNightly(phone, ['2026-06-09']);
    phone.kill();
    phone.setClock(-3 * DAY);
    await walkNightly(phone, ['2026-06-07']);
    await phone.confirmClock();
    expect(phone.game).toMatchObject({ streak: 5, lifetime: { steps: 63_000 } });
  });

  test('steps still on their way when the clock is put right are found', async () => {
    const phone = await fiveDays(kind);
    phone.sensors.lag = 20 * MINUTE;
    await openAfterSetting(phone, 30 * DAY);
    await walkAt(phone, Date.now(), 1000);
    await openAfterSetting(phone, -30 * DAY);
    await phone.relaunch('2026-06-06 08:00');
    expect(phone.day('2026-06-05').steps).toBe(10_000);
  });

  test('a clock two days ahead for five days moves all five back', async () => {
    const phone = await fiveDays(kind);
    await openAfterSetting(phone, 2 * DAY);
    await walkNightly(phone, datesFrom('2026-06-08', 5));
    await openAfterSetting(phone, -2 * DAY);
    await phone.confirmClock();
    expect(phone.stepsByDate).toEqual(each(datesFrom('2026-06-01', 10), 9000));
  });

  test('a question answered days late still gives each day its own steps', async () => {
    const phone = await fiveDays(kind);
    await openAfterSetting(phone, 30 * DAY);
    await walkNightly(phone, ['2026-07-06']);
    await openAfterSetting(phone, -30 * DAY);
    await walkNightly(phone, datesFrom('2026-06-07', 3));
    await phone.confirmClock();
    expect(outcomeOf(phone)).toMatchObject({
      stepsByDate: each(datesFrom('2026-06-01', 9), 9000),
      streak: 8,
      gaps: [],
    });
  });

  test('five minutes back at 00:03, in the middle of a walk, adds no step', async () => {
    const phone = await new TestPhone(kind, '2026-06-01 23:53').onboard();
    await phone.walk(1000);
    phone.setClock(-5 * MINUTE);
    await phone.walk(1000);
    await phone.relaunch('2026-06-02 08:00');
    expect(phone.game.lifetime.steps).toBe(2000);
    expect(phone.day('2026-06-01').steps).toBeLessThanOrEqual(700);
  });

  test('a step back of two minutes does not bring back the steps of an earlier wrong clock', async () => {
    const phone = await new TestPhone(kind).onboard();
    await openAfterSetting(phone, 5 * HOUR);
    await phone.walk(2000);
    await openAfterSetting(phone, -5 * HOUR);
    await phone.relaunch('2026-06-03 09:00');
    await openAfterSetting(phone, -2 * MINUTE);
    expect(phone.stepsByDate).toEqual({ '06-01': 2000 });
  });

  test('one launch a month ahead loses nothing, asks nothing and leaves the recorder alone', async () => {
    const phone = await fiveDays(kind);
    await walkAt(phone, '2026-06-06 10:00', 9000);
    await phone.waitUntil('2026-06-07 09:00');
    await openAfterSetting(phone, 30 * DAY);
    await openAfterSetting(phone, -30 * DAY);
    expect(outcomeOf(phone)).toMatchObject({
      xp: 54_000,
      streak: 6,
      today: '2026-06-07',
      gaps: [],
    });
    expect([phone.asksAboutClock, phone.sensors.recorderStarts]).toEqual([
      false,
      Number(kind === 'android'),
    ]);
  });

  test.each([
    [3 * HOUR - MINUTE, false, 0],
    [3 * HOUR, true, 5],
  ])(
    'a fall of %i ms asks: %s, and an unmet day then leaves a streak of %i',
    async (fall, asks, streak) => {
      const phone = await fiveDays(kind);
      await walkAt(phone, '2026-06-06 00:30', 100);
      await phone.relaunch('2026-06-06 02:00');
      await openAfterSetting(phone, -fall);
      expect(phone.asksAboutClock).toBe(asks);
      await openAfterSetting(phone, fall);
      await phone.relaunch('2026-06-07 08:00');
      expect(phone.game.streak).toBe(streak);
    },
  );
});

test('Health fills a forgotten day that a wrong clock had already filed steps under', async () => {
  const phone = await fiveDays('ios');
  phone.health.timesAsked = 1;
  await openAfterSetting(phone, 2 * DAY);
  await walkNightly(phone, ['2026-06-08']);
  await openAfterSetting(phone, -2 * DAY);
  await phone.confirmClock();
  phone.walkDays({ '2026-06-08': 5000 });
  await phone.relaunch('2026-06-08 10:30');
  await phone.relaunch('2026-06-30 08:00');
  expect(phone.stepsByDate).toMatchObject({ '06-06': 9000, '06-08': 5000 });
});

test('hours that seemed forgotten under a clock two hours ahead are read once it is right', async () => {
  const phone = await new TestPhone().onboard();
  phone.walkDays({ '2026-06-01': 9000 });
  await phone.waitUntil('2026-06-08 09:30');
  await openAfterSetting(phone, 2 * HOUR);
  await openAfterSetting(phone, -2 * HOUR);
  expect(phone.stepsByDate).toEqual({ '06-01': 9000 });
});

test('in a relived hour, a batch that the counter has given is not counted live as well', async () => {
  const phone = await new TestPhone('android-no-recorder').onboard();
  await phone.walk(5000);
  await openAfterSetting(phone, -40 * MINUTE);
  phone.sensors.walks.push({ from: Date.now(), to: Date.now() + MINUTE, steps: 50 });
  jest.setSystemTime(Date.now() + MINUTE);
  await phone.engine.motion.readAgain();
  phone.sensors.deliver();
  expect(phone.today.steps).toBe(5050);
});
