import ROWS from '@/config/constellations.json';
import { translateData } from '@/utils/translated';

export interface Constellation {
  /** Its place in the order of lighting, from 1. */
  number: number;
  name: string;
  depicts: string;
  /** How many stars it has. */
  size: number;
  /** How many the ones before it have. */
  starsBefore: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Star extends Point {
  /** From 0, the brightest, to 6. */
  magnitude: number;
  name: string | null;
}

/** A constellation as seen from the ground, with its stars in the order that they are lit. */
export interface Chart {
  stars: Star[];
  /** Pairs of places in `stars`, the earlier first. */
  links: [number, number][];
}

let starsSoFar = 0;
export const CONSTELLATIONS: readonly Constellation[] = ROWS.map(
  ({ name, depicts, size }, index) => {
    starsSoFar += size;
    return {
      number: index + 1,
      get name() {
        return translateData(name);
      },
      get depicts() {
        return translateData(`figure.${depicts}`);
      },
      size,
      starsBefore: starsSoFar - size,
    };
  },
);

export const STARS_IN_THE_SKY = starsSoFar;

function entryOf<Entry>(table: readonly Entry[], number: number): Entry {
  const entry = table[number - 1];
  if (!entry) throw new RangeError(`There is no constellation ${number}`);
  return entry;
}

export const constellationOf = (number: number) => entryOf(CONSTELLATIONS, number);

/** The walker's count of stars as this one is finished. */
export const lastStarOf = ({ starsBefore, size }: Constellation) => starsBefore + size;

const fieldsOf = (text: string) => text.split(';').map((entry) => entry.split(','));

export function chartOf({ number }: Constellation): Chart {
  const { stars, links } = entryOf(ROWS, number);
  return {
    stars: fieldsOf(stars).map(([x, y, magnitude, name = null]) => ({
      x: Number(x),
      y: Number(y),
      magnitude: Number(magnitude),
      get name() {
        return name && translateData(name);
      },
    })),
    links: fieldsOf(links).map(([from, to]) => [Number(from), Number(to)]),
  };
}
