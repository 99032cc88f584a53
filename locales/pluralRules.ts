import * as RULES from './compiled/plurals';

/** As much of Intl.PluralRules as Lingui calls. */
class PluralRules {
  readonly select: (count: number) => string;

  constructor([language]: [keyof typeof RULES], { type }: Intl.PluralRulesOptions) {
    // eslint-disable-next-line import/namespace -- the type of `language` checks it
    this.select = (count) => RULES[language](count, type === 'ordinal');
  }
}

// Hermes has none. Browsers and tests get the same one, so that they run what a phone runs.
Object.assign(Intl, { PluralRules });
