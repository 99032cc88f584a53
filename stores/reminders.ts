import { planReminders } from '@/game/reminders/plan';
import { withProfile } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';

import type { Records } from './records';
import type { AppState } from './state';

const needsNewPlan = (a: AppState, b: AppState) =>
  a.phase !== b.phase ||
  a.time.zone !== b.time.zone ||
  a.walker.profile !== b.walker.profile ||
  a.walker.today.date !== b.walker.today.date ||
  a.walker.today.goalMet !== b.walker.today.goalMet;

/** Keeps the phone's pending reminders equal to the plan. */
export function createReminders({ notifier }: Phone, records: Records) {
  const { store } = records;
  let queue = Promise.resolve();
  let isQueued = false;

  async function applyPlan() {
    isQueued = false;
    const { phase, readProblem } = store.getState();
    // Reminders that an unread walker planned stay as they are.
    if (phase === 'loading' || readProblem) return;
    await notifier.cancel();
    const notifications = await notifier.permission();
    store.setState({ notifications, remindersFailed: false });

    // An unsaved plan is not scheduled: a later launch would not know to leave a gap after it.
    const isSaved = await records.update((walker) =>
      planReminders(walker, records.time(), notifications === 'granted'),
    );
    if (!isSaved) return;
    for (const time of records.walker().progress.plannedReminders) await notifier.schedule(time);
  }

  function replan() {
    if (isQueued) return;
    isQueued = true;
    queue = queue.then(applyPlan).catch(() => store.setState({ remindersFailed: true }));
  }

  store.subscribe((state, before) => {
    if (needsNewPlan(state, before) || (before.writeFailed && !state.writeFailed)) replan();
  });

  return {
    replan,
    setTime: (reminderTime: string) =>
      records.update((walker) => withProfile(walker, { reminderTime })),

    async setOn(remindersOn: boolean) {
      if (remindersOn) {
        store.setState({ notifications: await notifier.requestPermission().catch(() => null) });
      }
      return records.update((walker) => withProfile(walker, { remindersOn }));
    },
  };
}
