import { useReducedMotion } from 'react-native-reanimated';

import { useAppState } from './useEngine';

/** True when nothing should move: the walker asked for less motion, or is not looking. */
export function useStillness() {
  const inForeground = useAppState((state) => state.inForeground);
  return useReducedMotion() || !inForeground;
}
