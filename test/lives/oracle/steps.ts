import { groupBy } from '@/utils/groupBy';
import { sum } from '@/utils/numbers';

import { nameOf } from './time';

const stepsOf = (claims) => sum(claims.map(({ minute }) => minute.steps));

const eachOnce = (claims) =>
  sum([...new Set(claims.map(({ minute }) => minute))].map(({ steps }) => steps));

const largestSource = (claims) =>
  Math.max(0, ...[...groupBy(claims, ({ source }) => source).values()].map(stepsOf));

/** Groups claims that may share one of their `hours`, or one of their `dates`. */
function clustersOf(claims, field) {
  const parents = new Map();
  const rootOf = (key) => (parents.has(key) ? rootOf(parents.get(key)) : key);
  const join = (key, _, keys) =>
    rootOf(key) === rootOf(keys[0]) || parents.set(rootOf(key), rootOf(keys[0]));
  claims.forEach((claim) => claim[field].forEach(join));
  return [...groupBy(claims, (claim) => rootOf(claim[field][0])).values()];
}

/** An hour keeps its largest source, and a day the larger of its hours' sum and its largest total. */
export function leastOf(claims, allows) {
  const sure = claims.filter(({ isSure }) => isSure);
  if (!allows.longerOfTwoWalks) return eachOnce(sure);
  const leastOfDays = (cluster) => {
    const timed = cluster.filter(({ hours }) => hours.length > 0);
    return Math.max(sum(clustersOf(timed, 'hours').map(largestSource)), largestSource(cluster));
  };
  return sum(clustersOf(sure, 'dates').map(leastOfDays));
}

/** No step counts twice, however many sources told of it. */
export const mostOf = (claims) =>
  eachOnce(claims.filter(({ mayRepeat }) => !mayRepeat)) +
  stepsOf(claims.filter(({ mayRepeat }) => mayRepeat));

const roundingOf = (claims) => Math.ceil(sum(claims.map(({ rounding }) => rounding)));

/** For each date, the claims that `may` be on it and those that `must`. */
export function claimsByDate(claims) {
  const byDate = new Map();
  for (const claim of claims) {
    const dates = new Set(claim.dates);
    for (const date of dates) {
      if (!byDate.has(date)) byDate.set(date, { may: [], must: [] });
      byDate.get(date).may.push(claim);
      if (dates.size === 1) byDate.get(date).must.push(claim);
    }
  }
  return byDate;
}

const outside = (what, count, least, most) =>
  least <= count && count <= most ? [] : `${what}: ${count}, not ${least} to ${most}`;

/** Checks each date, each run of dates between which steps may pass, the lifetime and its XP. */
export function wrongCounts(claims, { days, lifetime }, allows) {
  const stepsOn = (date) => days.get(date)?.steps ?? 0;
  const wrongOn = (dates, { may, must } = { may: [], must: [] }) =>
    outside(
      `Steps on ${dates.map(nameOf).join(', ')}`,
      sum(dates.map(stepsOn)),
      leastOf(must, allows) - roundingOf(may),
      mostOf(may) + roundingOf(may),
    );
  const byDate = claimsByDate(claims);
  const rounding = roundingOf(claims);
  const boosted = claims.filter(({ isBoosted }) => isBoosted);
  const perhapsBoosted = claims.filter(({ mayBeBoosted }) => mayBeBoosted);
  const ofAllDays = sum([...days.keys()].map(stepsOn));
  return [
    ...[...new Set([...days.keys(), ...byDate.keys()])].map((date) =>
      wrongOn([date], byDate.get(date)),
    ),
    ...clustersOf(claims, 'dates').map((cluster) => {
      const dates = new Set(cluster.flatMap((claim) => claim.dates));
      return dates.size > 1 ? wrongOn([...dates], { may: cluster, must: cluster }) : [];
    }),
    outside(
      'Steps of all days',
      ofAllDays,
      // A step that is rounded into the next hour is lost only to another source's longer walk.
      leastOf(claims, allows) - (allows.longerOfTwoWalks ? rounding : 0),
      mostOf(claims) + rounding,
    ),
    outside('Lifetime steps', lifetime.steps, ofAllDays, ofAllDays),
    outside(
      'Bonus XP',
      lifetime.totalXp - lifetime.steps,
      leastOf(boosted, allows) - roundingOf(perhapsBoosted),
      mostOf(perhapsBoosted) + roundingOf(perhapsBoosted),
    ),
  ].flat();
}
