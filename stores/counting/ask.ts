import { SECOND } from '@/game/time/calendar';
import { withDeadline } from '@/utils/deadline';

const ANSWER_LIMIT = 15 * SECOND;
/** A day's minutes can take hundreds of queries. */
export const MINUTES_LIMIT = 60 * SECOND;

/** The phone's answer. Rejects if it fails, hangs, or is no longer wanted. */
export async function ask<T>(question: Promise<T>, signal: AbortSignal, limit = ANSWER_LIMIT) {
  const answer = await withDeadline(question, limit, signal);
  if (signal.aborted) throw new Error('The reading was called off');
  return answer;
}
