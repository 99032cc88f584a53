import { getCalendars } from 'expo-localization';

import type { Instant } from '@/types/time';

import { clockTime } from './clockTime';
import { dateFormat, instantFormat } from './format';
import { memoizeLast } from './memoizeLast';

// Intl knows the locale's habit, but not the phone's own 24-hour setting.
const uses24Hours = () => getCalendars()[0].uses24hourClock;

const hourAndMinute = (is24Hours: boolean | null): Intl.DateTimeFormatOptions => ({
  hour: 'numeric',
  minute: '2-digit',
  ...(is24Hours !== null && { hourCycle: is24Hours ? 'h23' : 'h12' }),
});

const timeFormat = memoizeLast((is24Hours: boolean | null) => dateFormat(hourAndMinute(is24Hours)));

/** Takes "HH:MM". */
export const formatTime = (time: string) => timeFormat(uses24Hours())('2000-01-01', time);

export const formatHour = (hour: number) => formatTime(clockTime(hour));

export const formatInstant = (instant: Instant, timeZone: string) =>
  instantFormat({
    day: 'numeric',
    month: 'short',
    ...hourAndMinute(uses24Hours()),
    timeZone,
  })(instant);
