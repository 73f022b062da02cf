import { EXERCISES } from '@/content/exercises';
import { LANGUAGES } from '@/domain/language';
import { getTranslator, loadTranslator } from '@/i18n';

import { getSearchText } from './exerciseText';
import { createSearch } from './search';

function createCatalogSearch({ t }) {
  const searchExercises = createSearch(EXERCISES, (exercise) => getSearchText(exercise, t));
  return (query) => searchExercises(query).map(({ titleKey }) => t(titleKey));
}

describe('the English catalog', () => {
  const searchTitles = createCatalogSearch(getTranslator());

  it.each([
    ['CHIN TUCK', 'Chin tuck'],
    ['  chin   tuck ', 'Chin tuck'],
    ['tuck chin', 'Chin tuck'],
    ['chni tuck', 'Chin tuck'],
    ['ｃｈｉｎ　ｔｕｃｋ', 'Chin tuck'],
    ['sholder roll', 'Shoulder roll'],
    ['pushup', 'Wall push-up'],
    ['hamstirng', 'Hamstring stretch'],
    ['ear', 'Ear to shoulder'],
  ])('ranks first for "%s": %s', (query, expectedTitle) => {
    expect(searchTitles(query)[0]).toBe(expectedTitle);
  });

  it.each(['', '  ', '.*('])('lists every exercise for "%s", which has no word', (query) => {
    expect(searchTitles(query)).toHaveLength(EXERCISES.length);
  });

  it.each(['xylophone', '🦒'])('finds nothing for "%s"', (query) => {
    expect(searchTitles(query)).toEqual([]);
  });

  it('matches any word when no exercise has them all', () => {
    expect(searchTitles('stiff neck')).toContain('Side neck stretch');
  });

  it('finds an exercise by its position', () => {
    expect(searchTitles('standing')).toContain('Wall angel');
  });

  it('finds an exercise by its category', () => {
    expect(searchTitles('relaxation')).toContain('Belly breathing');
  });
});

it.each([
  ['an exact word', 'wall', 'Wall slide', 'Small nod'],
  ['French accents', 'epaule elevee', 'Épaule élevée', 'Épaule basse'],
  ['German ß', 'FUSS', 'Fuß', 'Fluss'],
  ['Polish ł', 'luk', 'Łuk', 'Kark'],
  ['Vietnamese đ and tones', 'do dau', 'Đỡ đầu', 'Cổ sau'],
  ['Turkish dotted capital İ', 'itiş', 'İTİŞ', 'Atış'],
  ['Turkish dotless ı', 'KISI', 'Kısır', 'Kasa'],
  ['Greek final sigma and tonos', 'ΠΙΕΣ', 'Πίεση', 'Πιέτα'],
  ['Russian ё', 'ерш', 'Ёрш', 'Марш'],
  ['Arabic hamza and vowel signs', 'راس', 'رَأْس', 'رقبة'],
  ['Hebrew points', 'ראש', 'רֹאשׁ', 'כתף'],
  ['Hindi vowel signs', 'सिर', 'सिर', 'सारा'],
  ['Thai vowels inside a phrase', 'ยืด', 'ท่ายืดคอ', 'ท่ายึดไหล่'],
  ['one Chinese character', '颈', '侧颈拉伸', '肩部环绕'],
  ['Chinese words that are not adjacent', '颈拉伸', '颈部侧向拉伸', '背部拉伸'],
  ['hiragana for katakana', 'すとれっち', '首のストレッチ', '肩回し'],
  ['half-width katakana', 'ﾌﾟﾚｽ', '額のプレス', '首のストレッチ'],
  ['an unfinished Korean syllable', '어ㄲ', '어깨 돌리기', '목 돌리기'],
])('matches %s', (_, query, expectedTitle, otherTitle) => {
  const searchTitles = createSearch([otherTitle, expectedTitle], (title) => ({
    title,
    description: '',
  }));

  expect(searchTitles(query)).toEqual([expectedTitle]);
});

it.each(LANGUAGES)('finds each exercise by its upper-case title in %s', async (language) => {
  const translator = await loadTranslator(language);
  const searchTitles = createCatalogSearch(translator);

  for (const { titleKey } of EXERCISES) {
    const title = translator.t(titleKey);
    expect(searchTitles(title.toLocaleUpperCase(language))).toContain(title);
  }
});
