import type { Health } from './Health';

/** Only an iPhone has Health. */
export const deviceHealth: Health = {
  access: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  readSums: () => Promise.reject(new Error('Health is unavailable')),
};
