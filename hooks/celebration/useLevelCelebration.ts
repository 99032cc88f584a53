import { t } from '@lingui/core/macro';

import { KIT_NAMES, RANKS } from '@/config/ranks';
import { celebrationOf, replayOf, wholeClimb, type Celebration } from '@/game/climb/celebration';
import { xpOfStar } from '@/game/climb/levels';
import { starOf } from '@/game/sky/nightSky';
import { placeOfLevel } from '@/game/trail/places';
import type { AppState } from '@/stores/state';

import { useShow } from './useShow';
import { withWait } from './withWait';
import { describeLandmark } from '../scene/sceneWords';

/** How long the XP counts up, the figure travels or the cairn is built, before the prize arrives. */
const BUILD_UP_MS: Record<Celebration['scale'], number> = { level: 800, band: 1700, top: 4400 };

function describeNext(level: number, state: AppState) {
  const { stars } = state.game;
  const rank = RANKS[level];
  const xp = rank?.xpRequired ?? xpOfStar(stars + 1);
  if (!rank && stars === 0) return withWait(t`Next: your first star`, xp, state);
  const name = rank?.rankName ?? starOf(stars + 1)?.name;
  if (!name) return withWait(t`Next: a new star`, xp, state);
  return xp <= state.game.lifetime.totalXp
    ? t({ message: `Next came ${name}`, comment: 'The rank that followed the one replayed.' })
    : withWait(t`Next: ${name}`, xp, state);
}

function describeGains({ rank, scale }: Celebration) {
  const landmark = describeLandmark(placeOfLevel(rank.level));
  const kit = KIT_NAMES[rank.band];
  return scale === 'band' ? t`New: ${landmark} and ${kit}` : t`New: ${landmark}`;
}

function describe(state: AppState, level: number) {
  const { game, walker, replayed } = state;
  const celebration = replayed
    ? replayOf(level, walker)
    : celebrationOf(walker.progress.celebratedLevel, level, game.lifetime);
  return {
    celebration,
    climb: celebration.scale === 'top' ? wholeClimb(walker, game.firstDate) : undefined,
    whatIsNew: describeGains(celebration),
    next: describeNext(level, state),
    stars: game.stars,
    units: walker.profile.units,
    buildUpMs: BUILD_UP_MS[celebration.scale],
  };
}

export const useLevelCelebration = (level: number) => useShow((state) => describe(state, level));

/** All that the parts of a level's celebration draw from. */
export type Show = ReturnType<typeof useLevelCelebration>['show'];
