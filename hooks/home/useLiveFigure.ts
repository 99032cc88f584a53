import { useCallback, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { asLastSeen, type DayAndXp } from '@/game/climb/comingBack';
import { percentOf } from '@/game/days/day';
import type { AppState } from '@/stores/state';

import { useCountUp } from '../common/useCountUp';
import { useAppState, useEngine } from '../common/useEngine';
import { useFollow } from '../common/useFollow';
import { GLIDE } from '../common/useGlide';

export type LiveFigure = (now: DayAndXp) => number;

export const percentOfGoal: LiveFigure = ({ day }) => percentOf(day);

const dayAndXpOf = ({ walker, game }: AppState): DayAndXp => ({
  day: walker.today,
  totalXp: game.lifetime.totalXp,
});

/** A figure as it stood when the walker last looked, before this launch. */
export function useLastSeen(figure: LiveFigure) {
  const { store } = useEngine();
  return useState(() => {
    const state = store.getState();
    return figure(asLastSeen(dayAndXpOf(state), state.lastVisit));
  })[0];
}

/** A whole number that counts up from where it was last seen. */
export function useCountedFigure(figure: LiveFigure) {
  const value = useAppState((state) => figure(dayAndXpOf(state)));
  return useCountUp(value, { from: useLastSeen(figure) });
}

/** An animated value that glides on from where it was last seen, and redraws no component. */
export function useGlidingFigure(figure: LiveFigure) {
  const from = useLastSeen(figure);
  const shown = useSharedValue(from);
  useFollow(
    useCallback((state) => figure(dayAndXpOf(state)), [figure]),
    from,
    useCallback((value) => shown.set(withTiming(value, GLIDE)), [shown]),
  );
  return shown;
}
