import { minutesInHour } from 'date-fns/constants';
import Papa from 'papaparse';

import type { DiaryEntry } from './diary';
import { toWallClock } from './localDate';

const COLUMNS = [
  'time',
  'comfort',
  'stiffness',
  'headache',
  'systolic',
  'diastolic',
  'pulse',
  'note',
  'source',
];

/** Papa Parse's default pattern misses a cell with a line break, and full-width signs. */
const FORMULA_START = /^([\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** For example 2027-01-07T09:30:00+05:30. */
function formatLocalTime({ at, utcOffsetMinutes }: DiaryEntry): string {
  const wallClock = toWallClock({ epochMs: at, utcOffsetMinutes }).toISOString().slice(0, 19);
  const absoluteMinutes = Math.abs(utcOffsetMinutes);
  const offset = [Math.floor(absoluteMinutes / minutesInHour), absoluteMinutes % minutesInHour]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return `${wallClock}${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function formatDiaryCsv(entries: readonly DiaryEntry[]): string {
  const data = entries.map((entry) => ({ ...entry, time: formatLocalTime(entry) }));
  // Excel reads a file as UTF-8 only if it starts with a byte-order mark.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA_START })
  );
}
