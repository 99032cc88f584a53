import { isYear, rangeOf } from '@/game/recap/periods';
import { recapOf } from '@/game/recap/recap';
import type { Period } from '@/types/recap';

import { useShow } from '../celebration/useShow';
import { useSeason } from '../scene/useScene';

/** How long the stones take to be laid, or the wheel to come round. */
const BUILD_UP_MS = { month: 1700, year: 2600 };

export function useRecap(period: Period) {
  const season = useSeason(rangeOf(period).last);
  return useShow(({ walker }) => ({
    recap: recapOf(walker.pastDays, period),
    season,
    today: walker.today.date,
    units: walker.profile.units,
    buildUpMs: BUILD_UP_MS[isYear(period) ? 'year' : 'month'],
  }));
}

export type RecapShow = ReturnType<typeof useRecap>['show'];
