export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_NAMES: Record<Tier, string> = {
  bronze: 'Bronze',
  silver: 'Silver',
  gold: 'Gold',
  platinum: 'Platinum',
};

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

type Row = [id: string, title: string, type: Challenge['type'], target: number, windowDays: number];

const ROWS: Record<Tier, Row[]> = {
  bronze: [
    ['bronze-day', 'A Good Day Out', 'singleDay', 5000, 1],
    ['bronze-total', 'Long Weekend', 'multiDayTotal', 20_000, 3],
    ['bronze-goals', 'Hat-Trick', 'consistency', 3, 3],
  ],
  silver: [
    ['silver-day', 'Five Figures', 'singleDay', 10_000, 1],
    ['silver-total', 'A Full Week', 'multiDayTotal', 50_000, 7],
    ['silver-goals', 'Most Days', 'consistency', 5, 7],
  ],
  gold: [
    ['gold-day', 'The Long Way Home', 'singleDay', 15_000, 1],
    ['gold-total', 'Fortnight Afoot', 'multiDayTotal', 100_000, 14],
    ['gold-goals', 'Perfect Ten', 'consistency', 10, 10],
  ],
  platinum: [
    ['platinum-day', 'Dawn to Dusk', 'singleDay', 20_000, 1],
    ['platinum-distance', 'Marathon Week', 'distance', MARATHON_CM, 7],
    ['platinum-goals', 'Way of Life', 'consistency', 25, 30],
  ],
};

export const CHALLENGES: readonly Challenge[] = TIERS.flatMap((tier) =>
  ROWS[tier].map(([id, title, type, target, windowDays]) => ({
    id,
    tier,
    title,
    type,
    target,
    windowDays,
  })),
);
