import { formatLocalizableTable, formatPhraseTable } from './iosStringTables';

const ENGLISH_STRINGS = { painPhrase: 'Log neck pain in %{app}' };

test('escapes quotes, backslashes and line breaks', () => {
  expect(formatLocalizableTable({ painTitle: 'a "b" \\ c\n首' })).toBe(
    '"painTitle" = "a \\"b\\" \\\\ c\\n首";\n',
  );
});

test('keys a phrase by its English text', () => {
  expect(formatPhraseTable({ painPhrase: '%{app}で首の痛みを記録' }, ENGLISH_STRINGS)).toBe(
    '"Log neck pain in ${applicationName}" = "${applicationName}で首の痛みを記録";\n',
  );
});

test.each(['Log neck pain', '%{app} %{app}', undefined])('rejects the phrase %j', (painPhrase) => {
  expect(() => formatPhraseTable({ painPhrase }, ENGLISH_STRINGS)).toThrow(
    'painPhrase must contain %{app} exactly once',
  );
});
