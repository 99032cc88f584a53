import { getLocales } from 'expo-localization';

/** The region in the phone's settings, such as "AU". */
export const phoneRegion = () => getLocales()[0].regionCode;
