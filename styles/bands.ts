import type { Band } from '@/config/ranks';
import { mixColours } from '@/utils/colours';

type Gradient = [string, string];

export interface BandStyle {
  /** The stones' hue in full light and in shadow, their saturation and their least lightness. */
  stone: { lit: number; shaded: number; saturation: number; darkest?: number };
  pill: Gradient;
  bar: Gradient;
  sky: { light: Gradient; dark: Gradient };
  land: { far: string; near: string; ground: string; detail: string };
}

export const BAND_STYLES: Record<Band, BandStyle> = {
  Meadow: {
    stone: { lit: 72, shaded: 104, saturation: 62 },
    pill: ['#E2F7A8', '#9BD65A'],
    bar: ['#B4E35C', '#4FA62E'],
    sky: { light: ['#CDEFA0', '#FBFFEF'], dark: ['#27431C', '#141C18'] },
    land: { far: '#D3EDA8', near: '#B4E07E', ground: '#E3F5C2', detail: '#FFFFFF' },
  },
  Woodland: {
    stone: { lit: 156, shaded: 172, saturation: 68 },
    pill: ['#B5F7E2', '#4FDBB6'],
    bar: ['#4FE3B8', '#0E9C7E'],
    sky: { light: ['#9CE9D0', '#F3FFFA'], dark: ['#10473C', '#101C1D'] },
    land: { far: '#B2E5D2', near: '#86D4B6', ground: '#CFF2E2', detail: '#3FA587' },
  },
  River: {
    stone: { lit: 200, shaded: 212, saturation: 76 },
    pill: ['#B4DDFA', '#5FB0EA'],
    bar: ['#6FC0F7', '#1F86DB'],
    sky: { light: ['#93D0FA', '#F3FAFF'], dark: ['#123F6B', '#101825'] },
    land: { far: '#B7DAF0', near: '#A3DBCB', ground: '#D9F0EC', detail: '#62B6F0' },
  },
  Canyon: {
    stone: { lit: 36, shaded: 8, saturation: 84 },
    pill: ['#FFDDB0', '#F9A061'],
    bar: ['#FFB454', '#E8622A'],
    sky: { light: ['#FFC796', '#FFF8EC'], dark: ['#642E16', '#1F1515'] },
    land: { far: '#F3BD96', near: '#F6CF9A', ground: '#FDE8C8', detail: '#6FA874' },
  },
  Highland: {
    stone: { lit: 290, shaded: 262, saturation: 62 },
    pill: ['#EBD2FF', '#BD97F2'],
    bar: ['#CF94F5', '#8350DB'],
    sky: { light: ['#D4BBFA', '#FCF7FF'], dark: ['#402878', '#171426'] },
    land: { far: '#D0C0EE', near: '#B9A0E4', ground: '#E9DDF9', detail: '#F9B6F2' },
  },
  Summit: {
    stone: { lit: 352, shaded: 330, saturation: 80 },
    pill: ['#FFD6E0', '#FB92B2'],
    bar: ['#FF8FAC', '#E02F72'],
    sky: { light: ['#FFBFD0', '#FFF7EE'], dark: ['#641D45', '#191428'] },
    land: { far: '#B9BFE4', near: '#DCE2F6', ground: '#F1F4FD', detail: '#FFFFFF' },
  },
};

export const LOCKED_STONE: BandStyle['stone'] = {
  lit: 220,
  shaded: 220,
  saturation: 4,
  darkest: 46,
};

export const SETTINGS = {
  silver: { body: '#DDE3EC', edge: '#8792A5' },
  gold: { body: '#FFD24A', edge: '#C98708' },
  locked: { body: '#D3D5D9', edge: '#92959C' },
};

export const GLINT = '#FFFFFF';
export const SHADE = '#0C0D1C';

export function landColours(band: Band, scheme: 'light' | 'dark'): BandStyle['land'] {
  const { land, sky, bar } = BAND_STYLES[band];
  if (scheme === 'light') return land;
  const [dusk, night] = sky.dark;
  return {
    far: mixColours(dusk, night, 0.15),
    near: mixColours(dusk, bar[1], 0.25),
    ground: mixColours(dusk, night, 0.55),
    detail: mixColours(land.detail, dusk, 0.35),
  };
}
