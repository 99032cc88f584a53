import type { Backup } from '@/types/backup';
import type { Gap, Handover } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Profile, Walker } from '@/types/walker';

import { readBackTo } from '../counting/advance';
import { closeGaps, tidyGaps } from '../counting/gaps';
import { horizonOf, spansOf } from '../counting/ledger';
import { hasExactHours, hourOf } from '../days/day';
import { dayOn } from '../days/pastDays';
import { DAY, EVERY_DATE, dateAt, endOfHourAt, hourAt, startOfDate } from '../time/calendar';
import { holdsInstant, overlap, within, without } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** The time whose steps one side has. */
export const readTime = ({ createdAt }: Profile, until: Instant, gaps: Gap[]) =>
  without([{ from: Date.parse(createdAt), to: until }], gaps);

/** The time that neither side has read, any between the two included. */
function mergeGaps({ profile, ledger, gaps }: Walker, backup: Backup): Gap[] {
  const between: Gap = {
    ...EVERY_DATE,
    from: backup.savedAt,
    to: Date.parse(profile.createdAt),
    zones: [ledger.zone, ledger.zone],
    cause: 'betweenPhones',
    // Less than a day is no news.
    isTold: Date.parse(profile.createdAt) - backup.savedAt < DAY,
  };
  const beforeThisPhone = within([...backup.gaps, between], { from: 0, to: between.to });
  const saved = within(readTime(backup.profile, backup.savedAt, backup.gaps), {
    from: between.to,
    to: Infinity,
  });
  return tidyGaps([...beforeThisPhone, ...without(gaps, saved)]);
}

/** If this phone was counting as the backup was made, only history can split that hour. */
function handoverOf(walker: Walker, { savedAt, days }: Backup): Handover[] {
  const { profile, ledger, gaps } = walker;
  if (!readTime(profile, ledger.seenAt, gaps).some((read) => holdsInstant(read, savedAt)))
    return [];
  const [date, hour] = [dateAt(savedAt, ledger.zone), hourAt(savedAt, ledger.zone)];
  const day = days.findLast((each) => each.date === date);
  // Hours that are not exact are taken only along with the larger total.
  const ownSteps = dayOn(walker, date)?.counted.steps ?? 0;
  if (!day || (!hasExactHours(day) && day.counted.steps < ownSteps)) return [];
  const saved = hourOf(day, hour);
  const nextSpan = spansOf(ledger).find((span) => span.from >= savedAt);
  const to = Math.min(endOfHourAt(savedAt, ledger.zone), nextSpan?.from ?? Infinity);
  return saved.steps > 0 && to > savedAt ? [{ from: savedAt, to, date, hour, saved }] : [];
}

/**
 * Prepares the ledger for a backup's days, so that it makes no difference whether this phone's own
 * history is read before them or after. `remembersEarlier` says that it has some from before the app.
 */
export function mergeLedger(walker: Walker, backup: Backup, remembersEarlier: boolean): Walker {
  const { ledger } = walker;
  const gaps = mergeGaps(walker, backup);
  const remembered = { from: horizonOf(ledger), to: ledger.countingSince };
  const unread = remembersEarlier ? within(gaps, remembered) : [];
  const countingSince = unread[0]?.from ?? ledger.countingSince;
  // Steps from before onboarding were only noted. Now they are to be counted.
  const retired = ledger.retired.filter((point) => !unread.some((gap) => overlap(gap, point) > 0));
  const merged = withLedger({ ...walker, gaps }, { countingSince, retired });
  const extended = unread.length > 0 ? readBackTo(merged, countingSince) : merged;

  const isOwn = ledger.countingSince === backup.countingSince;
  return withLedger(extended, {
    past: extended.ledger.past.map((span) =>
      span.from < backup.savedAt ? { ...span, isShared: true } : span,
    ),
    handovers: [...ledger.handovers, ...(isOwn ? [] : handoverOf(walker, backup))],
  });
}

/**
 * A new phone answers 0 for the time before it was set up. So the time between two phones counts as
 * read only from the first day on which this one recorded steps.
 */
export function closeGapBetweenPhones(walker: Walker): Walker {
  const { ledger, gaps } = walker;
  const gap = gaps.findLast(
    ({ cause, to }) => cause === 'betweenPhones' && to > ledger.countingSince,
  );
  const first = gap && (ledger.retired[0] ?? spansOf(ledger).find((span) => span.recorded > 0));
  if (!gap || !first) return walker;
  const firstDay = startOfDate(dateAt(first.from, ledger.zone), ledger.zone);
  return closeGaps(walker, {
    from: Math.max(gap.from, ledger.countingSince, horizonOf(ledger), firstDay),
    to: gap.to,
  });
}
