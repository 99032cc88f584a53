import type { Ledger, Span, StepPoint } from '@/types/ledger';
import type { DateKey, LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';

import { newSpan } from './spans';
import { DAY, dateAt, earlierDate, hourAt } from '../time/calendar';
import { inOrder } from '../time/ranges';

/** Every hour of the longest that a phone remembers. */
const RETIRED_KEPT = 240;

export const newLedger = ({ now, zone }: LocalTime): Ledger => ({
  countingSince: now,
  seenAt: now,
  zone,
  past: [],
  current: newSpan({ from: now, to: now, steps: 0 }, dateAt(now, zone), hourAt(now, zone)),
  retired: [],
  readAt: now,
  historyDays: 0,
  counter: null,
  installId: null,
  lostAccess: false,
  failures: null,
  silentSince: null,
  looksBackUntil: now + DAY,
  move: null,
  handovers: [],
  absence: null,
  doubt: null,
  leftBehind: null,
});

export const spansOf = (ledger: Ledger) => [...ledger.past, ledger.current];

/** The reverse of `spansOf`. */
export const asLedgerSpans = (ledger: Ledger, spans: readonly Span[]) => ({
  past: spans.slice(0, -1),
  current: spans.at(-1) ?? ledger.current,
});

export const startOf = (ledger: Ledger) => (ledger.past[0] ?? ledger.current).from;

export const keepsHistory = (ledger: Ledger) => ledger.historyDays > 0;

/** The earliest instant that the phone still remembers. */
export const horizonOf = (ledger: Ledger) => ledger.seenAt - ledger.historyDays * DAY;

/** The first date that still waits to be read: the open one, unless a closed one does. */
export const firstWaitingDate = ({ ledger, today }: Pick<Walker, 'ledger' | 'today'>): DateKey =>
  ledger.past
    .slice(ledger.past.findLastIndex((span) => span.to <= ledger.readAt) + 1)
    .reduce((first, span) => (span.isDoubted ? first : earlierDate(first, span.date)), today.date);

/** The ledger's retired spans with these added, or put in place of their earlier selves. */
export function retire({ retired, seenAt }: Ledger, spans: readonly StepPoint[]): StepPoint[] {
  const points = [...retired, ...spans]
    .filter(({ steps }) => steps > 0)
    .map(({ from, to, steps }) => [from, { from, to, steps }] as const);
  const all = inOrder([...new Map(points).values()]);
  const present = all.findLastIndex(({ from }) => from < seenAt) + 1;
  return all.slice(Math.max(0, present - RETIRED_KEPT), present + 2 * RETIRED_KEPT);
}

/** The latest that the walker is known to have been walking, to within the hour. */
export const lastWalkingAt = (ledger: Ledger) =>
  spansOf(ledger).findLast(({ steps }) => steps > 0)?.to;
