import type { Duel, DuelLength, DuelOutcome, DuelState } from '@/types/duel';
import type { DateKey } from '@/types/time';
import type { Walker } from '@/types/walker';
import { memoizeLast } from '@/utils/memoizeLast';
import { sum } from '@/utils/numbers';

import { KEY_COUNT, MOST_STEPS } from './codes';
import { awardBadges } from '../awards/awards';
import { dayOn } from '../days/pastDays';
import { datesFrom, daysBetween, shiftDate } from '../time/calendar';
import { withProfile } from '../walker/walker';

export const UNNAMED_SELF = 'You';
export const UNNAMED_FRIEND = 'Friend';

const DAYS_TO_ANSWER = 14;

export const findDuel = ({ duels }: Walker, id: string) => duels.findLast((duel) => duel.id === id);

export function outcomeOf({ mySteps, opponentSteps }: Duel): DuelOutcome | null {
  if (mySteps === null || opponentSteps === null) return null;
  if (mySteps === opponentSteps) return 'tied';
  return mySteps > opponentSteps ? 'won' : 'lost';
}

export function stateOf(duel: Duel, today: DateKey): DuelState {
  if (outcomeOf(duel)) return 'finished';
  if (today < duel.startDate) return 'waiting';
  if (today <= duel.endDate) return 'active';
  return daysBetween(duel.endDate, today) <= DAYS_TO_ANSWER ? 'awaitingResult' : 'unanswered';
}

// Home asks at every live step.
export const isAnyResultDue = memoizeLast((duels: readonly Duel[], today: DateKey) =>
  duels.some((duel) => duel.mySteps === null && stateOf(duel, today) === 'awaitingResult'),
);

export const myStepsIn = (duel: Duel, walker: Walker) =>
  duel.mySteps ??
  Math.min(
    MOST_STEPS,
    sum(datesFrom(duel.startDate, duel.days).map((date) => dayOn(walker, date)?.steps ?? 0)),
  );

/** Wins are counted afresh from the duels, so none can count twice. */
export function withDuels(walker: Walker, duels: Duel[]): Walker {
  const wonOn = duels.flatMap((duel) => (outcomeOf(duel) === 'won' ? [duel.endDate] : [])).sort();
  const badges = wonOn.reduce(
    (earned, date, index) => awardBadges(earned, { duel: index + 1 }, date),
    walker.badges,
  );
  return { ...walker, duels, badges };
}

export function addDuel(
  walker: Walker,
  terms: Omit<Duel, 'endDate' | 'mySteps' | 'opponentSteps'>,
) {
  const endDate = shiftDate(terms.startDate, terms.days - 1);
  return withDuels(walker, [
    ...walker.duels,
    { ...terms, endDate, mySteps: null, opponentSteps: null },
  ]);
}

export const changeDuel = (walker: Walker, id: string, changes: Partial<Duel>) =>
  withDuels(
    walker,
    walker.duels.map((duel) => (duel.id === id ? { ...duel, ...changes } : duel)),
  );

/** `id` is a random UUID, whose first digits also supply the key. */
export function createDuel(walker: Walker, id: string, nickname: string, days: DuelLength): Walker {
  let key = parseInt(id.slice(0, 8), 16) % KEY_COUNT;
  const taken = new Set(walker.duels.map((duel) => duel.key));
  while (taken.has(key)) key = (key + 1) % KEY_COUNT;
  return addDuel(withProfile(walker, { nickname }), {
    id,
    key,
    role: 'challenger',
    myNick: nickname,
    opponentNick: null,
    startDate: walker.today.date,
    days,
  });
}

export const renameDuel = (walker: Walker, id: string, myNick: string, opponentNick: string) =>
  changeDuel(myNick === UNNAMED_SELF ? walker : withProfile(walker, { nickname: myNick }), id, {
    myNick,
    opponentNick,
  });

/** Fixes my total for good, provided that every day of the duel is among those read. */
export function freezeDuel(walker: Walker, id: string, readThrough: DateKey | null): Walker {
  const duel = findDuel(walker, id);
  const isReady = duel && duel.endDate < walker.today.date && duel.endDate <= (readThrough ?? '');
  return isReady ? changeDuel(walker, id, { mySteps: myStepsIn(duel, walker) }) : walker;
}
