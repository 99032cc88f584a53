import type { PassOver } from '@/types/day';
import type { DateRange } from '@/types/time';
import type { PastDays } from '@/types/walker';

import { passOverOf } from '../days/passOver';
import { isNextDate } from '../time/calendar';

/** Days in a row that were passed over for one reason. */
export interface PassedOver extends DateRange {
  reason: PassOver | 'saved';
}

/** Latest first. */
export function latestPassedOver(pastDays: PastDays, count: number): PassedOver[] {
  const found: PassedOver[] = [];
  for (const month of [...pastDays].reverse()) {
    // The last one found may begin in an earlier month.
    if (found.length > count) break;
    if (month.totals().daysPassedOver === 0) continue;
    for (const day of [...month.records()].reverse()) {
      const reason = day.savedByStreakSaver ? 'saved' : passOverOf(day);
      if (!reason) continue;
      const next = found.at(-1);
      if (next?.reason === reason && isNextDate(day.date, next.first)) next.first = day.date;
      else found.push({ reason, first: day.date, last: day.date });
    }
  }
  return found.slice(0, count);
}
