import {
  answerGoalSuggestion,
  goalSuggestionOf,
  seeGoalSuggestion,
} from '@/game/news/goalSuggestion';
import { withoutNotice } from '@/game/news/notices';
import { afterCelebration, occasionOwed } from '@/game/news/owed';
import { dateAt } from '@/game/time/calendar';
import type { Notice, Occasion } from '@/types/news';

import type { Records } from './records';
import type { AppState } from './state';

// What is gained on defaults, with the real walker unread, was most likely reached long ago.
const isOpenToNews = ({ phase, readProblem, holds }: AppState) =>
  phase === 'walking' && !readProblem && holds === 0;

/** What the celebration that covers the screen is for, if there is one. */
export const currentOccasion = (state: AppState): Occasion | null =>
  state.replayed ?? (isOpenToNews(state) ? occasionOwed(state) : null);

export const isCelebrating = (state: AppState) => currentOccasion(state) !== null;

export function celebratingLevel(state: AppState) {
  const occasion = currentOccasion(state);
  return occasion?.kind === 'level' ? occasion.level : null;
}

export function currentNotice(state: AppState) {
  const notice = state.walker.progress.notices.find((waiting) => waiting.kind !== 'star');
  return notice && state.inForeground && isOpenToNews(state) && !isCelebrating(state)
    ? notice
    : undefined;
}

export const suggestedGoal = ({ walker, game, readProblem }: AppState) =>
  game.caughtUp && !readProblem ? goalSuggestionOf(walker) : null;

export function createCelebrations({ store, time, updateAndSave }: Records) {
  const addHolds = (count: number) => store.setState(({ holds }) => ({ holds: holds + count }));

  return {
    /** Keeps celebrations and notices waiting until the returned function is called. */
    hold() {
      addHolds(1);
      return () => addHolds(-1);
    },
    noteOpening() {
      const { now, zone } = time();
      store.setState({ openedOn: dateAt(now, zone) });
    },
    showAgain: (replayed: Occasion) => store.setState({ replayed }),
    /** Closes the celebration that is showing. */
    dismiss() {
      const state = store.getState();
      if (state.replayed) return store.setState({ replayed: null });
      const occasion = occasionOwed(state);
      if (occasion) void updateAndSave((walker) => afterCelebration(walker, state.game, occasion));
    },
    finishNotice: (kind: Notice['kind']) =>
      void updateAndSave((walker) => withoutNotice(walker, kind)),
    seeGoalSuggestion: () => void updateAndSave(seeGoalSuggestion),
    answerGoalSuggestion: () => void updateAndSave(answerGoalSuggestion),
    dismissAway: () => store.setState({ away: null }),
  };
}

export type Celebrations = ReturnType<typeof createCelebrations>;
