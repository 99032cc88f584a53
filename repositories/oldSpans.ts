import { ACTIVE_MINUTE_STEPS } from '@/game/counting/minutes';
import { totalOnly } from '@/game/counting/tally';
import { countOfSteps, totalOf } from '@/game/days/count';
import { HOUR, MOST_DATES_APART, dateAt, datesFrom, startOfDate } from '@/game/time/calendar';
import type { Day } from '@/types/day';
import type { StepPoint } from '@/types/ledger';
import type { DateKey, Instant } from '@/types/time';
import type { Cut } from '@/types/timeline';
import { clamp } from '@/utils/numbers';

/** Formats 1 and 2 kept what they had credited, and to which date, for the time still being read. */
export interface OldSpan extends StepPoint {
  date: DateKey;
  isBoosted: boolean;
}

/** The same bit of a span's flags in both formats. */
export const BOOSTED = 1;

const LONGEST_LAG = 3 * HOUR;

/**
 * Where the zone log can begin. That is early enough for the steps that history was holding back at
 * the last reading, but after the `misfiled` spans, whose steps this zone would put somewhere else.
 */
export const startOfLog = (
  spans: readonly OldSpan[],
  misfiled: readonly OldSpan[],
  readAt: Instant,
  zone: string,
) =>
  Math.max(
    startOfDate(dateAt(readAt - LONGEST_LAG, zone), zone),
    Math.min(readAt, spans[0]?.from ?? readAt),
    misfiled.findLast(({ steps }) => steps > 0)?.to ?? 0,
  );

/** What the days that the log begins on held from before it. The steps that follow add to that. */
export function cutsAt(at: Instant, zone: string, spans: readonly OldSpan[], days: readonly Day[]) {
  return datesFrom(dateAt(at, zone), MOST_DATES_APART + 1).flatMap<Cut>((date) => {
    const held = days.findLast((day) => day.date === date)?.counted;
    const since = spans
      .filter((span) => span.date === date && span.from >= at)
      .map(({ steps, isBoosted }) =>
        countOfSteps(steps, isBoosted, Math.floor(steps / ACTIVE_MINUTE_STEPS)),
      );
    const { steps, bonusXp, activeMinutes } = totalOf(since);
    if (!held || held.steps <= steps) return [];
    const counted = {
      steps: held.steps - steps,
      bonusXp: clamp(held.bonusXp - bonusXp, 0, held.steps - steps),
      activeMinutes: Math.max(0, held.activeMinutes - activeMinutes),
    };
    return { ...totalOnly(date), counted, at };
  });
}

/** Both formats stored 0 days for a phone that keeps no history. */
export const historyFrom = (days: number, answeredAt: Instant) =>
  days > 0 ? { days, answeredAt, finishedAt: 0, revision: 0 } : null;
