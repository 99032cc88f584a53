import { compileMessage } from '@lingui/message-utils/compileMessage';

import { readCatalog } from '@/locales/build/catalogs';

import { test as inEnglish } from './DemoApp';

const escape = (text) =>
  text
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/\s+/g, '\\s+')
    .replace(/\u00ad/g, '\\u00ad?');

/** Matches whatever a compiled message can come to. */
const patternOf = (tokens) =>
  tokens
    .map((token) => {
      if (typeof token === 'string') return escape(token);
      const forms = Object.values(token[2] ?? {}).filter(Array.isArray);
      return forms.length > 0 ? `(${forms.map(patternOf).join('|')})` : '.*';
    })
    .join('');

/** From English words to a pattern for each message that has them. Words in no message stay. */
function translate(catalog, words, isWhole) {
  const fits = (message) => {
    if (words instanceof RegExp) return words.test(message);
    return isWhole ? message === words : message.includes(words);
  };
  const patterns = Object.values(catalog)
    .filter(({ message }) => fits(message))
    .map(({ message, translation }) => patternOf(compileMessage(translation || message)));
  if (patterns.length === 0) return words;
  return new RegExp(isWhole ? `^(${patterns.join('|')})$` : patterns.join('|'));
}

/** Its `app` takes English words, and finds them on screen in the browser's language. */
export const test = inEnglish.extend({
  app: async ({ app, locale }, run) => {
    const catalog = readCatalog(locale.split('-')[0]);
    const { button, text } = app;
    app.button = (name) => button(translate(catalog, name, typeof name === 'string'));
    app.text = (words) => text(translate(catalog, words, false));
    await run(app);
  },
});
