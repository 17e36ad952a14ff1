import { parseQuickAdd } from './parseQuickAdd';

describe('parseQuickAdd', () => {
  test.each([
    ['450 kcal', 450],
    ['450CAL', 450],
    ['calories: 450', 450],
    ['1,200 calories', 1200],
    ['99,5 kcal', 99.5],
    ['1883 kJ', 450],
    ['1883 kJ / 450 kcal', 450],
    ['2 x 100 kcal', 200],
  ])('reads the energy of "%s"', (text, kcal) => {
    expect(parseQuickAdd(text)).toEqual({
      name: undefined,
      nutrients: { kcal },
    });
  });

  test.each([
    '450 kcal 30p 12f 40c',
    '450 kcal, 30 g protein, 12 g of fat and 40 carbs',
    '450 kcal protein 30 fat 12 carbs 40',
    'P: 30g C: 40g F: 12g 450 kcal',
  ])('reads the macros of "%s"', (text) => {
    expect(parseQuickAdd(text)).toEqual({
      name: undefined,
      nutrients: { kcal: 450, protein: 30, fat: 12, carbs: 40 },
    });
  });

  test.each([
    ['Protein bar 200 kcal', 'Protein bar'],
    ['Protein bar 200 kcal 20g protein', 'Protein bar'],
    ['Lunch out - 450 kcal', 'Lunch out'],
    ['Lunch out -450 kcal', 'Lunch out'],
  ])('keeps the other words of "%s" as the name', (text, expectedName) => {
    expect(parseQuickAdd(text)?.name).toBe(expectedName);
  });

  test('adds up the energies of several foods', () => {
    expect(parseQuickAdd('eggs 140 cal, toast 80 cal')).toEqual({
      name: 'eggs, toast',
      nutrients: { kcal: 220 },
    });
  });

  test.each([
    '450',
    '2 calzones',
    '0 kcal',
    '-450 kcal',
    'low calorie bread',
    '100 calorie pack',
    '200-300 kcal',
    '1 200 kcal',
  ])('returns null for "%s"', (text) => {
    expect(parseQuickAdd(text)).toBeNull();
  });
});
