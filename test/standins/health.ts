import { DAY, MINUTE, offsetAt } from '@/game/time/calendar';
import { inOrder, within } from '@/game/time/ranges';
import type { Clock } from '@/services/clock';
import type { Health, HealthAccess } from '@/services/health/Health';
import { largestDays } from '@/services/health/largestDays';
import { listsBySource } from '@/services/health/records';
import type { TimeRange } from '@/types/time';

import type { PhoneStore } from './phoneState';
import { recordsOf, stepsBetween } from './stepLog';

const RECORD_LENGTH = 10 * MINUTE;

/** Holds every walk, however old, as the phone's own records, beside those of other sources. */
export function createHealthStandIn(state: PhoneStore, clock: Clock): Health {
  const isApple = () => state.getState().model === 'iphone';

  async function access(): Promise<HealthAccess> {
    const { health } = state.getState();
    if (health === 'denied') return isApple() ? 'asked' : 'askable';
    return health === 'granted' ? 'asked' : health;
  }

  async function readRecords(range: TimeRange) {
    if ((await access()) !== 'asked') throw new Error('Health gives no access');
    const { health, walks, healthRecords } = state.getState();
    if (health === 'denied') return [];
    const around = {
      from: range.from - RECORD_LENGTH,
      to: Math.min(range.to + RECORD_LENGTH, clock.now()),
    };
    // No source that a script adds can have an empty name.
    const own = recordsOf(walks, around, RECORD_LENGTH).map((each) => ({ ...each, source: '' }));
    return listsBySource([...own, ...healthRecords], range);
  }

  return {
    get kind() {
      return isApple() ? 'appleHealth' : 'healthConnect';
    },
    access,
    openSettings: async () => {},
    readRecords,
    readDays: async (range, zone) => largestDays(await readRecords(range), range, zone),
    requestAccess() {
      if (state.getState().health === 'askable') state.setState({ health: 'granted' });
      return access();
    },
    async readSums(range, interval) {
      if ((await access()) !== 'asked') throw new Error('Health has not been asked for access');
      const { health, walks } = state.getState();
      const [length, anchor] = interval === 'day' ? [DAY, range.from] : [MINUTE, 0];
      // A day keeps to the clock across summer time.
      const drift = (at: number) =>
        interval === 'day' ? offsetAt(at, clock.zone()) - offsetAt(anchor, clock.zone()) : 0;
      const starts = new Set<number>();
      for (const walk of health === 'granted' ? within(walks, range) : []) {
        const [from, to] = [walk.from + drift(walk.from), walk.to + drift(walk.to)];
        for (let at = from - ((from - anchor) % length); at < to; at += length) starts.add(at);
      }
      const intervals = [...starts].map((at) => ({
        from: at - drift(at),
        to: at + length - drift(at + length),
      }));
      return within(inOrder(intervals), range)
        .map((each) => ({ ...each, steps: stepsBetween(walks, each.from, each.to) }))
        .filter(({ steps }) => steps > 0);
    },
  };
}
