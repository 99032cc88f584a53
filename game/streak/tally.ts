import type { Month } from '@/types/walker';

import { passOverOf } from '../days/passOver';

export const tallyOf = (month: Month) => ({
  daysMet: month.records().filter((day) => day.goalMet).length,
  daysPassedOver: month.records().filter((day) => day.savedByStreakSaver || passOverOf(day)).length,
});
