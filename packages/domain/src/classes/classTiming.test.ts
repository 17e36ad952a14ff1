import { millisecondsInMinute } from 'date-fns/constants';

import { canJoinClass, getClassStatus } from './classTiming';

const startsAt = Date.UTC(2027, 2, 10, 9);
const getTime = (minutesAfterStart: number) => startsAt + minutesAfterStart * millisecondsInMinute;

test.each([
  [-15, false],
  [-10.01, false],
  [-10, true],
  [29, true],
  [30, false],
])('canJoinClass at %d minutes after the start is %s', (minutes, expected) => {
  expect(canJoinClass({ startsAt, durationMin: 30, status: 'scheduled' }, getTime(minutes))).toBe(
    expected,
  );
});

test('a cancelled class cannot be joined', () => {
  expect(canJoinClass({ startsAt, durationMin: 30, status: 'cancelled' }, startsAt)).toBe(false);
});

test.each([
  [59, 'live'],
  [60, 'ended'],
])('a 30-minute live class at %d minutes is %s', (minutes, expectedStatus) => {
  expect(getClassStatus({ startsAt, durationMin: 30, status: 'live' }, getTime(minutes))).toBe(
    expectedStatus,
  );
});
