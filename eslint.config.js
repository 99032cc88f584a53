const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const textRules = require('./locales/build/lintRules');

// Imports of the compiled catalogs have to resolve.
require('./locales/build/catalogs').compileCatalogs();

/** A folder may import only from those after it. */
const LAYERS = [
  'navigation',
  'app',
  'widgets',
  'components',
  'hooks',
  'stores',
  'repositories',
  'services',
  'game',
  'config',
];

const SHARED = ['styles', 'types', 'utils', 'modules'];

// These go by the file that an import resolves to, however its path is spelt.
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `${layer}/ imports only from the layers below it.`,
  })),
  { target: SHARED, from: LAYERS.slice(0, -1), message: 'Shared code is below every layer.' },
  {
    target: [...LAYERS, ...SHARED],
    from: ['test', 'dev'],
    message: 'The app ships without test/ and dev/.',
  },
];

const PLATFORM = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'],
  message: 'Rules are pure functions.',
};

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/', '*/compiled/'] },
  expoConfig,
  textRules,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'dev/**'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...LAYERS, ...SHARED].map((folder) => `${folder}/**`),
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['game/**', 'config/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [PLATFORM] }] },
  },
  {
    files: ['game/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
]);
