import { hasSecondSource, startOf } from '@/game/counting/ledger';
import { startOfDate } from '@/game/time/calendar';
import type { Phone } from '@/services/phone';

import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { AppState } from './state';

export type CountingProblem = 'askable' | 'denied' | 'unavailable' | 'failed' | 'openOnly';

export function countingProblemOf({ access, reading, walker }: AppState): CountingProblem | null {
  if (access && access !== 'granted') return access;
  if (reading === 'failed') return 'failed';
  return reading === 'good' && !hasSecondSource(walker.ledger) ? 'openOnly' : null;
}

/** What a walker can do about the phone's step sensor. */
export function createMotion({ steps, clock }: Phone, records: Records, counting: Counting) {
  // Whatever goes wrong here, the next reading finds it and Home's banner says so.
  const ask = () => steps.requestAccess().catch(() => null);

  return {
    ask,
    readAgain: () => counting.sync(),

    async allow() {
      await ask();
      await counting.sync();
    },

    /** The phone's own count for today, to hold beside ours. Null if it cannot say. */
    async phoneTotal() {
      const walker = records.walker();
      const from = Math.max(startOfDate(walker.today.date, walker.ledger.zone), startOf(walker));
      return steps.getToday(from, Math.max(from, clock.now())).catch(() => null);
    },
  };
}
