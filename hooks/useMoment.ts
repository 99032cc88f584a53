import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Moment } from '@/game/moments';
import { tapForSuccess } from '@/services/haptics';
import { currentMoment } from '@/stores/celebrations';
import { formatCount } from '@/utils/format';

import { useAppState, useEngine } from './useEngine';

const SHOWN_MS = 3500;

function describe(moment: Moment) {
  switch (moment.kind) {
    case 'goal':
      return { icon: 'checkmark', title: 'That’s today’s goal', detail: 'Well walked.' } as const;
    case 'challenge': {
      const title = moment.titles.length > 1 ? 'Challenges completed' : 'Challenge completed';
      return { icon: 'flag', title, detail: moment.titles.join(', ') } as const;
    }
    case 'badge': {
      const title = moment.titles.length > 1 ? 'New badges' : 'A new badge';
      return { icon: 'ribbon', title, detail: moment.titles.join(', ') } as const;
    }
    case 'star': {
      const detail = `${formatCount(moment.stars, 'star')} over your cairn.`;
      return { icon: 'star', title: 'A new star', detail } as const;
    }
  }
}

/** The small good news to show now. It makes way for the next by itself. */
export function useMoment() {
  const { celebrations } = useEngine();
  const moment = useAppState(currentMoment);

  useEffect(() => {
    if (!moment) return;
    const { title, detail } = describe(moment);
    tapForSuccess();
    AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`);
    const timer = setTimeout(celebrations.finishMoment, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [moment, celebrations]);

  return moment && describe(moment);
}
