import type { CounterReading, StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { apportion, sum } from '@/utils/numbers';

import { startOf, withLedger } from './ledger';
import { withActiveMinutes } from './minutes';
import { stepsOf } from './points';
import { explainUnread, markRead } from './readTime';
import { raiseDay, withMore } from './tally';
import { hasJumpedSince } from '../clock/falls';
import { placeMove } from '../clock/travel';
import { slotsIn } from '../clock/zoneLog';
import { countOfSteps } from '../days/count';
import { changeDays, dayOrBlank } from '../days/pastDays';
import { DAY, MINUTE, isNight } from '../time/calendar';
import { lengthOf } from '../time/ranges';

/** Steps known to within this are as good as timed. */
const LONGEST_TIMED_LUMP = 15 * MINUTE;
/** Steps without dates are spread over no more than this. */
export const LONGEST_LUMP = 90 * DAY;
const FASTEST_STEPS_PER_MINUTE = 360;
/** A sensor may hold back this many steps and then deliver them at once. */
export const LARGEST_BATCH = 360;

/** Anything more is a sensor's fault. */
export const isPossible = (steps: number, duration: number, heldBack = LARGEST_BATCH) =>
  steps <= (Math.max(0, duration) * FASTEST_STEPS_PER_MINUTE) / MINUTE + heldBack;

function slotsOf(walker: Walker, { from, to }: StepPoint) {
  const earliest = Math.max(from, startOf(walker), to - LONGEST_LUMP);
  return slotsIn(walker, { from: Math.min(earliest, to - 1), to });
}

/** Adds steps whose time is not known, spread over the waking hours in which they may have been. */
export function spreadLump(walker: Walker, lump: StepPoint): Walker {
  const all = slotsOf(walker, lump);
  const waking = all.filter(({ hour }) => !isNight(hour));
  const fitsWaking = waking.length > 0 && isPossible(lump.steps, sum(waking.map(lengthOf)));
  const slots = fitsWaking ? waking : all;
  const shares = apportion(lump.steps, slots.map(lengthOf));
  const points = slots.map((slot, index) => {
    const steps = shares[index] ?? 0;
    return { ...slot, steps, count: countOfSteps(steps, slot.isBoosted) };
  });
  const isGuess = lengthOf(lump) > LONGEST_TIMED_LUMP;
  const wholeDates = [...new Set(all.map(({ date }) => date))].slice(1, -1);

  let spread = walker;
  for (const [date, counts] of groupBy(withActiveMinutes(points, points), (slot) => slot.date)) {
    const held = dayOrBlank(spread, date);
    const said = { ...withMore(held, counts), isEstimated: held.isEstimated || isGuess };
    const most = lump.steps / (wholeDates.includes(date) ? wholeDates.length : 1);
    const elsewhere = isGuess ? Math.max(0, Math.floor(most) - stepsOf(counts)) : 0;
    const stepsGuessedAway = held.stepsGuessedAway + elsewhere;
    spread = changeDays(raiseDay(spread, said), [date], { stepsGuessedAway });
  }
  return spread;
}

/** The most of the days' steps that can be from a lump's time: all but those in its dates' other hours. */
function heldDuring(walker: Walker, lump: StepPoint) {
  const byDate = [...groupBy(slotsOf(walker, lump), ({ date }) => date)].map(([date, slots]) => {
    const { counted, hours } = dayOrBlank(walker, date);
    return counted.steps - stepsOf(hours.filter((_, at) => !slots.some(({ hour }) => hour === at)));
  });
  return sum(byDate);
}

/** The reading from which the counter's steps are measured. */
export const beginCounter = (walker: Walker, reading: CounterReading, stepsAhead = 0) =>
  withLedger(walker, { counter: { ...reading, answeredAt: walker.ledger.seenAt, stepsAhead } });

/** What it has gained first covers what other sources saw in that time, and only the rest is new. */
export function takeCounter(before: Walker, reading: CounterReading): Walker {
  const walker = placeMove(before, []);
  const { counter: last, seenAt: now, filedUntil } = walker.ledger;
  if (!last) return beginCounter(walker, reading);

  const hasRestarted =
    reading.bootCount !== last.bootCount ||
    reading.sinceBootMs < last.sinceBootMs ||
    reading.steps < last.steps - LARGEST_BATCH;
  const elapsed = reading.sinceBootMs - (hasRestarted ? 0 : last.sinceBootMs);
  const from = last.answeredAt <= now ? Math.max(now - elapsed, last.answeredAt) : now - elapsed;
  const lump = { from, to: now, steps: reading.steps - (hasRestarted ? 0 : last.steps) };

  // After a change of the clock, the steps that others saw are filed under another time.
  const isClockOff = Math.abs(now - elapsed - last.answeredAt) > MINUTE;
  const wasClockSet = !hasRestarted && (isClockOff || hasJumpedSince(walker, last.answeredAt));
  const mostSeen = wasClockSet ? Infinity : filedUntil <= from ? 0 : heldDuring(walker, lump);
  const rest = lump.steps - Math.min(last.stepsAhead, mostSeen);
  const isNew = rest > 0 && isPossible(rest, elapsed);
  const spread = isNew ? spreadLump(walker, { ...lump, steps: rest }) : walker;

  // A clock that leapt by days passed no time that could be read.
  const isBroken = hasRestarted || from - last.answeredAt > DAY;
  const covered = { from: isBroken ? from : Math.min(from, last.answeredAt), to: now };
  const read = markRead(spread, [covered]);
  // The live sensor may be a few steps ahead. More than that is another device's walk.
  const stepsAhead = rest < 0 && -rest <= LARGEST_BATCH && !hasRestarted ? -rest : 0;
  const explained = hasRestarted ? explainUnread(read, from, 'restarted') : read;
  return beginCounter(explained, reading, stepsAhead);
}
