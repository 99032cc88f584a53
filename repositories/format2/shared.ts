import * as v from 'valibot';

import { LAPSE_CAUSES } from '@/types/timeline';

import { timeRange } from '../schemas';

export const gapSchema = v.object({
  ...timeRange,
  cause: v.picklist(LAPSE_CAUSES),
  isTold: v.boolean(),
});
