import { placeAt } from '@/game/trail/places';
import { seasonOn } from '@/game/trail/seasons';
import { phoneRegion } from '@/services/region';
import { groundOf } from '@/styles/scene/lands';
import type { DateKey } from '@/types/time';

import { useAppState } from '../common/useEngine';
import { useTheme } from '../common/useTheme';

export const usePlace = () => useAppState(({ game }) => placeAt(game.lifetime.totalXp));

/** The season of a date, or of today, where the phone is. */
export function useSeason(date?: DateKey) {
  const shown = useAppState(({ walker }) => date ?? walker.today.date);
  return seasonOn(shown, phoneRegion());
}

/** The colour that runs on below today's scene. */
export const useGroundColour = () => groundOf(usePlace().land, useSeason(), useTheme().scheme);
