const { withPodfile, withSettingsGradle } = require('expo/config-plugins');

const withAndroidWidgets = require('./withAndroidWidgets');
const withIosWidgets = require('./withIosWidgets');

/** A change to one call in a generated file. */
const replacing = (call, replacement) => (config) => {
  const { contents } = config.modResults;
  if (!contents.includes(replacement)) {
    if (!contents.includes(call)) throw new Error(`Expo’s template no longer has ${call}`);
    config.modResults.contents = contents.replace(call, replacement);
  }
  return config;
};

/** Keeps the libraries, and with them our patches, out of the native build. */
function withoutWidgets(config) {
  const unlinkedOnAndroid = withSettingsGradle(
    config,
    replacing(
      'expoAutolinking.rnConfigCommand',
      "expoAutolinking.rnConfigCommand + ['--exclude', 'react-native-android-widget']",
    ),
  );
  return withPodfile(
    unlinkedOnAndroid,
    replacing('use_expo_modules!', "use_expo_modules!(exclude: ['expo-widgets', '@expo/ui'])"),
  );
}

module.exports = (config) =>
  process.env.CAIRNSTEP_WIDGETS === 'off'
    ? withoutWidgets(config)
    : withIosWidgets(withAndroidWidgets(config));
