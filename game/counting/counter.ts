import type { CounterReading, Slot, StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { apportion, sum } from '@/utils/numbers';

import { startOf, withLedger } from './ledger';
import { withActiveMinutes } from './minutes';
import { explainUnread, markRead } from './readTime';
import { slotsOver } from './slots';
import { LARGEST_BATCH, isPossible } from './spikes';
import { raiseDay, withMore } from './tally';
import { placeMove } from '../clock/travel';
import { countOfSteps, totalOf } from '../days/count';
import { changeDay, dayOn, dayOrBlank } from '../days/pastDays';
import { DAY, MINUTE, isNight } from '../time/calendar';
import { lengthOf, within } from '../time/ranges';

/** Steps known to within this are as good as timed. */
const LONGEST_TIMED_LUMP = 15 * MINUTE;
/** Steps without dates are spread over no more than this. */
export const LONGEST_LUMP = 90 * DAY;

function slotsOf(walker: Walker, { from, to }: StepPoint): Slot[] {
  const range = { from: Math.min(to - 1, Math.max(from, startOf(walker), to - LONGEST_LUMP)), to };
  return within(slotsOver(walker, [range]), range);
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
    const most = wholeDates.includes(date)
      ? Math.floor(lump.steps / wholeDates.length)
      : lump.steps;
    const guessedAway = isGuess ? Math.max(0, most - said.counted.steps + held.counted.steps) : 0;
    spread = changeDay(raiseDay(spread, said), date, (day) => ({
      ...day,
      stepsGuessedAway: day.stepsGuessedAway + guessedAway,
    }));
  }
  return spread;
}

/** The most of the days' steps that can be from a lump's time: all but those in its dates' other hours. */
const heldDuring = (walker: Walker, lump: StepPoint) =>
  sum(
    [...groupBy(slotsOf(walker, lump), ({ date }) => date)].map(([date, slots]) => {
      const day = dayOn(walker, date);
      const outside = day?.hours.filter((_, hour) => !slots.some((slot) => slot.hour === hour));
      return (day?.counted.steps ?? 0) - totalOf(outside ?? []).steps;
    }),
  );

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
  const wasClockSet = !hasRestarted && Math.abs(now - elapsed - last.answeredAt) > MINUTE;
  const mostSeen = wasClockSet ? Infinity : filedUntil <= from ? 0 : heldDuring(walker, lump);
  const rest = lump.steps - Math.min(last.stepsAhead, mostSeen);
  const isNew = rest > 0 && isPossible(rest, elapsed);
  const spread = isNew ? spreadLump(walker, { ...lump, steps: rest }) : walker;

  const covered = { from: hasRestarted ? from : Math.min(from, last.answeredAt), to: now };
  const read = markRead(spread, [covered]);
  // The live sensor may be a few steps ahead. More than that is another device's walk.
  const stepsAhead = rest < 0 && -rest <= LARGEST_BATCH && !hasRestarted ? -rest : 0;
  const explained = hasRestarted ? explainUnread(read, from, 'restarted') : read;
  return beginCounter(explained, reading, stepsAhead);
}
