import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useEngine } from '@/hooks/common/useEngine';
import { useNotice } from '@/hooks/notices/useNotice';
import { tapForSuccess } from '@/services/haptics';

const SHOWN_MS = 3500;

/** Announces each notice once and ends it in time, whichever screens' `NoticeSpot` it is seen in. */
export function NoticeHost() {
  const { celebrations } = useEngine();
  const notice = useNotice();

  useEffect(() => {
    if (!notice) return;
    tapForSuccess();
    AccessibilityInfo.announceForAccessibility(`${notice.title}\n${notice.detail}`);
    const timer = setTimeout(() => celebrations.finishNotice(notice.kind), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, celebrations]);

  return null;
}
