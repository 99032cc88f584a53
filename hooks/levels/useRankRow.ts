import type { Rank } from '@/config/ranks';
import { milestoneAt } from '@/game/climb/milestones';
import { formatDate } from '@/utils/format';

import { describeWayTo } from './estimates';
import { useAppState } from '../common/useEngine';

export const useRankRow = ({ level, xpRequired }: Rank) =>
  useAppState((state) => {
    const isCurrent = level === state.game.level;
    const reachedOn =
      level <= state.game.level ? milestoneAt(state.walker, xpRequired)?.date : undefined;
    const detail = reachedOn
      ? `${isCurrent ? 'You are here ·' : 'Reached'} ${formatDate(reachedOn, state.walker.today.date)}`
      : describeWayTo(xpRequired, state);
    return { isCurrent, isReached: reachedOn !== undefined, detail };
  });
