import { useMemo, useState } from 'react';

import { periodAround, shareDates } from '@/game/stats/periods';
import { shiftDate } from '@/game/time/calendar';
import type { DateKey, DateRange } from '@/types/time';
import { formatMonth } from '@/utils/formatCalendar';

import { useShownDates, useShownDays } from './useShownDays';

export function useMonth() {
  // Only an earlier month is remembered, so that the current one gives way to the next.
  const [earlier, setEarlier] = useState<DateRange>();
  const all = useShownDates();
  const current = useMemo(() => periodAround(all.last, formatMonth), [all.last]);
  const month = earlier && shareDates(earlier, all) ? earlier : current;
  const choose = (date: DateKey) =>
    setEarlier(date < current.first ? periodAround(date, formatMonth) : undefined);
  return {
    month,
    days: useShownDays(month),
    choose,
    onEarlier: month.first > all.first ? () => choose(shiftDate(month.first, -1)) : undefined,
    onLater: month.last < all.last ? () => choose(shiftDate(month.last, 1)) : undefined,
  };
}
