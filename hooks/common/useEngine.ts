import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useMemo, type ContextType } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import type { Engine } from '@/stores/engine';
import type { AppState, AppStore } from '@/stores/state';
import { memoizeLast } from '@/utils/memoizeLast';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs an AppShell above it');
  return engine;
}

/** A sync sets many a field to what it already was. */
const isSame = memoizeLast(shallow<AppState>);

/** The store as a screen hears it: silent while another covers it, and once as it is uncovered. */
function heardFrom(screen: ContextType<typeof NavigationContext>, store: AppStore): AppStore {
  if (!screen) return store;
  return {
    ...store,
    subscribe(listener) {
      const tell = () => screen.isFocused() && listener(store.getState(), store.getState());
      const stops = [
        store.subscribe((state, before) => isSame(state, before) || tell()),
        screen.addListener('focus', tell),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}

/** Redraws only when the selected value, or one of its fields, changes on an uncovered screen. */
export function useAppState<T>(select: (state: AppState) => T) {
  const { store } = useEngine();
  const screen = useContext(NavigationContext);
  const heard = useMemo(() => heardFrom(screen, store), [screen, store]);
  return useStore(heard, useShallow(select));
}
