import { formatDate, formatFoodAmount, formatHeight, formatNumber, formatRelativeDate } from '.';

test('formats a calendar date without shifting it', () => {
  expect(formatDate('2027-04-20')).toBe('April 20');
});

test('names the previous day across a daylight-saving change', () => {
  expect(formatRelativeDate('2027-03-14', '2027-03-15')).toBe('Yesterday');
});

test('never shows negative zero', () => {
  expect(formatNumber(-0.04, 1)).toBe('0');
});

test('formats a height in feet and inches', () => {
  expect(formatHeight(180.34, 'ft_in')).toBe('5 ft 11 in');
});

test('shows the amount of a liquid in millilitres', () => {
  expect(formatFoodAmount({ unit: 'g', quantity: 330 }, 'ml')).toBe('330 ml');
});
