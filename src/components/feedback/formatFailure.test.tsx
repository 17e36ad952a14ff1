import { formatFailure } from './formatFailure';

test.each([
  [{ kind: 'offline' }, 'You’re offline. Try again when you’re back online.'],
  [{ kind: 'final', reason: 'class_not_open_yet' }, 'Doors open 10 minutes before the start.'],
  [{ kind: 'final', reason: 'added_later' }, 'That didn’t go through. Please try again.'],
  [new Error('store is unreachable'), 'That didn’t go through. Please try again.'],
])('explains %j', (error, expectedMessage) => {
  expect(formatFailure(error)).toBe(expectedMessage);
});
