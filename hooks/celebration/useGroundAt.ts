import { placeAt } from '@/game/trail/places';
import { groundOf } from '@/styles/scene/lands';
import type { DateKey } from '@/types/time';

import { useSeason } from '../scene/useScene';

/** The colour that runs on below the scene at some XP, on a date or today, in each theme. */
export function useGroundAt(xp: number, date?: DateKey) {
  const [{ land }, season] = [placeAt(xp), useSeason(date)];
  return { light: groundOf(land, season, 'light'), dark: groundOf(land, season, 'dark') };
}
