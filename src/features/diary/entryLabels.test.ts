import { loadTranslator } from '@/i18n';

import { getEntryTimeLabel } from './entryLabels';
import { buildEntry } from '../../../test/historyRecords';

test.each([
  ['app', '11:00'],
  ['shortcut', '11:00 · From a shortcut'],
])('an entry with source %s at UTC+2 is labelled "%s"', async (source, expected) => {
  const translator = await loadTranslator('en', { localeTags: ['en-GB'], uses24HourClock: true });
  const entry = buildEntry('2027-01-07', { source, utcOffsetMinutes: 120 });
  expect(getEntryTimeLabel(entry, translator)).toBe(expected);
});
