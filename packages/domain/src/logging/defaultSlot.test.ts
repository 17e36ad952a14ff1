import { getDefaultSlot } from './defaultSlot';

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:30', 'snack'],
  ['21:59', 'dinner'],
  ['22:00', 'snack'],
])('the default slot at %s is %s', (time, expectedSlot) => {
  expect(getDefaultSlot(new Date(`2027-01-14T${time}`).getTime())).toBe(expectedSlot);
});
