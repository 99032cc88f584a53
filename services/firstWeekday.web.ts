import { getLocales } from 'expo-localization';

interface WeekInfo {
  firstDay: number;
}

const MONDAY = 1;

// expo-localization gives no first weekday in a browser, and browsers name theirs in two ways.
export function firstWeekday() {
  const locale: Intl.Locale & { getWeekInfo?: () => WeekInfo; weekInfo?: WeekInfo } =
    new Intl.Locale(getLocales()[0].languageTag);
  return ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7;
}
