/** Work that now and then yields the fraction that is done, so that a screen can show it. */
export type LongWork<Outcome> = Generator<number, Outcome, void>;
export type OnProgress = (fraction: number) => void;

const SLICE = 1000;
const MS_BETWEEN_DRAWS = 100;

export function* forEachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, place: number) => unknown,
): LongWork<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    items.slice(start, start + SLICE).forEach((item, place) => visit(item, start + place));
    yield start / items.length;
  }
}

/** Does a part of some larger work, which it takes from one fraction to another. */
export function* asPart<Outcome>(
  from: number,
  to: number,
  work: LongWork<Outcome>,
): LongWork<Outcome> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/** Pauses often enough for the screen to draw and to take touches. */
export async function workThrough<Outcome>(work: LongWork<Outcome>, onProgress?: OnProgress) {
  let drawnAt = performance.now();
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) return step.value;
    if (performance.now() - drawnAt < MS_BETWEEN_DRAWS) continue;
    onProgress?.(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    drawnAt = performance.now();
  }
}
