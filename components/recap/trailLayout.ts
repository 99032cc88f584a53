import type { Recap } from '@/game/recap/recap';
import type { Point } from '@/game/sky/constellations';
import type { Size } from '@/types/size';
import { indices } from '@/utils/numbers';

import { sharesOf } from './shares';

const MOST_DAYS_ON_THREE_LEGS = 18;
/** Of the height from one leg of the trail to the next, the part that is climbed along the leg. */
const SLOPE = 0.16;
const LABEL_ROOM = 12;

export interface DayStone extends Point {
  dayOfMonth: number;
  radius: number;
  kind: 'best' | 'met' | 'walked' | 'rest';
}

export interface TrailLayout extends Size {
  path: string;
  /** The radius of a stone for a long day, which the rest is drawn in proportion to. */
  unit: number;
  stones: DayStone[];
  /** Transforms that each put a small drawing in a free place between the legs. */
  scatter: string[];
}

/** A switchback from the bottom left of a box to its top. */
function switchback({ width, height }: Size, legs: number) {
  const rise = Math.min((height - LABEL_ROOM) / (legs + SLOPE), width / 4.4);
  const bend = (rise * (1 - SLOPE)) / 2;
  const leg = width * 0.82 - 2 * bend;
  const lap = leg + Math.PI * bend;
  const foot = (height + rise * (legs - 1 + SLOPE)) / 2 - rise * 0.06;

  function pointAt(way: number): Point {
    const laps = Math.min(legs - 1, Math.floor(way / lap));
    const along = Math.min(leg, way - laps * lap);
    const turn = (way - laps * lap - along) / bend;
    return {
      x: width / 2 + (-1) ** laps * (along - leg / 2 + bend * Math.sin(turn)),
      y: foot - rise * (laps + (SLOPE * along) / leg) - bend * (1 - Math.cos(turn)),
    };
  }
  return { pointAt, rise, lap, leg, length: (legs - 1) * lap + leg };
}

function kindOf({ date, steps, goalMet }: Recap['days'][number], { bestDay }: Recap) {
  if (date === bestDay?.date) return 'best';
  if (goalMet) return 'met';
  return steps > 0 ? 'walked' : 'rest';
}

/** One stone for each day, larger for more steps. A walker's first trail starts on their first day. */
export function layOutTrail(recap: Recap, box: Size): TrailLayout {
  const skipped = recap.standing === 'first' ? recap.days.findIndex(({ steps }) => steps > 0) : 0;
  const days = recap.days.slice(skipped);
  const legs = days.length > MOST_DAYS_ON_THREE_LEGS ? 4 : 3;
  const { pointAt, rise, lap, leg, length } = switchback(box, legs);
  const best = days.findIndex((day) => kindOf(day, recap) === 'best');
  // The best day's stone is the largest by far, and has a quarter of a pace more on each side.
  const pacesTo = (index: number) => index + (Math.sign(index - best) + Math.sign(best)) / 4;
  const pace = length / pacesTo(days.length - 1);
  const unit = Math.min(pace * 0.47, rise * 0.3);
  const shares = sharesOf(days);

  const stones = days.map((day, index): DayStone => {
    const kind = kindOf(day, recap);
    const radius = unit * (kind === 'best' ? 1.3 : 0.38 + 0.62 * (shares[index] ?? 0));
    return { ...pointAt(pacesTo(index) * pace), dayOfMonth: skipped + index + 1, kind, radius };
  });
  const verges = indices(legs - 1).flatMap((laps) =>
    [-0.16, 0.34].map((part) => {
      const { x, y } = pointAt(laps * lap + 1);
      return { x: x + (-1) ** laps * part * leg, y: y - rise * (0.5 + SLOPE / 2) };
    }),
  );
  const scatter = verges
    .filter(({ x, y }) => stones.every((at) => Math.hypot(at.x - x, at.y - y) > at.radius * 2.1))
    .map(({ x, y }, index) => {
      const [turn, size] = [((index * 37) % 80) - 40, unit / (index % 2 ? 27 : 19)];
      return `translate(${x} ${y}) rotate(${turn}) scale(${size})`;
    });
  const points = indices(121).map((step) => pointAt((step / 120) * length));
  const path = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return { ...box, path, unit, stones, scatter };
}
