const {
  AndroidConfig,
  withAndroidManifest,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const texts = require('../config/widgetTexts.json');
const { translationsOf } = require('../locales/build/catalogs');
const { android: names } = require('../widgets/names.json');

const widgetOf = (size, cells) => ({
  name: names[size],
  label: `@string/widget_${size}_label`,
  description: texts[`widget_${size}_description`],
  previewImage: `./assets/images/widget-${size}.png`,
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '110dp',
  targetCellWidth: cells,
  targetCellHeight: 2,
  // A launcher takes only so many pixels, and a widget sends it a light and a dark picture.
  resizeMode: 'horizontal',
  updatePeriodMillis: 30 * 60 * 1000,
});

const named = (name, more) => ({ $: { 'android:name': name, ...more } });

const withOnce = (items = [], item) => [
  ...items.filter(({ $ }) => $['android:name'] !== item.$['android:name']),
  item,
];

/** The manifest's half of the library's patch. */
const withManifest = (base) =>
  withAndroidManifest(base, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.provider = withOnce(
      application.provider,
      named('com.reactnativeandroidwidget.RNWidgetImageProvider', { 'tools:node': 'remove' }),
    );
    for (const receiver of application.receiver) {
      if (!receiver.$['android:name'].startsWith('.widget.')) continue;
      const [filter] = receiver['intent-filter'];
      for (const change of ['TIMEZONE_CHANGED', 'TIME_SET']) {
        filter.action = withOnce(filter.action, named(`android.intent.action.${change}`));
      }
    }
    return config;
  });

/** The library marks its descriptions as untranslatable, so these replace them. */
function withLauncherTexts(base) {
  for (const [language, android] of Object.entries(translationsOf(texts))) {
    base.locales[language].android = android;
  }
  return withStringsXml(base, (config) => {
    const items = Object.entries(texts).map(([name, text]) => ({
      $: { name, translatable: 'true' },
      _: text,
    }));
    config.modResults = AndroidConfig.Strings.setStringItem(items, config.modResults);
    return config;
  });
}

// What is listed first runs last.
module.exports = (config) =>
  withPlugins(config, [
    withManifest,
    withLauncherTexts,
    ['react-native-android-widget', { widgets: [widgetOf('small', 2), widgetOf('wide', 4)] }],
  ]);
