import type { Season } from '@/config/lands';

import { discs, type Drawing } from './scene/drawing';
import type { Backdrop } from './skies';
import { OUTLINES, type Point } from './stoneCuts';
import type { Theme } from './theme';

type Colour = `#${string}`;

/** A stone's edge, its facets from shadow to full light, and its table. */
export type Shades = readonly [Colour, Colour, Colour, Colour, Colour];

export interface SeasonLook {
  sky: Record<Theme['scheme'], Backdrop['sky']>;
  outline: Point[];
  /** The stone of a day that met its goal, and of any other day with steps. */
  met: Shades;
  walked: Shades;
  /** What lies beside the month's trail. */
  scatter: Drawing;
  /** Its days on the year's wheel. */
  spoke: Colour;
}

export const SEASON_LOOKS: Record<Season, SeasonLook> = {
  spring: {
    sky: { light: ['#FFC4E0', '#FFDAE9', '#FFF8EA'], dark: ['#34143C', '#48204C', '#34405C'] },
    outline: OUTLINES.Meadow,
    met: ['#96205F', '#CC3585', '#EE5CA6', '#FF8FC6', '#FFC4E1'],
    walked: ['#8A5FB5', '#B08AD9', '#C8A8EA', '#DEC8F7', '#F2E8FF'],
    scatter: [
      ['white', discs('0,-5,3.6 4.8,-1.5,3.6 3,4,3.6 -3,4,3.6 -4.8,-1.5,3.6')],
      ['gold', discs('0,0,2.6')],
    ],
    spoke: '#FF9CF8',
  },
  summer: {
    sky: { light: ['#9AD5FF', '#C2E8FF', '#EAFAFF'], dark: ['#0B2440', '#0F3A55', '#1A4A54'] },
    outline: OUTLINES.River,
    met: ['#08603F', '#0E9160', '#1FBC7E', '#55E0A2', '#ADF7D2'],
    walked: ['#2F86A3', '#56B2CC', '#7FCDE0', '#AAE3EF', '#DDF7FB'],
    scatter: [
      ['gold', discs('-4.5,-3,4.5 4.5,-3,4.5')],
      ['flame', discs('-3.5,3.5,3 3.5,3.5,3')],
      ['bark', 'M0 -5V5', 1.6],
    ],
    spoke: '#5EFFAE',
  },
  autumn: {
    sky: { light: ['#FFC896', '#FFE0BE', '#FFF3DC'], dark: ['#2C1424', '#4A1F28', '#65322A'] },
    outline: OUTLINES.Meadow,
    met: ['#8F2C10', '#C9481A', '#EE7028', '#FF9C4A', '#FFCD94'],
    walked: ['#85573C', '#B5825C', '#D1A47C', '#E6C49F', '#F8E7D0'],
    scatter: [
      ['clay', 'M-7 6Q-8 -7 8 -7Q8 7 -7 6Z'],
      ['rust', 'M-9 8L3 -3', 1.2],
    ],
    spoke: '#FFA45C',
  },
  winter: {
    sky: { light: ['#B9C8FA', '#D6E2FF', '#F3EEFF'], dark: ['#0F1538', '#1B2658', '#303A74'] },
    outline: OUTLINES.Woodland,
    met: ['#173F96', '#2562CC', '#3F8BEE', '#74B5FF', '#C0E0FF'],
    walked: ['#7672B8', '#9E9BDB', '#BAB8EC', '#D6D5F8', '#F3F2FF'],
    scatter: [['#FFFFFFB3', 'M0 -8V8M-7 -4L7 4M7 -4L-7 4', 1.8]],
    spoke: '#9FD0FF',
  },
};

export const BEST_DAY: Shades = ['#A86A00', '#E8A006', '#FFC531', '#FFDF66', '#FFF5B8'];

export const MONTH_TRAIL = {
  light: { bed: '#FFFFFFD9', verge: '#FFFFFF66', pebble: '#B4B0BE', halo: '#FFE27A80' },
  dark: { bed: '#FFFFFF1F', verge: '#FFFFFF0D', pebble: '#8F8BA6', halo: '#FFE27A38' },
} as const;

export const WHEEL_RIM = '#FFFFFF30';
