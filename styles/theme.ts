const SHARED = {
  mint: '#5EFFAE',
  lemon: '#FFF79A',
  pink: '#FF9CF8',
  /** Text on any of the three fills above, and on a band's pill. */
  onFill: '#1C1C1E',
  green: '#19C587',
  gold: '#FFC531',
  flame: '#F4622A',
  paper: '#FFFFFF',
  scrim: 'rgba(8, 8, 14, 0.55)',
};

export const LIGHT = {
  ...SHARED,
  scheme: 'light' as 'light' | 'dark',
  page: '#FFFFFF',
  card: '#F3F4F6',
  raised: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.8)',
  ink: '#1C1C1E',
  quiet: '#50535B',
  success: '#06704A',
  danger: '#B8231B',
  hairline: '#E7E8EC',
  outline: '#868A94',
  track: 'rgba(28, 40, 60, 0.11)',
  mintWash: '#DFFFEE',
  lemonWash: '#FFF9C9',
  pinkWash: '#FFE3FD',
  ringFace: 'rgba(255, 255, 255, 0.5)',
  groove: '#FFFFFF',
  halo: 'rgba(255, 255, 255, 0.6)',
};

export type Theme = typeof LIGHT;

export const DARK: Theme = {
  ...SHARED,
  scheme: 'dark',
  page: '#111217',
  card: '#1E2028',
  raised: '#30333E',
  glass: 'rgba(255, 255, 255, 0.14)',
  ink: '#F5F5F7',
  quiet: '#B9BCC8',
  success: '#5EFFAE',
  danger: '#FF948A',
  hairline: '#2A2C35',
  outline: '#747987',
  track: 'rgba(255, 255, 255, 0.14)',
  mintWash: '#12332A',
  lemonWash: '#44301A',
  pinkWash: '#3D2340',
  ringFace: 'rgba(8, 8, 30, 0.35)',
  groove: 'rgba(255, 255, 255, 0.16)',
  halo: 'rgba(255, 255, 255, 0.16)',
};

export const GUTTER = 20;
export const TOUCH = 44;
export const RADIUS = { button: 15, card: 20, round: 999 };
export const SHADOW = '0 2px 6px rgba(0, 0, 0, 0.14)';
