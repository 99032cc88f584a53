import { readDaysFile } from '@/game/importing/readDaysFile';

/** Reads a file without a pause. */
export function readWhole(file, time, answers = {}) {
  const reading = readDaysFile(file, time, answers);
  for (;;) {
    const { done, value } = reading.next();
    if (done) return value;
  }
}

const now = Date.parse('2027-01-07T12:00Z');

/** " / " stands for a line's end. */
export const read = (text, { name = 'export.csv', zone = 'Europe/Berlin', ...answers } = {}) =>
  readWhole({ name, text: text.replaceAll(' / ', '\n') }, { now, zone }, answers);

export function stepsIn(...file) {
  const reading = read(...file);
  return reading.days
    ? Object.fromEntries(reading.days.map((day) => [day.date, day.steps]))
    : reading;
}
