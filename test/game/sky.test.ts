import { placeChart } from '@/components/sky/chartLayout';
import { LABEL_MARGIN, placeLabels } from '@/components/sky/labelLayout';
import { sampleWalker } from '@/dev/samples/sampleWalker';
import { starsAt, xpOfStar } from '@/game/climb/levels';
import { CONSTELLATIONS, STARS_IN_THE_SKY, chartOf } from '@/game/sky/constellations';
import { constellationsAt, skyAt, starOf } from '@/game/sky/nightSky';
import { datesOfStars } from '@/game/sky/starDates';
import { withProgress } from '@/game/walker/walker';
import { waitFor } from '@/hooks/levels/estimates';
import { describeSky, ordinal } from '@/hooks/sky/skyWords';
import { storedValuesOf } from '@/repositories/collections';
import { celebratingConstellation } from '@/stores/celebrations';

import { createMemoryStorage } from '../standins/memoryStorage';
import { TestPhone, settle } from '../support/TestPhone';

const starsOf = (name) =>
  Object.fromEntries(
    chartOf(CONSTELLATIONS.find((each) => each.name === name)).stars.map((star) => [
      star.name,
      star,
    ]),
  );
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

describe('the table', () => {
  test('holds 88 constellations, and begins with the four smallest favourites', () => {
    expect([new Set(CONSTELLATIONS.map(({ name }) => name)).size, STARS_IN_THE_SKY]).toEqual([
      88, 767,
    ]);
    expect(CONSTELLATIONS.slice(0, 4).map(({ name, size }) => `${name} ${size}`)).toEqual([
      'Triangulum 3',
      'Crux 4',
      'Cassiopeia 5',
      'Lyra 6',
    ]);
  });

  test('makes every second one small', () => {
    expect(CONSTELLATIONS.filter(({ number, size }) => number % 2 === 0 && size > 9)).toEqual([]);
  });

  test('joins every star to another, and names none twice in a figure', () => {
    for (const constellation of CONSTELLATIONS) {
      const { stars, links } = chartOf(constellation);
      const names = stars.flatMap(({ name }) => name ?? []);
      expect([stars.length, new Set(links.flat()).size, new Set(names).size]).toEqual([
        constellation.size,
        constellation.size,
        names.length,
      ]);
    }
  });

  test('has north up and east on the left', () => {
    const { Betelgeuse, Rigel } = starsOf('Orion');
    expect([Betelgeuse.x < Rigel.x, Betelgeuse.y < Rigel.y]).toEqual([true, true]);
  });

  test.each([
    ['across ±180°', 'Ursa Major', ['Dubhe', 'Alkaid', 'Merak'], 25.7 / 5.37],
    ['at the pole', 'Ursa Minor', ['Kochab', 'Polaris', 'Pherkad'], 16.6 / 3.19],
  ])('keeps true proportions %s', (_, name, names, ratioOfDegrees) => {
    const [from, far, near] = names.map((star) => starsOf(name)[star]);
    expect(apart(from, far) / apart(from, near) / ratioOfDegrees).toBeCloseTo(1, 1);
  });
});

test.each([
  [0, 0, 'Triangulum, 0 of 3 stars lit'],
  [2, 0, 'Triangulum, 2 of 3 stars lit'],
  [3, 1, 'Crux, 0 of 4 stars lit'],
  [766, 87, 'Horologium, 5 of 6 stars lit'],
  [767, 88, 'All 88 constellations lit'],
  [5000, 88, 'All 88 constellations lit'],
])('%i stars finish %i', (stars, finished, words) => {
  expect([constellationsAt(stars), describeSky(stars)]).toEqual([finished, words]);
});

test('a star is real until the sky is full, and then goes on counting', () => {
  expect(starOf(11)).toMatchObject({
    name: 'Schedar',
    place: 4,
    constellation: { name: 'Cassiopeia' },
  });
  expect([starOf(767).place, starOf(768), skyAt(800).lit]).toEqual([6, null, 6]);
  expect([xpOfStar(800) - 1, xpOfStar(800)].map(starsAt)).toEqual([799, 800]);
});

test('ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 82, 88].map(ordinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 12th 13th 21st 82nd 88th',
  );
});

