import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import type { Awards, Walker } from '@/types/walker';

import type { GameState } from '../walker/gameState';
import { keepAwards } from '../walker/judgeDays';
import { withProgress } from '../walker/walker';

/** Good news too small to cover the screen. */
export type Notice =
  | { kind: 'goal' }
  | { kind: 'star'; stars: number }
  | { kind: 'challenge' | 'badge'; titles: string[] };

function newAwards(kind: 'challenge' | 'badge', before: Awards, after: Awards): Notice[] {
  if (before === after) return [];
  const table = kind === 'badge' ? BADGES : CHALLENGES;
  const titles = table.filter(({ id }) => after[id] && !before[id]).map(({ title }) => title);
  return titles.length > 0 ? [{ kind, titles }] : [];
}

/** The notices that are due, and the walker with its new awards kept and its notices given. */
export function claimNotices(walker: Walker, game: GameState, before = walker): [Walker, Notice[]] {
  const { today, progress } = walker;
  const notices: Notice[] = [];
  let next = keepAwards(walker, game.judged);
  if (today.goalMet && progress.goalCheeredOn !== today.date) {
    notices.push({ kind: 'goal' });
    next = withProgress(next, { goalCheeredOn: today.date });
  }
  if (game.stars > progress.celebratedStars) {
    notices.push({ kind: 'star', stars: game.stars });
    next = withProgress(next, { celebratedStars: game.stars });
  }
  notices.push(
    ...newAwards('challenge', before.completions, next.completions),
    ...newAwards('badge', before.badges, next.badges),
  );
  return [next, notices];
}
