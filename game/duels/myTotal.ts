import type { Duel } from '@/types/duel';
import type { UnreadCause } from '@/types/ledger';
import type { DateKey, Instant } from '@/types/time';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { MOST_STEPS } from './codes';
import { changeDuel, datesOf, findDuel } from './duel';
import { uncountedEarlierSteps } from '../counting/earlierSteps';
import { keepsHistory } from '../counting/ledger';
import { whyUnread } from '../days/coverage';
import { hourOf } from '../days/day';
import { dayOn } from '../days/pastDays';
import { MINUTE, datesIn, endOfDate, startOfDate } from '../time/calendar';

/** The longest that a phone's history is expected to lag. */
const LONGEST_LAG = 30 * MINUTE;
const LAST_HOUR = 23;

export function myStepsIn(duel: Duel, walker: Walker) {
  if (duel.mySteps !== null) return duel.mySteps;
  const counted = sum(datesIn(datesOf(duel)).map((date) => dayOn(walker, date)?.steps ?? 0));
  const earlier = duel.countsEarlierSteps ? uncountedEarlierSteps(walker, datesOf(duel)) : 0;
  return Math.min(MOST_STEPS, counted + earlier);
}

/** What the phone counted on the duel's dates before onboarding, until the walker takes it. */
export const earlierStepsOnOffer = (duel: Duel, walker: Walker) =>
  duel.mySteps !== null || duel.countsEarlierSteps
    ? 0
    : uncountedEarlierSteps(walker, datesOf(duel));

/** When this phone's knowledge of steps begins, if the duel began before that. */
export function knownOnlyFrom(duel: Duel, { profile, earlier, ledger }: Walker): Instant | null {
  const [firstHeld] = earlier.days;
  const from = firstHeld ? startOfDate(firstHeld.date, ledger.zone) : Date.parse(profile.createdAt);
  return from > startOfDate(duel.startDate, ledger.zone) ? from : null;
}

/** After a walk in the duel's last hour, the time from which a reading has all of it. */
export function lastReadingDue(duel: Duel, walker: Walker): Instant | null {
  const { ledger } = walker;
  const due = endOfDate(duel.endDate, ledger.zone) + LONGEST_LAG;
  const mayLag = keepsHistory(ledger) && ledger.readAt < due;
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
export function hindranceTo(duel: Duel, walker: Walker, now: Instant) {
  if (duel.mySteps !== null) return null;
  if (walker.today.date <= duel.endDate) return 'notOver';
  if (walker.ledger.doubt) return 'clockInDoubt';
  if (now < (lastReadingDue(duel, walker) ?? now)) return 'lagging';
  const isShort = unreadDays(duel, walker).length > 0 || earlierStepsOnOffer(duel, walker) > 0;
  return isShort ? 'short' : null;
}

/** Fixes my total for good, if nothing hinders that. The walker may accept one that is short. */
export function freezeDuel(walker: Walker, id: string, acceptsShort: boolean): Walker {
  const duel = findDuel(walker, id);
  if (!duel) return walker;
  const hindrance = hindranceTo(duel, walker, walker.ledger.seenAt);
  const isReady = hindrance === null || (hindrance === 'short' && acceptsShort);
  return isReady ? changeDuel(walker, id, { mySteps: myStepsIn(duel, walker) }) : walker;
}
