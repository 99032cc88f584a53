import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { translated } from '@/utils/translated';

import { BANDS, LANDMARK_NUMBERS, type EachLandmark } from './lands';

export { BANDS };
export type Band = (typeof BANDS)[number];

export interface Rank {
  level: number;
  rankName: string;
  band: Band;
  xpRequired: number;
  /** Said once, in this rank's celebration. */
  line: string;
}

export const LEVELS_PER_BAND = 5;
export const TOP_LEVEL = 30;
export const XP_PER_STAR = 50_000;

/** What the figure gains on entering each band, and keeps. */
export const KIT_NAMES = translated<Band>({
  Meadow: msg`a sun hat`,
  Woodland: msg`a walking staff`,
  River: msg`a rucksack`,
  Canyon: msg`a scarf`,
  Highland: msg`a bedroll`,
  Summit: msg`a lantern`,
});

const WORDS: Record<Band, EachLandmark<[name: MessageDescriptor, line: MessageDescriptor]>> = {
  Meadow: [
    [
      msg({ message: 'Doorstepper', context: 'rank' }),
      msg`Every trail in the world starts at a door.`,
    ],
    [
      msg({ message: 'Saunterer', context: 'rank' }),
      msg`No hurry, no map, and already on your way.`,
    ],
    [msg({ message: 'Ambler', context: 'rank' }), msg`Your feet have found a rhythm of their own.`],
    [
      msg({ message: 'Lane Walker', context: 'rank' }),
      msg`The lane bends, and you want to see why.`,
    ],
    [
      msg({ message: 'Meadow Roamer', context: 'rank' }),
      msg`Long grass behind you, tall trees ahead.`,
    ],
  ],
  Woodland: [
    [msg({ message: 'Rambler', context: 'rank' }), msg`The first leaves close over your head.`],
    [
      msg({ message: 'Path Seeker', context: 'rank' }),
      msg`Where the track fades, you find the next one.`,
    ],
    [
      msg({ message: 'Fern Strider', context: 'rank' }),
      msg`Knee-deep in green and not slowing down.`,
    ],
    [
      msg({ message: 'Trail Scout', context: 'rank' }),
      msg`Others could follow the marks you leave.`,
    ],
    [
      msg({ message: 'Forest Ranger', context: 'rank' }),
      msg`You know these woods. Is that water you hear?`,
    ],
  ],
  River: [
    [msg({ message: 'Brook Hopper', context: 'rank' }), msg`Stone to stone, and both socks dry.`],
    [
      msg({ message: 'Ford Finder', context: 'rank' }),
      msg`There is always a way across. You found it.`,
    ],
    [msg({ message: 'Wayfarer', context: 'rank' }), msg`The river keeps moving, and so do you.`],
    [msg({ message: 'Bridge Crosser', context: 'rank' }), msg`The far bank is the near bank now.`],
    [
      msg({ message: 'River Guide', context: 'rank' }),
      msg`You have followed every bend to the source.`,
    ],
  ],
  Canyon: [
    [
      msg({ message: 'Dune Trekker', context: 'rank' }),
      msg`Warm sand, wide sky, one line of footprints.`,
    ],
    [
      msg({ message: 'Mesa Marcher', context: 'rank' }),
      msg`Steep on the way up, level on top. Enjoy it.`,
    ],
    [msg({ message: 'Nomad', context: 'rank' }), msg`Home is wherever today’s walk ends.`],
    [msg({ message: 'Rim Walker', context: 'rank' }), msg`Look down: you walked all of that.`],
    [
      msg({ message: 'Pathfinder', context: 'rank' }),
      msg`There was no way through until you made one.`,
    ],
  ],
  Highland: [
    [
      msg({ message: 'Hill Climber', context: 'rank' }),
      msg`The ground tilts up, and your legs say yes.`,
    ],
    [
      msg({ message: 'Moor Voyager', context: 'rank' }),
      msg`Heather to the horizon, and the wind for company.`,
    ],
    [
      msg({ message: 'Ridge Rover', context: 'rank' }),
      msg`A valley on each side and the sky in front.`,
    ],
    [
      msg({ message: 'Trailblazer', context: 'rank' }),
      msg`From here on, the path is wherever you step.`,
    ],
    [
      msg({ message: 'Highland Warden', context: 'rank' }),
      msg`The hills are yours. Only snow lies higher.`,
    ],
  ],
  Summit: [
    [
      msg({ message: 'Glacier Pilgrim', context: 'rank' }),
      msg`Slow and steady carves mountains. Ask the ice.`,
    ],
    [
      msg({ message: 'Cloud Walker', context: 'rank' }),
      msg`The weather is happening below you now.`,
    ],
    [msg({ message: 'Peak Chaser', context: 'rank' }), msg`There it is: the top, in plain sight.`],
    [msg({ message: 'Sky Strider', context: 'rank' }), msg`Thin air, sure feet, one stone to go.`],
    [
      msg({ message: 'Cairn Keeper', context: 'rank' }),
      msg`Thirty stones, and you carried every one.`,
    ],
  ],
};

export const RANKS: readonly Rank[] = BANDS.flatMap((band, bandIndex) =>
  LANDMARK_NUMBERS.map((place) => {
    const level = bandIndex * LEVELS_PER_BAND + place + 1;
    const [name, line] = WORDS[band][place];
    return {
      level,
      band,
      xpRequired: 250 * (level - 1) * level,
      get rankName() {
        return t(name);
      },
      get line() {
        return t(line);
      },
    };
  }),
);
