import { DEFAULT_SETTINGS } from '@/config/settings';
import type { Diary } from '@/types/diary';
import type { DateKey } from '@/types/time';
import type { PastDays, Walker } from '@/types/walker';
import { groupBy } from '@/utils/groupBy';
import { memoizeLast } from '@/utils/memoizeLast';
import { sum } from '@/utils/numbers';

import { blankDay } from '../days/day';
import { diaryIn } from '../days/diary';
import { monthOf } from '../time/calendar';

const addUp = memoizeLast((diary: Diary, pastDays: PastDays, date: DateKey) => {
  const facts = { diary, pastDays, today: blankDay(date, DEFAULT_SETTINGS) };
  const shownIn = (month: string) => diaryIn(facts, { first: `${month}-01`, last: `${month}-31` });
  const firstCounted = pastDays[0]?.key ?? monthOf(date);
  const months = groupBy(
    diary.batches.flatMap((batch) => Object.entries(batch.months)),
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

/** The diary's own total, which stands apart from the lifetime figures. */
export const earlierHistoryOf = ({ diary, pastDays, today }: Walker) =>
  addUp(diary, pastDays, today.date);
