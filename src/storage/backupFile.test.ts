import { randomUUID } from 'node:crypto';

import { MAX_BACKUP_BYTES } from '@/domain/backup';

import { parseBackup, serializeBackup } from './backupFile';
import { readBackupFixture } from '../../test/userRecords';

const FIXTURE = readBackupFixture();
const COMPACT_TEXT = JSON.stringify(FIXTURE);
const BACKUP = parseBackup(Buffer.from(COMPACT_TEXT));

function getRejection(content) {
  try {
    parseBackup(Buffer.from(content));
    return null;
  } catch ({ problem, location }) {
    return { problem, location };
  }
}

/** The fixture's text with `value` at the JSON path `location`. */
function replaceValue(location, value) {
  const file = readBackupFixture();
  const keys = location.match(/\w+/g);
  keys.slice(0, -1).reduce((parent, key) => parent[key], file)[keys.at(-1)] = value;
  return JSON.stringify(file);
}

function padToSize(sizeBytes) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write(COMPACT_TEXT);
  return bytes;
}

describe('a backup saved again', () => {
  test.each([
    ['a byte-order mark', `\ufeff${COMPACT_TEXT}`],
    ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
    ['CRLF line ends', `${JSON.stringify(FIXTURE, null, 4)}\n`.replaceAll('\n', '\r\n')],
    ['CR line ends', JSON.stringify(FIXTURE, null, 1).replaceAll('\n', '\r')],
    ['another key order', JSON.stringify(Object.fromEntries(Object.entries(FIXTURE).reverse()))],
    ['escaped characters', COMPACT_TEXT.replace('首', '\\u9996')],
    ['an added entitlement', replaceValue('entitlement', { isPro: true })],
  ])('with %s gives the same data', (_, text) => {
    expect(parseBackup(Buffer.from(text))).toEqual(BACKUP);
  });
});

describe('a rejected file', () => {
  test.each([
    ['JSON from another app', '{"format":"habits","version":1}', 'notBackup'],
    ['JSON null', 'null', 'notBackup'],
    ['a diary CSV', 'time,comfort\r\n2027-01-07,4', 'notBackup'],
    [
      'a newer version with other fields',
      '{"format":"napewell-backup","version":2}',
      'newerVersion',
    ],
    ['UTF-16', Buffer.from(`\ufeff${COMPACT_TEXT}`, 'utf16le'), 'notUtf8'],
    ['Latin-1', Buffer.from(COMPACT_TEXT.replace('首', 'é'), 'latin1'), 'notUtf8'],
  ])('that is %s names its problem', (_, content, problem) => {
    expect(getRejection(content)).toEqual({ problem });
  });

  test('cut short at any byte is incomplete', () => {
    const bytes = Buffer.from(replaceValue('sessionLogs', []));
    const problems = Array.from(
      bytes,
      (_, length) => getRejection(bytes.subarray(0, length))?.problem,
    );
    expect(new Set(problems)).toEqual(new Set(['incomplete']));
  });

  test.each([
    ['version', 0],
    ['createdAt', 1e18],
    ['diaryEntries', undefined],
    ['settings.reminderTime', '24:00'],
    ['settings.reminderDays', [1, 1]],
    ['settings.reminderDays[0]', 7],
    ['settings.voiceLanguage', 'xx'],
    ['settings.timingPercent', 155],
    ['enrollments[1].currentDay', 15],
    ['enrollments[1].currentDay', 0],
    ['enrollments[1].intensityPercent', 131],
    ['enrollments[1].advancedOn[0]', '2027-02-30'],
    ['enrollments[0].advancedOn', ['2027-01-07']],
    ['routines[0].name', ' '],
    ['routines[0].items', []],
    ['routines[0].items[0].seconds', 181],
    ['sessionLogs[0].id', '../settings'],
    ['sessionLogs[0].dayIndex', 15],
    ['sessionLogs[0].source', 'focus'],
    ['sessionLogs[0].startedAt', 9e15],
    ['sessionLogs[0].endedAt', 0],
    ['sessionLogs[0].localDate', '2020-01-01'],
    ['sessionLogs[0].secondsDone', 9000],
    ['sessionLogs[0].steps', []],
    ['sessionLogs[4].routineName', null],
    ['diaryEntries[0].at', 9e15],
    ['diaryEntries[0].localDate', '2020-01-01'],
    ['diaryEntries[0].comfort', 11],
    ['diaryEntries[1].diastolic', null],
  ])('with %s set to %j names that value', (location, value) => {
    expect(getRejection(replaceValue(location, value))).toEqual({
      problem: 'invalidValue',
      location,
    });
  });

  test.each([
    'enrollments[0].programId',
    'routines[0].items[0].exerciseId',
    'sessionLogs[0].refId',
    'sessionLogs[0].steps[1].exerciseId',
  ])('with an unknown id at %s names that value', (location) => {
    expect(getRejection(replaceValue(location, 'headstand'))).toEqual({
      problem: 'unknownContent',
      location,
    });
  });

  test.each(['enrollments', 'routines', 'sessionLogs', 'diaryEntries'])(
    'with a repeated id in %s names that list',
    (location) => {
      const [row] = FIXTURE[location];
      expect(getRejection(replaceValue(location, [row, row]))).toEqual({
        problem: 'duplicate',
        location,
      });
    },
  );

  test('with two active main programs names that problem', () => {
    expect(getRejection(replaceValue('enrollments[0].status', 'active')).problem).toBe(
      'multipleActivePrograms',
    );
  });

  test('with a program completed before its last day names the day', () => {
    expect(getRejection(replaceValue('enrollments[1].status', 'completed')).location).toBe(
      'enrollments[1].currentDay',
    );
  });
});

describe('the size limit', () => {
  test('accepts 20 MB', () => {
    expect(getRejection(padToSize(20_000_000))).toBeNull();
  });

  test('rejects one byte more', () => {
    expect(getRejection(padToSize(20_000_001))).toEqual({ problem: 'tooLarge' });
  });
});

describe('serializeBackup', () => {
  test('refuses a value that parseBackup would reject', () => {
    const backup = { ...BACKUP, settings: { ...BACKUP.settings, timingPercent: 5 } };
    expect(() => serializeBackup(backup)).toThrow('"invalidValue" at settings.timingPercent');
  });

  test('measures the size limit in bytes, not characters', () => {
    const note = '首'.repeat(500);
    const diaryEntries = Array.from({ length: MAX_BACKUP_BYTES / Buffer.byteLength(note) }, () => ({
      ...BACKUP.diaryEntries[0],
      id: randomUUID(),
      note,
    }));
    expect(() => serializeBackup({ ...BACKUP, diaryEntries })).toThrow('"tooLarge"');
  });
});
