import { createChartWindow } from './chartWindow';

test.each([
  ['week', '2027-01-03', '2026-12-28'],
  ['month', '2027-03-29', '2027-02-28'],
  ['month', '2028-03-29', '2028-02-29'],
  ['year', '2027-01-01', '2026-02-01'],
  ['year', '2027-12-31', '2027-01-01'],
])('the %s window that ends on %s starts on %s', (range, lastDate, firstDate) => {
  expect(createChartWindow(range, lastDate)).toMatchObject({ firstDate, lastDate });
});

test.each([
  ['week', 7],
  ['month', 30],
  ['year', 12],
])('the %s window has %i distinct buckets on the 31st of a month', (range, expected) => {
  expect(new Set(createChartWindow(range, '2027-03-31').bucketDates).size).toBe(expected);
});
