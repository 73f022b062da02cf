import { createComfortEntry, createDiaryStamp } from './diary';
import { diaryEntrySchema, diaryFormSchema, toDiaryFormInput } from './diarySchema';

const STAMP = createDiaryStamp(
  'entry-1',
  { epochMs: 1_799_312_400_000, utcOffsetMinutes: 60 },
  'app',
);
const ENTRY = createComfortEntry(STAMP, 5);

function parseForm(fields) {
  return diaryFormSchema.safeParse({ ...toDiaryFormInput(ENTRY), ...fields });
}

function listIssues(result) {
  return result.error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

describe.each([
  ['a stored entry', (values) => diaryEntrySchema.safeParse({ ...ENTRY, ...values })],
  ['the form', (values) => parseForm(toDiaryFormInput({ ...ENTRY, ...values }))],
])('%s', (_, parseValues) => {
  describe.each([
    ['comfort', 0, -1, {}],
    ['comfort', 10, 11, {}],
    ['stiffness', 0, -1, {}],
    ['stiffness', 10, 11, {}],
    ['systolic', 70, 69, { diastolic: 40 }],
    ['systolic', 250, 251, { diastolic: 40 }],
    ['diastolic', 40, 39, { systolic: 200 }],
    ['diastolic', 150, 151, { systolic: 200 }],
    ['pulse', 30, 29, {}],
    ['pulse', 220, 221, {}],
  ])('%s', (name, limit, outside, otherValues) => {
    test(`accepts ${limit}`, () => {
      expect(parseValues({ ...otherValues, [name]: limit }).data[name]).toBe(limit);
    });

    test(`rejects ${outside}`, () => {
      expect(listIssues(parseValues({ ...otherValues, [name]: outside }))).toEqual([
        `${name}: outOfRange`,
      ]);
    });
  });

  test.each([
    [120, 119, []],
    [120, 120, ['diastolic: diastolicNotLower']],
    [120, null, ['diastolic: pressureUnpaired']],
    [null, 80, ['systolic: pressureUnpaired']],
    [12, 80, ['systolic: outOfRange']],
  ])('pressure %s/%s has the issues %j', (systolic, diastolic, expected) => {
    expect(listIssues(parseValues({ systolic, diastolic }))).toEqual(expected);
  });

  test.each([
    [500, 'a', []],
    [501, 'a', ['note: noteTooLong']],
    [500, '😣', []],
    [501, '😣', ['note: noteTooLong']],
  ])('a note of %i × %s has the issues %j', (length, character, expected) => {
    expect(listIssues(parseValues({ note: character.repeat(length) }))).toEqual(expected);
  });

  test('a note loses its NUL characters and keeps the text after them', () => {
    expect(parseValues({ note: 'a\0b' }).data.note).toBe('ab');
  });
});

describe('typed text', () => {
  test.each(['120', ' 120 ', '١٢٠', '۱۲۰', '१२०', '๑๒๐', '１２０', '\u3000１２０', '0120'])(
    '%j is 120',
    (systolic) => {
      expect(parseForm({ systolic, diastolic: '80' }).data.systolic).toBe(120);
    },
  );

  test.each(['120.5', '120,5', '12o', '120/80', '-120', '1e2', '1 20'])(
    '%j has an issue on its own field only',
    (systolic) => {
      expect(listIssues(parseForm({ systolic, diastolic: '80' }))).toEqual([
        'systolic: notWholeNumber',
      ]);
    },
  );

  test('a reading of only spaces is null', () => {
    expect(parseForm({ pulse: '  ' }).data.pulse).toBeNull();
  });

  test('a number too large to represent is out of range', () => {
    expect(listIssues(parseForm({ pulse: '9'.repeat(400) }))).toEqual(['pulse: outOfRange']);
  });

  test('a note is trimmed, and keeps its quotes and line breaks', () => {
    expect(parseForm({ note: ' 首, "ow"\nagain \n' }).data.note).toBe('首, "ow"\nagain');
  });
});

test('an untouched form keeps the null values of its entry', () => {
  expect({ ...STAMP, ...parseForm({}).data }).toEqual(ENTRY);
});

test.each([
  { id: '' },
  { at: 9e15 },
  { localDate: '2027-02-30' },
  { utcOffsetMinutes: 841 },
  { source: 'watch' },
  { comfort: 5.5 },
])('a stored entry with %j is rejected', (fields) => {
  expect(diaryEntrySchema.safeParse({ ...ENTRY, ...fields }).success).toBe(false);
});
