import { getLocales } from 'expo-localization';

import { declareLanguage } from './declareLanguage';
import { chooseLanguage, languageChoice } from './language';

/** Follows the phone's list of languages, at the head of which is its setting for this app. */
export function activateLanguage() {
  chooseLanguage(
    getLocales().map(({ languageCode, regionCode }) => [languageCode, regionCode].join('-')),
  );
  declareLanguage(languageChoice().language);
}
