import { getDayStatus } from './dayStatus';
import { createEnrollment } from './enrollment';

const ENROLLMENT = {
  ...createEnrollment('id', 'gentleStart', 0),
  currentDay: 2,
  advancedOn: ['2027-01-07'],
};

function listStatuses(enrollment, today) {
  return [1, 2, 3].map((dayIndex) => getDayStatus(enrollment, dayIndex, today));
}

test('the day after the one completed today opens tomorrow', () => {
  expect(listStatuses(ENROLLMENT, '2027-01-07')).toEqual(['done', 'tomorrow', 'later']);
});

test('the current day is ready on any later date', () => {
  expect(listStatuses(ENROLLMENT, '2027-01-20')).toEqual(['done', 'ready', 'later']);
});

test('every day of a completed program is done', () => {
  const completed = { ...ENROLLMENT, currentDay: 3, status: 'completed' };
  expect(listStatuses(completed, '2027-01-20')).toEqual(['done', 'done', 'done']);
});

test('day 1 is not ready without an enrollment', () => {
  expect(getDayStatus(undefined, 1, '2027-01-07')).toBe('notEnrolled');
});
