import {
  answerGoalSuggestion,
  goalSuggestionOf,
  seeGoalSuggestion,
} from '@/game/news/goalSuggestion';
import { withoutNotice } from '@/game/news/notices';
import { afterConstellation, afterLevel, constellationOwed, levelOwed } from '@/game/news/owed';
import type { Notice } from '@/types/news';

import type { Records } from './records';
import type { AppState } from './state';

// What is gained on defaults, with the real walker unread, was most likely reached long ago.
const isOpenToNews = ({ phase, readProblem, holds }: AppState) =>
  phase === 'walking' && !readProblem && holds === 0;

/** The level whose celebration covers the screen, if any. */
export function celebratingLevel(state: AppState): number | null {
  const { replayedLevel, replayedConstellation, walker, game } = state;
  if (replayedLevel !== null) return replayedLevel;
  return replayedConstellation === null && isOpenToNews(state) ? levelOwed(walker, game) : null;
}

/** The same for a constellation, which waits for a level's to end. */
export function celebratingConstellation(state: AppState): number | null {
  const { replayedConstellation, walker, game } = state;
  if (replayedConstellation !== null) return replayedConstellation;
  return isOpenToNews(state) && !celebratingLevel(state) ? constellationOwed(walker, game) : null;
}

export const isCelebrating = (state: AppState) =>
  (celebratingLevel(state) ?? celebratingConstellation(state)) !== null;

export function currentNotice(state: AppState) {
  const [notice] = state.walker.progress.notices;
  return notice && state.inForeground && isOpenToNews(state) && !isCelebrating(state)
    ? notice
    : undefined;
}

export const suggestedGoal = ({ walker, game, readProblem }: AppState) =>
  game.caughtUp && !readProblem ? goalSuggestionOf(walker) : null;

export function createCelebrations({ store, updateAndSave }: Records) {
  const addHolds = (count: number) => store.setState(({ holds }) => ({ holds: holds + count }));

  return {
    /** Keeps celebrations and notices waiting until the returned function is called. */
    hold() {
      addHolds(1);
      return () => addHolds(-1);
    },
    replay: (level: number) => store.setState({ replayedLevel: level }),
    dismiss(level: number) {
      const { replayedLevel, game } = store.getState();
      if (replayedLevel !== null) return store.setState({ replayedLevel: null });
      void updateAndSave((walker) => afterLevel(walker, game, level));
    },
    replayConstellation: (number: number) => store.setState({ replayedConstellation: number }),
    dismissConstellation(number: number) {
      const { replayedConstellation } = store.getState();
      if (replayedConstellation !== null) return store.setState({ replayedConstellation: null });
      void updateAndSave((walker) => afterConstellation(walker, number));
    },
    finishNotice: (kind: Notice['kind']) =>
      void updateAndSave((walker) => withoutNotice(walker, kind)),
    seeGoalSuggestion: () => void updateAndSave(seeGoalSuggestion),
    answerGoalSuggestion: () => void updateAndSave(answerGoalSuggestion),
    dismissAway: () => store.setState({ away: null }),
  };
}

export type Celebrations = ReturnType<typeof createCelebrations>;
