import type { Walker } from '@/types/walker';

import { constellationsAt } from '../sky/nightSky';
import type { GameState } from '../walker/gameState';
import { withProgress } from '../walker/walker';

// Of several levels or constellations gained at once, only the last is celebrated.

export const levelOwed = ({ progress }: Walker, { level }: GameState) =>
  level > progress.celebratedLevel ? level : null;

export function constellationOwed({ progress }: Walker, { stars }: GameState) {
  const finished = constellationsAt(stars);
  return finished > (progress.celebratedConstellations ?? 0) ? finished : null;
}

export const afterLevel = (walker: Walker, { stars }: GameState, level: number) =>
  withProgress(walker, {
    celebratedLevel: Math.max(level, walker.progress.celebratedLevel),
    // An upgrade brings one celebration at most, and this was it.
    celebratedConstellations: walker.progress.celebratedConstellations ?? constellationsAt(stars),
  });

export const afterConstellation = (walker: Walker, number: number) =>
  withProgress(walker, {
    celebratedConstellations: Math.max(number, walker.progress.celebratedConstellations ?? 0),
  });
