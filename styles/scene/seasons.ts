import { discs, type Drawing, type Mark, type Paint } from './drawing';

export type BySeason<Value> = [spring: Value, summer: Value, autumn: Value, winter: Value];

/** Paints that follow the season. A mark whose paint is null is not there at that time of year. */
export const SEASONAL_PAINTS = {
  // The ground from the horizon in, which most lands paint in their own way.
  far: ['#C6E6DA', '#BFE3D0', '#EBD5B5', '#C5D3EE'],
  middle: ['#B9E6A6', '#BFE493', '#EDC787', '#D3DFF5'],
  hills: ['#D9F5BC', '#E6F2AC', '#F7E2A4', '#DFE8F9'],
  field: ['#AEE49A', '#BCE48E', '#E8C878', '#F8FAFF'],
  trail: ['#FFF6DC', '#FFF6DC', '#FFF6DC', '#D5DDF3'],

  crown: ['#7FCB5B', 'leaf', '#F2953A', null],
  crownLit: ['#BCE574', 'lime', '#FFC94A', null],
  crownShade: ['#4FAE66', 'pine', '#D2602F', null],
  blossom: ['#F9A8D4', 'leaf', '#F2AE3A', null],
  blossomLit: ['#FFD9EE', 'lime', '#FFD966', null],
  bush: ['leaf', 'leaf', '#D9823A', '#6C9F98'],
  bushLit: ['lime', 'lime', '#F5BE4E', 'white'],
  turf: ['#7FCB5B', 'leaf', '#D6AC3E', 'white'],
  turfShade: ['#4FAE66', 'pine', '#A67C35', '#BCCBEA'],
  grass: ['leaf', 'pine', 'wood', '#B3A595'],
  heath: ['#7FAE72', 'heather', '#C4633F', '#9A93BD'],
  flower: ['pink', 'pink', 'gold', null],
  fruit: ['white', 'red', 'red', null],
  grapes: [null, '#B98AD9', 'grape', null],
  pond: ['water', 'water', 'water', '#86C8F2'],
  snow: [null, null, null, 'white'],
} satisfies Record<string, BySeason<Paint | null>>;

export type SeasonalPaint = keyof typeof SEASONAL_PAINTS;

/** A drawing that may change with the season. */
export type Art = Mark<Paint | SeasonalPaint>[];

/** One drawing, and the spots at which it is repeated. */
export type Scatter = [art: Art, spots: string];

const EVERYWHERE =
  '14,52,.9 44,22,.7 128,40,1 160,74,.8 176,20,.7 186,146,1 262,14,.8 306,88,1.1 338,150,.8 384,84,.9 140,128,.7 268,158,.8';

const butterfly: Drawing = [
  ['gold', 'M0 0Q-7 -8 -7 -1Q-6 4 0 0Q4 -9 7 -4Q8 2 0 0Z'],
  ['clay', 'M-.4 -2L.6 2.4', 1.3],
];

/** What a season fills the air with. */
export const AIR = {
  petals: [
    [
      ['#FBA9D6', 'M0 0q1 -5 6 -4q0 5 -6 4z'],
      ['white', 'M11 13q-4 -1 -4 -5q5 0 4 5z'],
    ],
    EVERYWHERE,
  ],
  butterflies: [butterfly, '158,62,.8 312,74,.7 186,148,.8'],
  leaves: [
    [
      ['orange', 'M0 0q0 -7 8 -6q0 7 -8 6z'],
      ['#D2502F', 'M14 17q-6 0 -6 -6q6 0 6 6z'],
    ],
    EVERYWHERE,
  ],
  snow: [[['white', discs('0,0,2 13,15,1.4 -9,22,1.7 20,-9,1.2')]], EVERYWHERE],
  rain: [[['#7FB4DE', 'M0 0l-2 7M14 14l-2 7M-9 20l-2 7M21 -10l-2 7', 1.1]], EVERYWHERE],
  embers: [
    [['flame', discs('0,0,1.3 14,16,.9')]],
    '120,30,1 150,50,1 168,66,.9 300,70,1.2 20,60,1',
  ],
  birds: [[['slate', 'M-7 -2q4 -3 7 2q3 -5 7 -2', 1.4]], '186,22,1 204,12,.8 216,23,.7'],
  geese: [
    [['bark', 'M-5 -3q3 0 5 3q2 -3 5 -3', 1.3]],
    '218,17,1 206,12,.9 194,8,.8 182,5,.8 205,23,.9 192,28,.8',
  ],
} satisfies Record<string, Scatter>;
