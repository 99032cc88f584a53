import { plural, t } from '@lingui/core/macro';

import { isYear, yearOf } from '@/game/recap/periods';
import { wasGoalUsual, type Recap } from '@/game/recap/recap';
import type { Period } from '@/types/recap';
import type { DateKey } from '@/types/time';
import type { Units } from '@/types/walker';
import {
  dateFormat,
  formatDays,
  formatDistance,
  formatNumber,
  joinSentences,
} from '@/utils/format';

/** The screen speaks to the walker, and a shared picture for them. */
export type Voice = 'your' | 'my';

const SHORTEST_STREAK_TOLD = 3;

// Recaps follow the Gregorian calendar, whichever one the phone shows.
const gregorian = (options: Intl.DateTimeFormatOptions) =>
  dateFormat({ ...options, calendar: 'gregory' });
const monthAlone = gregorian({ month: 'long' });
const monthAndYear = gregorian({ month: 'long', year: 'numeric' });
const dayAndMonth = gregorian({ day: 'numeric', month: 'long' });
export const monthInitial = gregorian({ month: 'narrow' });

/** "Your October". A month's year is left out when it is that of `today`. */
export function recapTitle(period: Period, voice: Voice, today?: DateKey) {
  if (isYear(period)) {
    const year = period;
    return voice === 'my' ? t`My ${year}` : t`Your ${year}`;
  }
  const format = today?.startsWith(yearOf(period)) ? monthAlone : monthAndYear;
  const month = format(`${period}-01`);
  return voice === 'my'
    ? t({ message: `My ${month}`, comment: 'A title. "October" or "October 2027".' })
    : t({ message: `Your ${month}`, comment: 'A title. "October" or "October 2027".' });
}

/** Stands under a month's figure, and reads on from it. */
export function monthCaption({ steps, standing }: Recap, voice: Voice) {
  if (standing === 'best') {
    return voice === 'my'
      ? plural(steps, { one: 'step, my most in a month', other: 'steps, my most in a month' })
      : plural(steps, { one: 'step, your most in a month', other: 'steps, your most in a month' });
  }
  if (standing === 'first') {
    return voice === 'my'
      ? plural(steps, { one: 'step in my first month', other: 'steps in my first month' })
      : plural(steps, { one: 'step in your first month', other: 'steps in your first month' });
  }
  return plural(steps, { one: 'step along the trail', other: 'steps along the trail' });
}

export const stepsUnit = (steps: number) => plural(steps, { one: 'step', other: 'steps' });

/** Stands under a year's title. */
export function yearCaption({ standing, bestMonth }: Recap, voice: Voice) {
  const record = voice === 'my' ? t`My best year yet` : t`Your best year yet`;
  const month = bestMonth && monthAlone(`${bestMonth}-01`);
  return [standing === 'best' && record, month && t`Best month: ${month}`]
    .filter(Boolean)
    .join(' · ');
}

/** Three figures to be glad of. One that would be poor gives way to another. */
export function recapFigures(recap: Recap, units: Units) {
  const { period, distanceCm, daysWalked, goalsMet, longestStreak, starsLit, bestDay } = recap;
  const distance = { label: t`Distance`, value: formatDistance(distanceCm, units) };
  const best = { label: t`Best day`, value: formatNumber(bestDay?.steps ?? 0) };
  const walked = {
    label: t({ message: 'On foot', comment: 'Under a number of days with steps. Short.' }),
    value: formatDays(daysWalked),
  };
  if (!isYear(period)) {
    const met = { label: t`Goal met`, value: formatDays(goalsMet) };
    return [distance, wasGoalUsual(recap) ? met : walked, best];
  }
  const streak = {
    label: t({ message: 'Best streak', comment: 'Under a number of days. Short.' }),
    value: formatDays(longestStreak),
  };
  const stars = {
    label: plural(starsLit, { one: 'Star lit', other: 'Stars lit' }),
    value: formatNumber(starsLit),
  };
  return [
    distance,
    longestStreak >= SHORTEST_STREAK_TOLD ? streak : walked,
    starsLit > 0 ? stars : best,
  ];
}

/** The trail or the wheel in words. */
export function describeDays({ period, daysWalked, goalsMet, bestDay }: Recap) {
  const [walked, met] = [formatNumber(daysWalked), formatNumber(goalsMet)];
  const steps = bestDay?.steps ?? 0;
  const [date, count] = [bestDay && dayAndMonth(bestDay.date), formatNumber(steps)];
  return joinSentences([
    isYear(period)
      ? t`A wheel with a spoke for each day, longer for more steps.`
      : t`A trail with a stone for each day, larger for more steps.`,
    plural(daysWalked, {
      one: `You walked on ${walked} day.`,
      other: `You walked on ${walked} days.`,
    }),
    goalsMet > 0 &&
      plural(goalsMet, {
        one: `You met your goal on ${met} day.`,
        other: `You met your goal on ${met} days.`,
      }),
    date &&
      plural(steps, {
        one: `The best was ${date}, with ${count} step.`,
        other: `The best was ${date}, with ${count} steps.`,
      }),
  ]);
}
