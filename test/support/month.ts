import { writeInvite, writeResult } from '@/game/duels/codes';
import { MINUTE } from '@/game/time/calendar';

import { TestPhone, settle } from './TestPhone';
import onboardedIn1 from '../fixtures/format-1/first-day.json';
import { createMemoryStorage } from '../standins/memoryStorage';

const walker = (phone) => phone.state.walker;
const duel = (phone, index) => walker(phone).duels[index];
const on = (day, time) => `2026-06-${String(day).padStart(2, '0')} ${time}`;

const SETTINGS = { dailyGoal: 6000, strideCm: 75, weightKg: 81.5, units: 'metric' };

const enterResult = (index, role, steps) => [
  (phone) => phone.engine.duels.enter(writeResult({ ...duel(phone, index), role, steps })),
  (phone) => duel(phone, index).opponentSteps !== null,
];

const freeze = (index) => [
  (phone) => phone.engine.duels.freeze(duel(phone, index).id),
  (phone) => duel(phone, index).mySteps !== null,
];

const dismiss = [
  (phone) => phone.engine.celebrations.dismiss(phone.celebrating),
  (phone) => !phone.celebrating,
];

/** Each visit's time, then its actions, each with the way to see that it was saved. */
const VISITS = [
  [
    on(1, '08:00'),
    [
      (phone) => phone.engine.finishOnboarding(SETTINGS),
      (phone) => phone.state.phase === 'walking',
    ],
    [(phone) => phone.engine.reminders.setOn(true), (phone) => walker(phone).profile.remindersOn],
  ],
  [on(1, '10:29'), dismiss],
  [
    on(3, '09:45'),
    [(phone) => phone.engine.rewards.boost(), (phone) => walker(phone).progress.boosts.length > 0],
    [(phone) => phone.engine.duels.create('Zoë 🚶', 3), (phone) => duel(phone, 0)],
  ],
  [
    on(7, '08:00'),
    [(phone) => phone.engine.rewards.saveStreak(), (phone) => phone.game.streak === 5],
    enterResult(0, 'opponent', 100),
    freeze(0),
    dismiss,
  ],
  [
    on(12, '21:00'),
    [
      (phone) => phone.changeSettings({ dailyGoal: 9000, strideCm: 80 }),
      (phone) => phone.today.strideCm === 80,
    ],
    [
      (phone) =>
        phone.engine.duels.enter(
          writeInvite({ key: 9, startDate: '2026-06-11', days: 7, nickname: 'Mira' }),
        ),
      (phone) => duel(phone, 1),
    ],
  ],
  [on(18, '07:00'), freeze(1), enterResult(1, 'challenger', 500_000)],
  [
    on(23, '23:59'),
    [(phone) => phone.restore(phone.oldPhonesBackup), (phone) => phone.day('2026-03-01')],
    dismiss,
  ],
  [on(30, '22:00'), dismiss],
];

export async function oldPhonesBackup() {
  const phone = await new TestPhone('ios', '2026-03-01 08:00').onboard();
  phone.walkDays({ '2026-03-01': 7000, '2026-03-10': 21_000, '2026-03-25': 900 });
  for (const day of ['02', '14', '25']) await phone.relaunch(`2026-03-${day} 20:00`);
  const backup = await phone.backUp();
  phone.kill();
  return backup;
}

/**
 * Lives a month that uses every feature. On an iPhone it begins with a migration from format 1.
 * In each visit, the `call` to storage numbered `faultAt` either kills the app or fails. The app is
 * then relaunched at once, and an action that was not saved is done again.
 */
export async function liveAMonth(kind, backup, { call, faultAt = -1, fault = null }) {
  jest.clearAllTimers();
  const phone = Object.assign(new TestPhone(kind), { oldPhonesBackup: backup, callsByVisit: [] });
  phone.newId = () => `0a1b2c3d-0000-4000-8000-0${Date.now().toString(16)}`;
  phone.sensors.pointGrid = { length: 15 * MINUTE, offset: 0 };
  for (let day = 1; day <= 30; day++) {
    const from = phone.instant(on(day, '10:28'));
    phone.sensors.walks.push({
      from,
      to: from + 4 * MINUTE,
      steps: day === 6 ? 0 : 9000 + day * 100,
    });
  }

  if (kind === 'ios') phone.storage = createMemoryStorage(Object.entries(onboardedIn1));

  let struck;
  let hasStruck = false;
  const beginVisit = () => phone.callsByVisit.unshift(0);
  phone.storage.onCall = (kindOfCall) => {
    const isDead = hasStruck && fault === 'kill';
    const isDue = kindOfCall === call && phone.callsByVisit[0]++ === faultAt;
    if (!isDue && !isDead) return;
    hasStruck = true;
    struck();
    return fault === 'kill' ? new Promise(() => {}) : Promise.reject(new Error('Disk full'));
  };

  async function survive(work) {
    await Promise.race([new Promise((resolve) => (struck = resolve)), work()]);
    await settle();
    if (!hasStruck) return;
    phone.kill();
    hasStruck = false;
    await phone.open();
  }

  for (const [time, ...actions] of VISITS) {
    if (time === on(30, '22:00')) {
      for (const day of [27, 29]) {
        phone.kill();
        beginVisit();
        await survive(() => phone.wake(on(day, '12:00')));
      }
    }
    beginVisit();
    await survive(() => phone.relaunch(time));
    for (const [act, isSaved] of actions) {
      for (let tries = 0; tries < 2 && !isSaved(phone); tries++) await survive(() => act(phone));
    }
    for (let minute = 0; minute < 2; minute++) {
      await survive(() => jest.advanceTimersByTime(MINUTE));
      await survive(() => phone.sensors.deliver());
    }
  }
  phone.storage.onCall = undefined;
  await phone.relaunch();
  return phone;
}
