import { noteBoot } from '@/game/counting/counter';
import { cutIfForgotten, withHistory } from '@/game/counting/history';
import { noteInstall } from '@/game/counting/recorder';
import { noteLostAccess, settle } from '@/game/counting/settle';
import { summariseAbsence } from '@/game/news/absence';
import type { Phone } from '@/services/phone';
import { builtInHistoryOf } from '@/services/steps/StepSource';
import { oneAtATime } from '@/utils/oneAtATime';
import { succeeds } from '@/utils/result';

import { createInquiry, type Inquiry } from './inquiry';
import { readRecorder, readWithoutRecorder } from './readAndroid';
import { placeMoveByHealth, readHealth } from './readHealth';
import { readEarlierSteps, readHistory } from './readHistory';
import type { Records } from '../records';

/** The one way of asking the phone for steps, with the app open or not. */
export function createSync({ steps, health }: Phone, records: Records, hold: () => () => void) {
  const { store, updateInMemory } = records;
  let controller = new AbortController();

  async function checkAccess({ ask }: Inquiry) {
    const device = steps.readDevice && (await ask(steps.readDevice()));
    if (device) updateInMemory((walker) => noteBoot(noteInstall(walker, device.installId), device));
    const access = await ask(steps.access());
    store.setState({ access });
    if (access !== 'granted') updateInMemory(noteLostAccess);
    const healthAccess = await ask(health.access()).catch(() => store.getState().healthAccess);
    store.setState({ healthAccess });
    return { hasMotion: access === 'granted', mayReadHealth: healthAccess === 'asked' };
  }

  async function readEverySource(inquiry: Inquiry) {
    const builtIn = builtInHistoryOf(steps);
    if (builtIn) updateInMemory((walker) => withHistory(walker, { days: builtIn.days }));
    const { hasMotion, mayReadHealth } = await checkAccess(inquiry);
    const isHealthOn = mayReadHealth && !!records.walker().ledger.health;

    const hasHealth = isHealthOn && (await succeeds(placeMoveByHealth(health, inquiry)));
    const readOwn = () => (builtIn ? readHistory(builtIn, inquiry) : readRecorder(steps, inquiry));
    const reading = hasMotion ? await readOwn().catch(() => undefined) : undefined;
    if (hasHealth) await succeeds(readHealth(health, inquiry));
    // The counter comes last, since it knows the least about when its steps were taken.
    const isAnswered =
      !!reading || (hasMotion && !builtIn && (await readWithoutRecorder(steps, inquiry)));
    const canOffer = builtIn && reading && store.getState().inForeground;
    if (canOffer) await succeeds(readEarlierSteps(builtIn, inquiry));
    return { hasMotion, isAnswered, reading };
  }

  async function run() {
    const { signal } = controller;
    const time = records.time();
    if (signal.aborted || !records.isWalking()) return false;
    store.setState({ time });
    updateInMemory(cutIfForgotten);
    // Days arrive in several parts, and only the last level that they reach is celebrated.
    const release = store.getState().game.caughtUp ? undefined : hold();
    const outcome = await readEverySource(createInquiry(records, signal)).catch(() => undefined);
    const { hasMotion = true, isAnswered = false, reading } = outcome ?? {};
    if (!signal.aborted) {
      updateInMemory((walker) => settle(walker, isAnswered ? time.now : null));
      const state = store.getState();
      const isFirstOfVisit = isAnswered && state.reading !== 'good' && state.inForeground;
      const away = isFirstOfVisit ? summariseAbsence(state) : state.away;
      if (hasMotion) store.setState({ reading: isAnswered ? 'good' : 'failed', away });
    }
    release?.();

    if (reading) await succeeds(reading.readActiveMinutes());
    // What a kill loses before this is read again, so one write serves the whole sync.
    await records.flush();
    return isAnswered && !signal.aborted;
  }

  const runInTurn = oneAtATime(run);
  return {
    /** Resolves to whether the reading was good. It began no earlier than this call. */
    sync() {
      if (controller.signal.aborted) controller = new AbortController();
      return runInTurn();
    },
    /** Drops the answers to everything asked so far. */
    cancel: () => controller.abort(),
  };
}
