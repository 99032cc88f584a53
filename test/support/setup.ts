import { activateLanguage } from '@/locales/activate';

import { installNativeModules } from '../fakes/nativeModules';

installNativeModules();
activateLanguage();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());
