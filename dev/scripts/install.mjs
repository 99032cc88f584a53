// Makes a fresh clone ready for whichever command was typed first. It may import no package.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

import { findChromium, installChromium } from './chromium.cjs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
  execSync('npm ci --include=dev', { stdio: 'inherit' });
}
if (process.argv.includes('--chromium') && !findChromium()) installChromium();
