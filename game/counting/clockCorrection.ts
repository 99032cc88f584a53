import type { ClosedDay, DayRecord } from '@/types/day';
import type { Span, StepPoint } from '@/types/ledger';
import type { DateKey, Instant, LocalTime } from '@/types/time';
import type { Awards, Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { REVISABLE_DAYS, advance, cutSpan } from './advance';
import { keepsHistory, lastSeen, newSpan, spansOf } from './ledger';
import { minuteOf } from './minutes';
import { addSteps, closeDay, openDay, ownSteps, reopenDay, withSettings } from '../days/day';
import { allClosedDays, pastDaysOf } from '../days/pastDays';
import {
  MINUTE,
  dateAt,
  daysBetween,
  endOfDate,
  laterDate,
  shiftDate,
  startOfDate,
} from '../time/calendar';
import { withLedger, withProgress } from '../walker/walker';

/** A phone's own time sync moves the clock back by less than this. */
const CLOCK_JITTER = MINUTE;
/** A clock that shows an earlier date has lost its setting. */
const EARLIEST_TRUE_DATE = '2025-01-01';

/**
 * The clock has gone back: was it ahead before, or is it behind now? A clock that ran ahead leapt
 * over days in which nobody walked. If the days it now points at were lived, they are left alone.
 */
export function wasClockAhead(walker: Walker, { now, zone }: LocalTime): boolean {
  const { today, ledger, pastDays } = walker;
  if (now >= lastSeen(ledger) - CLOCK_JITTER) return false;
  if (now >= today.start) return true;
  const date = dateAt(now, zone);
  if (date < EARLIEST_TRUE_DATE) return false;

  const isArchived = date < (pastDays.archiveTotals.lastDate ?? '');
  const days = isArchived ? allClosedDays(pastDays) : pastDays.recent;
  const firstLived = days.find((day) => day.date > date && day.steps > 0)?.date ?? today.date;
  const emptyDays = daysBetween(date, firstLived) - 1;
  const livedDays = daysBetween(firstLived, today.date);
  if (now < Date.parse(walker.profile.createdAt)) return livedDays <= 1 && emptyDays > 0;
  return emptyDays > 0 ? emptyDays >= livedDays : livedDays === 0 && now >= ledger.leftAt;
}

/** Steps in the open day's minutes that the clock has yet to reach. */
function stepsAheadToday({ today, ledger }: Walker, now: Instant): StepPoint[] {
  const nextMinute = minuteOf(now) + 1;
  const ahead = today.minutes.slice(nextMinute - minuteOf(today.start));
  const from = (nextMinute + ahead.findIndex((steps) => steps > 0)) * MINUTE;
  return [{ from, to: lastSeen(ledger), steps: Math.min(sum(ahead), ownSteps(today)) }];
}

/** Rebuilds the ledger from the days, so that the phone's history of them is read again. */
function rewindLedger(walker: Walker, until: Instant, ahead: readonly StepPoint[]): Walker {
  const countingSince = Math.min(walker.ledger.countingSince, until);
  const spanOf = (day: DayRecord, to: Instant): Span => ({
    ...newSpan(day.date, Math.max(day.start, countingSince)),
    to,
    steps: ownSteps(day),
    watchSteps: ownSteps(day),
  });
  const { recordingSince, misdated } = walker.ledger;
  const rewound = withLedger(walker, {
    countingSince,
    past: walker.pastDays.recent
      .slice(-REVISABLE_DAYS)
      .filter((day) => day.end > countingSince)
      .map((day) => spanOf(day, day.end)),
    current: spanOf(walker.today, until),
    readAt: until,
    settledAt: countingSince,
    leftAt: until,
    failingSince: null,
    recordingSince: recordingSince && Math.min(recordingSince, until),
    misdated: [...misdated, ...ahead]
      .filter((point) => point.steps > 0)
      .map(({ from, to, steps }) => ({ from, to, steps })),
  });
  return cutSpan(rewound);
}

function rewindWithinDay(walker: Walker, now: Instant): Walker {
  const ahead = stepsAheadToday(walker, now);
  const today = {
    ...walker.today,
    carriedSteps: walker.today.carriedSteps + sum(ahead.map((point) => point.steps)),
  };
  return rewindLedger({ ...walker, today }, now, ahead);
}

function carryInto<Day extends DayRecord>(day: Day, misdated: DayRecord): Day {
  return {
    ...addSteps(day, misdated.steps, misdated.xpEarned),
    carriedSteps: day.carriedSteps + misdated.steps,
    activeMinutes: day.activeMinutes + misdated.activeMinutes,
  };
}

/** Adds days, already moved to their true dates, to whatever those dates hold. */
function carryDays(walker: Walker, moved: readonly ClosedDay[], zone: string): Walker {
  const days = new Map(allClosedDays(walker.pastDays).map((day) => [day.date, day]));
  let { today } = walker;
  for (const day of moved) {
    if (day.date === today.date) {
      today = carryInto(today, day);
      continue;
    }
    const blank = openDay(day.date, startOfDate(day.date, zone), day);
    const held = days.get(day.date) ?? closeDay(blank, endOfDate(day.date, zone));
    days.set(day.date, carryInto(held, day));
  }
  return { ...walker, today, pastDays: pastDaysOf([...days.values()]) };
}

function redateFacts(walker: Walker, date: DateKey, redate: (date: DateKey) => DateKey): Walker {
  const { goalCheeredOn, lastSaverUsedDate, unread } = walker.progress;
  const redateAll = (awards: Awards) =>
    Object.fromEntries(Object.entries(awards).map(([id, earned]) => [id, redate(earned)]));
  const redated = {
    ...walker,
    completions: redateAll(walker.completions),
    badges: redateAll(walker.badges),
    duels: walker.duels.map((duel) => (duel.endDate >= date ? { ...duel, mySteps: null } : duel)),
  };
  return withProgress(redated, {
    goalCheeredOn: goalCheeredOn && redate(goalCheeredOn),
    lastSaverUsedDate: lastSaverUsedDate && lastSaverUsedDate <= date ? lastSaverUsedDate : null,
    unread: unread.filter((range) => range.last < date),
  });
}

function rewindDays(walker: Walker, time: LocalTime): Walker {
  const { now, zone } = time;
  const date = dateAt(now, zone);
  const days = [...allClosedDays(walker.pastDays), closeDay(walker.today, lastSeen(walker.ledger))];
  const isTrue = (day: ClosedDay) => day.date <= date && day.start <= now;
  const trueDays = days.filter(isTrue);
  const lastTrue =
    trueDays.pop() ?? closeDay(openDay(date, startOfDate(date, zone), walker.profile), now);

  const error = daysBetween(date, walker.today.date);
  const redate = (wrong: DateKey) =>
    wrong > date ? laterDate(lastTrue.date, shiftDate(wrong, -error)) : wrong;

  const reopened = withSettings(
    reopenDay(lastTrue),
    lastTrue.date === date ? walker.profile : lastTrue,
  );
  // The phone's history will fill the reopened day's minutes in again.
  const today = keepsHistory(walker.ledger) ? { ...reopened, activeMinutes: 0 } : reopened;
  const rewound = rewindLedger(
    { ...redateFacts(walker, date, redate), today, pastDays: pastDaysOf(trueDays) },
    Math.min(lastTrue.end, now),
    spansOf(walker.ledger).filter((span) => span.date > lastTrue.date),
  );
  const moved = days
    .filter((day) => !isTrue(day) && day.steps > 0)
    .map((day) => ({ ...day, date: redate(day.date) }));
  return carryDays(advance(rewound, time), moved, zone);
}

/** Brings the walker to what the clock says now, forward or, after a correction, back. */
export function followClock(walker: Walker, time: LocalTime, watching = false): Walker {
  if (!wasClockAhead(walker, time)) return advance(walker, time, watching);
  const boosts = walker.progress.boosts.filter((boost) => boost.from <= time.now);
  const corrected = withProgress(walker, { boosts });
  return time.now >= walker.today.start
    ? rewindWithinDay(corrected, time.now)
    : rewindDays(corrected, time);
}
