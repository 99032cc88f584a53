import { discs, type Drawing } from '../drawing';
import { FIELD, HILLS, type Land, type Landmark } from '../land';
import { flowers } from '../plants';
import { AIR, type Art } from '../seasons';

const oasis: Landmark = {
  form: [
    ['sand', 'M-62 -4Q-34 -20 -16 -50Q10 -24 60 -4Z'],
    ['ochre', 'M-16 -50Q-8 -30 -22 -20Q-28 -12 -18 -4H60Q10 -24 -16 -50Z'],
    ['leaf', discs('10,-2,38,8')],
    ['water', discs('8,-2,31,5.5')],
    ['bark', 'M34 -4Q38 -36 26 -64M42 -3Q50 -18 50 -38', 4],
    [
      'pine',
      'M26 -64Q6 -76 -2 -54Q12 -66 26 -64Q16 -88 4 -78Q18 -76 26 -64Q34 -88 48 -78Q34 -76 26 -64Q50 -72 54 -54Q40 -64 26 -64Z',
    ],
  ],
  detail: [
    [
      'leaf',
      'M50 -38Q34 -48 30 -30Q40 -39 50 -38Q44 -56 36 -51Q46 -48 50 -38Q58 -56 66 -47Q56 -46 50 -38Q68 -42 68 -27Q60 -37 50 -38Z',
    ],
    ['flower', discs('-22,-3,2.4 -16,2,2 38,3,2.4 46,-1,2')],
    ['rust', discs('24,-60,2.6 29,-59,2.6')],
  ],
};

const mesa: Landmark = {
  form: [
    ['clay', 'M-60 0L-38 -26L-33 -70H24L28 -44H33L35 -58H43L46 -22L62 0Z'],
    ['rust', 'M8 -70H24L28 -44H33L35 -58H43L46 -22L62 0H22L12 -26Z'],
    ['sand', 'M-33 -58H8M-35 -46H9M-38 -27H11', 2.2],
    ['turf', 'M-32 -71H23', 4],
  ],
  detail: [
    ['cream', 'M-30 -1L0 -9L-26 -16L-6 -23', 1.6],
    ['coal', 'M-8 -73V-88', 1.4],
    ['red', 'M-7.5 -89l13 4l-13 4z'],
  ],
  snow: 'M34 -57q5 -5 10 0zM27 -43q3 -4 7 0z',
};

const nomadCamp: Landmark = {
  form: [
    ['cream', 'M-60 0L-55 -28Q-36 -36 -26 -58Q-16 -36 4 -28L9 0Z'],
    [
      'red',
      'M-57 -26Q-36 -36 -26 -58Q-32 -36 -42 -26ZM-32 -26L-26 -58L-20 -26ZM6 -26Q-16 -36 -26 -58Q-20 -36 -10 -26Z',
    ],
    ['bark', 'M-38 0Q-28 -10 -26 -23Q-24 -10 -14 0Z'],
    ['wood', 'M20 0L21 -26M26 0L25 -26M39 0V-26M45 0L42 -26', 3],
    [
      'wood',
      'M17 -28Q17 -38 23 -41Q30 -56 38 -41Q46 -34 48 -42L49 -54Q54 -60 63 -53Q65 -48 55 -48Q56 -26 42 -23H22Z',
    ],
    ['deep', 'M23 -42Q30 -56 38 -42V-31H23Z'],
  ],
  detail: [
    ['deep', 'M-56 -25H5', 3.4],
    ['glow', discs('-26,-5,2.4,3.2')],
    ['gold', 'M23 -31H38', 2],
    ['coal', discs('55,-53.5,1')],
  ],
};

const arch: Landmark = {
  form: [
    [
      'rust',
      'M-44 0L-42 -50L-24 -72L16 -74L44 -60L50 -34L62 0H22L27 -30L18 -50L-2 -54L-18 -42L-20 -22L-12 0Z',
    ],
    [
      'clay',
      'M-64 0L-52 -20L-52 -48L-42 -54L-36 -76L-8 -82L22 -76L40 -62L41 -34L46 0H30L33 -32L23 -56L-4 -62L-25 -47L-29 -22L-26 0Z',
    ],
    ['sand', 'M-50 -20h18M-50 -36h20M35 -18h6M-36 -64L-10 -72L20 -68', 2],
  ],
  detail: [
    ['rust', 'M-2 1l3 -7h8l4 7z'],
    ['pine', 'M8 -8V-30M1 -24v4q0 3 7 3M15 -27v4q0 3 -7 3', 4],
    ['bark', 'M-58 -78q5 -4 8 2q3 -6 8 -2M44 -80q4 -3 6 2q2 -5 6 -2', 1.4],
  ],
  snow: 'M-38 -72L-36 -77L-8 -84L23 -77L33 -68L18 -72L6 -74L-8 -76L-22 -72Z',
};

