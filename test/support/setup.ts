import { activateLanguage } from '@/locales/activate';

import { installNativeModules } from '../fakes/nativeModules';

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual('../fakes/FakeModal').FakeModal,
}));

installNativeModules();
activateLanguage();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());
