import type { Boot, CounterMemory, CounterReading, StepPoint } from '@/types/ledger';
import type { DateKey, Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { apportion, sum } from '@/utils/numbers';

import { startOf, withLedger } from './ledger';
import { withActiveMinutes } from './minutes';
import { stepsOf } from './points';
import { explainUnread, markRead } from './readTime';
import { raiseDay, withMore } from './tally';
import { placeMove } from '../clock/travel';
import { slotsIn, slotsOver, timeOn } from '../clock/zoneLog';
import { countOfSteps } from '../days/count';
import { changeDays, dayOrBlank } from '../days/pastDays';
import { DAY, MINUTE, isNight } from '../time/calendar';
import { lengthOf, within } from '../time/ranges';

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

/** Adds steps whose time is not known, spread over the waking hours in which they may have been. */
export function spreadLump(walker: Walker, lump: StepPoint): Walker {
  const earliest = Math.max(lump.from, startOf(walker), lump.to - LONGEST_LUMP);
  const all = slotsIn(walker, { from: Math.min(earliest, lump.to - 1), to: lump.to });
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

/** The reading from which the counter's steps are measured. */
export function counterAt(reading: CounterReading, at: Instant, liveSteps = 0): CounterMemory {
  return { ...reading, answeredAt: at, earliestAt: at, liveSteps, stepsAhead: 0 };
}

type SinceReading = 'liveSteps' | 'stepsAhead';

export function addToCounter(walker: Walker, name: SinceReading, steps: number): Walker {
  const { counter } = walker.ledger;
  if (!counter) return walker;
  return withLedger(walker, { counter: { ...counter, [name]: counter[name] + steps } });
}

/** Comes before any source is read, so that steps from before a restart never cover those after it. */
export function noteBoot(walker: Walker, { bootCount, sinceBootMs }: Boot): Walker {
  const { counter: last, seenAt } = walker.ledger;
  if (!last) return walker;
  const bootedAt = seenAt - sinceBootMs;
  if (bootCount === last.bootCount && sinceBootMs >= last.sinceBootMs) {
    const earliestAt = Math.min(last.earliestAt, bootedAt + last.sinceBootMs);
    return withLedger(walker, { counter: { ...last, earliestAt } });
  }
  const counter = counterAt({ steps: 0, bootCount, sinceBootMs: 0 }, bootedAt);
  return withLedger(explainUnread(walker, bootedAt, 'restarted'), { counter });
}

/** What a day has gained may be in the next reading too, as far as the hours since the last hold it. */
export function noteGain(before: Walker, walker: Walker, date: DateKey): Walker {
  const { counter, seenAt } = walker.ledger;
  if (!counter || walker === before) return walker;
  const since = { from: counter.earliestAt, to: seenAt + 1 };
  const slots = slotsOver(walker, within(timeOn(walker.timeline.zones, date), since));
  const { counted, hours } = dayOrBlank(walker, date);
  const otherHours = hours.filter((_, at) => !slots.some(({ hour }) => hour === at));
  const older = Math.max(dayOrBlank(before, date).counted.steps, stepsOf(otherHours));
  return slots.length > 0 ? addToCounter(walker, 'stepsAhead', counted.steps - older) : walker;
}

/** What it has gained first covers what other sources saw in that time, and only the rest is new. */
export function takeCounter(before: Walker, reading: CounterReading): Walker {
  const { counter: last, seenAt: now } = before.ledger;
  if (!last) return withLedger(before, { counter: counterAt(reading, now) });
  const walker = placeMove(before, []);

  const wasReset = reading.steps < last.steps - LARGEST_BATCH;
  const elapsed = reading.sinceBootMs - (wasReset ? 0 : last.sinceBootMs);
  const from = last.answeredAt <= now ? Math.max(now - elapsed, last.answeredAt) : now - elapsed;
  const unseen = reading.steps - (wasReset ? 0 : last.steps + last.liveSteps);
  const lump = { from, to: now, steps: unseen - last.stepsAhead };
  const isNew = lump.steps > 0 && isPossible(lump.steps, elapsed);

  // A clock that leapt by days passed no time that could be read.
  const isBroken = wasReset || from - last.answeredAt > DAY;
  const covered = { from: isBroken ? from : Math.min(from, last.answeredAt), to: now };
  const read = markRead(isNew ? spreadLump(walker, lump) : walker, [covered]);
  // A reading takes a moment, in which the live sensor can get a few steps ahead of it.
  const counter = counterAt(reading, now, unseen < -LARGEST_BATCH ? 0 : Math.max(0, -unseen));
  return withLedger(wasReset ? explainUnread(read, from, 'restarted') : read, { counter });
}
