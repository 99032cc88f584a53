import type { Count } from '@/types/day';
import type { Walker } from '@/types/walker';

import { noteUnreadTime } from './readTime';
import { larger, totalOf } from '../days/count';
import { allDays, firstDateOf } from '../days/pastDays';
import { dateAt } from '../time/calendar';

const rises = <Value>(values: Value[]) =>
  values.every((value, index) => index === 0 || value > (values[index - 1] ?? value));

const isSound = ({ steps, bonusXp, activeMinutes }: Count) =>
  [steps - bonusXp, bonusXp, activeMinutes].every((each) => Number.isInteger(each) && each >= 0);

/** What holds of the counting state after every change to it. */
const INVARIANTS: Record<string, (walker: Walker) => boolean> = {
  todayIsThePhonesDate: ({ today, ledger }) => today.date === dateAt(ledger.seenAt, ledger.zone),
  datesAreInOrder: (walker) => rises(allDays(walker).map(({ date }) => date)),
  onlyTodayIsOpen: (walker) =>
    allDays(walker).every((day) => day.isClosed !== (day === walker.today)),
  countsAreWhole: (walker) =>
    allDays(walker).every(({ counted, hours }) => isSound(counted) && hours.every(isSound)),
  aDayHoldsItsHours: (walker) =>
    allDays(walker).every(({ counted, hours }) => larger(counted, totalOf(hours)) === counted),
  zonesAreInOrder: ({ timeline }) => rises(timeline.zones.map(({ from }) => from)),
  readTimeIsJoined: ({ timeline }) => rises(timeline.read.flatMap(({ from, to }) => [from, to])),
  nothingIsSettledAhead: ({ ledger }) => ledger.readAt <= ledger.seenAt,
  aRecorderKeepsHistory: ({ ledger }) => !ledger.recorder || !!ledger.history,
  daysKnowTheirUnreadTime: (walker) =>
    noteUnreadTime(walker, { first: firstDateOf(walker), last: walker.today.date }) === walker,
};

export const brokenInvariants = (walker: Walker) =>
  Object.entries(INVARIANTS).flatMap(([name, holds]) => (holds(walker) ? [] : name));
