import type { StepPoint } from '@/types/ledger';
import type { Instant, TimeRange } from '@/types/time';
import type { Fall } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { loggedDatesOf, timeOn } from './zoneLog';
import { withAwardsFrom } from '../awards/awards';
import { askAfresh, memoryOf, startOf, withTimeline } from '../counting/ledger';
import { excuseDays, markUnread, noteUnreadTime, withReadTime } from '../counting/readTime';
import { withMore } from '../counting/tally';
import { totalOf } from '../days/count';
import { revise } from '../days/day';
import { allDays, changeDays, dayOn, withAllDays } from '../days/pastDays';
import { reopenUnfinishedDuels } from '../duels/duel';
import { DAY, HOUR, dateAt, datesFrom, hourOfDay, shiftDate } from '../time/calendar';
import { inBoth, joined, widened, within, without } from '../time/ranges';

const WEEK = 7 * DAY;
const FALLS_KEPT = 12;
/** Later than this after a fall, a long time between two looks is only time away. */
const UNDONE_WITHIN = 30 * DAY;

/** The clock went back by hours or more, to what it shows now. No day is moved. */
export function noteFall(walker: Walker, from: Instant, to: Instant): Walker {
  const { falls, barred } = walker.timeline;
  const start = startOf(walker);
  // Had the clock been ahead, these are the true dates on which it may have been so.
  const week = datesFrom(shiftDate(walker.today.date, -6), 7);
  const excused = week.filter((date) => !dayOn(walker, date)?.excuse);
  // Until an iPhone has said which hours hold steps from before onboarding, all of them may.
  const earliest = walker.ledger.installId ? start : start - WEEK;
  const fallen = withTimeline(askAfresh(reopenUnfinishedDuels(walker)), {
    falls: [...falls, { from, to, backAt: null, isUndone: false, excused }].slice(-FALLS_KEPT),
    barred: joined([...barred, { from: Math.max(to, earliest), to: start }]),
    move: null,
  });
  return excuseDays(fallen, week, 'clock');
}

/** The clock went on from `lastSeenAt`, perhaps by a leap that puts an earlier fall right. */
export function noteAdvance(walker: Walker, lastSeenAt: Instant): Walker {
  const { falls } = walker.timeline;
  const { seenAt: now, zone } = walker.ledger;
  const excessOver = ({ from, to }: Fall) => now - lastSeenAt - (from - to);
  const isOpen = ({ to, backAt }: Fall) => backAt === null && lastSeenAt - to < UNDONE_WITHIN;
  const fall = falls.find((each) => isOpen(each) && excessOver(each) > -HOUR);
  const isUndone = !!fall && (fall.from - fall.to >= WEEK || excessOver(fall) < HOUR);

  let noted = walker;
  if (isUndone) {
    const excused = fall.excused.filter((date) => dayOn(walker, date)?.excuse === 'clock');
    noted = changeDays(walker, excused, { excuse: null });
  } else if (falls.some(({ from }) => from > lastSeenAt)) {
    noted = markUnread(walker, { from: lastSeenAt, to: Math.min(now, lastSeenAt + UNDONE_WITHIN) });
  }
  if (!fall) return noted;
  const ended = falls.map((each) => (each === fall ? { ...fall, backAt: now, isUndone } : each));
  const astray = [dateAt(fall.from, zone), walker.today.date];
  return excuseDays(withTimeline(askAfresh(noted), { falls: ended }), astray, 'clock');
}

/** Where the clock was before a recent fall. Steps may have been filed there since the last look. */
export function timeLeftBehind(walker: Walker): TimeRange[] {
  const around = walker.timeline.falls
    .filter(({ to, backAt }) => backAt === null && Math.abs(to - walker.ledger.readAt) < 2 * DAY)
    .map(({ from }) => widened({ from, to: from }, memoryOf(walker)));
  return within(around, { from: walker.ledger.seenAt, to: Infinity });
}

/** Of the time that history was asked about before it came, the steps are read and the rest let go. */
export function noteStepsAhead(walker: Walker, asked: TimeRange[], points: StepPoint[]): Walker {
  const ahead = within([...asked, ...points], { from: walker.ledger.seenAt, to: Infinity });
  if (ahead.length === 0) return walker;
  const walked = points.filter(({ steps }) => steps > 0);
  const barred = without(walker.timeline.barred, without(ahead, walked));
  return withReadTime(withTimeline(walker, { barred }), without(inBoth(ahead, walked), barred));
}

/** Once a fall to before the start is undone, what was walked under that clock goes to today. */
export function gatherMisdatedSteps(walker: Walker, fallenStart: Instant): Walker {
  const { zones, unzoned } = walker.timeline;
  const start = startOf(walker);
  if (start === fallenStart) return walker;

  const from = unzoned.some(({ to }) => to > start) ? start - DAY : start;
  const { first } = loggedDatesOf(zones, { from, to: start + DAY });
  const misdated = allDays(walker).filter(({ date }) => date < first);
  const count = totalOf(misdated.map(({ counted }) => counted));
  // No source has these steps under today's date, so they go where it is least likely to have any.
  const today = revise(walker.today, withMore(walker.today, [{ hour: 3, count }]));
  const gathered = withAllDays(walker, [...allDays(walker).slice(misdated.length), today]);
  // A restore may move the start back over their hours, which must then not be read again.
  const emptied = misdated.flatMap(({ date, hours }) =>
    hours.flatMap(({ steps }, hour) => (steps > 0 ? timeOn(zones, date, hourOfDay(hour)) : [])),
  );
  const closed = withTimeline(gathered, { unzoned: joined([...unzoned, ...emptied]) });
  return noteUnreadTime(withAwardsFrom(closed, first), { first, last: first });
}
