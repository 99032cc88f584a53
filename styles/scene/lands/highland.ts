import { boxes, discs, sparkles, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { AIR, type Art } from '../seasons';

const sheepHill: Landmark = {
  form: [
    ['turf', 'M-68 0C-46 -8 -40 -50 -3 -50S44 -8 68 0Z'],
    ['turfShade', 'M-3 -50C34 -50 44 -8 68 0H28Q30 -40 -3 -50Z'],
    ['bark', 'M-7 -48Q-7 -62 -1 -74L2 -73Q-1 -67 -2 -62L10 -70L11 -68L-2 -58V-48Z'],
    ['spruce', discs('8,-73,16,6 -2,-79,12,6 -12,-71,8,4')],
    [
      'coal',
      boxes('-35,-12,2.4,10 -23,-12,2.4,10 10,-22,2,8 19,-22,2,8') +
        discs('-12,-20,5.4,4.2 1,-29,4.4,3.4'),
    ],
    [
      'cream',
      discs('-35,-17,7 -28,-21,8 -21,-16,7 -28,-14,7 9,-26,5.4 15,-29,6 21,-25,5.4 15,-23,5'),
    ],
  ],
  detail: [
    ['coal', discs('-16,-24,3,1.4 5,-32,2.4,1.2')],
    ['white', discs('-10.5,-21,1 -.5,-30,.9')],
    ['stone', discs('30,-2,6,3.4 41,-2,6,3.4 52,-2,6,3.4 35,-7,6,3 46,-7,6,3')],
    ['chalk', discs('40,-12,6,2.6 62,-1,4,2.6')],
  ],
  snow: 'M-34 -36Q-24 -51 -3 -51T29 -37Q20 -33 12 -39Q2 -34 -8 -39Q-22 -32 -34 -36ZM-13 -81q11 -9 22 0zM8 -77q8 -4 15 2z',
};

const standingStones: Landmark = {
  form: [
    ['heath', discs('0,-3,60,8')],
    ['slate', 'M-42 -8L-43 -40L-33 -44L-29 -8ZM31 -8L33 -46L43 -40L44 -8Z'],
    [
      'stone',
      'M-26 0L-24 -30L-22 -56H-8L-6 -24L-7 0ZM7 0L9 -56H22L26 -22L25 0ZM-60 2L-58 -26L-49 -31L-45 2ZM47 2L50 -28L59 -22L61 2Z',
    ],
    [
      'slate',
      'M-13 0V-56H-8L-6 -24L-7 0ZM19 0L17 -56H22L26 -22L25 0ZM-50 2L-49 -31L-45 2ZM57 2L59 -22L61 2Z',
    ],
    ['#8F94B0', 'M-31 -54L-28 -68L-6 -71L27 -70L31 -55Z'],
  ],
  detail: [
    ['glow', discs('0.5,-30,5') + sparkles('-42,-58,4 42,-62,3')],
    [
      'chalk',
      'M-18 -34a1.5 1.5 0 1 1 2 1a3.5 3.5 0 1 1 2 -5M12 -40l3 4l-3 4M12 -24h4M-22 -62h12',
      1.2,
    ],
    ['flower', discs('-36,0,3 -30,2,2.4 0,0,2.6 32,1,3 39,2,2.2')],
  ],
  snow: 'M-30 -65L-28 -70L-6 -73L28 -72L29 -66Q14 -63 2 -67Q-14 -62 -30 -65ZM-59 -24l1 -4l9 -5l1 6zM49 -25l1 -5l10 6v4z',
};

const stagRidge: Landmark = {
  form: [
    ['slate', 'M-62 0L-40 -16L-24 -30H22L34 -18L44 -20L62 0Z'],
    ['stone', 'M-62 0L-40 -16L-24 -30H8L-8 -18L-14 0Z'],
    ['bark', 'M-17 -30L-19 -39L-15 -48M-11 -30L-12 -46M6 -30V-46M12 -30L10 -46', 2.6],
    [
      'rust',
      'M-21 -50Q-20 -58 -10 -57H4L10 -70L17 -72L27 -66L25 -63L18 -63Q18 -46 8 -43H-14Q-21 -44 -21 -50Z',
    ],
    [
      'bark',
      'M13 -72Q4 -78 4 -90M7 -78L-2 -81M5 -84L10 -89M16 -72Q22 -80 21 -91M20 -79L28 -83M-21 -54l-2 -3',
      1.8,
    ],
    ['heath', discs('-46,-3,8,5 40,-3,9,5 28,-1,6,3')],
  ],
  detail: [
    ['coal', discs('18,-68,1')],
    ['cream', 'M18 -63Q18 -52 13 -46Q11 -56 18 -63Z' + discs('-19,-51,2,4')],
  ],
  snow: 'M-34 -22L-24 -31H22L30 -22L16 -25L4 -21L-10 -26L-22 -21Z',
};

const beacon: Landmark = {
  form: [
    ['slate', 'M-42 0L-26 -16L-14 -20H16L30 -12L42 0Z'],
    ['stone', 'M-42 0L-26 -16L-14 -20H2L-8 0Z'],
    ['bark', 'M0 -18V-44M-13 -18L0 -36L13 -18', 4],
    [
      'flame',
      'M-14 -52C-24 -66 -12 -70 -12 -80Q-6 -76 -5 -72Q-6 -84 4 -93C4 -80 14 -78 13 -69L18 -74Q22 -60 14 -52Z',
    ],
    ['glow', 'M-7 -52Q-11 -62 1 -75Q2 -66 8 -62Q10 -56 7 -52Z'],
    ['coal', 'M-17 -57L-10 -43H10L17 -57M-15 -52H15M-5 -56L-3 -43M5 -56L3 -43', 2.2],
  ],
  detail: [['glow', sparkles('-25,-80,4 25,-86,3.4 29,-66,2.6')]],
  snow: 'M-31 -11L-26 -17L-14 -21H-10L-16 -14ZM14 -21L31 -13L34 -8L20 -13Z',
};

const keep: Landmark = {
  form: [
    ['turf', discs('0,-1,60,7')],
    ['slate', 'M-40 -2V-32h6v4h6v-4h6v4H22v-4h6v4h6v-4h6V-2Z'],
    ['stone', 'M-18 0V-68h8v6h6v-6h8v6h6v-6h8V0Z' + boxes('-52,-42,17,41 35,-42,17,41')],
    ['slate', boxes('11,-62,7,62')],
    ['heather', 'M-56 -41L-43.5 -64L-31 -41ZM31 -41L43.5 -64L56 -41Z'],
    ['bark', 'M-9 0V-14a8 8 0 0 1 16 0V0Z'],
    ['glow', 'M-1 -50v7M-43.5 -31v5M43.5 -31v5', 5],
  ],
  detail: [
    ['coal', 'M0 -68V-89', 1.4],
    ['gold', 'M.5 -90h18l-5 5l5 5h-18z'],
    ['chalk', boxes('-15,-36,7,3 2,-32,7,3 -14,-56,6,3 -50,-14,7,3 42,-16,7,3')],
  ],
  snow: 'M-51 -51L-43.5 -65L-36 -51L-43.5 -54ZM36 -51L43.5 -65L51 -51L43.5 -54ZM-19 -67q5 -5 10 0zM-5 -67q5 -5 10 0zM9 -67q5 -5 10 0z',
};

const heather: Art = [
  ['heath', discs('-6,-4,2.6,5 0,-6,2.8,7 6,-4,2.6,5')],
  ['flower', discs('-6,-7,1.4 0,-10,1.6 6,-7,1.4')],
];

const calf: Drawing = [
  ['bark', 'M-11 -8V-1.600M-6 -8V-1.600M3 -8V-1.600M8 -8V-1.6', 3.4],
  [
    'rust',
    'M-15 -18Q-14 -24 -6 -24H8L11 -7L7 -5L4 -8L1 -5L-3 -8L-6 -5L-9 -8L-14 -5L-15 -14L-18 -9L-19 -12Z',
  ],
  ['cream', 'M8 -25Q1 -26 2 -33Q4 -29 9 -29ZM18 -25Q25 -26 24 -33Q22 -29 17 -29Z'],
  ['clay', 'M5 -22Q5 -31 13 -31Q21 -31 21 -22L19 -14H7Z' + discs('4,-23,3,1.7 22,-23,3,1.7')],
  ['rust', 'M5 -23Q5 -32 13 -32T21 -23L18 -25L16 -22.6L13 -25L10 -22.6L8 -25Z'],
  ['#F6C9A8', discs('13,-15,6,4')],
  ['coal', discs('9.5,-21.5,1 16.5,-21.5,1 11,-15.4,.8 15,-15.4,.8')],
];

export const HIGHLAND: Land = {
  terrain: [
    [
      'far',
      'M0 80L44 36Q52 30 60 38L100 68L134 50Q140 47 148 52L210 84L284 56L320 74L350 63Q356 61 362 64L400 80V200H0Z',
    ],
    ['middle', 'M0 92Q60 62 150 88T300 86T400 92V200H0Z'],
    ['hills', HILLS],
    ['field', FIELD],
  ],
  plants: [
    [
      heather,
      '116,112,.6 300,150,.8 176,150,.7 10,146,.9 18,192,1.1 36,195,.8 226,195,.8 322,193,1 386,195,1.2',
    ],
  ],
  paints: {
    far: ['#C9CCF0', '#CBC2EE', '#D6C0DA', '#D0D2F2'],
    middle: ['#AEB4E3', '#B5A2E3', '#C49CB4', '#B8BCE6'],
    hills: ['#CDEBB4', '#C3E0B4', '#E8CE9C', '#DEE2F8'],
    field: ['#B4DCA6', '#CDB4EC', '#E0A884', '#F9F9FF'],
    turf: ['#7FCB5B', 'leaf', '#D9A441', '#86AAB4'],
    turfShade: ['#4FAE66', 'pine', '#BC7F38', '#6C90A0'],
    flower: ['gold', 'pink', 'gold', 'white'],
  },
  air: [AIR.rain, AIR.butterflies, AIR.geese, AIR.snow],
  footprints: 'heather',
  ground: { light: ['#E6F4DE', '#EDE3FA', '#F9E4D6', SNOWY_GROUND], dark: '#1F1935' },
  dimLight: '#6E60A0',
  landmarks: [sheepHill, standingStones, stagRidge, beacon, keep],
  landmarkSpots: '236,128,1.05 146,108,.44 324,120,.36 372,108,.46 24,104,.42',
  animal: calf,
};
