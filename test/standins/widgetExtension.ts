import { dateAt, offsetAt, wholeOf } from '@/game/time/calendar';
import type { Instant, LocalTime, TimeRange } from '@/types/time';
import type { DayPage, Page } from '@/widgets/ios/pages';

// What patches/expo-widgets does in Swift, line for line. Change the two together.

export interface ExtensionPedometer {
  isDenied: boolean;
  /** Null if it fails or is silent. */
  countSteps(range: TimeRange): number | null;
}

export interface Entry {
  date: Instant;
  props: Partial<Page>;
}

function counted(page: DayPage, day: TimeRange, time: LocalTime, pedometer: ExtensionPedometer) {
  const shift = offsetAt(time.now, time.zone) - offsetAt(time.now, page.zone);
  const shown = shift === 0 ? page : { ...page, streak: undefined };
  const from = Math.max(day.from, day.from + shift, page.countsFrom);
  const to = Math.min(time.now, day.to + shift);
  const steps = from < to ? pedometer.countSteps({ from, to }) : null;
  return steps !== null && steps >= page.steps
    ? { ...shown, steps, countedAt: Math.max(page.countedAt, to) }
    : { ...shown, countedAt: Math.max(page.countedAt, day.from) };
}

export function entriesFromNow(pages: Page[], time: LocalTime, pedometer: ExtensionPedometer) {
  const entries: Entry[] = [];
  for (let date = time.now; entries.length < 4;) {
    const dateKey = dateAt(date, time.zone);
    const day = wholeOf(dateKey, time.zone);
    const key = pedometer.isDenied ? 'denied' : dateKey;
    const page = pages.find((each) => each.page === key) ?? pages.at(-1);
    const props = page && 'steps' in page ? counted(page, day, time, pedometer) : page;
    entries.push({ date, props: props ?? {} });
    date = day.to;
  }
  return entries;
}
