import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import texts from './config/permissionTexts.json';
import privacy from './config/privacy.json';
import { iosLocalesOf } from './locales/build/catalogs';
import languages from './locales/languages.json';
import { version } from './package.json';

const APP_ID = 'app.cairnstep';

// A debug build loads its code from Metro, and is the only one that may use the network.
const network = process.env.CAIRNSTEP_BUILD === 'debug' ? [] : ['android.permission.INTERNET'];

const app: ExpoConfig = {
  name: 'Cairnstep',
  slug: 'cairnstep',
  scheme: 'cairnstep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: iosLocalesOf(texts),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    privacyManifests: privacy.iosManifest,
    infoPlist: {
      // The share sheet offers "Save Image", and iOS ends an app that has no text for it.
      NSPhotoLibraryAddUsageDescription: texts.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    // This stops the cloud backup. From Android 12, a phone-to-phone transfer still takes the history.
    allowBackup: false,
    permissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      // WorkManager runs the background sync with these two. Neither opens a connection.
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions: [...network, ...Object.values(privacy.unusedPermissionsBySource).flat()],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#221C4D',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthShareUsageDescription: texts.NSHealthShareUsageDescription,
        // The App Store asks for this text of any app that links the calls, used or not.
        NSHealthUpdateUsageDescription: texts.NSHealthUpdateUsageDescription,
      },
    ],
    'expo-background-task',
    [
      'expo-build-properties',
      {
        // Health Connect's client needs Android 8.
        android: { minSdkVersion: 26 },
        // From iOS 27, an app that does not use scenes is stopped at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    'expo-font',
    ['expo-localization', { supportedLocales: languages }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#19C587' }],
    ['expo-sensors', { motionPermission: texts.NSMotionUsageDescription }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111217' },
      },
    ],
    'react-native-health-connect',
    './plugins/withWidgets',
  ],
};

// Reminders are local, so the push entitlement that two of Expo's plugins add is taken out again.
const withoutPush: ConfigPlugin = (base) =>
  withEntitlementsPlist(base, (config) => {
    delete config.modResults['aps-environment'];
    return config;
  });

// expo-task-manager adds the "fetch" mode just by being installed. The sync is a processing task.
const withoutBackgroundFetch: ConfigPlugin = (base) =>
  withInfoPlist(base, (config) => {
    const modes = config.modResults.UIBackgroundModes as string[];
    config.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return config;
  });

// A restore holds the history twice for a moment, and fifty years of it would fill the usual 6 MB.
const withRoomForHistory: ConfigPlugin = (base) =>
  withGradleProperties(base, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      '20',
    );
    return config;
  });

// Unless it is asked for a source map, Xcode's script leaves Hermes's debug tables in the bytecode.
const withoutDebugTables: ConfigPlugin = (base) =>
  withXcodeProject(base, (config) => {
    const outsideTheApp = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    config.modResults.addBuildProperty('SOURCEMAP_FILE', outsideTheApp, 'Release');
    return config;
  });

export default (): ExpoConfig =>
  withoutPush(withoutBackgroundFetch(withoutDebugTables(withRoomForHistory(app))));
