import type { Challenge, Tier } from '@/config/challenges';
import type { DateKey } from '@/types/time';

import { challengesIn, isInARow, tierStarts, windowAround } from './circuit';
import { shiftDate } from '../time/calendar';
import type { GameState } from '../walker/gameState';

export type ChallengeStatus = 'locked' | 'active' | 'completed';

export interface ChallengeState {
  challengeId: string;
  status: ChallengeStatus;
  /** The window in play, or the one in which it was completed. */
  startDate: DateKey | null;
  endDate: DateKey | null;
  progress: number;
  completedAt: DateKey | null;
}

export function challengeStateOf(
  challenge: Challenge,
  { circuit, firstDate }: GameState,
): ChallengeState {
  const { id: challengeId, tier, target } = challenge;
  const completedAt = circuit.completions[challengeId];
  if (completedAt) {
    const start = isInARow(challenge)
      ? shiftDate(completedAt, 1 - target)
      : (tierStarts(circuit.completions, firstDate)[tier] ?? completedAt);
    const startDate = windowAround(challenge, start, completedAt).first;
    return {
      challengeId,
      status: 'completed',
      startDate,
      endDate: completedAt,
      progress: target,
      completedAt,
    };
  }
  const attempt = circuit.attempts[challengeId];
  return {
    challengeId,
    status: attempt ? 'active' : 'locked',
    startDate: attempt?.first ?? null,
    endDate: attempt?.last ?? null,
    progress: attempt?.progress ?? 0,
    completedAt: null,
  };
}

export function tierStatusOf(
  tier: Tier,
  { circuit: { completions }, firstDate }: GameState,
): ChallengeStatus {
  if (!tierStarts(completions, firstDate)[tier]) return 'locked';
  return challengesIn(tier).every(({ id }) => completions[id]) ? 'completed' : 'active';
}
