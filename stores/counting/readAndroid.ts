import { takeCounter } from '@/game/counting/counter';
import * as rules from '@/game/counting/recorder';
import { MINUTE } from '@/game/time/calendar';
import { NotRecordingError, type StepSource } from '@/services/steps/StepSource';
import { countInside } from '@/services/steps/counts';
import { succeeds } from '@/utils/result';

import type { Inquiry } from './inquiry';
import { readHistory } from './readHistory';

async function startRecorder({ history, recorder }: StepSource, { records, ask, signal }: Inquiry) {
  if (!history || !recorder || !(await ask(recorder.isAvailable()))) return;
  // Starting may cost what the recorder holds, so what was read must be safe in storage first.
  if (!(await records.flush()) || signal.aborted) return;
  await ask(recorder.start());
  // Some stand-ins for Play services accept the start and then refuse every read.
  const { seenAt } = records.walker().ledger;
  await ask(countInside(history, { from: seenAt - MINUTE, to: seenAt }));
  records.updateInMemory((walker) => rules.beginRecorder(walker, history.days));
}

async function readCounter(source: StepSource, { records, ask }: Inquiry) {
  const reading = source.readCounter && (await ask(source.readCounter()));
  if (reading) records.updateInMemory((walker) => takeCounter(walker, reading));
}

/** An Android phone keeps history only while its recorder runs. Undefined if it is not running. */
export async function readRecorder(source: StepSource, inquiry: Inquiry) {
  const { records, ask, signal } = inquiry;
  if (!source.history || !source.recorder || !records.walker().ledger.history) return undefined;
  try {
    if (!(await ask(source.recorder.isAvailable()))) throw new NotRecordingError();
    const reading = await readHistory(source.history, inquiry);
    records.updateInMemory((walker) => rules.noteAnswer(walker, reading.points));
    if (rules.seemsStopped(records.walker().ledger)) await succeeds(startRecorder(source, inquiry));
    return reading;
  } catch (error) {
    const note = error instanceof NotRecordingError ? rules.loseRecorder : rules.noteFailure;
    if (!signal.aborted) records.updateInMemory(note);
    throw error;
  }
}

/** For when the recorder gave nothing. Resolves to whether the phone is read all the same. */
export async function readWithoutRecorder(source: StepSource, inquiry: Inquiry) {
  const { ledger } = inquiry.records.walker();
  const count = () => succeeds(readCounter(source, inquiry));
  const hadCounter = ledger.counter !== null;
  if (rules.isTrusted(ledger)) {
    // Should the recorder never answer again, the counter takes over from here.
    if (!hadCounter) await count();
    return false;
  }
  // A new recorder waits for the counter's last steps.
  if (hadCounter && !(await count())) return false;
  if (!ledger.history) await succeeds(startRecorder(source, inquiry));
  return hadCounter || rules.isTrusted(inquiry.records.walker().ledger) || count();
}
