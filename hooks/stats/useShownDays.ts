import { useMemo } from 'react';

import { shownDates, shownDays } from '@/game/stats/shownDays';
import type { DateRange } from '@/types/time';

import { useAppState } from '../common/useEngine';

export const useShownDates = () => useAppState(shownDates);

export function useShownDays({ first, last }: DateRange) {
  const lookback = useAppState(({ walker, game }) => ({ walker, game }));
  return useMemo(() => shownDays(lookback, { first, last }), [lookback, first, last]);
}
