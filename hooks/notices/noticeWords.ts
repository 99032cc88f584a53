import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { starOf } from '@/game/sky/nightSky';
import type { Notice } from '@/types/news';
import type { DateKey } from '@/types/time';
import { formatCount, formatDay } from '@/utils/format';

const MOST_TITLES = 2;

function titlesOf(awards: readonly { id: string; title: string }[], ids: string[]) {
  const titles = awards.flatMap(({ id, title }) => (ids.includes(id) ? [title] : []));
  const named = titles.slice(0, MOST_TITLES).join(', ');
  return titles.length > MOST_TITLES ? `${named} and ${titles.length - MOST_TITLES} more` : named;
}

function describeStar(stars: number) {
  const star = starOf(stars);
  if (!star)
    return { title: 'A new star', detail: `${formatCount(stars, 'star')} over your cairn.` };
  const { name, place, constellation } = star;
  return {
    title: name ? `A new star: ${name}` : 'A new star',
    detail: `${place} of ${constellation.size} in ${constellation.name}.`,
  };
}

export function describeNotice(notice: Notice, today: DateKey) {
  switch (notice.kind) {
    case 'goal':
      return { title: 'That’s today’s goal', detail: 'Well walked.' };
    case 'challenge':
      return {
        title: notice.ids.length > 1 ? 'Challenges completed' : 'Challenge completed',
        detail: titlesOf(CHALLENGES, notice.ids),
      };
    case 'badge':
      return {
        title: notice.ids.length > 1 ? 'New badges' : 'A new badge',
        detail: titlesOf(BADGES, notice.ids),
      };
    case 'bestDay':
      return {
        title: 'Your best day yet',
        detail: `${notice.date === today ? 'Today' : formatDay(notice.date)} beat your record.`,
      };
    case 'streak':
      return {
        title: 'Your longest streak yet',
        detail: `${formatCount(notice.days, 'day')} in a row.`,
      };
    case 'star':
      return describeStar(notice.stars);
  }
}
