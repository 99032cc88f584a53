import { discs, sparkles, type Drawing } from './scene/drawing';

export const STARLIGHT = '#FFE9A0';
export const SKY_GLOW = '#D6CCFF0F';

/** A constellation's colours on a dark sky and on a light one. */
export const STAR_COLOURS = {
  dark: { star: STARLIGHT, edge: 'none', halo: '#FFE9A026', link: '#FFE9A0B3', unlit: '#B4B0DE' },
  light: { star: '#FFC531', edge: '#7A4E00', halo: '#FFFFFFB3', link: '#7A4E00', unlit: '#4A4F7A' },
};

export type SkyTone = keyof typeof STAR_COLOURS;

/** A star as it is lit, in a square of 100 around the origin. */
export const NEW_STAR: Drawing = [
  ['#FFE9A01F', discs('0,0,19')],
  ['#FFE9A033', discs('0,0,12')],
  [STARLIGHT, sparkles('0,0,24') + discs('0,0,4')],
  ['white', sparkles('0,0,13')],
];
