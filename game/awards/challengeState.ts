import type { Challenge, Tier } from '@/config/challenges';
import type { DayRecord } from '@/types/day';
import type { DateKey } from '@/types/time';
import type { Progress } from '@/types/walker';

import { challengesIn, contributionOf, joinWinningDays, tierStarts } from './circuit';
import { daysBetween, laterDate, shiftDate } from '../time/calendar';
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
  { winningDays }: Progress,
): ChallengeState {
  const { id: challengeId, target, windowDays } = challenge;
  const completedAt = circuit.completions[challengeId];
  if (completedAt) {
    const won = joinWinningDays(winningDays, circuit.winningDays, circuit.completions)[challengeId];
    const earliest = laterDate(firstDate, shiftDate(completedAt, 1 - windowDays));
    const startDate = won?.last === completedAt ? won.first : earliest;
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

/** When the next try starts, if too few days are left in this one to meet the goal on. */
export function nextTryIfOutOfReach(
  challenge: Challenge,
  { status, endDate, progress }: ChallengeState,
  today: DayRecord,
): DateKey | null {
  if (challenge.type !== 'consistency' || status !== 'active' || !endDate) return null;
  const daysLeft = daysBetween(today.date, endDate) + 1 - contributionOf(challenge, today);
  return progress + daysLeft < challenge.target ? shiftDate(endDate, 1) : null;
}

export function tierStatusOf(
  tier: Tier,
  { circuit: { completions }, firstDate }: GameState,
): ChallengeStatus {
  if (!tierStarts(completions, firstDate)[tier]) return 'locked';
  return challengesIn(tier).every(({ id }) => completions[id]) ? 'completed' : 'active';
}
