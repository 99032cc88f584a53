import { canStartOn } from '@/game/duels/codes';
import { createDuel, findDuel, freezeDuel, renameDuel } from '@/game/duels/duel';
import { enterCode } from '@/game/duels/enterCode';
import { readNickname } from '@/game/duels/nickname';
import type { Phone } from '@/services/phone';
import type { DuelLength } from '@/types/duel';
import { fail, succeed, type Result } from '@/utils/result';

import type { Counting } from './counting';
import type { Records } from './records';

export function createDuels({ system }: Phone, records: Records, counting: Counting) {
  const isFrozen = (id: string) => findDuel(records.walker(), id)?.mySteps != null;

  return {
    /** Gives the new duel's id. */
    create(typedName: string, days: DuelLength): Result<string> {
      const nickname = readNickname(typedName);
      if (!nickname.ok) return nickname;
      void counting.refresh();
      if (!canStartOn(records.walker().today.date))
        return fail('The phone’s date is wrong. Put it right to start a duel.');
      const id = system.newId();
      void records.update((walker) => createDuel(walker, id, nickname.value, days));
      return succeed(id);
    },

    enter(text: string) {
      void counting.refresh();
      const entry = enterCode(records.walker(), text, system.newId());
      if (entry.ok) void records.commit(entry.value.walker);
      return entry;
    },

    rename: (id: string, mine: string, theirs: string) =>
      records.update((walker) => renameDuel(walker, id, mine, theirs)),

    /** Reads the phone once more and fixes my total. False if the duel's days could not be read. */
    async freeze(id: string) {
      if (isFrozen(id)) return true;
      await counting.refresh();
      const { lastDate } = records.store.getState().game.judged.totals;
      await records.update((walker) => freezeDuel(walker, id, lastDate));
      return isFrozen(id);
    },
  };
}
