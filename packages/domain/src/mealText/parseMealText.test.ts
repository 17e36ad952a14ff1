import { calculateGrams, type Food } from '../foods';
import { buildSearchIndex, createFoodSearcher, createMemberFoodSearcher } from '../search';
import { parseMealText } from './parseMealText';

function createFood(name: string, portions: Record<string, number>): Food {
  return {
    id: name,
    name,
    source: 'generic',
    nutrients: { kcal: 100, protein: 1, fat: 1, carbs: 1 },
    servingG: 100,
    portions: Object.entries(portions).map(([label, grams]) => ({ label, grams })),
  };
}

const foods: Food[] = [
  createFood('Egg', { large: 50, medium: 44 }),
  createFood('Roti', { roti: 40 }),
  createFood('Paneer', { serving: 80 }),
  createFood('Rice, cooked', { cup: 160, katori: 120 }),
  createFood('Milk', { cup: 244 }),
  createFood('Almonds', { handful: 28, almond: 1.2 }),
  createFood('Banana', { medium: 118, large: 136 }),
  createFood('Avocado', { slice: 15, 'whole avocado': 136 }),
  createFood('Pizza', { slice: 100, whole: 800 }),
  createFood('Beer', { can: 356, 'UK pint': 570 }),
  createFood('Cheese', { slice: 28 }),
  createFood('Macaroni and cheese', { cup: 200 }),
  createFood('Three bean salad', { cup: 150 }),
  createFood('7up', { can: 369 }),
  createFood('Pot roast', { serving: 170 }),
  createFood('Two egg omelet', { omelet: 120 }),
  createFood('Benachin', { plate: 280 }),
  createFood('Macaroni', { cup: 140 }),
  createFood('Quarter Pounder (McDonalds)', { burger: 170 }),
  createFood('Chicken, cooked', { breast: 170 }),
  createFood('Chicken, raw', { breast: 230 }),
  createFood('Beef, 93% lean', { patty: 113 }),
  createFood('Sugar', { tsp: 4, cube: 2 }),
  createFood('Vinegar', { tbsp: 15 }),
  createFood('Nougat', {}),
  createFood('Half and half', { tbsp: 15 }),
  createFood('Cookie', { cookie: 13 }),
  createFood('Ice cream', { scoop: 66 }),
  createFood('Ice cream, with cookie pieces', { scoop: 70 }),
  createFood('Pie, chicken and leek', { pie: 200 }),
  createFood('Crisps', { bag: 25 }),
  { ...createFood('Big Mac', {}), servingG: undefined },
];
const searcher = createFoodSearcher(
  buildSearchIndex(foods.map(({ name }) => ({ name, boost: 0.5 }))),
  (index) => foods[index]!,
);

function describeMeal(text: string, locale?: string): string {
  return parseMealText(text, searcher, locale)
    .map((item) =>
      item.food
        ? `${item.food.name} ${Math.round(calculateGrams(item.food, item.amount) ?? NaN)}`
        : item.problem,
    )
    .join(' | ');
}

describe('quantities', () => {
  test.each([
    ['two eggs', 'Egg 100'],
    ['half a dozen eggs', 'Egg 300'],
    ['1/2 cup rice', 'Rice, cooked 80'],
    ['1½ cups rice', 'Rice, cooked 240'],
    ['1,5 cups rice', 'Rice, cooked 240'],
    ['one and a half cups of rice', 'Rice, cooked 240'],
    ['a cup and a half of rice', 'Rice, cooked 240'],
    ['three quarters of a cup of rice', 'Rice, cooked 120'],
    ['a banana and a half', 'Banana 177'],
    ['two hundred and fifty grams of rice', 'Rice, cooked 250'],
    ['2 x 125g paneer', 'Paneer 250'],
    ['eggs x2', 'Egg 100'],
    ['2-4 eggs', 'Egg 150'],
    ['२ roti', 'Roti 80'],
  ])('reads "%s"', (text, expectedMeal) => {
    expect(describeMeal(text)).toBe(expectedMeal);
  });

  test('reads an ambiguous separator by locale', () => {
    expect(describeMeal('1,200 g rice', 'en-US')).toBe('Rice, cooked 1200');
    expect(describeMeal('1,200 kg rice', 'de-DE')).toBe('Rice, cooked 1200');
  });
});

describe('units', () => {
  test.each([
    ['0.2 KG paneer', 'Paneer 200'],
    ['6 oz paneer', 'Paneer 170'],
    ['milk 250ml', 'Milk 258'],
    ['8 fl oz milk', 'Milk 244'],
    ['4 tbsp milk', 'Milk 61'],
    ['1 katori rice', 'Rice, cooked 120'],
    ['a large banana', 'Banana 136'],
    ['10 almonds', 'Almonds 12'],
    ['50 almonds', 'Almonds 60'],
    ['2 beers', 'Beer 712'],
    ['2 pizza slices', 'Pizza 200'],
    ['banana slices', 'Banana 118'],
    ['2 air fried eggs', 'Egg 100'],
    ['half an avocado', 'Avocado 68'],
    ['1 large avocado', 'Avocado 177'],
    ['half a pizza', 'Pizza 400'],
    ['2 pizzas', 'Pizza 1600'],
    ['whole pizza', 'Pizza 800'],
    ['500ml bottle beer', 'Beer 500'],
    ['200 g pot roast', 'Pot roast 200'],
    ['half and half 2 tbsp', 'Half and half 30'],
    ['100 г rice', 'Rice, cooked 100'],
    ['200克rice', 'Rice, cooked 200'],
    ['1 lb 4 oz paneer', 'Paneer 567'],
    ['chicken 150', 'Chicken, cooked 150'],
    ['2 sugars', 'Sugar 8'],
    ['rice half cup', 'Rice, cooked 80'],
    ['rice 150', 'Rice, cooked 150'],
    ['2 bananas (100 g each)', 'Banana 200'],
  ])('reads "%s"', (text, expectedMeal) => {
    expect(describeMeal(text)).toBe(expectedMeal);
  });
});

