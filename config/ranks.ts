export const BANDS = ['Meadow', 'Woodland', 'River', 'Canyon', 'Highland', 'Summit'] as const;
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

const NAMES_AND_LINES: Record<Band, [string, string][]> = {
  Meadow: [
    ['Doorstepper', 'Every trail in the world starts at a door.'],
    ['Saunterer', 'No hurry, no map, and already on your way.'],
    ['Ambler', 'Your feet have found a rhythm of their own.'],
    ['Lane Walker', 'The lane bends, and you want to see why.'],
    ['Meadow Roamer', 'Long grass behind you, tall trees ahead.'],
  ],
  Woodland: [
    ['Rambler', 'The first leaves close over your head.'],
    ['Path Seeker', 'Where the track fades, you find the next one.'],
    ['Fern Strider', 'Knee-deep in green and not slowing down.'],
    ['Trail Scout', 'Others could follow the marks you leave.'],
    ['Forest Ranger', 'You know these woods. Is that water you hear?'],
  ],
  River: [
    ['Brook Hopper', 'Stone to stone, and both socks dry.'],
    ['Ford Finder', 'There is always a way across. You found it.'],
    ['Wayfarer', 'The river keeps moving, and so do you.'],
    ['Bridge Crosser', 'The far bank is the near bank now.'],
    ['River Guide', 'You have followed every bend to the source.'],
  ],
  Canyon: [
    ['Dune Trekker', 'Warm sand, wide sky, one line of footprints.'],
    ['Mesa Marcher', 'Steep on the way up, level on top. Enjoy it.'],
    ['Nomad', 'Home is wherever today’s walk ends.'],
    ['Rim Walker', 'Look down: you walked all of that.'],
    ['Pathfinder', 'There was no way through until you made one.'],
  ],
  Highland: [
    ['Hill Climber', 'The ground tilts up, and your legs say yes.'],
    ['Moor Voyager', 'Heather to the horizon, and the wind for company.'],
    ['Ridge Rover', 'A valley on each side and the sky in front.'],
    ['Trailblazer', 'From here on, the path is wherever you step.'],
    ['Highland Warden', 'The hills are yours. Only snow lies higher.'],
  ],
  Summit: [
    ['Glacier Pilgrim', 'Slow and steady carves mountains. Ask the ice.'],
    ['Cloud Walker', 'The weather is happening below you now.'],
    ['Peak Chaser', 'There it is: the top, in plain sight.'],
    ['Sky Strider', 'Thin air, sure feet, one stone to go.'],
    ['Cairn Keeper', 'Thirty stones, and you carried every one.'],
  ],
};

export const RANKS: readonly Rank[] = BANDS.flatMap((band, bandIndex) =>
  NAMES_AND_LINES[band].map(([rankName, line], place) => {
    const level = bandIndex * LEVELS_PER_BAND + place + 1;
    return { level, rankName, band, line, xpRequired: 250 * (level - 1) * level };
  }),
);
