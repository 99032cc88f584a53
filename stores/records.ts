import { DEFAULT_SETTINGS } from '@/config/settings';
import { followClock } from '@/game/clock/followClock';
import { visitOf } from '@/game/news/absence';
import { withNews } from '@/game/news/notices';
import { gameStateOf } from '@/game/walker/gameState';
import { newWalker, withLedger } from '@/game/walker/walker';
import { createReader } from '@/repositories/reader';
import { walkerFrom } from '@/repositories/repair';
import { createWriter, type Writer } from '@/repositories/writer';
import type { Phone } from '@/services/phone';
import type { LocalTime } from '@/types/time';
import type { WalkSettings, Walker } from '@/types/walker';
import { fail } from '@/utils/result';

import { createAppStore, freshState } from './state';

type Change = (walker: Walker) => Walker;

/** The walker's facts in memory and in storage. Every change goes through `show`. */
export function createRecords({ storage, clock, system, steps }: Phone) {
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

  /** Judges and shows a changed walker. The next `flush` saves it. */
  function show(changed: Walker) {
    const { walker: before, inForeground, away } = store.getState();
    const game = gameStateOf(changed);
    let walker = withNews(changed, game, before);
    if (inForeground && walker !== before) {
      walker = { ...walker, lastVisit: visitOf(walker, game.lifetime.totalXp) };
    }
    writer?.hold(walker);
    if (walker !== before) {
      store.setState({ walker, game, away: walker.today.date === before.today.date ? away : null });
    }
  }

  /** Shows and saves a changed walker. Resolves to whether the change reached storage. */
  function commit(changed: Walker) {
    show(changed);
    return flush();
  }

  /** Applies a rule to the walker, for a later `flush`. One that arrives after "Delete all" is dropped. */
  function apply(change: Change) {
    if (!isWalking()) return;
    const changed = change(current());
    if (changed !== current()) show(changed);
  }

  function updateAndSave(change: Change) {
    apply(change);
    return flush();
  }

  /** Puts another walker in place of the present one, with no news of how the two differ. */
  function replace(walker: Walker) {
    store.setState({ phase: 'walking', walker, game: gameStateOf(walker) });
    return commit(current());
  }

  /** Stores what a rule makes of the walker, and only then hands it to `adopt`. */
  async function saveFirst(change: Change, adopt: typeof commit) {
    const before = current();
    const changed = change(before);
    const owner = writer;
    const isSaved = await report(owner?.prove(changed));
    if (writer !== owner) return false;
    if (isSaved) await adopt(current() === before ? changed : change(current()));
    else writer?.hold(isWalking() ? current() : undefined);
    return isSaved;
  }

  return {
    store,
    time,
    defaults,
    blankWalker,
    commit,
    replace,
    apply,
    updateAndSave,
    flush,
    isWalking,
    walker: current,

    /** Like `apply`, for a rule that depends on today's date or the time. */
    applyNow(change: Change) {
      const now = time();
      store.setState({ time: now });
      apply((walker) => change(followClock(walker, now)));
    },

    /** Like `update` and `replace`, but if storage refuses the change, nothing is changed. */
    updateIfSaved: async (change: Change) => isWalking() && saveFirst(change, commit),
    replaceIfSaved: (change: Change) => saveFirst(change, replace),

    /** Whether storage takes a write just now. */
    canSave: () => report(isWalking() ? writer?.prove(current()) : undefined),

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
      const historyDays = steps.history?.days ?? 0;
      const walker = adopt(walkerFrom(result.value, withLedger(blank, { historyDays })));
      const wasRepaired = walker.progress.hasUnseenRepair;
      store.setState({ ...freshState('walking', walker, time()), wasRepaired });
      void commit(current());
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
