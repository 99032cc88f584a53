import { BANDS } from './lands';

export { BANDS };
export type Band = (typeof BANDS)[number];

export interface Rank {
  level: number;
  rankName: string;
  band: Band;
  xpRequired: number;
  /** What this rank adds to the scene. */
  landmark: string;
  /** Said once, in this rank's celebration. */
  line: string;
}

export const LEVELS_PER_BAND = 5;
export const TOP_LEVEL = 30;
export const XP_PER_STAR = 50_000;

/** What the figure gains on entering each band, and keeps. */
export const KIT_NAMES: Record<Band, string> = {
  Meadow: 'a sun hat',
  Woodland: 'a walking staff',
  River: 'a rucksack',
  Canyon: 'a scarf',
  Highland: 'a bedroll',
  Summit: 'a lantern',
};

const WORDS: Record<Band, [rankName: string, landmark: string, line: string][]> = {
  Meadow: [
    ['Doorstepper', 'a cottage with a red door', 'Every trail in the world starts at a door.'],
    ['Saunterer', 'a bench under an apple tree', 'No hurry, no map, and already on your way.'],
    ['Ambler', 'a duck pond', 'Your feet have found a rhythm of their own.'],
    ['Lane Walker', 'a gate to the lane', 'The lane bends, and you want to see why.'],
    ['Meadow Roamer', 'a windmill', 'Long grass behind you, tall trees ahead.'],
  ],
  Woodland: [
    ['Rambler', 'an old oak', 'The first leaves close over your head.'],
    ['Path Seeker', 'an owl’s signpost', 'Where the track fades, you find the next one.'],
    ['Fern Strider', 'a bank of ferns', 'Knee-deep in green and not slowing down.'],
    ['Trail Scout', 'a scout’s camp', 'Others could follow the marks you leave.'],
    ['Forest Ranger', 'a lookout tower', 'You know these woods. Is that water you hear?'],
  ],
  River: [
    ['Brook Hopper', 'stepping stones', 'Stone to stone, and both socks dry.'],
    ['Ford Finder', 'a heron’s ford', 'There is always a way across. You found it.'],
    ['Wayfarer', 'an inn at the mill', 'The river keeps moving, and so do you.'],
    ['Bridge Crosser', 'a stone bridge', 'The far bank is the near bank now.'],
    ['River Guide', 'a waterfall', 'You have followed every bend to the source.'],
  ],
  Canyon: [
    ['Dune Trekker', 'an oasis', 'Warm sand, wide sky, one line of footprints.'],
    ['Mesa Marcher', 'a mesa', 'Steep on the way up, level on top. Enjoy it.'],
    ['Nomad', 'a nomad’s tent', 'Home is wherever today’s walk ends.'],
    ['Rim Walker', 'a rock arch', 'Look down: you walked all of that.'],
    ['Pathfinder', 'a rope bridge', 'There was no way through until you made one.'],
  ],
  Highland: [
    ['Hill Climber', 'a hill of sheep', 'The ground tilts up, and your legs say yes.'],
    ['Moor Voyager', 'standing stones', 'Heather to the horizon, and the wind for company.'],
    ['Ridge Rover', 'a stag on the ridge', 'A valley on each side and the sky in front.'],
    ['Trailblazer', 'a beacon', 'From here on, the path is wherever you step.'],
    ['Highland Warden', 'a warden’s keep', 'The hills are yours. Only snow lies higher.'],
  ],
  Summit: [
    ['Glacier Pilgrim', 'an ice cave', 'Slow and steady carves mountains. Ask the ice.'],
    ['Cloud Walker', 'a hot-air balloon', 'The weather is happening below you now.'],
    ['Peak Chaser', 'a flag on the peak', 'There it is: the top, in plain sight.'],
    ['Sky Strider', 'an eagle’s pass', 'Thin air, sure feet, one stone to go.'],
    ['Cairn Keeper', 'an observatory', 'Thirty stones, and you carried every one.'],
  ],
};

export const RANKS: readonly Rank[] = BANDS.flatMap((band, bandIndex) =>
  WORDS[band].map(([rankName, landmark, line], place) => {
    const level = bandIndex * LEVELS_PER_BAND + place + 1;
    return { level, rankName, band, landmark, line, xpRequired: 250 * (level - 1) * level };
  }),
);
