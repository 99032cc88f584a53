import { indices } from '@/utils/numbers';

import { boxes, discs, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { fir } from '../plants';
import { AIR, type Art } from '../seasons';

const oak: Landmark = {
  form: [
    [
      'bark',
      'M-22 -51L-42 -60M-24 -52L-27 -76M-4 -40L0 -84M-2 -60L-13 -74M-1 -66L11 -78M17 -52L27 -74M14 -48L47 -54M35 -52L41 -65',
      3,
    ],
    ['bark', 'M-20 0Q-9 -10 -11 -34L-26 -50L-20 -54L-3 -42L16 -56L21 -50L6 -32Q4 -10 16 0Z'],
    ['crownShade', discs('-34,-55,17 32,-56,19 0,-62,24,18')],
    ['crown', discs('-24,-68,18 2,-73,19 26,-68,15 -42,-59,9')],
    ['crownLit', discs('-8,-81,9 -28,-75,7')],
  ],
  detail: [
    ['coal', discs('-3,-22,3.5,5.5')],
    ['wood', 'M27 -50V-11M41 -52V-11', 1.2],
    ['red', 'M24 -10H44', 3.4],
  ],
  snow: discs('-37,-60,6,2 38,-55,9,2 -3,-44,6,2.4 0,-85,3,2 -2,0,22,3'),
};

const signpost: Landmark = {
  form: [
    ['bark', 'M0 0V-70', 6],
    ['gold', 'M-10 -66H28L38 -58L28 -50H-10Z'],
    ['cream', 'M10 -47H-30L-40 -39L-30 -31H10Z'],
    ['clay', 'M-8 -28H22L30 -22L22 -16H-8Z'],
    ['wood', discs('0,-79,7,9') + 'M-7 -82l1 -9l5 4h2l5 -4l1 9z'],
    ['stone', 'M-22 2a10 10 0 0 1 20 0zM2 2a7 6 0 0 1 14 0z'],
  ],
  detail: [
    ['bark', 'M-3 -58H24M-26 -39H3M-2 -22H18', 1.8],
    ['cream', discs('-3,-82,3 3,-82,3')],
    ['coal', discs('-3,-82,1.3 3,-82,1.3')],
    ['grass', 'M-27 1l-4 -9M-25 1v-12M20 1l3 -10M23 1l6 -6', 2],
  ],
  snow: 'M-11 -65q20 -6 40 0zM-31 -46q20 -6 42 0zM-9 -27q16 -5 32 0zM-20 -4q8 -9 16 0z',
};

/** A stem that arches over to its tip, with pairs of leaflets that shorten along it. */
function frond(reach: number, rise: number) {
  const leaflets = indices(9).map((index) => {
    const part = 0.3 + index * 0.08;
    const [x, y] = [reach * part ** 2 - 10, rise * part * (1.8 - 0.8 * part)];
    const heading = Math.atan2(rise * (1.8 - 1.6 * part), 2 * reach * part);
    const tipAt = (turn: number) =>
      `${x + Math.cos(heading + turn) * (12 - index)} ${y + Math.sin(heading + turn) * (12 - index)}`;
    return `M${tipAt(1.2)}L${x} ${y}L${tipAt(-1.2)}`;
  });
  return `M-10 0q0 ${rise * 0.9} ${reach} ${rise}${leaflets.join('')}`;
}

const ferns: Landmark = {
  form: [
    ['spruce', frond(-44, -34) + frond(40, -44), 3],
    ['bush', frond(-30, -66) + frond(20, -74), 3],
    ['cream', 'M34 0V-14M50 1V-7', 5.5],
    ['red', 'M20 -13a14 14 0 0 1 28 0zM42 -6a8 8 0 0 1 16 0z'],
  ],
  detail: [
    ['bushLit', 'M-10 0Q-14 -26 -10 -40a6 6 0 1 1 6 7a3 3 0 0 1 -1 -6', 2.6],
    ['white', discs('28,-18,2 36,-22,2.2 41,-16,1.6 50,-10,1.6')],
  ],
  snow: discs('-10,1,22,4'),
};

const camp: Landmark = {
  form: [
    ['ochre', 'M-18 -56L6 -50L34 -4L16 0Z'],
    ['gold', 'M-54 0L-18 -56L18 0Z'],
    ['bark', 'M-32 0Q-21 -18 -18 -38Q-15 -18 -4 0Z'],
    ['flame', 'M44 -3C30 -6 38 -18 43 -29C46 -21 60 -8 44 -3Z'],
  ],
  detail: [
    ['bark', 'M-18 -52V-74', 1.8],
    ['red', 'M-17 -75l17 5l-17 6z'],
    ['bark', 'M33 3L55 -3M33 -3L55 3', 4],
    ['glow', discs('-18,-7,3,4') + 'M44 -3C38 -5 41 -11 44 -16C47 -11 50 -5 44 -3Z'],
  ],
  snow: 'M-29 -40L-18 -57L7 -51L15 -37Q6 -34 0 -41Q-8 -35 -15 -42Q-22 -36 -29 -40Z',
};

const lookout: Landmark = {
  form: [
    ['pine', 'M-38 -48L-26 -26H-31L-20 -4H-56L-45 -26H-50ZM38 -38L48 -20H44L53 -2H23L32 -20H28Z'],
    ['wood', 'M-17 -2L14 -26L-11 -48M17 -2L-14 -26L11 -48M-14 -26H14', 2],
    ['bark', 'M-18 0L-11 -50M18 0L11 -50', 3.6],
    ['wood', boxes('-16,-73,32,23')],
    ['glow', boxes('-12,-69,10,9 2,-69,10,9')],
    ['red', 'M-25 -72L0 -90L25 -72Z'],
  ],
  detail: [['bark', 'M-22 -49H22M-22 -49v-8H22v8M-8 -49v-8M8 -49v-8', 2]],
  snow: 'M-19 -77L0 -92L19 -77Q9 -74 0 -79Q-9 -74 -19 -77ZM-38 -49l8 15l-8 -3l-8 3zM38 -39l7 13l-7 -3l-7 3z',
};

const farFirs: Art = [['middle', 'M-30 0L-20 -30L-13 -10L-3 -42L7 -12L15 -32L21 -12L26 -24L34 0Z']];

const beech: Art = [
  ['bark', 'M-1.5 0V-13L-8 -22l1 -1L-1 -17V-32H1V-19L7 -26l1 1L1.5 -15V0Z'],
  ['crown', discs('0,-27,9 -7,-19,7.5 7,-19,7.5')],
];

const toadstool: Art = [
  ['cream', boxes('-1.5,-5,3,6')],
  ['flower', 'M-6 -4a6 6 0 0 1 12 0z'],
];

const fox: Drawing = [
  ['bark', 'M-6 -9L-8 -1M-3 -9V-1M5 -9V-1M8 -9L10 -1', 2.3],
  [
    'orange',
    'M-8 -11Q-22 -8 -25 -23Q-14 -25 -8 -16Q-2 -19 6 -18L7 -31L12 -26L16 -31L17 -23L23 -19Q19 -15 13 -15Q12 -7 6 -7H-4Q-8 -7 -8 -11Z',
  ],
  [
    'white',
    'M-25 -23Q-21 -24 -17 -22.5L-20 -20L-18 -17L-22.6 -16Q-24.4 -19 -25 -23ZM10 -20Q16 -18 22.4 -19Q19 -15 13 -15Q12.4 -10 9 -8Q7 -14 10 -20Z',
  ],
  ['coal', discs('15,-22,1 23,-19.2,1.2') + 'M7 -31l3 3l-3.2 1zM16 -31l.5 4l-3 -1z'],
];

export const WOODLAND: Land = {
  terrain: [
    ['far', 'M0 80Q70 36 160 66T300 68T400 80V200H0Z'],
    ['middle', 'M0 92Q100 76 200 88T400 88V200H0Z'],
    ['hills', HILLS],
    ['field', FIELD],
  ],
  plants: [
    [farFirs, '26,92,1 96,86,.8 170,88,.9 290,96,.9 366,96,.9'],
    [beech, '30,112,1.1 124,108,.9 372,114,1'],
    [fir, '8,140,1.7 56,108,1.1 298,112,.8 396,128,1.5'],
    [toadstool, '20,192,1.2 31,194,.8 296,152,.9 334,192,1.1'],
  ],
  paints: {
    far: ['#BFE4DA', '#B4DDD6', '#E8CFB6', '#C5D3EE'],
    middle: ['#98D6B2', '#8CCDB4', '#D9AE80', '#A6C2DA'],
    hills: ['#D0F0BE', '#BEE8C4', '#F3D69E', '#DFE8F9'],
    field: ['#A8E0A0', '#9AD8AC', '#E6B573', '#F8FAFF'],
    flower: ['ochre', 'red', 'red', 'stone'],
  },
  air: [AIR.petals, AIR.butterflies, AIR.leaves, AIR.snow],
  footprints: 'pine',
  ground: { light: ['#E0F7DC', '#D9F4E4', '#F9E6C6', SNOWY_GROUND], dark: '#112726' },
  dimLight: '#4C7A72',
  landmarks: [oak, signpost, ferns, camp, lookout],
  landmarkSpots: '236,128,1.05 156,108,.48 172,136,.34 318,130,.34 340,110,.42',
  animal: fox,
};
