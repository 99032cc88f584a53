import type { DateKey } from './time';

export const DUEL_LENGTHS = [1, 3, 7] as const;
export type DuelLength = (typeof DUEL_LENGTHS)[number];

export const DUEL_ROLES = ['challenger', 'opponent'] as const;
export type DuelRole = (typeof DUEL_ROLES)[number];

export type DuelState = 'waiting' | 'active' | 'awaitingResult' | 'unanswered' | 'finished';
export type DuelOutcome = 'won' | 'lost' | 'tied';

/** Its state and outcome follow from these fields and the date. */
export interface Duel {
  id: string;
  /** The 20 random bits that both phones know it by. */
  key: number;
  role: DuelRole;
  myNick: string;
  opponentNick: string | null;
  startDate: DateKey;
  days: DuelLength;
  endDate: DateKey;
  /** Null until it is frozen. Before that it is the sum of the days. */
  mySteps: number | null;
  opponentSteps: number | null;
}
