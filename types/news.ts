import type { DateKey } from './time';

/** Good news too small to cover the screen. */
export type Notice =
  | { kind: 'goal' }
  | { kind: 'star'; stars: number }
  | { kind: 'bestDay'; date: DateKey }
  | { kind: 'streak'; days: number }
  | { kind: 'challenge' | 'badge'; ids: string[] };

/** What the walker has been told, so that nothing is celebrated twice, and what is yet to tell. */
export interface News {
  celebratedLevel: number;
  celebratedStars: number;
  /** Null for a walker from before the night sky, until their next celebration. */
  celebratedConstellations: number | null;
  goalCheeredOn: DateKey | null;
  /** The latest day to have become the best. */
  cheeredBestDay: DateKey | null;
  /** The length of the last record streak to fall. */
  beatenStreak: number;
  /** When the latest suggested goal was first seen. */
  goalSuggestedOn: DateKey | null;
  goalSuggestionAnswered: boolean;
  /** Waiting their turn, one of each kind at most. The first is the one to show. */
  notices: Notice[];
}
