import { calculateNutrients } from '@sorrel/domain';

import { applyItemFields, toItemFields, toPhotoItem } from './photoItems';

const ESTIMATE = {
  name: 'lentil stew',
  grams: 250,
  kcal: 300,
  protein: 18,
  fat: 6,
  carbs: 43,
  confidence: 0.5,
};
const item = toPhotoItem(ESTIMATE, 0);

test('an item shows the estimated nutrients for the estimated grams', () => {
  expect(toItemFields(item)).toEqual({
    name: 'Lentil stew',
    kcal: 300,
    protein: 18,
    fat: 6,
    carbs: 43,
  });
});

test.each([
  [0.49, true],
  [0.5, false],
])('confidence %d is flagged: %s', (confidence, isFlagged) => {
  expect(toPhotoItem({ ...ESTIMATE, confidence }, 0).isFlagged).toBe(isFlagged);
});

test('typed nutrients apply to the current amount and scale with it', () => {
  const food = applyItemFields(item, { ...toItemFields(item), kcal: 400, fat: null });

  expect(food.nutrients.fat).toBeUndefined();
  expect(calculateNutrients(food, { unit: 'g', quantity: 500 })).toMatchObject({
    kcal: 800,
  });
});

test('a renamed item keeps its exact nutrients', () => {
  expect(applyItemFields(item, { ...toItemFields(item), name: 'Dal' })).toMatchObject({
    id: 'ai:dal',
    name: 'Dal',
    nutrients: item.food.nutrients,
  });
});

test('an unchanged form keeps the food', () => {
  expect(applyItemFields(item, toItemFields(item))).toBe(item.food);
});
