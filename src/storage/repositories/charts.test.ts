import { createChartWindow } from '@/domain/chartWindow';
import { getDatabase } from '@/state/database';

import { launchApp } from '../../../test/appHarness';
import { buildEntry, buildLog, storeHistory } from '../../../test/historyRecords';

const TODAY = '2027-01-07';

beforeEach(() => launchApp());

function readChart(range) {
  return getDatabase().read((db) => db.charts.selectData(createChartWindow(range, TODAY)));
}

async function readSeries(range, name) {
  return (await readChart(range)).buckets.map((bucket) => bucket[name]);
}

test('counts the sessions of each day in the window', async () => {
  const dates = ['2026-12-31', '2027-01-01', TODAY, TODAY, '2027-01-08'];
  await storeHistory({ logs: dates.map((date) => buildLog(date)) });
  expect(await readSeries('week', 'sessionCount')).toEqual([1, 0, 0, 0, 0, 0, 2]);
});

test('does not count a partial session', async () => {
  await storeHistory({ logs: [buildLog(TODAY, { completed: false })] });
  expect(await readSeries('week', 'sessionCount')).toEqual(Array(7).fill(0));
});

test('counts the sessions of each calendar month', async () => {
  const dates = ['2026-01-31', '2026-02-01', '2026-02-28', '2026-03-01', TODAY];
  await storeHistory({ logs: dates.map((date) => buildLog(date)) });
  expect(await readSeries('year', 'sessionCount')).toEqual([2, 1, ...Array(9).fill(0), 1]);
});

test('a day with no entry is null, and a comfort of zero is zero', async () => {
  await storeHistory({ entries: [buildEntry('2027-01-02', { comfort: 0 })] });
  expect(await readSeries('week', 'comfort')).toEqual([null, 0, null, null, null, null, null]);
});

test.each([
  ['month', TODAY],
  ['year', '2027-01-01'],
])('a bucket of the %s window is the mean of its entries', async (range, otherDate) => {
  await storeHistory({
    entries: [buildEntry(TODAY, { comfort: 4 }), buildEntry(otherDate, { comfort: 7 })],
  });
  expect((await readSeries(range, 'comfort')).at(-1)).toBe(5.5);
});

test('a null stiffness does not lower the mean', async () => {
  await storeHistory({ entries: [buildEntry(TODAY, { stiffness: 8 }), buildEntry(TODAY)] });
  expect((await readSeries('week', 'stiffness')).at(-1)).toBe(8);
});

test('an entry stays on its stored date, whatever its UTC date', async () => {
  const at = Date.parse('2027-01-06T23:30:00Z');
  await storeHistory({ entries: [buildEntry(TODAY, { at, utcOffsetMinutes: 540 })] });
  expect((await readSeries('week', 'comfort')).slice(-2)).toEqual([null, 5]);
});

test('the overall means cover the window only', async () => {
  await storeHistory({
    entries: [
      buildEntry('2026-12-31', { comfort: 0 }),
      buildEntry('2027-01-01', { comfort: 6 }),
      buildEntry(TODAY, { comfort: 9 }),
    ],
  });
  expect((await readChart('week')).means).toEqual({ comfort: 7.5, stiffness: null });
});
