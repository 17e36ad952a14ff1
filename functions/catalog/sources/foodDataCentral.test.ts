import path from 'node:path';

import { readBrandedFoods, readSurveyFoods } from './foodDataCentral';
import { createTemporaryDirectory } from '../../../test/support/temporaryFiles';

/** Invented rows under the headers of the full CSV download. */
const DOWNLOAD_DIRECTORY = path.join(__dirname, '../../../test/fixtures/fooddata-central');

describe('Branded foods', () => {
  test('joins the newest row of a barcode with its name and nutrients', async () => {
    const [cookies] = await readBrandedFoods(DOWNLOAD_DIRECTORY);
    expect(cookies).toMatchObject({
      name: 'GINGER COOKIES',
      brand: 'MEADOW LANE',
      barcode: '00042563008123',
      isLiquid: false,
      serving: { description: '3 COOKIES', grams: 34 },
      nutrientsPer100G: { kcal: 471, protein: 3, fat: 20, carbs: 73.5, sugars: 41, sodiumMg: 382 },
    });
  });

  test('reads a liquid whose barcode lacks its leading zero', async () => {
    const [, cola] = await readBrandedFoods(DOWNLOAD_DIRECTORY);
    expect(cola).toMatchObject({ barcode: '00049000006346', brand: 'Brightwater', isLiquid: true });
  });

  test('skips superseded rows, invalid barcodes and incomplete nutrients', async () => {
    const foods = await readBrandedFoods(DOWNLOAD_DIRECTORY);
    expect(foods.map(({ name }) => name)).toEqual(['GINGER COOKIES', 'COLA']);
  });

  test('names a file that the download lacks', async () => {
    await expect(readBrandedFoods(createTemporaryDirectory())).rejects.toThrow(
      'must contain branded_food.csv',
    );
  });
});

describe('Survey foods', () => {
  test('reads legacy nutrient numbers, the category, portions and the default serving', async () => {
    expect(await readSurveyFoods(DOWNLOAD_DIRECTORY)).toEqual([
      {
        sourceId: '41000001',
        name: 'Lentil stew, NFS',
        category: 'Bean, pea, legume dishes',
        nutrientsPer100G: { kcal: 120, protein: 7, fat: 3, carbs: 16, fiber: 4 },
        serving: { description: '', grams: 180 },
        measures: [{ description: '1 cup', grams: 240 }],
      },
    ]);
  });
});
