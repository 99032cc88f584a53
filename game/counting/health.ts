import type { Tally } from '@/types/day';
import type { StepPoint } from '@/types/ledger';
import type { TimeRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';

import { countableTime, startOf, unzonedTime, withLedger } from './ledger';
import { withActiveMinutes } from './minutes';
import { countBySlot, liesIn, stepsOf, talliesOf, trimPoints } from './points';
import { markRead, unreadIn } from './readTime';
import { raiseDays, totalOnly } from './tally';
import { loggedDateAt, loggedDatesOf, timeOn } from '../clock/zoneLog';
import { changeDays, dayOn, recordsIn } from '../days/pastDays';
import { DAY, HOUR, datesIn } from '../time/calendar';
import { ALL_TIME, inBoth, lengthOf, widened } from '../time/ranges';
import { rebuildAwards } from '../walker/judgeDays';
import { withProgress } from '../walker/walker';

/** A watch can hand over its records days late. */
const ASKED_AGAIN = 7 * DAY;

type Plan = ReturnType<typeof planHealth>;

export function switchHealth(walker: Walker, isOn: boolean): Walker {
  const health = isOn ? { addedAt: null, answeredAt: null, revision: null } : null;
  return withLedger(withProgress(walker, { isHealthNewsDue: false }), { health });
}

/** The dates wholly in a range that have no steps, and that no flight or wrong clock emptied. */
function emptyTimeIn(walker: Walker, range: TimeRange) {
  const { zones } = walker.timeline;
  const dates = loggedDatesOf(zones, range);
  const used = recordsIn(walker, dates).filter((day) => day.counted.steps > 0 || day.excuse);
  const usedDates = new Set(used.map(({ date }) => date));
  const empty = datesIn(dates).filter((date) => !usedDates.has(date));
  return empty.flatMap((date) => timeOn(zones, date)).filter((time) => liesIn(time, range));
}

/** The time for which Health is `allowed` to give steps, and the `ranges` of it to ask about now. */
export function planHealth(walker: Walker) {
  const { seenAt: now, health } = walker.ledger;
  const { revision, zones } = walker.timeline;
  const last = health?.revision === revision ? health.answeredAt : null;
  const isFirstToday = last === null || loggedDateAt(zones, last) !== walker.today.date;
  // A day more on each side, so that every day that is asked about comes whole.
  const wanted = [
    { from: Math.min(last ?? 0, now) - ASKED_AGAIN, to: now },
    ...(isFirstToday ? unreadIn(walker, ALL_TIME) : []),
  ].map((range) => widened(range, DAY));
  const fillable = inBoth(unzonedTime(walker), wanted).flatMap((time) => emptyTimeIn(walker, time));
  // Health never forgets, so a clock set back past onboarding has to last before it is believed.
  const onboardedAt = Date.parse(walker.profile.createdAt);
  const from = now < onboardedAt && now - startOf(walker) > ASKED_AGAIN ? 0 : onboardedAt;
  const allowed = inBoth([...countableTime(walker), ...fillable], [{ from, to: Infinity }]);
  const ranges = inBoth(inBoth(wanted, allowed), [{ from, to: now }]);
  return { askedAt: now, revision, allowed, ranges };
}

/** What one device or app says of each day. A record of over an hour adds only to its day's total. */
export function talliesOfSource(walker: Walker, { allowed }: Plan, records: StepPoint[]) {
  const isTimed = (record: StepPoint) => lengthOf(record) <= HOUR;
  const isUsable = (each: StepPoint) => isTimed(each) || allowed.some((time) => liesIn(each, time));
  const points = trimPoints(records.filter(isUsable), allowed);
  const timed = points.filter(isTimed);
  const whole = timed.length < points.length ? countBySlot(walker, points) : [];
  const byDate = groupBy(whole, ({ date }) => date);
  const totals = [...byDate].map(([date, slots]) => totalOnly(date, stepsOf(slots)));
  const counts = withActiveMinutes(countBySlot(walker, timed), timed);
  return [...talliesOf(walker, counts), ...totals];
}

/** A refusal looks like no steps, so Health proves only the dates on which it has some. */
export function takeHealth(walker: Walker, plan: Plan, tallies: readonly Tally[]): Walker {
  const { health } = walker.ledger;
  if (!health) return walker;
  const dates = [...new Set(tallies.flatMap(({ date, counted }) => (counted.steps ? date : [])))];
  const raised = raiseDays(walker, tallies);
  const stepsOn = (of: Walker, date: string) => dayOn(of, date)?.counted.steps ?? 0;
  const gained = dates.filter((date) => stepsOn(raised, date) > stepsOn(walker, date)).sort();
  const marked = changeDays(raised, gained, { hasHealthSteps: true });
  const proven = dates.flatMap((date) => timeOn(walker.timeline.zones, date));
  const revision = dates.length > 0 ? plan.revision : health.revision;
  const addedAt = gained.length > 0 ? plan.askedAt : health.addedAt;
  const noted = withLedger(marked, { health: { answeredAt: plan.askedAt, revision, addedAt } });
  const read = markRead(noted, inBoth(proven, plan.ranges));
  return gained[0] && gained[0] < walker.today.date ? rebuildAwards(read, gained[0]) : read;
}
