import type { DatedSteps } from '@/types/diary';
import type { Walker } from '@/types/walker';

import { diaryIn, newToDiary } from '../days/diary';
import { EVERY_DATE } from '../time/calendar';

/** How many of these days an import would add, and how many it would pass over for each reason. */
export function planImport(walker: Walker, days: readonly DatedSteps[]) {
  const inDiary = new Set(diaryIn(walker, EVERY_DATE).map((day) => day.date));
  const added = newToDiary(walker, days).length;
  const notOver = days.filter(({ date }) => date >= walker.today.date).length;
  const imported = days.filter(({ date }) => inDiary.has(date)).length;
  return { added, notOver, imported, counted: days.length - added - notOver - imported };
}

export type ImportPlan = ReturnType<typeof planImport>;
