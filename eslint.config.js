const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A folder may import only from those after it. */
const LAYERS = [
  'navigation',
  'app',
  'components',
  'hooks',
  'stores',
  'repositories',
  'services',
  'game',
  'config',
];

const TOOLING = {
  group: ['@/test/*', '@/dev/*'],
  message: 'The app ships without test/ and dev/.',
};
const PLATFORM = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'],
  message: 'Rules are pure functions.',
};

const layerRules = LAYERS.map((layer, index) => {
  const above = LAYERS.slice(0, index).map((name) => ({
    group: [`@/${name}/*`],
    message: `${layer}/ is below ${name}/.`,
  }));
  const isPure = index >= LAYERS.indexOf('game');
  const patterns = [TOOLING, ...above, ...(isPure ? [PLATFORM] : [])];
  return { files: [`${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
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
  ...layerRules,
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
