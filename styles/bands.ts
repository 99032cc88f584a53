import type { Band } from '@/config/ranks';

type Gradient = [string, string];

export interface BandStyle {
  /** The stones' hue in full light and in shadow, their saturation and their least lightness. */
  stone: { lit: number; shaded: number; saturation: number; darkest?: number };
  pill: Gradient;
  bar: Gradient;
  sky: { light: Gradient; dark: Gradient };
}

export const BAND_STYLES: Record<Band, BandStyle> = {
  Meadow: {
    stone: { lit: 72, shaded: 104, saturation: 62 },
    pill: ['#E2F7A8', '#9BD65A'],
    bar: ['#B4E35C', '#4FA62E'],
    sky: { light: ['#CDEFA0', '#FBFFEF'], dark: ['#1E5634', '#10211F'] },
  },
  Woodland: {
    stone: { lit: 156, shaded: 172, saturation: 68 },
    pill: ['#B5F7E2', '#4FDBB6'],
    bar: ['#4FE3B8', '#0E9C7E'],
    sky: { light: ['#9CE9D0', '#F3FFFA'], dark: ['#10473C', '#101C1D'] },
  },
  River: {
    stone: { lit: 200, shaded: 212, saturation: 76 },
    pill: ['#B4DDFA', '#5FB0EA'],
    bar: ['#6FC0F7', '#1F86DB'],
    sky: { light: ['#93D0FA', '#F3FAFF'], dark: ['#123F6B', '#101825'] },
  },
  Canyon: {
    stone: { lit: 36, shaded: 8, saturation: 84 },
    pill: ['#FFDDB0', '#F9A061'],
    bar: ['#FFB454', '#E8622A'],
    sky: { light: ['#FFC796', '#FFF8EC'], dark: ['#7E2E22', '#26141F'] },
  },
  Highland: {
    stone: { lit: 290, shaded: 262, saturation: 62 },
    pill: ['#EBD2FF', '#BD97F2'],
    bar: ['#CF94F5', '#8350DB'],
    sky: { light: ['#D4BBFA', '#FCF7FF'], dark: ['#402878', '#171426'] },
  },
  Summit: {
    stone: { lit: 352, shaded: 330, saturation: 80 },
    pill: ['#FFD6E0', '#FB92B2'],
    bar: ['#FF8FAC', '#E02F72'],
    sky: { light: ['#FFBFD0', '#FFF7EE'], dark: ['#641D45', '#191428'] },
  },
};

/** The XP bar past the top level. */
export const STAR_BAR: Gradient = ['#FFF0A0', '#FFB818'];

export const WAYMARK_PASSED = { backgroundColor: '#8A5600', borderColor: '#FFD24A' };

/** The silhouette of a landmark that is still to come. */
export const WAYMARK_AHEAD = { light: '#8C9BB8', dark: '#121A33' } as const;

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
} as const;

export const GLINT = '#FFFFFF';
export const SHADE = '#0C0D1C';
