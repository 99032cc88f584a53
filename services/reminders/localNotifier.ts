import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

import { accessOf } from '../permission';
import type { Notifier } from './Notifier';

const CHANNEL_ID = 'reminders';

// The goal or the last level may be reached with the app closed, so the words rest on neither.
const content = () => ({
  title: t`Fancy a walk?`,
  body: t`See how today is going, and how far you have come.`,
});

// Without a handler, a reminder that falls due with the app on screen is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Android shows its permission dialog only once a channel exists.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t`Reminders`,
    importance: Notifications.AndroidImportance.DEFAULT,
  });

export const localNotifier: Notifier = {
  async schedule(time) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: content(),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
  permission: async () => accessOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    return accessOf(await Notifications.requestPermissionsAsync());
  },
};
