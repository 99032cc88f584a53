import { dateAt } from '@/game/time/calendar';
import type { DateKey, LocalTime } from '@/types/time';

export interface CelebrationState {
  replayedLevel: number | null;
  replayedConstellation: number | null;
  /** The date on which the app last came on screen. */
  openedOn: DateKey;
}

export const freshCelebrationState = ({ now, zone }: LocalTime): CelebrationState => ({
  replayedLevel: null,
  replayedConstellation: null,
  openedOn: dateAt(now, zone),
});
