import * as v from 'valibot';

import { LAPSE_CAUSES } from '@/types/timeline';

import { timeRange, zone } from '../schemas';

export const gapSchema = v.object({
  ...timeRange,
  zones: v.tuple([zone, zone]),
  cause: v.picklist(LAPSE_CAUSES),
  isTold: v.boolean(),
});
