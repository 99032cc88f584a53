import type { EachLandmark } from '@/config/lands';

import type { Drawing, Paint } from './drawing';
import type { Art, BySeason, Scatter, SeasonalPaint } from './seasons';

/** Every land is drawn in a box of this size. */
export const LAND_BOX = { width: 400, height: 200 };

/** About 120 wide and at most 95 tall. */
export interface Landmark {
  /** All that is seen once it has been passed, so it has few marks. */
  form: Art;
  /** Drawn over the form while it is the newest. */
  detail: Art;
  /** Where snow lies on it. */
  snow?: string;
}

export interface Land {
  /** Stretches to the width of the screen. */
  terrain: Art;
  plants: Scatter[];
  paints: Partial<Record<SeasonalPaint, BySeason<Paint | null>>>;
  air: BySeason<Scatter>;
  footprints: Paint;
  /** The nearest strip, which runs on under whatever stands below the scene. */
  ground: { light: BySeason<`#${string}`>; dark: `#${string}` };
  /** Its light in the dark theme, away from Home. Text can be read over any of its terrain. */
  dimLight: `#${string}`;
  landmarks: EachLandmark<Landmark>;
  /** The newest landmark's spot, and then where each stands once passed. */
  landmarkSpots: string;
  /** Faces right, within `ANIMAL_BOX`. */
  animal: Drawing;
}

export const ANIMAL_BOX = { left: -26, top: -46, width: 52, height: 48 };

// The nearer layers meet both edges at the same heights, so that one land runs on into the next.
export const HILLS = 'M0 104Q50 88 120 102T260 102T400 104V200H0Z';
export const FIELD = 'M0 138Q70 122 170 138T400 138V200H0Z';
export const GROUND = 'M0 192Q90 200 200 193T400 192V204H0Z';

export const SNOWY_GROUND = '#EAEFFC';
