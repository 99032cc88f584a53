import { beginCounter, takeCounter } from '@/game/counting/counter';
import {
  beginRecorder,
  distrustSilence,
  keepsFailing,
  loseRecorder,
  noteAnswer,
  noteFailure,
  seemsStopped,
} from '@/game/counting/recorder';
import { MINUTE } from '@/game/time/calendar';
import { NotRecordingError, type StepSource } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import type { Walker } from '@/types/walker';
import { succeeds } from '@/utils/result';

import { ask } from './ask';
import { readHistory } from './readHistory';
import type { Records } from '../records';

/** Reads a phone that keeps history only while its recorder runs, and otherwise has a bare count. */
export function androidReader(source: StepSource, records: Records, signal: AbortSignal) {
  const { history, recorder } = source;
  const ledger = () => records.walker().ledger;

  async function startRecorder(before = (walker: Walker) => walker) {
    if (!history || !recorder || !(await ask(recorder.isAvailable(), signal))) return;
    // Starting may cost what the recorder holds, so what was read must be safe in storage first.
    if (!(await records.flush()) || signal.aborted) return;
    await ask(recorder.start(), signal);
    // Some stand-ins for Play services accept the start and then refuse every read.
    const { seenAt } = ledger();
    await ask(countInside(history, { from: seenAt - MINUTE, to: seenAt }), signal);
    records.updateInMemory((walker) => beginRecorder(before(walker), history.days));
  }

  async function readCounter(take = takeCounter) {
    const reading = source.readCounter && (await ask(source.readCounter(), signal));
    if (reading) records.updateInMemory((walker) => take(walker, reading));
  }

  return {
    /** Undefined if it is not running or does not answer. */
    async readRecorder() {
      if (!history || !recorder || !ledger().history) return undefined;
      try {
        if (!(await ask(recorder.isAvailable(), signal))) throw new NotRecordingError();
        const reading = await readHistory(history, records, signal);
        records.updateInMemory((walker) => noteAnswer(walker, reading.points));
        if (seemsStopped(ledger())) await succeeds(startRecorder(distrustSilence));
        return reading;
      } catch (error) {
        const note = error instanceof NotRecordingError ? loseRecorder : noteFailure;
        return void (signal.aborted || records.updateInMemory(note));
      }
    },

    /** For when the recorder gave nothing. Resolves to whether the phone is read all the same. */
    async readWithoutRecorder() {
      const hadCounter = ledger().counter !== null;
      if (ledger().history && !keepsFailing(ledger())) {
        // Should the recorder never answer again, the counter takes over from here.
        if (!hadCounter) await succeeds(readCounter(beginCounter));
        return false;
      }
      const isCounted = hadCounter && (await succeeds(readCounter()));
      // A new recorder waits for the counter's last steps.
      if (!ledger().history && isCounted === hadCounter) await succeeds(startRecorder());
      if (ledger().history && !keepsFailing(ledger())) return true;
      return hadCounter ? isCounted : succeeds(readCounter());
    },
  };
}
