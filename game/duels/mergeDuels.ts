import type { Duel } from '@/types/duel';

/** One duel as the backup has it, and as this phone does. */
function joinDuels(saved: Duel, held: Duel): Duel {
  const { isRemoved, listChangedAt } = saved.listChangedAt > held.listChangedAt ? saved : held;
  return {
    ...held,
    myNick: held.myNick ?? saved.myNick,
    opponentNick: held.opponentNick ?? saved.opponentNick,
    // The friend may have been sent a total that is fixed here, so nothing changes it.
    mySteps: held.mySteps ?? saved.mySteps,
    opponentSteps: held.opponentSteps ?? saved.opponentSteps,
    earlierSteps: Math.max(held.earlierSteps, saved.earlierSteps),
    isRemoved,
    listChangedAt,
  };
}

const inviteOf = ({ key, startDate }: Duel) => `${key} ${startDate}`;

export function mergeDuels(held: readonly Duel[], saved: readonly Duel[]): Duel[] {
  const all = [...saved, ...held];
  const ownInvites = new Set(all.filter(({ role }) => role === 'challenger').map(inviteOf));
  const duels = new Map<string, Duel>();
  for (const duel of all) {
    const invite = inviteOf(duel);
    const isAgainstSelf = duel.role === 'opponent' && ownInvites.has(invite);
    if (!isAgainstSelf) duels.set(invite, joinDuels(duels.get(invite) ?? duel, duel));
  }
  return [...duels.values()];
}
