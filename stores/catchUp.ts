import { lastSeen } from '@/game/counting/ledger';
import { applyMinutes, minuteQueries } from '@/game/counting/minutes';
import {
  applyReading,
  noteFailedReading,
  planReading,
  shouldStartRecording,
} from '@/game/counting/reading';
import { summariseAbsence } from '@/game/news/absence';
import { SECOND } from '@/game/time/calendar';
import { withLedger } from '@/game/walker/walker';
import type { StepSource } from '@/services/steps/StepSource';
import { withDeadline } from '@/utils/deadline';
import { succeeds } from '@/utils/result';

import type { Records } from './records';

const ANSWER_LIMIT = 15 * SECOND;
const MINUTES_LIMIT = 60 * SECOND;

/** The phone's answer, or undefined if it failed, hung, or is no longer wanted. */
export async function answerOf<T>(question: Promise<T>, signal: AbortSignal, limit = ANSWER_LIMIT) {
  const answer = await withDeadline(question, limit, signal).catch(() => undefined);
  return signal.aborted ? undefined : answer;
}

/** Reads the phone's history into the records. Nothing is applied once `signal` aborts. */
export function createCatchUp(source: StepSource, records: Records) {
  const { store } = records;

  async function readTotals(signal: AbortSignal) {
    const plan = planReading(records.walker().ledger);
    const points = await answerOf(source.readRange(plan.edges), signal);
    if (signal.aborted) return null;
    const { walker, time, away } = store.getState();
    if (!points) {
      void records.commit(noteFailedReading(walker), { reading: 'failed' });
      return null;
    }
    const read = applyReading(walker, plan, points, time.zone);
    void records.commit(read, { reading: 'good', away: summariseAbsence(walker, read) ?? away });
    return points;
  }

  async function startRecording(signal: AbortSignal) {
    // Starting may cost what the recorder holds, so what was read must be safe in storage first.
    if (!(await records.flush()) || signal.aborted) return;
    if (!(await answerOf(succeeds(source.startRecording()), signal))) return;
    void records.update((walker) =>
      withLedger(walker, { recordingSince: lastSeen(walker.ledger) }),
    );
  }

  async function fillMinutes(signal: AbortSignal) {
    for (const query of minuteQueries(records.walker())) {
      if (signal.aborted) return;
      const counts = await answerOf(source.readMinutes(query, signal), signal, MINUTES_LIMIT);
      if (!counts) return;
      void records.update((walker) => applyMinutes(walker, query, counts));
    }
  }

  /** Resolves once the totals are on screen. Active minutes follow. */
  return async function catchUp(signal: AbortSignal) {
    const known = records.walker().ledger.historyDays;
    const historyDays = (await answerOf(source.historyDays(), signal)) ?? known;
    if (signal.aborted) return;
    if (historyDays !== known) void records.update((walker) => withLedger(walker, { historyDays }));
    if (historyDays === 0) return store.setState({ reading: 'good' });

    const points = await readTotals(signal);
    void (async () => {
      if (points) await fillMinutes(signal);
      if (shouldStartRecording(records.walker().ledger, points)) await startRecording(signal);
    })();
  };
}
