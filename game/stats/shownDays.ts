import type { DateKey, DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { lengthOf } from './periods';
import { dayOn } from '../days/pastDays';
import { datesFrom } from '../time/calendar';
import type { GameState } from '../walker/gameState';

export interface Lookback {
  walker: Walker;
  game: Pick<GameState, 'firstDate'>;
}

/** How a date went. A blank one is before the walker's time, or still to come. */
export type Outcome = 'met' | 'saved' | 'unmet' | 'unread' | 'earlier' | 'blank';

export interface ShownDay {
  date: DateKey;
  steps: number;
  goal: number | null;
  outcome: Outcome;
}

export function shownDay({ walker, game }: Lookback, date: DateKey): ShownDay {
  const day = dayOn(walker, date);
  if (date > walker.today.date || date < game.firstDate)
    return { date, steps: 0, goal: null, outcome: 'blank' };
  const unmet = day?.savedByStreakSaver ? 'saved' : 'unmet';
  return {
    date,
    steps: day?.steps ?? 0,
    goal: day?.dailyGoal ?? null,
    outcome: day?.goalMet ? 'met' : unmet,
  };
}

export const shownDays = (lookback: Lookback, range: DateRange) =>
  datesFrom(range.first, lengthOf(range)).map((date) => shownDay(lookback, date));

/** From the first date that has anything to show until today. */
export const shownDates = ({ walker, game }: Lookback): DateRange => ({
  first: game.firstDate,
  last: walker.today.date,
});

export function totalOf(days: readonly ShownDay[]) {
  const stepsOf = (some: readonly ShownDay[]) => sum(some.map((day) => day.steps));
  const steps = stepsOf(days);
  return {
    steps,
    earlierSteps: stepsOf(days.filter((day) => day.outcome === 'earlier')),
    average: Math.round(steps / Math.max(1, days.filter((day) => day.outcome !== 'blank').length)),
  };
}
