import type { DateRange, TimeRange } from '@/types/time';
import type { Gap } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { withTimeline } from './ledger';
import { unreadIn } from './readTime';
import { loggedDatesOf } from '../clock/zoneLog';
import { passOverOf } from '../days/passOver';
import { recordsIn } from '../days/pastDays';
import { DAY, HOUR, daysBetween, laterDate } from '../time/calendar';
import { lengthOf } from '../time/ranges';

/** The unread time in a range that is worth telling of: an hour or more, or enough to save a streak. */
export function gapsIn(walker: Walker, range: TimeRange): Gap[] {
  const { zones, lapses } = walker.timeline;
  const waiting = walker.ledger.lostAccess ? 'accessOff' : 'late';
  return unreadIn(walker, range).flatMap((time) => {
    const cause = lapses.find(({ until }) => until > time.from)?.cause ?? waiting;
    const gap: Gap = { ...time, ...loggedDatesOf(zones, time), cause };
    const isLong = lengthOf(gap) >= HOUR;
    return isLong || recordsIn(walker, gap).some((day) => passOverOf(day) === 'unread') ? gap : [];
  });
}

/** The gaps from some time on that the phone will not fill any more. */
export const lostTime = (walker: Walker, from = -Infinity) =>
  gapsIn(walker, { from, to: walker.ledger.readAt });

/** Less than a day between two phones is no news, and a phone's restarts are news only once. */
export function untoldGaps(walker: Walker) {
  return lostTime(walker, walker.timeline.toldUntil).filter(({ cause, ...time }) =>
    cause === 'restarted'
      ? !walker.progress.wereRestartsExplained
      : cause !== 'betweenPhones' || lengthOf(time) >= DAY,
  );
}

export function withGapsTold(walker: Walker): Walker {
  const { progress, ledger } = walker;
  const wereRestartsExplained =
    progress.wereRestartsExplained || untoldGaps(walker).some(({ cause }) => cause === 'restarted');
  const told = withTimeline(walker, { toldUntil: ledger.readAt });
  return { ...told, progress: { ...progress, wereRestartsExplained, isHealthNewsDue: false } };
}

/** The dates that the gaps touch, as few ranges as may be. */
export function datesOfGaps(gaps: readonly DateRange[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const { first, last } of gaps) {
    const before = ranges.at(-1);
    if (before && daysBetween(before.last, first) <= 1) before.last = laterDate(before.last, last);
    else ranges.push({ first, last });
  }
  return ranges;
}
