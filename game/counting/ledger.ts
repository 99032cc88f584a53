import type { Ledger, Span } from '@/types/ledger';
import type { DateKey, Instant } from '@/types/time';
import type { Boost } from '@/types/walker';

import { DAY } from '../time/calendar';

export const newSpan = (date: DateKey, from: Instant, boosted = false): Span => ({
  date,
  from,
  to: from,
  boosted,
  steps: 0,
  watchSteps: 0,
  fullyWatched: false,
  settledSteps: 0,
});

export const newLedger = (date: DateKey, since: Instant): Ledger => ({
  countingSince: since,
  past: [],
  current: newSpan(date, since),
  readAt: since,
  settledAt: since,
  historyDays: 0,
  recordingSince: null,
  failingSince: null,
  leftAt: since,
  misdated: [],
});

export const spansOf = (ledger: Ledger) => [...ledger.past, ledger.current];

export const lastSeen = (ledger: Ledger) => ledger.current.to;

export const keepsHistory = (ledger: Ledger) => ledger.historyDays > 0;

/** The earliest instant that the phone still remembers. */
export const horizonOf = (ledger: Ledger) => lastSeen(ledger) - ledger.historyDays * DAY;

export const boostAt = (boosts: readonly Boost[], instant: Instant) =>
  boosts.find((boost) => boost.from <= instant && instant < boost.to);

const canJoin = (a: Span, b: Span) =>
  a.date === b.date && a.boosted === b.boosted && !a.fullyWatched && !b.fullyWatched;

/** Joins like spans, so that a day costs one query however often the app was opened. */
export function appendSpan(spans: readonly Span[], span: Span): Span[] {
  const last = spans.at(-1);
  if (span.to === span.from && span.steps === 0) return [...spans];
  if (!last || !canJoin(last, span)) return [...spans, span];
  return [
    ...spans.slice(0, -1),
    {
      ...last,
      to: span.to,
      steps: last.steps + span.steps,
      watchSteps: last.watchSteps + span.watchSteps,
      settledSteps: last.settledSteps + span.settledSteps,
    },
  ];
}
