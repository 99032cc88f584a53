import type { Day } from '@/types/day';

import { stepsTakenOff } from '../days/corrections';

export interface ShownHour {
  hour: number;
  counted: number;
  takenOff: number;
  /** Today's correction waits for midnight, so until then this is all that was counted. */
  steps: number;
  isWaiting: boolean;
}

export const shownHours = (day: Day): ShownHour[] =>
  day.hours.map(({ steps: counted }, hour) => {
    const takenOff = stepsTakenOff(day, hour);
    const steps = day.isClosed ? Math.max(0, counted - takenOff) : counted;
    return { hour, counted, takenOff, steps, isWaiting: takenOff > 0 && !day.isClosed };
  });

/** An hour that was corrected to 0 is one of these, so that the correction can be undone. */
export const canBeCorrected = ({ counted, takenOff }: ShownHour) => counted > 0 || takenOff > 0;
