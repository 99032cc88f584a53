import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** A phone that cannot vibrate loses nothing, so a failure is not reported. */
export const tapForSuccess = () =>
  void notificationAsync(NotificationFeedbackType.Success).catch(() => {});
