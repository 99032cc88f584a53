import { DAY, HOUR, MINUTE } from '@/game/time/calendar';

// The oracle has a calendar of its own. Hours and dates are numbers, counted from 1970 on the wall.

const zones = new Map();

function lookUpOffset(instant, format) {
  const [, sign, hours = 0, minutes = 0] = format
    .format(instant)
    .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
  return (sign === '-' ? -1 : 1) * (hours * HOUR + minutes * MINUTE);
}

export function offsetAt(instant, timeZone) {
  if (!zones.has(timeZone)) {
    const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
    zones.set(timeZone, { format, offsets: new Map() });
  }
  const { format, offsets } = zones.get(timeZone);
  const hour = (instant - (instant % HOUR)) / HOUR;
  if (!offsets.has(hour)) offsets.set(hour, lookUpOffset(instant, format));
  return offsets.get(hour);
}

export const wallAt = (instant, zone) => instant + offsetAt(instant, zone);
export const hourAt = (instant, zone) => Math.floor(wallAt(instant, zone) / HOUR);
export const dateAt = (instant, zone) => Math.floor(wallAt(instant, zone) / DAY);
export const dateOf = ({ shown, zone }) => dateAt(shown, zone);
export const nameOf = (date) => new Date(date * DAY).toISOString().slice(0, 10);

/** From one hour of a date until another. */
export function hoursOf(date, zone, first = 0, last = 24) {
  const instantOf = (wall) => wall - offsetAt(wall - offsetAt(wall - HOUR, zone) - 1, zone);
  return { from: instantOf(date * DAY + first * HOUR), to: instantOf(date * DAY + last * HOUR) };
}

/** Every date from the earliest of these to the latest. */
export function datesSpanning(...dates) {
  const first = Math.min(...dates);
  return Array.from({ length: Math.max(...dates) - first + 1 }, (_, index) => first + index);
}

export const holds = ({ from, to }, instant) => from <= instant && instant < to;

export const without = (ranges, cuts) =>
  cuts.reduce(
    (left, cut) =>
      left
        .flatMap(({ from, to }) => [
          { from, to: Math.min(to, cut.from) },
          { from: Math.max(from, cut.to), to },
        ])
        .filter(({ from, to }) => from < to),
    ranges,
  );

export function union(ranges) {
  const joined = [];
  for (const { from, to } of [...ranges].sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last?.to >= from) last.to = Math.max(last.to, to);
    else if (from < to) joined.push({ from, to });
  }
  return joined;
}
