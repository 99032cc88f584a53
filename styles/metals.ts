import type { Tier } from '@/config/challenges';

/** Each tier's metal, light and deep. Both are fills, under dark text in both themes. */
export const METALS: Record<Tier, [string, string]> = {
  bronze: ['#EBA96F', '#B9692B'],
  silver: ['#CDD2DA', '#8D96A4'],
  gold: ['#FFD54D', '#DB9B00'],
  platinum: ['#BFEAF0', '#63AFC0'],
};
