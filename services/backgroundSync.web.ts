import type * as OnAPhone from './backgroundSync';

// Nothing wakes a closed page.
export const defineBackgroundSync: typeof OnAPhone.defineBackgroundSync = () => {};

export const deviceWakes: OnAPhone.Wakes = { start: async () => {}, stop: async () => {} };
