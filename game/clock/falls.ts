import type { StepPoint } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';
import type { Fall } from '@/types/timeline';
import type { Awards, Walker } from '@/types/walker';

import { loggedDateAt } from './zoneLog';
import { excuseDays } from '../counting/excuses';
import { askAfresh, oldestRememberedAt, startOf, withTimeline } from '../counting/ledger';
import { withReadTime } from '../counting/readTime';
import { withMore } from '../counting/tally';
import { totalOf } from '../days/count';
import { revise } from '../days/day';
import { allDays, changeDay, firstDateOf, recordsIn, withAllDays } from '../days/pastDays';
import { reopenUnfinishedDuels } from '../duels/duel';
import { DAY, HOUR, dateAt, holdsDate, laterDate, shiftDate } from '../time/calendar';
import { joined, widened, within, without } from '../time/ranges';

const WEEK = 7 * DAY;
const FALLS_KEPT = 12;
/** Later than this after a fall, a long time between two looks is only time away. */
const UNDONE_WITHIN = 30 * DAY;

/** Had the clock been ahead, these are the true dates on which it may have been so. */
function weekUpTo({ ledger }: Walker, { to }: Fall) {
  const last = dateAt(to, ledger.zone);
  return { first: shiftDate(last, -6), last };
}

/** The clock went back by hours or more, to what it shows now. No day is moved. */
export function noteFall(walker: Walker, from: Instant): Walker {
  const { falls, barred } = walker.timeline;
  const fall: Fall = { from, to: walker.ledger.seenAt, backAt: null, isUndone: false };
  // Until history has said which of these hours hold steps from before onboarding, all of them may.
  const start = startOf(walker);
  const beforeStart = { from: Math.max(fall.to, start - WEEK), to: start };
  const fallen = withTimeline(askAfresh(reopenUnfinishedDuels(walker)), {
    falls: [...falls, fall].slice(-FALLS_KEPT),
    barred: joined([...barred, beforeStart]),
    move: null,
  });
  return excuseDays(fallen, Object.values(weekUpTo(walker, fall)), 'clock');
}

/** The clock had been right until the fall, so its week is judged as before. */
function withdrawExcuse(walker: Walker, fall: Fall): Walker {
  const others = walker.timeline.falls.filter((each) => each.from !== fall.from);
  const stillExcused = others.flatMap((other) => [
    ...(other.isUndone ? [] : [weekUpTo(walker, other)]),
    ...(other.backAt === null ? [] : [datesAstray(walker, other.from, other.backAt)]),
  ]);
  return recordsIn(walker, weekUpTo(walker, fall))
    .filter(
      ({ date, excuse }) => excuse === 'clock' && !stillExcused.some((d) => holdsDate(d, date)),
    )
    .reduce((next, { date }) => changeDay(next, date, (day) => ({ ...day, excuse: null })), walker);
}

const datesAstray = ({ ledger }: Walker, from: Instant, backAt: Instant) => ({
  first: dateAt(from, ledger.zone),
  last: dateAt(backAt, ledger.zone),
});

/** The clock went on from `lastSeenAt`, perhaps by a leap that puts an earlier fall right. */
export function noteAdvance(walker: Walker, lastSeenAt: Instant): Walker {
  const { falls, read } = walker.timeline;
  const passed = { from: lastSeenAt, to: walker.ledger.seenAt };
  const excessOver = ({ from, to }: Fall) => passed.to - passed.from - (from - to);
  const fall = falls.find(
    (each) =>
      each.backAt === null && lastSeenAt - each.to < UNDONE_WITHIN && excessOver(each) > -HOUR,
  );
  const isUndone = !!fall && (fall.from - fall.to >= WEEK || excessOver(fall) < HOUR);
  const isRelived = falls.some(({ from }) => from > lastSeenAt) && !isUndone;
  const relived = within(isRelived ? [passed] : [], { ...passed, to: lastSeenAt + UNDONE_WITHIN });
  const unread = isRelived ? withReadTime(walker, without(read, relived), relived) : walker;
  if (!fall) return unread;

  const back = { ...fall, backAt: passed.to, isUndone };
  const noted = withTimeline(askAfresh(isUndone ? withdrawExcuse(unread, fall) : unread), {
    falls: falls.map((each) => (each === fall ? back : each)),
  });
  return excuseDays(noted, Object.values(datesAstray(walker, fall.from, passed.to)), 'clock');
}

/** Where the clock was before a recent fall. Steps may have been filed there since the last look. */
export function timeLeftBehind({ timeline, ledger }: Walker): TimeRange[] {
  const lastAnswer = Math.min(ledger.readAt, ledger.seenAt);
  const around = timeline.falls
    .filter(({ to, backAt }) => backAt === null && Math.abs(to - lastAnswer) < 2 * DAY)
    .map(({ from }) => widened({ from, to: from }, ledger.seenAt - oldestRememberedAt(ledger)));
  return within(around, { from: ledger.seenAt, to: Infinity });
}

/** Of the barred time that is still ahead and was asked about, only the hours with steps stay so. */
export function barEarlierSteps(
  walker: Walker,
  { askedAt, slots }: { askedAt: Instant; slots: readonly TimeRange[] },
  points: readonly StepPoint[],
): Walker {
  const ahead = within(slots, { from: askedAt, to: Infinity });
  if (ahead.length === 0) return walker;
  const walked = points.filter(({ steps }) => steps > 0);
  return withTimeline(walker, { barred: without(walker.timeline.barred, without(ahead, walked)) });
}

/** Once a fall to before the start is undone, what was walked under that clock goes to today. */
export function gatherMisdatedSteps(walker: Walker): Walker {
  const { timeline, today, completions, badges } = walker;
  const start = startOf(walker);
  if (!timeline.falls.some(({ to }) => to < start)) return walker;
  const first = loggedDateAt(timeline.zones, start - (timeline.unzoned.length > 0 ? DAY : 0));
  if (firstDateOf(walker) >= first) return walker;

  const days = allDays(walker);
  const count = totalOf(days.filter(({ date }) => date < first).map(({ counted }) => counted));
  // No source has these steps under today's date, so they go where it is least likely to have any.
  const whole = revise(today, withMore(today, [{ hour: 3, count }]));
  const redated = (awards: Awards) =>
    Object.fromEntries(Object.entries(awards).map(([id, date]) => [id, laterDate(date, first)]));
  return {
    ...withAllDays(walker, [...days.filter(({ date }) => date >= first), whole]),
    completions: redated(completions),
    badges: redated(badges),
  };
}
