import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Notice } from '@/game/news/notices';
import { tapForSuccess } from '@/services/haptics';
import { currentNotice } from '@/stores/celebrations';
import { formatCount } from '@/utils/format';

import { useAppState, useEngine } from '../common/useEngine';

const SHOWN_MS = 3500;

function describe(notice: Notice) {
  switch (notice.kind) {
    case 'goal':
      return { icon: 'checkmark', title: 'That’s today’s goal', detail: 'Well walked.' } as const;
    case 'challenge': {
      const title = notice.titles.length > 1 ? 'Challenges completed' : 'Challenge completed';
      return { icon: 'flag', title, detail: notice.titles.join(', ') } as const;
    }
    case 'badge': {
      const title = notice.titles.length > 1 ? 'New badges' : 'A new badge';
      return { icon: 'ribbon', title, detail: notice.titles.join(', ') } as const;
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
    const timer = setTimeout(celebrations.finishNotice, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, celebrations]);

  return notice && describe(notice);
}
