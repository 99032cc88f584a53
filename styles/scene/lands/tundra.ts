import { indices } from '@/utils/numbers';

import { boxes, discs, sparkles, type Drawing } from '../drawing';
import { FIELD, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { rocks } from '../plants';
import { AIR, type Art } from '../seasons';

const stoneGiant: Landmark = {
  form: [
    ['turf', discs('0,-1,54,7')],
    ['slate', 'M-25 0L-23 -28H-7L-6 0ZM7 0L8 -28H23L26 0ZM-46 -53L-44 -65L45 -67L48 -56Z'],
    [
      'stone',
      'M-29 -27L-27 -40H28L30 -28ZM-11 -66L-13 -81L-3 -89L11 -85L13 -66ZM34 0l3 -9l11 -2l6 11z',
    ],
    ['basalt', 'M-19 -40L-21 -54L20 -55L19 -40Z'],
  ],
  detail: [
    ['chalk', 'M-13 -81L-3 -89L11 -85L-3 -83L-8 -68H-11ZM-27 -40H28L-24 -36Z'],
    ['basalt', 'M-12 0V-27H-7L-6 0ZM20 0L18 -28H23L26 0Z'],
    ['orange', discs('-34,-59,4,2.2 -28,-61,2,1.4 16,-33,4,2.2 -18,-12,2.4,3 42,-6,3,1.8')],
    ['white', discs('34,-74,6,8 34,-82,5.4,4.6')],
    ['coal', discs('32,-82.5,.9 36,-82.5,.9 34,-80.4,.7,1 32,-74,.6 36,-72,.6 33,-70,.6')],
  ],
  snow: 'M-46 -63Q-30 -72 -12 -66V-64ZM-14 -81L-3 -91L12 -86L11 -83L-2 -85Z',
};

const dogSled: Landmark = {
  form: [
    ['ice', discs('0,-1,70,8')],
    ['red', 'M-56 -12V-34Q-46 -44 -34 -36Q-18 -36 -12 -12Z'],
    ['bark', 'M-66 -2H-10Q0 -2 -2 -14M-58 -2V-48L-65 -51M-58 -11H-4M-42 -11V-2M-22 -11V-2', 2.8],
    [
      'slate',
      'M14 -2L16 -18Q14 -26 18 -29Q6 -32 10 -43Q16 -48 21 -42Q15 -38 23 -32H40L44 -44L45 -57L51 -50L56 -56L58 -46L67 -41Q66 -36 56 -35Q55 -24 50 -18L54 -2H48L42 -16H27L20 -2Z',
    ],
    [
      'white',
      'M49 -44Q54 -47 57 -43L66 -40Q64 -36 56 -35Q55 -24 50 -18L54 -2H48L43 -20Q50 -30 49 -44ZM27 -16Q34 -22 42 -16ZM10 -43Q16 -48 21 -42L14 -39Z',
    ],
  ],
  detail: [
    ['gold', 'M-46 -39V-13M-30 -35V-13M-3 -12L40 -27M42 -35L52 -28', 1.7],
    ['deep', discs('-45,-45,10,5.4')],
    ['coal', discs('55,-44.5,1.3 66.4,-40.6,1.8') + 'M-58.6 -48h1.200V-80h-1.200z'],
    ['orange', 'M-57.4 -81l19 6l-19 6z'],
    ['pink', 'M59 -36h4q0 6 -3 5z'],
  ],
};

const igloo: Landmark = {
  form: [
    ['ice', discs('0,-1,68,8')],
    ['shallows', 'M-50 -2a47 56 0 0 1 94 0Z'],
    ['white', 'M-50 -2A47 56 0 0 1 -3 -58Q26 -48 26 -2Z'],
    ['ice', 'M6 0V-14a21 21 0 0 1 42 0V0Z'],
    ['glow', 'M15 0V-13a12 13 0 0 1 24 0V0Z'],
  ],
  detail: [
    [
      'shallows',
      'M-48 -16Q-22 -11 5 -15M-42 -31Q-14 -26 14 -31M-30 -46Q-10 -42 12 -46M-32 -14V-3M-12 -13V-3M-22 -28V-14M-2 -28V-15M-12 -43V-29M-31 -30L-28 -44M6 -44L8 -31M12 -28l6 6M27 -35v8M42 -28l-6 6',
      1.3,
    ],
    ['flame', 'M27 0C19 -2 24 -9 27 -15C30 -9 35 -2 27 0Z'],
    ['white', discs('-2,-66,4 4,-75,5.4 14,-82,4')],
    ['bark', 'M58 0V-46L68 -40', 1.8],
    ['deep', 'M67 -39q5 7 1 13l3 4h-8l3 -4q-4 -6 1 -13z'],
  ],
};

const iceFloe: Landmark = {
  form: [
    ['deep', discs('0,-5,68,12')],
    ['shallows', 'M-54 -14L-46 -52L-34 -46L-18 -84L2 -60L14 -68L34 -40L48 -14V-6L26 0H-32L-54 -6Z'],
    ['ice', 'M-54 -14L-36 -21H34L48 -14L26 -6H-32ZM-18 -84L-22 -54L-34 -46ZM14 -68L12 -54L2 -60Z'],
    [
      '#FFFBEE',
      'M-32 -12Q-38 -46 -14 -48Q2 -50 14 -46L24 -48Q25 -54 30 -50Q38 -49 41 -44L48 -41Q48 -34 38 -34Q26 -32 20 -28L20 -16L24 -12H11L7 -26H-14L-20 -16L-17 -12Z',
    ],
    ['coal', discs('36,-43.5,1.3 47,-40,2,1.7')],
  ],
  detail: [
    ['#E6E0D2', 'M-14 -26H-6L-8 -17L-4 -14H-15L-17 -20ZM0 -26H7L9 -15H1Z' + discs('28,-49,1.4')],
    ['water', 'M-18 -84L2 -60L-6 -52ZM14 -68L28 -49L18 -50Z'],
    ['white', 'M-64 -4l8 -2l6 3l-8 2zM44 0l8 -4l9 1l-6 4z' + sparkles('-44,-70,5 36,-70,4')],
  ],
};

/** Upright rays along a wave, uneven, and shorter towards both ends. */
const auroraRays = (tallest: number) =>
  indices(27)
    .map((ray) => {
      const foot = -60 + 9 * Math.sin(ray / 2.6 + 2.2) - ray * 0.2;
      const height =
        tallest * Math.sin(((ray + 1) / 28) * Math.PI) ** 0.6 * (0.72 + 0.07 * ((ray * 3) % 5));
      return `M${ray * 5 - 74} ${foot.toFixed(1)}v${-height.toFixed(1)}`;
    })
    .join('');

const aurora: Landmark = {
  form: [
    ['auroraFringe', auroraRays(42), 4.4],
    ['aurora', auroraRays(22), 4.4],
    ['spruce', 'M-46 -44L-37 -24H-41L-33 -2H-59L-51 -24H-55ZM46 -38L54 -20H51L58 -2H34L41 -20H38Z'],
    ['wood', 'M-26 0V-26L0 -44L26 -26V0Z'],
    ['turf', 'M-31 -24L0 -46L31 -24', 6],
    ['glow', boxes('-19,-21,12,11') + discs('0,-31,3')],
  ],
  detail: [
    [
      'bark',
      'M-27 -5H3M-27 -12h6M-27 -19h6M-5 -12H3M-5 -19H3M19 -5h8M19 -12h8M19 -19h8M-13 -21v11',
      1.3,
    ],
    ['red', boxes('5,-21,12,21')],
    ['aurora', auroraRays(7), 4.4],
    ['glow', sparkles('-72,-84,3.4 58,-46,3 -64,-38,2.6')],
  ],
};

const cottonGrass: Art = [
  ['grass', 'M0 0V-11M-3 0L-7 -8M3 0L8 -8', 1.1],
  ['flower', discs('0,-12,2.8 -7.5,-9,2.3 8.5,-9,2.3')],
];

const reindeer: Drawing = [
  ['bark', 'M-10 -11L-11 -1M-6 -11V-1M3 -11V-1M6 -11L8 -1', 2.2],
  ['wood', 'M10 -30Q3 -34 3 -44M5 -36L-1 -38M4 -40L8 -43M12 -30Q15 -35 13 -43M14 -36L19 -39', 1.5],
  [
    '#9C7A5E',
    'M-13 -17Q-13 -22 -7 -22H3L7 -28L3 -31L10 -31Q15 -31 21 -26Q21 -22 13 -23Q12 -9 4 -9H-8Q-13 -10 -13 -17Z',
  ],
  ['cream', 'M5 -24Q9 -21 13 -23Q13 -14 8 -10Q3 -16 5 -24Z' + discs('-13.5,-20,2,2.8')],
  ['coal', discs('13.6,-27.4,1 20.6,-25.4,1.4')],
];

export const TUNDRA: Land = {
  terrain: [
    [
      'far',
      'M0 80L30 62Q40 57 52 62L96 80L130 68Q140 65 150 69L204 88L300 82L344 70Q352 68 360 71L400 80V200H0Z',
    ],
    [
      '#F8FAFF',
      'M18 69L30 62Q40 57 52 62L72 70L52 68L42 73L32 68ZM118 72L130 68Q140 65 150 69L164 74L142 73ZM330 74L344 70Q352 68 360 71L374 74L352 76Z',
    ],
    ['middle', 'M0 92Q100 84 200 92T400 90V200H0Z'],
    ['hills', 'M0 104Q100 98 200 104T400 104V200H0Z'],
    ['field', FIELD],
    ['pond', discs('22,122,30,3.4 340,132,30,3.4 190,153,24,3.4 206,157,16,2.4')],
  ],
  plants: [
    [rocks, '118,112,.6 296,154,.7 40,197,.8'],
    [cottonGrass, '14,194,1.1 162,158,.7 230,195,.8 316,154,.7 326,194,.9 388,196,1.1'],
  ],
  paints: {
    far: ['#B8C8E6', '#AEC2E0', '#B8B6D8', '#BCCBEC'],
    middle: ['#CEDDE6', '#AACDB8', '#D4A0A0', '#C8D8F2'],
    hills: ['#C6D8C6', '#C6DCA8', '#E8B48E', '#D3E2F7'],
    field: ['#DDE6CC', '#B0D09A', '#DE9478', '#F6FAFF'],
    pond: ['white', 'shallows', '#A9CDE8', 'ice'],
    flower: ['heather', 'white', 'red', null],
  },
  air: [AIR.petals, AIR.butterflies, AIR.geese, AIR.snow],
  footprints: 'slate',
  ground: { light: ['#EEF3E6', '#E4F1DA', '#FAE2D6', SNOWY_GROUND], dark: '#14222E' },
  dimLight: '#526C90',
  landmarks: [stoneGiant, dogSled, igloo, iceFloe, aurora],
  landmarkSpots: '236,130,1.05 22,108,.38 148,122,.32 324,116,.34 372,110,.36',
  animal: reindeer,
};
