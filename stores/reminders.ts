import { planReminders } from '@/game/reminders/plan';
import { withProfile } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import type { Walker } from '@/types/walker';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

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

  async function applyPlan() {
    const { phase, readProblem, inForeground } = store.getState();
    // Reminders that an unread walker planned stay as they are.
    if (phase === 'loading' || readProblem) return;
    const notifications = await notifier.permission();
    store.setState({ notifications });

    const plan = (walker: Walker) =>
      planReminders(walker, records.time(), {
        isAllowed: notifications === 'granted',
        inForeground,
      });
    const wanted = plan(records.walker());
    if (wanted !== records.walker()) await records.updateIfSaved(plan);
    // Only stored times are scheduled: a later launch would not know to leave a gap after others.
    const earliest = wanted.progress.plannedReminders[0] ?? Infinity;
    await notifier.cancel();
    for (const time of records.walker().progress.plannedReminders) {
      if (time >= earliest) await notifier.schedule(time);
    }
  }

  const replan = oneAtATime(async () =>
    store.setState({ remindersFailed: !(await succeeds(applyPlan())) }),
  );

  async function ask() {
    store.setState({ notifications: await notifier.requestPermission().catch(() => null) });
  }

  store.subscribe((state, before) => {
    if (needsNewPlan(state, before) || (before.writeFailed && !state.writeFailed)) void replan();
  });

  return {
    replan,
    setTime: (reminderTime: string) =>
      records.updateIfSaved((walker) => withProfile(walker, { reminderTime })),

    async setOn(remindersOn: boolean) {
      if (remindersOn) await ask();
      return records.updateIfSaved((walker) => withProfile(walker, { remindersOn }));
    },

    /** For reminders that were switched on elsewhere, as on the phone that made a backup. */
    async askIfWanted() {
      if (!records.walker().profile.remindersOn) return;
      await ask();
      await replan();
    },
  };
}

export type Reminders = ReturnType<typeof createReminders>;
