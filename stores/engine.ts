import { followClock } from '@/game/clock/followClock';
import { carryOverSteps } from '@/game/counting/live';
import { changeSettings, withProfile } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import type { Profile, WalkSettings } from '@/types/walker';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

import { createBackups } from './backups';
import { createCards } from './cards';
import { createCelebrations } from './celebrations';
import { createCorrections } from './corrections';
import { createCounting } from './counting/counting';
import { createDuels } from './duels';
import { createEarlierSteps } from './earlierSteps';
import { createHealth } from './health';
import { createImports } from './imports';
import { createMotion } from './motion';
import { createRecords } from './records';
import { createReminders } from './reminders';
import { createRewards } from './rewards';
import { createWidgets } from './widgets';

/** The whole app below its screens: one store, and the actions that change it. */
export function createEngine(phone: Phone) {
  const records = createRecords(phone);
  const { store } = records;
  const celebrations = createCelebrations(records);
  const counting = createCounting(phone, records, celebrations);
  const motion = createMotion(phone, records, counting);
  const rewards = createRewards(phone, records, counting, celebrations);
  const reminders = createReminders(phone, records);
  const widgets = createWidgets(phone, records);

  /** Runs whenever there is no walker, which also finishes a "Delete all" that a kill cut short. */
  const releasePhone = () =>
    Promise.allSettled([
      phone.steps.recorder?.stop(),
      phone.wakes.stop(),
      phone.files.removeTemporary(),
    ]);

  function followPresence() {
    if (!store.getState().inForeground || !records.isWalking()) return counting.pause();
    void counting.resume();
    void succeeds(phone.wakes.start());
    void rewards.checkConnection();
    void reminders.replan();
  }

  store.subscribe(({ phase, readProblem }, before) => {
    if (phase === before.phase && readProblem === before.readProblem) return;
    counting.stop();
    if (phase === 'onboarding') void releasePhone();
    followPresence();
  });

  // Storage is read while React draws for the first time.
  const firstLoad = records.load();

  const loadIfUnread = oneAtATime(async () => {
    if (!store.getState().readProblem) return;
    await records.load((stored) =>
      carryOverSteps(followClock(stored, records.time()), records.walker()),
    );
  });

  function setPresence(inForeground: boolean) {
    if (inForeground) celebrations.noteOpening();
    store.setState({ inForeground });
    if (!inForeground) celebrations.dismissAway();
    // A wake may have found storage locked.
    else if (store.getState().readProblem) void loadIfUnread();
    followPresence();
  }

  return {
    store,
    celebrations,
    motion,
    health: createHealth(phone, records, counting),
    earlierSteps: createEarlierSteps(records, counting),
    rewards,
    reminders,
    widgets,
    cards: createCards(records),
    duels: createDuels(phone, records, counting),
    backups: createBackups(phone, records, counting, reminders),
    corrections: createCorrections(records),
    imports: createImports(phone, records),
    shareFile: phone.files.share,

    /** Resolves to false where the system has no settings page to open. */
    openSettings: () => succeeds(phone.system.openSettings()),

    /** Counts until the returned function is called. */
    launch() {
      const stopListening = phone.system.onPresence(setPresence);
      setPresence(true);
      return () => {
        store.setState({ inForeground: false });
        stopListening();
        counting.stop();
      };
    },

    /** The background sync. Resolves to whether the phone was read and the steps are saved. */
    async wake() {
      await firstLoad;
      await loadIfUnread();
      const isRead = !store.getState().readProblem && (await counting.sync());
      await Promise.all([widgets.update(), reminders.replan()]);
      return (await records.flush()) && isRead;
    },

    async finishOnboarding(settings: WalkSettings) {
      await motion.ask();
      if (!records.isWalking()) void records.create(settings);
    },

    saveSettings: (settings: WalkSettings) =>
      records.updateIfSaved((walker) => changeSettings(walker, settings)),

    dressWalker: (look: Pick<Profile, 'skin' | 'jacket'>) =>
      records.updateAndSave((walker) => withProfile(walker, look)),

    async retryStorage() {
      await (store.getState().readProblem ? loadIfUnread() : records.flush());
    },

    acknowledgeRepair: () => store.setState({ wasRepaired: false }),

    /** Resolves to false, with nothing deleted, if storage refused. */
    async deleteEverything() {
      counting.stop();
      const erased = await records.erase();
      if (!erased) followPresence();
      return erased;
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
