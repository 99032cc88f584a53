import { expect } from '@playwright/test';

import { doubleText, findBrokenWords, findDamagedText } from '../browser/largeText';

/** A phone's locale for each language but English. */
export const LOCALES = {
  de: 'de-DE',
  es: 'es-ES',
  fr: 'fr-FR',
  pt: 'pt-BR',
  ja: 'ja-JP',
  ko: 'ko-KR',
};

export const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  contextOptions: { reducedMotion: 'reduce' },
};

/** Nothing is cut off or overlaps. German, whose words are the longest, is also tried at 200%. */
export async function checkLayout(page, locale) {
  await expect.poll(() => page.evaluate(findDamagedText)).toEqual([]);
  expect.soft(await page.evaluate(findBrokenWords)).toEqual([]);
  if (!locale.startsWith('de')) return;
  await page.evaluate(doubleText);
  await expect.poll(() => page.evaluate(findDamagedText), 'at 200%').toEqual([]);
}
