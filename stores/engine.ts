import { carryOverSteps } from '@/game/counting/carryOver';
import { changeSettings, withProfile } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import type { Profile, WalkSettings } from '@/types/walker';
import { succeeds } from '@/utils/result';

import { createBackups } from './backups';
import { createCelebrations } from './celebrations';
import { createCounting } from './counting';
import { createDuels } from './duels';
import { createMotion } from './motion';
import { createRecords } from './records';
import { createReminders } from './reminders';
import { createRewards } from './rewards';
import { visitOf } from './state';

/** The whole app below its screens: one store, and the actions that change it. */
export function createEngine(phone: Phone) {
  const records = createRecords(phone);
  const { store } = records;
  const counting = createCounting(phone, records);
  const celebrations = createCelebrations(records);
  const motion = createMotion(phone, records, counting);
  const rewards = createRewards(phone, records, counting, celebrations);
  const reminders = createReminders(phone, records);
  let retry: Promise<void> | undefined;

  /** Runs whenever there is no walker, which also finishes a "Delete all" that a kill cut short. */
  const releasePhone = () =>
    Promise.allSettled([phone.steps.stopRecording(), phone.files.removeTemporary()]);

  function followPresence() {
    if (!store.getState().inForeground) return counting.pause();
    void counting.resume();
    void rewards.checkConnection();
    reminders.replan();
  }

  async function load() {
    await records.load();
    if (!records.isWalking()) void releasePhone();
  }

  async function loadAgain() {
    await records.load((stored) => {
      counting.stop();
      return carryOverSteps(stored, records.walker(), records.time());
    });
    retry = undefined;
    followPresence();
  }

  // Storage is read while React draws for the first time.
  const firstLoad = load();

  return {
    store,
    celebrations,
    motion,
    rewards,
    reminders,
    duels: createDuels(phone, records, counting),
    backups: createBackups(phone, records, counting),
    shareFile: phone.files.share,

    /** Resolves to false where the system has no settings page to open. */
    openSettings: () => succeeds(phone.system.openSettings()),

    /** Counts until the returned function is called. */
    launch() {
      store.setState({ inForeground: true });
      const stopListening = phone.system.onPresence((inForeground) => {
        store.setState({ inForeground, lastVisit: visitOf(records.walker(), records.time()) });
        if (!inForeground) celebrations.dismissAway();
        followPresence();
      });
      void firstLoad.then(followPresence);
      return () => {
        store.setState({ inForeground: false });
        stopListening();
        counting.stop();
      };
    },

    async finishOnboarding(settings: WalkSettings) {
      await motion.ask();
      if (records.isWalking()) return;
      void records.commit(records.blankWalker(settings), { phase: 'walking' });
      void counting.refresh();
    },

    saveSettings: (settings: WalkSettings) =>
      counting.changeNow((walker) => changeSettings(walker, settings)),

    dressWalker: (look: Pick<Profile, 'skin' | 'jacket'>) =>
      records.update((walker) => withProfile(walker, look)),

    async retryStorage() {
      await (store.getState().readProblem ? (retry ??= loadAgain()) : records.flush());
    },

    acknowledgeRepair: () => store.setState({ wasRepaired: false }),

    /** Resolves to false, with nothing deleted, if storage refused. */
    async deleteEverything() {
      counting.stop();
      const erased = await records.erase();
      if (erased) void releasePhone();
      followPresence();
      return erased;
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
