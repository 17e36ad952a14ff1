import type { Food } from '../foods';
import { filterByName } from './filterByName';
import { createFoodSearcher, createMemberFoodSearcher, type FoodSearcher } from './foodSearcher';
import { buildSearchIndex, type SearchDocument } from './searchIndex';

function createFood(name: string, source: Food['source'] = 'generic'): Food {
  const nutrients = { kcal: 100, protein: 1, fat: 1, carbs: 1 };
  return { id: `${source}:${name}`, name, source, nutrients, portions: [] };
}

const documents: SearchDocument[] = [
  { name: 'Egg salad sandwich', boost: 0.5 },
  { name: 'Egg', synonyms: ['eggs', 'whole egg', 'hen egg', 'boiled egg'], boost: 0.5 },
  { name: 'Arugula', synonyms: ['rocket'], boost: 0.5 },
  { name: 'Chicken breast, cooked', synonyms: ['chicken'], boost: 0.5 },
  ...[
    'Blueberries',
    'Broccoli',
    'Chickpeas',
    'Chocolate milk',
    'Crème fraîche',
    'Ham',
    'Hamburger',
    'Ice cream',
    'Kebab',
    'Milk chocolate',
    'Red onion',
    'Zucchini, grilled',
  ].map((name) => ({ name, boost: 0.1 })),
];
const catalogSearcher = createFoodSearcher(buildSearchIndex(documents), (index) =>
  createFood(documents[index]!.name),
);

function searchNames(query: string, searcher: FoodSearcher = catalogSearcher, limit = 5): string[] {
  return searcher.search(query, limit).map(({ food }) => food.name);
}

describe('catalog search', () => {
  test.each([
    ['a prefix', 'blueb', 'Blueberries'],
    ['a prefix that is a stop word', 'red on', 'Red onion'],
    ['the singular', 'blueberry', 'Blueberries'],
    ['a missing letter', 'brocoli', 'Broccoli'],
    ['swapped letters', 'borccoli', 'Broccoli'],
    ['a wrong first letter', 'cebab', 'Kebab'],
    ['a typo in an unfinished word', 'bluber', 'Blueberries'],
    ['a word without its accent', 'creme', 'Crème fraîche'],
    ['upper case and spaces', '  HAM ', 'Ham'],
    ['another word order', 'breast chicken', 'Chicken breast, cooked'],
    ['a British name', 'grilled courgette', 'Zucchini, grilled'],
    ['an Indian name', 'chana', 'Chickpeas'],
    ['an emoji', '🥦', 'Broccoli'],
    ['a word beside an emoji', 'ham ☕️', 'Ham'],
    ['a missing space', 'icecream', 'Ice cream'],
    ['an extra space', 'chick peas', 'Chickpeas'],
    ['the head noun of a reversible name', 'milk chocolate', 'Milk chocolate'],
  ])('matches %s', (_description, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test('lists a food once, however many of its synonyms match', () => {
    expect(searchNames('egg', catalogSearcher, 2)).toEqual(['Egg', 'Egg salad sandwich']);
  });

  test('reports the synonym that matched, and leaves the name as it is', () => {
    expect(catalogSearcher.search('rocket', 1)).toMatchObject([
      { food: { name: 'Arugula' }, synonym: 'rocket' },
    ]);
  });

  test('marks a match that ignores a word as partial', () => {
    expect(catalogSearcher.search('grandmother broccoli', 1)).toMatchObject([
      { food: { name: 'Broccoli' }, isPartial: true },
    ]);
  });

  test('ignores an earlier word rather than the head noun', () => {
    expect(searchNames('ham kebab')[0]).toBe('Kebab');
  });

  test.each(['', '  ', '?!', 'xqzvw', 'constructor'])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });
});

