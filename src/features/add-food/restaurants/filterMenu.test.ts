import { TEST_FOOD } from '../../../../test/support/sync/syncFixtures';
import { filterMenu, type MenuFilter } from './filterMenu';

function createItem(name: string, kcal: number) {
  return {
    ...TEST_FOOD,
    id: name,
    name,
    portions: [],
    nutrients: { ...TEST_FOOD.nutrients, kcal },
  };
}

const CATEGORIES = [
  { name: 'Burgers', foods: [createItem('Double burger', 740), createItem('Burger', 250)] },
  { name: 'Sides', foods: [createItem('Fries', 320)] },
];
const ALL_FOODS = CATEGORIES.flatMap(({ foods }) => foods);

test.each<[MenuFilter, string[]]>([
  [{ query: '', maxKcal: 320 }, ['Burger', 'Fries']],
  [{ query: '', categoryName: 'Sides' }, ['Fries']],
  [{ query: 'burgr', categoryName: 'Sides', maxKcal: 300 }, ['Burger']],
  [{ query: '', maxKcal: 0 }, []],
])('the filter %j leaves %j', (filter, expectedNames) => {
  const sections = filterMenu(CATEGORIES, ALL_FOODS, filter);
  expect(sections.flatMap(({ items }) => items.map(({ name }) => name))).toEqual(expectedNames);
});
