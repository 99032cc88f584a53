import type { News } from '@/types/news';

export const NO_NEWS: News = { celebratedLevel: 1, celebratedStars: 0, goalCheeredOn: null };
