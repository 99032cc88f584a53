import { followClock } from '@/game/clock/followClock';
import { canStartOn } from '@/game/duels/codes';
import { createDuel, findDuel, renameDuel, setRemoved } from '@/game/duels/duel';
import { enterCode } from '@/game/duels/enterCode';
import { freezeDuel, takeEarlierSteps } from '@/game/duels/myTotal';
import { chooseNickname } from '@/game/duels/nickname';
import type { Phone } from '@/services/phone';
import type { DuelLength, DuelNames } from '@/types/duel';
import { fail, succeed } from '@/utils/result';

import type { Counting } from './counting/counting';
import type { Records } from './records';

/** A friend relies on what a duel shows, so no change to one happens unless it is stored. */
export function createDuels({ system }: Phone, records: Records, counting: Counting) {
  const { store, updateIfSaved } = records;
  const walkerNow = () => followClock(records.walker(), records.time());
  const isFrozen = (id: string) => findDuel(records.walker(), id)?.mySteps != null;

  return {
    /** Gives the new duel's id. */
    async create(typedName: string, days: DuelLength, opponentNick: string | null = null) {
      const nickname = chooseNickname(typedName);
      if (!nickname.ok) return nickname;
      if (!canStartOn(walkerNow().today.date)) return fail('wrongDate');
      const id = system.newId();
      const names = { myNick: nickname.value, opponentNick };
      const isSaved = await updateIfSaved((walker) => createDuel(walker, id, names, days));
      return isSaved ? succeed(id) : fail('unsaved');
    },

    async enter(text: string) {
      // The duel that it belongs to may be among what could not be read.
      if (store.getState().readProblem) return fail('unsaved');
      const [before, id] = [walkerNow(), system.newId()];
      const entry = enterCode(before, text, id);
      if (!entry.ok || entry.value.walker === before) return entry;
      const isSaved = await updateIfSaved((walker) => {
        const latest = enterCode(walker, text, id);
        return latest.ok ? latest.value.walker : walker;
      });
      return isSaved ? entry : fail('unsaved');
    },

    rename: (id: string, names: DuelNames) =>
      updateIfSaved((walker) => renameDuel(walker, id, names)),

    remove: (id: string) => updateIfSaved((walker) => setRemoved(walker, id, true)),

    countEarlierSteps: (id: string) =>
      updateIfSaved((walker) => takeEarlierSteps({ ...store.getState(), walker }, id)),

    /** Reads the phone once more and fixes my total. */
    async freeze(id: string, { acceptsShort = false } = {}) {
      if (isFrozen(id)) return 'frozen';
      await counting.sync();
      const isSaved = await updateIfSaved((walker) =>
        freezeDuel({ ...store.getState(), walker }, id, acceptsShort),
      );
      if (!isSaved) return 'unsaved';
      return isFrozen(id) ? 'frozen' : 'hindered';
    },
  };
}
