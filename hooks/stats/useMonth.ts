import { useMemo, useState } from 'react';

import { periodAround } from '@/game/stats/periods';
import { shiftDate } from '@/game/time/calendar';
import type { DateKey } from '@/types/time';
import { formatMonth } from '@/utils/formatCalendar';

import { useShownDates, useShownDays } from './useShownDays';

export function useMonth() {
  const [chosen, choose] = useState<DateKey>();
  const all = useShownDates();
  const date = chosen ?? all.last;
  const month = useMemo(() => periodAround(date, formatMonth), [date]);
  return {
    month,
    days: useShownDays(month),
    choose,
    onEarlier: month.first > all.first ? () => choose(shiftDate(month.first, -1)) : undefined,
    onLater: month.last < all.last ? () => choose(shiftDate(month.last, 1)) : undefined,
  };
}
