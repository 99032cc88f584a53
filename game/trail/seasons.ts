import type { Season } from '@/config/lands';
import { SOUTHERN_REGIONS } from '@/config/southernRegions';
import type { DateKey } from '@/types/time';

/** Spring is March to May, or in the south September to November. An unknown region is northern. */
export function seasonOn(date: DateKey, region: string | null): Season {
  const isSouthern = region !== null && SOUTHERN_REGIONS.includes(region);
  const month = (Number(date.slice(5, 7)) + (isSouthern ? 6 : 0)) % 12;
  if (month < 3) return 'winter';
  if (month < 6) return 'spring';
  return month < 9 ? 'summer' : 'autumn';
}
