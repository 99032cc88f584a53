import type { AppState } from '@/stores/state';

import { waitFor } from '../levels/estimates';

/** "Next: Lyra · about 6 weeks", or the words alone with no pace to go by. */
export const withWait = (words: string, xp: number, state: AppState) =>
  [words, waitFor(xp, state)].filter(Boolean).join(' · ');
