import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { badgesCollection, challengesCollection } from './awards';
import { KEY_PREFIX, type Collection } from './collection';
import { encodePastDays } from './days';
import { diaryCollection } from './diary';
import { duelsCollection } from './duels';
import { seal } from './envelope';
import { gapsCollection } from './gaps';
import { profileCollection } from './profile';
import { progressCollection } from './progress';
import { todayCollection } from './today';

/** All but the closed days, which take several values. */
export const COLLECTIONS: readonly Collection[] = [
  profileCollection,
  progressCollection,
  todayCollection,
  gapsCollection,
  diaryCollection,
  challengesCollection,
  badgesCollection,
  duelsCollection,
];

/** By key, the text of each value that holds a part which differs from what is `stored`. */
export function storedValuesOf(walker: Walker, stored: Partial<Walker> = {}): [string, string][] {
  const changed = COLLECTIONS.filter(({ holds }) =>
    holds.some((part) => walker[part] !== stored[part]),
  );
  return changed
    .map(({ name, encode }): [string, unknown] => [name, encode(walker)])
    .concat(
      walker.pastDays === stored.pastDays ? [] : encodePastDays(walker.pastDays, stored.pastDays),
    )
    .map(([name, data]) => [KEY_PREFIX + name, seal(data)]);
}

/** Android cannot read a value of over 2 MB. */
const LONGEST_VALUE = 1_600_000;
/** Under half of what Android is allowed, since a restore holds each value twice for a moment. */
const MOST_IN_ALL = 8_000_000;

export function fitsInStorage(walker: Walker) {
  const lengths = storedValuesOf(walker).map(([, text]) => text.length);
  return Math.max(...lengths) <= LONGEST_VALUE && sum(lengths) <= MOST_IN_ALL;
}
