import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { autolinking, nativeConfig } from './nativeProject';

const schedulerSource = (path) => readFileSync(`node_modules/expo-background-task/${path}`, 'utf8');

test('iOS launches in a scene, and permits the scheduler’s task and no other background mode', () => {
  const { infoPlist } = nativeConfig()._internal.modResults.ios;
  expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
  expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  const [, task] = /BackgroundWorkerIdentifier = "(.+)"/.exec(
    schedulerSource('ios/BackgroundTaskConstants.swift'),
  );
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([task]);
});

test('the patched scheduler waits for no network, and keeps a wake that is running', () => {
  const kotlin = schedulerSource(
    'android/src/main/java/expo/modules/backgroundtask/BackgroundTaskScheduler.kt',
  );
  expect(kotlin.match(/NetworkType\.\w+/g)).toEqual(['NetworkType.NOT_REQUIRED']);
  expect(kotlin).toContain('workInfos.firstOrNull { !it.state.isFinished }');
  const swift = schedulerSource('ios/BackgroundTaskScheduler.swift');
  expect(swift.match(/(?<=requiresNetworkConnectivity = )\w+/g)).toEqual(['false']);
});

for (const platform of ['android', 'apple']) {
  test(`${platform} builds the scheduler from that source, and not from its prebuilt copy`, () => {
    const { configuration } = autolinking('resolve', platform);
    expect(configuration.buildFromSource).toContain('expo-background-task');
  });
}

test('Android’s storage has room for 20 MB', () => {
  expect(nativeConfig()._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '20',
  });
});

test('autolinking finds the step recorder', () => {
  const { modules } = autolinking('resolve', 'android');
  const recorder = modules.find(({ packageName }) => packageName === 'step-recorder');
  expect(recorder.projects[0].modules).toMatchObject([
    { classifier: 'app.cairnstep.steprecorder.StepRecorderModule' },
  ]);
});

test('Health’s native code is linked on iOS alone', () => {
  const linked = (platform) =>
    Object.keys(autolinking('react-native-config', platform).dependencies).filter((name) =>
      /healthkit|nitro/.test(name),
    );
  expect(linked('android')).toEqual([]);
  expect(linked('ios')).toEqual([
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
  ]);
});
