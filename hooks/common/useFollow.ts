import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import type { AppState } from '@/stores/state';

import { useEngine } from './useEngine';

/**
 * Reports each change of a figure without redrawing anything, which suits animated values.
 * Changes wait while the screen is out of sight, or while `select` gives null.
 */
export function useFollow(
  select: (state: AppState) => number | null,
  from: number,
  onChange: (value: number, earlier: number) => void,
) {
  const { store } = useEngine();
  const seen = useRef(from);
  useFocusEffect(
    useCallback(() => {
      function look(state: AppState) {
        const value = state.inForeground ? select(state) : null;
        if (value === null || value === seen.current) return;
        onChange(value, seen.current);
        seen.current = value;
      }
      look(store.getState());
      return store.subscribe(look);
    }, [store, select, onChange]),
  );
}
