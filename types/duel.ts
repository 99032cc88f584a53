import type { DateKey, Instant } from './time';

export const DUEL_LENGTHS = [1, 3, 7] as const;
export type DuelLength = (typeof DUEL_LENGTHS)[number];

export const DUEL_ROLES = ['challenger', 'opponent'] as const;
export type DuelRole = (typeof DUEL_ROLES)[number];

export type DuelState = 'waiting' | 'active' | 'awaitingResult' | 'unanswered' | 'finished';
export type DuelOutcome = 'won' | 'lost' | 'tied';

/** Null until the player is named. */
export interface DuelNames {
  myNick: string | null;
  opponentNick: string | null;
}

/** Its state and outcome follow from these fields and the date. */
export interface Duel extends DuelNames {
  id: string;
  /** The 20 random bits that both phones know it by. */
  key: number;
  role: DuelRole;
  startDate: DateKey;
  days: DuelLength;
  endDate: DateKey;
  /** Null until it is frozen. Before that it is the sum of the days. */
  mySteps: number | null;
  opponentSteps: number | null;
  /** What the phone counted on its dates before the walker's start, if they took that in. */
  earlierSteps: number;
  /** Off the list, and kept so that its win counts once and a restore does not bring it back. */
  isRemoved: boolean;
  /** When it was last removed or brought back. 0 if never. */
  listChangedAt: Instant;
}
