import type { Band } from '@/config/ranks';

export const LANDSCAPE = { width: 400, height: 140 };

type Spot = [x: number, y: number, size: number];
const scatter = (draw: (spot: Spot) => string, spots: string) =>
  spots
    .split(' ')
    .map((spot) => draw(spot.split(',').map(Number) as Spot))
    .join('');

const dot = ([x, y, r]: Spot) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const flower = ([x, y, r]: Spot) =>
  dot([x - r, y, r]) + dot([x + r, y, r]) + dot([x, y - r, r]) + dot([x, y + r, r]);

const heather = ([x, y, r]: Spot) =>
  dot([x, y, r]) + dot([x, y - r * 1.6, r * 0.8]) + dot([x, y - r * 2.9, r * 0.55]);

const fir = ([x, y, s]: Spot) =>
  `M${x} ${y - 9 * s}l${2 * s} ${4 * s}h${-s}l${2 * s} ${4 * s}h${-2.6 * s}v${s}h${-0.8 * s}` +
  `v${-s}h${-2.6 * s}l${2 * s} ${-4 * s}h${-s}z`;

const cactus = ([x, y, s]: Spot) => {
  const limb = (left: number, bottom: number, height: number) =>
    `M${left} ${bottom}v${-height}a${s} ${s} 0 0 1 ${2 * s} 0v${height}z`;
  const bar = `M${x - 3 * s} ${y - 3 * s}v${-1.5 * s}h${6 * s}v${1.5 * s}z`;
  return (
    limb(x - s, y, 10 * s) +
    limb(x - 4 * s, y - 3.5 * s, 3 * s) +
    limb(x + 2 * s, y - 3.5 * s, 4.5 * s) +
    bar
  );
};

const ROLLING = 'M0 100Q70 80 150 98T290 96T400 88V140H0Z';

export const GROUND = 'M0 128Q200 104 400 128V141H0Z';

/** Each band's scenery, back to front, as paths. */
export const SCENERY: Record<Band, { far: string; near: string; detail: string }> = {
  Meadow: {
    far: 'M0 74Q60 44 130 72T270 74T400 58V140H0Z',
    near: ROLLING,
    detail: scatter(
      flower,
      '24,110,2 58,102,1.6 92,110,2.2 286,106,1.8 322,110,2.2 352,98,1.6 380,110,2',
    ),
  },
  Woodland: {
    far: 'M0 62Q80 40 170 74T400 60V140H0Z',
    near: ROLLING,
    detail: scatter(fir, '16,116,7 52,106,5 84,112,4 290,108,3 318,112,4 350,106,4 384,118,5.5'),
  },
  River: {
    far: 'M0 66Q50 40 110 68T230 72Q310 44 400 70V140H0Z',
    near: 'M0 88Q200 78 400 86V140H0Z',
    detail: 'M338 85C280 88 350 96 260 99S90 98 0 106V124C120 110 250 118 330 110S330 90 356 85Z',
  },
  Canyon: {
    far: 'M0 92L14 84L24 44H78L86 66H104L116 94H236L250 72H272L280 92L304 88L316 56H372L382 86L400 92V140H0Z',
    near: 'M0 104Q90 86 190 102T400 98V140H0Z',
    detail: scatter(cactus, '44,118,2.6 300,114,1.8 362,120,2.8'),
  },
  Highland: {
    far: 'M0 70L46 34L84 62L122 46L190 88L250 64L290 76L340 48L400 80V140H0Z',
    near: 'M0 84Q60 70 140 98T300 94T400 84V140H0Z',
    detail: scatter(
      heather,
      '22,112,3 34,114,2.4 78,106,2.6 296,110,2.4 336,108,3 348,112,2.4 384,104,2.6',
    ),
  },
  Summit: {
    far: 'M0 84L60 14L118 80L160 52L216 96L268 62L296 80L344 38L400 92V140H0Z',
    near: 'M0 106L70 92L170 106L320 98L400 108V140H0Z',
    detail:
      'M60 14L86 44L72 38L62 50L50 38L36 42ZM344 38L366 59L352 56L343 65L335 55L322 57ZM160 52L178 66L162 63L142 64Z',
  },
};

const cloud = ([x, y, s]: Spot) =>
  `M${x} ${y}a${2 * s} ${2 * s} 0 0 1 ${s} ${-3.8 * s}a${3 * s} ${3 * s} 0 0 1 ${5.8 * s} ${-s}` +
  `a${2.4 * s} ${2.4 * s} 0 0 1 ${2.2 * s} ${4.8 * s}z`;

export const CLOUDS = scatter(cloud, '26,250,8 296,214,6.5 322,336,4.5');
export const STARS = scatter(
  dot,
  '22,40,1.4 376,70,1.8 40,190,2 104,236,1.3 168,196,1.6 250,184,1.2 318,200,2 384,250,1.4 20,300,1.5 78,338,1.2 330,352,1.6',
);
