import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Engine } from '@/stores/engine';
import type { AppState } from '@/stores/state';

export const EngineContext = createContext<Engine | null>(null);

export function useEngine(): Engine {
  const engine = useContext(EngineContext);
  if (!engine) throw new Error('useEngine needs an AppShell above it');
  return engine;
}

/** Redraws only when the selected value, or one of its fields, changes. */
export const useAppState = <T>(select: (state: AppState) => T) =>
  useStore(useEngine().store, useShallow(select));