describe('search with words that a name omits', () => {
  const qualifiedDocuments: SearchDocument[] = [
    { name: 'Tomato', boost: 0.55 },
    { name: 'French fries', synonyms: ['fries'], boost: 0.55 },
    { name: 'Peanuts, roasted', boost: 0.55 },
    { name: 'Cheeseburger', boost: 0.55 },
    { name: 'Taco', boost: 0.55 },
    { name: 'Coffee', boost: 0.55 },
    { name: 'Coffee with sugar', boost: 0.55 },
    { name: 'Pasta with sliced franks in tomato sauce', boost: 0.15 },
    { name: 'Chicken strips', keywords: "McDonald's chicken fries", boost: 0.15 },
    { name: "Cheeseburger (McDonald's)", boost: 0.15 },
    { name: 'Peanuts, boiled', boost: 0.15 },
    { name: 'Taco sauce', keywords: 'Taco Bell', boost: 0.15 },
  ];
  const searcher = createFoodSearcher(buildSearchIndex(qualifiedDocuments), (index) =>
    createFood(qualifiedDocuments[index]!.name),
  );

  test.each([
    ['a descriptor', 'sliced tomato', 'Tomato'],
    ['a size', 'large tomato', 'Tomato'],
    ['a portion', 'cup of coffee', 'Coffee'],
  ])('matches completely without %s', (_description, query, name) => {
    expect(searcher.search(query, 1)).toMatchObject([{ food: { name }, isPartial: false }]);
  });

  test.each([
    ['a brand that is only a keyword of another food', "McDonald's fries", 'French fries'],
    ['a brand that repeats the name', 'taco bell taco', 'Taco'],
    ['a cooking method', 'air fried tomato', 'Tomato'],
    ['a negation', 'coffee no sugar', 'Coffee'],
  ])('matches partially without %s', (_description, query, name) => {
    expect(searcher.search(query, 1)).toMatchObject([{ food: { name }, isPartial: true }]);
  });

  test.each([
    ['brand', 'mcdonalds cheeseburger', "Cheeseburger (McDonald's)"],
    ['cooking method', 'boiled peanuts', 'Peanuts, boiled'],
  ])('prefers a food whose name has the %s', (_description, query, expectedName) => {
    expect(searchNames(query, searcher)[0]).toBe(expectedName);
  });

  test('searches for a descriptor that is the whole query', () => {
    expect(searchNames('sliced', searcher)).toEqual(['Pasta with sliced franks in tomato sauce']);
  });
});

describe("search of the member's foods", () => {
  function createSearcher(...names: string[]): FoodSearcher {
    const memberFoods = names.map((name) => createFood(name, 'custom'));
    return createMemberFoodSearcher(memberFoods, catalogSearcher);
  }

  test('ranks them before the catalog', () => {
    expect(searchNames('egg', createSearcher("Nan's egg curry"))[0]).toBe("Nan's egg curry");
  });

  test('does not rank a resemblance before an exact catalog match', () => {
    expect(searchNames('kebab', createSearcher('Kebob spice mix'))[0]).toBe('Kebab');
  });

  test('lists a recent catalog food once', () => {
    const searcher = createMemberFoodSearcher([createFood('Kebab')], catalogSearcher);
    expect(searchNames('kebab', searcher)).toEqual(['Kebab']);
  });

  test('works before the catalog has loaded', () => {
    const searcher = createMemberFoodSearcher([createFood('Granola', 'custom')], undefined);
    expect(searchNames('gran', searcher)).toEqual(['Granola']);
  });

  test.each([
    ['борщ', 'Борщ украинский'],
    ['पनी', 'मटर पनीर'],
    ['寿司', 'サーモン寿司'],
    ['찌개', '김치찌개'],
    ['حمص', 'حُمُّص'],
    ['pho bo', 'Phở bò'],
  ])('finds "%s" in "%s"', (query, name) => {
    expect(searchNames(query, createSearcher('Granola', name))[0]).toBe(name);
  });
});

describe('filterByName', () => {
  const chains = ['Burger King', "McDonald's", 'Taco Bell'];

  test('returns every item for a blank query', () => {
    expect(filterByName(chains, ' ', String)).toEqual(chains);
  });

  test('ignores apostrophes', () => {
    expect(filterByName(chains, 'mcdonalds', String)).toEqual(["McDonald's"]);
  });
});
