import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { tapForSuccess } from '@/services/haptics';
import { currentNotice } from '@/stores/celebrations';

import { describeNotice } from './noticeWords';
import { useAppState, useEngine } from '../common/useEngine';

const SHOWN_MS = 3500;

/** The small good news to show now. It makes way for the next by itself. */
export function useNotice() {
  const { celebrations } = useEngine();
  const notice = useAppState((state) => {
    const current = currentNotice(state);
    return current && { kind: current.kind, ...describeNotice(current, state.walker.today.date) };
  });

  useEffect(() => {
    if (!notice) return;
    tapForSuccess();
    AccessibilityInfo.announceForAccessibility(`${notice.title}. ${notice.detail}`);
    const timer = setTimeout(() => celebrations.finishNotice(notice.kind), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, celebrations]);

  return notice && { ...notice, finish: () => celebrations.finishNotice(notice.kind) };
}
