import { boostMinutesLeft, boostsLeft } from '@/game/rewards/boost';
import { savableStreak } from '@/game/rewards/saver';
import { DAY, HOUR, MINUTE } from '@/game/time/calendar';
import { adGate } from '@/services/adGate';

import { EVERY_PHONE, TestPhone, runTimers, settle } from '../support/TestPhone';

const offer = (phone) => savableStreak(phone.state.walker, phone.game);

describe('a boost', () => {
  test.each(EVERY_PHONE)(
    'doubles exactly the steps inside it on %s, across midnight',
    async (kind) => {
      const phone = await new TestPhone(kind, '2026-06-01 23:20').onboard();
      phone.sensors.pointGrid = { length: 5 * MINUTE, offset: 0 };
      await phone.walk(1000);
      await phone.engine.rewards.boost();
      await settle();
      await phone.walk(7000);
      await phone.relaunch('2026-06-02 09:00');
      expect(phone.days.map((day) => [day.steps, day.xpEarned])).toEqual([
        [4000, 7000],
        [4000, 7000],
      ]);
      expect(boostsLeft(phone.state.walker)).toBe(2);
    },
  );

  test('pays for steps that are read days later', async () => {
    const phone = await new TestPhone().onboard();
    await phone.engine.rewards.boost();
    await settle();
    phone.kill();
    await phone.walk(9000);
    await phone.relaunch('2026-06-05 09:00');
    expect(phone.game.lifetime.totalXp).toBe(15_000);
  });

  test('does not stack, comes twice a day, and once for a double tap', async () => {
    const phone = await new TestPhone().onboard();
    const boost = () => phone.engine.rewards.boost();
    expect([...(await Promise.all([boost(), boost()])), await boost()]).toEqual([
      'completed',
      null,
      null,
    ]);
    await phone.waitUntil('2026-06-01 09:00');
    expect(await boost()).toBe('completed');
    await phone.waitUntil('2026-06-01 10:00');
    expect(await boost()).toBeNull();
  });

  test('is not spent while motion is denied', async () => {
    const phone = await new TestPhone().onboard();
    phone.sensors.permission = { status: 'denied', canAskAgain: false };
    await phone.relaunch();
    expect([await phone.engine.rewards.boost(), boostsLeft(phone.state.walker)]).toEqual([null, 2]);
  });

  test.each([-10 * MINUTE, -5 * HOUR, -DAY, -40 * DAY, 5 * HOUR, DAY, 400 * DAY])(
    'is not regained by moving the clock %i ms and putting it right',
    async (error) => {
      const phone = await new TestPhone().onboard();
      for (const time of ['10:00', '11:00']) {
        await phone.relaunch(`2026-06-03 ${time}`);
        await phone.engine.rewards.boost();
      }
      await phone.relaunch('2026-06-03 12:05');
      phone.setClock(error);
      await phone.relaunch();
      expect(boostMinutesLeft(phone.state.walker, Date.now())).toBe(0);
      await phone.engine.rewards.boost();
      phone.setClock(-error);
      await phone.relaunch();
      expect([phone.today.date, boostsLeft(phone.state.walker)]).toEqual(['2026-06-03', 0]);
    },
  );

  test('taken under a clock set ahead is not stuck there', async () => {
    const phone = await new TestPhone().onboard();
    await phone.relaunch('2030-01-01 09:00');
    await phone.engine.rewards.boost();
    await settle();
    await phone.relaunch('2026-06-01 09:00');
    expect([
      boostMinutesLeft(phone.state.walker, Date.now()),
      boostsLeft(phone.state.walker),
    ]).toEqual([0, 2]);
  });
});

