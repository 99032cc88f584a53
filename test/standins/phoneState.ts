import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AdResult } from '@/services/adGate';
import type { StepPoint } from '@/types/ledger';

/** The simulated phone's own state. It outlives the app and the app's data. */
export interface PhoneState {
  walks: StepPoint[];
  /** The end of the latest undated walk. */
  lastStepAt: number;
  motion: 'granted' | 'denied' | 'unavailable';
  notifications: 'granted' | 'askable' | 'denied';
  health: 'askable' | 'granted' | 'denied' | 'unavailable';
  reminders: number[];
  ads: AdResult | 'offline';
  zone: string | null;
  storageFault: 'read' | 'write' | null;
  /** How far the panel has moved the clock ahead. */
  clockOffset: number;
}

export const NEW_PHONE: PhoneState = {
  walks: [],
  lastStepAt: 0,
  motion: 'granted',
  notifications: 'granted',
  health: 'askable',
  reminders: [],
  ads: 'completed',
  zone: null,
  storageFault: null,
  clockOffset: 0,
};

export const createPhoneState = (memory?: StateStorage) =>
  memory
    ? createStore(
        persist(() => NEW_PHONE, {
          name: 'simulated-phone',
          storage: createJSONStorage(() => memory),
        }),
      )
    : createStore(() => NEW_PHONE);

export type PhoneStore = ReturnType<typeof createPhoneState>;
