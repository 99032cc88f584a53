import { brokenInvariants } from '@/game/counting/invariants';
import { diaryIn } from '@/game/days/diary';
import { passOverOf } from '@/game/days/passOver';
import { EVERY_DATE } from '@/game/time/calendar';
import { currentOccasion } from '@/stores/celebrations';
import { storageProblemOf } from '@/stores/state';

import backup from '../fixtures/format-3/backup.json';
import stored from '../fixtures/format-3/storage.json';
import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone } from '../support/TestPhone';

// Release 1.2.0 wrote these two samples. Every later release must open them, so never edit them.

test.each(['storage', 'backup'])('the %s of format 3 opens whole', async (sample) => {
  const phone = new TestPhone('ios', '2026-07-14 09:30', 'America/New_York');
  if (sample === 'storage') phone.storage = createMemoryStorage(Object.entries(stored));
  await phone.open();
  if (sample === 'backup') await phone.restore(JSON.stringify(backup));

  const { walker, game } = phone.state;
  expect([storageProblemOf(phone.state), brokenInvariants(walker)]).toEqual([null, []]);
  expect(currentOccasion(phone.state)).toBeFalsy();
  expect(game).toMatchObject({ streak: 40, lifetime: { steps: 443_400, totalXp: 454_600 } });
  expect(walker).toMatchObject({
    profile: { dailyGoal: 12_000, weightKg: 79, nickname: 'Zoë', skin: 2 },
    today: { steps: 700, xpEarned: 1400, strideCm: 85, boostHours: [9] },
    badges: { 'wins-1': '2026-06-05', 'streak-30': '2026-07-01' },
    completions: { 'bronze-day': '2026-03-01' },
    duels: [{ mySteps: 28_200 }, { isRemoved: true }, { startDate: '2026-07-14', days: 7 }],
  });
  const dayOn = (date) => phone.day(`2026-${date}`);
  expect(['06-06', '06-20', '07-02', '07-13', '07-17'].map(dayOn)).toMatchObject([
    { savedByStreakSaver: true },
    { steps: 10_000, corrections: [{ hour: 10, steps: 1000 }] },
    { steps: 13_500, hasHealthSteps: true },
    { goalMet: true, dailyGoal: 12_000, startingGoal: 9000 },
    { steps: 300 },
  ]);
  expect(['07-04', '07-12'].map(dayOn).map(passOverOf)).toEqual(['unread', 'travel']);
  expect([phone.whyUnread('2026-07-04'), phone.hours('2026-07-02')[17]]).toEqual([
    'forgotten',
    4000,
  ]);
  expect(walker.timeline.zones.map(({ zone }) => zone)).toEqual([
    'Europe/Berlin',
    'America/New_York',
  ]);
  expect(diaryIn(walker, EVERY_DATE).map(({ steps }) => steps)).toEqual([7777, 8888, 4000]);
  expect(walker.ledger.health !== null).toBe(sample === 'storage');
});
