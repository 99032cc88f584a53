import type { Instant } from '@/types/time';

export type NotificationAccess = 'granted' | 'askable' | 'denied';

export interface Notifier {
  /** Adds one reminder. */
  schedule(time: Instant): Promise<void>;
  /** Removes every pending reminder. */
  cancel(): Promise<void>;
  permission(): Promise<NotificationAccess>;
  requestPermission(): Promise<NotificationAccess>;
}
