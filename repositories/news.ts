import * as v from 'valibot';

import { TOP_LEVEL } from '@/config/ranks';

import { count, dateKey } from './schemas';

export const newsEntries = {
  celebratedLevel: v.pipe(count, v.minValue(1), v.maxValue(TOP_LEVEL)),
  celebratedStars: count,
  goalCheeredOn: v.nullable(dateKey),
};
