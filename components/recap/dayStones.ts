import { pathOf } from '@/components/stones/stoneLayers';
import { BEST_DAY, type SeasonLook } from '@/styles/recaps';
import { sparkles, type Drawing, type Mark } from '@/styles/scene/drawing';
import type { Point } from '@/styles/stoneCuts';

import type { DayStone } from './trailLayout';

const TABLE = 0.55;
const EDGE_WIDTH = 2.4;

/** A step-cut stone in its place, lit from the upper left. A day of rest has none. */
export function cutDayStone({ x, y, radius, kind }: DayStone, look: SeasonLook): Drawing {
  if (kind === 'rest') return [];
  const [edge, shadow, middle, light, table] = kind === 'best' ? BEST_DAY : look[kind];
  const { outline } = look;
  const placed = (size: number, corners = outline) =>
    corners.map(([across, down]): Point => [x + across * radius * size, y + down * radius * size]);
  const facets = outline.map((from, index): Mark => {
    const to = outline[(index + 1) % outline.length] ?? from;
    const away = 0.3 * (from[0] + to[0]) + 0.4 * (from[1] + to[1]);
    const paint = Math.abs(away) < 0.35 ? middle : away > 0 ? shadow : light;
    return [paint, pathOf([...placed(1, [from, to]), ...placed(TABLE, [to, from])])];
  });
  const glint: Mark = ['white', sparkles(`${x - radius * 0.4},${y - radius * 0.4},${radius / 3}`)];
  return [
    [edge, pathOf(placed(1)), EDGE_WIDTH],
    ...facets,
    [table, pathOf(placed(TABLE + 0.02))],
    ...(kind === 'walked' ? [] : [glint]),
  ];
}
