import type { Rank } from '@/config/ranks';
import { climbAt } from '@/game/climb/levels';
import { daysToEarn, recentPace } from '@/game/climb/pace';
import type { AppState } from '@/stores/state';
import { formatCount, formatDate, formatXp } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';

import { useAppState } from '../common/useEngine';

const paceOf = memoizeLast(recentPace);

function describeWait(days: number) {
  if (days === 1) return 'within a day';
  return days > 365 ? 'over a year' : `about ${formatCount(days, 'day')}`;
}

function describeDistanceTo(xpToGo: number, { walker, game }: AppState) {
  const days = daysToEarn(xpToGo, paceOf(walker, game.firstDate));
  const toGo = `${formatXp(xpToGo)} to go`;
  return days === null ? toGo : `${toGo} · ${describeWait(days)}`;
}

/** Null below the top level. */
export const useNextStar = () =>
  useAppState((state) => {
    const { nextRankName, xpToGo } = climbAt(state.game.lifetime.totalXp);
    return nextRankName ? null : describeDistanceTo(xpToGo, state);
  });

export const useRankRow = ({ level, xpRequired }: Rank) =>
  useAppState((state) => {
    const { lifetime } = state.game;
    const isCurrent = level === state.game.level;
    const reachedOn = lifetime.milestones[level - 1]?.date;
    const detail = reachedOn
      ? `${isCurrent ? 'You are here · since' : 'Reached'} ${formatDate(reachedOn, state.walker.today.date)}`
      : describeDistanceTo(xpRequired - lifetime.totalXp, state);
    return { isCurrent, isReached: reachedOn !== undefined, detail };
  });
