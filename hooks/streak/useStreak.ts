import { isEveningAt } from '@/game/streak/evening';
import { memoizeLast } from '@/utils/memoizeLast';

import { useAppState } from '../common/useEngine';

const isEvening = memoizeLast(isEveningAt);

export const useStreak = () =>
  useAppState(({ game, walker: { today }, time }) => ({
    days: game.streak,
    isWon: today.goalMet,
    isEvening: isEvening(time),
  }));
