import { BANDS, LAND_IDS, type LandId, type Season } from '@/config/lands';
import type { Band } from '@/config/ranks';

import { discs, type Drawing, type Paint } from './drawing';
import { NIGHT } from '../skies';
import type { Theme } from '../theme';

/** Every land is drawn in a box of this size. */
export const LAND_BOX = { width: 400, height: 200 };

export interface Land {
  /** Stretches to the width of the screen. */
  terrain: Drawing;
  trail: Paint;
  footprints: Paint;
  /** The nearest strip, which runs on under whatever stands below the scene. */
  ground: Record<Theme['scheme'], `#${string}`>;
  /** Its light in the dark theme, away from Home. Text can be read even over its snow. */
  dimLight: string;
  /** Plants and rocks with their spots, behind the landmarks and in front of the trail. */
  behind: [Drawing, string][];
  inFront: [Drawing, string][];
  /** The newest landmark's spot, and then where each of the first four stands once passed. */
  landmarkSpots: string;
}

const tree: Drawing = [
  ['wood', 'M0 0V-10', 2.4],
  ['#7CC663', discs('0,-18,9 -6,-13,6 6,-13,6')],
];
const fir: Drawing = [
  ['#3FA27E', 'M0 -40L9 -24H5L13 -12H8L16 -2H2V2H-2V-2H-16L-8 -12H-13L-5 -24H-9Z'],
  ['#2F8A6C', 'M0 -40L9 -24H5L13 -12H8L16 -2H2V2H0Z'],
];
const farFirs: Drawing = [
  ['#8CCDB4', 'M-30 0L-20 -30L-13 -10L-3 -42L7 -12L15 -32L21 -12L26 -24L34 0Z'],
];
const daisies: Drawing = [
  ['leaf', 'M0 0V-8M8 1V-4M-7 1l-1 -5', 1.2],
  ['white', discs('0,-9,3.4 8,-5,2.6')],
  ['gold', discs('0,-9,1.3 8,-5,1 -8,-5,2')],
];
const toadstool: Drawing = [
  ['cream', 'M0 0V-5', 3],
  ['red', 'M-6 -4a6 6 0 0 1 12 0z'],
];
const reeds: Drawing = [
  ['pine', 'M0 0V-16M-4 0L-7 -12M4 0Q5 -8 10 -13', 1.4],
  ['bark', 'M0 -16v-5M-7 -12l-1 -4', 3],
];
const cactus: Drawing = [['#5BA36B', 'M0 0V-24M-8 -18v5q0 4 8 4M8 -21v5q0 4 -8 4', 5]];
const heather: Drawing = [
  ['heather', discs('-6,-4,2.6,5 0,-6,2.8,7 6,-4,2.6,5')],
  ['pink', discs('-6,-7,1.4 0,-10,1.6 6,-7,1.4')],
];
const rocks: Drawing = [
  ['stone', 'M-12 0L-8 -8L0 -11L7 -5L12 -6L16 0Z'],
  ['white', 'M-9 -6L-8 -8L0 -11L5 -6.5L-2 -7.5Z'],
];

// The nearer layers meet both edges at the same heights, so that one land runs on into the next.
const HILLS = 'M0 104Q50 88 120 102T260 102T400 104V200H0Z';
const FIELD = 'M0 138Q70 122 170 138T400 138V200H0Z';

const SNOWFIELD: Pick<Land, 'trail' | 'footprints' | 'ground' | 'dimLight' | 'inFront'> = {
  trail: '#CDD3F0',
  footprints: 'slate',
  ground: { light: '#EEF0FC', dark: NIGHT.ground },
  dimLight: '#6E5C94',
  inFront: [[rocks, '22,194,.9 300,194,.7']],
};

