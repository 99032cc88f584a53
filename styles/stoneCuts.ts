import type { Band } from '@/config/ranks';
import { indices } from '@/utils/numbers';

export type Point = [number, number];

/** Corners on a circle, clockwise from the top. */
export const around = (count: number, radiusOf: (index: number) => number = () => 1): Point[] =>
  indices(count).map((index) => {
    const angle = (index / count) * 2 * Math.PI;
    return [Math.sin(angle) * radiusOf(index), -Math.cos(angle) * radiusOf(index)];
  });

/** A symmetric outline from its right half, given top to bottom. */
const mirrored = (...half: Point[]): Point[] => [
  ...half,
  ...half
    .filter(([x]) => x > 0)
    .reverse()
    .map(([x, y]): Point => [-x, y]),
];

export const OUTLINES: Record<Band, Point[]> = {
  Meadow: around(5, () => 1.04),
  Woodland: mirrored([0, -1.04], [0.8, -0.5], [0.8, 0.5], [0, 1.04]),
  River: around(7),
  Canyon: mirrored([0.64, -0.76], [1, -0.4], [1, 0.4], [0.64, 0.76]),
  Highland: mirrored([0.2, -1], [1.02, 0.42], [0.8, 0.8]),
  Summit: mirrored([0.56, -0.8], [1.04, -0.24], [0.55, 0.43], [0, 1.04]),
};

export interface Finish {
  radius: number;
  /** The sizes of the rings of facets, from the outline in to the table. */
  rings: number[];
  /** Triangular facets in place of plain steps. */
  brilliant: boolean;
  table: 'flat' | 'rose' | 'star';
  setting: 'silver' | 'gold' | null;
  glints: number;
}

/** The five stones of a band, each finer than the last. */
export const FINISHES: [Finish, ...Finish[]] = [
  { radius: 39, rings: [0.56], brilliant: false, table: 'flat', setting: null, glints: 0 },
  { radius: 44, rings: [0.7], brilliant: true, table: 'rose', setting: null, glints: 0 },
  { radius: 46, rings: [0.72], brilliant: true, table: 'star', setting: null, glints: 1 },
  { radius: 39, rings: [0.8, 0.66], brilliant: true, table: 'flat', setting: 'silver', glints: 2 },
  { radius: 37, rings: [0.84, 0.76], brilliant: true, table: 'star', setting: 'gold', glints: 3 },
];

export const CROWNING_FINISH: Finish = {
  radius: 30,
  rings: [0.84, 0.76],
  brilliant: true,
  table: 'star',
  setting: 'gold',
  glints: 3,
};

/** Under others in a cairn, every stone is of one size and has a single ring of facets. */
export const PILED_CUT: Partial<Finish> = { radius: 44, rings: [0.68], glints: 0 };
