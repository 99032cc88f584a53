import { badgesCollection, challengesCollection } from './awards';
import { KEY_PREFIX, type Collection } from './collection';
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
