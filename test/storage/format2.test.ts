import { diaryIn } from '@/game/days/diary';
import { EVERY_DATE } from '@/game/time/calendar';
import { storageProblemOf } from '@/stores/state';

import backup from '../fixtures/format-2/backup.json';
import stored from '../fixtures/format-2/storage.json';
import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone } from '../support/TestPhone';

// Release 1.1.0 wrote these two samples. Every later release must open them, so never edit them.

test.each(['storage', 'backup'])('the %s of format 2 opens whole', async (sample) => {
  const phone = new TestPhone('ios', '2026-06-30 22:30');
  if (sample === 'storage') phone.storage = createMemoryStorage(Object.entries(stored));
  await phone.open();
  if (sample === 'backup') await phone.restore(JSON.stringify(backup));

  const { walker, game } = phone.state;
  expect([storageProblemOf(phone.state), phone.celebrating]).toEqual([null, null]);
  expect(game).toMatchObject({
    stars: 2,
    streak: 28,
    lifetime: { steps: 335_000, totalXp: 345_500 },
  });
  expect(walker).toMatchObject({
    profile: { dailyGoal: 9000, weightKg: 81.5, nickname: 'Zoë 🚶', skin: 2, jacket: 1 },
    progress: {
      lastSaverUsedDate: '2026-06-07',
      winningDays: { 'bronze-goals': { first: '2026-06-01' } },
    },
    today: { steps: 12_200, xpEarned: 12_400, activeMinutes: 6, boostHours: [22] },
    badges: { 'wins-1': '2026-06-05' },
    completions: { 'bronze-day': '2026-03-01' },
    duels: [{ mySteps: 28_200 }, { opponentNick: 'Mira', isRemoved: true }],
  });
  expect(['03', '06', '10', '11', '20'].map((day) => phone.day(`2026-06-${day}`))).toMatchObject([
    { steps: 9300, xpEarned: 18_600 },
    { savedByStreakSaver: true },
    { isEstimated: true },
    { excuse: 'earlierRelease', hasForeignHours: true, hasHealthSteps: false },
    { steps: 10_000, xpEarned: 11_000, corrections: [{ hour: 10, steps: 1000 }] },
  ]);
  expect([phone.hours('2026-03-10'), phone.hours()]).toEqual([
    { 10: 21_000 },
    { 10: 12_000, 22: 200 },
  ]);
  expect([phone.whyUnread('2026-03-04'), phone.whyUnread('2026-05-01')]).toEqual([
    'forgotten',
    'betweenPhones',
  ]);
  expect(diaryIn(walker, EVERY_DATE).map(({ steps }) => steps)).toEqual([6543, 100, 4000]);
});
