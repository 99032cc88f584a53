import { useState } from 'react';

import { weekOnPage } from '@/game/stats/periods';
import { formatDateRange } from '@/utils/format';

import { useShownDates, useShownDays } from './useShownDays';

export function useWeek() {
  const [page, setPage] = useState(0);
  const all = useShownDates();
  const week = weekOnPage(all.last, page);
  return {
    days: useShownDays(week),
    title: formatDateRange(week, all.last),
    onEarlier: week.first > all.first ? () => setPage(page + 1) : undefined,
    onLater: page > 0 ? () => setPage(page - 1) : undefined,
  };
}
