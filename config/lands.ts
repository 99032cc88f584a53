/** The lands of the climb, five ranks to each. */
export const BANDS = ['Meadow', 'Woodland', 'River', 'Canyon', 'Highland', 'Summit'] as const;

/** The whole trail, which is a ring: the Meadow follows the Tundra. */
export const LAND_IDS = [
  ...BANDS,
  'Coast',
  'Vineyards',
  'Lakes',
  'Jungle',
  'Volcano',
  'Tundra',
] as const;
export type LandId = (typeof LAND_IDS)[number];

export const LANDMARK_NUMBERS = [0, 1, 2, 3, 4] as const;
export type LandmarkNumber = (typeof LANDMARK_NUMBERS)[number];
export type EachLandmark<Value> = [Value, Value, Value, Value, Value];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];
