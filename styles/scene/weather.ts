import type { SkyPhase } from '@/types/time';
import { indices } from '@/utils/numbers';

import { discs, sparkles, spotsOf, type Drawing } from './drawing';

export const clouds = (list: string) =>
  spotsOf(list)
    .map(
      ([x, y, s]) =>
        `M${x} ${y}a${2 * s} ${2 * s} 0 0 1 ${s} ${-3.8 * s}a${3 * s} ${3 * s} 0 0 1 ${5.8 * s} ${-s}` +
        `a${2.4 * s} ${2.4 * s} 0 0 1 ${2.2 * s} ${4.8 * s}z`,
    )
    .join('');

/** Things in the sky, from those that it shows through most to those that hide it. */
export type Weather = Partial<Record<'halo' | 'cloud' | 'solid', Drawing>>;

export const sunAt = (x: number, y: number, r: number): Weather => ({
  halo: [1.7, 1.35].map((reach) => ['glow', discs(`${x},${y},${r * reach}`)]),
  solid: [['gold', discs(`${x},${y},${r}`)]],
});

const cloudy = (list: string, solid?: Drawing): Weather => ({
  cloud: [['white', clouds(list)]],
  solid,
});

const BIRDS: Drawing = [['#B0776E', 'M18 30q6 -6 11 0q5 -6 11 0M42 52q5 -5 9 0q4 -5 9 0', 1.8]];

export const SKY_SIDE = { width: 80, height: 230 };

/** The sky to the left and to the right of Home's ring. */
export const SKY_SIDES: Record<SkyPhase, [Weather, Weather]> = {
  dawn: [cloudy('22,60,4.6 14,214,3.2'), cloudy('26,196,4', [['white', sparkles('40,34,6')]])],
  day: [{ ...cloudy('14,210,4'), ...sunAt(42, 36, 19) }, cloudy('18,48,5 34,204,3.2')],
  dusk: [cloudy('20,46,4.6'), cloudy('28,206,3.6', BIRDS)],
  night: [
    {
      halo: [['white', discs('42,36,32')]],
      solid: [
        [
          '#FFF79A',
          'M39 17A19 19 0 1 0 61 40A15 15 0 0 1 39 17Z' +
            discs('14,104,1 44,150,.8 18,196,1.2 62,222,.8'),
        ],
      ],
    },
    {
      solid: [
        [
          'white',
          discs('12,14,1 66,20,1 34,112,.8 68,200,1.2 16,224,.8') + sparkles('60,72,5 62,156,3.6'),
        ],
      ],
    },
  ],
};

/** So many stars, scattered across the land's width and down to `depth`, which is best a prime. */
export const farStars = (count: number, depth: number) =>
  discs(
    indices(count)
      .map((star) => [
        (star * star * 37 + star * 91) % 397,
        (star * 263) % depth,
        0.6 + (star % 3) * 0.25,
      ])
      .join(' '),
  );

/** Where finished constellations stand, as "left,top,width,height": over the land, and beside the ring. */
export const FINISHED_STAR_ROOMS = {
  overLand: '98,0,80,50 2,0,76,42',
  right: '14,164,62,60 22,84,56,64 4,0,70,62',
  left: '4,164,62,60 2,84,56,64',
};

export const FAINT_STARLIGHT = { light: '#4B3F9E', dark: '#FFF3C8' };

/** How far across the land the sun rises and sets. */
export const LOW_SUN: Partial<Record<SkyPhase, number>> = { dawn: 34, dusk: 140 };

/** The clouds that part in the finale. */
export const CLOUD_BANKS: Record<'left' | 'right', Drawing> = {
  left: [
    ['#7E3558', clouds('30,84,10 -50,130,13')],
    ['#A84A60', clouds('70,150,15')],
  ],
  right: [
    ['#7E3558', clouds('236,72,9')],
    ['#D06A64', clouds('190,164,13 310,136,12')],
  ],
};

/** What the clouds hid, around the constellation. */
export const OPEN_SKY: Weather = {
  halo: [
    ['heather', discs('200,95,92')],
    ['heather', discs('200,95,68')],
  ],
  solid: [
    ['glow', sparkles('44,46,9 84,140,6 338,36,7 362,132,10')],
    ['white', sparkles('96,24,4 22,112,4 66,92,3 312,96,4 382,70,3 310,164,3')],
  ],
};
