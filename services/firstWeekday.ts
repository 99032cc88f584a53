import { getCalendars } from 'expo-localization';

const MONDAY = 2;

/** The day on which the phone's weeks start, from 0 for Sunday. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
