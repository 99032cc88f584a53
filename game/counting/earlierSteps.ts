import type { DatedSteps, EarlierSteps } from '@/types/diary';
import type { Walker } from '@/types/walker';

import { askAfresh, oldestRememberedAt, startOf } from './ledger';
import { markRead } from './readTime';
import { raiseDay, totalOnly } from './tally';
import { zoneAt } from '../clock/zoneLog';
import { addToDiary } from '../days/diary';
import { dayOrBlank } from '../days/pastDays';
import { withoutMorning } from '../duels/myTotal';
import { dateAt, datesIn, endOfDate, startOfDate } from '../time/calendar';
import { rebuildAwards } from '../walker/judgeDays';
import { withProfile, withProgress } from '../walker/walker';

/** The days that the phone still holds from their midnight on, the last of them up to the start. */
export function planEarlierSteps(walker: Walker) {
  const [oldest, start] = [oldestRememberedAt(walker.ledger), startOf(walker)];
  if (start <= oldest || start > walker.ledger.seenAt) return [];
  const zone = zoneAt(walker.timeline.zones, start);
  return datesIn({ first: dateAt(oldest, zone), last: dateAt(start, zone) })
    .map((date) => {
      const to = Math.min(start, endOfDate(date, zone));
      return { date, from: startOfDate(date, zone), to };
    })
    .filter(({ from, to }) => from >= oldest && from < to);
}

function morningOf(walker: Walker) {
  const to = startOf(walker);
  const zone = zoneAt(walker.timeline.zones, to);
  const date = dateAt(to, zone);
  return { date, from: startOfDate(date, zone), to };
}

export function earlierStepsOf(
  walker: Walker,
  answered: readonly DatedSteps[],
): EarlierSteps | null {
  const walked = answered.filter(({ steps }) => steps > 0);
  if (walked.length === 0) return null;
  const first = morningOf(walker).date;
  return {
    morning: walked.find(({ date }) => date === first)?.steps ?? 0,
    days: walked.filter(({ date }) => date < first),
  };
}

/** The start moves back to its midnight, and the days before it go to the diary. */
export function acceptEarlierSteps(walker: Walker, { morning, days }: EarlierSteps): Walker {
  if (walker.progress.earlierStepsAnswer === 'accepted') return walker;
  const { date, ...time } = morningOf(walker);
  const started = withProfile(walker, { createdAt: new Date(time.from).toISOString() });
  const whole = totalOnly(date, dayOrBlank(walker, date).counted.steps + morning);
  const counted = askAfresh(markRead(raiseDay(started, whole), [time]));
  const accepted = addToDiary(withoutMorning(counted, date, morning), 'phone', days);
  return rebuildAwards(withProgress(accepted, { earlierStepsAnswer: 'accepted' }), date);
}

export const declineEarlierSteps = (walker: Walker) =>
  withProgress(walker, { earlierStepsAnswer: walker.progress.earlierStepsAnswer ?? 'declined' });
