import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.cairnstep';

export default (): ExpoConfig => ({
  name: 'Cairnstep',
  slug: 'cairnstep',
  scheme: 'cairnstep',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.ACTIVITY_RECOGNITION'],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#221C4D',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-font',
    'expo-localization',
    [
      'expo-sensors',
      {
        motionPermission: 'Cairnstep uses motion data to count your steps. It stays on this phone.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111217' },
      },
    ],
  ],
});
