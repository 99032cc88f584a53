import type { DatedSteps } from '@/types/diary';
import type { DateKey, TimeRange } from '@/types/time';

import { MOST_STEPS_IN_A_DAY } from './countCells';
import { startOfDate } from '../time/calendar';

/** Health dates from 2014, but a tracker's app may have put its older years into it. */
const FIRST_TRACKERS = '2008-01-01';

export const timeBeforeFirstDay = (firstDate: DateKey, zone: string): TimeRange => ({
  from: startOfDate(FIRST_TRACKERS, zone),
  to: startOfDate(firstDate, zone),
});

export const possibleDays = (days: readonly DatedSteps[]) =>
  days.filter(({ steps }) => steps <= MOST_STEPS_IN_A_DAY);
