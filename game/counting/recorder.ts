import type { Ledger, RecorderMemory, StepPoint } from '@/types/ledger';
import type { Instant } from '@/types/time';
import type { Walker } from '@/types/walker';

import { beginHistory } from './history';
import { withLedger, withTimeline } from './ledger';
import { cutAfterLastSteps, explainUnread, withReadTime } from './readTime';
import { DAY, HOUR } from '../time/calendar';
import { joined, without } from '../time/ranges';

/** About a day of wakes. A recorder that fails for this long needs the counter beside it. */
const MOST_FAILED_HOURS = 12;

const newRecorder = (startedAt: Instant): RecorderMemory => ({
  startedAt,
  failedHours: 0,
  failedAt: 0,
  lastStepAt: startedAt,
  foundSilentAt: null,
});

const withRecorder = (walker: Walker, change: (recorder: RecorderMemory) => RecorderMemory) =>
  withLedger(walker, {
    recorder: change(walker.ledger.recorder ?? newRecorder(walker.ledger.readAt)),
  });

export const noteFailure = (walker: Walker) =>
  withRecorder(walker, (recorder) =>
    Math.abs(walker.ledger.seenAt - recorder.failedAt) < HOUR
      ? recorder
      : { ...recorder, failedHours: recorder.failedHours + 1, failedAt: walker.ledger.seenAt },
  );

export const keepsFailing = ({ recorder }: Ledger) =>
  (recorder?.failedHours ?? 0) >= MOST_FAILED_HOURS;

/** A recorder that answers needs no counter. */
export const noteAnswer = (walker: Walker, points: readonly StepPoint[]) =>
  withRecorder(withLedger(walker, { counter: null }), (recorder) => {
    const now = walker.ledger.seenAt;
    const latest = points.findLast(({ from }) => from < now)?.to ?? 0;
    const lastStepAt = Math.min(now, Math.max(recorder.lastStepAt, latest));
    // A clock that leapt finds silence too, so that starts the wait again.
    const since = recorder.foundSilentAt ?? now;
    const goesOn = lastStepAt < since && since <= now;
    const foundSilentAt = now - lastStepAt < DAY ? null : goesOn ? since : now;
    return { ...recorder, failedHours: 0, failedAt: 0, lastStepAt, foundSilentAt };
  });

/** Starting the recorder again may erase what it holds, so one silent reading is not enough. */
export function seemsStopped({ recorder, lostAccess, seenAt }: Ledger) {
  if (!recorder) return false;
  if (lostAccess) return seenAt - recorder.lastStepAt >= HOUR;
  return seenAt - (recorder.foundSilentAt ?? Infinity) >= DAY;
}

/** It is not running, and what it held is gone. */
export const loseRecorder = (walker: Walker) =>
  withLedger(walker, { history: null, recorder: null });

/** It was started just now, so it holds no step that the days do. */
export function beginRecorder(walker: Walker, days: number): Walker {
  const now = walker.ledger.seenAt;
  const ended = explainUnread(cutAfterLastSteps(loseRecorder(walker)), now, 'recorderStopped');
  return withLedger(beginHistory(ended, days, now), { recorder: newRecorder(now), counter: null });
}

/** Its zeros were no readings after all, so the time of its silence is unread. */
export function distrustSilence(walker: Walker): Walker {
  const { recorder, lostAccess, readAt, seenAt } = walker.ledger;
  const from = Math.max(recorder?.lastStepAt ?? seenAt, lostAccess ? readAt : 0);
  const silence = [{ from, to: seenAt }];
  return withReadTime(walker, without(walker.timeline.read, silence), silence);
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
