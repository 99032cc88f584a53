import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { BANDS, type Band } from '@/config/ranks';
import { mixColours } from '@/utils/colours';

import { PAINTS, discs, type Drawing, type Paint } from './drawing';

export interface Swatch {
  name: MessageDescriptor;
  colour: `#${string}`;
}

// A profile stores places in these lists, so new colours go at the end.
export const SKINS: [Swatch, ...Swatch[]] = [
  { name: msg`Tan skin`, colour: '#D19A6B' },
  { name: msg`Fair skin`, colour: '#FAD7BD' },
  { name: msg`Golden skin`, colour: '#EBBB85' },
  { name: msg`Brown skin`, colour: '#A16A43' },
  { name: msg`Deep skin`, colour: '#6B432C' },
];

export const JACKETS: [Swatch, ...Swatch[]] = [
  { name: msg`Red jacket`, colour: '#F0484E' },
  { name: msg`Blue jacket`, colour: '#2F7DE1' },
  { name: msg`Teal jacket`, colour: '#0FA396' },
  { name: msg`Violet jacket`, colour: '#8A55E0' },
  { name: msg`Pink jacket`, colour: '#F86FC5' },
];

export interface Look {
  skin: number;
  jacket: number;
}

/** The figure faces right, with its feet at the origin of this box. */
export const FIGURE_BOX = { left: -24, top: -58, width: 48, height: 60 };

export interface FigurePart {
  drawing: Drawing;
  /** The height of the joint that it turns about, and how many degrees a stride swings it. */
  joint: number;
  swing: number;
}

const legAt = (x: number, cloth: Paint): Drawing => [
  [cloth, `M${x / 2} -19L${x} -4`, 5],
  ['bark', `M${x - 0.6} -2h3.6`, 4.2],
];

/** The figure's parts from the back to the front, with the kit of every band up to its own. */
export function figureParts(band: Band, look: Look): FigurePart[] {
  const skin = (SKINS[look.skin] ?? SKINS[0]).colour;
  const jacket = (JACKETS[look.jacket] ?? JACKETS[0]).colour;
  const sleeve = mixColours(jacket, PAINTS.coal, 0.22);
  const from = (first: Band, ...kit: Drawing) =>
    BANDS.indexOf(band) >= BANDS.indexOf(first) ? kit : [];

  const body: Drawing = [
    ...from('River', ['gold', 'M-9 -31v7', 11], ['ochre', 'M-14 -25v3', 4]),
    ...from('Highland', ['deep', discs('-11,-39.5,4.4')], ['ice', discs('-11,-39.5,1.6')]),
    [jacket, 'M-6.5 -30a6.5 6.5 0 0 1 13 0V-19q0 2 -2 2h-9q-2 0 -2 -2z'],
    ['coal', discs('-1.2,-44,6')],
    [skin, discs('1.6,-43,6')],
    ['coal', discs('4.6,-43.4,.9')],
    ...from('Canyon', ['flame', 'M-3.5 -36.5Q1 -34.5 5 -36.3M4 -35l2 5', 3]),
    ...from('Meadow', ['pine', 'M-5.5 -47a6.5 7.5 0 0 1 13 0z'], ['spruce', 'M-9 -46.6H11', 2.2]),
  ];
  const arm: Drawing = [
    ...from('Woodland', ['wood', 'M12 -38L10 -1', 2]),
    ...from(
      'Summit',
      ['glow', discs('18,-33,3,3.8')],
      ['bark', 'M12 -38q2 -5 6 -2v3M16 -36.6h4M16 -29.4h4', 1.4],
    ),
    [sleeve, 'M0 -31L3 -25L8.5 -24', 4.4],
    [skin, discs('11,-24,2.3')],
  ];
  return [
    { drawing: legAt(-3, '#1E2142'), joint: -19, swing: -30 },
    { drawing: legAt(3, '#2E3462'), joint: -19, swing: 30 },
    { drawing: body, joint: -19, swing: 1.5 },
    { drawing: arm, joint: -31, swing: -12 },
  ];
}
