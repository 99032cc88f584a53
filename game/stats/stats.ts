import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { daysUpTo } from './periods';
import { recordsIn } from '../days/pastDays';
import { daysBetween } from '../time/calendar';

/** Over the last so many days with today, or over the days since install if those are fewer. */
export function averageSteps({ pastDays, today }: Walker, firstDate: DateKey, windowDays: number) {
  const days = Math.min(windowDays, daysBetween(firstDate, today.date) + 1);
  const records = recordsIn({ pastDays, today }, daysUpTo(today.date, days));
  return Math.round(sum(records.map((day) => day.steps)) / days);
}
