import { useLocales } from 'expo-localization';
import { useEffect, useSyncExternalStore } from 'react';

import { activateLanguage } from '@/locales/activate';
import { languageChoice, onLanguageChange } from '@/locales/language';
import type { Engine } from '@/stores/engine';

export const useLanguage = () => useSyncExternalStore(onLanguageChange, languageChoice);

/** Android changes an app's language without restarting it. */
export function useFollowPhoneLanguage({ reminders, widgets }: Engine) {
  const locales = useLocales();
  useEffect(() => activateLanguage(), [locales]);
  // The phone holds the words of each planned reminder.
  useEffect(() => onLanguageChange(() => void reminders.replan()), [reminders]);
  useEffect(() => onLanguageChange(() => void widgets.update()), [widgets]);
}
