import * as v from 'valibot';

import { TOP_LEVEL } from '@/config/ranks';

import { count, dateKey, id, shortList } from './schemas';

const noticeSchema = v.variant('kind', [
  v.object({ kind: v.literal('goal') }),
  v.object({ kind: v.literal('star'), stars: count }),
  v.object({ kind: v.literal('bestDay'), date: dateKey }),
  v.object({ kind: v.literal('streak'), days: count }),
  v.object({ kind: v.picklist(['challenge', 'badge']), ids: shortList(id) }),
]);

const month = v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/));
const dateIfAny = v.optional(v.nullable(dateKey), null);

export const newsEntries = {
  celebratedLevel: v.pipe(count, v.minValue(1), v.maxValue(TOP_LEVEL)),
  celebratedStars: count,
  celebratedConstellations: v.optional(v.nullable(count), null),
  recappedMonths: v.optional(v.nullable(shortList(month)), null),
  goalCheeredOn: v.nullable(dateKey),
  cheeredBestDay: dateIfAny,
  beatenStreak: v.optional(count, 0),
  goalSuggestedOn: dateIfAny,
  goalSuggestionAnswered: v.optional(v.boolean(), false),
  notices: v.optional(shortList(noticeSchema), []),
};
