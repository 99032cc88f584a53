import { i18n } from '@lingui/core';

import { list as de } from './compiled/de';
import { list as en } from './compiled/en';
import { list as es } from './compiled/es';
import { list as fr } from './compiled/fr';
import { list as ids } from './compiled/ids';
import { list as ja } from './compiled/ja';
import { list as ko } from './compiled/ko';
import { list as pt } from './compiled/pt';

import './fullStops';
import './pluralRules';

// Metro evaluates a module when it is first used, so only the catalog in use is ever parsed.
const CATALOGS = {
  en: () => en,
  de: () => de,
  es: () => es,
  fr: () => fr,
  pt: () => pt,
  ja: () => ja,
  ko: () => ko,
};

export type Language = keyof typeof CATALOGS;

export interface LanguageChoice {
  language: Language;
  /** The phone lists none of the app's languages. */
  isFallback: boolean;
  /** Changes with the phone's languages and with its region. */
  key: string;
}

const isLanguage = (code = ''): code is Language => code in CATALOGS;

let choice: LanguageChoice = { language: 'en', isFallback: true, key: '' };

export const languageChoice = () => choice;

/** Speaks the first of these locales that the app can, in any region, or else English. */
export function chooseLanguage(locales: readonly string[]) {
  const key = locales.join();
  if (key === choice.key) return;
  const listed = locales.map((locale) => locale.split('-')[0]).find(isLanguage);
  const language = listed ?? 'en';
  choice = { language, isFallback: !listed, key };
  const messages = CATALOGS[language]().map((message, place) => [
    ids[place],
    typeof message === 'string' ? [message] : message,
  ]);
  i18n.loadAndActivate({ locale: language, messages: Object.fromEntries(messages) });
}

/** Returns the way to stop listening. */
export const onLanguageChange = (listener: () => void) => i18n.on('change', listener);
