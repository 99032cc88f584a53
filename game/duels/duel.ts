import type { Duel, DuelLength, DuelNames, DuelOutcome, DuelState } from '@/types/duel';
import type { DateKey, DateRange } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';

import { KEY_COUNT } from './codes';
import { awardBadges } from '../awards/awards';
import { daysBetween, shiftDate } from '../time/calendar';
import { withProfile } from '../walker/walker';

const DAYS_TO_ANSWER = 14;

export const findDuel = ({ duels }: Walker, id: string) => duels.findLast((duel) => duel.id === id);

export const datesOf = (duel: Duel): DateRange => ({ first: duel.startDate, last: duel.endDate });

export function outcomeOf({ mySteps, opponentSteps }: Duel): DuelOutcome | null {
  if (mySteps === null || opponentSteps === null) return null;
  if (mySteps === opponentSteps) return 'tied';
  return mySteps > opponentSteps ? 'won' : 'lost';
}

export function stateOf(duel: Duel, today: DateKey): DuelState {
  if (outcomeOf(duel)) return 'finished';
  if (today < duel.startDate) return 'waiting';
  if (today <= duel.endDate) return 'active';
  const isGivenUp =
    duel.opponentSteps === null && daysBetween(duel.endDate, today) > DAYS_TO_ANSWER;
  return isGivenUp ? 'unanswered' : 'awaitingResult';
}

export const isInPlay = (duel: Duel, today: DateKey) =>
  !duel.isRemoved && !['finished', 'unanswered'].includes(stateOf(duel, today));

// Home asks at every live step.
export const isAnyResultDue = memoizeLast((duels: readonly Duel[], today: DateKey) =>
  duels.some((duel) => duel.mySteps === null && duel.endDate < today && isInPlay(duel, today)),
);

export const winDates = memoizeLast((duels: readonly Duel[]) =>
  duels.flatMap((duel) => (outcomeOf(duel) === 'won' ? [duel.endDate] : [])).sort(),
);

/** Wins are counted afresh from the duels, so none can count twice. */
export function withDuels(walker: Walker, duels: Duel[]): Walker {
  const badges = winDates(duels).reduce(
    (earned, date, index) => awardBadges(earned, { duel: index + 1 }, date),
    walker.badges,
  );
  return { ...walker, duels, badges };
}

type DuelTerms = Pick<Duel, 'id' | 'key' | 'role' | 'startDate' | 'days'> & DuelNames;

export const newDuel = (terms: DuelTerms): Duel => ({
  ...terms,
  endDate: shiftDate(terms.startDate, terms.days - 1),
  mySteps: null,
  opponentSteps: null,
  earlierSteps: 0,
  isRemoved: false,
  listChangedAt: 0,
});

export const addDuel = (walker: Walker, terms: DuelTerms) =>
  withDuels(walker, [...walker.duels, newDuel(terms)]);

export const changeDuel = (walker: Walker, id: string, changes: Partial<Duel>) =>
  withDuels(
    walker,
    walker.duels.map((duel) => (duel.id === id ? { ...duel, ...changes } : duel)),
  );

const rememberName = (walker: Walker, { myNick }: DuelNames) =>
  myNick === null ? walker : withProfile(walker, { nickname: myNick });

/** `id` is a random UUID, whose first digits also supply the key. */
export function createDuel(walker: Walker, id: string, names: DuelNames, days: DuelLength): Walker {
  let key = parseInt(id.slice(0, 8), 16) % KEY_COUNT;
  const taken = new Set(walker.duels.map((duel) => duel.key));
  while (taken.has(key)) key = (key + 1) % KEY_COUNT;
  const startDate = walker.today.date;
  return addDuel(rememberName(walker, names), {
    id,
    key,
    role: 'challenger',
    ...names,
    startDate,
    days,
  });
}

export const renameDuel = (walker: Walker, id: string, names: DuelNames) =>
  changeDuel(rememberName(walker, names), id, names);

export function setRemoved(walker: Walker, id: string, isRemoved: boolean): Walker {
  const duel = findDuel(walker, id);
  if (!duel || duel.isRemoved === isRemoved) return walker;
  const listChangedAt = Math.max(walker.ledger.seenAt, duel.listChangedAt + 1);
  return changeDuel(walker, id, { isRemoved, listChangedAt });
}

/** A total that was fixed under a clock set ahead is open again once that clock is put right. */
export const reopenUnfinishedDuels = (walker: Walker): Walker => ({
  ...walker,
  duels: walker.duels.map((duel) =>
    duel.endDate >= walker.today.date ? { ...duel, mySteps: null } : duel,
  ),
});
