import type { UnreadCause } from '@/types/ledger';

/** Each ends a sentence such as "It could not be read: …". */
export const UNREAD_CAUSES: Record<UnreadCause, string> = {
  forgotten: 'the phone had forgotten',
  accessOff: 'motion access was off',
  recorderStopped: 'the phone’s recorder had stopped',
  betweenPhones: 'no phone or backup has that time',
  late: 'the phone has yet to answer',
};
