import { fillUnknownMacros, CUISINES, foodSchema } from '@sorrel/domain';

import { type ContentFood, mergeByPopularity } from './contentFood';
import { loadDishes } from './dishes/loadDishes';
import { loadEverydayFoods } from './everyday-foods/loadEverydayFoods';
import { getSr28Food } from './sources/sr28';

// The loaders throw for an unknown SR28 row, ingredient key or illustration.
const everydayFoods = loadEverydayFoods();
const dishes = loadDishes();
const allFoods = [...everydayFoods, ...dishes];

function listNames(entries: readonly ContentFood[]) {
  return entries.map(({ food }) => food.name);
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('everyday foods and dishes', () => {
  test('are valid foods', () => {
    const invalidFoods = allFoods.filter(({ food }) => !foodSchema.safeParse(food).success);
    expect(listNames(invalidFoods)).toEqual([]);
  });

  test('have unique ids', () => {
    expect(listDuplicates(allFoods.map(({ food }) => food.id))).toEqual([]);
  });

  test('use each name or synonym for one food only', () => {
    const names = allFoods.flatMap(({ food, synonyms }) => [food.name, ...synonyms]);
    expect(listDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
  });

  test('have default portions of at most 750 g and 1,400 kcal', () => {
    const oversizedFoods = allFoods.filter(({ food }) => {
      const grams = food.portions[0]?.grams ?? Infinity;
      return grams > 750 || (food.nutrients.kcal * grams) / 100 > 1400;
    });
    expect(listNames(oversizedFoods)).toEqual([]);
  });

  test.each([
    ['tsp', 1, 8],
    ['tbsp', 1, 22],
    ['cup', 8, 310],
    ['katori', 100, 160],
  ])('weigh a %s between %d and %d g', (label, minGrams, maxGrams) => {
    const outliers = allFoods.filter(({ food }) =>
      food.portions.some(
        (portion) =>
          portion.label === label && (portion.grams < minGrams || portion.grams > maxGrams),
      ),
    );
    expect(listNames(outliers)).toEqual([]);
  });
});

describe('everyday foods', () => {
  test('number at least 420', () => {
    expect(everydayFoods.length).toBeGreaterThanOrEqual(420);
  });

  test.each([
    ['rice', 'Rice, cooked'],
    ['pasta', 'Pasta, cooked'],
    ['potato', 'Potato, boiled'],
    ['chicken', 'Chicken breast, cooked'],
    ['milk', 'Milk, whole'],
    ['coffee', 'Coffee, black'],
    ['toast', 'Toast, white'],
  ])('map "%s" to the form in which it is eaten', (word, expectedName) => {
    const matches = everydayFoods.filter(({ synonyms }) => synonyms.includes(word));
    expect(listNames(matches)).toEqual([expectedName]);
  });

  test('give every drink a cup, so that millilitres convert to grams', () => {
    const beverageGroupCode = '1400';
    const drinksWithoutCup = everydayFoods.filter(({ food, ndbNumber }) => {
      const { foodGroupCode, description } = getSr28Food(ndbNumber);
      const isDrink = foodGroupCode === beverageGroupCode && !/protein powder/i.test(description);
      return isDrink && !food.portions.some(({ label }) => label === 'cup');
    });
    expect(listNames(drinksWithoutCup)).toEqual([]);
  });
});

describe('dishes', () => {
  test('number at least 280', () => {
    expect(dishes.length).toBeGreaterThanOrEqual(280);
  });

  test.each(CUISINES)('include at least 20 of the cuisine %s', (cuisine) => {
    const cuisineDishes = dishes.filter(({ recipe }) => recipe.cuisine === cuisine);
    expect(cuisineDishes.length).toBeGreaterThanOrEqual(20);
  });

  test('divide the nutrients of the ingredients by the cooked weight', () => {
    const mascarpone = dishes.find(({ food }) => food.id === 'dish:mascarpone');
    // 125 g of cream at 340 kcal per 100 g yields 100 g.
    expect(mascarpone?.food.nutrients.kcal).toBeCloseTo(425);
  });

  test('have energy within 10% or 8 kcal of their macronutrients, unless they contain alcohol', () => {
    const outliers = dishes.filter(({ food, recipe }) => {
      const { kcal, protein, fat, carbs, fiber = 0 } = fillUnknownMacros(food.nutrients);
      const hasAlcohol = recipe.ingredients.some((item) =>
        item.food?.dietTags?.includes('alcohol'),
      );
      const differenceKcal = Math.abs(
        4 * protein + 9 * fat + 4 * (carbs - fiber) + 2 * fiber - kcal,
      );
      return !hasAlcohol && differenceKcal > Math.max(8, kcal * 0.1);
    });
    expect(listNames(outliers)).toEqual([]);
  });

  test('have a cooked weight above the weight of their macronutrients', () => {
    const outliers = dishes.filter(({ food }) => {
      const { protein, fat, carbs } = fillUnknownMacros(food.nutrients);
      return protein + fat + carbs >= 100;
    });
    expect(listNames(outliers)).toEqual([]);
  });
});

describe('mergeByPopularity', () => {
  test('orders items by their relative index in their list', () => {
    const merged = mergeByPopularity([
      ['beer', 'sake'],
      ['banana', 'apple', 'durian'],
    ]);
    expect(merged).toEqual(['banana', 'beer', 'apple', 'sake', 'durian']);
  });
});
