import { localNotifier } from '@/services/reminders/localNotifier';

import { plugInNew } from '../fakes/nativeModules';

test('a reminder that falls due with the app on screen is shown', async () => {
  const { notifications } = plugInNew('android');
  const due = Date.now() + 1000;
  await localNotifier.requestPermission();
  await localNotifier.schedule(due);
  jest.setSystemTime(due);
  await notifications.deliverDueOnScreen();
  expect(notifications.fired).toEqual([due]);
});
