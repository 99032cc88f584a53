import type { HistoryMemory, StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import { countableTime, firstWaitingDate, memoryOf, withLedger, withTimeline } from './ledger';
import { withActiveMinutes } from './minutes';
import { countBySlot, talliesOf, trimPoints, type SlotCount } from './points';
import { cutAfterLastSteps, markRead } from './readTime';
import { raiseDays } from './tally';
import { noteStepsAhead, timeLeftBehind } from '../clock/falls';
import { slotsIn, zoneAt } from '../clock/zoneLog';
import { NO_COUNT } from '../days/count';
import { DAY, clockHourAt } from '../time/calendar';
import { inBoth, inOrder, joined, within, without } from '../time/ranges';

/** History lags, so this much of what it has answered for is asked again. */
const ASKED_AGAIN = 2 * DAY;

type Plan = ReturnType<typeof planHours>;

const NO_ANSWER = { days: 0, answeredAt: null, finishedAt: 0, revision: 0 };

export const withHistory = (walker: Walker, changes: Partial<HistoryMemory>) =>
  withLedger(walker, { history: { ...NO_ANSWER, ...walker.ledger.history, ...changes } });

/** A counter never holds the beginning of the day last read, and after a week away history may not. */
export function cutIfForgotten(walker: Walker) {
  const { history, health, filedUntil, seenAt } = walker.ledger;
  const isAtTheEdge = history ? seenAt - filedUntil > memoryOf(walker) - ASKED_AGAIN : !!health;
  return isAtTheEdge ? cutAfterLastSteps(walker) : walker;
}

/** The slots to ask about, each with what history said of it last time. */
export function planHours(walker: Walker) {
  const { seenAt: now, history } = walker.ledger;
  const { revision, answers, zones } = walker.timeline;
  const isRoutine = history?.revision === revision;
  const last = history?.answeredAt ?? now;
  const oldest = now - memoryOf(walker);
  const wanted = [
    { from: Math.max(oldest, isRoutine ? history.finishedAt - ASKED_AGAIN : 0), to: now },
    // What looks like a long absence may be a leap of the clock, and then this is not forgotten.
    { from: last - ASKED_AGAIN, to: Math.min(now, last + memoryOf(walker)) },
  ].map(({ from, to }) => ({ from: clockHourAt(from, zoneAt(zones, from)).from, to }));
  const expected = new Map(answers.filter(([from]) => isRoutine && oldest <= from && from < last));
  const leftBehind = timeLeftBehind(walker);
  // Time that may not count gets slots of its own, as an iPhone's totals cannot be cut afterwards.
  const countable = inBoth([...wanted, ...leftBehind], countableTime(walker));
  const slots = inOrder([...countable, ...without(leftBehind, countable)])
    .flatMap((range) => slotsIn(walker, range))
    .map((slot) => ({ ...slot, steps: expected.get(slot.from) ?? 0 }));

  // After days away, the hours take many questions and a day's total only one, so those come first.
  const waitingDays = [...groupBy(slots, ({ date }) => date)]
    .filter(([date]) => firstWaitingDate(walker) <= date && date < walker.today.date)
    .flatMap(([date, ofDate]) => joined(ofDate).map((time) => ({ ...time, date })));
  return { askedAt: now, revision, slots, waitingDays };
}

const countsOf = (walker: Walker, points: readonly StepPoint[]) =>
  countBySlot(walker, trimPoints(points, countableTime(walker)));

/** A new iPhone answers 0 for the time before it was unpacked, so only its first step proves more. */
export function takeHours(before: Walker, { askedAt, slots }: Plan, points: StepPoint[]): Walker {
  const walker = noteStepsAhead(before, slots, points);
  const firstStepBy = points.find(({ steps }) => steps > 0)?.to ?? Infinity;
  const countingFrom = Math.min(walker.ledger.history?.answeredAt ?? Infinity, firstStepBy);
  const { startedAt = 0 } = walker.ledger.recorder ?? {};
  const heldFrom = Math.max(askedAt - memoryOf(walker), startedAt <= askedAt ? startedAt : 0);
  const proven = within(slots, { from: Math.max(countingFrom, heldFrom), to: askedAt });
  const recordedEarlier = within(points, { from: 0, to: startedAt });
  const raised = raiseDays(walker, talliesOf(walker, countsOf(walker, points)));
  return withHistory(markRead(raised, [...proven, ...recordedEarlier]), { answeredAt: askedAt });
}

/** For each day, newest first, the slots of the hours whose active minutes may have changed. */
export function planMinutes(walker: Walker, points: readonly StepPoint[]): SlotCount[][] {
  const known = new Map(walker.timeline.answers);
  const slots = countsOf(walker, points);
  const changed = slots.filter(({ from, count }) => count.steps !== (known.get(from) ?? 0));
  const wanted = slots.filter((a) => changed.some((b) => a.hour === b.hour && a.date === b.date));
  return [...groupBy(wanted, ({ date }) => date).values()].reverse();
}

/** The steps of these points are not taken, as history may change between its many answers. */
export function takeMinutes(walker: Walker, asked: readonly SlotCount[], found: StepPoint[]) {
  const points = trimPoints(found, inBoth(asked, countableTime(walker)));
  const empty = asked.map((slot) => ({ ...slot, count: NO_COUNT }));
  const answers = new Map(walker.timeline.answers);
  for (const { from, count } of asked) answers.set(from, count.steps);
  const raised = raiseDays(walker, talliesOf(walker, withActiveMinutes(empty, points)));
  return withTimeline(raised, { answers: [...answers] });
}

export function finishReading(walker: Walker, { askedAt, revision }: Plan): Walker {
  const answers = walker.timeline.answers.filter(([from]) => from >= askedAt - ASKED_AGAIN - DAY);
  return withHistory(withTimeline(walker, { answers }), { finishedAt: askedAt, revision });
}
