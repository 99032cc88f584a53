import type { GapCause, Ledger } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { cutSpan } from './advance';
import { giveUpBefore } from './gaps';
import { horizonOf, spansOf, startOf } from './ledger';
import { settleMove } from './travel';
import { DAY, HOUR } from '../time/calendar';
import { holdsInstant } from '../time/ranges';
import { withLedger } from '../walker/walker';

/** About a day of wakes. A recorder that fails for this long is as good as none. */
const MOST_FAILED_HOURS = 12;

export function noteFailure(walker: Walker): Walker {
  const { failures, seenAt } = walker.ledger;
  if (failures && Math.abs(seenAt - failures.lastAt) < HOUR) return walker;
  return withLedger(walker, {
    failures: {
      hours: (failures?.hours ?? 0) + 1,
      firstAt: Math.min(failures?.firstAt ?? seenAt, seenAt),
      lastAt: seenAt,
    },
  });
}

export const keepsFailing = ({ failures }: Ledger) => (failures?.hours ?? 0) >= MOST_FAILED_HOURS;

const isSilentFor = (ledger: Ledger, duration: number) =>
  spansOf(ledger).every(({ to, recorded }) => recorded === 0 || to < ledger.seenAt - duration);

export function noteSilence(walker: Walker): Walker {
  const { ledger } = walker;
  const { seenAt, silentSince } = ledger;
  const isSilent = seenAt - startOf(ledger) >= DAY && isSilentFor(ledger, DAY);
  // A clock that leapt finds silence too, so that starts the wait again.
  const recorded = spansOf(ledger).findLast((span) => span.recorded > 0);
  const lastStepsAt = Math.max(recorded?.to ?? 0, ledger.retired.at(-1)?.to ?? 0);
  const quiet = { from: Math.max(horizonOf(ledger), lastStepsAt), to: seenAt };
  const goesOn = silentSince !== null && holdsInstant(quiet, silentSince);
  return withLedger(walker, { silentSince: isSilent ? (goesOn ? silentSince : seenAt) : null });
}

/** Starting the recorder again may erase what it holds, so one silent reading is not enough. */
export const seemsStopped = (ledger: Ledger) =>
  ledger.lostAccess
    ? isSilentFor(ledger, HOUR)
    : ledger.seenAt - (ledger.silentSince ?? Infinity) >= DAY;

/** Nothing before now can be read any more. What was still unread becomes a gap. */
export function startAfresh(walker: Walker, cause: GapCause, changes: Partial<Ledger>): Walker {
  const settled = settleMove(cutSpan(walker), []);
  return withLedger(giveUpBefore(settled, walker.ledger.seenAt, cause), changes);
}

/** The counter, if it was noted as the failures began, still has the steps since then. */
export const loseHistory = (walker: Walker) =>
  walker.ledger.counter
    ? withLedger(giveUpBefore(walker, walker.ledger.failures?.firstAt ?? 0, 'recorderStopped'), {
        historyDays: 0,
      })
    : startAfresh(walker, 'recorderStopped', { historyDays: 0 });

/** Android's transfer carries the ledger to a new phone, whose recorder and counter start anew. */
export function noteInstall(walker: Walker, installId: string | null): Walker {
  const known = walker.ledger.installId;
  if (installId === known) return walker;
  return known === null
    ? withLedger(walker, { installId })
    : startAfresh(walker, 'betweenPhones', {
        installId,
        countingSince: walker.ledger.seenAt,
        historyDays: 0,
        counter: null,
      });
}
