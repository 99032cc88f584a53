import { readFileSync, readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import policy from '@/assets/policy.json';
import { readPolicy } from '@/dev/scripts/policy.cjs';

import { nativeConfig } from './nativeProject';

/** Every match in the libraries' own files of one kind, which the config does not show. */
const declaredByLibraries = (path, pattern, folders = ['modules', 'node_modules']) =>
  folders
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => path.test(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)].map((match) => match[1]));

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
  const config = nativeConfig();
  expect(androidPermissions(config)).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACTIVITY_RECOGNITION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
    'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
    'health.READ_HEALTH_DATA_HISTORY',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
    'health.READ_STEPS',
  ]);
  const [application] = config._internal.modResults.android.manifest.manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect([config.android.googleServicesFile, config.updates?.url, config.extra?.eas]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('Play services’ own permission is asked for up to Android 9', () => {
  const upToAndroid9 = /android:name="([^"]+)"\s+android:maxSdkVersion="28"/g;
  expect(declaredByLibraries(/src.main.AndroidManifest\.xml$/, upToAndroid9, ['modules'])).toEqual([
    'com.google.android.gms.permission.ACTIVITY_RECOGNITION',
  ]);
});

test('an Android debug build can reach Metro', () => {
  expect(androidPermissions(nativeConfig('debug'))).toContain('INTERNET');
});

test('an iOS release says why it asks, has no push entitlement, and declares its APIs', () => {
  const { ios, _internal } = nativeConfig();
  const { entitlements, infoPlist } = _internal.modResults.ios;
  expect(entitlements).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': ['group.app.cairnstep'],
  });
  // Without its key, AsyncStorage stays out of iCloud's backup.
  const stated = Object.entries(infoPlist).filter(([key]) =>
    /UsageDescription|RCTAsyncStorage/.test(key),
  );
  expect(Object.fromEntries(stated)).toEqual({
    NSHealthShareUsageDescription: expect.stringContaining('your watch’s and other apps’'),
    NSHealthUpdateUsageDescription: expect.stringContaining('never writes'),
    NSMotionUsageDescription: expect.stringContaining('count your steps'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('when you ask'),
  });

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

test('About shows the policy that is published (`npm run policy` updates it)', () => {
  expect(policy).toEqual(readPolicy());
  expect(policy.sections.map(({ title }) => title)).toContain('Deleting your data');
});
