import { boxes, discs, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { flowers } from '../plants';
import { AIR, type Art } from '../seasons';

const cottage: Landmark = {
  form: [
    ['rust', boxes('17,-70,9,22')],
    ['cream', boxes('-36,-36,72,36')],
    ['clay', 'M-44 -34L-28 -62H28L44 -34Z'],
    ['red', 'M-8 0V-19a8 8 0 0 1 16 0V0Z'],
    ['glow', boxes('-28,-25,13 15,-25,13') + discs('4,-11,1.3')],
    ['bush', discs('-42,-7,9 -31,-3,6 42,-6,8 51,-3,5')],
  ],
  detail: [
    ['white', discs('24,-76,4 31,-83,5.5 41,-86,4')],
    ['sand', boxes('-36,-34,72,4')],
    ['rust', 'M-31 -53H31M-36 -44H36', 1.2],
    ['bark', boxes('-28,-25,13 15,-25,13') + 'M-21.5 -25v13M21.5 -25v13', 1.4],
    ['stone', boxes('-12,-1,24,4')],
    ['flower', discs('-44,-10,1.8 -38,-5,1.8 -30,-5,1.6 41,-9,1.8 48,-4,1.6')],
  ],
  snow: 'M-41 -41L-29 -64H29L41 -41Q33 -37 26 -42Q17 -36 9 -42Q0 -37 -9 -42Q-18 -36 -26 -42Q-33 -37 -41 -41ZM15 -69q6 -6 13 0z',
};

const appleTree: Landmark = {
  form: [
    [
      'bark',
      'M-25 0Q-20 -18 -22 -36L-42 -52L-40 -54L-30 -48L-34 -66L-31 -67L-26 -46L-20 -42L-19 -78H-16L-15 -56L-4 -70L-2 -68L-14 -50V-41L8 -56L10 -54L-14 -34Q-16 -18 -11 0Z',
    ],
    ['blossom', discs('-18,-60,24 -38,-48,16 4,-49,17 -18,-44,14')],
    ['blossomLit', discs('-25,-68,13 -40,-53,8')],
    ['fruit', discs('-32,-44,3 -14,-52,3 -6,-68,3 8,-47,3 -27,-62,3 -36,-2,2.6')],
    ['coal', 'M8 0V-25M42 0V-25', 2.4],
    ['wood', 'M4 -23H46M4 -17H46', 4],
    ['bark', 'M2 -10H48', 4],
  ],
  detail: [],
  snow: discs(
    '25,-25.5,22,2 25,-12.5,24,2 -41,-55,4,2 8,-57,4,2 -17.5,-79,3.4,2 -32,-68,3.4,2 -18,0,16,3',
  ),
};

const duckPond: Landmark = {
  form: [
    ['grass', 'M-44 -10l-3 -28M-38 -12v-34M-32 -14l4 -22M46 -12l3 -20', 1.8],
    ['turf', discs('0,-9,57,16')],
    ['pond', discs('0,-9,52,13')],
    [
      'white',
      'M-26 -26Q-14 -19 -2 -23L0 -34H8Q7 -26 11 -19Q12 -7 -4 -7Q-24 -6 -26 -26Z' + discs('5,-35,7'),
    ],
    ['gold', discs('22,-11,6,4 26,-17,3.4 37,-11,5,3.5 40,-16,3')],
    ['clay', 'M11 -37l8 3l-8 2zM29 -18l4 1.5l-4 1zM42.5 -17l4 1.5l-4 1z'],
  ],
  detail: [
    ['bark', 'M-47 -38l-1 -7M-38 -46v-8M-28 -36l1 -6M49 -32l1 -6', 4.4],
    ['ice', 'M-24 -4h34M18 -5h20M-42 -10h10', 1.4],
    ['chalk', 'M-17 -18Q-6 -21 1 -17Q-6 -8 -17 -18Z'],
    ['coal', discs('7,-36,1.2')],
  ],
};

const laneGate: Landmark = {
  form: [
    ['trail', 'M-26 2Q-18 -22 12 -34H22Q6 -22 26 2Z'],
    ['pine', discs('44,-46,14,30')],
    ['bush', discs('-42,-16,17 -54,-9,10 -36,-30,11 42,-13,15 54,-8,9')],
    ['bushLit', discs('-46,-23,8 -38,-34,5 38,-19,7')],
    ['wood', 'M-24 -6H24M-24 -14H24M-24 -22H24M-24 -30H24L-24 -6', 2.8],
    ['bark', 'M-26 0V-37M26 0V-37', 5],
  ],
  detail: [
    ['red', discs('-50,-10,2 -38,-12,2 -33,-26,2 47,-12,2 38,-6,2')],
    ['wood', 'M-35 -45l6 1a5 5 0 1 1 5 6q-7 1 -11 -7z'],
    ['orange', discs('-22.6,-41.4,2.8')],
    ['coal', discs('-23,-45,.8') + 'M-19.6 -45.4l3 1l-3 1z'],
  ],
  snow: 'M33 -64Q44 -89 55 -64Q49 -60 44 -65Q39 -60 33 -64ZM-22 -31q22 -5 44 0z',
};

const windmill: Landmark = {
  form: [
    ['cream', 'M-19 0L-11 -52H11L19 0Z'],
    ['sand', 'M7 0L4 -52H11L19 0Z'],
    ['red', 'M-14 -50Q-12 -68 0 -69Q12 -68 14 -50Z'],
    [
      'white',
      'M6 -61l26 -22l8 9l-26 22zM5 -50l22 26l-9 8l-22 -26zM-6 -51l-26 22l-8 -9l26 -22zM-5 -62l-22 -26l9 -8l22 26z',
    ],
    ['bark', 'M-33 -28L33 -84M-28 -89L28 -23', 2.2],
    ['gold', 'M26 0a12 17 0 0 1 24 0zM-46 0a9 12 0 0 1 18 0z'],
  ],
  detail: [
    ['bark', 'M-6 0V-10a5 5 0 0 1 10 0V0Z'],
    ['glow', discs('-1,-27,3.5')],
    ['coal', discs('0,-56,3.2')],
    ['ochre', 'M33 -3l2 -8M42 -3l-1 -7M-37 -2v-6', 1.3],
    [
      'chalk',
      'M15 -68l7 8M24 -76l7 8M12 -42l-8 7M20 -32l-8 7M-15 -44l-7 -8M-24 -36l-7 -8M-12 -70l8 -7M-20 -80l8 -7',
      1,
    ],
  ],
  snow: 'M28 -9q10 -18 20 0q-5 -3 -10 0q-5 -3 -10 0zM-44 -7q7 -12 14 0z',
};

const tree: Art = [
  ['wood', 'M-1.2 0V-11L-7 -18l1 -1L-1 -14V-25H1V-15L6 -21l1 1L1.2 -12V0Z'],
  ['blossom', discs('0,-18,9 -6,-13,6 6,-13,6')],
];

const rabbit: Drawing = [
  ['white', discs('-13,-8,3.8')],
  ['#A9744A', discs('4,-25,2.3,7 -4,-1.6,7,1.8')],
  ['#C99566', discs('-3,-9,10,8 8,-16,6.2,5.2 8,-26,2.4,7.4 6,-4,2.4,4.2')],
  ['cream', discs('6,-9,3,3.4 11.6,-14,2.8,2.2')],
  ['pink', discs('8.2,-26,1,4.8 14,-15.6,1.1')],
  ['coal', discs('10,-17.4,1.1')],
];

export const MEADOW: Land = {
  terrain: [
    ['far', 'M0 80Q60 44 140 72T290 70T400 80V200H0Z'],
    ['middle', 'M0 96Q120 66 230 84T400 88V200H0Z'],
    ['hills', HILLS],
    ['field', FIELD],
  ],
  plants: [
    [tree, '52,96,.9 68,98,1.2 112,82,.6 124,82,.7 292,90,.7 392,124,1.3'],
    [flowers, '18,190,1 150,156,.7 214,194,.9 292,152,.7 330,192,1 384,194,.9'],
  ],
  paints: { flower: ['pink', 'red', 'clay', null] },
  air: [AIR.petals, AIR.butterflies, AIR.leaves, AIR.snow],
  footprints: 'wood',
  ground: { light: ['#E3F8D6', '#EAF7CF', '#FAEDC8', SNOWY_GROUND], dark: '#17281F' },
  dimLight: '#547860',
  landmarks: [cottage, appleTree, duckPond, laneGate, windmill],
  landmarkSpots: '236,128,1.05 146,108,.44 326,110,.46 24,116,.36 368,106,.34',
  animal: rabbit,
};
