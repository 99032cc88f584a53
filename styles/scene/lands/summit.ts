import { boxes, discs, sparkles, type Drawing } from '../drawing';
import { FIELD, HILLS, SNOWY_GROUND, type Land, type Landmark } from '../land';
import { flowers, rocks } from '../plants';
import { AIR } from '../seasons';

const iceCave: Landmark = {
  form: [
    ['shallows', 'M-62 0L-52 -36L-38 -42L-28 -68L-8 -60L8 -80L28 -56L42 -54L50 -28L62 0Z'],
    ['ice', 'M-62 0L-52 -36L-38 -42L-28 -68L-24 -34L-36 0ZM-8 -60L8 -80L10 -48L-10 -38Z'],
    ['water', 'M28 -56L42 -54L50 -28L62 0H36ZM-24 0Q-22 -40 2 -40Q26 -40 28 0Z'],
    ['deep', 'M-14 0Q-12 -27 3 -27Q18 -27 19 0Z'],
    ['white', 'M-16 -32Q2 -50 20 -32L16 -22L12 -33L7 -19L2 -34L-4 -23L-8 -33L-12 -24Z'],
  ],
  detail: [['white', sparkles('-44,-58,6 36,-70,5')]],
};

const balloon: Landmark = {
  form: [
    ['bark', 'M-9 -36L-5 -24M9 -36L5 -24', 1.1],
    ['red', 'M-9 -35C-44 -62 -26 -92 0 -92C26 -92 44 -62 9 -35Z'],
    ['cream', 'M-5 -35C-25 -62 -16 -92 0 -92C16 -92 25 -62 5 -35Z'],
    ['gold', 'M-2 -35C-9 -62 -6 -92 0 -92C6 -92 9 -62 2 -35Z'],
    ['wood', 'M-7 -25H7L5 -15H-5Z'],
    ['white', discs('-46,-9,10 -31,-14,13 -15,-6,10,7 18,-6,10,7 33,-13,13 49,-7,9')],
  ],
  detail: [['flame', discs('0,-31,2,3')]],
};

const peak: Landmark = {
  form: [
    ['slate', 'M-60 0L-30 -36L-22 -34L0 -76L20 -44L28 -46L60 0Z'],
    ['stone', 'M-60 0L-30 -36L-22 -34L0 -76L-2 -40L8 -22L-4 0Z'],
    ['white', 'M-18 -42L0 -76L20 -44L11 -48L5 -38L-3 -48L-10 -39Z'],
    ['coal', 'M0 -75V-93', 1.5],
    ['red', 'M.5 -94l18 5.5l-18 5.5z'],
  ],
  detail: [
    ['ice', 'M0 -76L20 -44L11 -48L5 -38L-1 -48Z'],
    ['white', 'M-64 1Q-44 -12 -24 -3Q0 -10 22 -3Q44 -12 64 1Z'],
  ],
};

const eaglePass: Landmark = {
  form: [
    ['slate', 'M-62 0L-54 -16L-42 -18L-32 0ZM32 0L42 -22L54 -18L62 0Z'],
    ['bark', 'M-48 -16V-48M48 -20V-52', 2.6],
    ['deep', 'M-42 -43l10 4.5l-4 11l-10 -4.5zM13 -35l11 -3l3 11l-11 3z'],
    ['red', 'M-29 -37l11 3l-3 11l-11 -3zM27 -39l10 -4.5l5 10.5l-10 4.5z'],
    ['gold', 'M-15 -34l11 1l-1 12l-11 -1z'],
    [
      'bark',
      'M-4 -66Q-22 -70 -34 -88L-26 -86L-28 -92L-20 -88L-20 -94Q-4 -86 4 -72Q6 -88 18 -96L18 -90L24 -93L21 -85L26 -86Q18 -76 14 -68Q8 -54 -12 -56Z',
    ],
    ['cream', 'M-8 -62L-25 -60L-22 -55L-23 -50L-9 -56Z' + discs('16,-66,7,5')],
  ],
  detail: [
    ['coal', 'M-48 -46Q0 -18 48 -50', 0.9],
    ['leaf', 'M-1 -33l11 -1l1 11.5l-11 1z'],
    ['orange', 'M21 -69q8 0 7 7l-7 -1z'],
    ['coal', discs('18.4,-67.4,1.1')],
  ],
  snow: 'M-57 -10L-54 -17L-42 -19L-38 -11L-47 -13ZM38 -14L42 -23L54 -19L57 -11L47 -16Z',
};

