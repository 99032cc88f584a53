import { useState } from 'react';

import { xpOfStar } from '@/game/climb/levels';
import {
  CONSTELLATIONS,
  constellationOf,
  lastStarOf,
  type Constellation,
} from '@/game/sky/constellations';
import { datesOfStars } from '@/game/sky/starDates';
import type { AppState } from '@/stores/state';
import { formatCount, formatDate } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { formatStarDate, ordinal } from './skyWords';
import { useStaging } from '../celebration/useStaging';
import { useEngine } from '../common/useEngine';
import { waitFor } from '../levels/estimates';

const PAUSE_MS = 200;

export const lightingMsOf = ({ size }: Constellation) => clamp(size * 320, 900, 2800);

function describeNext(state: AppState, number: number) {
  const next = CONSTELLATIONS[number];
  if (!next) return 'The whole sky is lit. Your stars go on counting.';
  const wait = waitFor(xpOfStar(lastStarOf(next)), state);
  return wait ? `Next: ${next.name}, in ${wait}` : `Next: ${next.name}`;
}

function describe(state: AppState, number: number) {
  const { walker, replayedConstellation } = state;
  const constellation = constellationOf(number);
  const { size, depicts } = constellation;
  const dates = datesOfStars(walker, constellation, size);
  const finishedOn = formatDate(dates.at(-1) ?? walker.today.date);
  const isReplay = replayedConstellation !== null;
  const passed = isReplay ? 0 : number - 1 - (walker.progress.celebratedConstellations ?? 0);
  return {
    constellation,
    place: `${ordinal(number)} constellation`,
    total: formatCount(isReplay ? lastStarOf(constellation) : state.game.stars, 'star'),
    story: `The ${depicts}: ${formatCount(size, 'star')}, each lit on foot.`,
    others: passed > 0 && `Find ${passed} more in your atlas, in Levels.`,
    outlook: isReplay ? `Finished ${finishedOn}` : describeNext(state, number),
    dates: dates.map((date) => formatStarDate(date, walker.today.date)),
    /** A picture is still looked at when its day is over. */
    pictureDates: dates.map((date) => formatStarDate(date)),
  };
}

export function useConstellationCelebration(number: number) {
  const { store, celebrations } = useEngine();
  // Taken once, so that steps walked while it plays change nothing.
  const [description] = useState(() => describe(store.getState(), number));
  return {
    ...useStaging(lightingMsOf(description.constellation) + PAUSE_MS),
    description,
    dismiss: () => celebrations.dismissConstellation(number),
  };
}

export type ConstellationDescription = ReturnType<typeof describe>;
