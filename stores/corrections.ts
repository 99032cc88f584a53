import { correctHour, undoCorrection } from '@/game/days/corrections';
import type { DayHour } from '@/types/ledger';

import type { Records } from './records';

/** Each resolves to false, with nothing changed, if storage refuses. */
export const createCorrections = ({ updateIfSaved }: Records) => ({
  save: (hour: DayHour, steps: number) =>
    updateIfSaved((walker) => correctHour(walker, hour, steps)),
  undo: (hour: DayHour) => updateIfSaved((walker) => undoCorrection(walker, hour)),
});
