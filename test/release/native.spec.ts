import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { autolinking, nativeConfig, prebuild } from './nativeProject';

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

test('the runtime of a wake is not destroyed under an app that is opening', () => {
  const kotlin = readFileSync(
    'node_modules/expo-modules-core/android/src/main/java/expo/modules/adapters/react/apploader/RNHeadlessAppLoader.kt',
    'utf8',
  );
  expect(kotlin).toMatch(/BEFORE_CREATE && !isOpening\) \{\s+reactHost\.destroy/);
});

test('an iOS release writes a source map outside the app, which strips its debug tables', () => {
  const folder = prebuild(test.info().outputPath());
  const project = readFileSync(`${folder}/ios/Cairnstep.xcodeproj/project.pbxproj`, 'utf8');
  const [, settings] = /(INFOPLIST_FILE = Cairnstep\/[^}]*)\};\s+name = Release;/.exec(project);
  expect(settings).toContain('SOURCEMAP_FILE = "$(DERIVED_FILE_DIR)/main.jsbundle.map";');
  const script = readFileSync('node_modules/react-native/scripts/react-native-xcode.sh', 'utf8');
  expect(script).toMatch(/-z "\$SOURCEMAP_FILE" \]\]; then\s+EMIT_SOURCEMAP=true/);
});

test('Android’s storage has room for 20 MB', () => {
  expect(nativeConfig()._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '20',
  });
});

test('Android 8 is the oldest that is built for, as Health Connect’s client needs', () => {
  expect(nativeConfig()._internal.modResults.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'android.minSdkVersion',
    value: '26',
  });
});

test('each way in which Health Connect asks for the privacy policy is turned into its link', () => {
  const [application] = nativeConfig()._internal.modResults.android.manifest.manifest.application;
  const [alias] = application['activity-alias'];
  expect(alias.$).toMatchObject({
    'android:targetActivity': '.MainActivity',
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  });
  const declared = [...application.activity, alias]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .map(({ action }) => action[0].$['android:name'])
    .filter((action) => action.includes('PERMISSION'));
  const kotlin = readFileSync(
    'modules/step-recorder/android/src/main/java/app/cairnstep/steprecorder/HealthRationalePackage.kt',
    'utf8',
  );
  expect(kotlin.match(/(?<=")[\w.:/]+(?=")/g)).toEqual(['cairnstep://settings/about', ...declared]);
});

test('autolinking finds the listeners for Health Connect’s sheet and its policy link', () => {
  const { modules } = autolinking('resolve', 'android');
  expect(
    modules.flatMap(({ projects = [] }) => projects).flatMap(({ packages }) => packages),
  ).toEqual(
    expect.arrayContaining([
      'expo.modules.healthconnect.HealthConnectPackage',
      'app.cairnstep.steprecorder.HealthRationalePackage',
    ]),
  );
});

test('autolinking finds the step recorder', () => {
  const { modules } = autolinking('resolve', 'android');
  const recorder = modules.find(({ packageName }) => packageName === 'step-recorder');
  expect(recorder.projects[0].modules).toMatchObject([
    { classifier: 'app.cairnstep.steprecorder.StepRecorderModule' },
  ]);
});

test('each phone links the native code of its own health store alone', () => {
  const linked = (platform) =>
    Object.keys(autolinking('react-native-config', platform).dependencies).filter((name) =>
      /health|nitro/.test(name),
    );
  expect(linked('android')).toEqual(['react-native-health-connect']);
  expect(linked('ios')).toEqual([
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
    'react-native-nitro-modules',
  ]);
});
