import type { RecapDay } from '@/game/recap/recap';

const MOST_USUAL_DAYS = 2.2;

/** How large to draw each day, from 0 to 1. One marathon does not dwarf all the rest. */
export function sharesOf(days: readonly RecapDay[]) {
  const walked = days.flatMap(({ steps }) => steps || []).sort((a, b) => a - b);
  const usual = walked[Math.floor(walked.length / 2)] ?? 1;
  const full = Math.min(walked.at(-1) ?? 1, usual * MOST_USUAL_DAYS);
  return days.map(({ steps }) => Math.min(1, steps / full));
}
