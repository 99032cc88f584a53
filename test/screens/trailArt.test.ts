import { movePath } from '@/components/scene/movePath';
import { sceneryShapes } from '@/components/scene/pieces';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { mergeApart } from '@/components/scene/shapes';
import { horizonShapes, skySideShapes } from '@/components/scene/skyShapes';
import { stillScene } from '@/components/scene/stillScene';
import { cairnShapes } from '@/components/stones/cairnLayout';
import { LAND_IDS, SEASONS } from '@/config/lands';
import { RANKS } from '@/config/ranks';
import { waymarksOfStage } from '@/game/trail/places';
import { artOf } from '@/styles/scene/lands';
import { indices } from '@/utils/numbers';

const LAYOUT = sceneLayout(390, 200);

test('every place has four different seasons, each in few and sound paths', () => {
  const scenes = indices(13)
    .flatMap(waymarksOfStage)
    .flatMap(({ place }) =>
      SEASONS.map((season) => sceneryShapes({ place, season, scheme: 'dark' }, LAYOUT)),
    );
  const texts = new Set(scenes.map((shapes) => JSON.stringify(shapes)));
  // Sixty places, and four more on the way down from the summit.
  expect(texts.size).toBe(64 * 4);
  expect([...texts].filter((text) => /NaN|undefined/.test(text)).length).toBe(0);
  expect(Math.max(...scenes.map((shapes) => shapes.length))).toBeLessThanOrEqual(48);
});

test('a cairn of any height is few paths', () => {
  expect(Math.max(...RANKS.map(({ level }) => cairnShapes(level).length))).toBeLessThanOrEqual(36);
});

test('each land has its own animal, which is drawn only as company', () => {
  expect(new Set(LAND_IDS.map((land) => JSON.stringify(artOf(land).animal))).size).toBe(12);
  const scene = { xp: 270_000, season: 'summer', scheme: 'light', look: { skin: 0, jacket: 0 } };
  const pathsOf = (hasCompany) => stillScene({ ...scene, hasCompany }, LAYOUT).map(({ d }) => d);
  const alone = pathsOf(false);
  expect(pathsOf(true).filter((path) => !alone.includes(path))).toEqual(
    artOf('Coast').animal.map(([, path]) => path),
  );
});

test('each of the latest seven finished constellations stands in the sky, by night alone', () => {
  const skyOf = (phase, finished) => {
    const view = { phase, scheme: 'dark', finished };
    return JSON.stringify([horizonShapes(view, LAYOUT), skySideShapes(view)]);
  };
  const marks = indices(8).map((finished) => skyOf('night', finished).split('M').length);
  marks.slice(1).forEach((count, index) => expect(count).toBeGreaterThan(marks[index]));
  expect(indices(89).filter((finished) => skyOf('night', finished).includes('NaN'))).toEqual([]);
  expect(skyOf('dusk', 7)).toBe(skyOf('dusk', 0));
});

test('a moved path shifts its absolute points, and only scales its lengths', () => {
  expect(movePath('M1 2h3V-.5l1 1a2 3 0 1 1 4 0A1 1 0 0 1 5 5Z', [10, 100, 2])).toBe(
    'M12 104h6V99l2 2a4 6 0 1 1 8 0A2 2 0 0 1 20 110Z',
  );
});

test('merging joins like shapes, and keeps the order of each thing', () => {
  const thing = (name, ...fills) => fills.map((fill, index) => ({ fill, d: name + index }));
  const merged = mergeApart([thing('a', 'red', 'blue', 'red'), thing('b', 'blue', 'red', 'gold')]);
  const order = merged.map(({ d }) => d).join('');
  expect([order.match(/a./g).join(''), order.match(/b./g).join('')]).toEqual(['a0a1a2', 'b0b1b2']);
  expect(merged.map(({ fill }) => fill)).toEqual(['red', 'blue', 'red', 'gold']);
});
