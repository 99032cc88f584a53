import { arcOf } from '@/components/home/ringShape';
import { BANDS } from '@/config/ranks';
import { ringOutcomeOf } from '@/game/days/ringOutcome';
import { figureParts } from '@/styles/scene/figure';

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
  [{ unreadSeconds: 3600 }, 'excused'],
  [{ stepsGuessedAway: 1000 }, 'excused'],
  [{ stepsGuessedAway: 1000, isClosed: false }, 'open'],
  [{ stepsGuessedAway: 1000, goalMet: true }, 'met'],
])('the small ring of a day with %j is %s', (day, outcome) => {
  expect(ringOutcomeOf({ isClosed: true, dailyGoal: 8000, steps: 7000, ...day }, false)).toBe(
    outcome,
  );
});
