import { LAND_IDS } from '@/config/lands';
import { RANKS } from '@/config/ranks';
import { xpOfStar } from '@/game/climb/levels';
import { shiftDate } from '@/game/time/calendar';
import {
  landOfStage,
  nextStopAt,
  nextWaymarkAt,
  placeAt,
  waymarksReachedAt,
} from '@/game/trail/places';
import { seasonOn } from '@/game/trail/seasons';
import { describeLandmark, describeScene } from '@/hooks/scene/sceneWords';
import { describeWayOn } from '@/hooks/scene/stopWords';
import { indices } from '@/utils/numbers';

const FIRSTS = indices(12).map((month) => `2027-${String(month + 1).padStart(2, '0')}-01`);

test('each rank adds a landmark to those of its band', () => {
  const places = RANKS.map(({ xpRequired }) => placeAt(xpRequired));
  expect(places.map(({ land }) => land)).toEqual(RANKS.map(({ band }) => band));
  expect(places.map(({ passed }) => passed.length).join('')).toBe('01234'.repeat(6));
});

test('the walker comes down from the summit, crosses the new lands, and then goes round all twelve', () => {
  const firstRound = ['Summit', 'Coast', 'Vineyards', 'Lakes', 'Jungle', 'Volcano', 'Tundra'];
  expect(indices(31).map(landOfStage)).toEqual([...firstRound, ...LAND_IDS, ...LAND_IDS]);
  expect(placeAt(xpOfStar(1) - 1)).toEqual({ land: 'Summit', newest: 0, passed: [4, 3, 2, 1] });
});

test('past the top, exactly each 10,000 XP brings a landmark, and twelve stars bring all sixty', () => {
  const waymarks = indices(60).map((index) => 217_500 + index * 10_000);
  for (const xp of waymarks) {
    expect(placeAt(xp + 9999)).toBe(placeAt(xp));
    expect([nextStopAt(xp), nextStopAt(xp + 9999)]).toEqual([xp + 10_000, xp + 10_000]);
  }
  expect(new Set(waymarks.map((xp) => describeLandmark(placeAt(xp)))).size).toBe(60);
  expect([nextWaymarkAt(217_499), nextWaymarkAt(257_500)]).toEqual([undefined, undefined]);
});

test('every stage starts at its first waymark, the one from the top too', () => {
  const xps = [217_499, 217_500, 227_499, 227_500, 267_499, 267_500];
  expect(xps.map(waymarksReachedAt)).toEqual([0, 1, 1, 2, 5, 1]);
});

test.each(['DE', 'AU'])(
  'in %s, each of ten years at 8,000 steps a day has 200 pairs of landmark and season, from any start',
  (region) => {
    const dates = indices(11 * 365).map((day) => shiftDate('2027-01-01', day));
    const seasons = dates.map((date) => seasonOn(date, region));
    const landmarks = indices(10 * 365).map((day) => describeLandmark(placeAt((day + 1) * 8000)));
    const counts = indices(52).flatMap((week) => {
      const pairs = landmarks.map((landmark, day) => landmark + seasons[week * 7 + day]);
      return indices(10).map((year) => new Set(pairs.slice(year * 365, (year + 1) * 365)).size);
    });
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(200);
  },
);

test.each([
  [['GB', 'US', 'JP', 'CO', null], 'wi wi sp sp sp su su su au au au wi'],
  [['AU', 'NZ', 'BR', 'ZA', 'CL'], 'su su au au au wi wi wi sp sp sp su'],
])('the months of %j are %s', (regions, seasons) => {
  for (const region of regions) {
    expect(FIRSTS.map((date) => seasonOn(date, region).slice(0, 2)).join(' ')).toBe(seasons);
  }
});

test.each([
  [100, '400 XP to Saunterer'],
  [217_499, '1 XP to Cairn Keeper'],
  [217_500, '10,000 XP to Eagle’s pass'],
  [260_000, '7,500 XP to Mothallah'],
  [291_200, '6,300 XP to Harbour'],
  [xpOfStar(2000) - 5, '5 XP to the next star'],
])('at %i XP the bar reads “%s”', (xp, words) => {
  expect(describeWayOn(nextStopAt(xp), nextStopAt(xp) - xp)).toBe(words);
});

test('the scene’s label names all that is in it, and the animal only when it is out', () => {
  const position = { level: 30, stars: 13, place: placeAt(xpOfStar(13) + 20_000) };
  const sky = { phase: 'night', finished: 3 };
  expect(describeScene({ ...position, hasCompany: true }, 'autumn', sky)).toMatch(
    /^Coast, autumn. Newest landmark: a lighthouse. A puffin walks with you. Your cairn of 30 stones. .* 3 finished constellations are in the night sky$/,
  );
  expect(describeScene(position, 'autumn', { ...sky, phase: 'day' })).not.toMatch(
    /puffin|finished/,
  );
});
