import { canStartOn } from '@/game/duels/codes';
import { createDuel, findDuel, freezeDuel, renameDuel, setRemoved } from '@/game/duels/duel';
import { enterCode } from '@/game/duels/enterCode';
import { chooseNickname } from '@/game/duels/nickname';
import type { Phone } from '@/services/phone';
import type { DuelLength, DuelNames } from '@/types/duel';
import { fail, succeed } from '@/utils/result';

import type { Counting } from './counting/counting';
import type { Records } from './records';

export function createDuels({ system, clock }: Phone, records: Records, counting: Counting) {
  const isFrozen = (id: string) => findDuel(records.walker(), id)?.mySteps != null;

  return {
    /** Gives the new duel's id. */
    async create(typedName: string, days: DuelLength, opponentNick: string | null = null) {
      const nickname = chooseNickname(typedName);
      if (!nickname.ok) return nickname;
      void records.updateNow((walker) => walker);
      if (!canStartOn(records.walker().today.date)) return fail('wrongDate');
      const id = system.newId();
      const names = { myNick: nickname.value, opponentNick };
      const isSaved = await records.update((walker) => createDuel(walker, id, names, days));
      return isSaved ? succeed(id) : fail('unsaved');
    },

    async enter(text: string) {
      void records.updateNow((walker) => walker);
      const entry = enterCode(records.walker(), text, system.newId(), clock.now());
      return entry.ok && !(await records.commit(entry.value.walker)) ? fail('unsaved') : entry;
    },

    rename: (id: string, names: DuelNames) =>
      records.update((walker) => renameDuel(walker, id, names)),

    remove: (id: string) => records.update((walker) => setRemoved(walker, id, true, clock.now())),

    /** Reads the phone once more and fixes my total. False if the duel's days could not be read. */
    async freeze(id: string) {
      if (isFrozen(id)) return true;
      await counting.sync();
      const { lastDate } = records.store.getState().game.judged.totals;
      await records.update((walker) => freezeDuel(walker, id, lastDate));
      return isFrozen(id);
    },
  };
}
