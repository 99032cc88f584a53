import { wasGoalUsual, type Recap } from '@/game/recap/recap';
import type { Point } from '@/game/sky/constellations';
import { seasonOn } from '@/game/trail/seasons';
import { SEASON_LOOKS } from '@/styles/recaps';
import type { Mark } from '@/styles/scene/drawing';
import type { Size } from '@/types/size';

import { sharesOf } from './shares';

/** The hub's radius, as a share of the wheel's. */
const HUB = 0.5;
/** Room around the wheel for the star on its best day. */
const MARGIN = 12;
const SHORTEST_SPOKE = 1.5;
/** Added to a colour for the few days that did not meet their goal. */
const FAINTER = '99';

const lineBetween = (...ends: Point[]) =>
  `M${ends.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

/** One spoke for each day, clockwise from the top, longer for more steps and in its season's colour. */
export function layOutWheel(recap: Recap, box: Size, region: string | null) {
  const { days, bestDay } = recap;
  const rim = Math.min(box.width - 2 * MARGIN, box.height) / 2 - MARGIN;
  const hub = rim * HUB;
  const lineWidth = (2 * Math.PI * hub * 1.02) / days.length;
  function pointAt(day: number, radius: number): Point {
    const angle = (2 * Math.PI * (day + 0.5)) / days.length;
    return {
      x: box.width / 2 + radius * Math.sin(angle),
      y: box.height / 2 - radius * Math.cos(angle),
    };
  }
  const spoke = (day: number, from: number, to: number) =>
    lineBetween(pointAt(day, from), pointAt(day, to));

  const shares = sharesOf(days);
  const spokes = days.map(({ date, goalMet }, day): Mark => {
    const colour = SEASON_LOOKS[seasonOn(date, region)].spoke;
    const length = Math.max(SHORTEST_SPOKE, (shares[day] ?? 0) * (rim - hub) * 0.96);
    const isBright = goalMet || !wasGoalUsual(recap);
    return [isBright ? colour : `${colour}${FAINTER}`, spoke(day, hub, hub + length), lineWidth];
  });
  const firsts = [...days.entries()].filter(([, { date }]) => date.endsWith('-01'));
  const best = days.findIndex(({ date }) => date === bestDay?.date);
  return {
    hub,
    spokes,
    ticks: firsts.map(([day]) => spoke(day - 0.5, hub * 0.87, hub * 0.95)).join(''),
    months: firsts.map(([day, { date }]) => ({ date, ...pointAt(day + 14.7, hub * 0.86) })),
    best: { spoke: spoke(best, hub, rim), tip: pointAt(best, rim) },
  };
}
