import { discs } from './drawing';
import type { Art } from './seasons';

export const fir: Art = [
  ['#3FA27E', 'M0 -40L9 -24H5L13 -12H8L16 -2H2V2H-2V-2H-16L-8 -12H-13L-5 -24H-9Z'],
  ['#2F8A6C', 'M0 -40L9 -24H5L13 -12H8L16 -2H2V2H0Z'],
  [
    'snow',
    'M0 -41L7 -28L2 -30L-1 -27L-7 -28ZM-6 -22H6L10 -16L3 -18L-2 -15L-10 -16ZM-9 -10H9L13 -5L4 -7L-3 -5L-13 -5Z',
  ],
];

export const reeds: Art = [
  ['grass', 'M0 0V-16M-4 0L-7 -12M4 0Q5 -8 10 -13', 1.4],
  ['bark', discs('0,-18,1.5,4 -7.5,-14,1.5,3.4')],
];

export const flowers: Art = [
  ['grass', 'M0 0V-8M7 1l1 -5M-7 1l-1 -5', 1.2],
  ['flower', discs('-2,-9,2 2,-9,2 0,-11.5,2 0,-7.5,1.8 8,-5.5,2.4 -8,-5.5,2')],
];

export const rocks: Art = [
  ['stone', 'M-12 0L-8 -8L0 -11L7 -5L12 -6L16 0Z'],
  ['turf', 'M-9 -6L-8 -8L0 -11L5 -6.5L-2 -7.5Z'],
];
