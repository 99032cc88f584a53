import { defineBackgroundSync, deviceWakes } from '@/services/backgroundSync';

import { plugInNew } from '../fakes/nativeModules';

const sync = jest.fn();
defineBackgroundSync(sync);

beforeEach(() => sync.mockReset());
afterEach(() => jest.restoreAllMocks());

test('every launch may start the wakes: they are registered once, two hours apart', async () => {
  const { wakes } = plugInNew('android');
  await deviceWakes.start();
  await deviceWakes.start();
  expect(wakes.registrations).toBe(1);
  expect([...wakes.tasks.values()]).toEqual([{ minimumInterval: 120 }]);
});

test('a wake lasts as long as its sync, and the phone hears how it went', async () => {
  const { wakes } = plugInNew('ios');
  await deviceWakes.start();
  sync.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, true)));
  const outcome = wakes.wake();
  await jest.advanceTimersByTimeAsync(999);
  expect(wakes.unfinished.size).toBe(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe(true);

  sync.mockResolvedValue(false);
  expect(await wakes.wake()).toBe(false);
});

test('a sync that throws ends its wake, and the next one comes', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { wakes } = plugInNew('android');
  await deviceWakes.start();
  sync.mockRejectedValueOnce(new Error('Storage cannot read')).mockResolvedValue(true);
  expect([await wakes.wake(), await wakes.wake()]).toEqual([false, true]);
});

test('stopping ends the wakes, and does no harm when there are none', async () => {
  const { wakes } = plugInNew('android');
  await deviceWakes.stop();
  await deviceWakes.start();
  await deviceWakes.stop();
  expect(await wakes.wake()).toBeNull();
  expect(sync).not.toHaveBeenCalled();
});

test('with no scheduler, nothing is asked of it', async () => {
  const warn = jest.spyOn(console, 'warn');
  const { wakes } = plugInNew('ios');
  wakes.hasScheduler = false;
  await deviceWakes.start();
  expect(wakes.isScheduled).toBe(false);
  await deviceWakes.stop();
  expect(warn).not.toHaveBeenCalled();
});
