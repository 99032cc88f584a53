import type { Period } from './recap';
import type { DateKey } from './time';

/** Good news that covers the screen. */
export type Occasion =
  | { kind: 'level'; level: number }
  | { kind: 'constellation'; number: number }
  | { kind: 'star'; star: number }
  | { kind: 'recap'; period: Period };

/** Good news too small to cover the screen. */
export type Notice =
  | { kind: 'goal' }
  | { kind: 'bestDay'; date: DateKey }
  | { kind: 'streak'; days: number }
  | { kind: 'challenge' | 'badge'; ids: string[] };

/** Only 1.1 stored these. Each is turned into its star's celebration. */
export interface StarNotice {
  kind: 'star';
  stars: number;
}

/** What the walker has been told, so that nothing is celebrated twice, and what is yet to tell. */
export interface News {
  celebratedLevel: number;
  celebratedStars: number;
  /** Null for a walker from before the night sky, until their next celebration. */
  celebratedConstellations: number | null;
  /**
   * Months, as "YYYY-MM", up to which no recap is owed. Several are kept, as a wrong clock may have
   * left the latest. Null for a walker from before recaps, until the clock is next read.
   */
  recappedMonths: string[] | null;
  goalCheeredOn: DateKey | null;
  /** The latest day to have become the best. */
  cheeredBestDay: DateKey | null;
  /** The length of the last record streak to fall. */
  beatenStreak: number;
  /** When the latest suggested goal was first seen. */
  goalSuggestedOn: DateKey | null;
  goalSuggestionAnswered: boolean;
  /** Waiting their turn, one of each kind at most. The first is the one to show. */
  notices: (Notice | StarNotice)[];
}
