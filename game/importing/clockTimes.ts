import { tidyTyping } from '@/utils/typing/typedNumber';

export const MIDNIGHT = '00:00:00';

const TIME_BEGINS = /(?:^|[\sT,_])(?:at |(?:午[前後]|오[전후]) ?)?\d\d?:\d\d/i;
const CLOCK = /(\d\d?)(?::(\d\d?)(?::(\d\d))?|(?= ?[ap]\.? ?m))/;
const MORNING = /[\d ]a\.? ?m\b|午前|오전/;
const AFTERNOON = /[\d ]p\.? ?m\b|午後|오후/;
const OFFSET = /([+-]\d\d):?(\d\d)/;
const WIDEST_NUMBER = 13;

/** A cell's date and its time of day, as they are written. Either may be empty. */
export function splitAtTime(cell: string): [date: string, time: string] {
  const place = cell.search(TIME_BEGINS);
  return place < 0 ? [cell, ''] : [cell.slice(0, place), cell.slice(place)];
}

export const hasClockTime = (cell: string) => TIME_BEGINS.test(cell);

/** One spelling for each time of day, which sorts as the day runs. Empty for an empty cell. */
export function timeKeyOf(cell: string) {
  const text = tidyTyping(cell);
  const [, hours, minutes = '', seconds = ''] = CLOCK.exec(text) ?? [];
  if (!hours) return text && text.padStart(WIDEST_NUMBER, '0');
  const isAfternoon = AFTERNOON.test(text);
  const hour = isAfternoon || MORNING.test(text) ? Number(hours) % 12 : Number(hours);
  const clock = [String(hour + (isAfternoon ? 12 : 0)), minutes, seconds]
    .map((part) => part.padStart(2, '0'))
    .join(':');
  // Offsets tell apart the hour that summer time repeats. A whole day is the same day in any zone.
  return clock === MIDNIGHT ? clock : clock + (OFFSET.exec(text)?.slice(1).join('') ?? '');
}
