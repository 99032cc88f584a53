import { savableStreak } from '@/game/rewards/saver';
import { runToHonour } from '@/game/streak/honour';

import { useAppState } from '../common/useEngine';

/** A run is not over while days wait to be read, or while Home offers an ad that saves it. */
export const useRunToHonour = () =>
  useAppState(({ walker, game, lastVisit, adsOnline }) => {
    const isSaverShown = adsOnline && walker.progress.saverDismissedOn !== walker.today.date;
    const mayGoOn = !game.caughtUp || (isSaverShown && savableStreak(walker, game) > 0);
    return mayGoOn ? null : runToHonour(walker, lastVisit);
  });
