import type { DateKey } from './time';

/** What the walker has been told, so that nothing is celebrated twice. */
export interface News {
  celebratedLevel: number;
  celebratedStars: number;
  goalCheeredOn: DateKey | null;
}
