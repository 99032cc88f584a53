import { otherDaysOf } from '@/game/days/pastDays';
import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { badgesCollection, challengesCollection } from './awards';
import { KEY_PREFIX, type Collection } from './collection';
import { encodePastDays } from './days';
import { diaryCollection } from './diary';
import { duelsCollection } from './duels';
import { seal, type Envelope } from './envelope';
import { profileCollection } from './profile';
import { progressCollection } from './progress';
import { MOST_ZONES, timelineCollection } from './timeline';
import { todayCollection } from './today';

/** From one format to the next, these differ only by fields that have defaults. */
const UNCHANGED = [
  profileCollection,
  progressCollection,
  diaryCollection,
  challengesCollection,
  badgesCollection,
  duelsCollection,
];

/** All but the closed days, which take several values. */
export const COLLECTIONS: readonly Collection[] = [
  ...UNCHANGED,
  todayCollection,
  timelineCollection,
];

/** The first step in opening an earlier format. */
export function decodeUnchanged(values: ReadonlyMap<string, Envelope>) {
  const parts: Partial<Walker> = {};
  const damaged: string[] = [];
  for (const { name, decode } of UNCHANGED) {
    const value = values.get(name);
    const decoded = value && decode(value.data, value.text, false);
    Object.assign(parts, decoded?.parts);
    if (decoded?.damaged) damaged.push(name);
  }
  return { parts, damaged };
}

function changedDays(walker: Walker, { pastDays = [], laterDays = [] }: Partial<Walker>) {
  if (walker.pastDays === pastDays && walker.laterDays === laterDays) return [];
  return encodePastDays(otherDaysOf(walker), otherDaysOf({ pastDays, laterDays }));
}

/** By key, the text of each value that holds a part which differs from what is `stored`. */
export function storedValuesOf(walker: Walker, stored: Partial<Walker> = {}): [string, string][] {
  const changed = COLLECTIONS.filter(({ holds }) =>
    holds.some((part) => walker[part] !== stored[part]),
  );
  return changed
    .map(({ name, encode }): [string, unknown] => [name, encode(walker)])
    .concat(changedDays(walker, stored))
    .map(([name, data]) => [KEY_PREFIX + name, seal(data)]);
}

/** Android cannot read a value of over 2 MB. */
const LONGEST_VALUE = 1_600_000;
/** Under half of what Android is allowed, since a restore holds each value twice for a moment. */
const MOST_IN_ALL = 8_000_000;

export function fitsInStorage(walker: Walker) {
  if (walker.timeline.zones.length > MOST_ZONES) return false;
  const lengths = storedValuesOf(walker).map(([, text]) => text.length);
  return Math.max(...lengths) <= LONGEST_VALUE && sum(lengths) <= MOST_IN_ALL;
}
