import { currentNotice } from '@/stores/celebrations';

import { describeNotice } from './noticeWords';
import { useAppState } from '../common/useEngine';

/** The small good news to show now. */
export const useNotice = () =>
  useAppState((state) => {
    const notice = currentNotice(state);
    return notice && { kind: notice.kind, ...describeNotice(notice, state.walker) };
  });

export type ShownNotice = NonNullable<ReturnType<typeof useNotice>>;
