import type { DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { lastSeen } from '../counting/ledger';
import { dayOn } from '../days/pastDays';
import { HOUR } from '../time/calendar';

export interface AwaySummary {
  steps: number;
  xp: number;
  goalsMet: number;
  unread: DateRange | null;
}

const SHORTEST_ABSENCE = 3 * HOUR;
const FEWEST_STEPS = 100;

/** What one reading added after time away, or null if it is not worth a card. */
export function summariseAbsence(before: Walker, after: Walker): AwaySummary | null {
  if (lastSeen(after.ledger) - before.ledger.readAt < SHORTEST_ABSENCE) return null;
  const gains = [...after.pastDays.recent, after.today].map((day) => {
    const earlier = dayOn(before, day.date);
    return {
      steps: day.steps - (earlier?.steps ?? 0),
      xp: day.xpEarned - (earlier?.xpEarned ?? 0),
      metGoal: day.goalMet && !earlier?.goalMet,
    };
  });
  const steps = sum(gains.map((gain) => gain.steps));
  const hasUnread = after.progress.unread !== before.progress.unread;
  if (steps < FEWEST_STEPS && !hasUnread) return null;
  return {
    steps,
    xp: sum(gains.map((gain) => gain.xp)),
    goalsMet: gains.filter((gain) => gain.metGoal).length,
    unread: (hasUnread && after.progress.unread.at(-1)) || null,
  };
}
