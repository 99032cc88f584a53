import { LANDMARK_NUMBERS, LAND_IDS, type LandId, type LandmarkNumber } from '@/config/lands';
import { TOP_LEVEL, XP_PER_STAR } from '@/config/ranks';

import { nextPrizeAt } from '../climb/comingBack';
import { levelAt, starsAt, xpOfStar } from '../climb/levels';

/** A point on the trail. There is one object for each, so places can be compared with `===`. */
export interface Place {
  land: LandId;
  newest: LandmarkNumber;
  passed: LandmarkNumber[];
}

export interface Waymark {
  /** The XP in all that reaches it. */
  xp: number;
  place: Place;
}

export const XP_PER_WAYMARK = XP_PER_STAR / LANDMARK_NUMBERS.length;

const walkThrough = (land: LandId, order: readonly LandmarkNumber[]): Place[] =>
  order.map((newest, index) => ({ land, newest, passed: order.slice(0, index) }));

/** Its first thirty places are those of the ranks. */
const RING = LAND_IDS.flatMap((land) => walkThrough(land, LANDMARK_NUMBERS));

/** The stage to the first star leads down from the top rank's landmark, past the other four. */
const DESCENT = walkThrough('Summit', [...LANDMARK_NUMBERS].reverse());

function onRing(index: number) {
  const place = RING[index % RING.length];
  if (!place) throw new RangeError(`There is no place ${index}`);
  return place;
}

export const placeOfLevel = (level: number) => onRing(level - 1);

export function placeAt(xp: number): Place {
  const waymarks = Math.floor((xp - xpOfStar(0)) / XP_PER_WAYMARK);
  if (waymarks <= 0) return placeOfLevel(levelAt(xp));
  return DESCENT[waymarks] ?? onRing(TOP_LEVEL + waymarks - DESCENT.length);
}

/** The land that a walker with so many stars is crossing. */
export const landOfStage = (stars: number) => placeAt(xpOfStar(stars)).land;

/** The five waymarks of that stage. The first is where it starts. */
export const waymarksOfStage = (stars: number): Waymark[] =>
  LANDMARK_NUMBERS.map((number) => {
    const xp = xpOfStar(stars) + number * XP_PER_WAYMARK;
    return { xp, place: placeAt(xp) };
  });

/** How many of its stage's waymarks an XP has reached. None on the climb. */
export const waymarksReachedAt = (xp: number) =>
  waymarksOfStage(starsAt(xp)).filter((waymark) => waymark.xp <= xp).length;

/** Undefined where a rank or a star comes first. */
export const nextWaymarkAt = (xp: number) =>
  levelAt(xp) === TOP_LEVEL
    ? waymarksOfStage(starsAt(xp)).find((waymark) => waymark.xp > xp)
    : undefined;

/** The XP in all of whichever comes next: a rank, a waymark or a star. */
export const nextStopAt = (xp: number) => nextWaymarkAt(xp)?.xp ?? nextPrizeAt(xp);
