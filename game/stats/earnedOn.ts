import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { RANKS } from '@/config/ranks';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { indices, sum } from '@/utils/numbers';

import { levelAt, starsAt } from '../climb/levels';
import { recordsIn } from '../days/pastDays';
import { outcomeOf } from '../duels/duel';
import { CONSTELLATIONS } from '../sky/constellations';
import { constellationsAt } from '../sky/nightSky';
import { monthOf, shiftDate } from '../time/calendar';

function xpThrough(walker: Walker, last: DateKey) {
  const month = monthOf(last);
  const before = walker.pastDays.map((each) => (each.key < month ? each.totals().totalXp : 0));
  return (
    sum(before) + sum(recordsIn(walker, { first: `${month}-01`, last }).map((day) => day.xpEarned))
  );
}

export function earnedOn(walker: Walker, date: DateKey) {
  const [before, after] = [xpThrough(walker, shiftDate(date, -1)), xpThrough(walker, date)];
  const [starsBefore, starsAfter] = [starsAt(before), starsAt(after)];
  return {
    ranks: RANKS.slice(levelAt(before), levelAt(after)),
    stars: indices(starsAfter - starsBefore).map((gained) => starsBefore + gained + 1),
    constellations: CONSTELLATIONS.slice(
      constellationsAt(starsBefore),
      constellationsAt(starsAfter),
    ),
    challenges: CHALLENGES.filter(({ id }) => walker.completions[id] === date),
    badges: BADGES.filter(({ id }) => walker.badges[id] === date),
    duels: walker.duels.filter(
      (duel) => duel.endDate === date && !duel.isRemoved && outcomeOf(duel) === 'won',
    ),
  };
}