const observatory: Landmark = {
  form: [
    ['gold', 'M6 -52L32 -76', 8],
    ['chalk', 'M-32 -32a32 34 0 0 1 64 0Z'],
    ['white', 'M-32 -32A32 34 0 0 1 0 -66Q-14 -54 -14 -32Z'],
    ['coal', 'M2 -66Q10 -65 15 -62Q21 -48 21 -32H9Q9 -52 2 -66Z'],
    ['stone', boxes('-34,-32,68,32 -54,-18,22,18')],
    ['red', 'M-36 -32H36M-56 -19H-35', 4.4],
    ['glow', 'M-7 0V-14a7 7 0 0 1 14 0V0Z' + discs('-21,-16,4 21,-16,4 -44,-9,3')],
  ],
  detail: [
    ['coal', 'M28 -81L37 -71', 3.4],
    ['white', 'M-62 2Q-46 -7 -26 0L-8 2ZM12 2Q34 -8 52 2Z'],
  ],
};

const ibex: Drawing = [
  ['bark', 'M-9 -11L-10 -1M-5 -11V-1M4 -11V-1M7 -11L9 -1', 2.3],
  ['ochre', 'M13 -30Q10 -45 -1 -41Q-6 -38 -5 -32Q-2 -39 3 -38Q8 -37 9 -29Z'],
  [
    'wood',
    'M-12 -18L-15 -23L-9 -21H3L7 -28L3 -30L9 -31Q15 -32 20 -25Q19 -22 13 -23Q12 -9 5 -9H-7Q-13 -10 -12 -18Z',
  ],
  ['cream', 'M15 -23L18 -23L15 -17ZM-7 -9Q-1 -14 6 -9Z'],
  ['coal', discs('13.5,-27.5,1 19.4,-25,.9')],
];

export const SUMMIT: Land = {
  terrain: [
    ['far', 'M0 80L52 24L108 78L148 52L204 94L272 72L304 86L352 60L400 80V200H0Z'],
    [
      '#F6F7FF',
      'M52 24L78 49L64 45L55 55L45 44L30 48ZM352 60L378 71L362 70L353 77L345 70L332 71ZM148 52L166 65L150 63L132 62Z',
    ],
    ['hills', HILLS],
    ['field', FIELD],
    ['white', discs('180,152,22,3 196,156,16,2.4 330,134,24,3 20,128,26,3')],
  ],
  plants: [
    [rocks, '120,116,.7 300,152,.8 22,195,.9 300,195,.7'],
    [flowers, '48,195,.8 166,158,.6 226,194,.8 384,194,.9'],
  ],
  paints: {
    far: ['#AEBCE6', '#A6B2E0', '#B8AED8', '#BCC2EA'],
    hills: ['#C9D6F2', '#C2CEE8', '#D6C8DE', '#D3D9F5'],
    field: ['#F2FAF8', '#CDE8C4', '#EED9B0', '#FAFBFF'],
    trail: ['#CDD9F0', '#F4F1EA', '#FBF4EA', '#CDD3F0'],
    turf: ['white', 'lime', 'ochre', 'white'],
    grass: ['leaf', 'pine', 'rust', null],
    flower: ['heather', 'deep', null, null],
  },
  air: [AIR.birds, AIR.butterflies, AIR.geese, AIR.snow],
  footprints: 'slate',
  ground: { light: ['#E6F2F4', '#E8F4E4', '#F8EEDC', SNOWY_GROUND], dark: '#1B1C3C' },
  dimLight: '#6E5C94',
  landmarks: [iceCave, balloon, peak, eaglePass, observatory],
  landmarkSpots: '236,128,1.05 146,118,.4 20,78,.4 368,112,.44 324,126,.34 146,118,.4',
  animal: ibex,
};

/** The top itself, where the clouds lie below and the sky is left open for the stars. */
export const ABOVE_THE_CLOUDS: Drawing = [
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
];
