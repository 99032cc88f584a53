import type { FileReading, UnixClock } from '@/types/importing';
import type { DateKey, Instant, LocalTime } from '@/types/time';
import { clamp, median } from '@/utils/numbers';
import { fail, succeed, type Result } from '@/utils/result';

import { numberIn } from './countCells';
import { DAY, HOUR, MINUTE, SECOND, dateAt, startOfDate, utcDateAt } from '../time/calendar';

/** An earlier date comes from a clock that was never set. */
const FIRST = Date.UTC(1990, 0);
const LAST = Date.UTC(2100, 0);
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

/** The 24 hours of offsets that end here hold every zone from Hawaii to the Chatham Islands. */
const USUAL_FURTHEST_EAST = 13 * HOUR + 55 * MINUTE;
/** How far six digits and summer time together can move a midnight. */
const ROUNDING = 2.5 * HOUR;

const ZONE_STEP = 15 * MINUTE;
const SHORTEST_DAY = 20 * HOUR;

export const isLikely = (instant: Instant) => instant >= FIRST && instant < LAST;

/** Milliseconds or seconds since 1970. */
export function instantIn(cell: string): Instant | undefined {
  const number = (cell.length > 6 && numberIn(cell)) || 0;
  const instant = isLikely(number) ? number : number * SECOND;
  return isLikely(instant) ? instant : undefined;
}

/** A date cell that lost its format, as in 45365. Only its column tells it from a step count. */
export function spreadsheetDayIn(cell: string): Instant | undefined {
  return [SPREADSHEET_DAY_ZERO + Math.round((numberIn(cell) ?? 0) * DAY)].find(isLikely);
}

const digitsKept = (cell: string) => /^\d[.,](\d+)e/i.exec(cell)?.[1]?.length ?? 0;

/** A spreadsheet saves 1710370800000 as 1.71037E+12, which still tells the date, or as 1.71E+12. */
function roundingOf(cells: readonly string[]) {
  const kept = cells.map(digitsKept).filter(Boolean);
  if (kept.length === 0 || kept.some((digits) => digits >= 9)) return 'none';
  return kept.some((digits) => digits >= 5) ? 'slight' : 'ruinous';
}

/**
 * Gives the date that began at a midnight in some unknown zone. Beside the date line two dates
 * begin at once, and the phone's own side of it decides.
 */
function midnightReader({ now, zone }: LocalTime, isRounded: boolean) {
  const today = dateAt(now, zone);
  const offset = Date.parse(today) - startOfDate(today, zone);
  const margin = isRounded ? ROUNDING : MINUTE;
  const furthestEast = clamp(USUAL_FURTHEST_EAST, offset + margin, offset + DAY - margin);
  return (midnight: Instant) => utcDateAt(midnight + furthestEast);
}

function areDaysApart(instants: readonly Instant[]) {
  const sorted = Array.from(Float64Array.from(instants).sort());
  const gaps = sorted.map((instant, place) => instant - (sorted[place - 1] ?? instant));
  return !gaps.some(Boolean) || median(gaps.filter(Boolean)) >= SHORTEST_DAY;
}

/** Where the app that wrote a file is known to put each day's stamp at midnight. */
export type Midnights = 'inUtc' | 'anywhere' | 'unknown';

/** Dates a column's Unix times. Those that are not such midnights are read on the phone's clock. */
export function instantReader(
  cells: readonly string[],
  time: LocalTime,
  midnights: Midnights,
  clock?: UnixClock,
): Result<(instant: Instant) => DateKey, FileReading> {
  const instants = cells.map((cell) => instantIn(cell) ?? 0);
  const rounding = roundingOf(cells);
  if (rounding !== 'none') {
    const isLegible = rounding === 'slight' && areDaysApart(instants);
    return isLegible
      ? succeed(midnightReader(time, true))
      : fail({ kind: 'refused', cause: 'roundedDates' });
  }

  const onPhone = (instant: Instant) => dateAt(instant, time.zone);
  const beat = midnights === 'anywhere' ? ZONE_STEP : DAY;
  const onBeat = instants.filter((instant) => instant % beat < MINUTE);
  const [first] = onBeat;
  if (!first || onBeat.length * 2 <= instants.length || !areDaysApart(instants))
    return succeed(onPhone);
  if (midnights === 'anywhere') return succeed(midnightReader(time, false));
  if (clock || midnights === 'inUtc' || onPhone(first) === utcDateAt(first))
    return succeed(clock === 'phone' ? onPhone : utcDateAt);

  // Midnight in UTC is also 21:00 of the day before in São Paulo.
  const dates = { phone: onPhone(first), utc: utcDateAt(first) };
  const cell = cells[instants.indexOf(first)] ?? '';
  return fail({ kind: 'question', question: { about: 'unixClock', cell, dates } });
}
