import { placeChart } from '@/components/sky/chartLayout';
import { LABEL_MARGIN, placeLabels } from '@/components/sky/labelLayout';
import { starsAt, xpOfStar } from '@/game/climb/levels';
import { CONSTELLATIONS, STARS_IN_THE_SKY, chartOf } from '@/game/sky/constellations';
import { constellationsAt, skyAt, starOf } from '@/game/sky/nightSky';
import { describeSky } from '@/hooks/sky/skyWords';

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
