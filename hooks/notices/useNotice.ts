import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BADGES } from '@/config/badges';
import { CHALLENGES } from '@/config/challenges';
import { tapForSuccess } from '@/services/haptics';
import { currentNotice } from '@/stores/celebrations';
import type { Notice } from '@/types/news';
import { formatCount, formatDay } from '@/utils/format';

import { useAppState, useEngine } from '../common/useEngine';

const SHOWN_MS = 3500;

const titlesOf = (awards: readonly { id: string; title: string }[], ids: string[]) =>
  awards.flatMap(({ id, title }) => (ids.includes(id) ? [title] : [])).join(', ');

function describe(notice: Notice) {
  switch (notice.kind) {
    case 'goal':
      return { icon: 'checkmark', title: 'That’s today’s goal', detail: 'Well walked.' } as const;
    case 'challenge': {
      const title = notice.ids.length > 1 ? 'Challenges completed' : 'Challenge completed';
      return { icon: 'flag', title, detail: titlesOf(CHALLENGES, notice.ids) } as const;
    }
    case 'badge': {
      const title = notice.ids.length > 1 ? 'New badges' : 'A new badge';
      return { icon: 'ribbon', title, detail: titlesOf(BADGES, notice.ids) } as const;
    }
    case 'bestDay':
      return {
        icon: 'trophy',
        title: 'Your best day yet',
        detail: formatDay(notice.date),
      } as const;
    case 'streak': {
      const detail = `${formatCount(notice.days, 'day')} in a row.`;
      return { icon: 'flame', title: 'Your longest streak yet', detail } as const;
    }
    case 'star': {
      const detail = `${formatCount(notice.stars, 'star')} over your cairn.`;
      return { icon: 'star', title: 'A new star', detail } as const;
    }
  }
}

/** The small good news to show now. It makes way for the next by itself. */
export function useNotice() {
  const { celebrations } = useEngine();
  const notice = useAppState(currentNotice);

  useEffect(() => {
    if (!notice) return;
    const { title, detail } = describe(notice);
    tapForSuccess();
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
    const timer = setTimeout(() => celebrations.finishNotice(notice), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, celebrations]);

  return notice && describe(notice);
}
