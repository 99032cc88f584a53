import { type LandId, type Season } from '@/config/lands';
import { mixColours } from '@/utils/colours';

import { CANYON } from './canyon';
import { COAST } from './coast';
import { HIGHLAND } from './highland';
import { JUNGLE } from './jungle';
import { LAKES } from './lakes';
import { MEADOW } from './meadow';
import { RIVER } from './river';
import { SUMMIT } from './summit';
import { TUNDRA } from './tundra';
import { VINEYARDS } from './vineyards';
import { VOLCANO } from './volcano';
import { WOODLAND } from './woodland';
import { NIGHT } from '../../skies';
import type { Theme } from '../../theme';
import type { Land } from '../land';
import type { BySeason } from '../seasons';

// A module is evaluated on first use, so these functions spare a launch the eleven lands not in view.
const LANDS: Record<LandId, () => Land> = {
  Meadow: () => MEADOW,
  Woodland: () => WOODLAND,
  River: () => RIVER,
  Canyon: () => CANYON,
  Highland: () => HIGHLAND,
  Summit: () => SUMMIT,
  Coast: () => COAST,
  Vineyards: () => VINEYARDS,
  Lakes: () => LAKES,
  Jungle: () => JUNGLE,
  Volcano: () => VOLCANO,
  Tundra: () => TUNDRA,
};

export const artOf = (land: LandId) => LANDS[land]();

export const inSeason = <Value>(
  [spring, summer, autumn, winter]: BySeason<Value>,
  season: Season,
) => ({ spring, summer, autumn, winter })[season];

/** The nearest strip of a land, which runs on under whatever stands below the scene. */
export function groundOf(land: LandId, season: Season, scheme: Theme['scheme']) {
  const { light, dark } = artOf(land).ground;
  if (scheme === 'light') return inSeason(light, season);
  return inSeason([dark, dark, mixColours(dark, '#26172E', 0.7), NIGHT.ground], season);
}

export const SNOW_LIGHT = '#586294';

/** A green light would turn autumn to mud and snow to moss, so those seasons bring their own. */
export const dimLightOf = ({ dimLight }: Land, season: Season) =>
  inSeason([dimLight, dimLight, mixColours(dimLight, '#845A94', 0.8), SNOW_LIGHT], season);
