import { t } from '@lingui/core/macro';

import type { DateKey } from '@/types/time';

import { dateFormat, formatDay, formatNumber } from './format';

export const formatYear = dateFormat({ year: 'numeric' });
export const formatMonth = dateFormat({ month: 'long', year: 'numeric' });
export const formatShortMonth = dateFormat({ month: 'short' });
export const formatLongDate = dateFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

const dayWithYear = dateFormat({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** The year is left out when it is that of `today`. */
export const formatDayAmongYears = (date: DateKey, today: DateKey) =>
  formatYear(date) === formatYear(today) ? formatDay(date) : dayWithYear(date);

/** Rounded down, so that a day never looks as if it had reached its goal before it did. */
export function formatThousands(steps: number) {
  if (steps < 1000) return formatNumber(steps);
  const thousands = formatNumber(
    steps < 100_000 ? Math.floor(steps / 100) / 10 : Math.floor(steps / 1000),
  );
  return t({
    message: `${thousands}k`,
    comment: 'Thousands of steps, in a calendar cell with room for five letters in all.',
  });
}
