// Playwright takes no Babel plugin, so the app's tables load into a test with this in place of
// Lingui's macros, and read in English. tsconfig.playwright.json makes the swap.
import { i18n } from '@lingui/core';

i18n.loadAndActivate({ locale: 'en', messages: {} });

export function msg(text, ...values) {
  const message = text.message ?? String.raw({ raw: text }, ...values);
  return { id: message, message };
}

export const t = (text, ...values) => msg(text, ...values).message;

export const plural = (count, forms) => forms[count] ?? forms[count === 1 ? 'one' : 'other'];
