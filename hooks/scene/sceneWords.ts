import { t } from '@lingui/core/macro';

import { LAND_WORDS } from '@/config/landWords';
import type { LandId } from '@/config/lands';
import type { Place } from '@/game/trail/places';

/** "Coast". A band is a land too. */
export const landName = (land: LandId) => t(LAND_WORDS[land].name);

/** "Harbour" */
export const landmarkName = ({ land, newest }: Place) => t(LAND_WORDS[land].landmarks[newest][0]);

/** "a fishing harbour" */
export const describeLandmark = ({ land, newest }: Place) =>
  t(LAND_WORDS[land].landmarks[newest][1]);
