import { DAY, MINUTE, offsetAt } from '@/game/time/calendar';
import { inOrder, within } from '@/game/time/ranges';
import type { Health, HealthAccess } from '@/services/health/Health';
import { largestDays } from '@/services/health/largestDays';
import { listsBySource } from '@/services/health/records';
import type { TimeRange } from '@/types/time';

import type { PhoneStore } from './phoneState';
import { stepsBetween } from './stepLog';

/** Holds every walk, however old. As on an iPhone, a refusal looks like no steps. */
export function createHealthStandIn(state: PhoneStore, zone: () => string): Health {
  async function access(): Promise<HealthAccess> {
    const { health } = state.getState();
    return health === 'granted' || health === 'denied' ? 'asked' : health;
  }

  async function readRecords(range: TimeRange) {
    if ((await access()) !== 'asked') throw new Error('Health has not been asked for access');
    const { health, walks } = state.getState();
    const records = walks.map((walk) => ({ ...walk, source: 'phone' }));
    return listsBySource(health === 'granted' ? records : [], range);
  }

  return {
    kind: 'appleHealth',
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
        interval === 'day' ? offsetAt(at, zone()) - offsetAt(anchor, zone()) : 0;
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
