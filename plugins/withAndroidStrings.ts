import path from 'node:path';

import { AndroidConfig, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

import { isPhraseKey, listLanguages, readSystemStrings, type SystemStrings } from './systemStrings';

/** Android looks up Hebrew and Indonesian resources by their deprecated codes. */
const DIRECTORY_NAMES: Readonly<Record<string, string>> = {
  en: 'values',
  he: 'values-iw',
  id: 'values-in',
};

function getDirectoryName(language: string): string {
  return DIRECTORY_NAMES[language] ?? `values-b+${language.replaceAll('-', '+')}`;
}

function createResources(strings: SystemStrings) {
  const items = Object.entries(strings)
    .filter(([key]) => !isPhraseKey(key))
    .map(([name, value]) => AndroidConfig.Resources.buildResourceItem({ name, value }));
  return { resources: { string: items } };
}

export const withAndroidStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      for (const language of listLanguages(projectRoot)) {
        await XML.writeXMLAsync({
          path: path.join(resourceDirectory, getDirectoryName(language), 'surfaces.xml'),
          xml: createResources(readSystemStrings(projectRoot, language)),
        });
      }
      return mod;
    },
  ]);
