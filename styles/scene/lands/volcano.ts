import { boxes, discs, spotsOf, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { AIR, type Art } from '../seasons';

/** Each is "x,top,foot", from the back to the front. */
const COLUMNS = spotsOf('-54,-20,0 -36,-44,0 -18,-68,0 0,-80,0 18,-60,0 36,-38,0 54,-16,0');
const STUMPS = spotsOf('-27,-16,4 -9,-32,4 9,-22,4 27,-8,4');

const sides = (columns: typeof COLUMNS, from: number) =>
  boxes(columns.map(([x, top, foot]) => [x + from, top, 9 - from, foot - top]).join(' '));

const tops = (columns: typeof COLUMNS) =>
  columns.map(([x, top]) => `M${x - 9} ${top}l5 -4h8l5 4l-5 4h-8z`).join('');

const basaltColumns: Landmark = {
  form: [
    ['slate', sides(COLUMNS, -9)],
    ['basalt', sides(COLUMNS, 3)],
    ['#8F94B0', sides(STUMPS, -9)],
    ['basalt', sides(STUMPS, 4)],
    ['chalk', tops([...COLUMNS, ...STUMPS])],
  ],
  detail: [
    ['basalt', 'M-27 -48h11M-9 -58h11M9 -40h11M-45 -24h11M27 -22h11M-9 -44h11', 1],
    ['turf', discs('-56,0,11,4 -42,3,7,3 48,2,13,4')],
    ['white', 'M-8 -89Q-2 -87 1 -90Q2 -95 6 -93Q8 -82 0 -82Q-5 -82 -8 -89Z'],
    ['orange', 'M6 -93l4 1.500l-3.6 1zM-1 -82h1.400v3h-1.400z'],
  ],
  snow: tops([...COLUMNS, ...STUMPS]),
};

const geyser: Landmark = {
  form: [
    ['gold', discs('0,-2,62,10')],
    ['teal', discs('0,-2,48,6.6')],
    [
      'water',
      'M-7 -14Q-12 -46 -28 -44Q-36 -42 -39 -34Q-46 -52 -30 -56Q-20 -57 -14 -48Q-17 -68 -29 -70Q-22 -82 -10 -68H10Q22 -86 30 -73Q17 -70 14 -50Q21 -60 32 -58Q48 -54 41 -36Q38 -44 29 -46Q12 -46 7 -14Z',
    ],
    [
      'white',
      'M-4 -14Q-4 -36 -11 -58Q-8 -60 -6 -56Q-8 -68 -13 -78Q-10 -84 -6 -79Q-9 -95 0 -96Q9 -95 6 -80Q11 -86 13 -79Q8 -68 6 -54Q9 -59 12 -56Q4 -36 4 -14Z',
    ],
    ['clay', 'M-32 0L-26 -7H-19L-11 -18H11L18 -8H26L32 0Q0 6 -32 0Z'],
  ],
  detail: [
    ['rust', 'M4 -18H11L18 -8H26L32 0Q20 2.4 10 2.8Z'],
    ['cream', 'M-11 -18H11L14 -14L7 -11L2 -15L-4 -10L-8 -15L-14 -14Z'],
    [
      'water',
      discs(
        '-43,-26,2,3 45,-28,2,3 -37,-68,2,2.6 38,-72,2,2.6 -48,-15,1.5,2.2 50,-17,1.5,2.2 -18,-89,1.8 19,-91,1.8',
      ),
    ],
    ['white', discs('-36,-4,7,4 -29,-2,6,3 34,-3,8,4 41,-5,5,3.4 -23,-32,1.6 24,-33,1.6')],
  ],
};

const hotSpring: Landmark = {
  form: [
    ['basalt', discs('-40,-22,17,13 -14,-27,18,12 16,-27,18,13 42,-21,16,12 0,-11,63,14')],
    ['teal', discs('0,-13,52,10')],
    ['white', 'M-34 -40q-7 -9 0 -17t0 -17M40 -44q-7 -8 0 -15t0 -15M4 -64q-6 -7 0 -13t0 -13', 3.6],
    [
      '#E3CBA8',
      'M-24 -12Q-24 -32 -8 -32T8 -12Z' +
        discs('-8,-41,14,13 -22,-42,4 6,-42,4 23,-27,9,8.5 14,-28,2.8 32,-28,2.8') +
        'M13 -11Q13 -22 23 -22T33 -11Z',
    ],
    ['#F58C8C', discs('-12,-42,5.4 -4,-42,5.4 -8,-36,6,5 23,-26,5.6,5')],
  ],
  detail: [
    ['bark', 'M-14.5 -42q2 2 4 0M-5.5 -42q2 2 4 0M-10 -35q2 1.4 4 0M21 -27v.4M25 -27v.4', 1.3],
    ['ice', 'M-30 -11q22 5 42 0M16 -9q10 2 20 -1M-44 -14h8', 1.4],
    ['slate', discs('-48,-3,12,6 -26,1,12,5 30,1,13,5 51,-4,10,6')],
    ['gold', discs('-8,-57,4.4,3.8 42,-14,3.4,2.8')],
  ],
  snow: discs('-43,-32,11,3.6 44,-30,10,3.4 -48,-7,9,2.6 51,-8,8,2.6 30,-2,9,2.2'),
};

const lavaFall: Landmark = {
  form: [
    ['basalt', 'M-60 0L-52 -38L-40 -44L-34 -70L-12 -76H14L36 -68L42 -42L52 -36L62 0Z'],
    [
      'slate',
      'M-60 0L-52 -38L-40 -44L-34 -70L-20 -74L-26 -38L-38 -28L-40 0ZM30 -36L42 -42L52 -36L44 -28Z',
    ],
    [
      'flame',
      'M-11 -77H11Q14 -60 12 -46Q22 -44 21 -10H-19Q-20 -36 -13 -44Q-14 -60 -11 -77Z' +
        discs('0,-4,46,9'),
    ],
    [
      'glow',
      'M-4 -77H3Q6 -56 3 -42Q11 -36 9 -8H2Q4 -30 -2 -38Q-8 -30 -7 -8H-11Q-13 -34 -5 -44Z' +
        discs('0,-5,24,4'),
    ],
  ],
  detail: [
    ['chalk', discs('-8,-85,6 3,-88,7.5 15,-86,5')],
    ['flame', 'M26 -60l4 9l-4 8M-30 -26l3 8l-3 6M38 -22l5 8', 1.4],
    ['coal', discs('-34,-2,7,3 32,-1,8,3 -50,1,9,4 52,1,8,4')],
    ['glow', discs('-24,-18,1.8 27,-20,2 -20,-56,1.4 32,-30,1.3')],
  ],
  snow: 'M-36 -63L-34 -71L-20 -75L-22 -68ZM22 -74L37 -69L38 -61L30 -67ZM-54 -32L-52 -39L-40 -45L-43 -37Z',
};

const crater: Landmark = {
  form: [
    ['chalk', discs('2,-72,9 -8,-81,10 10,-85,11 27,-86,8 39,-88,5')],
    ['basalt', 'M-70 0Q-32 -24 -17 -62H17Q32 -24 70 0Z'],
    ['slate', 'M-70 0Q-32 -24 -17 -62H-7Q-14 -24 -32 0Z'],
    [
      'flame',
      'M-17 -62Q0 -68 17 -62L21 -52Q16 -48 17 -38Q22 -28 20 -22Q13 -24 10 -44Q6 -52 4 -42Q6 -22 -1 -12Q-6 -22 -4 -44Q-8 -54 -12 -44Q-18 -42 -20 -54Z',
    ],
    ['glow', discs('0,-62,12,2.8')],
  ],
  detail: [
    ['flame', 'M-10 -68Q-20 -82 -30 -72M12 -68Q24 -78 32 -66', 2],
    ['glow', discs('-34,-66,2.4 35,-60,2.4 -24,-86,1.8') + 'M-1 -54h2l1 24l-2 6l-1 -6z'],
    ['coal', 'M22 0l6 -9l9 2l5 7zM-20 0l4 -6h7l4 6z'],
    ['bush', discs('-58,-2,10,5 -46,0,7,4 58,-2,10,5')],
  ],
  snow: 'M-21 -52L-18 -44L-12 -42L-16 -32L-22 -37L-33 -31Q-26 -41 -21 -52ZM21 -52Q26 -41 33 -31L24 -34L19 -42Z',
};

const lavaPool: Art = [
  ['basalt', discs('0,0,20,4.6') + 'M-19 -1L-14 -9L-7 -11L-3 -3ZM9 -3L13 -7L19 -1Z'],
  ['flame', discs('1,0,13,2.4 4,-6,1.2 0,-10,.9')],
];

const lupins: Art = [
  ['grass', 'M0 0V-8M-6 0V-5M6 0V-6', 1.2],
  ['flower', 'M0 -20Q5 -6 0 -6T0 -20ZM-6 -14Q-2 -4 -6 -4T-6 -14ZM6 -16Q10 -4 6 -4T6 -16Z'],
];

const tortoise: Drawing = [
  ['#A9B86A', 'M-9 -6V-2.200M5 -6V-2.200M9 -8Q14 -9 15 -15h3M-13 -7l-2 1', 4.6],
  ['spruce', 'M-15 -6Q-14 -22 -2 -22T11 -6Z'],
  ['leaf', 'M-6 -19H2L4 -14L1 -10H-5L-8 -14ZM-13 -9L-10 -14L-7 -9ZM3 -9L6 -14L9 -9Z'],
  ['sand', 'M-15 -6H11', 2.4],
  ['coal', discs('17.4,-15.6,1')],
];

export const VOLCANO: Land = {
  terrain: [
    ['#EFEAF2', discs('134,38,6,4 142,31,8,5 155,27,9,5')],
    [
      'far',
      'M0 80Q20 68 32 48H48Q66 76 92 80Q114 68 126 44H142Q160 80 210 88H300Q330 82 342 66H356Q372 80 400 80V200H0Z',
    ],
    ['middle', 'M0 96L40 86L90 94L170 86L230 96L310 86L360 92L400 88V200H0Z'],
    ['hills', HILLS],
    ['#FF9A5C', 'M126 44H142L145 51L139 49L137 62L133 50L123 51Z'],
    ['field', FIELD],
  ],
  plants: [
    [lavaPool, '16,134,.8 206,154,.9 372,130,.8'],
    [lupins, '16,195,1 280,154,.7 326,195,.9 388,196,1.1'],
  ],
  paints: {
    far: ['#BDB4D0', '#BCA9C2', '#C9A6B0', '#C2C2E0'],
    middle: ['#A8B4B4', '#AE9CB2', '#BC949A', '#B0B0D0'],
    hills: ['#C8E2B4', '#DCC4D2', '#F0C0A0', '#DADAEE'],
    field: ['#A8D29A', '#C2A8C0', '#DEA088', '#F5F4FB'],
    trail: ['#EEE6DE', '#EFE2DC', '#F5E0D0', '#CBC6DC'],
    flower: ['#7C78E8', 'red', 'gold', null],
  },
  air: [AIR.butterflies, AIR.embers, AIR.leaves, AIR.snow],
  footprints: 'basalt',
  ground: { light: ['#E6EEDC', '#EEE4E8', '#F5E2D8', SNOWY_GROUND], dark: '#24171F' },
  dimLight: '#82607A',
  landmarks: [basaltColumns, geyser, hotSpring, lavaFall, crater],
  landmarkSpots: '236,130,1.05 24,110,.38 146,116,.42 158,140,.3 362,112,.42',
  animal: tortoise,
};