test.each([
  [280, 190, 1],
  [320, 240, 1.4],
  [390, 388, 1],
])(
  'in %i × %i at text size %d no label leaves its chart or covers anything',
  (width, height, fontScale) => {
    const touch = (a, b) =>
      Math.abs(a.x - b.x) < (a.width + (b.width ?? 0)) / 2 &&
      Math.abs(a.y - b.y) < (a.height + (b.height ?? 0)) / 2;
    const faulty = CONSTELLATIONS.filter((constellation) => {
      const chart = placeChart(constellation, { width, height }, LABEL_MARGIN);
      const labels = placeLabels(
        chart,
        chart.stars.map(() => '28 Sept'),
        fontScale,
      );
      const isAmiss = (label) =>
        Math.abs(label.x - width / 2) > (width - label.width) / 2 + 0.01 ||
        Math.abs(label.y - height / 2) > (height - label.height) / 2 + 0.01 ||
        [...labels, ...chart.stars].some((other) => other !== label && touch(label, other));
      return labels.length === 0 || labels.some(isAmiss);
    });
    expect(faulty.map(({ name }) => name)).toEqual([]);
  },
);

describe('celebrations', () => {
  /** Dismisses each one as it comes, and lists them. */
  async function celebrate(phone) {
    const { celebrations } = phone.engine;
    const [level, number] = [phone.celebrating, celebratingConstellation(phone.state)];
    if (!level && !number) return [];
    if (level) celebrations.dismiss(level);
    else celebrations.dismissConstellation(number);
    await settle();
    return [level ?? CONSTELLATIONS[number - 1].name, ...(await celebrate(phone))];
  }

  async function oneStepFromTriangulum() {
    const phone = await new TestPhone().onboard();
    phone.kill();
    for (const day of [1, 2, 3, 4, 5, 6]) {
      const [from, to] = ['09:00', '21:00'].map((time) => phone.instant(`2026-06-0${day} ${time}`));
      phone.sensors.walks.push({ from, to, steps: day === 6 ? 67_499 : 60_000 });
    }
    await phone.relaunch('2026-06-07 08:00');
    expect([phone.game.stars, await celebrate(phone)]).toEqual([2, [30]]);
    return phone;
  }

  async function withTwoYears(news) {
    const phone = new TestPhone();
    const { walker } = sampleWalker(730, { now: Date.now(), zone: phone.zone }, []);
    phone.storage = createMemoryStorage(storedValuesOf(withProgress(walker, news)));
    await phone.open();
    return phone;
  }

  test('the last star brings one, in place of a notice, and a kill does not lose it', async () => {
    const phone = await oneStepFromTriangulum();
    const starNotice = () =>
      phone.state.walker.progress.notices.find(({ kind }) => kind === 'star');
    expect(starNotice()).toEqual({ kind: 'star', stars: 2 });
    await phone.walk(20);
    await phone.relaunch();
    expect([await celebrate(phone), starNotice()]).toEqual([['Triangulum'], undefined]);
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
    phone.engine.celebrations.replay(4);
    await phone.walk(20);
    expect(await celebrate(phone)).toEqual([4, 'Triangulum']);
  });

  test.each([
    [30, ['Triangulum Australe']],
    [29, [30]],
  ])(
    'an upgrade with many stars and level %i celebrated brings one',
    async (celebratedLevel, shown) => {
      const phone = await withTwoYears({ celebratedLevel, celebratedConstellations: undefined });
      expect([phone.game.stars, await celebrate(phone)]).toEqual([130, shown]);
    },
  );

  test('a restore with many stars brings them all, and none', async () => {
    const backup = await (await withTwoYears({})).backUp();
    const phone = await new TestPhone().onboard();
    await phone.restore(backup);
    expect([phone.game.stars, await celebrate(phone), phone.state.walker.progress.notices]).toEqual(
      [130, [], []],
    );
  });
});

test.each([
  [1, 'about a day'],
  [2, 'about 2 days'],
  [20, 'about 20 days'],
  [21, 'about 3 weeks'],
  [89, 'about 13 weeks'],
  [90, 'about 3 months'],
  [729, 'about 24 months'],
  [730, 'about 2 years'],
])('a wait of %i days reads “%s”', async (days, words) => {
  expect(waitFor(days * 8000, (await new TestPhone().onboard()).state)).toBe(words);
});
