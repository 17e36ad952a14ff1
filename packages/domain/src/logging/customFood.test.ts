import { calculateNutrients, getDefaultAmount } from '../foods';
import {
  createCustomFood,
  type CustomFoodFields,
  customFoodFieldsSchema,
  toCustomFoodFields,
} from './customFood';

const FIELDS: CustomFoodFields = {
  name: 'Ladoo',
  brand: '',
  reference: 'serving',
  servingG: null,
  kcal: 200,
  protein: 4,
  carbs: 24,
  fat: 10,
  barcode: '',
};

test.each([
  ['serving', null, 200],
  ['serving', 40, 200],
  ['100g', null, 200],
  ['100g', 40, 80],
] as const)(
  '200 kcal per %s with a serving weight of %s g defaults to %i kcal',
  (reference, servingG, expectedKcal) => {
    const food = createCustomFood('id', { ...FIELDS, reference, servingG });
    expect(calculateNutrients(food, getDefaultAmount(food)).kcal).toBe(expectedKcal);
  },
);

test.each<Partial<CustomFoodFields>>([
  {},
  { servingG: 100 },
  { reference: '100g' },
  { reference: '100g', servingG: 40, brand: 'Haldiram', barcode: '042563008123' },
])('editing a food created with %j shows the same fields', (overrides) => {
  const fields = { ...FIELDS, ...overrides };
  expect(toCustomFoodFields(createCustomFood('id', fields))).toEqual(fields);
});

test('a barcode typed with spaces is stored as a GTIN-14', () => {
  const fields = customFoodFieldsSchema.parse({ ...FIELDS, barcode: '0 42563 00812 3' });
  expect(createCustomFood('id', fields).barcode).toBe('00042563008123');
});

test.each<[string, Partial<CustomFoodFields>]>([
  ['name', { name: '  ' }],
  ['barcode', { barcode: '042563008124' }],
  ['kcal', { reference: '100g', kcal: 1650 }],
  ['fat', { reference: '100g', fat: 101 }],
])('an invalid %s is reported on its field', (fieldName, overrides) => {
  const { error } = customFoodFieldsSchema.safeParse({ ...FIELDS, ...overrides });
  expect(error?.issues.map(({ path }) => path)).toEqual([[fieldName]]);
});
