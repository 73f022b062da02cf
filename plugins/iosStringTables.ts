import { isPhraseKey, type SystemStrings } from './systemStrings';

const APP_PLACEHOLDER = '%{app}';

/** A .strings file escapes quotes, backslashes and line breaks as JSON does. */
function formatTable(entries: readonly (readonly [string, string])[]): string {
  return entries
    .map(([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`)
    .join('');
}

function convertPhrase(strings: SystemStrings, key: string): string {
  const parts = strings[key]?.split(APP_PLACEHOLDER);
  if (parts?.length !== 2) {
    throw new Error(
      `surfaces.system.${key} must contain ${APP_PLACEHOLDER} exactly once: "${strings[key]}".`,
    );
  }
  return parts.join('${applicationName}');
}

export function formatLocalizableTable(strings: SystemStrings): string {
  return formatTable(Object.entries(strings).filter(([key]) => !isPhraseKey(key)));
}

/** iOS looks a phrase up by its English text. */
export function formatPhraseTable(strings: SystemStrings, englishStrings: SystemStrings): string {
  const keys = Object.keys(englishStrings).filter(isPhraseKey);
  return formatTable(
    keys.map((key) => [convertPhrase(englishStrings, key), convertPhrase(strings, key)]),
  );
}
