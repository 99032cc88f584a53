import { plural, t } from '@lingui/core/macro';

import { xpOfStar } from '@/game/climb/levels';
import { CONSTELLATIONS, constellationOf, lastStarOf } from '@/game/sky/constellations';
import { datesOfStars } from '@/game/sky/starDates';
import type { AppState } from '@/stores/state';
import { formatDate, formatNumber } from '@/utils/format';
import { clamp } from '@/utils/numbers';

import { describeStage, formatStarDate } from './skyWords';
import { useShow } from '../celebration/useShow';
import { withWait } from '../celebration/withWait';

function describeNext(state: AppState, number: number) {
  const next = CONSTELLATIONS[number];
  if (!next) return t`The whole sky is lit. Your stars go on counting.`;
  const { name } = next;
  return withWait(t`Next: ${name}`, xpOfStar(lastStarOf(next)), state);
}

function describeOthers(passed: number) {
  const count = formatNumber(passed);
  return plural(passed, {
    one: `Find ${count} more in your atlas, in Levels.`,
    other: `Find ${count} more in your atlas, in Levels.`,
  });
}

function describe(state: AppState, number: number) {
  const { walker, replayed } = state;
  const constellation = constellationOf(number);
  const { size, depicts } = constellation;
  const count = formatNumber(size);
  const dates = datesOfStars(walker, constellation, size);
  const date = formatDate(dates.at(-1) ?? walker.today.date);
  const passed = replayed ? 0 : number - 1 - (walker.progress.celebratedConstellations ?? 0);
  return {
    constellation,
    story: plural(size, {
      one: `${depicts}: ${count} star, lit on foot.`,
      other: `${depicts}: ${count} stars, each lit on foot.`,
    }),
    others: passed > 0 && describeOthers(passed),
    outlook: replayed ? t`Finished ${date}` : describeNext(state, number),
    dates: dates.map((each) => formatStarDate(each, walker.today.date)),
    /** A picture is still looked at when its day is over. */
    pictureDates: dates.map((each) => formatStarDate(each)),
    xp: xpOfStar(lastStarOf(constellation)),
    whatIsNew: describeStage(lastStarOf(constellation)),
    buildUpMs: clamp(size * 340, 1100, 3000),
  };
}

export const useConstellationCelebration = (number: number) =>
  useShow((state) => describe(state, number));
