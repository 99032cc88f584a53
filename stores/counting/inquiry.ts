import { SECOND } from '@/game/time/calendar';
import { withDeadline } from '@/utils/deadline';

import type { Records } from '../records';

const ANSWER_LIMIT = 15 * SECOND;
/** A day's minutes can take hundreds of queries. */
export const MINUTES_LIMIT = 60 * SECOND;

/** What one sync asks the phone with. `ask` rejects if the phone fails or hangs, or `signal` aborts. */
export const createInquiry = (records: Records, signal: AbortSignal) => ({
  records,
  signal,
  ask: <T>(question: Promise<T>, limit = ANSWER_LIMIT) => withDeadline(question, limit, signal),
});

export type Inquiry = ReturnType<typeof createInquiry>;
