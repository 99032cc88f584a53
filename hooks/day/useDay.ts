import { dayOn } from '@/game/days/pastDays';
import { shownDays } from '@/game/stats/shownDays';
import { isRealDate } from '@/game/time/calendar';
import type { DateKey } from '@/types/time';

import { useAppState } from '../common/useEngine';

/** Undefined where a link names no date, or one still to come. Only a counted day has a `record`. */
export const useDay = (date: DateKey) =>
  useAppState((state) => {
    if (!isRealDate(date) || date > state.walker.today.date) return undefined;
    const [day] = shownDays(state, { first: date, last: date });
    return day && { ...day, record: day.source ? undefined : dayOn(state.walker, date) };
  });

export type OpenedDay = NonNullable<ReturnType<typeof useDay>>;
