import {
  answerGoalSuggestion,
  goalSuggestionOf,
  seeGoalSuggestion,
} from '@/game/news/goalSuggestion';
import { withoutNotice } from '@/game/news/notices';
import { withProgress } from '@/game/walker/walker';
import type { Notice } from '@/types/news';

import type { Records } from './records';
import type { AppState } from './state';

/** The level whose celebration covers the screen, if any. */
export function celebratingLevel(state: AppState): number | null {
  const { phase, readProblem, holds, replayedLevel, game, walker } = state;
  if (replayedLevel !== null) return replayedLevel;
  // Levels gained on defaults, with the real walker unread, were most likely reached long ago.
  if (phase !== 'walking' || readProblem || holds > 0) return null;
  return game.level > walker.progress.celebratedLevel ? game.level : null;
}

export function currentNotice(state: AppState) {
  const isBusy = state.holds > 0 || state.readProblem || celebratingLevel(state);
  return state.inForeground && !isBusy ? state.walker.progress.notices[0] : undefined;
}

export const suggestedGoal = ({ walker, game, readProblem }: AppState) =>
  game.caughtUp && !readProblem ? goalSuggestionOf(walker) : null;

export function createCelebrations({ store, update }: Records) {
  const addHolds = (count: number) => store.setState(({ holds }) => ({ holds: holds + count }));

  return {
    /** Keeps celebrations and notices waiting until the returned function is called. */
    hold() {
      addHolds(1);
      return () => addHolds(-1);
    },
    replay: (level: number) => store.setState({ replayedLevel: level }),
    dismiss(level: number) {
      if (store.getState().replayedLevel !== null) return store.setState({ replayedLevel: null });
      void update((walker) =>
        withProgress(walker, { celebratedLevel: Math.max(level, walker.progress.celebratedLevel) }),
      );
    },
    finishNotice: ({ kind }: Notice) => void update((walker) => withoutNotice(walker, kind)),
    seeGoalSuggestion: () => void update(seeGoalSuggestion),
    answerGoalSuggestion: () => void update(answerGoalSuggestion),
    dismissAway: () => store.setState({ away: null }),
  };
}

export type Celebrations = ReturnType<typeof createCelebrations>;
