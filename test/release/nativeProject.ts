import { execSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { resolve } from 'node:path';

const run = (command, env = {}, cwd = '.') =>
  execSync(command, {
    cwd,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

const answers = new Map();

function jsonFrom(command, env = {}) {
  const key = JSON.stringify([command.split(/ +/), env]);
  if (!answers.has(key)) answers.set(key, run(`npx ${command} --json`, env));
  return JSON.parse(answers.get(key));
}

/** The config with what `expo prebuild` would write, under `_internal.modResults`. */
export const nativeConfig = (build = '') =>
  jsonFrom('expo config --type introspect', { CAIRNSTEP_BUILD: build });

export const autolinking = (command, platform) =>
  jsonFrom(`expo-modules-autolinking ${command} --platform ${platform}`);

/** Generates both native projects in a folder of their own. */
export function prebuild(folder, env = {}) {
  for (const file of ['app.config.ts', 'package.json']) cpSync(file, `${folder}/${file}`);
  for (const shared of ['assets', 'config', 'locales', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(resolve(shared), `${folder}/${shared}`, 'junction');
  }
  run('npx expo prebuild --no-install', { CI: '1', ...env }, folder);
  return folder;
}

/** The module that Metro is told to look for in place of this one. */
export function resolvedByMetro(name, env) {
  const script = `require('./metro.config').resolver.resolveRequest({ resolveRequest: (_, to) => to }, '${name}')`;
  return String(run(`node -p "${script}"`, env)).trim();
}
