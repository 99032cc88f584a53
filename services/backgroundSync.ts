import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The phone's waking of the app for a sync. Either call may be repeated. */
export interface Wakes {
  /** Lasts through kills and reboots. The sync must have been defined first. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The phone stores the interval under this name, so a new interval needs a new name. */
const TASK = 'cairnstep-sync';
const MINUTES_APART = 120;

/** Call this at the top level of the entry file, as a wake mounts no component. */
export function defineBackgroundSync(run: () => Promise<boolean>) {
  defineTask(TASK, async () =>
    (await run()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

/** A simulator and Expo Go have no scheduler. */
const canWake = async () => (await getStatusAsync()) === BackgroundTaskStatus.Available;

export const deviceWakes: Wakes = {
  async start() {
    if (await canWake()) await registerTaskAsync(TASK, { minimumInterval: MINUTES_APART });
  },
  async stop() {
    if (await canWake()) await unregisterTaskAsync(TASK);
  },
};