export const LANDS: Record<Band, Land> = {
  Meadow: {
    terrain: [
      ['#BFE3D0', 'M0 80Q60 44 140 72T290 66T400 80V200H0Z'],
      ['#BFE493', 'M0 96Q120 66 230 84T400 88V200H0Z'],
      ['#E6F2AC', HILLS],
      ['#BCE48E', FIELD],
    ],
    trail: '#FFF6DC',
    footprints: 'leaf',
    ground: { light: '#EAF7CF', dark: '#17281F' },
    dimLight: '#547C60',
    behind: [[tree, '52,96,.9 68,98,1.2 112,82,.6 124,82,.7 292,90,.7 392,124,1.3']],
    inFront: [[daisies, '18,188,1 150,156,.7 214,194,.9 292,152,.7 330,192,1 384,194,.9']],
    landmarkSpots: '236,128,1.05 142,108,.44 326,110,.46 24,124,.36 368,106,.34',
  },
  Woodland: {
    terrain: [
      ['#B4DDD6', 'M0 80Q70 36 160 66T300 58T400 80V200H0Z'],
      ['#8CCDB4', 'M0 92Q100 76 200 88T400 88V200H0Z'],
      ['#BEE8C4', HILLS],
      ['#9AD8AC', FIELD],
    ],
    trail: '#F2E2BC',
    footprints: 'pine',
    ground: { light: '#D9F4E4', dark: '#112726' },
    dimLight: '#4C7C74',
    behind: [
      [farFirs, '26,92,1 96,86,.8 170,88,.9 290,94,1 366,94,1.1'],
      [fir, '10,140,1.7 52,108,1.1 112,106,.9 296,112,.8 394,128,1.6'],
    ],
    inFront: [[toadstool, '20,192,1.2 31,194,.8 296,152,.9 334,192,1.1']],
    landmarkSpots: '236,128,1.05 150,108,.48 176,134,.34 318,130,.34 346,108,.42',
  },
  River: {
    terrain: [
      ['#B1CFEE', 'M0 80L48 42L92 68L158 26L232 74L300 38L356 66L400 80V200H0Z'],
      [
        '#F4FAFF',
        'M158 26L181 41L168 39L159 46L150 38L136 40ZM300 38L318 47L306 47L299 52L294 46L283 47Z',
      ],
      ['#B4E0C8', 'M0 96Q80 70 190 88T400 86V200H0Z'],
      ['#9AD7B2', HILLS],
      [
        'water',
        'M196 89C262 98 172 102 178 122C184 146 330 138 400 160V128C350 120 300 122 284 112C268 104 240 106 246 100C250 94 220 92 196 89Z',
      ],
      ['ice', 'M300 130h22M330 138h26', 1.4],
      ['#B5E5B4', 'M0 138Q70 122 170 140T400 156V200H0Z'],
    ],
    trail: '#F7ECCB',
    footprints: 'deep',
    ground: { light: '#E1F4E6', dark: '#12242F' },
    dimLight: '#487298',
    behind: [[fir, '14,112,.9 38,104,1.1 112,100,.6 374,102,.8 392,108,1']],
    inFront: [[reeds, '16,194,1 172,146,.7 388,196,1.2']],
    landmarkSpots: '234,130,1 318,142,.34 334,128,.4 160,112,.44 296,104,.3',
  },
  Canyon: {
    terrain: [
      [
        '#F2BFA0',
        'M0 80L8 50H58L66 78H104L112 58H160L170 92H286L296 62H322L328 40H388L400 80V200H0Z',
      ],
      ['#E9AC8B', 'M8 62H59M112 70H161M326 54H390M296 74H396', 2],
      ['#F5CD9A', HILLS],
      ['#F0BA7C', FIELD],
    ],
    trail: '#FFF3DA',
    footprints: 'rust',
    ground: { light: '#FDEBCF', dark: '#2B1B1C' },
    dimLight: '#905E58',
    behind: [[cactus, '112,110,.6 300,146,.8 12,140,.9']],
    inFront: [[cactus, '388,196,1.1']],
    landmarkSpots: '236,128,1.05 148,116,.42 366,106,.48 318,120,.36 30,104,.42',
  },
  Highland: {
    terrain: [
      [
        '#CBC2EE',
        'M0 80L44 36Q52 30 60 38L100 68L134 50Q140 47 148 52L210 84L290 54L316 62L346 38Q352 34 358 40L400 80V200H0Z',
      ],
      ['#B5A2E3', 'M0 92Q60 62 150 88T300 84T400 92V200H0Z'],
      ['#C3E0B4', HILLS],
      ['#CDB4EC', FIELD],
    ],
    trail: '#F7EEDF',
    footprints: 'heather',
    ground: { light: '#EDE3FA', dark: '#1F1935' },
    dimLight: '#6E60A0',
    behind: [[heather, '116,112,.6 300,150,.8 176,150,.7 10,146,.9']],
    inFront: [[heather, '18,192,1.1 36,195,.8 226,195,.8 322,193,1 386,195,1.2']],
    landmarkSpots: '236,128,1.05 146,108,.44 322,118,.36 370,106,.46 24,104,.42',
  },
  Summit: {
    ...SNOWFIELD,
    terrain: [
      ['#AEB4E2', 'M0 80L52 24L108 78L148 52L204 94L272 72L298 80L346 34L400 80V200H0Z'],
      [
        '#F6F7FF',
        'M52 24L78 49L64 45L55 55L45 44L30 48ZM346 34L370 54L356 52L347 60L339 51L326 53ZM148 52L166 65L150 63L132 62Z',
      ],
      ['#C9D0F2', HILLS],
      ['#FAFBFF', FIELD],
    ],
    behind: [[rocks, '120,116,.7 300,150,.8']],
    landmarkSpots: '236,128,1.05 148,116,.4 312,62,.42 350,112,.46 24,108,.36',
  },
};

/** The top itself, where the clouds lie below and the sky is left open for the stars. */
export const TOP_LAND: Land = {
  ...SNOWFIELD,
  terrain: [
    ['#AEB4E2', 'M0 104L36 72L84 112L150 96L196 122L290 104L330 116L368 98L400 116V200H0Z'],
    ['#F6F7FF', 'M36 72L56 89L44 86L37 93L30 85L19 87ZM368 98L384 107L370 106L355 104Z'],
    [
      '#DADDF8',
      'M0 126H400V200H0Z' +
        discs(
          '14,126,30,11 70,128,34,12 150,126,30,10 206,128,34,10 280,127,36,10 340,128,30,11 392,126,28,10',
        ),
    ],
    ['#FAFBFF', 'M0 150Q90 130 220 142T400 150V200H0Z'],
  ],
  dimLight: '#586294',
  behind: [],
  landmarkSpots: '246,146,.68 176,128,.26 20,62,.34 322,126,.32 296,150,.26',
};

export const GROUND = 'M0 192Q90 200 200 193T400 192V204H0Z';

export const bandLike = (land: LandId) => BANDS[LAND_IDS.indexOf(land) % BANDS.length] ?? 'Meadow';

/** The nearest strip of a land, which runs on under whatever stands below the scene. */
export const groundOf = (land: LandId, _season: Season, scheme: Theme['scheme']) =>
  LANDS[bandLike(land)].ground[scheme];
