import { DEFAULT_SETTINGS } from '@/config/settings';
import type { Diary } from '@/types/diary';
import type { DateKey } from '@/types/time';
import type { PastDays, Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { memoizeLast } from '@/utils/memoizeLast';
import { sum } from '@/utils/numbers';

import { weekOnPage } from './periods';
import { blankDay } from '../days/day';
import { diaryIn } from '../days/diary';
import { monthOf } from '../time/calendar';

/** No step of today's changes the diary, so none has it read again. */
function fromDiary<Result>(read: (facts: Pick<Walker, 'diary' | 'pastDays' | 'today'>) => Result) {
  const readOnce = memoizeLast((diary: Diary, pastDays: PastDays, date: DateKey) =>
    read({ diary, pastDays, today: blankDay(date, DEFAULT_SETTINGS) }),
  );
  return ({ diary, pastDays, today }: Walker) => readOnce(diary, pastDays, today.date);
}

export const earlierDaysThisWeek = fromDiary((facts) =>
  diaryIn(facts, weekOnPage(facts.today.date, 0)),
);

/** The diary's own total, which stands apart from the lifetime figures. */
export const earlierHistoryOf = fromDiary((facts) => {
  const shownIn = (month: string) => diaryIn(facts, { first: `${month}-01`, last: `${month}-31` });
  const firstCounted = facts.pastDays[0]?.key ?? monthOf(facts.today.date);
  const months = groupBy(
    facts.diary.batches.flatMap((batch) => Object.entries(batch.months)),
    ([month]) => month,
  );

  // Nearly every month comes from one import and has no counted day, so it is added up as stored.
  const counts = [...months].map(([month, [only, ...others]]) =>
    only && others.length === 0 && month < firstCounted
      ? only[1].filter(Boolean)
      : shownIn(month).map((day) => day.steps),
  );
  const firstMonth = [...months.keys()].sort().find((month) => shownIn(month).length > 0);
  return {
    days: sum(counts.map((month) => month.length)),
    steps: sum(counts.map(sum)),
    firstDate: firstMonth && shownIn(firstMonth)[0]?.date,
  };
});
