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

function compileCatalog(language, template) {
  const { createCompilationErrorMessage, createCompiledCatalog } = require('@lingui/cli/api');
  const messages = Object.entries({ ...template, ...readCatalog(language) }).map(
    ([id, { translation, message }]) => [id, translation || message || id],
  );
  const { source, errors } = createCompiledCatalog(language, Object.fromEntries(messages), {
    namespace: 'ts',
  });
  if (errors.length > 0) throw new Error(createCompilationErrorMessage(language, errors));
  writeFileSync(inLocales(`compiled/${language}.ts`), source);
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
  const template = readTemplate();
  for (const language of LANGUAGES) compileCatalog(language, template);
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
