import * as pluralCategories from 'make-plural/pluralCategories';

import { getPrimarySubtag, LANGUAGES } from '@/domain/language';

const SCRIPTS = {
  el: /\p{Script=Greek}/gu,
  ru: /\p{Script=Cyrillic}/gu,
  uk: /\p{Script=Cyrillic}/gu,
  ar: /\p{Script=Arabic}/gu,
  he: /\p{Script=Hebrew}/gu,
  hi: /\p{Script=Devanagari}/gu,
  th: /\p{Script=Thai}/gu,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu,
  ko: /\p{Script=Hangul}/gu,
  'zh-Hans': /\p{Script=Han}/gu,
};
const PLACEHOLDER = /%\{\w+\}/g;
const PRODUCT_NAMES = /Napewell|\bPro\b/g;
/** Arabic and Hebrew express these counts by the noun's form, with no numeral. */
const FORMS_WITHOUT_NUMERAL = { ar: ['zero', 'one', 'two'], he: ['one', 'two'] };

/** Maps each dotted key to its plural forms. A plain string is the form `text`. */
function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).reduce((messages, [name, value]) => {
    const key = prefix + name;
    if (typeof value === 'string') return { ...messages, [key]: { text: value } };
    return {
      ...messages,
      ...('other' in value ? { [key]: value } : flattenMessages(value, `${key}.`)),
    };
  }, {});
}

function readMessages(language: string) {
  return flattenMessages(jest.requireActual(`./locales/${language}`).MESSAGES);
}

function listTexts(messages) {
  return Object.entries(messages).flatMap(([key, forms]) =>
    Object.entries(forms).map(([form, text]) => ({ key, form, text })),
  );
}

function listWords(text: string) {
  return (
    text
      .replace(PLACEHOLDER, '')
      .replace(PRODUCT_NAMES, '')
      .toLowerCase()
      .match(/[\p{L}\p{M}]{4,}/gu) ?? []
  );
}

const ENGLISH = readMessages('en');

function getEnglishText(key: string) {
  return ENGLISH[key]?.text ?? ENGLISH[key]?.other ?? '';
}

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  let messages;
  beforeAll(() => {
    messages = readMessages(language);
  });

  test('has exactly the English keys', () => {
    expect(Object.keys(messages).sort()).toEqual(Object.keys(ENGLISH).sort());
  });

  test('has exactly the English placeholders', () => {
    const mismatches = listTexts(messages).filter(({ key, form, text }) => {
      const impliedCount = FORMS_WITHOUT_NUMERAL[language]?.includes(form) ? '%{count}' : '';
      const listPlaceholders = (source) => [...new Set(source.match(PLACEHOLDER))].sort().join();
      return listPlaceholders(text + impliedCount) !== listPlaceholders(getEnglishText(key));
    });
    expect(mismatches).toEqual([]);
  });

  test('has all of its plural forms', () => {
    const { cardinal } = pluralCategories[getPrimarySubtag(language)];
    const mismatches = Object.entries(messages).filter(([key, forms]) => {
      const expected = ENGLISH[key]?.other ? cardinal : ['text'];
      return Object.keys(forms).sort().join() !== [...expected].sort().join();
    });
    expect(mismatches).toEqual([]);
  });

  test('is in its own script', () => {
    const script = SCRIPTS[language] ?? /\p{Script=Latin}/gu;
    const mismatches = listTexts(messages).filter(
      ({ key, text }) => listWords(getEnglishText(key)).length > 0 && !text.match(script),
    );
    expect(mismatches).toEqual([]);
  });

  test('shares under 4% of its words with the same English message', () => {
    const isSharedByWord = listTexts(messages).flatMap(({ key, text }) => {
      const englishWords = listWords(getEnglishText(key));
      return listWords(text).map((word) => englishWords.includes(word));
    });
    expect(isSharedByWord.filter(Boolean).length / isSharedByWord.length).toBeLessThan(0.04);
  });

  test('leaves no English phrase untranslated', () => {
    const copies = listTexts(messages).filter(
      ({ key, text }) => text === getEnglishText(key) && listWords(text).length > 1,
    );
    expect(copies).toEqual([]);
  });
});
