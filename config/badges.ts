import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { MARATHON_CM } from './challenges';
import { CM_PER_KM } from './quantities';

export const BADGE_CATEGORIES = ['milestone', 'streak', 'distance', 'duel'] as const;
export type BadgeCategory = (typeof BADGE_CATEGORIES)[number];

export interface Badge {
  id: string;
  category: BadgeCategory;
  title: string;
  /** Lifetime steps, days of streak, lifetime centimetres, or duels won. */
  target: number;
}

const ROWS: Record<BadgeCategory, [id: string, title: MessageDescriptor, target: number][]> = {
  milestone: [
    ['steps-10k', msg({ message: 'Laced Up', context: 'badge name' }), 10_000],
    ['steps-100k', msg({ message: 'Broken In', context: 'badge name' }), 100_000],
    ['steps-500k', msg({ message: 'Well Trodden', context: 'badge name' }), 500_000],
    ['steps-1m', msg({ message: 'Millionaire', context: 'badge name' }), 1_000_000],
    ['steps-5m', msg({ message: 'New Soles', context: 'badge name' }), 5_000_000],
  ],
  streak: [
    ['streak-3', msg({ message: 'Spark', context: 'badge name' }), 3],
    ['streak-7', msg({ message: 'Kindling', context: 'badge name' }), 7],
    ['streak-14', msg({ message: 'Campfire', context: 'badge name' }), 14],
    ['streak-30', msg({ message: 'Bonfire', context: 'badge name' }), 30],
    ['streak-100', msg({ message: 'Beacon', context: 'badge name' }), 100],
  ],
  distance: [
    ['distance-10', msg({ message: 'Across Town', context: 'badge name' }), 10 * CM_PER_KM],
    ['distance-marathon', msg({ message: 'Marathon', context: 'badge name' }), MARATHON_CM],
    ['distance-100', msg({ message: 'Century', context: 'badge name' }), 100 * CM_PER_KM],
    ['distance-500', msg({ message: 'Long Trail', context: 'badge name' }), 500 * CM_PER_KM],
    ['distance-1000', msg({ message: 'Coast to Coast', context: 'badge name' }), 1000 * CM_PER_KM],
  ],
  duel: [
    ['wins-1', msg({ message: 'First Win', context: 'badge name' }), 1],
    ['wins-5', msg({ message: 'Contender', context: 'badge name' }), 5],
    ['wins-10', msg({ message: 'Pacesetter', context: 'badge name' }), 10],
    ['wins-25', msg({ message: 'Champion', context: 'badge name' }), 25],
  ],
};

export const BADGES: readonly Badge[] = BADGE_CATEGORIES.flatMap((category) =>
  ROWS[category].map(([id, title, target]) => ({
    id,
    category,
    get title() {
      return t(title);
    },
    target,
  })),
);
