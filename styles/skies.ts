/** A sky from the top down, and the ground that it ends in. */
export interface Backdrop {
  sky: readonly [string, string, ...string[]];
  ground: string;
}

export const NIGHT: Backdrop = { sky: ['#0D0E2B', '#221C55', '#43328A'], ground: '#1B1C3C' };
