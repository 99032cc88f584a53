import { beginCounter, takeCounter } from '@/game/counting/counter';
import * as rules from '@/game/counting/recorder';
import { MINUTE } from '@/game/time/calendar';
import { NotRecordingError, type StepSource } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import { succeeds } from '@/utils/result';

import type { Inquiry } from './inquiry';
import { readHistory } from './readHistory';

/** Reads a phone that keeps history only while its recorder runs, and otherwise has a bare count. */
export function androidReader(source: StepSource, inquiry: Inquiry) {
  const [{ history, recorder }, { records, ask, signal }] = [source, inquiry];
  const ledger = () => records.walker().ledger;

  async function startRecorder() {
    if (!history || !recorder || !(await ask(recorder.isAvailable()))) return;
    // Starting may cost what the recorder holds, so what was read must be safe in storage first.
    if (!(await records.flush()) || signal.aborted) return;
    await ask(recorder.start());
    // Some stand-ins for Play services accept the start and then refuse every read.
    await ask(countInside(history, { from: ledger().seenAt - MINUTE, to: ledger().seenAt }));
    records.updateInMemory((walker) => rules.beginRecorder(walker, history.days));
  }

  async function readCounter(take = takeCounter) {
    const reading = source.readCounter && (await ask(source.readCounter()));
    if (reading) records.updateInMemory((walker) => take(walker, reading));
  }

  return {
    /** Undefined if it is not running. */
    async readRecorder() {
      if (!history || !recorder || !ledger().history) return undefined;
      try {
        if (!(await ask(recorder.isAvailable()))) throw new NotRecordingError();
        const reading = await readHistory(history, inquiry);
        records.updateInMemory((walker) => rules.noteAnswer(walker, reading.points));
        if (rules.seemsStopped(ledger())) await succeeds(startRecorder());
        return reading;
      } catch (error) {
        const note = error instanceof NotRecordingError ? rules.loseRecorder : rules.noteFailure;
        if (!signal.aborted) records.updateInMemory(note);
        throw error;
      }
    },

    /** For when the recorder gave nothing. Resolves to whether the phone is read all the same. */
    async readWithoutRecorder() {
      const hadCounter = ledger().counter !== null;
      if (rules.isTrusted(ledger())) {
        // Should the recorder never answer again, the counter takes over from here.
        if (!hadCounter) await succeeds(readCounter(beginCounter));
        return false;
      }
      const isCounted = hadCounter && (await succeeds(readCounter()));
      // A new recorder waits for the counter's last steps.
      if (!ledger().history && isCounted === hadCounter) await succeeds(startRecorder());
      return rules.isTrusted(ledger()) || (hadCounter ? isCounted : succeeds(readCounter()));
    },
  };
}
