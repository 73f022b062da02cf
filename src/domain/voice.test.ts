import { selectLanguage } from './language';
import { estimateReadingMs, selectVoice } from './voice';

function createVoice(localeTag: string, overrides = {}) {
  return { id: localeTag, localeTag, requiresNetwork: false, isPreferred: false, ...overrides };
}

test.each([
  [['pt-PT'], 'pt-BR'],
  [['es-419'], 'es'],
  [['iw-IL'], 'he'],
  [['in_ID'], 'id'],
  [['no'], 'nb'],
  [['zh-CN'], 'zh-Hans'],
  [['hu-HU', 'de-AT'], 'de'],
  [['hu-HU'], 'en'],
])('device tags %j select %s', (localeTags, expected) => {
  expect(selectLanguage(localeTags)).toBe(expected);
});

test('a missing voice falls back to the device language', () => {
  const voices = [createVoice('en-US'), createVoice('de-DE')];
  expect(selectVoice('fi', ['de-AT'], voices)).toEqual({ language: 'de', voiceId: 'de-DE' });
});

test('with no voice for the device language either, English is used', () => {
  expect(selectVoice('fi', ['de-AT'], [createVoice('en-US')]).language).toBe('en');
});

test('with no English voice either, there is no selection', () => {
  expect(selectVoice('fi', ['de-AT'], [createVoice('hu-HU')])).toBeNull();
});

test('an empty voice list leaves the requested language to the engine', () => {
  expect(selectVoice('fi', ['de-AT'], [])).toEqual({ language: 'fi' });
});

test('regional preferences in the device tag do not hide its region', () => {
  const voices = [createVoice('en-US'), createVoice('en-GB')];
  expect(selectVoice('en', ['en-GB-u-fw-mon'], voices).voiceId).toBe('en-GB');
});

test('an offline voice outranks a network voice of the device region', () => {
  const voices = [createVoice('en-GB', { requiresNetwork: true }), createVoice('en-AU')];
  expect(selectVoice('en', ['en-GB'], voices).voiceId).toBe('en-AU');
});

test.each([
  ['pt-BR', ['pt-PT', 'pt-BR'], 'pt-BR'],
  ['zh-Hans', ['zh-HK', 'zh_CN'], 'zh_CN'],
])('%s prefers its own region among %j', (language, tags, expected) => {
  expect(
    selectVoice(
      language,
      ['en-GB'],
      tags.map((tag) => createVoice(tag)),
    ).voiceId,
  ).toBe(expected);
});

test('a Han character takes as long to read as three letters', () => {
  expect(estimateReadingMs('收下巴')).toBe(estimateReadingMs('chin tuck'));
});
