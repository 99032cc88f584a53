import type { Recap } from '@/game/recap/recap';
import type { Point } from '@/game/sky/constellations';
import type { Size } from '@/hooks/common/useMeasure';
import { indices } from '@/utils/numbers';

import { sharesOf } from './shares';

const LEGS = 4;
/** Of the height from one leg of the trail to the next, the part that is climbed along the leg. */
const SLOPE = 0.16;
const LABEL_ROOM = 12;

export interface DayStone extends Point {
  radius: number;
  kind: 'best' | 'met' | 'walked' | 'rest';
}

export interface TrailLayout extends Size {
  path: string;
  /** The length of trail that a usual day has. */
  pace: number;
  stones: DayStone[];
  /** Transforms that each put a small drawing in a free place between the legs. */
  scatter: string[];
}

/** A switchback from the bottom left of a box to its top. */
function switchback({ width, height }: Size) {
  const rise = Math.min((height - LABEL_ROOM) / (LEGS + SLOPE), width / 4.4);
  const bend = (rise * (1 - SLOPE)) / 2;
  const leg = width * 0.82 - 2 * bend;
  const lap = leg + Math.PI * bend;
  const foot = (height + rise * (LEGS - 1 + SLOPE)) / 2 - rise * 0.06;

  function pointAt(way: number): Point {
    const laps = Math.min(LEGS - 1, Math.floor(way / lap));
    const along = Math.min(leg, way - laps * lap);
    const turn = (way - laps * lap - along) / bend;
    return {
      x: width / 2 + (-1) ** laps * (along - leg / 2 + bend * Math.sin(turn)),
      y: foot - rise * (laps + (SLOPE * along) / leg) - bend * (1 - Math.cos(turn)),
    };
  }
  return { pointAt, rise, lap, leg, length: (LEGS - 1) * lap + leg };
}

function kindOf({ date, steps, goalMet }: Recap['days'][number], { bestDay }: Recap) {
  if (date === bestDay?.date) return 'best';
  if (goalMet) return 'met';
  return steps > 0 ? 'walked' : 'rest';
}

/** One stone for each day, larger for more steps. */
export function layOutTrail(recap: Recap, box: Size): TrailLayout {
  const { pointAt, rise, lap, leg, length } = switchback(box);
  const best = recap.days.findIndex((day) => kindOf(day, recap) === 'best');
  // The best day's stone is the largest by far, and has a quarter of a pace more on each side.
  const pacesTo = (index: number) => index + (Math.sign(index - best) + Math.sign(best)) / 4;
  const pace = length / pacesTo(recap.days.length - 1);
  const largest = Math.min(pace * 0.47, rise * 0.3);
  const shares = sharesOf(recap.days);

  const stones = recap.days.map((day, index): DayStone => {
    const kind = kindOf(day, recap);
    const size = kind === 'best' ? 1.32 : 0.38 + 0.62 * (shares[index] ?? 0);
    return { ...pointAt(pacesTo(index) * pace), kind, radius: largest * size };
  });
  const verges = indices(LEGS - 1).flatMap((laps) =>
    [-0.16, 0.34].map((part) => {
      const { x, y } = pointAt(laps * lap + 1);
      return { x: x + (-1) ** laps * part * leg, y: y - rise * (0.5 + SLOPE / 2) };
    }),
  );
  const scatter = verges
    .filter(({ x, y }) => stones.every((at) => Math.hypot(at.x - x, at.y - y) > at.radius * 2.1))
    .map(({ x, y }, index) => {
      const [turn, size] = [((index * 37) % 80) - 40, pace / (index % 2 ? 60 : 42)];
      return `translate(${x} ${y}) rotate(${turn}) scale(${size})`;
    });
  const points = indices(121).map((step) => pointAt((step / 120) * length));
  const path = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return { ...box, path, pace, stones, scatter };
}
