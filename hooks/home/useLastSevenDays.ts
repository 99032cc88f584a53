import { whyUnread } from '@/game/days/coverage';
import { percentOf } from '@/game/days/day';
import { recordsIn } from '@/game/days/pastDays';
import { ringOutcomeOf } from '@/game/days/ringOutcome';
import { earlierDaysThisWeek } from '@/game/stats/earlierHistory';
import { datesFrom, shiftDate } from '@/game/time/calendar';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { useAppState } from '../common/useEngine';

const weekUpTo = memoizeLast((today: DateKey) => datesFrom(shiftDate(today, -6), 7));
const recordOn = (walker: Walker, date: DateKey) =>
  recordsIn(walker, { first: date, last: date })[0];

export const useLastSevenDates = () => useAppState(({ walker }) => weekUpTo(walker.today.date));

/** It leaves out today's percent, so that a step redraws nothing. */
export const useDayOutcome = (date: DateKey) =>
  useAppState(({ walker }) => {
    const day = recordOn(walker, date);
    const earlier = earlierDaysThisWeek(walker).find((each) => each.date === date);
    return {
      outcome: ringOutcomeOf(day, whyUnread(walker, date) !== null, earlier !== undefined),
      earlierSteps: earlier?.steps ?? 0,
      finalPercent: day?.isClosed && !day.goalMet && day.steps > 0 ? percentOf(day) : null,
      isToday: date === walker.today.date,
    };
  });
