import type { Rank } from '@/config/ranks';
import { formatDate } from '@/utils/format';

import { describeWayTo } from './estimates';
import { useAppState } from '../common/useEngine';

export const useRankRow = ({ level, xpRequired }: Rank) =>
  useAppState((state) => {
    const { lifetime } = state.game;
    const isCurrent = level === state.game.level;
    const reachedOn = lifetime.milestones[level - 1]?.date;
    const detail = reachedOn
      ? `${isCurrent ? 'You are here ·' : 'Reached'} ${formatDate(reachedOn, state.walker.today.date)}`
      : describeWayTo(xpRequired, state);
    return { isCurrent, isReached: reachedOn !== undefined, detail };
  });
