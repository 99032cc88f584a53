import { DEFAULT_SETTINGS } from '@/config/settings';
import { withNews } from '@/game/news/notices';
import { gameStateOf } from '@/game/walker/gameState';
import { rebuildAwards } from '@/game/walker/judgeDays';
import { newWalker } from '@/game/walker/walker';
import { createReader } from '@/repositories/reader';
import { completeWalker } from '@/repositories/repair';
import { createWriter, type Writer } from '@/repositories/writer';
import type { Phone } from '@/services/phone';
import type { LocalTime } from '@/types/time';
import type { WalkSettings, Walker } from '@/types/walker';
import { fail } from '@/utils/result';

import { createAppStore, freshState, type AppState } from './state';

/** The walker's facts in memory and in storage. Every change goes through `commit`. */
export function createRecords({ storage, clock, system }: Phone) {
  const read = createReader(storage);
  /** Absent while storage is unread, so that nothing can be written over it. */
  let writer: Writer | undefined;

  const time = (): LocalTime => ({ now: clock.now(), zone: clock.zone() });
  const blankWalker = (settings?: WalkSettings) =>
    newWalker(
      system.newId(),
      settings ?? { ...DEFAULT_SETTINGS, units: system.preferredUnits() },
      time(),
    );
  const store = createAppStore(blankWalker(), time());

  async function report(write: Promise<boolean> | undefined) {
    if (!write) return false;
    const saved = await write;
    if (store.getState().writeFailed === saved) store.setState({ writeFailed: !saved });
    return saved;
  }

  const flush = () => report(writer?.flush());

  /** Judges, saves and shows a changed walker. Resolves to whether the change reached storage. */
  function commit(changed: Walker, alongWith?: Partial<AppState>): Promise<boolean> {
    const state = store.getState();
    const isNewDay = changed.today.date !== state.walker.today.date;
    // News of an absence would mislead on any day but its own.
    const changes = isNewDay ? { away: null, ...alongWith } : alongWith;
    // An award is news if the walker that this one replaces lacked it.
    const { walker: before } = { ...state, ...changes };
    const game = gameStateOf(changed);
    const walker = withNews(changed, game, before);
    const saved = report(writer?.save(walker));
    store.setState({ ...changes, walker, game });
    return saved;
  }

  return {
    store,
    time,
    blankWalker,
    commit,
    flush,
    walker: () => store.getState().walker,
    isWalking: () => store.getState().phase === 'walking',

    /** Applies a rule to the walker. One that arrives after "Delete all" is dropped. */
    async update(change: (walker: Walker) => Walker) {
      const { phase, walker } = store.getState();
      return phase === 'walking' && commit(change(walker));
    },

    /** `adopt` may add to a stored walker before it replaces the one in memory. */
    async load(adopt = (stored: Walker) => stored) {
      const result = await read().catch(() => fail('unreadable'));
      const blank = blankWalker();
      if (!result.ok) {
        const isFirstTry = store.getState().phase === 'loading';
        const defaults = isFirstTry ? freshState('walking', blank, time()) : {};
        return store.setState({ ...defaults, readProblem: result.problem });
      }
      const { parts, damaged } = result.value;
      writer = createWriter(storage, result.value, clock.now());
      if (Object.keys(parts).length === 0) {
        store.setState(freshState('onboarding', blank, time()));
        return void flush();
      }
      const wasRepaired = damaged.size > 0;
      const whole = completeWalker(parts, blank, clock.zone());
      const walker = adopt(wasRepaired ? rebuildAwards(whole) : whole);
      void commit(walker, {
        ...freshState('walking', walker, time()),
        wasRepaired,
      });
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
