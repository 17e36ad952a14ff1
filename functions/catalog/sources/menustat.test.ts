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

test('skips incomplete rows and macros far from the energy, but keeps alcohol', async () => {
  const items = await readRows(
    '1,2018,Diner,Unknown,Entrees,,,300,,20,10,0',
    '2,2018,Diner,Mistyped,Entrees,,,300,"1,078",20,10,0',
    '4,2018,Diner,Overstated,Entrees,,,370,27,52,4,0',
    '5,2018,Diner,Fat missing,Desserts,,,950,0,81,16,0',
    '3,2018,Diner,Vodka,Beverages,,,100,0,0,0,0',
  );
  expect(items.map(({ name }) => name)).toEqual(['Vodka']);
});

test('converts serving sizes and leaves an absent one unknown', async () => {
  const [steak, tea, toast] = await readRows(
    '1,2018,Diner,Steak,Entrees,8,oz,400,20,0,50,0',
    '2,2018,Diner,Tea,Beverages,16,fl oz,0,0,0,0,0',
    '3,2018,Diner,Toast,Baked Goods,,,80,1,15,3,0',
  );
  expect(steak?.servingG).toBeCloseTo(226.8);
  expect(tea).toMatchObject({ servingG: expect.closeTo(473.18), isLiquid: true });
  expect(toast?.servingG).toBeUndefined();
});

test('repairs the spelling of chains and damaged characters', async () => {
  const [item] = await readRows('1,2018,Dominos,Cake 31\ufffd Below,Desserts,,,100,2,15,5,0');
  expect(item).toMatchObject({ chainName: "Domino's", name: 'Cake 31° Below' });
});
