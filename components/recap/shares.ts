import type { RecapDay } from '@/game/recap/recap';
import { median } from '@/utils/numbers';

const MOST_USUAL_DAYS = 2.2;

/** How large to draw each day, from 0 to 1. One marathon does not dwarf all the rest. */
export function sharesOf(days: readonly RecapDay[]) {
  const walked = days.flatMap(({ steps }) => steps || []);
  const usual = median(walked) || 1;
  const full = Math.min(Math.max(1, ...walked), usual * MOST_USUAL_DAYS);
  return days.map(({ steps }) => Math.min(1, steps / full));
}
