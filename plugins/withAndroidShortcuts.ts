import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { writeResourceFile } from './systemStrings';

/** `route` doubles as the shortcut's id, which the assistant substitutes for `{feature}`. */
const SHORTCUTS = [
  { route: 'start', label: '@string/startTitle', icon: '@drawable/shortcut_start' },
  { route: 'log-pain', label: '@string/painTitle', icon: '@drawable/shortcut_log_pain' },
];

function createShortcutsXml(packageName: string, scheme: string): string {
  const shortcuts = SHORTCUTS.map(
    ({ route, label, icon }) => `
  <shortcut android:shortcutId="${route}" android:shortcutShortLabel="${label}" android:icon="${icon}">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="${scheme}://${route}"
      android:targetPackage="${packageName}"
      android:targetClass="app.napewell.handsfree.ShortcutActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="${label}" />
    </capability-binding>
  </shortcut>`,
  );
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts
  xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:app="http://schemas.android.com/apk/res-auto">
  <capability android:name="actions.intent.START_EXERCISE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://start" />
    </intent>
  </capability>
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://{feature}" />
      <parameter android:name="feature" android:key="feature" android:required="true" app:shortcutMatchRequired="true" />
    </intent>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="${scheme}://" />
    </intent>
  </capability>${shortcuts.join('')}
</shortcuts>
`;
}

const withShortcutsFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageName = mod.android?.package;
      if (!packageName || typeof mod.scheme !== 'string') {
        throw new Error('app.json must define android.package and exactly one scheme.');
      }
      const directory = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      writeResourceFile(
        path.join(directory, 'xml/shortcuts.xml'),
        createShortcutsXml(packageName, mod.scheme),
      );
      return mod;
    },
  ]);

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    // Despite its name, this helper edits the meta-data of any element.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      activity,
      'android.app.shortcuts',
      '@xml/shortcuts',
      'resource',
    );
    return mod;
  });

export const withAndroidShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutsFile, withShortcutsMetadata]);
