import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { recordsIn } from '../days/pastDays';
import { daysBetween, shiftDate } from '../time/calendar';

/** Over the last so many days with today, or over the days since install if those are fewer. */
export function averageSteps({ pastDays, today }: Walker, firstDate: DateKey, windowDays: number) {
  const days = Math.min(windowDays, daysBetween(firstDate, today.date) + 1);
  const first = shiftDate(today.date, 1 - days);
  const records = recordsIn({ pastDays, today }, { first, last: today.date });
  return Math.round(sum(records.map((day) => day.steps)) / days);
}
