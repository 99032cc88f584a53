// Expected texts are written for one locale, and no result may depend on the machine's zone.
process.env.TZ = 'America/St_Johns';
process.env.LC_ALL = 'en_US.UTF-8';

require('./locales/build/catalogs').compileCatalogs();

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // A global is slow to reach in Jest's sandbox, and the rules use this one most.
  sandboxInjectedGlobals: ['Math'],
  maxWorkers: '100%',
  testTimeout: 120_000,
  // Workers, unlike this process, start with the locale above.
  workerIdleMemoryLimit: '2GB',
};
