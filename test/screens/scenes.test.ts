import { arcOf } from '@/components/home/ringShape';
import { landmarksAt } from '@/components/scene/pieces';
import { sceneLayout } from '@/components/scene/sceneLayout';
import { BANDS, RANKS } from '@/config/ranks';
import { ringOutcomeOf } from '@/game/days/ringOutcome';
import { figureParts } from '@/styles/scene/figure';

test('each rank adds a landmark of its own to those of its band', () => {
  const scenes = RANKS.map(({ level }) => landmarksAt(level, sceneLayout(390, 200), '#FFFFFF'));
  expect(
    new Set(scenes.map(({ newest }) => newest.drawing[0][1] + newest.drawing[1][1])).size,
  ).toBe(30);
  expect(new Set(RANKS.map(({ landmark }) => landmark)).size).toBe(30);
  expect(scenes.map(({ passed }) => passed.length).join('')).toBe('01234'.repeat(6));
});

test('each band adds to the figure’s kit', () => {
  const marks = BANDS.map(
    (band) => figureParts(band, { skin: 0, jacket: 0 }).flatMap(({ drawing }) => drawing).length,
  );
  marks.slice(1).forEach((count, index) => expect(count).toBeGreaterThan(marks[index]));
});

test('a colour that this version lacks is drawn as the first', () => {
  expect(figureParts('River', { skin: 40, jacket: 40 })).toEqual(
    figureParts('River', { skin: 0, jacket: 0 }),
  );
});

test('a ring’s round ends stay apart until the goal is met', () => {
  const ring = { r: 45, strokeWidth: 9 };
  expect(arcOf(0.999, ring).strokeDashoffset).toBeGreaterThan(2 * ring.strokeWidth);
  expect(arcOf(1, ring).strokeDashoffset).toBe(0);
});

test.each([
  [{}, 'short'],
  [{ isDisrupted: true }, 'excused'],
  [{ isEstimated: true }, 'excused'],
  [{ isEstimated: true, isClosed: false }, 'open'],
  [{ isEstimated: true, goalMet: true }, 'met'],
])('the small ring of a day with %j is %s', (day, outcome) => {
  expect(ringOutcomeOf({ isClosed: true, ...day }, false)).toBe(outcome);
});
