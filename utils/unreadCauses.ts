import { msg } from '@lingui/core/macro';

import type { UnreadCause } from '@/types/timeline';

import { translated } from './translated';

export const UNREAD_CAUSES: Record<UnreadCause, string> = translated({
  forgotten: msg`The phone had forgotten that time.`,
  accessOff: msg`Motion access was off.`,
  recorderStopped: msg`The phone’s recorder had stopped.`,
  betweenPhones: msg`No phone or backup has that time.`,
  restarted: msg`This phone loses the steps since Cairnstep was last open whenever it is switched off.`,
  late: msg`The phone has yet to answer.`,
});
