import { i18n } from '@lingui/core';

import { messages as de } from './compiled/de';
import { messages as en } from './compiled/en';
import { messages as es } from './compiled/es';
import { messages as fr } from './compiled/fr';
import { messages as ja } from './compiled/ja';
import { messages as ko } from './compiled/ko';
import { messages as pt } from './compiled/pt';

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
  i18n.loadAndActivate({ locale: language, messages: CATALOGS[language]() });
}

/** Returns the way to stop listening. */
export const onLanguageChange = (listener: () => void) => i18n.on('change', listener);
