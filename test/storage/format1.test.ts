import { outcomeOf } from '@/game/duels/duel';
import { storageProblemOf } from '@/stores/state';

import { killAtEachWrite, stepsAndStreak, testCountingGoesOn, upgradedFrom } from './upgrading';
import backup from '../fixtures/format-1/backup.json';
import phones from '../fixtures/format-1/phones.json';
import stored from '../fixtures/format-1/storage.json';
import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone } from '../support/TestPhone';

// Release 1.0.0 wrote these samples. Every later release must open them, so never edit them.

const FIRST_DUEL = { myNick: 'Zoë 🚶', startDate: '2026-06-03', days: 3, mySteps: 28_200 };

const WALKED_DAYS = backup.days.filter(({ steps }) => steps > 0).length;

function expectWholeWalker(phone) {
  const { walker, game } = phone.state;
  expect([
    storageProblemOf(phone.state),
    phone.celebrating,
    Object.keys(phone.stepsByDate).length,
  ]).toEqual([null, null, WALKED_DAYS]);
  expect(game).toMatchObject({
    level: 30,
    stars: 2,
    streak: 28,
    lifetime: {
      steps: 336_000,
      totalXp: 345_500,
      distanceCm: 26_111_000,
      bestDay: { date: '2026-03-10' },
    },
  });
  expect(walker).toMatchObject({
    profile: {
      dailyGoal: 9000,
      strideCm: 80,
      weightKg: 81.5,
      remindersOn: true,
      nickname: 'Zoë 🚶',
    },
    progress: {
      lastSaverUsedDate: '2026-06-07',
      boosts: [{ date: '2026-06-30' }],
    },
    today: { date: '2026-06-30', steps: 12_200, xpEarned: 12_400, activeMinutes: 6 },
    completions: { 'bronze-day': '2026-03-01', 'platinum-distance': '2026-06-20' },
    badges: { 'wins-1': '2026-06-05', 'streak-14': '2026-06-15' },
    duels: [FIRST_DUEL, { opponentNick: 'Mira' }],
  });
  expect([walker.completions, walker.badges].map((awards) => Object.keys(awards).length)).toEqual([
    9, 9,
  ]);
  expect(walker.duels.map(outcomeOf)).toEqual(['won', 'lost']);
  expect(phone.day('2026-03-01')).toMatchObject({ steps: 7000, strideCm: 70, activeMinutes: 60 });
  expect(phone.day('2026-06-06').savedByStreakSaver).toBe(true);
}

test('storage in format 1 opens whole', async () => {
  const phone = new TestPhone('ios', '2026-06-30 22:30');
  phone.storage = createMemoryStorage(Object.entries(stored));
  await phone.open();
  expectWholeWalker(phone);
});

test('a backup in format 1 restores whole', async () => {
  const phone = new TestPhone('android', '2026-06-30 22:30');
  await phone.open();
  await phone.restore(JSON.stringify(backup));
  expectWholeWalker(phone);
});

const upgraded = (now) => upgradedFrom({ now, storage: stored });

test('a kill at any write of the migration loses nothing', () =>
  killAtEachWrite({ now: '2026-06-30 22:30', storage: stored }, expectWholeWalker));

test('a change that format 1 left in its journal is finished', async () => {
  const phone = upgraded('2026-06-30 22:30');
  const key = 'cairnstep/duels';
  phone.storage.values.set(key, '{"format":1,"data":[]}');
  phone.storage.values.set(
    'cairnstep/journal',
    JSON.stringify({ format: 1, data: { [key]: stored[key] } }),
  );
  await phone.open();
  expectWholeWalker(phone);
});

test('the days that the phone remembers gain no step, and counting goes on', async () => {
  const phone = upgraded('2026-06-30 22:30');
  phone.walkDays({ '2026-06-29': 11_900 });
  const from = phone.instant('2026-06-30 10:28');
  phone.sensors.walks.push({ from, to: from + 240_000, steps: 12_000 });
  await phone.open();
  expectWholeWalker(phone);
  expect(phone.hours()).toEqual({ 10: 12_000, 22: 200 });
  await phone.walk(100);
  expect(phone.today).toMatchObject({ steps: 12_300, xpEarned: 12_600 });
});

test('Health fills the days that 1.0 lost, and does not add again what they held', async () => {
  const phone = upgraded('2026-06-30 22:30');
  const progress = stored['cairnstep/progress'].replace(
    '"first":"2026-03-02"',
    '"first":"2026-03-01"',
  );
  phone.storage.values.set('cairnstep/progress', progress);
  phone.walkDays({ '2026-03-01': 7500, '2026-03-04': 9000 });
  await phone.open();
  expect(phone.whyUnread('2026-03-04')).toBe('forgotten');
  await phone.engine.health.turnOn();
  expect(phone.stepsByDate).toMatchObject({ '03-01': 7500, '03-04': 9000 });
});

test('a changed figure in format 1’s archive is noticed', async () => {
  const phone = upgraded('2026-06-30 22:30');
  phone.storage.values.set('cairnstep/days', stored['cairnstep/days'].replace(',7000,', ',1000,'));
  await phone.open();
  expect(storageProblemOf(phone.state)).toBe('repaired');
});

testCountingGoesOn(phones);

test.each(['storage', 'backup'])(
  'a day cut short by a flight to Tokyo stays passed over in its %s',
  async (sample) => {
    const { storage, backup: file, ...rest } = phones.flownToTokyo;
    const phone = upgradedFrom({ ...rest, storage: sample === 'storage' ? storage : {} });
    await phone.open();
    if (sample === 'backup') await phone.restore(file);
    await phone.relaunch('2026-06-21 08:00');
    expect(stepsAndStreak(phone)).toEqual([19 * 9000, 19]);
  },
);

test('the days that its phone had not answered for when a backup was made are read', async () => {
  const phone = upgradedFrom({ ...phones.unanswered, storage: {} });
  await phone.open();
  await phone.restore(phones.unanswered.backup);
  expect(stepsAndStreak(phone)).toEqual([45_000, 4]);
});
