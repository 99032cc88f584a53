import { acceptEarlierSteps, declineEarlierSteps } from '@/game/counting/earlierSteps';

import type { Counting } from './counting/counting';
import type { Records } from './records';
import type { AppState } from './state';

/** The steps from before onboarding, for as long as the phone holds them and they are not taken. */
export const earlierStepsOffer = ({ earlier, walker, readProblem }: AppState) =>
  walker.progress.earlierStepsAnswer === 'accepted' || readProblem ? null : earlier;

export const createEarlierSteps = (records: Records, counting: Counting) => ({
  /** Resolves to false, with nothing changed, if storage refuses. */
  async accept() {
    const offer = earlierStepsOffer(records.store.getState());
    if (!offer) return true;
    const isSaved = await records.updateIfSaved((walker) => acceptEarlierSteps(walker, offer));
    if (isSaved) records.store.setState({ earlier: { ...offer, morning: 0 } });
    await counting.sync();
    return isSaved;
  },

  decline: () => records.updateAndSave(declineEarlierSteps),
});
