const { extractor } = require('@lingui/cli/api');

const { poFormat } = require('./locales/build/catalogs');
const dataExtractor = require('./locales/build/dataExtractor');

module.exports = {
  sourceLocale: 'en',
  locales: require('./locales/languages.json'),
  catalogs: [
    {
      path: '<rootDir>/locales/{locale}',
      include: ['<rootDir>/*/**/*.{ts,tsx,json}'],
      exclude: [
        '<rootDir>/{android,dev,dist,ios,locales,node_modules,test,test-results}/**',
        '**/*.d.ts',
      ],
    },
  ],
  extractors: [extractor, dataExtractor],
  format: poFormat(),
  // A screen's messages stand together, which is how a translator reads them.
  orderBy: 'origin',
};
