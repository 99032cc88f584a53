// `npm run messages:check` checks every catalog, and `npm run messages:check -- de` only one.
const { readCatalog, readTemplate } = require('./catalogs');
const { catalogFaults } = require('./faults');
const LANGUAGES = require('../languages.json');

const MOST_SHOWN = 40;

for (const language of process.argv[2] ? process.argv.slice(2) : LANGUAGES) {
  const faults = catalogFaults(language, readCatalog(language), readTemplate());
  console.log(`locales/${language}.po: ${faults.length || 'no'} faults`);
  for (const fault of faults.slice(0, MOST_SHOWN)) console.log(`  ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
}
