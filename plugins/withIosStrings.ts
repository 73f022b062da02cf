import path from 'node:path';

import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

import { formatLocalizableTable, formatPhraseTable } from './iosStringTables';
import { listLanguages, readSystemStrings, writeResourceFile } from './systemStrings';

const LOCALIZABLE_FILE = 'Localizable.strings';
const PHRASES_FILE = 'AppShortcuts.strings';
const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

/** How a project file points at one of its objects. */
interface ObjectReference {
  value: string;
  comment: string;
}

/** Relative to the ios directory. */
function getTablePath(language: string, fileName: string): string {
  return `Localizations/${language}.lproj/${fileName}`;
}

function addObject(
  project: XcodeProject,
  isa: string,
  comment: string,
  fields: object,
): ObjectReference {
  const section = (project.hash.project.objects[isa] ??= {});
  const uuid: string = project.generateUuid();
  section[uuid] = { isa, ...fields };
  section[`${uuid}_comment`] = comment;
  return { value: uuid, comment };
}

/** Adds to `references` only when it has no entry for `comment`, so a second prebuild adds nothing. */
function ensureReference(
  references: ObjectReference[],
  comment: string,
  createObject: () => ObjectReference,
): ObjectReference {
  const existing = references.find((reference) => reference.comment === comment);
  if (existing) return existing;
  const created = createObject();
  references.push(created);
  return created;
}

/** A variant group is Xcode's representation of one file in several languages. */
function ensureVariantGroup(
  project: XcodeProject,
  fileName: string,
  languages: string[],
): ObjectReference {
  const mainGroup = project.getPBXGroupByKey(project.getFirstProject().firstProject.mainGroup);
  const group = ensureReference(mainGroup.children, fileName, () =>
    addObject(project, 'PBXVariantGroup', fileName, {
      children: [],
      name: fileName,
      sourceTree: '"<group>"',
    }),
  );
  for (const language of languages) {
    ensureReference(project.getPBXVariantGroupByKey(group.value).children, language, () =>
      addObject(project, 'PBXFileReference', language, {
        lastKnownFileType: 'text.plist.strings',
        name: `"${language}"`,
        path: `"${getTablePath(language, fileName)}"`,
        sourceTree: 'SOURCE_ROOT',
      }),
    );
  }
  return group;
}

function ensureResource(project: XcodeProject, targetName: string, group: ObjectReference): void {
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  // expo-widgets creates its target with no resources phase.
  const phase = ensureReference(target.buildPhases, 'Resources', () =>
    addObject(project, 'PBXResourcesBuildPhase', 'Resources', {
      buildActionMask: 2147483647,
      files: [],
      runOnlyForDeploymentPostprocessing: 0,
    }),
  );
  const { files } = project.hash.project.objects.PBXResourcesBuildPhase[phase.value];
  const comment = `${group.comment} in Resources`;
  ensureReference(files, comment, () =>
    addObject(project, 'PBXBuildFile', comment, { fileRef: group.value }),
  );
}

/** Localises the App Intents, their phrases and the widget gallery. */
export const withIosStrings: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const languages = listLanguages(projectRoot);
    const englishStrings = readSystemStrings(projectRoot, 'en');

    for (const language of languages) {
      const strings = readSystemStrings(projectRoot, language);
      const writeTable = (fileName: string, text: string) =>
        writeResourceFile(path.join(platformProjectRoot, getTablePath(language, fileName)), text);
      writeTable(LOCALIZABLE_FILE, formatLocalizableTable(strings));
      writeTable(PHRASES_FILE, formatPhraseTable(strings, englishStrings));
      project.addKnownRegion(language.includes('-') ? `"${language}"` : language);
    }

    const appTargetName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    const localizableGroup = ensureVariantGroup(project, LOCALIZABLE_FILE, languages);
    ensureResource(project, appTargetName, localizableGroup);
    ensureResource(project, WIDGET_TARGET_NAME, localizableGroup);
    ensureResource(project, appTargetName, ensureVariantGroup(project, PHRASES_FILE, languages));
    return mod;
  });
