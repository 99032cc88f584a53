import type { DatedSteps } from '@/types/diary';
import { median } from '@/utils/numbers';

import { daysBetween } from '../time/calendar';

const WEEK = 7;
/** Few walk this far on most days, and most do in a week. */
const LONG_HIKE = 25_000;
const LIKELY_A_WEEK = 40_000;
const LIKELY_MANY_DAYS = 100_000;
/** A pattern that holds for so many rows is no accident. */
const LONG_RUN = 8;

/**
 * What each count stands for. Takes one for each date, in order. A walker's own sheet may list
 * only Sundays, whereas an app's report skips no day.
 */
export function spanOf(days: readonly DatedSteps[], isReport: boolean) {
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return 'day';
  if (daysBetween(first.date, last.date) < 3 * days.length) {
    const counts = days.map((day) => day.steps).filter(Boolean);
    const neverFalls = counts.every((steps, place) => steps >= (counts[place - 1] ?? 0));
    const isVast = counts.length >= LONG_RUN && counts.some((steps) => steps > LIKELY_MANY_DAYS);
    return neverFalls && isVast && counts[0] !== counts.at(-1) ? 'allSoFar' : 'day';
  }

  const gaps = days.slice(1).map((day, index) => daysBetween(days[index]?.date ?? '', day.date));
  if (median(gaps) < WEEK) return 'day';
  const weekGaps = gaps.filter((gap) => gap === WEEK).length;
  const isWeekly = weekGaps > 1 && weekGaps * 2 > gaps.length;
  const usual = median(days.map((day) => day.steps));
  if (usual > LIKELY_A_WEEK || (isWeekly && isReport)) return 'period';
  return usual > LONG_HIKE || (isWeekly && days.length >= LONG_RUN) ? 'unclear' : 'day';
}
