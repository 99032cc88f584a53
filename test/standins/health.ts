import { MINUTE } from '@/game/time/calendar';
import type { Clock } from '@/services/clock';
import type { Health, HealthAccess } from '@/services/health/Health';
import { largestDays } from '@/services/health/largestDays';
import { listsBySource } from '@/services/health/records';
import type { TimeRange } from '@/types/time';

import type { PhoneStore } from './phoneState';
import { recordsOf } from './stepLog';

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
  };
}
