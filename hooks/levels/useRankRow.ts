import { t } from '@lingui/core/macro';

import type { Rank } from '@/config/ranks';
import { formatDate } from '@/utils/format';

import { describeWayTo } from './estimates';
import { useDateReached } from './useDateReached';
import { useAppState } from '../common/useEngine';

export function useRankRow({ level, xpRequired }: Rank) {
  const reachedOn = useDateReached(xpRequired);
  const { isCurrent, today, way } = useAppState((state) => ({
    isCurrent: level === state.game.level,
    today: state.walker.today.date,
    way: level > state.game.level && describeWayTo(xpRequired, state),
  }));
  if (!reachedOn) return { isCurrent, isReached: false, detail: way };
  const date = formatDate(reachedOn, today);
  return {
    isCurrent,
    isReached: true,
    detail: isCurrent ? t`You are here · ${date}` : t`Reached ${date}`,
  };
}
