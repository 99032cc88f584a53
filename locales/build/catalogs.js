// Reads and compiles the catalogs. It is synchronous, so that each tool's config can call it.
const { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const LANGUAGES = require('../languages.json');

const inLocales = (name) => join(dirname(require.resolve('../languages.json')), name);

/** The source's own English, which a build extracts, so that new text never shows as its id. */
const TEMPLATE = inLocales('messages.pot');
const PLURALS = inLocales('compiled/plurals.js');

const poFormat = () =>
  require('@lingui/format-po').formatter({
    lineNumbers: false,
    printPlaceholdersInComments: false,
  });

const readPo = (path) => (existsSync(path) ? poFormat().parse(readFileSync(path, 'utf8')) : {});

const readTemplate = () => readPo(TEMPLATE);

const pathOf = (language) => inLocales(`${language}.po`);

/** A language's entries by id. An entry's `message` is its English. */
function readCatalog(language) {
  const english = readPo(pathOf('en'));
  const entries = Object.entries(readPo(pathOf(language)));
  return Object.fromEntries(
    entries.map(([id, entry]) => [id, { message: english[id]?.translation, ...entry }]),
  );
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

/** A table of texts that the system shows by itself, in each language. */
const translationsOf = (texts) =>
  Object.fromEntries(
    LANGUAGES.map((language) => {
      const catalog = readPo(pathOf(language));
      return [language, mapValues(texts, (text) => catalog[text]?.translation || text)];
    }),
  );

/** Expo's `locales` setting. */
const iosLocalesOf = (texts) => mapValues(translationsOf(texts), (ios) => ({ ios }));

const escape = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Hermes gives a string two bytes a character unless all of it is ASCII, so few others are escaped. */
function writeCompiled(name, type, list) {
  const json = JSON.stringify(list);
  const ascii = json.replace(/[^ -~]/g, escape);
  const text = JSON.stringify(ascii.length < 2 * json.length ? ascii : json);
  const source = `export const list: ${type}[] = JSON.parse(${text});\n`;
  writeFileSync(inLocales(`compiled/${name}.ts`), source);
}

/** A catalog is the list of its messages, in the order of the ids that all languages share. */
function compileCatalog(language, english) {
  const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');
  const catalog = readCatalog(language);
  const messages = Object.entries(english).map(([id, { message }]) => {
    const tokens = compileMessageOrThrow(catalog[id]?.translation || message || id);
    return tokens.length === 1 && typeof tokens[0] === 'string' ? tokens[0] : tokens;
  });
  writeCompiled(language, "import('@lingui/core').Messages[string]", messages);
}

/** Metro would bundle the rules of all of make-plural's two hundred languages. */
function pickPlurals() {
  const { outputFiles } = require('esbuild').buildSync({
    stdin: { contents: `export { ${LANGUAGES} } from 'make-plural';`, resolveDir: inLocales('.') },
    bundle: true,
    format: 'esm',
    write: false,
  });
  writeFileSync(PLURALS, outputFiles[0].text);
}

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.ctimeMs ?? 0;

/** Writes locales/compiled/, unless it is newer than all that it is made from. */
function compileCatalogs() {
  const sources = [...LANGUAGES.map(pathOf), TEMPLATE, inLocales('languages.json')];
  if (sources.every((source) => changedAt(source) < changedAt(PLURALS))) return;
  mkdirSync(dirname(PLURALS), { recursive: true });
  const english = { ...readTemplate(), ...readCatalog('en') };
  writeCompiled('ids', 'string', Object.keys(english));
  for (const language of LANGUAGES) compileCatalog(language, english);
  pickPlurals();
}

if (require.main === module) compileCatalogs();

module.exports = {
  compileCatalogs,
  iosLocalesOf,
  pathOf,
  poFormat,
  readCatalog,
  readTemplate,
  translationsOf,
};
