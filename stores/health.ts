import { withGapsTold } from '@/game/counting/gaps';
import { switchHealth } from '@/game/counting/health';
import type { Phone } from '@/services/phone';
import { succeeds } from '@/utils/result';

import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { AppState, HealthOutcome } from './state';

export const hasHealthStore = ({ healthAccess }: AppState) =>
  healthAccess !== null && healthAccess !== 'unavailable';

/** The switch that lets a watch's and other apps' steps count. */
export function createHealth({ health }: Phone, records: Records, counting: Counting) {
  const { store } = records;
  const lifetimeSteps = () => store.getState().game.lifetime.steps;
  const dismissOutcome = () => store.setState({ healthOutcome: null });
  const setOn = (isOn: boolean) => records.updateIfSaved((walker) => switchHealth(walker, isOn));

  async function askAndRead(): Promise<HealthOutcome> {
    const access = await health.requestAccess();
    store.setState({ healthAccess: access });
    if (access !== 'asked') return access === 'needsUpdate' ? access : 'refused';
    // The phone's own steps come first, so that they are not taken for Health's.
    await counting.sync();
    const before = lifetimeSteps();
    if (!(await setOn(true))) return 'unsaved';
    await counting.sync();
    const memory = records.walker().ledger.health;
    if (!memory?.answeredAt) return 'failed';
    return memory.revision === null ? 'empty' : lifetimeSteps() - before;
  }

  // Advice to allow access is out of date once the walker has done so and Health gives steps.
  store.subscribe(({ walker, healthOutcome, healthAccess }) => {
    const isBlocked = healthOutcome === 'refused' || healthOutcome === 'needsUpdate';
    const hasSteps = healthOutcome === 'empty' && walker.ledger.health?.revision != null;
    if (hasSteps || (isBlocked && healthAccess === 'asked')) dismissOutcome();
  });

  return {
    kind: () => health.kind,
    openSettings: () => succeeds(health.openSettings()),

    /** Asks for access, and reads all that Health holds since the walker's start. */
    async turnOn() {
      if (store.getState().healthOutcome === 'reading') return;
      store.setState({ healthOutcome: 'reading' });
      store.setState({ healthOutcome: await askAndRead().catch(() => 'failed' as const) });
    },

    /** What was counted stays. */
    async turnOff() {
      store.setState({ healthOutcome: (await setOn(false)) ? null : 'unsaved' });
    },

    dismissOutcome,

    /** Closes Home's card, which tells of unread days and offers Health. */
    dismissOffer() {
      dismissOutcome();
      return records.updateAndSave(withGapsTold);
    },
  };
}
