import type { SkyPhase } from '@/types/time';

import type { Theme } from './theme';

/** A sky from the top down, and the ground that it ends in. */
export interface Backdrop {
  sky: readonly [string, string, ...string[]];
  ground: string;
}

export const NIGHT = { sky: ['#0D0E2B', '#221C55', '#43328A'], ground: '#1B1C3C' } as const;

export interface SkyView {
  phase: SkyPhase;
  scheme: Theme['scheme'];
  /** How many constellations the walker has finished. */
  finished: number;
}

export interface Hour {
  /** Overhead, behind the figures and at the horizon. */
  sky: readonly [string, string, string];
  /** The colour of the light that falls on the land. */
  light: string;
}

export const HOURS: Record<Theme['scheme'], Record<SkyPhase, Hour>> = {
  light: {
    dawn: { sky: ['#D5D6FB', '#FFE4E6', '#FFF1D2'], light: '#FFF7F6' },
    day: { sky: ['#9FD0FF', '#CBE5FF', '#F0F8FF'], light: '#FFFFFF' },
    dusk: { sky: ['#FFBFAE', '#FFDDC6', '#FFF0D6'], light: '#FFF1E6' },
    night: { sky: ['#9A8CE0', '#CBC3F5', '#E4DCFA'], light: '#DAD8FF' },
  },
  dark: {
    dawn: { sky: ['#171A47', '#4A2C63', '#E08A96'], light: '#6468AC' },
    day: { sky: ['#0E2747', '#17426F', '#4F9AD0'], light: '#54789C' },
    dusk: { sky: ['#211542', '#60284A', '#F08C50'], light: '#80588C' },
    night: { sky: [NIGHT.sky[0], NIGHT.sky[1], '#6150BC'], light: '#3A42A0' },
  },
};
