import { keepsHistory } from '@/game/counting/ledger';
import { withLedger } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import { builtInHistoryOf } from '@/services/steps/StepSource';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

import { ask } from './ask';
import { readAndroid } from './readAndroid';
import { readHealth } from './readHealth';
import { historyReader } from './readHistory';
import type { Records } from '../records';

interface Partners {
  /** Brings the live sensor in step with the ledger. */
  followLive(): void;
  /** Keeps celebrations waiting until the returned function is called. */
  hold(): () => void;
}

/** The one way of asking the phone for steps, with the app open or not. */
export function createSync({ steps: source, health }: Phone, records: Records, partners: Partners) {
  const { store } = records;
  const builtIn = builtInHistoryOf(source);
  let inquiry = new AbortController();

  const historyFor = (signal: AbortSignal) =>
    source.history && keepsHistory(records.walker().ledger)
      ? historyReader(source.history, records, signal)
      : undefined;

  async function followClock(signal: AbortSignal) {
    const history = historyFor(signal);
    if (history) await succeeds(history.finishOldClock());
    records.applyNow((walker) =>
      source.recorder ? walker : withLedger(walker, { historyDays: builtIn?.days ?? 0 }),
    );
  }

  async function checkAccess(signal: AbortSignal) {
    const access = await ask(source.access(), signal);
    store.setState({ access });
    partners.followLive();
    if (access !== 'granted') records.apply((walker) => withLedger(walker, { lostAccess: true }));
    return access === 'granted';
  }

  async function readSteps(signal: AbortSignal) {
    // What Health could not fill a moment ago, it cannot fill now.
    if (store.getState().reading !== 'good') await succeeds(readHealth(health, records, signal));
    if (builtIn) await historyReader(builtIn, records, signal).readSteps();
    else await readAndroid(source, records, signal);
    records.apply((walker) => withLedger(walker, { lostAccess: false }));
  }

  async function run() {
    const { signal } = inquiry;
    if (signal.aborted || !records.isWalking()) return false;
    await followClock(signal);
    // Days arrive in several parts, and only the last level that they reach is celebrated.
    const release = store.getState().game.caughtUp ? undefined : partners.hold();
    try {
      if (!(await checkAccess(signal))) return false;
      await readSteps(signal);
      store.setState({ reading: 'good' });
    } catch {
      if (!signal.aborted) store.setState({ reading: 'failed' });
      return false;
    } finally {
      release?.();
      if (!signal.aborted) partners.followLive();
    }

    // Whichever of these fails is tried again by the next sync.
    const history = historyFor(signal);
    if (history) await succeeds(history.readActiveMinutes());
    if (history && builtIn) await succeeds(history.readBeforeOnboarding());
    return true;
  }

  const runInTurn = oneAtATime(async () => {
    const isGood = await run();
    // What a kill loses before this is read again, so one write serves the whole sync.
    await records.flush();
    return isGood;
  });
  return {
    /** Resolves to whether the reading was good. It began no earlier than this call. */
    sync() {
      if (inquiry.signal.aborted) inquiry = new AbortController();
      return runInTurn();
    },
    /** Drops the answers to everything asked so far. */
    cancel: () => inquiry.abort(),
  };
}
