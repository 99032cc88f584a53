import { daysToEarn, recentPace } from '@/game/climb/pace';
import type { AppState } from '@/stores/state';
import { formatCount, formatXp } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';

const paceOf = memoizeLast(recentPace);

/** Each is used from so many days, so that a wait is never given as just one of them. */
const SPANS = [
  { from: 730, days: 365, noun: 'year' },
  { from: 90, days: 30.4, noun: 'month' },
  { from: 21, days: 7, noun: 'week' },
  { from: 2, days: 1, noun: 'day' },
];

/** "about a day", "about 5 weeks": how long until `xp` in all. Null with no pace to go by. */
export function waitFor(xp: number, { walker, game }: Pick<AppState, 'walker' | 'game'>) {
  const days = daysToEarn(xp - game.lifetime.totalXp, paceOf(walker, game.firstDate));
  if (days === null) return null;
  const span = SPANS.find(({ from }) => days >= from);
  return `about ${span ? formatCount(Math.round(days / span.days), span.noun) : 'a day'}`;
}

/** "3,150 XP to go · about a day" */
export function describeWayTo(xp: number, state: AppState) {
  const toGo = `${formatXp(xp - state.game.lifetime.totalXp)} to go`;
  const wait = waitFor(xp, state);
  return wait ? `${toGo} · ${wait}` : toGo;
}
