import { getTipIndex } from './dailyTip';
import { addDays, getStartOfDate, listWeekDates, toLocalDate } from './localDate';
import { getZoneOffsetMinutes } from '../../test/timeZones';

test.each([
  [-480, '2027-01-06'],
  [0, '2027-01-07'],
  [840, '2027-01-07'],
])('02:00 UTC at offset %i is on %s', (utcOffsetMinutes, expected) => {
  expect(toLocalDate({ epochMs: Date.parse('2027-01-07T02:00Z'), utcOffsetMinutes })).toBe(
    expected,
  );
});

test('adding a day crosses a leap day', () => {
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});

test.each([
  [0, '2027-01-03'],
  [1, '2026-12-28'],
  [6, '2027-01-02'],
])('with first weekday %i, the week of Sunday 3 January starts on %s', (firstWeekday, expected) => {
  expect(listWeekDates('2027-01-03', firstWeekday)[0]).toBe(expected);
});

test.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00Z'],
  ['Europe/London', '2027-03-29', '2027-03-28T23:00Z'],
  ['America/New_York', '2027-11-08', '2027-11-08T05:00Z'],
  // The clocks go from 23:59 to 01:00, so this date has no 00:00.
  ['America/Santiago', '2024-09-08', '2024-09-08T04:00Z'],
])('in %s, %s starts at %s', (timeZone, date, expected) => {
  expect(getStartOfDate(date, (epochMs) => getZoneOffsetMinutes(timeZone, epochMs))).toBe(
    Date.parse(expected),
  );
});

test.each([
  ['2027-01-01', 1],
  ['2027-02-14', 0],
  ['2028-12-31', 6],
])('the tip index on %s is %i of 45', (date, expected) => {
  expect(getTipIndex(date, 45)).toBe(expected);
});
