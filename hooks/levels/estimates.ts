import { plural, t } from '@lingui/core/macro';

import { daysToEarn, recentPace } from '@/game/climb/pace';
import { boostMinutesLeft } from '@/game/rewards/boost';
import type { AppState } from '@/stores/state';
import { formatNumber, formatXp } from '@/utils/format';
import { memoizeLast } from '@/utils/memoizeLast';

type Standing = Pick<AppState, 'walker' | 'game'>;

const paceOf = memoizeLast(recentPace);

/** Each is used from so many days, so that a wait is never given as just one of them. */
const SPANS: { from: number; days: number; describe: (span: number, count: string) => string }[] = [
  {
    from: 730,
    days: 365,
    describe: (years, count) =>
      plural(years, { one: `about ${count} year`, other: `about ${count} years` }),
  },
  {
    from: 90,
    days: 30.4,
    describe: (months, count) =>
      plural(months, { one: `about ${count} month`, other: `about ${count} months` }),
  },
  {
    from: 21,
    days: 7,
    describe: (weeks, count) =>
      plural(weeks, { one: `about ${count} week`, other: `about ${count} weeks` }),
  },
  {
    from: 2,
    days: 1,
    describe: (days, count) =>
      plural(days, { one: `about ${count} day`, other: `about ${count} days` }),
  },
];

function describeDays(days: number) {
  const span = SPANS.find(({ from }) => days >= from);
  if (!span) return t`about a day`;
  const spans = Math.round(days / span.days);
  return span.describe(spans, formatNumber(spans));
}

function describeSteps(steps: number) {
  const count = formatNumber(steps);
  return plural(steps, { one: `${count} step away`, other: `${count} steps away` });
}

/** What is nearer than a day's walk is told in steps, and the rest in time. */
function estimate(xp: number, { walker, game }: Standing) {
  const xpToGo = xp - game.lifetime.totalXp;
  const pace = paceOf(walker, game.firstDate);
  if (xpToGo < Math.max(pace, walker.today.dailyGoal)) {
    // During a boost the number of steps depends on how soon they are taken.
    const isBoosted = boostMinutesLeft(walker, walker.ledger.seenAt) > 0;
    return { xpToGo, steps: isBoosted ? null : describeSteps(xpToGo) };
  }
  const days = daysToEarn(xpToGo, pace);
  return { xpToGo, time: days === null ? null : describeDays(days) };
}

/** "400 steps away", "about 5 weeks": how far off `xp` in all is. Null if that cannot be told. */
export function waitFor(xp: number, state: Standing) {
  const { steps, time } = estimate(xp, state);
  return steps ?? time ?? null;
}

/** "400 steps away", "31,500 XP to go · about 4 days" */
export function describeWayTo(target: number, state: Standing) {
  const { xpToGo, steps, time } = estimate(target, state);
  const xp = formatXp(xpToGo);
  return steps ?? [t`${xp} to go`, time].filter(Boolean).join(' · ');
}
