import { adGate, type AdGate } from './adGate';
import { deviceWakes, type Wakes } from './backgroundSync';
import { deviceClock, type Clock } from './clock';
import type { FileExchange } from './files/FileExchange';
import { deviceFiles } from './files/deviceFiles';
import type { Health } from './health/Health';
import { deviceHealth } from './health/deviceHealth';
import type { Notifier } from './reminders/Notifier';
import { localNotifier } from './reminders/localNotifier';
import type { StepSource } from './steps/StepSource';
import { createPedometerSource } from './steps/pedometerSource';
import { deviceStorage, type KeyValueStorage } from './storage';
import { deviceSystem, type System } from './system';
import type { Widgets } from './widgets';

/** All that the stores know of the device. */
export interface Phone {
  steps: StepSource;
  health: Health;
  wakes: Wakes;
  storage: KeyValueStorage;
  clock: Clock;
  system: System;
  files: FileExchange;
  notifier: Notifier;
  ads: AdGate;
  /** Absent wherever they are not built in. */
  widgets?: Widgets;
}

export const createPhone = (): Phone => ({
  steps: createPedometerSource(),
  health: deviceHealth,
  wakes: deviceWakes,
  storage: deviceStorage,
  clock: deviceClock,
  system: deviceSystem,
  files: deviceFiles,
  notifier: localNotifier,
  ads: adGate,
});
