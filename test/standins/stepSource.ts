import { DAY } from '@/game/time/calendar';
import type { Clock } from '@/services/clock';
import type { StepSource } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import { totalsHistory } from '@/services/steps/totalsHistory';

import type { PhoneStore } from './phoneState';
import { stepsBetween } from './stepLog';

const HISTORY_DAYS = 7;

export function createStepStandIn(state: PhoneStore, clock: Clock) {
  const listeners = new Set<(steps: number) => void>();
  const access = async () => state.getState().motion;

  const history = totalsHistory(HISTORY_DAYS, async ({ from, to }) => {
    const { motion, walks } = state.getState();
    if (motion !== 'granted') throw new Error(`Motion is ${motion}`);
    return stepsBetween(walks, Math.max(from, clock.now() - HISTORY_DAYS * DAY), to);
  });

  const source: StepSource = {
    history,
    access,
    requestAccess: access,
    getToday: (from, now) => countInside(history, { from, to: now }),
    subscribe(onTotal) {
      let total = 0;
      const listener = (steps: number) => onTotal((total += steps));
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { source, emit: (steps: number) => [...listeners].forEach((listener) => listener(steps)) };
}
