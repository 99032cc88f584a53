import type { DayRecord } from '@/types/day';
import type { DiarySource } from '@/types/diary';
import type { DateKey, DateRange } from '@/types/time';
import type { UnreadCause } from '@/types/timeline';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { earlierHistoryOf } from './earlierHistory';
import { whyUnread } from '../days/coverage';
import { diaryIn } from '../days/diary';
import { recordsIn } from '../days/pastDays';
import { datesIn, earlierDate, holdsDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';

interface Facts {
  walker: Walker;
  game: Pick<GameState, 'firstDate'>;
}

/** How a date went. A blank one is before the walker's time, or still to come. */
export type Outcome = 'met' | 'saved' | 'unmet' | 'unread' | 'earlier' | 'blank';

export interface ShownDay {
  date: DateKey;
  steps: number;
  goal: number | null;
  outcome: Outcome;
  /** Set whatever the outcome, since a part of a day that met its goal can be missing too. */
  unread: UnreadCause | null;
  source: DiarySource | null;
  /** Only of a day that Cairnstep counted. */
  record?: DayRecord;
}

const byDate = <Day extends { date: DateKey }>(days: readonly Day[]) =>
  new Map(days.map((day) => [day.date, day]));

function outcomeOf(record: DayRecord | undefined, unread: UnreadCause | null): Outcome {
  if (record?.goalMet) return 'met';
  if (record?.savedByStreakSaver) return 'saved';
  return unread ? 'unread' : 'unmet';
}

/** What each date of a range shows, in the chart, the calendar and on its own screen. */
export function shownDays({ walker, game }: Facts, range: DateRange): ShownDay[] {
  const records = byDate(recordsIn(walker, range));
  const diary = byDate(diaryIn(walker, range));
  const walked = { first: game.firstDate, last: walker.today.date };
  return datesIn(range).map((date) => {
    const isWalked = holdsDate(walked, date);
    const unread = isWalked ? whyUnread(walker, date) : null;
    const earlier = diary.get(date);
    if (earlier) return { ...earlier, goal: null, outcome: 'earlier', unread };
    const record = records.get(date);
    return {
      date,
      steps: record?.steps ?? 0,
      goal: record?.dailyGoal ?? null,
      outcome: isWalked ? outcomeOf(record, unread) : 'blank',
      unread,
      source: null,
      record,
    };
  });
}

/** From the first date that has anything to show until today. */
export const shownDates = ({ walker, game }: Facts): DateRange => ({
  first: earlierDate(game.firstDate, earlierHistoryOf(walker).firstDate ?? game.firstDate),
  last: walker.today.date,
});

/** A day since the first counts towards the average even without steps. A blank one does not. */
export function totalOf(days: readonly ShownDay[]) {
  const stepsOf = (some: readonly ShownDay[]) => sum(some.map((day) => day.steps));
  const steps = stepsOf(days);
  return {
    steps,
    earlierSteps: stepsOf(days.filter((day) => day.outcome === 'earlier')),
    unreadDays: days.filter((day) => day.unread).length,
    average: Math.round(steps / Math.max(1, days.filter((day) => day.outcome !== 'blank').length)),
  };
}

export type PeriodTotal = ReturnType<typeof totalOf>;

/** A total of 0 over days that were not read would claim that the walker stood still. */
export const isUnknown = ({ steps, unreadDays }: PeriodTotal) => steps === 0 && unreadDays > 0;
