import type { DateKey, LocalTime } from '@/types/time';
import type { WidgetFacts, WidgetFigures } from '@/types/widget';

import { levelAt } from '../climb/levels';
import { dateAt, offsetAt, startOfDate } from '../time/calendar';

/** A date of which the app knows nothing starts from 0, with no streak. */
export function widgetOn(
  { days, goal, xp, look, readAt }: WidgetFacts,
  date: DateKey,
): WidgetFigures {
  const known = days.find((day) => day.date === date);
  const day = known ?? { date, steps: 0, goal, isMet: false, streak: null };
  return { ...day, xp, look, level: levelAt(xp), countedAt: readAt };
}

/** What a widget shows at any instant. */
export function widgetAt(facts: WidgetFacts, { now, zone }: LocalTime): WidgetFigures {
  const date = dateAt(now, zone);
  const figures = widgetOn(facts, date);
  // A flight that the app has not seen may put steps on a day that had ended.
  const hasFlown = offsetAt(now, zone) !== offsetAt(now, facts.zone);
  return {
    ...figures,
    streak: hasFlown ? null : figures.streak,
    countedAt: Math.max(facts.readAt, startOfDate(date, zone)),
  };
}
