import type { CounterReading, StepPoint } from '@/types/ledger';
import type { LocalTime, TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { apportion, sum } from '@/utils/numbers';

import { cutSpan } from './advance';
import { raiseSpans } from './credit';
import { giveUpBefore } from './gaps';
import { asLedgerSpans, firstWaitingDate, spansOf } from './ledger';
import { LARGEST_BATCH, hasSecondSource, isPossible } from './live';
import { withActiveMinutes } from './minutes';
import { stepsOf } from './points';
import { markRead } from './reading';
import { isNight, settleMove } from './travel';
import { followClock } from '../clock/followClock';
import { allDays, markDays } from '../days/pastDays';
import { MINUTE } from '../time/calendar';
import { lengthOf, overlap, within } from '../time/ranges';
import { rebuildAwards } from '../walker/judgeDays';
import { withLedger } from '../walker/walker';

/** Steps known to within this are as good as timed. */
const LONGEST_TIMED_LUMP = 15 * MINUTE;

/** Shares steps whose time is not known over the waking hours in which they may have been walked. */
export function spreadLump(walker: Walker, lump: StepPoint): Walker {
  const spans = spansOf(walker.ledger);
  const anyTime = spans.map((span) => overlap(span, lump));
  const waking = spans.map((span) => (isNight(span.hour) ? 0 : overlap(span, lump)));
  const fitsWaking = sum(waking) > 0 && isPossible(lump.steps, sum(waking));
  const shares = apportion(lump.steps, fitsWaking ? waking : anyTime);
  const proposed = spans.map((span, index) => span.steps + (shares[index] ?? 0));
  const raised = raiseSpans(markEstimated(walker, lump), spans, proposed);

  const points = spans.map((span, index) => ({ ...span, steps: shares[index] ?? 0 }));
  const spread = withActiveMinutes(raised.walker, within(raised.spans, lump), within(points, lump));
  // The live count starts afresh, on top of these.
  return cutSpan(withLedger(spread, asLedgerSpans(walker.ledger, raised.spans)));
}

function markEstimated(walker: Walker, lump: TimeRange): Walker {
  if (lengthOf(lump) <= LONGEST_TIMED_LUMP) return walker;
  const touched = within(spansOf(walker.ledger), lump).filter((span) => !span.isDoubted);
  return markDays(walker, [...new Set(touched.map((span) => span.date))], 'isEstimated');
}

/** Counts what the hardware has counted since it was last read, less the steps seen live. */
function countSince(walker: Walker, counter: CounterReading, reading: CounterReading): Walker {
  const { seenAt, readAt } = walker.ledger;
  const hasRestarted =
    reading.bootCount !== counter.bootCount ||
    reading.sinceBootMs < counter.sinceBootMs ||
    reading.steps < counter.steps - LARGEST_BATCH;
  const from = seenAt - reading.sinceBootMs + (hasRestarted ? 0 : counter.sinceBootMs);
  const liveSinceBoot = spansOf(walker.ledger)
    .filter((span) => span.from >= from && span.to > readAt)
    .map((span) => span.steps - span.recorded);
  const known = hasRestarted ? sum(liveSinceBoot) : counter.steps;
  const lump = { from, to: seenAt, steps: reading.steps - known };

  // A restart loses the steps before it, so every day since the last reading is an estimate.
  const marked = hasRestarted ? markEstimated(walker, { from: readAt, to: seenAt }) : walker;
  const read = withLedger(marked, {
    counter: { ...reading, steps: Math.max(reading.steps, known) },
  });
  return lump.steps > 0 && isPossible(lump.steps, lengthOf(lump)) ? spreadLump(read, lump) : read;
}

/** A reading of a phone that keeps no history. Without the hardware's count it adds nothing. */
export function applyCounter(before: Walker, reading: CounterReading | undefined): Walker {
  const { counter, seenAt, lostAccess } = before.ledger;
  const walker = settleMove(before, []);
  if (counter && reading) {
    const read = markRead(countSince(walker, counter, reading), seenAt);
    const first = firstWaitingDate(walker);
    return first < walker.today.date ? rebuildAwards(read, first) : read;
  }
  const started = lostAccess ? giveUpBefore(cutSpan(walker), seenAt, 'accessOff') : walker;
  return markRead(withLedger(started, { counter: reading ?? null }), seenAt);
}

/**
 * Gives a stored walker the steps that were counted in memory while storage could not be read. With
 * a second source there is no need, as the next reading covers that time.
 */
export function carryOverSteps(stored: Walker, inMemory: Walker, time: LocalTime): Walker {
  const { countingSince, seenAt } = inMemory.ledger;
  const lump = { from: countingSince, to: seenAt, steps: stepsOf(allDays(inMemory)) };
  if (lump.steps === 0 || hasSecondSource(stored.ledger)) return stored;
  return spreadLump(followClock(stored, time), lump);
}
