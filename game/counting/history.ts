import type { DatedSteps } from '@/types/diary';
import type { HistoryMemory, Slot, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import {
  countableTime,
  firstWaitingDate,
  oldestRememberedAt,
  withLedger,
  withTimeline,
} from './ledger';
import { withActiveMinutes } from './minutes';
import { countBySlot, talliesOf, trimPoints, type SlotCount } from './points';
import { cutAfterLastSteps, markRead } from './readTime';
import { slotsOver, startOfHour } from './slots';
import { raiseDay, raiseDays, totalOnly } from './tally';
import { barEarlierSteps, timeLeftBehind } from '../clock/falls';
import { placeMove } from '../clock/travel';
import { NO_COUNT } from '../days/count';
import { DAY } from '../time/calendar';
import { inBoth, joined, within } from '../time/ranges';

/** History lags, so this much of what it has answered for is asked again. */
const ASKED_AGAIN = 2 * DAY;

export interface HistoryPlan {
  askedAt: Instant;
  revision: number;
  /** Each with what history said of it last time. */
  slots: (Slot & StepPoint)[];
}

const withHistory = (walker: Walker, changes: Partial<HistoryMemory>) =>
  withLedger(walker, {
    history: walker.ledger.history && { ...walker.ledger.history, ...changes },
  });

/** Notes that the phone keeps history, and since when it is known to have been counting. */
export const beginHistory = (walker: Walker, days: number, answeredAt: Instant | null = null) =>
  walker.ledger.history
    ? walker
    : withLedger(walker, { history: { days, answeredAt, finishedAt: 0, revision: 0 } });

/** After a week away, the phone may hold the end of the day last read, and not its beginning. */
export const cutIfForgotten = (walker: Walker) =>
  walker.ledger.history &&
  walker.ledger.filedUntil - ASKED_AGAIN < oldestRememberedAt(walker.ledger)
    ? cutAfterLastSteps(walker)
    : walker;

export function planHistory(walker: Walker): HistoryPlan {
  const { seenAt: now, history } = walker.ledger;
  const { revision, answers } = walker.timeline;
  const memory = now - oldestRememberedAt(walker.ledger);
  const since = history?.revision === revision ? history.finishedAt - ASKED_AGAIN : 0;
  const last = history?.answeredAt ?? now;
  const wanted = [
    { from: Math.max(since, now - memory), to: now },
    // What looks like a long absence may be a leap of the clock, and then this is not forgotten.
    { from: last - ASKED_AGAIN, to: Math.min(now, last + memory) },
  ].map(({ from, to }) => ({ from: startOfHour(walker, from), to }));
  const ranges = joined([...inBoth(wanted, countableTime(walker)), ...timeLeftBehind(walker)]);
  const expected = new Map(answers.filter(([from]) => from >= now - memory));
  const slots = ranges
    .flatMap((range) => within(slotsOver(walker, [range]), range))
    .map((slot) => ({ ...slot, steps: expected.get(slot.from) ?? 0 }));
  return { askedAt: now, revision, slots };
}

/** After days away, the hours take many questions and a day's total only one, so those come first. */
export function planDayTotals(walker: Walker, { slots }: HistoryPlan) {
  const isWaiting = ({ date }: Slot) =>
    firstWaitingDate(walker) <= date && date < walker.today.date;
  const days = groupBy(walker.timeline.move ? [] : slots.filter(isWaiting), ({ date }) => date);
  return [...days].flatMap(([date, ofDate]) => joined(ofDate).map((time) => ({ ...time, date })));
}

export const takeDayTotals = (walker: Walker, days: readonly DatedSteps[]) =>
  days.map(({ date, steps }) => totalOnly(date, steps)).reduce(raiseDay, walker);

const countsOf = (walker: Walker, points: readonly StepPoint[]) =>
  countBySlot(walker, trimPoints(points, countableTime(walker)));

/** A new phone answers 0 for the time before it was unpacked, so only its first step proves more. */
export function takeHistory(before: Walker, plan: HistoryPlan, points: StepPoint[]): Walker {
  const walker = placeMove(barEarlierSteps(before, plan, points), [points]);
  const { history, recorder } = walker.ledger;
  const firstSign = recorder?.startedAt ?? points.find(({ steps }) => steps > 0)?.from;
  const countingFrom = Math.min(history?.answeredAt ?? Infinity, firstSign ?? Infinity);
  const from = Math.max(countingFrom, oldestRememberedAt(walker.ledger));
  const raised = raiseDays(walker, talliesOf(walker, countsOf(walker, points)));
  const read = markRead(raised, inBoth([{ from, to: plan.askedAt }], plan.slots));
  return withHistory(read, { answeredAt: plan.askedAt });
}

/** For each day, newest first, the slots of the hours whose active minutes may have changed. */
export function planMinutes(walker: Walker, points: readonly StepPoint[]): SlotCount[][] {
  const known = new Map(walker.timeline.answers);
  const hours = groupBy(countsOf(walker, points), ({ date, hour }) => `${date} ${hour}`);
  const changed = [...hours.values()].filter((slots) =>
    slots.some(({ from, count }) => count.steps !== (known.get(from) ?? 0)),
  );
  const slots = changed.flat().sort((a, b) => a.from - b.from);
  return [...groupBy(slots, ({ date }) => date).values()].reverse();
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

export function finishHistory(walker: Walker, { askedAt, revision }: HistoryPlan): Walker {
  const nextFrom = startOfHour(walker, askedAt - ASKED_AGAIN);
  const answers = walker.timeline.answers.filter(([from]) => from >= nextFrom);
  return withHistory(withTimeline(walker, { answers }), { finishedAt: askedAt, revision });
}
