import type { DatedSteps } from '@/types/diary';
import type { Walker } from '@/types/walker';

import { diaryIn, openToImport } from '../days/diary';
import { EVERY_DATE } from '../time/calendar';

/** How many of these days an import would add or raise, and how many it would pass over, by reason. */
export function planImport(walker: Walker, days: readonly DatedSteps[]) {
  const held = new Map(diaryIn(walker, EVERY_DATE).map((day) => [day.date, day.steps]));
  const open = openToImport(walker, days);
  const added = open.filter(({ date }) => !held.has(date)).length;
  const raised = open.filter(({ date, steps }) => steps > (held.get(date) ?? steps)).length;
  const notOver = days.filter(({ date }) => date >= walker.today.date).length;
  const imported = open.length - added - raised;
  return { added, raised, notOver, imported, counted: days.length - open.length - notOver };
}

export type ImportPlan = ReturnType<typeof planImport>;

export const changesAnything = ({ added, raised }: ImportPlan) => added + raised > 0;
