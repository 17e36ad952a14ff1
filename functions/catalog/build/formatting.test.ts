import { selectIllustration } from '@sorrel/domain';

import { formatBrandedName, formatGenericName } from './displayNames';
import { createPortions } from './portions';

test.each([
  ['Fish, salmon, NFS', 'Salmon'],
  ['Fish, NFS', 'Fish'],
  ['Chicken, NS as to part, baked', 'Chicken, baked'],
  ['Nuts, almonds', 'Almonds'],
  ['Broccoli, boiled (average)', 'Broccoli, boiled'],
  ["Cereals ready-to-eat, KELLOGG'S corn flakes", "Kellogg's corn flakes"],
])('formats the generic name "%s"', (name, expectedName) => {
  expect(formatGenericName(name)).toBe(expectedName);
});

test.each([
  ['Original Beef Jerky, Original', 'Original Beef Jerky'],
  ['Greek Yogurt, Vanilla', 'Greek Yogurt, Vanilla'],
  ['BBQ CHICKEN PIZZA', 'BBQ Chicken Pizza'],
])('formats the branded name "%s"', (name, expectedName) => {
  expect(formatBrandedName(name)).toBe(expectedName);
});

test('illustrates a food by its head noun', () => {
  expect(selectIllustration('Chicken soup with rice')).toBe('steaming_bowl');
});

test('illustrates a food with an unknown name by its category', () => {
  expect(selectIllustration('Gjetost', 'Whey cheese')).toBe('cheese_wedge');
});

test('offers a serving of several units and the single unit', () => {
  expect(createPortions({ description: '3 cookies', grams: 34 }, [])).toEqual([
    { label: 'serving (3 cookies)', grams: 34 },
    { label: 'cookie', grams: 11.3 },
  ]);
});

test('makes the measure that equals the serving the default', () => {
  const measures = [
    { description: '1 cup, NFS', grams: 140 },
    { description: '1 slice', grams: 28 },
  ];
  expect(createPortions({ description: '', grams: 28 }, measures)).toEqual([
    { label: 'slice', grams: 28 },
    { label: 'cup', grams: 140 },
  ]);
});

test("omits a survey's geometric measure", () => {
  const measures = [
    { description: '1 cubic inch', grams: 17 },
    { description: '1 slice', grams: 28 },
  ];
  expect(createPortions(undefined, measures)).toEqual([{ label: 'slice', grams: 28 }]);
});
