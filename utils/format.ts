import { plural } from '@lingui/core/macro';

import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { CM_PER_KM, CM_PER_MILE } from '@/config/quantities';
import type { DateKey, DateRange } from '@/types/time';
import type { Units } from '@/types/walker';

import { withWesternDigits } from './digits';
import { memoizeLast } from './memoizeLast';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Sets words inside a sentence so that neither can reorder the other, whatever their scripts. */
export const isolate = (words: string) => `\u2068${words}\u2069`;

/** The app's sentences are English, so a date takes their digits and keeps its own direction. */
export function forEnglishText(localised: string) {
  const text = withWesternDigits(localised);
  return RIGHT_TO_LEFT.test(text) ? `\u200e${isolate(text)}` : text;
}

// Formatters follow the phone's locale. They are slow to make, so each is made on first use.
const numbers = (options?: Intl.NumberFormatOptions) => {
  const formatter = memoizeLast(() => new Intl.NumberFormat(undefined, options));
  return (value: number) => withWesternDigits(formatter().format(value));
};

export const dateFormat = (options: Intl.DateTimeFormatOptions) => {
  const formatter = memoizeLast(
    () => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }),
  );
  return (date: DateKey, time = '12:00') =>
    forEnglishText(formatter().format(new Date(`${date}T${time}:00Z`)));
};

export const formatNumber = numbers();
export const formatEditable = numbers({ useGrouping: false });
const formatTenths = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
const formatShare = numbers({ style: 'percent' });

export const formatPercent = (percent: number) => formatShare(percent / 100);

export const formatCount = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** A figure with its unit, to stand alone. A sentence has a plural of its own. */
export function formatSteps(steps: number) {
  const count = formatNumber(steps);
  return plural(steps, { one: `${count} step`, other: `${count} steps` });
}

export function formatDays(days: number) {
  const count = formatNumber(days);
  return plural(days, { one: `${count} day`, other: `${count} days` });
}

export const formatXp = (xp: number) => `${formatNumber(xp)} XP`;

const DISTANCE_TARGETS = [
  ...BADGES.filter(({ category }) => category === 'distance'),
  ...CHALLENGES.filter(({ type }) => type === 'distance'),
]
  .map(({ target }) => target)
  .sort((a, b) => a - b);

/** In the nearest tenths of a kilometre or a mile, short of any award's that is not yet reached. */
export function distanceInTenths(cm: number, units: Units) {
  const inTenths = (length: number) =>
    Math.round((length * 10) / (units === 'metric' ? CM_PER_KM : CM_PER_MILE));
  const nextTarget = DISTANCE_TARGETS.find((target) => target > cm) ?? Infinity;
  return Math.min(inTenths(cm), inTenths(nextTarget) - 1);
}

export const FORMAT_TENTHS_OF: Record<Units, (tenths: number) => string> = {
  metric: (tenths) => `${formatTenths(tenths / 10)} km`,
  imperial: (tenths) => `${formatTenths(tenths / 10)} mi`,
};

export const formatDistance = (cm: number, units: Units) =>
  FORMAT_TENTHS_OF[units](distanceInTenths(cm, units));

/** A distance to reach: exact in kilometres, so that a marathon reads 42.195. */
export const formatTargetDistance = (cm: number, units: Units) =>
  units === 'metric' ? `${formatNumber(cm / CM_PER_KM)} km` : formatDistance(cm, units);

const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
const fullDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const yearOf = dateFormat({ year: 'numeric' });
const yearOfToday = memoizeLast((today: DateKey) => yearOf(today));

export const formatDay = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatWeekday = dateFormat({ weekday: 'short' });
export const formatWeekdayInitial = dateFormat({ weekday: 'narrow' });

/** The year is left out when it is that of `today`, in the calendar that the phone shows. */
export const formatDate = (date: DateKey, today?: DateKey) =>
  today && yearOf(date) === yearOfToday(today) ? dayAndMonth(date) : fullDate(date);

export const formatDateRange = ({ first, last }: DateRange, today?: DateKey) =>
  first === last
    ? formatDate(first, today)
    : `${formatDate(first, last)} – ${formatDate(last, today)}`;
