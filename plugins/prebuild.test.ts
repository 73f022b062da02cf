import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';

import { listLanguages } from './systemStrings';
import { WIDGET_NAME } from '../platform/widgetConstants';
import { createPrebuiltProject } from '../test/prebuiltProject';

const INTENTS_DIRECTORY = 'modules/hands-free/app-intents';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const MODULE_DIRECTORY = 'modules/hands-free/android/src/main';

let project;

beforeAll(() => {
  project = createPrebuiltProject();
}, 300_000);

afterAll(() => project.removeFiles());

const readPlist = (filePath) => plist.parse(project.readText(filePath));
const readXml = (filePath) => XML.parseXMLAsync(project.readText(filePath));
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

describe('iOS', () => {
  function getTarget(name) {
    const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.root);
    const [uuid, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, name);
    const resources = xcodeProject
      .pbxResourcesBuildPhaseObj(uuid)
      .files.map(({ comment }) => comment);
    return { ...target, resources };
  }

  function readIntentSources() {
    const fileNames = readdirSync(path.join(project.root, INTENTS_DIRECTORY));
    return fileNames.map((name) => project.readText(`${INTENTS_DIRECTORY}/${name}`)).join('');
  }

  test('declares background audio, Live Activities and every language', () => {
    expect(readPlist('ios/Napewell/Info.plist')).toMatchObject({
      UIBackgroundModes: ['audio'],
      NSSupportsLiveActivities: true,
      CFBundleLocalizations: LANGUAGES,
    });
  });

  test('adopts scenes, without which iOS 27 ends the launch', () => {
    expect(readPlist('ios/Napewell/Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  test('declares the reason for sharing user defaults with the widget', () => {
    expect(project.readText('ios/Napewell/PrivacyInfo.xcprivacy')).toContain('1C8F.1');
  });

  test('asks for no permission but the local network of the development launcher', () => {
    const keys = Object.keys(readPlist('ios/Napewell/Info.plist'));
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each(['Napewell', 'ExpoWidgetsTarget'])(
    '%s has the app group as its only entitlement',
    (name) => {
      expect(readPlist(`ios/${name}/${name}.entitlements`)).toEqual({
        'com.apple.security.application-groups': ['group.app.napewell'],
      });
    },
  );

  test('has a localised extension with the widget and the Live Activity', () => {
    expect(getTarget('ExpoWidgetsTarget')).toMatchObject({
      productType: '"com.apple.product-type.app-extension"',
      resources: ['Localizable.strings in Resources'],
    });
    const bundleSource = project.readText('ios/ExpoWidgetsTarget/index.swift');
    expect(listMatches(bundleSource, /(\w+)\(\)/g)).toEqual([WIDGET_NAME, 'WidgetLiveActivity']);
  });

  test('compiles the intents and their strings into the app target', () => {
    expect(getTarget('Napewell')).toMatchObject({
      fileSystemSynchronizedGroups: [{ comment: INTENTS_DIRECTORY }],
      resources: expect.arrayContaining([
        'Localizable.strings in Resources',
        'AppShortcuts.strings in Resources',
      ]),
    });
  });

  test('translates every phrase of the intents into every language', () => {
    const phrases = listMatches(
      readIntentSources().replaceAll('\\(.applicationName)', '${applicationName}'),
      /"(.*applicationName.*)"/g,
    );
    for (const language of listLanguages(project.root)) {
      const table = project.readText(`ios/Localizations/${language}.lproj/AppShortcuts.strings`);
      expect(listMatches(table, /^"(.+)" = /gm)).toEqual(phrases);
    }
  });

  test('has exactly the strings that the Swift sources name, in every language', () => {
    const sources =
      readIntentSources() + project.readText(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`);
    const expectedKeys = new Set(listMatches(sources, /"([a-z]+[A-Z]\w+)"/g));
    for (const language of listLanguages(project.root)) {
      const table = project.readText(`ios/Localizations/${language}.lproj/Localizable.strings`);
      expect(new Set(listMatches(table, /^"(\w+)" = /gm))).toEqual(expectedKeys);
    }
  });

  test('autolinks the module', () => {
    const { modules } = project.runAutolinking('resolve', 'apple');
    expect(modules.find(({ packageName }) => packageName === 'hands-free')).toMatchObject({
      pods: [{ podName: 'HandsFree' }],
      modules: [{ class: 'HandsFreeModule' }],
    });
  });
});

describe('Android', () => {
  let appManifest;
  let application;
  let autolinking;

  beforeAll(async () => {
    appManifest = await readXml('android/app/src/main/AndroidManifest.xml');
    application = AndroidConfig.Manifest.getMainApplicationOrThrow(appManifest);
    autolinking = project.runAutolinking('resolve', 'android');
  });

  function readLibraryManifests() {
    const { dependencies } = project.runAutolinking('react-native-config', 'android');
    const libraries = [
      ...autolinking.modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ];
    const manifestPaths = libraries.map(({ sourceDir }) =>
      path.join(sourceDir, 'src/main/AndroidManifest.xml'),
    );
    return Promise.all(manifestPaths.filter(existsSync).map(readXml));
  }

  test('the app and its npm libraries request exactly these permissions', async () => {
    const manifests = [appManifest, ...(await readLibraryManifests())];
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const permissions = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries)
      if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('excludes the app data from cloud backup and device transfer', async () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const { 'data-extraction-rules': rules } = await readXml(
      `${MODULE_DIRECTORY}/res/xml/data_extraction_rules.xml`,
    );
    for (const [{ exclude }] of [rules['cloud-backup'], rules['device-transfer']]) {
      expect(exclude.map(({ $ }) => $.domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    }
  });

  test('declares a private media playback service', async () => {
    const { manifest } = await readXml(`${MODULE_DIRECTORY}/AndroidManifest.xml`);
    expect(manifest.application[0].service[0].$).toEqual({
      'android:name': 'app.napewell.handsfree.SessionService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'mediaPlayback',
    });
  });

  test('declares a widget receiver that updates every 30 minutes', () => {
    expect(application.receiver).toMatchObject([
      { $: { 'android:name': `.widget.${WIDGET_NAME}` } },
    ]);
    expect(project.readText(`${RESOURCE_DIRECTORY}/xml/widgetprovider_todaywidget.xml`)).toContain(
      'updatePeriodMillis="1800000"',
    );
  });

  test('declares both shortcuts and their App Actions', async () => {
    const { shortcuts } = await readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`);
    expect(application.activity[0]['meta-data']).toEqual([
      { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
    ]);
    expect(shortcuts.shortcut.map(({ intent }) => intent[0].$['android:data'])).toEqual([
      'napewell://start',
      'napewell://log-pain',
    ]);
    expect(shortcuts.capability.map(({ $ }) => $['android:name'])).toEqual([
      'actions.intent.START_EXERCISE',
      'actions.intent.OPEN_APP_FEATURE',
    ]);
  });

  test('the shortcuts open an activity that has a task of its own', async () => {
    const { shortcuts } = await readXml(`${RESOURCE_DIRECTORY}/xml/shortcuts.xml`);
    const { manifest } = await readXml(`${MODULE_DIRECTORY}/AndroidManifest.xml`);
    for (const { intent } of shortcuts.shortcut) {
      expect(manifest.application[0].activity[0].$).toMatchObject({
        'android:name': intent[0].$['android:targetClass'],
        'android:taskAffinity': '',
      });
    }
  });

  test('has the shortcut and widget labels in every language', () => {
    const filePaths = readdirSync(path.join(project.root, RESOURCE_DIRECTORY), {
      recursive: true,
    }).filter((name) => name.endsWith('surfaces.xml'));
    expect(filePaths).toHaveLength(listLanguages(project.root).length);
    for (const filePath of filePaths) {
      expect(
        listMatches(project.readText(`${RESOURCE_DIRECTORY}/${filePath}`), /name="(\w+)"/g),
      ).toEqual(
        expect.arrayContaining(['startTitle', 'painTitle', 'widgetName', 'widgetDescription']),
      );
    }
  });

  test('autolinks the module and its lifecycle package', () => {
    expect(
      autolinking.modules.find(({ packageName }) => packageName === 'hands-free').projects,
    ).toMatchObject([
      {
        modules: [{ classifier: 'app.napewell.handsfree.HandsFreeModule' }],
        packages: ['app.napewell.handsfree.HandsFreePackage'],
      },
    ]);
  });

  test("omits expo-widgets, whose WorkManager classes clash with the Android widget's", () => {
    expect(autolinking.modules.map(({ packageName }) => packageName)).not.toContain('expo-widgets');
  });

  test.each(['expo-audio', 'expo-speech'])('builds %s from its patched source', (packageName) => {
    expect(autolinking.configuration.buildFromSource).toContain(packageName);
  });
});
