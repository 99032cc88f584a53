import { correctHour, undoCorrection } from '@/game/days/corrections';
import type { DayHour } from '@/types/ledger';

import type { Counting } from './counting/counting';

/** Each resolves to false, with nothing changed, if storage refuses. */
export const createCorrections = ({ changeOrRefuse }: Counting) => ({
  save: (hour: DayHour, steps: number) =>
    changeOrRefuse((walker) => correctHour(walker, hour, steps)),
  undo: (hour: DayHour) => changeOrRefuse((walker) => undoCorrection(walker, hour)),
});
