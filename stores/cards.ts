import { withProgress } from '@/game/walker/walker';
import type { DateKey } from '@/types/time';

import type { Records } from './records';

/** Notes the cards that Home shows only once. */
export const createCards = ({ updateAndSave }: Records) => ({
  noteRunHonoured: (honouredRunEnd: DateKey) =>
    updateAndSave((walker) => withProgress(walker, { honouredRunEnd })),
  noteRemindersOffered: () =>
    updateAndSave((walker) => withProgress(walker, { wereRemindersOffered: true })),
});
