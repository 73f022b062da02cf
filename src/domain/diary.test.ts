import { isHighPressure, needsPressureNotice } from './diary';

test.each([
  [179, 119, false],
  [180, 80, true],
  [150, 120, true],
  [null, null, false],
])('isHighPressure for %s/%s is %s', (systolic, diastolic, expected) => {
  expect(isHighPressure({ systolic, diastolic })).toBe(expected);
});

test.each([
  ['a new high reading', { systolic: null, diastolic: null }, true],
  ['a changed high reading', { systolic: 190, diastolic: 90 }, true],
  ['an unchanged high reading', { systolic: 190, diastolic: 100 }, false],
])('needsPressureNotice for %s', (_, previous, expected) => {
  expect(needsPressureNotice({ systolic: 190, diastolic: 100 }, previous)).toBe(expected);
});
