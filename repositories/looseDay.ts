import * as v from 'valibot';

import type { Day } from '@/types/day';

import { packDay, packHours, unpackDay, unpackHours } from './packedDays';
import { count } from './schemas';

const COUNT = String.raw`(\d{1,9}(:\d{1,9}){0,2})?`;
const ROW = String.raw`^\d{4}-\d\d-\d\d,${COUNT},\d[\d:]*(,[1-9][\d.:]*){3}(,[\d:]*)+$`;

export const packedHours = v.pipe(
  v.string(),
  v.regex(new RegExp(`^${COUNT}(,${COUNT}){23}$`)),
  v.transform((text) => unpackHours(text)),
);

/** A day that is kept outside the closed ones, with its hours beside it. */
export const packLooseDay = (day: Day) => [packDay(day), packHours(day.hours)];

export const looseDay = v.pipe(
  v.tuple([v.pipe(v.string(), v.regex(new RegExp(ROW))), packedHours, v.optional(count)]),
  // Format 2 has the starting goal beside the row.
  v.transform(([row, hours, startingGoal]) =>
    unpackDay(row, { hours, ...(startingGoal && { startingGoal }) }),
  ),
);
