import { existsSync, readFileSync, readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import texts from '@/config/widgetTexts.json';
import { translationsOf } from '@/locales/build/catalogs';

import { autolinking, prebuild, resolvedByMetro } from './nativeProject';

const read = (path) => readFileSync(path, 'utf8');
const java = (name) =>
  read(
    `node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/${name}.java`,
  );
const swift = (name) => read(`node_modules/expo-widgets/ios/${name}.swift`);

const widgetLibraries = (names) => names.filter((name) => /widget|@expo\/ui/.test(name));
const expoModules = (platform, options = '') =>
  widgetLibraries(
    autolinking(`resolve ${options}`, platform).modules.map((each) => each.packageName),
  );
const nativeModules = (platform, options = '') =>
  widgetLibraries(
    Object.keys(autolinking(`react-native-config ${options}`, platform).dependencies),
  );

test('both generated projects have private widgets, named in every language', () => {
  const project = prebuild(test.info().outputPath());
  const android = (path) => read(`${project}/android/app/src/main/${path}`);
  const extension = (path) => read(`${project}/ios/ExpoWidgetsTarget/${path}`);

  const manifest = android('AndroidManifest.xml');
  expect(manifest).toContain('RNWidgetImageProvider" tools:node="remove"');
  for (const name of ['Small', 'Wide']) {
    const size = name.toLowerCase();
    const [receiver] = manifest.match(
      new RegExp(`<receiver [^>]*\\.widget\\.${name}".*?</receiver>`, 's'),
    );
    expect(receiver).toContain(
      `android:exported="false" android:label="@string/widget_${size}_label"`,
    );
    expect(receiver).toMatch(/APPWIDGET_UPDATE.*TIMEZONE_CHANGED.*TIME_SET/s);
    expect(android(`java/app/cairnstep/widget/${name}.java`)).toContain('extends RNWidgetProvider');
    expect(android(`res/xml/widgetprovider_${size}.xml`)).toMatch(
      new RegExp(`@string/widget_${size}_description.*updatePeriodMillis="1800000"`, 's'),
    );
    expect(android(`res/drawable/${size}_preview.png`)).toContain('PNG');
  }
  expect(android('res/values/strings.xml').match(/"widget_\w+" translatable="true"/g)).toHaveLength(
    4,
  );

  expect(extension('Info.plist')).toContain('<key>NSMotionUsageDescription</key>');
  expect(extension('ExpoWidgetsTarget.entitlements').match(/(?<=<(key|string)>)[^<]+/g)).toEqual([
    'com.apple.security.application-groups',
    'group.app.cairnstep',
  ]);
  expect(extension('StepsWidget.swift')).toContain(
    '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular]',
  );
  expect(read(`${project}/ios/Cairnstep/Info.plist`)).not.toContain('LiveActivities');
  expect(read(`${project}/ios/Cairnstep/Cairnstep.entitlements`)).not.toContain('aps-environment');

  const xcode = read(`${project}/ios/Cairnstep.xcodeproj/project.pbxproj`);
  for (const [language, words] of Object.entries(translationsOf(texts))) {
    expect(android(`res/values-b+${language}/strings.xml`)).toContain(words.widget_wide_label);
    expect(extension(`${language}.lproj/Localizable.strings`)).toContain(
      `"${texts.widget_small_label}" = "${words.widget_small_label}";`,
    );
    expect(xcode).toContain(`${language}.lproj/Localizable.strings`);
  }
});

test('each phone links only its own widget library', () => {
  expect([expoModules('android'), nativeModules('android')]).toEqual([
    [],
    ['react-native-android-widget'],
  ]);
  expect([expoModules('apple'), nativeModules('ios')]).toEqual([['@expo/ui', 'expo-widgets'], []]);
});

test('CAIRNSTEP_WIDGETS=off leaves them out of both projects, their links and the bundle', () => {
  const off = { CAIRNSTEP_WIDGETS: 'off' };
  const project = prebuild(test.info().outputPath(), off);
  const mentions = ['android', 'ios']
    .flatMap((folder) =>
      readdirSync(`${project}/${folder}`, { recursive: true, withFileTypes: true }),
    )
    .filter((entry) => entry.isFile())
    .flatMap(
      (file) =>
        read(`${file.parentPath}/${file.name}`).match(
          /.*(widget|application-groups|aps-env).*/gi,
        ) ?? [],
    )
    .map((line) => line.trim());
  expect(mentions).toEqual([
    "ex.autolinkLibrariesFromCommand(expoAutolinking.rnConfigCommand + ['--exclude', 'react-native-android-widget'])",
    "use_expo_modules!(exclude: ['expo-widgets', '@expo/ui'])",
  ]);
  expect(existsSync(`${project}/ios/ExpoWidgetsTarget`)).toBe(false);
  expect(nativeModules('android', '--exclude react-native-android-widget')).toEqual([]);
  expect(expoModules('apple', '--exclude expo-widgets @expo/ui')).toEqual([]);
  expect(resolvedByMetro('@/widgets/deviceWidgets', off)).toBe('@/widgets/noWidgets');
});

test('Android’s patch keeps the picture off the disk, and follows midnight and the zone', () => {
  expect(java('RNWidget')).not.toMatch(/setImageViewUri|= saveBitmapToDisk/);
  expect(java('RNWidget')).toMatch(/setWindow\(.*atStartOfDay/s);
  expect(java('RNWidget')).toContain('(id + clickableView.getClickAction()).hashCode()');
  expect(java('RNWidgetProvider')).toMatch(/ACTION_TIMEZONE_CHANGED.*\n.*requestWidgetUpdate/);
  expect(java('RNWidgetUtil')).toContain('size > 0 ? size : 110');
});

test('iOS’s patch asks the pedometer, keeps the figures out of iCloud, and is compiled', () => {
  expect(swift('Widgets/TimelineProvider')).toContain('queryPedometerData');
  expect(swift('Widgets/TimelineProvider').match(/entriesFromNow\(entries/g)).toHaveLength(2);
  const [saveTimeline] = swift('WidgetsStorage').match(/func set\(_ value: \[\[.*?\n {2}}/s);
  expect([saveTimeline.includes('cacheFile'), saveTimeline.includes('defaults')]).toEqual([
    true,
    false,
  ]);
  expect(swift('WidgetsStorage')).toContain('"Library/Caches/');
  expect(autolinking('resolve', 'apple').configuration.buildFromSource).toContain('expo-widgets');
});
