import type { News } from '@/types/news';

export const NO_NEWS: News = {
  celebratedLevel: 1,
  celebratedStars: 0,
  celebratedConstellations: 0,
  recappedMonths: [],
  goalCheeredOn: null,
  cheeredBestDay: null,
  beatenStreak: 0,
  goalSuggestedOn: null,
  goalSuggestionAnswered: false,
  notices: [],
};
