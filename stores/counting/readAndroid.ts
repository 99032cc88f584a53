import { keepsHistory } from '@/game/counting/ledger';
import { applyCounter } from '@/game/counting/lumps';
import {
  keepsFailing,
  loseHistory,
  noteFailure,
  noteInstall,
  noteSilence,
  seemsStopped,
  startAfresh,
} from '@/game/counting/recorder';
import { MINUTE } from '@/game/time/calendar';
import { withLedger } from '@/game/walker/walker';
import {
  NotRecordingError,
  type Recorder,
  type StepHistory,
  type StepSource,
} from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import { succeeds } from '@/utils/result';

import { ask } from './ask';
import { historyReader } from './readHistory';
import type { Records } from '../records';

/** Reads a phone that keeps history only while its recorder runs, and otherwise has a bare count. */
export async function readAndroid(source: StepSource, records: Records, signal: AbortSignal) {
  const ledger = () => records.walker().ledger;

  async function start(recorder: Recorder) {
    // Starting may cost what the recorder holds, so what was read must be safe in storage first.
    if (!(await records.flush()) || signal.aborted) throw new Error('The recorder has to wait');
    await ask(recorder.start(), signal);
  }

  /** Should the recorder never answer again, the counter takes over from here. */
  async function noteCounter() {
    if (ledger().counter || !source.readCounter) return;
    const counter = await ask(source.readCounter(), signal);
    records.apply((walker) => withLedger(walker, { counter }));
  }

  async function readRecorder(history: StepHistory, recorder: Recorder) {
    try {
      if (!(await ask(recorder.isAvailable(), signal))) throw new NotRecordingError();
      await historyReader(history, records, signal).readSteps();
    } catch (error) {
      if (signal.aborted) throw error;
      records.apply(noteFailure);
      if (error instanceof NotRecordingError || keepsFailing(ledger())) {
        return records.apply(loseHistory);
      }
      await succeeds(noteCounter());
      throw error;
    }
    records.apply((walker) => withLedger(noteSilence(walker), { counter: null }));
    if (seemsStopped(ledger()) && (await succeeds(start(recorder)))) {
      records.apply((walker) => withLedger(walker, { silentSince: null }));
    }
  }

  async function beginHistory(history: StepHistory, recorder: Recorder) {
    if (!(await ask(recorder.isAvailable(), signal))) return;
    await start(recorder);
    // Some stand-ins for Play services accept the start and then refuse every read.
    await ask(
      countInside(history, { from: ledger().seenAt - MINUTE, to: ledger().seenAt }),
      signal,
    );
    records.apply((walker) =>
      startAfresh(walker, 'recorderStopped', {
        historyDays: history.days,
        counter: null,
        failures: null,
      }),
    );
  }

  async function readWithoutHistory() {
    const reading = source.readCounter && (await ask(source.readCounter(), signal));
    records.applyNow((walker) => applyCounter(walker, reading));
  }

  const installId = source.installId ? await ask(source.installId(), signal) : null;
  records.apply((walker) => noteInstall(walker, installId));

  const { history, recorder } = source;
  if (!history || !recorder) return readWithoutHistory();
  const hadHistory = keepsHistory(ledger());
  if (hadHistory) await readRecorder(history, recorder);
  if (keepsHistory(ledger())) return;

  const isCounted = ledger().counter && (await succeeds(readWithoutHistory()));
  // A new recorder waits for the counter's last steps. One that has stopped cannot.
  if (isCounted !== false || hadHistory) await succeeds(beginHistory(history, recorder));
  if (!isCounted && !keepsHistory(ledger())) await readWithoutHistory();
}
