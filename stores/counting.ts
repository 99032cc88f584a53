import { advance, nextEdge } from '@/game/counting/advance';
import { followClock, wasClockAhead } from '@/game/counting/clockCorrection';
import { keepsHistory } from '@/game/counting/ledger';
import { anchor, applyWatch, newWatch, type Watch } from '@/game/counting/watch';
import { summariseAbsence } from '@/game/news/absence';
import { MINUTE } from '@/game/time/calendar';
import { withLedger } from '@/game/walker/walker';
import type { Phone } from '@/services/phone';
import type { LocalTime } from '@/types/time';
import type { Walker } from '@/types/walker';
import { clamp } from '@/utils/numbers';

import { answerOf, createCatchUp } from './catchUp';
import type { Records } from './records';

/** History lags, so an open app looks again now and then. */
const REREAD_AFTER = 5 * MINUTE;

/** Keeps the records in step with the sensor and the clock while the app is in the foreground. */
export function createCounting({ steps: source }: Phone, records: Records) {
  const { store } = records;
  const catchUp = createCatchUp(source, records);
  let live: { watch: Watch; unsubscribe: () => void } | undefined;
  /** Aborted to drop the answers to everything asked so far. Absent in the background. */
  let inquiry: AbortController | undefined;
  let tick: ReturnType<typeof setTimeout> | undefined;

  const hasHistory = () => keepsHistory(records.walker().ledger);

  const hasCrossedEdge = (time: LocalTime) =>
    time.zone !== store.getState().time.zone ||
    time.now >= nextEdge(records.walker(), time.zone) ||
    wasClockAhead(records.walker(), time);

  function stopWatching() {
    live?.unsubscribe();
    live = undefined;
  }

  function onWatchValue(value: number) {
    const time = records.time();
    // With history this also ends the watch, and the reading places these steps.
    if (inquiry && hasCrossedEdge(time)) void refresh();
    if (!live || value === live.watch.value) return;
    const { walker, away } = store.getState();
    const counted = applyWatch(advance(walker, time), live.watch, value, time.now);
    live.watch = { ...live.watch, value, changedAt: time.now };
    void records.commit(counted, {
      away: hasHistory() ? away : (summariseAbsence(walker, counted) ?? away),
    });
  }

  function startWatching(now: number) {
    const subscription = { watch: newWatch(now), unsubscribe: () => {} };
    live = subscription;
    subscription.unsubscribe = source.subscribe((value) => {
      if (live === subscription) onWatchValue(value);
    });
  }

  async function read() {
    inquiry?.abort();
    const { signal } = (inquiry = new AbortController());
    const access = await answerOf(source.access(), signal);
    if (signal.aborted) return;
    if (!access) return store.setState({ reading: 'failed' });
    if (access !== 'granted') {
      stopWatching();
      // Losing permission stops the phone's recorder too.
      return void records.commit(withLedger(records.walker(), { recordingSince: null }), {
        access,
      });
    }

    const time = records.time();
    if (hasCrossedEdge(time)) return refresh();
    const walker = advance(records.walker(), time);
    void records.commit(live ? walker : anchor(walker), { access });
    if (!live) startWatching(time.now);
    await catchUp(signal);
  }

  function scheduleTick({ now, zone }: LocalTime) {
    clearTimeout(tick);
    const untilNextMinute = MINUTE - (now % MINUTE);
    tick = setTimeout(onTick, clamp(nextEdge(records.walker(), zone) - now, 0, untilNextMinute));
  }

  function onTick() {
    const time = records.time();
    if (hasCrossedEdge(time)) return void refresh();
    store.setState({ time });
    scheduleTick(time);
    const { walker, reading, writeFailed, access } = store.getState();
    const isStale = hasHistory() && time.now - walker.ledger.readAt >= REREAD_AFTER;
    if (reading === 'failed' || (isStale && access === 'granted')) void read();
    else if (writeFailed) void records.flush();
  }

  /**
   * Brings the days to now at once, applies `change`, anchors the watch anew and reads the phone.
   * Resolves when the reading is over, whether or not it was good.
   */
  async function refresh(change = (walker: Walker) => walker): Promise<void> {
    if (!records.isWalking()) return;
    const time = records.time();
    const wasWatching = live !== undefined && hasHistory();
    // A batch from the old subscription could hold steps from both sides of the anchor.
    if (hasHistory()) stopWatching();
    else if (live) live.watch = { ...live.watch, anchoredAt: time.now };
    void records.commit(change(followClock(records.walker(), time, wasWatching)), { time });
    if (!inquiry) return;
    scheduleTick(time);
    await read();
  }

  function pause() {
    inquiry?.abort();
    inquiry = undefined;
    clearTimeout(tick);
    // A watch that is the only source stays on, for the lump that it brings on return.
    if (hasHistory()) stopWatching();
  }

  return {
    refresh,
    pause,
    resume() {
      inquiry ??= new AbortController();
      return refresh();
    },
    stop() {
      pause();
      stopWatching();
    },
    /** Applies a rule that depends on today's date or the time. Resolves to whether it was saved. */
    changeNow(change: (walker: Walker) => Walker) {
      void refresh(change);
      return records.flush();
    },
  };
}

export type Counting = ReturnType<typeof createCounting>;
