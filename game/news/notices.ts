import type { News, Notice } from '@/types/news';
import type { DateKey } from '@/types/time';
import type { Awards, Walker } from '@/types/walker';

import { withSkyAndMonthsTold } from './owed';
import { dayOn } from '../days/pastDays';
import { marksOn } from '../recap/marks';
import { daysBetween } from '../time/calendar';
import { gameStateOf, type GameState } from '../walker/gameState';
import { keepAwards } from '../walker/judgeDays';
import { withProgress } from '../walker/walker';

/** In the first week nearly every day would set a record. */
const DAYS_BEFORE_RECORDS = 7;

/** Something new: the mark that keeps it from being told again, and its notice if it earns one. */
interface Finding {
  mark?: Partial<News>;
  notice: Notice | false;
}

type Waiting = News['notices'][number];

type Finder = (walker: Walker, game: GameState, before: Walker) => Finding | false;

const countsForRecords = (date: DateKey, { firstDate }: GameState) =>
  daysBetween(firstDate, date) >= DAYS_BEFORE_RECORDS;

const goalMet: Finder = ({ today, progress }) =>
  today.goalMet &&
  progress.goalCheeredOn !== today.date && {
    mark: { goalCheeredOn: today.date },
    notice: { kind: 'goal' },
  };

const starUntold: Finder = ({ progress }) => {
  const waiting = progress.notices.find((notice) => notice.kind === 'star');
  return !!waiting && { mark: { celebratedStars: Math.max(0, waiting.stars - 1) }, notice: false };
};

const calendarMoved: Finder = ({ progress, today, ledger }, _, before) => {
  const marks = progress.recappedMonths;
  // Until the clock is read, an upgraded walker's today is the day on which they last looked.
  if (marks === null && ledger.seenAt === before.ledger.seenAt) return false;
  const recappedMonths = marksOn(today.date, marks ?? []);
  return recappedMonths !== marks && { mark: { recappedMonths }, notice: false };
};

const bestDayBeaten: Finder = ({ today, progress }, game, before) => {
  if (!game.lifetime.bestDay) return false;
  const { date, steps } = game.lifetime.bestDay;
  const cheered = progress.cheeredBestDay ?? '';
  // A mark from the future was left by a wrong clock.
  if (date <= cheered && (cheered <= today.date || cheered === date)) return false;
  // A day also becomes the best when a better one is corrected, and that is nothing to cheer.
  const hasGrown = steps > (dayOn(before, date)?.steps ?? 0);
  return {
    mark: { cheeredBestDay: date },
    notice: hasGrown && countsForRecords(date, game) && { kind: 'bestDay', date },
  };
};

const streakBeaten: Finder = ({ today, pastDays, progress }, game, before) => {
  const { currentStreak: days, longestEndedStreak: record } = game.lifetime;
  if (days <= record || record <= progress.beatenStreak) return false;
  // With no day changed, the record fell before an upgrade.
  const isFresh = pastDays !== before.pastDays;
  return {
    mark: { beatenStreak: record },
    notice: isFresh && countsForRecords(today.date, game) && { kind: 'streak', days },
  };
};

/** A record that fell in a wake may have grown by the time that it is told. */
const recordGrown: Finder = ({ progress }, { lifetime: { longestStreak: days } }) =>
  progress.notices.some((notice) => notice.kind === 'streak' && notice.days !== days) && {
    notice: { kind: 'streak', days },
  };

function awardsWon(kind: 'challenge' | 'badge', before: Awards, after: Awards): Finding | false {
  if (before === after) return false;
  const ids = Object.keys(after).filter((id) => !before[id]);
  return ids.length > 0 && { notice: { kind, ids } };
}

const FINDERS: Finder[] = [
  goalMet,
  starUntold,
  calendarMoved,
  bestDayBeaten,
  streakBeaten,
  recordGrown,
  (walker, _, before) => awardsWon('challenge', before.completions, walker.completions),
  (walker, _, before) => awardsWon('badge', before.badges, walker.badges),
];

/** A notice joins the waiting one of its kind, so that weeks away leave only a few to show. */
function enqueue(waiting: Waiting[], notice: Notice): Waiting[] {
  const earlier = waiting.find(({ kind }) => kind === notice.kind);
  if (!earlier) return [...waiting, notice];
  const joined =
    'ids' in earlier && 'ids' in notice
      ? { ...notice, ids: [...new Set([...earlier.ids, ...notice.ids])] }
      : notice;
  return waiting.map((each) => (each === earlier ? joined : each));
}

function dropNotices(walker: Walker, isDropped: (notice: Waiting) => boolean): Walker {
  const { notices } = walker.progress;
  if (!notices.some(isDropped)) return walker;
  return withProgress(walker, { notices: notices.filter((notice) => !isDropped(notice)) });
}

export const withoutNotice = (walker: Walker, kind: Notice['kind']) =>
  dropNotices(walker, (notice) => notice.kind === kind);

/** A notice may wait for days, and goes once it is no longer true. */
function isOutOfDate(notice: Waiting, { progress, today }: Walker, game: GameState) {
  const { bestDay, currentStreak, longestEndedStreak } = game.lifetime;
  switch (notice.kind) {
    case 'goal':
      return progress.goalCheeredOn !== today.date || !today.goalMet;
    case 'bestDay':
      return notice.date !== bestDay?.date;
    case 'streak':
      return game.caughtUp && currentStreak <= longestEndedStreak;
    default:
      return notice.kind === 'star';
  }
}

function takeNews(walker: Walker, game: GameState, before: Walker, queue: typeof enqueue): Walker {
  let next = keepAwards(walker, game.judged);
  for (const find of FINDERS) {
    const found = find(next, game, before);
    if (!found) continue;
    const { notices } = next.progress;
    next = withProgress(next, {
      ...found.mark,
      notices: found.notice ? queue(notices, found.notice) : notices,
    });
  }
  return dropNotices(next, (notice) => isOutOfDate(notice, next, game));
}

/**
 * Keeps new awards, queues what is news since `before`, and drops what is out of date. With nothing
 * new, `progress` is the same object.
 */
export const withNews = (walker: Walker, game: GameState, before: Walker) =>
  takeNews(walker, game, before, enqueue);

/** For a restored or repaired walker, whose goal, stars, months, records and awards are old news. */
export const withoutNews = (walker: Walker, game = gameStateOf(walker)) =>
  withSkyAndMonthsTold(
    takeNews(walker, game, walker, (waiting) => waiting),
    game,
  );
