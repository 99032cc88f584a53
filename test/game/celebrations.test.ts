import { fitHeadline } from '@/components/celebration/headlineFit';
import { sampleWalker } from '@/dev/samples/sampleWalker';
import { CONSTELLATIONS } from '@/game/sky/constellations';
import { datesOfStars } from '@/game/sky/starDates';
import { withProgress } from '@/game/walker/walker';
import { storedValuesOf } from '@/repositories/collections';
import { currentOccasion } from '@/stores/celebrations';

import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone, settle } from '../support/TestPhone';

/** Dismisses each one as it comes, and lists them. */
async function celebrate(phone) {
  const occasion = currentOccasion(phone.state);
  if (!occasion) return [];
  phone.engine.celebrations.dismiss();
  await settle();
  return [Object.values(occasion).join(' '), ...(await celebrate(phone))];
}

/** A sample walker, last seen at `when` and not yet opened. */
function stored(days, news = {}, when = '2026-06-01 08:00') {
  const phone = new TestPhone('ios', when);
  const { walker } = sampleWalker(days, { now: Date.now(), zone: phone.zone }, []);
  phone.storage = createMemoryStorage(storedValuesOf(withProgress(walker, news)));
  return phone;
}

async function opened(...sample) {
  const phone = stored(...sample);
  await phone.open();
  return phone;
}

describe('the sky', () => {
  async function oneStepFromTriangulum() {
    const phone = await new TestPhone().onboard();
    phone.kill();
    for (const day of [1, 2, 3, 4, 5, 6]) {
      const [from, to] = ['09:00', '21:00'].map((time) => phone.instant(`2026-06-0${day} ${time}`));
      phone.sensors.walks.push({ from, to, steps: day === 6 ? 67_499 : 60_000 });
    }
    await phone.relaunch('2026-06-07 08:00');
    expect(await celebrate(phone)).toEqual(['level 30', 'star 2']);
    return phone;
  }

  test('a constellation stands in for its last star, and a kill does not lose it', async () => {
    const phone = await oneStepFromTriangulum();
    await phone.walk(20);
    await phone.relaunch();
    expect(await celebrate(phone)).toEqual(['constellation 1']);
    await phone.relaunch();
    expect(await celebrate(phone)).toEqual([]);
    expect(datesOfStars(phone.state.walker, CONSTELLATIONS[0], 3)).toEqual([
      '2026-06-05',
      '2026-06-06',
      '2026-06-07',
    ]);
  });

  test('one earned during a replay follows it', async () => {
    const phone = await oneStepFromTriangulum();
    phone.engine.celebrations.showAgain({ kind: 'level', level: 4 });
    await phone.walk(20);
    expect(await celebrate(phone)).toEqual(['level 4', 'constellation 1']);
  });

  test('a star notice that 1.1 left waiting opens as its celebration, once', async () => {
    const phone = await opened(87, { notices: [{ kind: 'star', stars: 11 }] });
    await phone.relaunch();
    expect([await celebrate(phone), phone.state.walker.progress.notices]).toEqual([
      ['star 11'],
      [],
    ]);
    await phone.relaunch();
    expect(await celebrate(phone)).toEqual([]);
  });

  test.each([
    [30, 'constellation 16'],
    [29, 'level 30'],
  ])('an upgrade with many stars and level %i celebrated brings one', async (level, shown) => {
    const news = {
      celebratedLevel: level,
      celebratedStars: 0,
      celebratedConstellations: undefined,
    };
    expect(await celebrate(await opened(730, news))).toEqual([shown]);
  });
});

describe('a month', () => {
  const LAST_DAY = '2026-06-30 08:00';

  test('follows the level and the star of the same absence, and outlives a kill', async () => {
    const phone = stored(23, {}, '2026-06-27 08:00');
    phone.walkDays(Object.fromEntries([27, 28, 29, 30].map((day) => [`2026-06-${day}`, 15_000])));
    await phone.wake('2026-07-01 03:00');
    await phone.relaunch('2026-07-01 08:00');
    await phone.relaunch();
    expect(await celebrate(phone)).toEqual(['level 30', 'star 1', 'recap 2026-06']);
    await phone.relaunch('2026-07-02 08:00');
    expect(await celebrate(phone)).toEqual([]);
  });

  test('that ends with the app on screen waits for the next opening', async () => {
    const phone = await opened(10, {}, '2026-06-30 23:58');
    await phone.waitUntil('2026-07-01 00:03');
    expect(await celebrate(phone)).toEqual([]);
    phone.background();
    await phone.open();
    expect(await celebrate(phone)).toEqual(['recap 2026-06']);
  });

  test('waits until its days are read', async () => {
    const phone = stored(10, {}, LAST_DAY);
    await phone.relaunch('2026-07-01 08:00');
    const unread = { ...phone.state, game: { ...phone.game, caughtUp: false } };
    expect([currentOccasion(unread), await celebrate(phone)]).toEqual([null, ['recap 2026-06']]);
  });

  test('that ended before an upgrade has none, and the next has', async () => {
    const late = stored(40, { recappedMonths: undefined }, LAST_DAY);
    await late.relaunch('2026-07-01 08:00');
    expect(await celebrate(late)).toEqual([]);
    late.kill();

    const early = stored(40, { recappedMonths: undefined }, LAST_DAY);
    await early.relaunch('2026-06-30 09:00');
    expect(await celebrate(early)).toEqual([]);
    await early.relaunch('2026-07-01 08:00');
    expect(await celebrate(early)).toEqual(['recap 2026-06']);
  });
});

test('a restore brings its stars and months, and no celebration of them', async () => {
  const old = await opened(730);
  const backup = await old.backUp();
  old.kill();
  const phone = await new TestPhone('ios', '2026-06-01 09:00').onboard();
  await phone.restore(backup);
  await phone.relaunch();
  const { notices } = phone.state.walker.progress;
  expect([phone.game.stars, await celebrate(phone), notices]).toEqual([130, [], []]);
});

test.each([
  ['Lyra', 80],
  ['Triangulum Australe', 36],
  ['みなみのさんかく座', 49],
])('the headline %s is set at %i to fit 280 points', (name, size) => {
  expect(fitHeadline(name, 80, 280)).toBe(size);
});
