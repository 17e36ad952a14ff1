import { STARTER_RECIPES_FILE_NAME, type StarterRecipes } from '@sorrel/domain';

import { type ApiCaller, createTestBackend } from '../support/backend';

const backend = createTestBackend();
let catalog: ApiCaller['catalog'];

beforeAll(async () => {
  catalog = (await backend.createTestUser()).api.catalog;
});
afterAll(() => backend.close());

test('refuses an anonymous caller', async () => {
  await expect(backend.createCaller().catalog.getManifest()).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
});

test('serves the starter recipes and their ingredient table', async () => {
  const { version } = (await catalog.getManifest()).downloads.recipes;
  const text = await catalog.getFile({
    downloadName: 'recipes',
    version,
    fileName: STARTER_RECIPES_FILE_NAME,
  });
  const { recipes, ingredients } = JSON.parse(text) as StarterRecipes;
  expect(recipes[0]?.id).toMatch(/^starter:/);
  expect(ingredients.map(({ name }) => name)).toContain('Onions');
});

test('serves no file of another version or outside the download', async () => {
  const { version, fileNames } = (await catalog.getManifest()).downloads.foods;
  const expectedError = { reason: 'catalog_file_not_found' };
  await expect(
    catalog.getFile({ downloadName: 'foods', version: 'older', fileName: fileNames[0]! }),
  ).rejects.toMatchObject(expectedError);
  await expect(
    catalog.getFile({ downloadName: 'foods', version, fileName: '../manifest.json' }),
  ).rejects.toMatchObject(expectedError);
});

test('returns a product for its barcode and null for an unknown one', async () => {
  expect(await catalog.lookupBarcode('00042563008123')).toMatchObject({
    name: 'Honey Almond Granola',
    nutrients: { kcal: 270 },
  });
  expect(await catalog.lookupBarcode('09999999999994')).toBeNull();
});

test("serves a listed chain's menu with its year", async () => {
  const chain = (await catalog.listChains()).find(({ name }) => name === "McDonald's")!;
  const menu = await catalog.getMenu(chain.id);
  expect(menu.chain.menuYear).toBe(2015);
  expect(menu.categories.flatMap(({ foods }) => foods)).toHaveLength(chain.itemCount);
});

test('refuses a chain that is not listed', async () => {
  await expect(catalog.getMenu('../chains')).rejects.toMatchObject({ reason: 'chain_not_found' });
});

test('searches restaurant and packaged foods', async () => {
  expect((await catalog.search('big mac')).restaurantFoods[0]?.name).toBe('Big Mac');
  expect((await catalog.search('meadow granola')).packagedFoods[0]?.brand).toBe('Meadow Lane');
});
