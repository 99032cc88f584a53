import { confirmClock } from '@/game/clock/doubt';
import { acceptEarlierSteps, declineEarlierSteps } from '@/game/counting/earlierSteps';
import { fillableGaps } from '@/game/counting/fillGap';
import { isWorthTelling, withGapsTold } from '@/game/counting/gaps';
import { hasSecondSource } from '@/game/counting/live';
import { startOfDate } from '@/game/time/calendar';
import { rebuildAwards } from '@/game/walker/judgeDays';
import type { Phone } from '@/services/phone';
import { succeeds } from '@/utils/result';

import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { AppState } from './state';

export type CountingProblem = 'askable' | 'denied' | 'unavailable' | 'failed' | 'openOnly';

export function countingProblemOf({ access, reading, walker }: AppState): CountingProblem | null {
  if (access && access !== 'granted') return access;
  if (reading === 'failed') return 'failed';
  return reading === 'good' && !hasSecondSource(walker.ledger) ? 'openOnly' : null;
}

/** Whether there are unread days that Apple Health may hold. */
export const canAskHealth = ({ healthAccess, walker }: AppState) =>
  healthAccess !== null &&
  healthAccess !== 'unavailable' &&
  fillableGaps(walker).some(isWorthTelling);

/** What a walker can do about counting. */
export function createMotion(
  { steps, clock, health }: Phone,
  records: Records,
  counting: Counting,
) {
  // Whatever goes wrong here, the next reading finds it and Home's banner says so.
  const ask = () => steps.requestAccess().catch(() => null);

  return {
    ask,
    readAgain: () => counting.sync(),

    async allow() {
      await ask();
      await counting.sync();
    },

    /** Resolves to whether no gap is left. */
    async fillFromHealth() {
      await succeeds(health.requestAccess());
      await counting.catchUp();
      return !canAskHealth(records.store.getState());
    },

    async confirmClock() {
      await counting.changeOrRefuse((walker) => rebuildAwards(confirmClock(walker)));
      await counting.syncAfresh();
    },

    dismissGaps: () => records.updateAndSave(withGapsTold),
    acceptEarlierSteps: () => counting.changeOrRefuse(acceptEarlierSteps),
    declineEarlierSteps: () => records.updateAndSave(declineEarlierSteps),

    /** The phone's own count for today, to hold beside ours. Null if it cannot say. */
    async phoneTotal() {
      const { today, ledger } = records.walker();
      const from = Math.max(startOfDate(today.date, ledger.zone), ledger.countingSince);
      return steps.getToday(from, Math.max(from, clock.now())).catch(() => null);
    },
  };
}
