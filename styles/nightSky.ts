export const STARLIGHT = '#FFE9A0';
export const SKY_GLOW = 'rgba(214, 204, 255, 0.06)';

/** A constellation's colours on a dark sky and on a light one. */
export const STAR_COLOURS = {
  dark: { star: STARLIGHT, edge: 'none', halo: '#FFE9A026', link: '#FFE9A0B3', unlit: '#B4B0DE' },
  light: { star: '#FFC531', edge: '#7A4E00', halo: '#FFFFFFB3', link: '#7A4E00', unlit: '#4A4F7A' },
};

export type SkyTone = keyof typeof STAR_COLOURS;
