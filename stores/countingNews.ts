import { untoldGaps } from '@/game/counting/gaps';

import { earlierStepsOffer } from './earlierSteps';
import type { AppState } from './state';

/** The one card in which counting has something to tell or offer on Home, if any. */
export function countingNewsOf(state: AppState) {
  const { walker, away, healthAccess, healthOutcome } = state;
  if (untoldGaps(walker).length > 0) return 'unread';
  const isHealthNews = walker.progress.isHealthNewsDue && healthAccess === 'asked';
  if (healthOutcome !== null || isHealthNews) return 'health';
  if (away) return 'away';
  return walker.progress.earlierStepsAnswer === null && earlierStepsOffer(state) ? 'earlier' : null;
}
