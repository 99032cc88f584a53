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

const ROWS: Record<BadgeCategory, [id: string, title: string, target: number][]> = {
  milestone: [
    ['steps-10k', 'Laced Up', 10_000],
    ['steps-100k', 'Broken In', 100_000],
    ['steps-500k', 'Well Trodden', 500_000],
    ['steps-1m', 'Millionaire', 1_000_000],
    ['steps-5m', 'New Soles', 5_000_000],
  ],
  streak: [
    ['streak-3', 'Spark', 3],
    ['streak-7', 'Kindling', 7],
    ['streak-14', 'Campfire', 14],
    ['streak-30', 'Bonfire', 30],
    ['streak-100', 'Beacon', 100],
  ],
  distance: [
    ['distance-10', 'Across Town', 10 * CM_PER_KM],
    ['distance-marathon', 'Marathon', MARATHON_CM],
    ['distance-100', 'Century', 100 * CM_PER_KM],
    ['distance-500', 'Long Trail', 500 * CM_PER_KM],
    ['distance-1000', 'Coast to Coast', 1000 * CM_PER_KM],
  ],
  duel: [
    ['wins-1', 'First Win', 1],
    ['wins-5', 'Contender', 5],
    ['wins-10', 'Pacesetter', 10],
    ['wins-25', 'Champion', 25],
  ],
};

export const BADGES: readonly Badge[] = BADGE_CATEGORIES.flatMap((category) =>
  ROWS[category].map(([id, title, target]) => ({ id, category, title, target })),
);
