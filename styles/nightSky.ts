/** The sky of the atlas and of a constellation's celebration. It is night in both themes. */
export const NIGHT = {
  sky: ['#0E0E2C', '#1F1B4D', '#3A2F78'],
  starlight: '#FFE9A0',
  hills: '#3A3E70',
  ground: '#1B1B3A',
} as const;

/** A constellation's colours on a dark sky and on a light one. */
export const STAR_COLOURS = {
  dark: {
    star: NIGHT.starlight,
    edge: 'none',
    halo: '#FFE9A026',
    link: '#FFE9A0B3',
    unlit: '#B4B0DE',
  },
  light: { star: '#FFC531', edge: '#7A4E00', halo: '#FFFFFFB3', link: '#7A4E00', unlit: '#4A4F7A' },
};

export type SkyTone = keyof typeof STAR_COLOURS;
