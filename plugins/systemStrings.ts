import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** The `system` group of surfaces.json: the text that the operating system shows or speaks. */
export type SystemStrings = Readonly<Record<string, string>>;

const LOCALES_DIRECTORY = 'src/i18n/locales';

export function listLanguages(projectRoot: string): string[] {
  return readdirSync(path.join(projectRoot, LOCALES_DIRECTORY), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function readSystemStrings(projectRoot: string, language: string): SystemStrings {
  const filePath = path.join(projectRoot, LOCALES_DIRECTORY, language, 'surfaces.json');
  return JSON.parse(readFileSync(filePath, 'utf8')).system;
}

/** True for the key of a sentence that the user says to Siri. */
export function isPhraseKey(key: string): boolean {
  return key.endsWith('Phrase');
}

export function writeResourceFile(filePath: string, text: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}
