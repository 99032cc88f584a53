import type { Tally } from '@/types/day';
import type { EarlierSteps } from '@/types/diary';
import type { Walker } from '@/types/walker';

import { askAfresh, memoryOf, startOf } from './ledger';
import { markRead } from './readTime';
import { raiseDay, totalOnly } from './tally';
import { zoneAt } from '../clock/zoneLog';
import { addToDiary } from '../days/diary';
import { dayOrBlank } from '../days/pastDays';
import { withoutMorning } from '../duels/myTotal';
import { dateAt, datesIn, startOfDate, wholeOf } from '../time/calendar';
import { within } from '../time/ranges';
import { rebuildAwards } from '../walker/judgeDays';
import { withProfile, withProgress } from '../walker/walker';

/** The days that the phone still holds from their midnight on, the last of them up to the start. */
export function planEarlierSteps(walker: Walker) {
  const oldest = walker.ledger.seenAt - memoryOf(walker);
  const { date: last, zone, to: start } = morningOf(walker);
  if (start <= oldest || start > walker.ledger.seenAt) return [];
  const dates = datesIn({ first: dateAt(oldest, zone), last });
  const days = dates.map((date) => ({ date, ...wholeOf(date, zone) }));
  return within(days, { from: 0, to: start }).filter(({ from }) => from >= oldest);
}

function morningOf(walker: Walker) {
  const to = startOf(walker);
  const zone = zoneAt(walker.timeline.zones, to);
  const date = dateAt(to, zone);
  return { date, zone, from: startOfDate(date, zone), to };
}

export function earlierStepsOf(walker: Walker, totals: readonly Tally[]): EarlierSteps | null {
  const walked = totals.flatMap(({ date, counted: { steps } }) => (steps ? { date, steps } : []));
  const days = walked.filter(({ date }) => date < morningOf(walker).date);
  return walked.length > 0 ? { days, morning: walked[days.length]?.steps ?? 0 } : null;
}

/** The start moves back to its midnight, and the days before it go to the diary. */
export function acceptEarlierSteps(walker: Walker, { morning, days }: EarlierSteps): Walker {
  if (walker.progress.earlierStepsAnswer === 'accepted') return walker;
  const { date, from, to } = morningOf(walker);
  const started = withProfile(walker, { createdAt: new Date(from).toISOString() });
  const whole = totalOnly(date, dayOrBlank(walker, date).counted.steps + morning);
  const counted = askAfresh(markRead(raiseDay(started, whole), [{ from, to }]));
  const accepted = addToDiary(withoutMorning(counted, date, morning), 'phone', days);
  return rebuildAwards(withProgress(accepted, { earlierStepsAnswer: 'accepted' }), date);
}

export const declineEarlierSteps = (walker: Walker) =>
  withProgress(walker, { earlierStepsAnswer: walker.progress.earlierStepsAnswer ?? 'declined' });
