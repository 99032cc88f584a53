import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { expo } from './expo.mjs';

/** Source maps are for reading stack traces, and are kept out of what ships. */
function moveSourceMaps() {
  rmSync('dist/maps', { recursive: true, force: true });
  for (const file of readdirSync('dist/release', { recursive: true })) {
    if (!file.endsWith('.map')) continue;
    const folder = join('dist/maps', basename(dirname(file)));
    mkdirSync(folder, { recursive: true });
    renameSync(join('dist/release', file), join(folder, basename(file)));
  }
}

const TARGETS = {
  release() {
    expo('real', 'export', '--platform', 'all', '--source-maps', '--output-dir', 'dist/release');
    moveSourceMaps();
  },
  // Without source maps, Hermes keeps its debug tables in the bytecode.
  plain: () => expo('real', 'export', '--platform', 'android', '--output-dir', 'dist/plain'),
  demo: () => expo('simulated', 'export', '--platform', 'web', '--output-dir', 'dist/demo'),
  bare: () => expo('bare', 'export', '--platform', 'web', '--output-dir', 'dist/bare'),
  watch: () => expo('simulated', 'start', '--web'),
};

// An export keeps only each message's id, so text that no catalog has yet is compiled from this.
execSync('npx lingui extract-template --workers 1', { stdio: ['ignore', 'ignore', 'inherit'] });
TARGETS[process.argv[2]]();
