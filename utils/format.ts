import { plural, t } from '@lingui/core/macro';

import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { CM_PER_KM, CM_PER_MILE } from '@/config/quantities';
import { languageChoice, type LanguageChoice } from '@/locales/language';
import type { DateKey, DateRange, Instant } from '@/types/time';
import type { Units } from '@/types/walker';

import { withWesternDigits } from './digits';
import { memoizeLast } from './memoizeLast';

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

/** Sets words inside a sentence so that neither can reorder the other, whatever their scripts. */
export const isolate = (words: string) => `\u2068${words}\u2069`;

/** Each of the app's languages runs from the left with the digits 0 to 9. A phone's dates may not. */
function forOurSentences(localised: string) {
  const text = withWesternDigits(localised);
  return RIGHT_TO_LEFT.test(text) ? `\u200e${isolate(text)}` : text;
}

/**
 * Months and weekdays are named in the language of the sentence around them, in the phone's region
 * and calendar. A walker who got English for want of their own language keeps the phone's names.
 */
const dateLocale = memoizeLast(({ language, isFallback }: LanguageChoice) => {
  if (isFallback) return undefined;
  const { locale, calendar } = new Intl.DateTimeFormat().resolvedOptions();
  const [phoneLanguage, ...subtags] = locale.split('-');
  if (phoneLanguage === language) return undefined;
  const region = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return [language, region, calendar && `u-ca-${calendar}`].filter(Boolean).join('-');
});

/** Formatters are slow to make, so each is made on first use and kept until the locale changes. */
function perLocale<Formatter>(make: (choice: LanguageChoice) => Formatter) {
  const formatterFor = memoizeLast(make);
  return () => formatterFor(languageChoice());
}

const numbers = (options?: Intl.NumberFormatOptions) => {
  const formatter = perLocale(() => new Intl.NumberFormat(undefined, options));
  return (value: number) => withWesternDigits(formatter().format(value));
};

export const instantFormat = (options: Intl.DateTimeFormatOptions) => {
  const formatter = perLocale((choice) => new Intl.DateTimeFormat(dateLocale(choice), options));
  return (instant: Instant) => forOurSentences(formatter().format(instant));
};

export const dateFormat = (options: Intl.DateTimeFormatOptions) => {
  const format = instantFormat({ ...options, timeZone: 'UTC' });
  return (date: DateKey, time = '12:00') => format(Date.parse(`${date}T${time}:00Z`));
};

export const formatNumber = numbers();
export const formatEditable = numbers({ useGrouping: false });
const formatTenths = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
const formatShare = numbers({ style: 'percent' });

export const formatPercent = (percent: number) => formatShare(percent / 100);

/** French sets a space before the colon, and Japanese has a colon of its own. */
export const labelled = (label: string, value: string) =>
  t({ message: `${label}: ${value}`, comment: 'Punctuation only.' });

type OptionalText = string | false | null | undefined;

/** Items in a row, with no "and". Those that are missing are left out. */
export const formatList = (items: readonly OptionalText[]) =>
  items.reduce<string>(
    (first, next) =>
      first && next
        ? t({
            message: `${first}, ${next}`,
            comment: 'Punctuation only, between the items of a list.',
          })
        : next || first,
    '',
  );

/** Whole sentences in a row, less those that are missing. A Japanese stop has its own space. */
export const joinSentences = (sentences: readonly OptionalText[]) =>
  sentences
    .filter(Boolean)
    .join(' ')
    .replace(/([。！？]) /g, '$1');

/** A figure with its unit, to stand alone. A sentence has a plural of its own. */
export function formatSteps(steps: number) {
  const count = formatNumber(steps);
  return plural(steps, { one: `${count} step`, other: `${count} steps` });
}

export function formatDays(days: number) {
  const count = formatNumber(days);
  return plural(days, { one: `${count} day`, other: `${count} days` });
}

export function formatXp(xp: number) {
  const count = formatNumber(xp);
  return t({ message: `${count} XP`, comment: 'Experience points. Short.' });
}

export function formatCalories(calories: number) {
  const count = formatNumber(calories);
  return t`${count} kcal`;
}

export function formatMinutes(minutes: number) {
  const count = formatNumber(minutes);
  return t({ message: `${count} min`, comment: 'Minutes. Short.' });
}

const kilometres = (distance: string) => t`${distance} km`;
const miles = (distance: string) => t({ message: `${distance} mi`, comment: 'Miles. Short.' });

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
  metric: (tenths) => kilometres(formatTenths(tenths / 10)),
  imperial: (tenths) => miles(formatTenths(tenths / 10)),
};

export const formatDistance = (cm: number, units: Units) =>
  FORMAT_TENTHS_OF[units](distanceInTenths(cm, units));

/** A distance to reach: exact in kilometres, so that a marathon reads 42.195. */
export const formatTargetDistance = (cm: number, units: Units) =>
  units === 'metric' ? kilometres(formatNumber(cm / CM_PER_KM)) : formatDistance(cm, units);

const dayAndMonth = dateFormat({ day: 'numeric', month: 'short' });
const fullDate = dateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
const yearOf = dateFormat({ year: 'numeric' });
const yearOfToday = perLocale(() => memoizeLast((today: DateKey) => yearOf(today)));

export const formatDay = dateFormat({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatWeekday = dateFormat({ weekday: 'short' });
export const formatWeekdayInitial = dateFormat({ weekday: 'narrow' });

/** The year is left out when it is that of `today`, in the calendar that the phone shows. */
export const formatDate = (date: DateKey, today?: DateKey) =>
  today && yearOf(date) === yearOfToday()(today) ? dayAndMonth(date) : fullDate(date);

/** A year that both dates share is given once, at the end where the phone's dates have theirs. */
export function formatDateRange({ first, last }: DateRange, today?: DateKey) {
  if (first === last) return formatDate(first, today);
  return fullDate(first).startsWith(yearOf(first))
    ? `${formatDate(first, today)} – ${formatDate(last, first)}`
    : `${formatDate(first, last)} – ${formatDate(last, today)}`;
}
