// Prints what the iOS extension evaluates: the library's runtime, and our layout as a release has it.
const { readFileSync } = require('node:fs');
const { resolve } = require('node:path');
const { runInNewContext } = require('node:vm');

const { transformFileSync } = require('@babel/core');
const { build, transform } = require('esbuild');

/** The library's Metro config swaps the same modules. */
const stubs = {
  name: 'stubs',
  setup({ onResolve, onLoad }) {
    onResolve(
      { filter: /^(expo|expo-modules-core|react|react\/jsx-runtime|react-native)$/ },
      ({ path }) => ({
        path: resolve(`node_modules/expo-widgets/bundle/${path.split('/').at(-1)}-stub.ts`),
      }),
    );
    // As CommonJS, since a stub lacks some of the names that are imported from it.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path), { loader: 'ts', format: 'cjs' })).code,
    }));
    onResolve({ filter: /^react-native[-/]/ }, ({ path }) => ({ path, namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {}' }));
  },
};

const { code } = transformFileSync('widgets/ios/layout.tsx', {
  caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
  envName: 'production',
});
const layout = runInNewContext(`${code}; exports.layout`, { exports: {}, require: () => ({}) });

build({
  entryPoints: ['node_modules/expo-widgets/bundle/index.ts'],
  plugins: [stubs],
  define: { __DEV__: 'false' },
  jsx: 'automatic',
  bundle: true,
  write: false,
}).then(({ outputFiles: [runtime] }) =>
  console.log(`${runtime.text}; globalThis.__expoWidgetLayout = (${layout}); __expoWidgetRender`),
);
