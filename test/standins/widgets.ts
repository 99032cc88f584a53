import type { Widgets } from '@/services/widgets';

import type { PhoneStore } from './phoneState';

/** Keeps what the app last gave its widgets, as the phone does while the app is closed. */
export const createWidgetStandIn = (state: PhoneStore): Widgets => ({
  show: async (widget) => void state.setState({ widget }),
  // This launcher has no dialog to offer one in.
  get offer() {
    return state.getState().model === 'iphone' ? undefined : async () => false;
  },
});
