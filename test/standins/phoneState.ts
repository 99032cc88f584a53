import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { AdResult } from '@/services/adGate';
import type { HealthRecord } from '@/services/health/records';
import type { StepPoint } from '@/types/ledger';
import type { WidgetContent } from '@/types/widget';

import { NEW_COUNTER, type Counter } from './counter';

export const MODELS = ['iphone', 'android', 'android-basic'] as const;

/** The simulated phone's own state. It outlives the app and the app's data. */
export interface PhoneState {
  model: (typeof MODELS)[number];
  walks: StepPoint[];
  /** The end of the latest undated walk. */
  lastStepAt: number;
  /** Null while Android's recorder is not running. */
  recordingSince: number | null;
  counter: Counter;
  motion: 'granted' | 'denied' | 'unavailable';
  notifications: 'granted' | 'askable' | 'denied';
  health: 'askable' | 'granted' | 'denied' | 'unavailable' | 'needsUpdate';
  /** What Health holds besides the phone's walks. */
  healthRecords: HealthRecord[];
  reminders: number[];
  widget: WidgetContent;
  ads: AdResult | 'offline';
  zone: string | null;
  storageFault: 'read' | 'write' | null;
  /** How far the panel has moved the clock ahead. */
  clockOffset: number;
}

export const NEW_PHONE: PhoneState = {
  model: 'iphone',
  walks: [],
  lastStepAt: 0,
  recordingSince: null,
  counter: NEW_COUNTER,
  motion: 'granted',
  notifications: 'granted',
  health: 'askable',
  healthRecords: [],
  reminders: [],
  widget: 'notSetUp',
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
