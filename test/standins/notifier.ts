import type { Notifier } from '@/services/reminders/Notifier';

import type { PhoneStore } from './phoneState';

/** Records each scheduled reminder in the phone's list. */
export function createNotifierStandIn(state: PhoneStore): Notifier {
  const permission = async () => state.getState().notifications;
  return {
    schedule: async (time) =>
      void state.setState(({ reminders }) => ({ reminders: [...reminders, time] })),
    cancel: async () => void state.setState({ reminders: [] }),
    permission,
    requestPermission() {
      if (state.getState().notifications === 'askable')
        state.setState({ notifications: 'granted' });
      return permission();
    },
  };
}
