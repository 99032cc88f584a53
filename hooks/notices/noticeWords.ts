import { msg, plural, t } from '@lingui/core/macro';

import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { tierOpenedBy } from '@/game/awards/circuit';
import type { Notice } from '@/types/news';
import type { DateKey } from '@/types/time';
import type { Awards, Walker } from '@/types/walker';
import { formatDay, formatNumber } from '@/utils/format';

const OPENED = {
  silver: msg({ message: 'Silver is open', comment: 'A tier of challenges is unlocked. Short.' }),
  gold: msg({ message: 'Gold is open', comment: 'A tier of challenges is unlocked. Short.' }),
  platinum: msg({
    message: 'Platinum is open',
    comment: 'A tier of challenges is unlocked. Short.',
  }),
};

/** A notice has room for one title. */
function titlesOf(awards: readonly { id: string; title: string }[], ids: string[]) {
  const title = awards.findLast(({ id }) => ids.includes(id))?.title ?? '';
  const others = ids.length - 1;
  const count = formatNumber(others);
  return others > 0
    ? plural(others, { one: `${title} and ${count} more`, other: `${title} and ${count} more` })
    : title;
}

function describeChallenges(ids: string[], completions: Awards) {
  const [titles, tier] = [titlesOf(CHALLENGES, ids), tierOpenedBy(ids, completions)];
  return tier && tier !== 'bronze' ? `${titles} · ${t(OPENED[tier])}` : titles;
}

function describeRun(days: number) {
  const count = formatNumber(days);
  return plural(days, { one: `${count} day in a row.`, other: `${count} days in a row.` });
}

function describeRecord(date: DateKey, today: DateKey) {
  const day = formatDay(date);
  return date === today ? t`Today beat your record.` : t`${day} beat your record.`;
}

export function describeNotice(notice: Notice, { today, completions }: Walker) {
  const awards = 'ids' in notice ? notice.ids.length : 0;
  switch (notice.kind) {
    case 'goal':
      return { title: t`That’s today’s goal`, detail: t`Well walked.` };
    case 'challenge':
      return {
        title: plural(awards, { one: 'Challenge completed', other: 'Challenges completed' }),
        detail: describeChallenges(notice.ids, completions),
      };
    case 'badge':
      return {
        title: plural(awards, { one: 'A new badge', other: 'New badges' }),
        detail: titlesOf(BADGES, notice.ids),
      };
    case 'bestDay':
      return { title: t`Your best day yet`, detail: describeRecord(notice.date, today.date) };
    case 'streak':
      return { title: t`Your longest streak yet`, detail: describeRun(notice.days) };
  }
}
