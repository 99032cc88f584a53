import type { Visit, Walker } from '@/types/walker';

import { stepsOf } from '../counting/points';
import { recordsIn } from '../days/pastDays';
import { daysBetween } from '../time/calendar';
import type { GameState } from '../walker/gameState';

export interface AwaySummary {
  steps: number;
  xp: number;
  goalsMet: number;
}

export const visitOf = ({ today, ledger }: Walker, totalXp: number): Visit => ({
  at: ledger.seenAt,
  date: today.date,
  steps: today.steps,
  totalXp,
});

interface Facts {
  lastVisit: Visit;
  walker: Walker;
  game: GameState;
}

/** What was counted since the last visit, or null unless a whole day passed without one. */
export function summariseAbsence({ lastVisit: visit, walker, game }: Facts): AwaySummary | null {
  if (daysBetween(visit.date, walker.today.date) < 2) return null;
  const days = recordsIn(walker, { first: visit.date, last: walker.today.date });
  const steps = stepsOf(days) - visit.steps;
  const newlyMet = days.filter(
    (day) => day.goalMet && (day.date > visit.date || visit.steps < day.startingGoal),
  );
  return steps > 0
    ? { steps, xp: game.lifetime.totalXp - visit.totalXp, goalsMet: newlyMet.length }
    : null;
}
