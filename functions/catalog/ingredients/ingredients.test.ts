import { type DietTag, ingredientFoodSchema, normalizeIngredientName } from '@sorrel/domain';

import { loadIngredients, resolveIngredients } from './loadIngredients';

const table = loadIngredients();
const ingredients = [...table.values()];

test('has a valid snapshot for every ingredient', () => {
  expect(ingredients.filter(({ food }) => !ingredientFoodSchema.safeParse(food).success)).toEqual(
    [],
  );
});

test('has a distinct grocery name for every ingredient', () => {
  const names = ingredients.map(({ name }) => normalizeIngredientName(name));
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});

// The names are an independent check of the tags, which every restriction relies on.
test.each<[DietTag, RegExp]>([
  ['beef', /beef|sirloin|flank|veal/i],
  ['pork', /pork|bacon|\bham\b|chorizo|\blard\b/i],
  ['lamb_or_goat', /lamb|goat meat/i],
  ['poultry', /chicken|turkey|duck/i],
  ['fish', /\bfish|salmon|tuna|\bcod\b|tilapia|snapper|mackerel|sardine|anchov|dashi|kimchi/i],
  ['shellfish', /shrimp|squid|mussel|clam|crab|oyster sauce/i],
  [
    'dairy',
    /(?<!soy |almond |coconut )(milk|yogurt)|(?<!peanut )butter\b|ghee|cream|cheese|paneer|feta|cheddar|mozzarella|ricotta|parmesan|pesto/i,
  ],
  ['egg', /\beggs?\b|mayonnaise/i],
  ['gluten', /\bwheat|bread|pasta|spaghetti|barley|bulgur|couscous|semolina|soba|soy sauce|oats/i],
  ['soy', /\bsoy|tofu|tempeh|edamame|miso|\btamari\b|natto|hoisin|gochujang|doenjang/i],
  ['peanut', /peanut/i],
  ['tree_nut', /almond|walnut|cashew|pistachio|pine nut|pesto/i],
  ['alcohol', /wine|vanilla extract/i],
  ['honey', /honey/i],
  ['allium', /onion|garlic|shallot|leek|chives|broth|ketchup|salsa/i],
  ['root_vegetable', /potato|carrot|beets|radish|daikon|\byam\b|cassava|^ginger/i],
])('tags every ingredient that is named like %s', (tag, namePattern) => {
  const matches = ingredients.filter(({ name }) => namePattern.test(name));
  expect(matches).not.toEqual([]);
  expect(
    matches.filter(({ food }) => !food.dietTags?.includes(tag)).map(({ name }) => name),
  ).toEqual([]);
});

test.each<[key: string, tag: DietTag]>([
  ['worcestershire', 'fish'],
  ['worcestershire', 'soy'],
  ['kimchi', 'shellfish'],
  ['gochujang', 'gluten'],
  ['chicken_broth', 'gluten'],
  ['vegetable_broth', 'soy'],
  ['balsamic', 'alcohol'],
  ['parmesan', 'animal_rennet'],
  ['swiss_cheese', 'animal_rennet'],
  ['curry_powder', 'allium'],
  ['rice_paper', 'root_vegetable'],
])('tags %s with %s, which its name does not reveal', (key, tag) => {
  expect(table.get(key)?.food.dietTags).toContain(tag);
});

test('throws an error that names an unknown key', () => {
  expect(() => resolveIngredients({ onoin: 100 }, table)).toThrow('"onoin"');
});
