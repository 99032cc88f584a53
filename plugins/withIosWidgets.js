const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { IOSConfig, withInfoPlist, withPlugins, withXcodeProject } = require('expo/config-plugins');

const { NSMotionUsageDescription } = require('../config/permissionTexts.json');
const texts = require('../config/widgetTexts.json');
const { translationsOf } = require('../locales/build/catalogs');
const names = require('../widgets/names.json');

const TARGET = 'ExpoWidgetsTarget';

const widget = {
  name: names.ios,
  displayName: texts.widget_small_label,
  description: texts.widget_small_description,
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular', 'accessoryRectangular'],
    contentMarginsDisabled: true,
  },
};

const withoutLiveActivities = (base) =>
  withInfoPlist(base, (config) => {
    delete config.modResults.NSSupportsLiveActivities;
    delete config.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return config;
  });

/** iOS ends an extension that asks the pedometer without this text. It shows only the app's. */
const withMotionText = (base) =>
  withXcodeProject(base, (config) => {
    const path = join(config.modRequest.platformProjectRoot, TARGET, 'Info.plist');
    const plist = readFileSync(path, 'utf8');
    const key = '<key>NSMotionUsageDescription</key>';
    const entry = `\n\t${key}\n\t<string>${NSMotionUsageDescription}</string>`;
    if (!plist.includes(key)) writeFileSync(path, plist.replace('<dict>', `<dict>${entry}`));
    return config;
  });

/** SwiftUI looks the name and the description up in the extension's own bundle, by their English. */
const withGalleryTexts = (base) =>
  withXcodeProject(base, (config) => {
    const project = config.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    const english = [widget.displayName, widget.description].map((text) => [text, text]);
    for (const [language, table] of Object.entries(translationsOf(Object.fromEntries(english)))) {
      const groupName = `${TARGET}/${language}.lproj`;
      const folder = join(config.modRequest.platformProjectRoot, groupName);
      const lines = Object.entries(table).map(
        ([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`,
      );
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'Localizable.strings'), lines.join(''));
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/Localizable.strings`,
        groupName,
        project,
        isBuildFile: true,
        targetUuid,
      });
    }
    return config;
  });

/** The library gives its target none, and the texts would go to the app's. */
const withResourcesPhase = (base) =>
  withXcodeProject(base, (config) => {
    const [uuid, target] = IOSConfig.Target.findNativeTargetByName(config.modResults, TARGET);
    if (!target.buildPhases.some(({ comment }) => comment === 'Resources')) {
      config.modResults.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', uuid);
    }
    return config;
  });

module.exports = (base) => {
  const appId = base.ios.bundleIdentifier;
  // What is listed first runs last.
  const config = withPlugins(base, [
    withoutLiveActivities,
    withMotionText,
    withGalleryTexts,
    withResourcesPhase,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [widget],
      },
    ],
  ]);
  // The library leaves a note for Expo's hosted builds, which the app does not use.
  delete config.extra.eas;
  return config;
};