describe('the Streak Saver', () => {
  async function missedTheThird() {
    const phone = await new TestPhone().onboard();
    phone.walkDays({ '2026-06-01': 8000, '2026-06-02': 8000 });
    await phone.relaunch('2026-06-04 08:00');
    return phone;
  }

  test.each([
    [10, 0],
    [11, 8],
  ])('used on the 4th, offers on the %ith a streak of %i', async (day, streak) => {
    const phone = await missedTheThird();
    expect([phone.game.streak, offer(phone)]).toEqual([0, 2]);
    await phone.engine.rewards.saveStreak();
    await settle();
    expect(phone.game.streak).toBe(2);
    expect(phone.day('2026-06-03')).toMatchObject({ savedByStreakSaver: true, goalMet: false });
    for (let met = 4; met < day - 1; met++) phone.walkDays({ [`2026-06-0${met}`]: 8000 });
    await phone.relaunch(`2026-06-${day} 08:00`);
    expect(offer(phone)).toBe(streak);
  });

  test.each([
    [7999, true, 0],
    [8000, false, 3],
  ])('with %i late steps on the saved day, stays spent: %s', async (steps, isSaved, offered) => {
    const phone = await missedTheThird();
    await phone.engine.rewards.saveStreak();
    phone.walkDays({ '2026-06-03': steps });
    await phone.relaunch('2026-06-04 09:00');
    await phone.relaunch('2026-06-05 09:00');
    expect([phone.day('2026-06-03').savedByStreakSaver, offer(phone)]).toEqual([isSaved, offered]);
  });

  test('like a boost, is refused before an ad plays if it could not be saved', async () => {
    const phone = await missedTheThird();
    const { rewards } = phone.engine;
    phone.ads.showRewarded = jest.fn();
    jest.spyOn(phone.storage, 'set').mockRejectedValue(new Error('Full'));
    expect([await rewards.saveStreak(), await rewards.boost()]).toEqual(['unsaved', 'unsaved']);
    expect(phone.ads.showRewarded).not.toHaveBeenCalled();
    expect([offer(phone), boostsLeft(phone.state.walker)]).toEqual([2, 2]);
  });

  test('is not offered after two missed days, or before yesterday is read', async () => {
    const phone = await missedTheThird();
    await phone.relaunch('2026-06-05 08:00');
    expect(offer(phone)).toBe(0);

    phone.walkDays({ '2026-06-05': 8000, '2026-06-06': 8000 });
    await phone.relaunch('2026-06-06 08:00');
    phone.sensors.fault = 'fail';
    await phone.relaunch('2026-06-07 08:00');
    expect([offer(phone), await phone.engine.rewards.saveStreak()]).toEqual([0, null]);
  });

  test.each(['skipped', 'failed'])('changes nothing when the ad is %s', async (result) => {
    const phone = await missedTheThird();
    const { walker } = phone.state;
    phone.ads.showRewarded = async () => result;
    expect([await phone.engine.rewards.saveStreak(), await phone.engine.rewards.boost()]).toEqual([
      result,
      result,
    ]);
    expect(phone.state.walker).toBe(walker);
  });

  test('saves the day fixed at the tap, and celebrations wait for the ad', async () => {
    const phone = await missedTheThird();
    phone.walkDays({ '2026-06-04': 8000 });
    await phone.relaunch('2026-06-04 23:59');
    phone.ads.showRewarded = async () => {
      await phone.waitUntil('2026-06-05 00:00');
      return phone.celebrating === null ? 'completed' : 'failed';
    };
    await phone.engine.rewards.saveStreak();
    expect([
      phone.day('2026-06-03').savedByStreakSaver,
      phone.game.streak,
      phone.celebrating,
    ]).toEqual([true, 3, 10]);
  });
});

test('the buttons wake within a minute of the connection, with the app open', async () => {
  const phone = new TestPhone();
  phone.ads.isOnline = async () => false;
  await phone.onboard();
  phone.ads.isOnline = async () => true;
  expect(phone.state.adsOnline).toBe(false);
  await phone.waitUntil('2026-06-01 08:01');
  expect(phone.state.adsOnline).toBe(true);
});

describe('an ad that does not answer', () => {
  let phone, finishAd, outcome;
  beforeEach(async () => {
    phone = await new TestPhone().onboard();
    phone.ads.showRewarded = () => new Promise((resolve) => (finishAd = resolve));
    outcome = 'playing';
    void phone.engine.rewards.boost().then((result) => (outcome = result));
    await settle();
  });

  test('fails after two minutes, and lets go of the boost and the celebrations', async () => {
    await phone.walk(500, 2 * MINUTE - 1);
    expect([outcome, phone.celebrating]).toEqual(['playing', null]);
    await phone.waitUntil('2026-06-01 08:02');
    expect([outcome, phone.celebrating]).toEqual(['failed', 2]);
    phone.ads.showRewarded = async () => 'completed';
    expect(await phone.engine.rewards.boost()).toBe('completed');
  });

  test('is waited for while it keeps the walker out of the app', async () => {
    phone.background();
    await runTimers(10 * MINUTE);
    await phone.open();
    finishAd('completed');
    await settle();
    expect([outcome, boostsLeft(phone.state.walker)]).toEqual(['completed', 1]);
  });
});

test('the shipped AdGate is offline', async () => {
  expect([await adGate.isOnline(), await adGate.showRewarded()]).toEqual([false, 'failed']);
});
