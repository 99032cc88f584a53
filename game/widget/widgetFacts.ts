import type { Walker } from '@/types/walker';
import type { WidgetDay, WidgetFacts } from '@/types/widget';

import { timeOn } from '../clock/zoneLog';
import { blankDay, withSettings } from '../days/day';
import { dayOn } from '../days/pastDays';
import { MOST_DATES_APART, datesFrom, isNextDate, shiftDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';

/** Midnight or a flight can make any of these today before the app looks again. */
function nearbyDays(walker: Walker, { caughtUp, streak }: GameState): WidgetDay[] {
  const { today, profile } = walker;
  const dates = datesFrom(shiftDate(today.date, -MOST_DATES_APART), 2 * MOST_DATES_APART + 1);
  return dates.map((date) => {
    const held = dayOn(walker, date) ?? blankDay(date, profile);
    const day = date > today.date ? withSettings(held, profile) : held;
    const followsMetDay = today.goalMet && isNextDate(today.date, date);
    const isStreakKnown = caughtUp && (date === today.date || followsMetDay);
    return {
      date,
      steps: day.steps,
      goal: day.dailyGoal,
      isMet: day.goalMet,
      streak: isStreakKnown ? streak + Number(followsMetDay) : null,
    };
  });
}

export function widgetFactsOf(walker: Walker, game: GameState): WidgetFacts {
  const { profile, ledger, timeline, today } = walker;
  const stay = timeOn(timeline.zones, today.date).findLast(({ from }) => from <= ledger.seenAt);
  return {
    days: nearbyDays(walker, game),
    goal: profile.dailyGoal,
    xp: game.lifetime.totalXp,
    look: { skin: profile.skin, jacket: profile.jacket },
    readAt: ledger.readAt,
    zone: ledger.zone,
    countsFrom: Math.max(Date.parse(profile.createdAt), stay?.from ?? ledger.seenAt),
  };
}
