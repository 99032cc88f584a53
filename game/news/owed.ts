import type { News, Occasion } from '@/types/news';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { recapOwed, withMark } from '../recap/marks';
import { lastMonthOf, monthBefore } from '../recap/periods';
import { constellationsAt } from '../sky/nightSky';
import { earlierDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';
import { withProgress } from '../walker/walker';

interface Facts {
  walker: Walker;
  game: GameState;
  /** The date on which the app last came on screen. */
  openedOn: DateKey;
}

type Claim = (facts: Facts) => Occasion | null;

const level: Claim = ({ walker, game }) =>
  game.level > walker.progress.celebratedLevel ? { kind: 'level', level: game.level } : null;

const constellation: Claim = ({ walker, game }) => {
  const number = constellationsAt(game.stars);
  const isNew = number > (walker.progress.celebratedConstellations ?? 0);
  return isNew ? { kind: 'constellation', number } : null;
};

/** A constellation's celebration stands in for that of its last star. */
const star: Claim = ({ walker, game: { stars } }) =>
  stars > walker.progress.celebratedStars && constellationsAt(stars) === constellationsAt(stars - 1)
    ? { kind: 'star', star: stars }
    : null;

const periodOwed = memoizeLast(recapOwed);

/** A month that ends with the app on screen waits for the next opening. */
const recap: Claim = ({ walker: { pastDays, progress, today }, game, openedOn }) => {
  const period =
    game.caughtUp &&
    periodOwed(pastDays, progress.recappedMonths, earlierDate(today.date, openedOn));
  return period ? { kind: 'recap', period } : null;
};

/** The next celebration. Of several of one kind, only the last has one. */
export const occasionOwed: Claim = (facts) =>
  level(facts) ?? constellation(facts) ?? star(facts) ?? recap(facts);

const skyTold = (news: News, { stars }: GameState): Partial<News> => ({
  celebratedStars: Math.max(stars, news.celebratedStars),
  celebratedConstellations: constellationsAt(stars),
});

function markOf(occasion: Occasion, news: News): Partial<News> {
  switch (occasion.kind) {
    case 'level':
      return { celebratedLevel: occasion.level };
    case 'constellation':
      return { celebratedConstellations: occasion.number };
    case 'star':
      return { celebratedStars: occasion.star };
    case 'recap':
      return { recappedMonths: withMark(news.recappedMonths, lastMonthOf(occasion.period)) };
  }
}

export function afterCelebration(walker: Walker, game: GameState, occasion: Occasion) {
  const { progress } = walker;
  return withProgress(walker, {
    // An upgrade from before the night sky brings one celebration at most, and this was it.
    ...(progress.celebratedConstellations === null && skyTold(progress, game)),
    ...markOf(occasion, progress),
  });
}

export const withSkyAndMonthsTold = (walker: Walker, game: GameState) =>
  withProgress(walker, {
    ...skyTold(walker.progress, game),
    recappedMonths: withMark(walker.progress.recappedMonths, monthBefore(walker.today.date)),
  });
