import { EXERCISES } from './exercises';
import { PROGRAMS } from './programs';
import { DISCLAIMER_TIP_KEY, TIPS } from './tips';
import { CATEGORIES } from '../domain/exercise';
import english from '../i18n/locales/en/content.json';

function listLeafKeys(node, path = []) {
  if (typeof node === 'string') return [path.join('.')];
  return Object.entries(node).flatMap(([key, child]) => listLeafKeys(child, [...path, key]));
}

it('has English text for exactly the keys that the content references', () => {
  const referencedKeys = [
    ...CATEGORIES.flatMap((id) => [`categories.${id}.title`, `categories.${id}.shortTitle`]),
    ...EXERCISES.flatMap(({ titleKey, instructionKey, whyNoteKey }) => [
      titleKey,
      instructionKey,
      whyNoteKey,
    ]),
    ...PROGRAMS.flatMap(({ titleKey, summaryKey }) => [titleKey, summaryKey]),
    ...PROGRAMS.flatMap(({ days }) => days.map((day) => day.titleKey)),
    ...TIPS.map((tip) => tip.textKey),
    DISCLAIMER_TIP_KEY,
  ];
  expect(new Set(listLeafKeys(english))).toEqual(new Set(referencedKeys));
});
