import { useState } from 'react';

import { RANKS } from '@/config/ranks';
import { celebrationOf, replayOf, wholeClimb, type Celebration } from '@/game/climb/celebration';
import { xpOfStar } from '@/game/climb/levels';
import type { AppState } from '@/stores/state';
import { formatCount, formatDistance } from '@/utils/format';

import { useStaging } from './useStaging';
import { useEngine } from '../common/useEngine';
import { waitFor } from '../levels/estimates';
import { nextStarName } from '../sky/skyWords';

/** How long the XP counts up, the figure travels or the cairn is built, before the prize arrives. */
const BUILD_UP_MS: Record<Celebration['scale'], number> = { level: 800, band: 1700, top: 4400 };

function describeNext(level: number, state: AppState) {
  const { stars } = state.game;
  const rank = RANKS[level];
  if (rank && rank.level <= state.game.level) return `Next came ${rank.rankName}`;
  const name = rank?.rankName ?? (stars === 0 ? 'your first star' : nextStarName(stars));
  const wait = waitFor(rank?.xpRequired ?? xpOfStar(stars + 1), state);
  return `Next: ${name}${wait ? `, ${wait}` : ''}`;
}

function describe(state: AppState, level: number) {
  const { game, walker, replayedLevel } = state;
  const { units } = walker.profile;
  const celebration =
    replayedLevel === null
      ? celebrationOf(walker.progress.celebratedLevel, level, game.lifetime)
      : replayOf(level, walker);
  const climb = celebration.scale === 'top' ? wholeClimb(walker, game.firstDate) : undefined;
  const { steps, distanceCm } = climb ?? celebration;
  return {
    celebration,
    climb,
    walked: `${formatCount(steps, 'step')} and ${formatDistance(distanceCm, units)}`,
    next: describeNext(level, state),
    stars: game.stars,
    units,
  };
}

export function useCelebration(level: number) {
  const { store, celebrations } = useEngine();
  // Taken once, so that steps walked while it plays do not restart it.
  const [description] = useState(() => describe(store.getState(), level));
  const buildUpMs = BUILD_UP_MS[description.celebration.scale];
  const { staging, skip } = useStaging(buildUpMs);
  return {
    show: { ...description, staging, buildUpMs: staging.isInstant ? 0 : buildUpMs },
    skip,
    dismiss: () => celebrations.dismiss(level),
  };
}

/** All that the parts of a level's celebration draw from. */
export type Show = ReturnType<typeof useCelebration>['show'];
