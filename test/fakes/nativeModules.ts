import { randomUUID } from 'node:crypto';

import { NativeModules, Platform } from 'react-native';

import { FakeNotifications } from './FakeNotifications';
import { FakeSensors } from './FakeSensors';
import { createMemoryStorage } from '../standins/memoryStorage';

/** The hardware that the native modules answer from. */
const native = {
  sensors: new FakeSensors('ios'),
  storage: createMemoryStorage(),
  notifications: new FakeNotifications(),
};

export function plugIn(hardware: typeof native) {
  Object.assign(native, hardware);
  Platform.OS = hardware.sensors.kind === 'ios' ? 'ios' : 'android';
}

const answer = (work, callback) =>
  work.then(
    (result) => callback(null, result),
    (error) => callback([{ message: error.message }]),
  );

export function installNativeModules() {
  const core = jest.requireMock('expo-modules-core');
  const requireOthers = core.requireNativeModule;
  const pedometer = new Proxy({}, { get: (_, call) => native.sensors.pedometer[call] });
  const fakes = { ExponentPedometer: pedometer, ExpoCrypto: { randomUUID } };
  core.requireNativeModule = (name) => fakes[name] ?? requireOthers(name);
  const requireOptionalOthers = core.requireOptionalNativeModule;
  core.requireOptionalNativeModule = (name) => {
    if (name !== 'StepRecorder') return requireOptionalOthers(name);
    return native.sensors.kind === 'android' ? native.sensors.recorder : null;
  };
  jest.doMock(
    'expo-notifications',
    () =>
      new Proxy(
        {},
        { get: (_, name) => name === '__esModule' || native.notifications.module[name] },
      ),
  );
  NativeModules.RNCAsyncStorage = {
    multiGet: (keys, done) =>
      answer(Promise.all(keys.map(async (key) => [key, await native.storage.get(key)])), done),
    multiSet: (pairs, done) =>
      answer(Promise.all(pairs.map(([key, value]) => native.storage.set(key, value))), done),
    multiRemove: (keys, done) => answer(native.storage.remove(keys), done),
    getAllKeys: (done) => answer(native.storage.keys(), done),
  };
}
