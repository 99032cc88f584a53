import { expect } from '@playwright/test';

import { readCatalog } from '@/locales/build/catalogs';
import LANGUAGES from '@/locales/languages.json';

import { LOCALES, SMALL_PHONE, checkLayout } from './checkLayout';
import { test } from '../browser/inLanguage';

test.use(SMALL_PHONE);

/** Runs in the page. A compiled catalog is one list to parse. */
function keepParsedLists() {
  const { parse } = JSON;
  window.listed = [];
  JSON.parse = (text, reviver) => {
    const parsed = parse(text, reviver);
    if (Array.isArray(parsed)) window.listed.push(...parsed);
    return parsed;
  };
}

const wordsFor = (english, language) =>
  Object.values(readCatalog(language)).find(({ message }) => message === english).translation;

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale });
    test('a launch reads one catalog, and Home fits a small phone', async ({ app, page }) => {
      await page.addInitScript(keepParsedLists);
      await app.openSample(3);
      await expect(app.button('Settings')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      const listed = await page.evaluate(() => window.listed);
      const read = LANGUAGES.filter((each) => listed.includes(wordsFor('Restore a backup', each)));
      expect(read).toEqual([language]);
      await checkLayout(page, locale);
    });
  });
}

test('a new language shows at once, on the same screen, with the region’s numbers', async ({
  app,
  page,
}) => {
  await app.openSample(3);
  await app.tap('Stats');
  const steps = await app.id('lifetime-steps').innerText();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['nl-NL', 'fr-CA', 'en-GB'] });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(page.getByRole('heading', { name: wordsFor('Stats', 'fr') }).first()).toBeVisible();
  await expect(page.getByText('1 janv. – 7 janv.')).toBeVisible();
  await expect(app.id('lifetime-steps')).toHaveText(steps);
  await page.goBack();
  await expect(app.id('today-steps')).toBeVisible();
});
