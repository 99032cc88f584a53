import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { translated } from '@/utils/translated';

export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES = translated<Tier>({
  bronze: msg`Bronze`,
  silver: msg`Silver`,
  gold: msg`Gold`,
  platinum: msg`Platinum`,
});

export const COMPLETIONS_TO_UNLOCK = 2;
export const MARATHON_CM = 4_219_500;

export interface Challenge {
  id: string;
  tier: Tier;
  title: string;
  type: 'singleDay' | 'multiDayTotal' | 'consistency' | 'distance';
  /** Steps, days with the goal met, or centimetres. */
  target: number;
  windowDays: number;
}

type Row = [
  id: string,
  title: MessageDescriptor,
  type: Challenge['type'],
  target: number,
  windowDays: number,
];

const ROWS: Record<Tier, Row[]> = {
  bronze: [
    [
      'bronze-day',
      msg({ message: 'A Good Day Out', context: 'challenge name' }),
      'singleDay',
      5000,
      1,
    ],
    [
      'bronze-total',
      msg({ message: 'Long Weekend', context: 'challenge name' }),
      'multiDayTotal',
      20_000,
      3,
    ],
    ['bronze-goals', msg({ message: 'Hat-Trick', context: 'challenge name' }), 'consistency', 3, 3],
  ],
  silver: [
    [
      'silver-day',
      msg({ message: 'Five Figures', context: 'challenge name' }),
      'singleDay',
      10_000,
      1,
    ],
    [
      'silver-total',
      msg({ message: 'A Full Week', context: 'challenge name' }),
      'multiDayTotal',
      50_000,
      7,
    ],
    ['silver-goals', msg({ message: 'Most Days', context: 'challenge name' }), 'consistency', 5, 7],
  ],
  gold: [
    [
      'gold-day',
      msg({ message: 'The Long Way Home', context: 'challenge name' }),
      'singleDay',
      15_000,
      1,
    ],
    [
      'gold-total',
      msg({ message: 'Fortnight Afoot', context: 'challenge name' }),
      'multiDayTotal',
      100_000,
      14,
    ],
    [
      'gold-goals',
      msg({ message: 'Perfect Ten', context: 'challenge name' }),
      'consistency',
      10,
      10,
    ],
  ],
  platinum: [
    [
      'platinum-day',
      msg({ message: 'Dawn to Dusk', context: 'challenge name' }),
      'singleDay',
      20_000,
      1,
    ],
    [
      'platinum-distance',
      msg({ message: 'Marathon Week', context: 'challenge name' }),
      'distance',
      MARATHON_CM,
      7,
    ],
    [
      'platinum-goals',
      msg({ message: 'Way of Life', context: 'challenge name' }),
      'consistency',
      25,
      30,
    ],
  ],
};

export const CHALLENGES: readonly Challenge[] = TIERS.flatMap((tier) =>
  ROWS[tier].map(([id, title, type, target, windowDays]) => ({
    id,
    tier,
    get title() {
      return t(title);
    },
    type,
    target,
    windowDays,
  })),
);
