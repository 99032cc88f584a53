import type { DateKey, Instant, LocalTime } from '@/types/time';
import { clamp } from '@/utils/numbers';

import { numberIn } from './countCells';
import { DAY, HOUR, MINUTE, SECOND, dateAt, startOfDate } from '../time/calendar';

const FIRST = Date.UTC(2000, 0);
const LAST = Date.UTC(2100, 0);
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

/** The 24 hours of offsets that end here hold every zone from Hawaii to the Chatham Islands. */
const USUAL_FURTHEST_EAST = 13 * HOUR + 55 * MINUTE;
/** How far six digits and summer time together can move a midnight. */
const ROUNDING = 2.5 * HOUR;

const isLikely = (instant: Instant) => instant >= FIRST && instant < LAST;

/** Milliseconds or seconds since 1970. */
export function instantIn(cell: string): Instant | undefined {
  const number = (cell.length > 6 && numberIn(cell)) || 0;
  return [number, number * SECOND].find(isLikely);
}

/** A date cell that lost its format, as in 45365. Only its column tells it from a step count. */
export function spreadsheetDayIn(cell: string): Instant | undefined {
  return [SPREADSHEET_DAY_ZERO + Math.floor(numberIn(cell) ?? 0) * DAY].find(isLikely);
}

const digitsKept = (cell: string) => /^\d[.,](\d+)e/i.exec(cell)?.[1]?.length;

/** A spreadsheet saves 1710370800000 as 1.71037E+12, which still tells the date, or as 1.71E+12. */
export function roundingOf(cells: readonly string[]) {
  const kept = cells.flatMap((cell) => digitsKept(cell) ?? []);
  if (kept.length === 0) return 'none';
  return kept.some((digits) => digits >= 5) ? 'slight' : 'ruinous';
}

/**
 * Gives the date that began at a midnight in some unknown zone. Beside the date line two dates
 * begin at once, and the phone's own side of it decides.
 */
export function midnightReader({ now, zone }: LocalTime, isRounded: boolean) {
  const today = dateAt(now, zone);
  const offset = Date.parse(today) - startOfDate(today, zone);
  const margin = isRounded ? ROUNDING : MINUTE;
  const furthestEast = clamp(USUAL_FURTHEST_EAST, offset + margin, offset + DAY - margin);
  return (midnight: Instant): DateKey =>
    new Date(midnight + furthestEast).toISOString().slice(0, 10);
}
