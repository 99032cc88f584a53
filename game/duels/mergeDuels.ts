import type { Duel } from '@/types/duel';

export function mergeDuels(held: readonly Duel[], saved: readonly Duel[]): Duel[] {
  const duels = new Map<string, Duel>();
  for (const duel of [...saved, ...held]) {
    const identity = `${duel.key} ${duel.startDate} ${duel.role}`;
    const other = duels.get(identity);
    duels.set(identity, {
      ...duel,
      mySteps: other?.mySteps ?? duel.mySteps,
      opponentSteps: duel.opponentSteps ?? other?.opponentSteps ?? null,
    });
  }
  return [...duels.values()];
}
