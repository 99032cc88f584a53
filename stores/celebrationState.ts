import { dateAt } from '@/game/time/calendar';
import type { Occasion } from '@/types/news';
import type { DateKey, LocalTime } from '@/types/time';

export interface CelebrationState {
  /** A celebration that the walker has asked to see again. */
  replayed: Occasion | null;
  /** The date on which the app last came on screen. */
  openedOn: DateKey;
}

export const freshCelebrationState = ({ now, zone }: LocalTime): CelebrationState => ({
  replayed: null,
  openedOn: dateAt(now, zone),
});
