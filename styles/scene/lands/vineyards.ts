import { indices } from '@/utils/numbers';

import { boxes, discs, spotsOf, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { AIR, type Art } from '../seasons';

/** Takes "x,y,radius" for the top of each bunch and the size of its grapes. */
const bunches = (list: string) =>
  discs(
    spotsOf(list)
      .flatMap(([x, y, r]) =>
        spotsOf('-1.7,0 0,-.3 1.7,0 -.9,1.6 .9,1.6 0,3.2').map(([across, down]) => [
          x + across * r,
          y + down * r,
          r,
        ]),
      )
      .join(' '),
  );

const grapeCart: Landmark = {
  form: [
    [
      'grape',
      discs('-36,-44,8 -24,-50,9 -10,-55,9 4,-51,9 16,-44,8 -10,-42,14 -18,-61,6 -3,-63,6') +
        bunches('49,-23,3.6'),
    ],
    ['bush', 'M-27 -54Q-41 -52 -44 -63Q-31 -68 -27 -54ZM6 -57Q7 -72 21 -69Q20 -56 6 -57Z'],
    ['wood', 'M-48 -43H28L23 -17H-43ZM37 -19H61L58 0H40Z'],
    ['bark', 'M-46 -24L-66 -32M18 -17V-1' + discs('-14,-14,14'), 3.6],
  ],
  detail: [
    [
      'heather',
      discs(
        '-37,-47,3 -27,-53,3.2 -19,-47,3 -18,-62,3 -10,-54,3.2 -3,-64,3 -1,-48,3 6,-54,3 15,-47,3 46,-25,2 53,-24,2',
      ),
    ],
    [
      'bark',
      'M-46 -35H26M-45 -26H24M-14 -28V0M-28 -14H0M-24 -24L-4 -4M-4 -24L-24 -4M39 -13H59M40 -6H58',
      1.4,
    ],
    ['gold', discs('-14,-14,3.4')],
  ],
  snow: 'M-33 -54Q-28 -61 -24 -60Q-22 -69 -12 -67Q-2 -73 3 -62Q12 -61 13 -53Q4 -57 -3 -55Q-10 -61 -18 -55Q-26 -58 -33 -54Z',
};

const pergola: Landmark = {
  form: [
    ['clay', boxes('-50,-60,8,60 42,-60,8,60') + 'M-56 -3H56L62 4H-62Z'],
    [
      'bark',
      'M-58 -61H58M-14 -20L-18 -1M14 -20L18 -1M-34 -30V-1M-34 -13H-24V-1M34 -30V-1M34 -13H24V-1',
      3,
    ],
    [
      'crown',
      discs(
        '-50,-66,12,9 -30,-71,14,10 -6,-73,15,10 18,-71,14,10 42,-68,15,10 -52,-50,7 52,-52,7 -46,-34,5 47,-38,5',
      ),
    ],
    ['grapes', bunches('-30,-58,2.8 28,-58,2.8 -13,-60,2.2')],
    ['red', 'M-20 -25H20L22 -14H-22Z'],
  ],
  detail: [
    ['bark', 'M-44 -3Q-54 -12 -46 -22T-47 -44M48 -3Q40 -12 47 -24T46 -46', 1.4],
    ['crownLit', discs('-36,-75,7,4 -10,-78,8,4 16,-76,6,3.4 40,-73,7,3.6')],
    ['white', boxes('-15,-25,5,11 -2.5,-25,5,11 10,-25,5,11')],
    ['spruce', 'M-9 -25v-9l2 -3v-4h2v4l2 3v9zM7.5 -60h1v8h-1z'],
    ['glow', discs('8,-49,3.6,4.4') + 'M2 -25v-4l12 -3v7z'],
  ],
  snow: 'M-60 -62Q-56 -69 -40 -67Q0 -71 40 -67Q56 -69 60 -62Z',
};

const cellar: Landmark = {
  form: [
    ['turf', 'M-68 0Q-52 -66 -4 -66T66 0Z'],
    ['cream', 'M-36 0V-38L-6 -58L24 -38V0Z'],
    ['clay', 'M-40 -37L-6 -60L28 -37', 5],
    ['bark', 'M-22 0V-20a16 16 0 0 1 32 0V0Z' + discs('34,-10,11 56,-10,11 45,-29,11')],
    [
      'wood',
      discs('34,-10,8.4 56,-10,8.4 45,-29,8.4') + 'M-57 0Q-61 -11 -57 -22H-43Q-39 -11 -43 0Z',
    ],
    ['glow', 'M-6 0V-32a12.5 12.5 0 0 1 12.5 12.500V0Z'],
  ],
  detail: [
    ['bark', 'M-58 -6H-42M-58 -16H-42M34 -8v3M56 -8v3M45 -27v3', 1.6],
    ['spruce', 'M26 -92Q36 -70 30 -56H22Q16 -70 26 -92ZM40 -74Q48 -56 44 -44H37Q32 -56 40 -74Z'],
    ['grape', bunches('-6,-48,2')],
    ['sand', boxes('-33,-12,7,3.4 -31,-32,7,3.4 14,-28,7,3.4')],
  ],
  snow: 'M-44 -38L-6 -66L32 -38L27 -37L-6 -60L-39 -37ZM36 -36q9 -10 18 0z',
};

const hillVillage: Landmark = {
  form: [
    ['turf', 'M-70 0Q-44 -36 0 -38T70 0Z'],
    ['#F2B868', boxes('-6,-78,16,48 -46,-32,24,22 22,-42,22,22')],
    ['cream', boxes('-30,-52,26,24 -16,-26,28,22 26,-20,24,17')],
    [
      'clay',
      'M-9 -77L2 -93L13 -77ZM-34 -51L-28 -61H-6L-1 -51ZM-50 -31L-44 -40H-25L-19 -31ZM18 -41L24 -51H42L48 -41ZM-20 -25L-14 -35H10L16 -25ZM22 -19L28 -28H48L54 -19Z',
    ],
    ['spruce', discs('-56,-17,4.5,15 16,-48,3.6,13 59,-12,4,12')],
    [
      'bark',
      'M-1.5 -64v-6a3.5 3.5 0 0 1 7 0v6zM-5 -4v-8a3 3 0 0 1 6 0v8z' +
        boxes('-24,-46,4,6 -41,-26,4,6 35,-37,4,6 41,-15,4,6'),
    ],
  ],
  detail: [
    ['flame', boxes('-14,-46,4,6 -31,-26,4,6 27,-37,4,6 -13,-21,4,6 5,-21,4,6 31,-15,4,6')],
    ['white', discs('2,-55,3.6')],
    ['bark', 'M2 -57v2h2', 0.9],
    ['bush', discs('-28,-5,8,5 -38,-3,6,4 18,-3,6,4')],
  ],
  snow: 'M-5 -83L2 -94L9 -83ZM-32 -55L-28 -62H-6L-3 -55ZM-48 -35L-44 -41H-25L-21 -35ZM20 -45L24 -52H42L46 -45ZM-18 -29L-14 -36H10L14 -29ZM24 -23L28 -29H48L52 -23Z',
};

const chateau: Landmark = {
  form: [
    ['cream', boxes('-38,-44,76,44')],
    ['sand', boxes('-56,-52,20,52 36,-52,20,52') + 'M-12 0V-50L0 -60L12 -50V0Z'],
    [
      'slate',
      'M-60 -51L-46 -84L-32 -51ZM32 -51L46 -84L60 -51ZM-36 -43L-28 -64H28L36 -43H12V-50L0 -60L-12 -50V-43Z',
    ],
    ['deep', boxes('-32,-37,6,11 -22,-37,6,11 16,-37,6,11 26,-37,6,11 -32,-19,6,11 26,-19,6,11')],
    [
      'glow',
      boxes('-49,-42,6,10 43,-42,6,10 -49,-23,6,10 43,-23,6,10 -22,-19,6,11 16,-19,6,11') +
        discs('0,-44,4'),
    ],
    ['grape', 'M-7 0V-16a7 7 0 0 1 14 0V0ZM-46 -94l13 4l-13 4zM46 -94l13 4l-13 4z'],
  ],
  detail: [
    ['basalt', 'M-46 -84L-32 -51H-42ZM46 -84L60 -51H50Z' + boxes('-22,-71,5,8 17,-71,5,8')],
    ['coal', 'M-46 -83V-94M46 -83V-94M-8 -29H8M-8 -33H8M-8 -33v4M0 -33v4M8 -33v4', 1.1],
    ['bush', discs('-60,-4,8,6 -26,-1,12,4 26,-1,12,4 60,-4,8,6')],
    [
      'flower',
      discs('-62,-6,1.6 -56,-3,1.6 -30,-2,1.5 -22,-2,1.5 22,-2,1.5 30,-2,1.5 58,-6,1.6 63,-3,1.6'),
    ],
  ],
  snow: 'M-53 -68L-46 -85L-39 -68L-46 -71ZM39 -68L46 -85L53 -68L46 -71ZM-31 -57L-28 -65H28L31 -57Q18 -54 8 -59L0 -62L-8 -59Q-18 -54 -31 -57Z',
};

const cypress: Art = [['#4C9A72', 'M0 -34Q8 -14 3 0H-3Q-8 -14 0 -34Z']];

const vine: Art = [
  ['bark', 'M-1 0V-10L-8 -14l1 -1.500L0 -12L7 -15.500l1 1.500L1 -10V0Z'],
  ['crown', discs('-6,-15,5,4 0,-18,5,4 6,-15,5,4')],
  ['grapes', 'M-8.5 -12q3 -3 6 0l-3 7zM2.5 -12q3 -3 6 0l-3 7z'],
];

const hedgehog: Drawing = [
  ['wood', 'M-7 -4V-1h2M5 -4V-1h2', 2.2],
  ['#F0CFA0', 'M-10 -4L4 -17Q11 -15 13 -11L19 -8Q14 -3 4 -3Z'],
  [
    'bark',
    'M-13 -3L-17 -6L-14 -8L-17 -12L-13 -13L-14 -18L-9 -17L-8 -22L-4 -19L-1 -23L2 -19L6 -21L6 -17L10 -16Q3 -13 3 -4Z',
  ],
  ['wood', 'M-10 -8l-2 -1M-7 -13l-2 -2M-2 -15l-1 -2M-3 -8l-2 -2', 1.1],
  ['grape', discs('-5,-23,2.4 -1,-25,2.4 -4.5,-27,2.2')],
  ['coal', discs('10,-10.6,1.1 18.6,-8.2,1.5')],
];

/** Rows that fan out down the hill, with each vine larger than the one behind it. */
const VINE_ROWS = discs(
  spotsOf(
    '14,103,-4 40,100,-3.4 128,107,-2.4 152,111,-1.4 176,113,-.4 296,97,2 324,95,3.4 352,96,4.8 380,101,6',
  )
    .flatMap(([x, y, lean]) =>
      indices(9).map((vine) => [
        x + lean * vine,
        y + vine * (3 + vine / 4),
        3 + vine / 2,
        2 + vine / 4,
      ]),
    )
    .join(' '),
);

export const VINEYARDS: Land = {
  terrain: [
    ['far', 'M0 80Q50 50 120 66T250 72T400 80V200H0Z'],
    ['middle', 'M0 90Q80 70 170 86T320 80T400 90V200H0Z'],
    ['hills', HILLS],
    ['heath', VINE_ROWS],
    ['field', FIELD],
  ],
  plants: [
    [cypress, '8,92,.9 20,90,.7 112,84,.6 122,84,.8 170,90,.6 384,92,.7 394,94,.9'],
    [vine, '12,198,1 36,199,.9 388,198,1'],
  ],
  paints: {
    far: ['#D3D6F0', '#D0CBEA', '#E6C4C8', '#CDD2EE'],
    middle: ['#C4E2B0', '#D2DC9C', '#EBBE94', '#D8DFF4'],
    hills: ['#EAE8BC', '#F4E2A8', '#F5D8A4', '#E4E9F8'],
    field: ['#CDE8A2', '#CFE08E', '#EDC080', '#FAFAFF'],
    heath: ['#A8D880', '#9CCC7A', '#E59A6C', '#CBCBE4'],
  },
  air: [AIR.petals, AIR.birds, AIR.leaves, AIR.snow],
  footprints: 'grape',
  ground: { light: ['#EEF6D6', '#F7F2CE', '#FAE6CC', SNOWY_GROUND], dark: '#261B2E' },
  dimLight: '#74667E',
  landmarks: [grapeCart, pergola, cellar, hillVillage, chateau],
  landmarkSpots: '236,130,1.05 150,134,.32 326,122,.36 146,102,.36 362,100,.42',
  animal: hedgehog,
};
