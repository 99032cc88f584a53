import { DAY, SECOND } from '@/game/time/calendar';
import type { CounterReading, StepPoint } from '@/types/ledger';

import { stepsBetween } from './stepLog';

const FASTEST_STEP = SECOND / 6;

/** Android's count since the phone started, as it stood when it was last read. */
export interface Counter extends CounterReading {
  readAt: number | null;
  /** How many of the phone's walks it has taken in, and their parts that lay in the future then. */
  walksSeen: number;
  ahead: StepPoint[];
}

export const NEW_COUNTER: Counter = {
  steps: 0,
  bootCount: 1,
  sinceBootMs: DAY,
  readAt: null,
  walksSeen: 0,
  ahead: [],
};

/**
 * Neither the count nor the uptime falls when the clock is set back. A scripted walk takes no time,
 * so the uptime takes in what the steps needed, or the app would drop them as a sensor's fault.
 */
export function countUpTo(now: number, counter: Counter, walks: readonly StepPoint[]): Counter {
  const uncounted = [...counter.ahead, ...walks.slice(counter.walksSeen)];
  const rise = stepsBetween(uncounted, -Infinity, now);
  const elapsed = Math.max(now - (counter.readAt ?? now), Math.ceil(rise * FASTEST_STEP));
  return {
    steps: counter.steps + rise,
    bootCount: counter.bootCount,
    sinceBootMs: counter.sinceBootMs + elapsed,
    readAt: now,
    walksSeen: walks.length,
    ahead: uncounted
      .filter((walk) => walk.to > now)
      .map((walk) => ({
        from: Math.max(walk.from, now),
        to: walk.to,
        steps: stepsBetween([walk], now, walk.to),
      })),
  };
}

export const restarted = (counter: Counter): Counter => ({
  ...counter,
  steps: 0,
  bootCount: counter.bootCount + 1,
  sinceBootMs: 0,
});
