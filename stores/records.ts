import { DEFAULT_SETTINGS } from '@/config/settings';
import { followClock } from '@/game/clock/followClock';
import { visitOf } from '@/game/news/absence';
import { withNews } from '@/game/news/notices';
import { gameStateOf } from '@/game/walker/gameState';
import { newWalker } from '@/game/walker/walker';
import { createReader } from '@/repositories/reader';
import { walkerFrom } from '@/repositories/repair';
import { createWriter, type Writer } from '@/repositories/writer';
import type { Phone } from '@/services/phone';
import type { LocalTime } from '@/types/time';
import type { WalkSettings, Walker } from '@/types/walker';
import { fail } from '@/utils/result';

import { createAppStore, freshState } from './state';

type Change = (walker: Walker) => Walker;

/** The walker's facts in memory and in storage. The three `update…` calls are the only ways to change them. */
export function createRecords({ storage, clock, system }: Phone) {
  const read = createReader(storage);
  /** Absent while storage is unread, so that nothing can be written over it. */
  let writer: Writer | undefined;

  const time = (): LocalTime => ({ now: clock.now(), zone: clock.zone() });
  const defaults = (): WalkSettings => ({ ...DEFAULT_SETTINGS, units: system.preferredUnits() });
  const blankWalker = (settings = defaults()) => newWalker(system.newId(), settings, time());
  const store = createAppStore(blankWalker(), time());
  const current = () => store.getState().walker;
  const isWalking = () => store.getState().phase === 'walking';

  async function report(write: Promise<boolean> | undefined) {
    if (!write) return false;
    const saved = await write;
    if (store.getState().writeFailed === saved) store.setState({ writeFailed: !saved });
    return saved;
  }

  const flush = () => report(writer?.flush());

  /** Judges a changed walker, finds what is news since `before`, and gives it to screens and writer. */
  function publish(changed: Walker, before = current()) {
    const { inForeground, away } = store.getState();
    const game = gameStateOf(changed);
    let walker = withNews(changed, game, before);
    if (inForeground && walker !== before) {
      walker = { ...walker, lastVisit: visitOf(walker, game.lifetime.totalXp) };
    }
    writer?.setLatest(walker);
    const isSameDay = walker.today.date === before.today.date;
    store.setState({ phase: 'walking', walker, game, away: isSameDay ? away : null });
  }

  /** Applies a rule to the walker as of now. One that arrives after "Delete all" is dropped. */
  function updateInMemory(change: Change) {
    if (!isWalking()) return;
    const changed = change(followClock(current(), time()));
    if (changed !== current()) publish(changed);
  }

  return {
    store,
    time,
    defaults,
    blankWalker,
    flush,
    isWalking,
    walker: current,

    /** The next `flush` saves it. */
    updateInMemory,

    /** The change stands whether or not it reaches storage. Resolves to whether it did. */
    updateAndSave(change: Change) {
      updateInMemory(change);
      return flush();
    },

    /**
     * Resolves to false, with nothing changed, if storage refuses. The rule may run twice. What a
     * restore brings is no news, and it also ends onboarding.
     */
    async updateIfSaved(change: Change, { isRestore = false } = {}) {
      if (!isWalking() && !isRestore) return false;
      const [before, owner] = [current(), writer];
      const saved = change(followClock(before, time()));
      const isSaved = await report(owner?.saveOrFail(saved));
      if (writer !== owner) return false;
      if (!isSaved) {
        writer?.setLatest(isWalking() ? current() : undefined);
        return false;
      }
      const changed = current() === before ? saved : change(followClock(current(), time()));
      publish(changed, isRestore ? changed : current());
      await flush();
      return true;
    },

    /** Whether storage takes a write just now. */
    canSave: () => report(isWalking() ? writer?.saveOrFail(current()) : undefined),

    /** Ends onboarding with a new walker. */
    create(settings: WalkSettings) {
      const walker = blankWalker(settings);
      publish(walker, walker);
      return flush();
    },

    /** `adopt` may add to a stored walker before it replaces the one in memory. */
    async load(adopt = (stored: Walker) => stored) {
      const result = await read(clock.zone()).catch(() => fail('unreadable'));
      const blank = blankWalker();
      if (!result.ok) {
        const isFirstTry = store.getState().phase === 'loading';
        const inMemory = isFirstTry ? freshState('walking', blank, time()) : {};
        return store.setState({ ...inMemory, readProblem: result.problem });
      }
      writer = createWriter(storage, result.value, clock.now());
      if (Object.keys(result.value.parts).length === 0) {
        store.setState(freshState('onboarding', blank, time()));
        return void flush();
      }
      const walker = adopt(walkerFrom(result.value, blank));
      const wasRepaired = walker.progress.hasUnseenRepair;
      store.setState({ ...freshState('walking', walker, time()), wasRepaired });
      publish(current());
      void flush();
    },

    /** False, with nothing changed, if the order could not be stored. */
    async erase() {
      const eraser = writer ?? createWriter(storage, null, clock.now());
      const previous = writer;
      writer = undefined;
      const erased = await eraser.erase();
      const removed = erased && (await eraser.flush());
      writer = erased ? eraser : previous;
      if (erased) {
        store.setState({
          ...freshState('onboarding', blankWalker(), time()),
          writeFailed: !removed,
        });
      }
      return erased;
    },
  };
}

export type Records = ReturnType<typeof createRecords>;
