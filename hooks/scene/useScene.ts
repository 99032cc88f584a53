import { useDeferredValue, useMemo } from 'react';

import { constellationsAt } from '@/game/sky/nightSky';
import { nextStopAt, placeAt, waymarksReachedAt } from '@/game/trail/places';
import { seasonOn } from '@/game/trail/seasons';
import { phoneRegion } from '@/services/region';
import { groundOf } from '@/styles/scene/lands';
import type { SkyView } from '@/styles/skies';
import type { DateKey } from '@/types/time';

import { useAppState } from '../common/useEngine';
import { useTheme } from '../common/useTheme';
import { useHour } from '../home/useHome';

export const usePlace = () => useAppState(({ game }) => placeAt(game.lifetime.totalXp));

/** The XP in all of the next rank, waymark or star. */
export const useNextStop = () => useAppState(({ game }) => nextStopAt(game.lifetime.totalXp));

export const useWaymarksReached = () =>
  useAppState(({ game }) => waymarksReachedAt(game.lifetime.totalXp));

export const useTrailPosition = () =>
  useAppState(({ game: { level, stars, lifetime }, walker }) => ({
    level,
    stars,
    place: placeAt(lifetime.totalXp),
    hasCompany: walker.today.goalMet,
  }));

export type TrailPosition = ReturnType<typeof useTrailPosition>;

/** The season of a date, or of today, where the phone is. */
export function useSeason(date?: DateKey) {
  const shown = useAppState(({ walker }) => date ?? walker.today.date);
  return seasonOn(shown, phoneRegion());
}

export function useSkyView(): SkyView {
  const { phase } = useHour();
  const { scheme } = useTheme();
  // A constellation joins the sky behind its celebration, so that can wait.
  const finished = useDeferredValue(useAppState(({ game }) => constellationsAt(game.stars)));
  return useMemo(() => ({ phase, scheme, finished }), [phase, scheme, finished]);
}

/** The colour that runs on below today's scene. */
export const useGroundColour = () => groundOf(usePlace().land, useSeason(), useTheme().scheme);