const ropeBridge: Landmark = {
  form: [
    ['clay', 'M-64 0L-57 -30L-59 -58H-32L-30 -26L-22 0ZM24 0L32 -32L31 -66H56L57 -30L64 0Z'],
    ['rust', 'M-40 -58H-32L-30 -26L-22 0H-38ZM48 -66H56L57 -30L64 0H48Z'],
    ['wood', 'M-35 -72Q0 -48 35 -80M-22 -65v14M-10 -62v14M2 -62v14M14 -66v14M25 -72v14', 1.4],
    ['bark', 'M-35 -58Q0 -34 35 -66M-35 -57V-74M35 -65V-82', 3.4],
  ],
  detail: [
    ['sand', 'M-57 -44h15M-56 -26h15M34 -50h12M33 -30h13', 2],
    ['pond', 'M-22 0Q-6 -6 -4 -16H6Q8 -6 24 0Z'],
    ['red', 'M-35 -75l-12 3l12 4zM35 -83l12 3l-12 4z'],
  ],
  snow: 'M-60 -57q12 -7 24 0zM37 -65q10 -7 20 0z',
};

const cactus: Art = [
  [
    '#5BA36B',
    'M-2.5 0V-7Q-10.5 -7 -10.5 -13V-18a2.5 2.5 0 0 1 5 0V-14Q-5.5 -12 -2.5 -12V-24a2.5 2.5 0 0 1 5 0V-15Q5.5 -15 5.5 -17V-21a2.5 2.5 0 0 1 5 0V-16Q10.5 -10 2.5 -10V0Z',
  ],
  ['flower', discs('0,-26.5,2.8,2 -8,-20.5,2.4,1.8 8,-23.5,2.4,1.8')],
];

const roadrunner: Drawing = [
  ['slate', 'M-1 -11L-5 -5L-4 -.8h3M2 -11L5 -.8h3', 1.5],
  [
    'bark',
    'M-24 -27L-19 -29L-7 -19Q0 -21 5 -20L6 -28L2 -34L7 -32L7 -37L11 -33Q16 -32 15 -27Q12 -25 11 -18Q9 -9 0 -9Q-6 -9 -9 -15Z',
  ],
  [
    'cream',
    'M10 -26L13.6 -25.600Q11.6 -23 11 -18Q9 -9 0 -9Q-3 -9 -5 -10.400Q8 -12 10 -26Z' +
      discs('-4,-16,1.8,.8 1,-17,1.8,.8 11.6,-29.4,1.8'),
  ],
  ['teal', discs('8.4,-29,1.6,1.1')],
  ['coal', 'M14.6 -30.400L23 -28L14.6 -27Z' + discs('11.8,-29.4,1')],
];

export const CANYON: Land = {
  terrain: [
    ['far', 'M0 80L8 50H58L66 78H104L112 58H160L170 92H286L294 74H322L328 62H390L400 80V200H0Z'],
    ['middle', 'M7 62H60M110 70H162M326 72H394M294 82H398', 2],
    [
      'snow',
      'M7 54L8 49H58L60 56L44 53L30 57L18 53ZM110 62L112 57H160L162 63L146 61L130 64ZM326 66L328 61H390L393 67L372 65L352 68Z',
    ],
    ['hills', HILLS],
    ['field', FIELD],
  ],
  plants: [
    [cactus, '116,110,.6 300,148,.8 10,142,.9 388,197,1.1'],
    [flowers, '20,192,.9 176,152,.7 232,194,.8 326,192,.9'],
  ],
  paints: {
    far: ['#F2C4B2', '#F2BFA0', '#E8A68C', '#DDBDC0'],
    middle: ['#E9B09C', '#E9AC8B', '#DB9078', '#CFA9B0'],
    hills: ['#EEDCA6', '#F5CD9A', '#F2BC8E', '#F0DAD0'],
    field: ['#D9D48E', '#F0BA7C', '#E8A46E', '#FAF1EE'],
    trail: ['#FFF3DA', '#FFF3DA', '#FFEBD0', '#E8CFC4'],
    grass: ['leaf', 'wood', 'rust', '#B3A595'],
    flower: ['#F45FB0', null, 'red', 'white'],
  },
  air: [AIR.butterflies, AIR.birds, AIR.geese, AIR.snow],
  footprints: 'rust',
  ground: { light: ['#F7F1D0', '#FDEBCF', '#FCE2C8', '#F8ECE8'], dark: '#2B1B1C' },
  dimLight: '#905E58',
  landmarks: [oasis, mesa, nomadCamp, arch, ropeBridge],
  landmarkSpots: '236,128,1.05 146,116,.42 368,108,.48 322,122,.36 28,104,.42',
  animal: roadrunner,
};
