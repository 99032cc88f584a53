import type { Ledger, RecorderMemory, StepPoint } from '@/types/ledger';
import type { Walker } from '@/types/walker';

import { withHistory } from './history';
import { withLedger, withTimeline } from './ledger';
import { cutAfterLastSteps, explainUnread, markUnread } from './readTime';
import { DAY, HOUR } from '../time/calendar';
import { joined } from '../time/ranges';

/** About a day of wakes. A recorder that fails for this long needs the counter beside it. */
const MOST_FAILED_HOURS = 12;
const NO_FAILURE = { failedHours: 0, failedAt: 0 };

const recorderOf = ({ recorder, readAt }: Ledger, startedAt = readAt): RecorderMemory =>
  recorder ?? { startedAt, lastStepAt: startedAt, foundSilentAt: null, ...NO_FAILURE };

export function noteFailure(walker: Walker): Walker {
  const recorder = recorderOf(walker.ledger);
  const failure = { failedHours: recorder.failedHours + 1, failedAt: walker.ledger.seenAt };
  if (Math.abs(failure.failedAt - recorder.failedAt) < HOUR) return walker;
  return withLedger(walker, { recorder: { ...recorder, ...failure } });
}

export const isTrusted = ({ history, recorder }: Ledger) =>
  !!history && (recorder?.failedHours ?? 0) < MOST_FAILED_HOURS;

/** A recorder that answers needs no counter. */
export function noteAnswer(walker: Walker, points: readonly StepPoint[]): Walker {
  const before = recorderOf(walker.ledger);
  const now = walker.ledger.seenAt;
  const latest = points.findLast(({ from }) => from < now)?.to ?? 0;
  const lastStepAt = Math.min(now, Math.max(before.lastStepAt, latest));
  // A clock that leapt finds silence too, so that starts the wait again.
  const since = before.foundSilentAt ?? now;
  const silentSince = lastStepAt < since && since <= now ? since : now;
  const foundSilentAt = now - lastStepAt < DAY ? null : silentSince;
  const recorder = { ...before, ...NO_FAILURE, lastStepAt, foundSilentAt };
  return withLedger(walker, { recorder, counter: null });
}

/** Starting the recorder again may erase what it holds, so one silent reading is not enough. */
export function seemsStopped({ recorder, lostAccess, seenAt }: Ledger) {
  if (!recorder) return false;
  if (lostAccess) return seenAt - recorder.lastStepAt >= HOUR;
  return seenAt - (recorder.foundSilentAt ?? Infinity) >= DAY;
}

/** It is not running, and what it held is gone. */
export const loseRecorder = (walker: Walker) =>
  withLedger(walker, { history: null, recorder: null });

/** It was started just now. If that was for its silence, its zeros were no readings after all. */
export function beginRecorder(walker: Walker, days: number): Walker {
  const { recorder: silent, lostAccess, readAt, seenAt: now } = walker.ledger;
  const from = Math.max(silent?.lastStepAt ?? now, lostAccess ? readAt : 0);
  const unread = markUnread(walker, { from, to: now });
  const ended = explainUnread(cutAfterLastSteps(loseRecorder(unread)), now, 'recorderStopped');
  const recorder = recorderOf(ended.ledger, now);
  return withLedger(withHistory(ended, { days, answeredAt: now }), { recorder, counter: null });
}

/** Android's transfer carries all that is stored to a new phone, where every source starts anew. */
export function noteInstall(walker: Walker, installId: string): Walker {
  const { installId: known, countingSince, filedUntil, seenAt } = walker.ledger;
  if (known === installId) return walker;
  if (known === null) return withLedger(walker, { installId });
  const installs = joined([...walker.timeline.installs, { from: countingSince, to: filedUntil }]);
  const moved = explainUnread(withTimeline(walker, { installs }), seenAt, 'betweenPhones');
  const fresh = { installId, countingSince: seenAt, counter: null, health: null };
  return withLedger(loseRecorder(moved), fresh);
}
