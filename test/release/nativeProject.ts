import { execSync } from 'node:child_process';

const jsonFrom = (command, env = {}) =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    }),
  );

/** The config with what `expo prebuild` would write, under `_internal.modResults`. */
export const nativeConfig = (build = '') =>
  jsonFrom('expo config --type introspect', { CAIRNSTEP_BUILD: build });

export const autolinking = (command, platform) =>
  jsonFrom(`expo-modules-autolinking ${command} --platform ${platform}`);
