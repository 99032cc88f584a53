import { CM_PER_KM, CM_PER_MILE } from '@/config/quantities';
import type { DateKey, DateRange, Instant } from '@/types/time';
import type { Units } from '@/types/walker';

import { clockTime } from './clockTime';
import { memoizeLast } from './memoizeLast';

// Formatters follow the phone's locale. They are slow to make, so each is made on first use.
const numbers = (options?: Intl.NumberFormatOptions) => {
  const formatter = memoizeLast(() => new Intl.NumberFormat(undefined, options));
  return (value: number) => formatter().format(value);
};

const wallClock = (options: Intl.DateTimeFormatOptions) => {
  const formatter = memoizeLast(
    () => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }),
  );
  return (date: DateKey, time = '12:00') => formatter().format(new Date(`${date}T${time}:00Z`));
};

export const formatNumber = numbers();
export const formatEditable = numbers({ useGrouping: false });
const formatTenths = numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
const formatShare = numbers({ style: 'percent' });

export const formatPercent = (percent: number) => formatShare(percent / 100);

export const formatCount = (count: number, noun: string) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

export const formatXp = (xp: number) => `${formatNumber(xp)} XP`;

/** A distance in whole tenths of a kilometre or a mile. */
export const distanceInTenths = (cm: number, units: Units) =>
  Math.round((cm * 10) / (units === 'metric' ? CM_PER_KM : CM_PER_MILE));

export const FORMAT_TENTHS_OF: Record<Units, (tenths: number) => string> = {
  metric: (tenths) => `${formatTenths(tenths / 10)} km`,
  imperial: (tenths) => `${formatTenths(tenths / 10)} mi`,
};

export const formatDistance = (cm: number, units: Units) =>
  FORMAT_TENTHS_OF[units](distanceInTenths(cm, units));

/** A distance to reach: exact in kilometres, so that a marathon reads 42.195. */
export const formatTargetDistance = (cm: number, units: Units) =>
  units === 'metric' ? `${formatNumber(cm / CM_PER_KM)} km` : formatDistance(cm, units);

const dayAndMonth = wallClock({ day: 'numeric', month: 'short' });
const fullDate = wallClock({ day: 'numeric', month: 'short', year: 'numeric' });
const timeOfDay = wallClock({ hour: 'numeric', minute: '2-digit' });

export const formatDay = wallClock({ weekday: 'short', day: 'numeric', month: 'short' });
export const formatWeekday = wallClock({ weekday: 'short' });

/** The year is left out when it is that of `today`. */
export const formatDate = (date: DateKey, today?: DateKey) =>
  date.slice(0, 4) === today?.slice(0, 4) ? dayAndMonth(date) : fullDate(date);

export const formatDateRange = ({ first, last }: DateRange, today?: DateKey) =>
  first === last
    ? formatDate(first, today)
    : `${formatDate(first, last)} – ${formatDate(last, today)}`;

/** Takes "HH:MM". */
export const formatTime = (time: string) => timeOfDay('2000-01-01', time);

export const formatHour = (hour: number) => formatTime(clockTime(hour));

export const formatInstant = (instant: Instant, timeZone: string) =>
  new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  }).format(instant);

/** Sets a name inside a sentence so that its script's direction cannot reorder the rest. */
export const isolate = (name: string) => `\u2068${name}\u2069`;
