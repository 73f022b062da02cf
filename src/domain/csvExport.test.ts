import fc from 'fast-check';
import Papa from 'papaparse';

import { formatDiaryCsv } from './csvExport';
import { createComfortEntry, createDiaryStamp } from './diary';

const HEADER = '\ufefftime,comfort,stiffness,headache,systolic,diastolic,pulse,note,source\r\n';
const EPOCH_MS = Date.parse('2027-01-07T01:30:15Z');

function createEntry(changes = {}) {
  const stamp = createDiaryStamp('entry', { epochMs: EPOCH_MS, utcOffsetMinutes: 0 }, 'shortcut');
  return { ...createComfortEntry(stamp, 4), ...changes };
}

function exportAndParseCsv(changes) {
  const { data } = Papa.parse(formatDiaryCsv([createEntry(changes)]), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
  });
  expect(data).toHaveLength(1);
  return data[0];
}

test('writes a byte-order mark, a header and one CRLF-separated row per entry', () => {
  const entry = createEntry({
    source: 'app',
    stiffness: 0,
    headache: false,
    systolic: 120,
    diastolic: 80,
    pulse: 64,
    note: 'Fine',
  });
  const row = '2027-01-07T01:30:15+00:00,4,0,false,120,80,64,Fine,app';
  expect(formatDiaryCsv([entry, entry])).toBe(`${HEADER}${row}\r\n${row}`);
});

test('leaves nulls blank', () => {
  expect(formatDiaryCsv([createEntry()])).toBe(
    `${HEADER}2027-01-07T01:30:15+00:00,4,,,,,,,shortcut`,
  );
});

test.each([
  [345, '2027-01-07T07:15:15+05:45'],
  [-210, '2027-01-06T22:00:15-03:30'],
  [840, '2027-01-07T15:30:15+14:00'],
])('writes the local time at offset %i as %s', (utcOffsetMinutes, expected) => {
  expect(exportAndParseCsv({ utcOffsetMinutes }).time).toBe(expected);
});

test('quotes a note with a comma, quotes and a line break as one cell', () => {
  expect(formatDiaryCsv([createEntry({ note: '首, "ow"\nagain' })])).toContain(
    ',"首, ""ow""\nagain",shortcut',
  );
});

test.each(['=1+1', '+44 20', '-2 today', '@home', '\t=1', ' =1', '＝1+1', '=SUM(A1)\nsecond line'])(
  'prefixes the formula-like note %j with an apostrophe',
  (note) => {
    expect(exportAndParseCsv({ note }).note).toBe(`'${note}`);
  },
);

test('any other note is read back unchanged', () => {
  const unit = fc.constantFrom('a', ' ', ',', ';', '"', '\n', '\r', '=', '首', '🙂');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(exportAndParseCsv({ note: `a${text}` }).note).toBe(`a${text}`);
    }),
  );
});