describe('items', () => {
  test.each([
    ['2 rotis, 150 g paneer', 'Roti 80 | Paneer 150'],
    ['I had an egg and cheese for lunch', 'Egg 50 | Cheese 28'],
    ['2 eggs 1 roti', 'Egg 100 | Roti 40'],
    ['rice 150g paneer 50g', 'Rice, cooked 150 | Paneer 50'],
    ['paneer roti', 'Paneer 80 | Roti 40'],
    ['rice, cooked, 200 g', 'Rice, cooked 200'],
    ['pizza with no cheese', 'Pizza 100'],
    ['macaroni and cheese', 'Macaroni and cheese 200'],
    ['2 cups mac & cheese with a beer', 'Macaroni and cheese 400 | Beer 356'],
    ['three bean salad', 'Three bean salad 150'],
    ['2 roti paneer rice', 'Roti 80 | Paneer 80 | Rice, cooked 160'],
    ['chicken 200g raw', 'Chicken, raw 200'],
    ['93/7 beef 4 oz', 'Beef, 93% lean 113'],
    ['lunch at 12:30 2 rotis', 'Roti 80'],
    ['1 banana at 3pm', 'Banana 118'],
    ['2 ripe bannanas', 'Banana 236'],
    ['leftover rice 300g', 'Rice, cooked 300'],
    ['50 g paneer in 100 g rice', 'Paneer 50 | Rice, cooked 100'],
    ['quarter pounder and a beer', 'Quarter Pounder (McDonalds) 170 | Beer 356'],
    ['chicken and leek pie', 'Pie, chicken and leek 200'],
    ['chicken and leek pie with rice', 'Pie, chicken and leek 200 | Rice, cooked 160'],
    ['a cookie and ice cream', 'Cookie 13 | Ice cream 66'],
    ['2 🥚 and 🍌', 'Egg 100 | Banana 118'],
    ['🍌🍌', 'Banana 236'],
    ['1 roti ☕️', 'Roti 40'],
    ['7up', '7up 369'],
    ['1 pot roast', 'Pot roast 170'],
  ])('reads "%s"', (text, expectedMeal) => {
    expect(describeMeal(text)).toBe(expectedMeal);
  });

  test('reports whether an amount was typed', () => {
    expect(parseMealText('banana, 2 eggs', searcher)).toMatchObject([
      { measure: undefined },
      { measure: { count: 2 } },
    ]);
  });

  test('prefers the food that a word names to a recent dish that contains the word', () => {
    const breast = createFood('Chicken breast, skinless', {});
    const index = buildSearchIndex([{ name: breast.name, synonyms: ['chicken'], boost: 0.5 }]);
    const memberSearcher = createMemberFoodSearcher(
      [createFood('Butter chicken', {}), breast],
      createFoodSearcher(index, () => breast),
    );
    expect(parseMealText('100 g chicken', memberSearcher)).toMatchObject([{ food: breast }]);
  });

  test('counts servings of a food without a weight', () => {
    expect(parseMealText('2 big macs', searcher)).toMatchObject([
      { food: { name: 'Big Mac' }, amount: { unit: 'serving', quantity: 2 } },
    ]);
  });
});

describe('problems', () => {
  test.each([
    ['2 xqzvw, 1 egg', 'no_match | Egg 50'],
    ['9 kg rice', 'amount_out_of_range'],
    ['25 pizza', 'amount_out_of_range'],
    ['10 pizzas', 'amount_out_of_range'],
    ['1 nougat', 'unknown_weight'],
    ['a pack of cookies', 'unknown_weight'],
    ['0 eggs', 'amount_out_of_range'],
    ['1/0 cup rice', 'amount_out_of_range'],
    ['200 g big mac', 'unknown_weight'],
    [' , + ', ''],
  ])('names the problem of "%s"', (text, expectedMeal) => {
    expect(describeMeal(text)).toBe(expectedMeal);
  });
});

describe('unknown names', () => {
  test.each([
    ['100g ben and jerrys', 'ben and jerrys', 100],
    ['2 big kings', 'big kings', 2],
    ['five guys', 'five guys', undefined],
    ['1 quest bar', 'quest bar', 1],
    ['2 ban', 'ban', 2],
    ['1 vegan cheese', 'vegan cheese', 1],
    ['25 g vinegar crisps', 'vinegar crisps', 25],
    ['2 scoops cookies and cream ice cream', 'cookies and cream ice cream', 2],
    ['12" pizza', '12 inch pizza', undefined],
    ['2 100 calorie packs', '100 calorie packs', 2],
    ["20 m&m's", "m&m's", 20],
  ])('keeps "%s" whole for a search, and guesses no food', (text, query, expectedCount) => {
    const items = parseMealText(text, searcher);
    expect(items).toMatchObject([{ food: null, problem: 'no_match', query }]);
    expect(items[0]?.measure?.count).toBe(expectedCount);
  });

  test('does not read "big mac" as macaroni when no food has that name', () => {
    const macaroni = createFood('Macaroni', { cup: 140 });
    const index = buildSearchIndex([{ name: macaroni.name, boost: 0.5 }]);
    expect(
      parseMealText(
        'big mac',
        createFoodSearcher(index, () => macaroni),
      ),
    ).toMatchObject([{ food: null, query: 'big mac' }]);
  });
});
