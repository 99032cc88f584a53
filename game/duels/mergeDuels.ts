import type { Duel } from '@/types/duel';

/** One duel as the backup has it, and as this phone does. */
function joinDuels(saved: Duel, held: Duel): Duel {
  const { isRemoved, listChangedAt } = saved.listChangedAt > held.listChangedAt ? saved : held;
  return {
    ...held,
    myNick: held.myNick ?? saved.myNick,
    opponentNick: held.opponentNick ?? saved.opponentNick,
    // The old phone's total is the one that the friend was sent.
    mySteps: saved.mySteps ?? held.mySteps,
    opponentSteps: held.opponentSteps ?? saved.opponentSteps,
    earlierSteps: Math.max(held.earlierSteps, saved.earlierSteps),
    isRemoved,
    listChangedAt,
  };
}

export function mergeDuels(held: readonly Duel[], saved: readonly Duel[]): Duel[] {
  const duels = new Map<string, Duel>();
  for (const duel of [...saved, ...held]) {
    const identity = `${duel.key} ${duel.startDate} ${duel.role}`;
    duels.set(identity, joinDuels(duels.get(identity) ?? duel, duel));
  }
  return [...duels.values()];
}
