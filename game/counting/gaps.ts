import type { DateRange, TimeRange } from '@/types/time';
import type { Gap } from '@/types/timeline';
import type { Walker } from '@/types/walker';

import { withTimeline } from './ledger';
import { unreadIn } from './readTime';
import { loggedDatesOf } from '../clock/zoneLog';
import { passOverOf } from '../days/passOver';
import { recordsIn } from '../days/pastDays';
import { DAY, HOUR, MINUTE, utcDateAt } from '../time/calendar';
import { joined, lengthOf } from '../time/ranges';
import { withProgress } from '../walker/walker';

/** The unread time in a range that is worth telling of: an hour, or a minute on a day passed over. */
export function gapsIn(walker: Walker, range: TimeRange): Gap[] {
  const { zones, lapses } = walker.timeline;
  const waiting = walker.ledger.lostAccess ? 'accessOff' : 'late';
  return unreadIn(walker, range).flatMap((time) => {
    const cause = lapses.find(({ until }) => until > time.from)?.cause ?? waiting;
    const gap: Gap = { ...time, ...loggedDatesOf(zones, time), cause };
    const savesAStreak = () => recordsIn(walker, gap).some((day) => passOverOf(day) === 'unread');
    return lengthOf(gap) >= HOUR || (lengthOf(gap) >= MINUTE && savesAStreak()) ? gap : [];
  });
}

/** The gaps from some time on that the phone will not fill any more. */
export const lostTime = (walker: Walker, from = -Infinity) =>
  gapsIn(walker, { from, to: walker.ledger.readAt });

/** The time that the phone still holds, and that a backup made now would lack. */
export const stillUnread = (walker: Walker) =>
  gapsIn(walker, { from: walker.ledger.readAt, to: Infinity });

/** Less than a day between two phones is no news, and a phone's restarts are news only once. */
export const untoldGaps = (walker: Walker) =>
  lostTime(walker, walker.timeline.toldUntil)
    .filter((gap) => gap.cause !== 'betweenPhones' || lengthOf(gap) >= DAY)
    .filter((gap) => gap.cause !== 'restarted' || !walker.progress.wereRestartsExplained);

export function withGapsTold(walker: Walker): Walker {
  const tellsOfRestart = untoldGaps(walker).some(({ cause }) => cause === 'restarted');
  const wereRestartsExplained = walker.progress.wereRestartsExplained || tellsOfRestart;
  const told = withTimeline(walker, { toldUntil: walker.ledger.readAt });
  return withProgress(told, { wereRestartsExplained, isHealthNewsDue: false });
}

/** The dates that the gaps touch, as few ranges as may be. */
export function datesOfGaps(gaps: readonly DateRange[]): DateRange[] {
  const time = gaps.map((gap) => ({ from: Date.parse(gap.first), to: Date.parse(gap.last) + DAY }));
  return joined(time).map(({ from, to }) => ({ first: utcDateAt(from), last: utcDateAt(to - 1) }));
}
