import type { Walker } from '@/types/walker';
import { sum } from '@/utils/numbers';

import { badgesCollection, challengesCollection } from './awards';
import { KEY_PREFIX, seal, type Collection } from './collection';
import { daysCollection } from './days';
import { duelsCollection } from './duels';
import { profileCollection } from './profile';
import { progressCollection } from './progress';
import { todayCollection } from './today';

export const COLLECTIONS: readonly Collection[] = [
  profileCollection,
  progressCollection,
  daysCollection,
  todayCollection,
  challengesCollection,
  badgesCollection,
  duelsCollection,
];

export const keyOf = (collection: Collection) => KEY_PREFIX + collection.name;

export const storedValuesOf = (walker: Walker) =>
  COLLECTIONS.map((collection): [string, string] => [
    keyOf(collection),
    seal(collection.encode(walker)),
  ]);

/** The journal can hold every value at once, and Android cannot read one of over 2 MB. */
const MOST_CHARACTERS = 1_600_000;

export const fitsInStorage = (walker: Walker) =>
  sum(storedValuesOf(walker).map(([, text]) => text.length)) <= MOST_CHARACTERS;
