import type { EarlierSteps } from '@/types/diary';
import type { Duel } from '@/types/duel';
import type { DateKey, Instant } from '@/types/time';
import type { UnreadCause } from '@/types/timeline';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { MOST_STEPS } from './codes';
import { changeDuel, datesOf, findDuel } from './duel';
import { startOf } from '../counting/ledger';
import { stepsOf } from '../counting/points';
import { whyUnread } from '../days/coverage';
import { hourOf } from '../days/day';
import { dayOn, firstDateOf } from '../days/pastDays';
import { MINUTE, datesIn, endOfDate, holdsDate, startOfDate } from '../time/calendar';

/** The longest that a phone's history is expected to lag. */
const LONGEST_LAG = 30 * MINUTE;
const LAST_HOUR = 23;

export function myStepsIn(duel: Duel, walker: Walker) {
  if (duel.mySteps !== null) return duel.mySteps;
  const counted = sum(datesIn(datesOf(duel)).map((date) => dayOn(walker, date)?.steps ?? 0));
  return Math.min(MOST_STEPS, counted + duel.earlierSteps);
}

/** The walker, and what their phone holds from before their start. */
interface Facts {
  walker: Walker;
  earlier: EarlierSteps | null;
}

const earlierDays = ({ walker, earlier }: Facts) =>
  earlier ? [...earlier.days, { date: firstDateOf(walker), steps: earlier.morning }] : [];

/** What the phone counted on the duel's dates before onboarding, until the walker takes it. */
export const earlierStepsOnOffer = (duel: Duel, facts: Facts) =>
  duel.mySteps !== null || duel.earlierSteps > 0
    ? 0
    : stepsOf(earlierDays(facts).filter(({ date }) => holdsDate(datesOf(duel), date)));

export function takeEarlierSteps(facts: Facts, id: string): Walker {
  const duel = findDuel(facts.walker, id);
  const earlierSteps = duel ? earlierStepsOnOffer(duel, facts) : 0;
  return earlierSteps > 0 ? changeDuel(facts.walker, id, { earlierSteps }) : facts.walker;
}

/** Once the first day holds its morning, the duels that took that in must not have it twice. */
export const withoutMorning = (walker: Walker, date: DateKey, morning: number): Walker => ({
  ...walker,
  duels: walker.duels.map((duel) =>
    holdsDate(datesOf(duel), date)
      ? { ...duel, earlierSteps: Math.max(0, duel.earlierSteps - morning) }
      : duel,
  ),
});

/** When this phone's knowledge of steps begins, if the duel began before that. */
export function knownOnlyFrom(duel: Duel, facts: Facts): Instant | null {
  const { zone } = facts.walker.ledger;
  const [firstHeld] = earlierDays(facts);
  if (!firstHeld && duel.earlierSteps > 0) return null;
  const from = firstHeld ? startOfDate(firstHeld.date, zone) : startOf(facts.walker);
  return from > startOfDate(duel.startDate, zone) ? from : null;
}

/** After a walk in the duel's last hour, the time from which a reading has all of it. */
export function lastReadingDue(duel: Duel, walker: Walker): Instant | null {
  const { ledger } = walker;
  const due = endOfDate(duel.endDate, ledger.zone) + LONGEST_LAG;
  const mayLag = ledger.history && ledger.readAt < due;
  return mayLag && hourOf(dayOn(walker, duel.endDate), LAST_HOUR).steps > 0 ? due : null;
}

export function unreadDays(duel: Duel, walker: Walker): { date: DateKey; cause: UnreadCause }[] {
  return datesIn(datesOf(duel)).flatMap((date) => {
    const isLagging = date === duel.endDate && lastReadingDue(duel, walker) !== null;
    const cause = whyUnread(walker, date) ?? (isLagging && 'late');
    return cause ? [{ date, cause }] : [];
  });
}

/** Why my total cannot be fixed as it stands, if it cannot. */
export function hindranceTo(duel: Duel, facts: Facts, now: Instant) {
  const { walker } = facts;
  if (duel.mySteps !== null) return null;
  if (walker.today.date <= duel.endDate) return 'notOver';
  if (now < (lastReadingDue(duel, walker) ?? now)) return 'lagging';
  const isShort = unreadDays(duel, walker).length > 0 || earlierStepsOnOffer(duel, facts) > 0;
  return isShort ? 'short' : null;
}

/** Fixes my total for good, if nothing hinders that. The walker may accept one that is short. */
export function freezeDuel(facts: Facts, id: string, acceptsShort: boolean): Walker {
  const { walker } = facts;
  const duel = findDuel(walker, id);
  if (!duel) return walker;
  const hindrance = hindranceTo(duel, facts, walker.ledger.seenAt);
  const isReady = hindrance === null || (hindrance === 'short' && acceptsShort);
  return isReady ? changeDuel(walker, id, { mySteps: myStepsIn(duel, walker) }) : walker;
}
