import type { Band } from '@/config/ranks';

import { discs, type Drawing } from './drawing';

/** Values at even steps through an animation. */
type Keyframes = [number, number, ...number[]];

export interface BandMotion {
  /** How its stones arrive. Distances are in stone widths, and turns in degrees. */
  entrance: Partial<Record<'x' | 'y' | 'turn' | 'scale', Keyframes>>;
  /** What fills the air, its way across in points and down in heights, its sway and its turn. */
  drift: { drawing: Drawing; x: number; y: number; sway: number; turn: number };
}

export const BAND_MOTIONS: Record<Band, BandMotion> = {
  // Opens like a flower, and butterflies rise.
  Meadow: {
    entrance: { scale: [0.2, 1.2, 0.94, 1], turn: [-140, 10, 0, 0] },
    drift: {
      drawing: [
        ['gold', discs('-5,-3,5 5,-3,5')],
        ['pink', discs('-4,4,3.5 4,4,3.5')],
        ['bark', 'M0 -5V6', 1.8],
      ],
      x: 60,
      y: -0.6,
      sway: 22,
      turn: 30,
    },
  },
  // Drops like an acorn, and leaves follow.
  Woodland: {
    entrance: { y: [-1.2, -0.7, 0, -0.22, -0.24, 0, -0.07, 0], turn: [24, -8, 0] },
    drift: {
      drawing: [
        ['leaf', 'M-9 8Q-10 -9 10 -9Q10 9 -9 8Z'],
        ['spruce', 'M-10 10L5 -4', 1.2],
      ],
      x: -40,
      y: 0.75,
      sway: 34,
      turn: 260,
    },
  },
  // Skims in over the water, and bubbles rise.
  River: {
    entrance: { x: [-1.6, 0], y: [-0.5, 0.1, -0.34, 0.06, -0.14, 0], turn: [-360, 0] },
    drift: {
      drawing: [
        ['water', discs('0,0,9'), 1.6],
        ['white', 'M-5 -1Q-5 -5 -1 -5', 2],
      ],
      x: 0,
      y: -0.8,
      sway: 9,
      turn: 0,
    },
  },
  // Rolls in like a tumbleweed, among real ones.
  Canyon: {
    entrance: { x: [1.8, 0.7, -0.14, 0], turn: [420, 160, -30, 0] },
    drift: {
      drawing: [['wood', discs('0,0,9 -2,1,5,8 1,-1,8,4'), 1.2]],
      x: -380,
      y: 0.15,
      sway: 0,
      turn: -720,
    },
  },
  // Is lifted by a gust, and the wind blows on.
  Highland: {
    entrance: { x: [-1.3, -0.2, 0.3, 0.08, 0], y: [0.8, 0.3, -0.14, -0.22, 0], turn: [-50, 20, 0] },
    drift: {
      drawing: [['heather', 'M-11 -2H5a3.5 3.5 0 1 0 -3 -5M-8 3H7a3 3 0 1 1 -2.5 4.5', 1.6]],
      x: 420,
      y: -0.25,
      sway: 0,
      turn: 0,
    },
  },
  // Freezes out of the air, and snow falls.
  Summit: {
    entrance: { scale: [2.2, 1.2, 0.92, 1], turn: [60, 0, 0] },
    drift: {
      drawing: [
        ['shallows', 'M0 -9V9M-8 -4.5L8 4.5M8 -4.5L-8 4.5', 2],
        ['white', discs('0,0,3')],
      ],
      x: 30,
      y: 0.65,
      sway: 14,
      turn: 120,
    },
  },
};
