import { expect } from '@playwright/test';

import { readCatalog } from '@/locales/build/catalogs';

import { LOCALES, SMALL_PHONE, checkLayout } from './checkLayout';
import { test } from '../browser/inLanguage';

test.use(SMALL_PHONE);

/** Runs in the page. A compiled catalog is one text to parse, and each names the app. */
function countCatalogs() {
  const { parse } = JSON;
  window.catalogs = 0;
  JSON.parse = (text, reviver) => {
    if (String(text).startsWith('[') && String(text).includes('Cairnstep')) window.catalogs += 1;
    return parse(text, reviver);
  };
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale });
    test('a launch reads one catalog, and Home fits a small phone', async ({ app, page }) => {
      await page.addInitScript(countCatalogs);
      await app.openSample(3);
      await expect(app.button('Settings')).toBeVisible();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      expect(await page.evaluate(() => window.catalogs)).toBe(1);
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
  const title = Object.values(readCatalog('fr')).find(({ message }) => message === 'Stats');
  await expect(page.getByRole('heading', { name: title.translation }).first()).toBeVisible();
  await expect(page.getByText('1 janv. – 7 janv.')).toBeVisible();
  await expect(app.id('lifetime-steps')).toHaveText(steps);
  await page.goBack();
  await expect(app.id('today-steps')).toBeVisible();
});
