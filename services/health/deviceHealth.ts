import type { Health } from './Health';

const refuse = () => Promise.reject(new Error('Health is unavailable'));

/** A browser has no health store. */
export const deviceHealth: Health = {
  kind: 'appleHealth',
  access: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
  openSettings: refuse,
  readRecords: refuse,
  readDays: refuse,
};
