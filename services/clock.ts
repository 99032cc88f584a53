import { getCalendars } from 'expo-localization';

import type { Instant } from '@/types/time';

export interface Clock {
  now(): Instant;
  /** An IANA name. */
  zone(): string;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the old zone in Date and Intl until the app restarts.
  zone: () => getCalendars()[0].timeZone ?? 'UTC',
};
