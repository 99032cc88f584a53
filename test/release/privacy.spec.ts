import { execSync } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

const jsonFrom = (command, env = {}) =>
  JSON.parse(
    execSync(`npx ${command} --json`, {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    }),
  );

const nativeConfig = (build) =>
  jsonFrom('expo config --type introspect', { CAIRNSTEP_BUILD: build });

/** Every match in the installed libraries' own files of one kind, which the config does not show. */
const declaredByLibraries = (path, pattern) =>
  readdirSync('node_modules', { recursive: true })
    .filter((file) => path.test(file))
    .flatMap((file) =>
      [...readFileSync(`node_modules/${file}`, 'utf8').matchAll(pattern)].map((match) => match[1]),
    );

function androidPermissions(config) {
  const listed = config._internal.modResults.android.manifest.manifest['uses-permission'].map(
    ({ $ }) => $,
  );
  const granted = new Set([
    ...listed.map((entry) => entry['android:name']),
    ...declaredByLibraries(
      /src.main.AndroidManifest\.xml$/,
      /<uses-permission[^>]*android:name="([^"]+)"/g,
    ),
  ]);
  for (const entry of listed)
    if (entry['tools:node'] === 'remove') granted.delete(entry['android:name']);
  return [...granted].map((name) => name.replace('android.permission.', '')).sort();
}

test('an Android release has no network, no cloud backup, and only the permissions it uses', () => {
  const config = nativeConfig('');
  expect(androidPermissions(config)).toEqual([
    'ACTIVITY_RECOGNITION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect([config.android.googleServicesFile, config.updates?.url, config.extra?.eas]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('an Android debug build can reach Metro', () => {
  expect(androidPermissions(nativeConfig('debug'))).toContain('INTERNET');
});

test('an iOS release asks for motion alone, has no push entitlement, and declares its APIs', () => {
  const { ios, _internal } = nativeConfig('');
  const { entitlements, infoPlist } = _internal.modResults.ios;
  expect(entitlements).toEqual({});
  expect(
    Object.keys(infoPlist)
      .filter((key) => /UsageDescription|UIBackgroundModes|RCTAsyncStorage/.test(key))
      .sort(),
  ).toEqual(['NSMotionUsageDescription', 'NSPhotoLibraryAddUsageDescription']);
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  expect(infoPlist.NSMotionUsageDescription).toContain('count your steps');

  expect(ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
  const declared = ios.privacyManifests.NSPrivacyAccessedAPITypes.map(
    (api) => api.NSPrivacyAccessedAPIType,
  );
  expect(new Set(declared)).toEqual(
    new Set(declaredByLibraries(/\.xcprivacy$/, /(NSPrivacyAccessedAPICategory\w+)/g)),
  );
});

test('autolinking finds the step recorder', () => {
  const { modules } = jsonFrom('expo-modules-autolinking resolve --platform android');
  const recorder = modules.find(({ packageName }) => packageName === 'step-recorder');
  expect(recorder.projects[0].modules).toMatchObject([
    { classifier: 'app.cairnstep.steprecorder.StepRecorderModule' },
  ]);
});
