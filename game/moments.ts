import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import type { Awards, Walker } from '@/types/walker';

import { keepAwards } from './reckoning';
import type { Standing } from './standing';
import { withProgress } from './walker';

/** Good news too small to cover the screen. */
export type Moment =
  | { kind: 'goal' }
  | { kind: 'star'; stars: number }
  | { kind: 'challenge' | 'badge'; titles: string[] };

function newAwards(kind: 'challenge' | 'badge', before: Awards, after: Awards): Moment[] {
  if (before === after) return [];
  const table = kind === 'badge' ? BADGES : CHALLENGES;
  const titles = table.filter(({ id }) => after[id] && !before[id]).map(({ title }) => title);
  return titles.length > 0 ? [{ kind, titles }] : [];
}

/** The moments that are due, and the walker with its new awards kept and its moments given. */
export function claimMoments(
  walker: Walker,
  standing: Standing,
  before = walker,
): [Walker, Moment[]] {
  const { today, progress } = walker;
  const moments: Moment[] = [];
  let next = keepAwards(walker, standing.judged);
  if (today.goalMet && progress.goalCheeredOn !== today.date) {
    moments.push({ kind: 'goal' });
    next = withProgress(next, { goalCheeredOn: today.date });
  }
  if (standing.stars > progress.celebratedStars) {
    moments.push({ kind: 'star', stars: standing.stars });
    next = withProgress(next, { celebratedStars: standing.stars });
  }
  moments.push(
    ...newAwards('challenge', before.completions, next.completions),
    ...newAwards('badge', before.badges, next.badges),
  );
  return [next, moments];
}
