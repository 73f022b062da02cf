import { loadTranslator } from '.';

function loadForLocale(language, localeTag, uses24HourClock = null) {
  return loadTranslator(language, { localeTags: [localeTag], uses24HourClock });
}

/** ICU versions differ in which kind of space they use. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test.each([
  [1, '1 день'],
  [2, '2 дня'],
  [5, '5 дней'],
  [21, '21 день'],
])('%i days in Russian is "%s"', async (count, expected) => {
  const { t } = await loadTranslator('ru');
  expect(t('common.dayCount', { count })).toBe(expected);
});

test.each([
  ['en', 'en-US', 'January 7, 2027'],
  ['en', 'en-GB', '7 January 2027'],
  ['de', 'de-DE', '7. Januar 2027'],
  ['de', 'de-AT', '7. Jänner 2027'],
  ['ja', 'en-US', '2027年1月7日'],
  ['th', 'th-TH', expect.stringContaining('2027')],
  ['th', 'th-TH-u-fw-mon', expect.stringContaining('2027')],
])('a date in %s on a %s device is %s', async (language, localeTag, expected) => {
  const { format } = await loadForLocale(language, localeTag);
  expect(format.date('2027-01-07', 'dayMonthYear')).toEqual(expected);
});

test('a date is Gregorian in an engine that ignores the calendar option', async () => {
  const { DateTimeFormat } = Intl;
  const { format } = await loadForLocale('th', 'th-TH');
  const constructor = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => DateTimeFormat(tag, { ...options, calendar: undefined }));
  const dateText = format.date('2027-01-07', 'dayMonthYear');
  constructor.mockRestore();

  expect(dateText).toContain('2027');
});

test.each([
  ['en', 'en-US', null, '6:30 PM'],
  ['en', 'en-US', true, '18:30'],
  ['en', 'en-GB', null, '18:30'],
  ['fi', 'fi-FI', null, '18.30'],
])(
  '18:30 in %s on a %s device with uses24HourClock %s is %s',
  async (language, localeTag, uses24HourClock, expected) => {
    const { format } = await loadForLocale(language, localeTag, uses24HourClock);
    expect(normalizeSpaces(format.timeOfDay('18:30'))).toBe(expected);
  },
);

test.each([
  ['en', 'en-US', ['123,456', '6.5', '105%', '1:05']],
  ['de', 'de-DE', ['123.456', '6,5', '105 %', '1:05']],
  ['tr', 'tr-TR', ['123.456', '6,5', '%105', '1:05']],
  ['hi', 'hi-IN', ['1,23,456', '6.5', '105%', '1:05']],
  ['ar', 'ar-EG', ['١٢٣٬٤٥٦', '٦٫٥', '١٠٥٪\u061c', '١:٠٥']],
])('numbers in %s on a %s device are %j', async (language, localeTag, expected) => {
  const { format } = await loadForLocale(language, localeTag);
  expect([
    format.number(123456),
    format.decimal(6.5),
    normalizeSpaces(format.percent(105)),
    format.duration(65),
  ]).toEqual(expected);
});

test("a number inside a message uses the locale's digits", async () => {
  const { t } = await loadForLocale('ar', 'ar-EG');
  expect(t('common.dayNumber', { day: 12 })).toContain('١٢');
});
