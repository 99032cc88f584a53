import type { Notifier } from './Notifier';

/** A browser cannot schedule a notification. */
export const localNotifier: Notifier = {
  schedule: async () => {},
  cancel: async () => {},
  permission: async () => 'denied',
  requestPermission: async () => 'denied',
};
