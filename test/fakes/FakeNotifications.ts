/** It belongs to the app's JavaScript, and not to one phone. */
let handler = null;

/** What the phone does with local notifications, behind expo-notifications' calls. */
export class FakeNotifications {
  // Android reports "denied" until it has been asked.
  permission = { status: 'denied', canAskAgain: true };
  answer = 'granted';
  timesAsked = 0;
  channels = new Set();
  scheduled = [];
  delivered = [];

  deliverDue(isShown = true) {
    const due = this.scheduled.filter(({ trigger }) => trigger.date <= Date.now());
    this.scheduled = this.scheduled.filter((request) => !due.includes(request));
    if (isShown && this.permission.status === 'granted')
      this.delivered.push(...due.map(({ trigger }) => trigger.date));
  }

  /** With the app on screen the phone asks its handler, and shows nothing if there is none. */
  async deliverDueOnScreen() {
    const behaviour = await handler?.handleNotification();
    this.deliverDue(Boolean(behaviour?.shouldShowBanner || behaviour?.shouldShowList));
  }

  get fired() {
    this.deliverDue();
    return this.delivered;
  }

  get pending() {
    this.deliverDue();
    return this.scheduled.map(({ trigger }) => trigger.date);
  }

  module = {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: (next) => (handler = next),
    setNotificationChannelAsync: async (id) => this.channels.add(id),
    getPermissionsAsync: async () => this.permission,
    requestPermissionsAsync: async () => {
      if (this.permission.canAskAgain && this.channels.size > 0) {
        this.timesAsked++;
        this.permission = { status: this.answer, canAskAgain: false };
      }
      return this.permission;
    },
    scheduleNotificationAsync: async (request) => {
      const { type, channelId } = request.trigger;
      if (type !== 'date' || !this.channels.has(channelId)) throw new Error('Bad trigger');
      if (this.scheduled.length < 64) this.scheduled.push(request);
    },
    cancelAllScheduledNotificationsAsync: async () => {
      this.deliverDue();
      this.scheduled = [];
    },
  };
}
