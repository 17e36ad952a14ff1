import { readMenuStat } from './menustat';
import { createTemporaryDirectory } from '../../../test/support/temporaryFiles';

const HEADER =
  'Menu_Item_ID,Year,restaurant,Item_Name,Food_Category,Serving_Size,Serving_Size_Unit,Calories,Total_Fat,Carbohydrates,Protein,Regional';

function readRows(...rows: string[]) {
  return readMenuStat(createTemporaryDirectory({ 'menu_items.csv': [HEADER, ...rows].join('\n') }));
}

test('reads numbers with a group separator', async () => {
  const [item] = await readRows('1,2018,Diner,Feast,Entrees,,,"1,040",50,100,45,0');
  expect(item?.nutrientsPerServing.kcal).toBe(1040);
});

test('reads an id that a spreadsheet saved as a decimal', async () => {
  const [item] = await readRows('102.0,2018.0,Diner,Soup,Soup,,,100,2,15,5,0');
  expect(item).toMatchObject({ sourceId: '102', menuYear: 2018 });
});

test('keeps only the newest year, wherever its rows are', async () => {
  const items = await readRows(
    '1,2016,Diner,Old soup,Soup,,,100,2,15,5,0',
    '2,2018,Diner,New soup,Soup,,,100,2,15,5,0',
    '3,2017,Diner,Older soup,Soup,,,100,2,15,5,0',
  );
  expect(items.map(({ name }) => name)).toEqual(['New soup']);
});

test.each([
  ['an empty macro', '1,2018,Diner,Bowl,Entrees,,,300,,20,10,0'],
  ['a mistyped macro', '1,2018,Diner,Bowl,Entrees,,,300,"1,078",20,10,0'],
  ['macros far above its energy', '1,2018,Diner,Bowl,Entrees,,,370,27,52,4,0'],
  ['macros far below its energy', '1,2018,Diner,Cake,Desserts,,,950,0,81,16,0'],
])('skips a row with %s', async (_description, row) => {
  const items = await readRows(row, '2,2018,Diner,Soup,Soup,,,100,2,15,5,0');
  expect(items.map(({ name }) => name)).toEqual(['Soup']);
});

test('keeps a drink whose energy comes from alcohol', async () => {
  expect(await readRows('1,2018,Diner,Vodka,Beverages,,,100,0,0,0,0')).toHaveLength(1);
});

test('converts a serving in ounces to grams', async () => {
  const [steak] = await readRows('1,2018,Diner,Steak,Entrees,8,oz,400,20,0,50,0');
  expect(steak?.servingG).toBeCloseTo(226.8);
});

test('converts a serving in fluid ounces to millilitres', async () => {
  const [tea] = await readRows('1,2018,Diner,Tea,Beverages,16,fl oz,0,0,0,0,0');
  expect(tea).toMatchObject({ servingG: expect.closeTo(473.18), isLiquid: true });
});

test('leaves an absent serving size unknown', async () => {
  const [toast] = await readRows('1,2018,Diner,Toast,Baked Goods,,,80,1,15,3,0');
  expect(toast?.name).toBe('Toast');
  expect(toast?.servingG).toBeUndefined();
});

test("corrects the spelling of a chain's name", async () => {
  const [item] = await readRows('1,2018,Dominos,Cake,Desserts,,,100,2,15,5,0');
  expect(item?.chainName).toBe("Domino's");
});

test('restores a degree sign that the export replaced', async () => {
  const [item] = await readRows('1,2018,Diner,Cake 31\ufffd Below,Desserts,,,100,2,15,5,0');
  expect(item?.name).toBe('Cake 31° Below');
});
