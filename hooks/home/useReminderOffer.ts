import { areRemindersToOffer } from '@/game/reminders/offer';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

/** Null with nothing to show. After a yes, the card stays to say how that went. */
export function useReminderOffer() {
  const { reminders, cards } = useEngine();
  const isDue = useAppState(
    ({ walker, game, lastVisit, notifications, readProblem }) =>
      !readProblem && notifications !== 'denied' && areRemindersToOffer(walker, game, lastVisit),
  );
  const isOn = useAppState(({ walker }) => walker.profile.remindersOn);
  const { run, isBusy, outcome, reset } = useAction(async () => {
    if (!(await reminders.setOn(true))) return 'unsaved';
    void cards.noteRemindersOffered();
    return 'on';
  });

  function close() {
    reset();
    void cards.noteRemindersOffered();
  }

  const hasAnswer = outcome === 'unsaved' || (outcome === 'on' && isOn);
  return isDue || isBusy || hasAnswer ? { accept: run, outcome, close } : null;
}

export type ReminderOffer = NonNullable<ReturnType<typeof useReminderOffer>>;
