import {
  formatDate,
  formatFoodAmount,
  formatHeight,
  formatNumber,
  formatRelativeDate,
  formatVolume,
} from '.';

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
  expect(formatHeight(180.34, 'ft_in')).toBe('5\u00a0ft 11\u00a0in');
});

test('shows the amount of a liquid in millilitres', () => {
  expect(formatFoodAmount({ unit: 'g', quantity: 330 }, 'ml')).toBe('330\u00a0ml');
});

test.each([
  [1, 'piece', 'piece'],
  [0.5, 'cup', 'cup'],
  [4, 'piece', 'pieces'],
  [2, 'roti', 'rotis'],
  [2, 'large glass', 'large glasses'],
  [1.5, 'cup, chopped', 'cups, chopped'],
  [2, 'serving (1/2 cup)', 'servings (1/2 cup)'],
  [2, 'slice with sauce', 'slices with sauce'],
  [2, 'medium', 'medium'],
  [2, 'tbsp', 'tbsp'],
  [2, 'fl oz', 'fl oz'],
  [2, 'g', 'g'],
  [2, 'idli', 'idlis'],
  [3, 'slice, thin', 'slices, thin'],
  [2, 'can or bottle', '× can or bottle'],
])('%d portions labelled "%s" read as "%s"', (quantity, label, expectedLabel) => {
  const amount = { unit: 'portion', quantity, portion: { label, grams: 40 } } as const;
  expect(formatFoodAmount(amount)).toBe(`${quantity}\u00a0${expectedLabel}`);
});

test.each([
  [500, '16.9'],
  [2225, '75'],
])('shows %i ml as %s fl oz', (volumeMl, expectedNumber) => {
  expect(formatVolume(volumeMl, 'fl_oz')).toBe(`${expectedNumber}\u00a0fl\u00a0oz`);
});
