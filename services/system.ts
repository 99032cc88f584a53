import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Units } from '@/types/walker';

export interface System {
  /** Reports each move between foreground and background. Returns the way to stop. */
  onPresence(listener: (inForeground: boolean) => void): () => void;
  openSettings(): Promise<void>;
  preferredUnits(): Units;
  /** A random UUID. */
  newId(): string;
}

const IMPERIAL_REGIONS = ['US', 'LR', 'MM'];

export const deviceSystem: System = {
  onPresence(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // An inactive app is still on screen, under a system sheet.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
  openSettings: async () => openSettings(),
  preferredUnits() {
    const [{ measurementSystem, regionCode }] = getLocales();
    const isImperial = measurementSystem
      ? measurementSystem === 'us'
      : IMPERIAL_REGIONS.includes(regionCode ?? '');
    return isImperial ? 'imperial' : 'metric';
  },
  newId: () => randomUUID(),
};
