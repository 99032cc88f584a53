import {
  CHALLENGES,
  COMPLETIONS_TO_UNLOCK,
  TIERS,
  type Challenge,
  type Tier,
} from '@/config/challenges';
import type { DayRecord } from '@/types/day';
import type { DateKey, DateRange } from '@/types/time';
import type { Awards, WinningDays } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { award, awardDistanceCmOf } from './awards';
import { isPassedOver } from '../days/passOver';
import { daysBetween, shiftDate } from '../time/calendar';

/** One window of a challenge, and how far the walker has come in it. */
export interface Attempt extends DateRange {
  progress: number;
}

export interface Circuit {
  completions: Awards;
  attempts: Record<string, Attempt>;
  /** Only of those completed on the days judged. */
  winningDays: WinningDays;
}

export const challengesIn = (tier: Tier) =>
  CHALLENGES.filter((challenge) => challenge.tier === tier);

/** The date on which each unlocked tier started. */
export const tierStarts = memoizeLast((completions: Awards, firstDate: DateKey) => {
  const starts: Partial<Record<Tier, DateKey>> = {};
  let start: DateKey | undefined = firstDate;
  for (const tier of TIERS) {
    starts[tier] = start;
    const dates = challengesIn(tier).flatMap(({ id }) => completions[id] ?? []);
    start = dates.sort()[COMPLETIONS_TO_UNLOCK - 1];
  }
  return starts;
});

/** The highest tier that would still be locked without the completions of `ids`. */
export const tierOpenedBy = (ids: readonly string[], completions: Awards) =>
  TIERS.findLast((_, index) => {
    const done = CHALLENGES.filter(({ id, tier }) => tier === TIERS[index - 1] && completions[id]);
    const earlier = done.filter(({ id }) => !ids.includes(id));
    return earlier.length < COMPLETIONS_TO_UNLOCK && done.length >= COMPLETIONS_TO_UNLOCK;
  });

export const isInARow = ({ type, target, windowDays }: Challenge) =>
  type === 'consistency' && target === windowDays;

/** A lowered goal may be a slip of the thumb, so it wins nothing before midnight. */
const hasMetForGood = (day: DayRecord) =>
  day.goalMet && (day.isClosed || day.steps >= day.startingGoal);

export function contributionOf({ type }: Challenge, day: DayRecord) {
  if (type === 'consistency') return Number(hasMetForGood(day));
  return type === 'distance' ? awardDistanceCmOf(day) : day.steps;
}

/** Of the back-to-back windows that run from `start`, the one that holds `date`. */
function windowAround({ windowDays }: Challenge, start: DateKey, date: DateKey): Attempt {
  if (windowDays === 1) return { first: date, last: date, progress: 0 };
  const first = shiftDate(date, -(daysBetween(start, date) % windowDays));
  return { first, last: shiftDate(first, windowDays - 1), progress: 0 };
}

function attemptAfter(
  challenge: Challenge,
  earlier: Attempt | undefined,
  tierStart: DateKey,
  day: DayRecord,
  followsOn: boolean,
): Attempt {
  const inARow = isInARow(challenge);
  const goesOn = earlier && day.date <= earlier.last && (followsOn || !inARow);
  const attempt = goesOn
    ? earlier
    : windowAround(challenge, inARow ? day.date : tierStart, day.date);
  if (inARow && day.isClosed && !day.goalMet) {
    return { ...attempt, last: isPassedOver(day) ? shiftDate(attempt.last, 1) : day.date };
  }
  return { ...attempt, progress: attempt.progress + contributionOf(challenge, day) };
}

/** Adds the next day. `followsOn` says that no date was skipped before it. */
export function circuitAfter(
  circuit: Circuit,
  firstDate: DateKey,
  day: DayRecord,
  followsOn: boolean,
): Circuit {
  let { completions, winningDays } = circuit;
  const attempts: Circuit['attempts'] = {};
  // Tiers come in order, so a day that unlocks a tier goes on to count for it.
  for (const challenge of CHALLENGES) {
    const { id, tier, target } = challenge;
    if ((completions[id] ?? day.date) < day.date) continue;
    const start = tierStarts(completions, firstDate)[tier];
    if (start === undefined || start > day.date) break;
    const attempt = attemptAfter(challenge, circuit.attempts[id], start, day, followsOn);
    attempts[id] = attempt;
    if (attempt.progress < target) continue;
    completions = award(completions, id, day.date);
    winningDays = { ...winningDays, [id]: { first: attempt.first, last: day.date } };
  }
  return { completions, attempts, winningDays };
}

/**
 * A restore can move a tier's windows, so the days first found for a completion stand for as long as
 * its date does. With nothing to add, `held` comes back as it is.
 */
export const joinWinningDays = (held: WinningDays, found: WinningDays, completions: Awards) =>
  Object.entries(found).reduce((joined, [id, days]) => {
    const isNew = days.last === completions[id] && days.last !== joined[id]?.last;
    return isNew ? { ...joined, [id]: days } : joined;
  }, held);
