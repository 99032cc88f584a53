// What can be wrong with a catalog. Pure, so that each fault can be shown with a sample.
const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');
const EXAMPLES = require('make-plural/examples.json');

const PLURAL_TYPES = { plural: 'cardinal', selectordinal: 'ordinal' };

/** Every placeholder of a compiled message, as [name, type, forms], with those inside forms. */
const placeholdersIn = (tokens) =>
  tokens
    .filter(Array.isArray)
    .flatMap((token) => [token, ...formsOf(token).flatMap(placeholdersIn)]);

const formsOf = ([, , forms]) =>
  typeof forms === 'object' ? Object.values(forms).filter(Array.isArray) : [];

/** The names that a message shows when each of its plurals takes the form `other`. */
const shownIn = (tokens) =>
  tokens
    .filter(Array.isArray)
    .flatMap(([name, type, forms]) => (type ? shownIn(forms?.other ?? []) : name));

function pluralFaults([name, type, forms], language, english) {
  const pluralCategories = Object.keys(EXAMPLES[language][PLURAL_TYPES[type]]);
  const given = Object.keys(forms).filter((form) => form !== 'offset' && !/^\d+$/.test(form));
  // `many` is for round millions, where `other` stands in for it.
  const needed = pluralCategories.filter((form) => form !== 'many');
  // A singular may spell its number out, but loses nothing else.
  const figures = shownIn(forms.other ?? []);
  const lost = (form) => figures.filter((figure) => !shownIn(forms[form]).includes(figure));
  const isNumber = english.some((token) => token[0] === name && token[1] in PLURAL_TYPES);
  return [
    ...(isNumber ? [] : [`{${name}} is not a number that can choose a form`]),
    ...needed.filter((form) => !given.includes(form)).map((form) => `lacks the form "${form}"`),
    ...given
      .filter((form) => !pluralCategories.includes(form))
      .map((form) => `has a form "${form}" that the language lacks`),
    ...given
      .filter((form) => lost(form).length > (form === 'one' ? 1 : 0))
      .map((form) => `loses a placeholder in the form "${form}"`),
  ];
}

function messageFaults(source, translation, language) {
  if (!translation) return ['not translated'];
  if (translation.includes('#')) return ['has a #, which ignores the phone’s region'];
  let tokens;
  try {
    tokens = compileMessageOrThrow(translation);
  } catch (error) {
    return [`cannot be parsed: ${error.message.split('\n')[0]}`];
  }
  const sourceTokens = compileMessageOrThrow(source);
  const english = placeholdersIn(sourceTokens);
  const isKnown = ([name, type]) => english.some((token) => token[0] === name && token[1] === type);
  return [
    ...shownIn(sourceTokens)
      .filter((name) => !shownIn(tokens).includes(name))
      .map((name) => `lacks {${name}}`),
    ...placeholdersIn(tokens).flatMap((token) => {
      if (token[1] in PLURAL_TYPES) return pluralFaults(token, language, english);
      return isKnown(token) ? [] : `has an unknown {${token[0]}}`;
    }),
  ];
}

/** Compares a language's catalog with `template`, the messages that the source has now. */
function catalogFaults(language, catalog, template) {
  const faultsOf = (id, english) => {
    if (!template[id]) return ['no longer in the source (run `npm run messages`)'];
    if (!catalog[id]) return ['not in the catalog (run `npm run messages`)'];
    return new Set(messageFaults(english, catalog[id].translation, language));
  };
  return Object.keys({ ...catalog, ...template }).flatMap((id) => {
    const english = catalog[id]?.message ?? template[id]?.message ?? id;
    return [...faultsOf(id, english)].map((fault) => `${fault}: ${english}`);
  });
}

module.exports = { catalogFaults };
