import { placeMove } from '@/game/clock/travel';
import { beginHistory, cutIfForgotten } from '@/game/counting/history';
import { noteInstall } from '@/game/counting/recorder';
import { afterAnswer, afterNoAnswer, noteLostAccess } from '@/game/counting/settle';
import { slotsOver } from '@/game/counting/slots';
import { summariseAbsence } from '@/game/news/absence';
import type { Phone } from '@/services/phone';
import { builtInHistoryOf } from '@/services/steps/StepSource';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

import { androidReader } from './androidReader';
import { ask } from './ask';
import { readHealth } from './readHealth';
import { readEarlierSteps, readHistory } from './readHistory';
import type { Records } from '../records';

/** The one way of asking the phone for steps, with the app open or not. */
export function createSync(phone: Phone, records: Records, holdCelebrations: () => () => void) {
  const { steps: source, health } = phone;
  const { store, updateInMemory } = records;
  let inquiry = new AbortController();

  async function checkAccess(signal: AbortSignal) {
    const installId = source.installId && (await ask(source.installId(), signal));
    if (installId) updateInMemory((walker) => noteInstall(walker, installId));
    const access = await ask(source.access(), signal);
    store.setState({ access });
    if (access !== 'granted') updateInMemory(noteLostAccess);
    return access === 'granted';
  }

  async function checkHealth(signal: AbortSignal) {
    const healthAccess = await ask(health.access(), signal);
    store.setState({ healthAccess });
    return healthAccess === 'asked';
  }

  /** Health may be alone in holding the days of a flight, so it has its say before any are filed. */
  async function placeMoveWithHealth(signal: AbortSignal) {
    const { move } = records.walker().timeline;
    if (!move) return;
    const hours = slotsOver(records.walker(), [move]).map((slot) => ({ ...slot, steps: 0 }));
    const own = source.history?.readRanges(hours).catch(() => []) ?? [];
    const [points, sources] = await ask(Promise.all([own, health.readRecords(move)]), signal);
    if (sources.length > 0) updateInMemory((walker) => placeMove(walker, [points, ...sources]));
  }

  async function readEverySource(signal: AbortSignal) {
    const builtIn = builtInHistoryOf(source);
    const android = builtIn ? undefined : androidReader(source, records, signal);
    updateInMemory((walker) =>
      cutIfForgotten(builtIn ? beginHistory(walker, builtIn.days) : walker),
    );
    const isAllowed = await checkAccess(signal);
    const checkingHealth = checkHealth(signal).catch(() => false);
    const hasHealth = async () => !!records.walker().ledger.health && (await checkingHealth);

    if (records.walker().timeline.move && (await hasHealth())) {
      await succeeds(placeMoveWithHealth(signal));
    }
    const readOwn = () =>
      builtIn ? readHistory(builtIn, records, signal) : android?.readRecorder();
    const reading = isAllowed ? await readOwn()?.catch(() => undefined) : undefined;
    if (await hasHealth()) await succeeds(readHealth(health, records, signal));
    // The counter comes last, since it knows the least about when its steps were taken.
    const isAnswered = !!reading || (isAllowed && !!(await android?.readWithoutRecorder()));
    if (reading && builtIn && store.getState().inForeground) {
      await succeeds(readEarlierSteps(builtIn, records, signal));
    }
    return { isAllowed, isAnswered, reading };
  }

  /** The first good reading of a visit also sums up the time since the last. */
  const noteGoodReading = () =>
    store.setState(({ reading, inForeground, lastVisit, walker, game, away }) => ({
      reading: 'good',
      away:
        reading !== 'good' && inForeground
          ? summariseAbsence(lastVisit, walker, game.lifetime.totalXp)
          : away,
    }));

  async function run() {
    const { signal } = inquiry;
    if (signal.aborted || !records.isWalking()) return false;
    const time = records.time();
    store.setState({ time });
    const reads = readEverySource(signal).catch(() => undefined);
    // Days arrive in several parts, and only the last level that they reach is celebrated.
    const release = store.getState().game.caughtUp ? undefined : holdCelebrations();
    const { isAllowed = true, isAnswered = false, reading } = (await reads) ?? {};
    if (!signal.aborted) {
      updateInMemory((walker) =>
        isAnswered ? afterAnswer(walker, time.now) : afterNoAnswer(walker),
      );
      if (isAnswered) noteGoodReading();
      else if (isAllowed) store.setState({ reading: 'failed' });
    }
    release?.();

    // Should this fail, the next sync tries again.
    if (reading) await succeeds(reading.readActiveMinutes());
    return isAnswered && !signal.aborted;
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
