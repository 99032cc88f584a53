import { diaryIn } from '@/game/days/diary';
import { DAY, EVERY_DATE } from '@/game/time/calendar';
import { countingNewsOf } from '@/stores/countingNews';
import { storageProblemOf } from '@/stores/state';

import { killAtEachWrite, stepsAndStreak, testCountingGoesOn, upgradedFrom } from './upgrading';
import backup from '../fixtures/format-2/backup.json';
import phones from '../fixtures/format-2/phones.json';
import stored from '../fixtures/format-2/storage.json';
import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone } from '../support/TestPhone';

// Release 1.1.0 wrote these samples. Every later release must open them, so never edit them.

function expectWholeWalker(phone) {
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
}

test.each(['storage', 'backup'])('the %s of format 2 opens whole', async (sample) => {
  const phone = new TestPhone('ios', '2026-06-30 22:30');
  if (sample === 'storage') phone.storage = createMemoryStorage(Object.entries(stored));
  await phone.open();
  if (sample === 'backup') await phone.restore(JSON.stringify(backup));
  expectWholeWalker(phone);
});

test('a kill at any write of the migration loses nothing', () =>
  killAtEachWrite({ now: '2026-06-30 22:30', storage: stored }, expectWholeWalker));

testCountingGoesOn(phones);

test('a counter goes on from its last reading and the steps seen live since', async () => {
  const phone = upgradedFrom(phones.counter);
  await phone.walk(1000);
  await phone.open();
  expect(stepsAndStreak(phone)).toEqual([27_200 + 1000, 2]);
});

test('a flight that had yet to be read gets its steps, and ends no streak', async () => {
  const phone = upgradedFrom(phones.flightUnread);
  await phone.open();
  expect(stepsAndStreak(phone)).toEqual([29_000, 3]);
});

test.each([
  ['a week behind and in doubt', phones.clockInDoubt, 7 * DAY, 27_300],
  ['a month ahead, past a day not yet read', phones.clockAhead, -30 * DAY, 27_000],
])('a clock that was %s costs nothing once it is put right', async (_, sample, change, steps) => {
  const phone = upgradedFrom(sample);
  await phone.open();
  phone.kill();
  phone.setClock(change);
  await phone.open();
  await phone.walk(100);
  await phone.relaunch('2026-06-04 12:00');
  expect(stepsAndStreak(phone)).toEqual([steps + 100, 3]);
});

test('the earlier steps that were kept unasked are erased, and can still be accepted', async () => {
  const keptOf = ({ storage }) =>
    ['7123', '4321'].filter((steps) => [...storage.values.values()].join().includes(`,${steps}`));
  const phone = upgradedFrom(phones.earlierStepsUnasked);
  expect(keptOf(phone)).toEqual(['7123', '4321']);
  await killAtEachWrite(phones.earlierStepsUnasked, (opened) => {
    expect([keptOf(opened), opened.today.steps]).toEqual([[], 10]);
    expect(opened.state.earlier).toEqual({
      morning: 4321,
      days: [{ date: '2026-05-30', steps: 7123 }],
    });
  });
});

test('a walker who had allowed Health is offered its switch once, and no other is', async () => {
  const phone = upgradedFrom(phones.flownWest);
  await phone.open();
  expect(countingNewsOf(phone.state)).toBeNull();

  phone.health.timesAsked = 1;
  await phone.relaunch();
  expect([countingNewsOf(phone.state), phone.health.queries]).toEqual(['health', 0]);
  await phone.engine.health.dismissOffer();
  await phone.relaunch();
  expect(countingNewsOf(phone.state)).toBeNull();
});
