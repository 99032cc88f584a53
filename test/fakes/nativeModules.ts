import { randomUUID } from 'node:crypto';

import { NativeModules, Platform } from 'react-native';

import { FakeHealth } from './FakeHealth';
import { FakeNotifications } from './FakeNotifications';
import { FakeSensors, type PhoneKind } from './FakeSensors';
import { FakeWakes } from './FakeWakes';
import { healthConnectOver } from './healthConnect';
import { healthKitOver } from './healthKit';
import { createMemoryStorage } from '../standins/memoryStorage';

interface Hardware {
  sensors: FakeSensors;
  storage: ReturnType<typeof createMemoryStorage>;
  notifications: FakeNotifications;
  zone?: string;
  health?: FakeHealth;
  wakes?: FakeWakes;
}

/** The hardware that the native modules answer from. */
const native = {} as Hardware;

/** Hardware that lacks `health` or `wakes` is given them, and keeps them over a relaunch. */
export function plugIn(hardware: Hardware) {
  hardware.health ??= new FakeHealth(hardware.sensors, () => hardware.zone ?? 'UTC');
  hardware.wakes ??= new FakeWakes();
  Object.assign(native, hardware);
  Platform.OS = hardware.sensors.kind === 'ios' ? 'ios' : 'android';
  return hardware;
}

/** A phone out of its box, for tests of one adapter. */
export const plugInNew = (kind: PhoneKind, zone?: string) =>
  plugIn({
    sensors: new FakeSensors(kind),
    storage: createMemoryStorage(),
    notifications: new FakeNotifications(),
    zone,
  });

/** A module that answers from whichever hardware is plugged in at the time. */
const forwarding = (current) => new Proxy({}, { get: (_, name) => current()[name] });

const answer = (work, callback) =>
  work.then(
    (result) => callback(null, result),
    (error) => callback([{ message: error.message }]),
  );

function installHealth() {
  // Apple Health's library binds every call as it loads, so each looks its hardware up when made.
  const healthKit = new Proxy(
    {},
    {
      get:
        (_, call) =>
        (...args) =>
          healthKitOver(native.health)[call](...args),
    },
  );
  jest.doMock('react-native-nitro-modules', () => ({
    NitroModules: { createHybridObject: () => healthKit },
  }));

  // Jest loads every module as an iPhone would, where Metro makes one bundle for each platform.
  NativeModules.HealthConnect = forwarding(() => healthConnectOver(native.health));
  jest.doMock('react-native-health-connect', () => {
    const select = jest.spyOn(Platform, 'select').mockImplementation(({ android }) => android);
    const library = jest.requireActual('react-native-health-connect');
    select.mockRestore();
    return library;
  });
  jest.doMock('@/services/health/deviceHealth', () => {
    const adapters = {
      ios: jest.requireActual('@/services/health/deviceHealth.ios'),
      android: jest.requireActual('@/services/health/deviceHealth.android'),
    };
    return { deviceHealth: forwarding(() => adapters[Platform.OS].deviceHealth) };
  });
}

export function installNativeModules() {
  plugInNew('ios');
  const core = jest.requireMock('expo-modules-core');
  const requireOthers = core.requireNativeModule;
  const fakes = {
    ExponentPedometer: forwarding(() => native.sensors.pedometer),
    ExpoBackgroundTask: forwarding(() => native.wakes.scheduler),
    ExpoTaskManager: forwarding(() => native.wakes.taskManager),
    ExpoCrypto: { randomUUID },
    // jest-expo would have the libraries believe that they run in Expo Go.
    ExpoGo: null,
  };
  core.requireNativeModule = (name) => (name in fakes ? fakes[name] : requireOthers(name));
  const requireOptionalOthers = core.requireOptionalNativeModule;
  core.requireOptionalNativeModule = (name) => {
    if (name !== 'StepRecorder') return requireOptionalOthers(name);
    return native.sensors.kind.startsWith('android') ? native.sensors.recorder : null;
  };
  jest.doMock('expo-notifications', () =>
    forwarding(() => ({ __esModule: true, ...native.notifications.module })),
  );
  installHealth();
  // A test that wants widgets loads that phone's adapter by its own name.
  jest.doMock('@/widgets/deviceWidgets', () => jest.requireActual('@/widgets/noWidgets'));
  NativeModules.RNCAsyncStorage = {
    multiGet: (keys, done) =>
      answer(Promise.all(keys.map(async (key) => [key, await native.storage.get(key)])), done),
    multiSet: (pairs, done) =>
      answer(Promise.all(pairs.map(([key, value]) => native.storage.set(key, value))), done),
    multiRemove: (keys, done) => answer(native.storage.remove(keys), done),
    getAllKeys: (done) => answer(native.storage.keys(), done),
  };
}
