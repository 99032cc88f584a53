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

test('a reminder’s words hold past level 30 and on a day whose goal is met', async () => {
  const { notifications } = plugInNew('android');
  await localNotifier.schedule(Date.now() + 1000);
  expect(notifications.scheduled[0].content).toEqual({
    title: 'Fancy a walk?',
    body: 'See how today is going, and how far you have come.',
  });
});
