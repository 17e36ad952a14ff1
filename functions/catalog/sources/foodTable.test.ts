import { gzipSync } from 'node:zlib';

import { readFoodTable } from './foodTable';
import { createTemporaryDirectory } from '../../../test/support/temporaryFiles';

const HEADER = 'source_id,name,gtin14,basis,energy_kcal,protein_g,fat_g,carbohydrate_g,fiber_g';
const PEAR_ROW = '007,"Poire, pochée",00042563008123,g,57,0.4,0.1,15.2,';
const CLEAN_FILE = `${HEADER}\n${PEAR_ROW}\n`;

function readFile(content: string | Buffer, fileName = 'foods.csv') {
  return readFoodTable(createTemporaryDirectory({ [fileName]: content }), true);
}

test('keeps an identifier as text', async () => {
  const [food] = await readFile(CLEAN_FILE);
  expect(food).toMatchObject({ sourceId: '007', name: 'Poire, pochée' });
});

test('reads an empty cell as unknown', async () => {
  const [food] = await readFile(CLEAN_FILE);
  expect(food?.nutrientsPer100G).toEqual({ kcal: 57, protein: 0.4, fat: 0.1, carbs: 15.2 });
});

test('reads a gzip file', async () => {
  expect(await readFile(gzipSync(CLEAN_FILE), 'foods.csv.gz')).toEqual(await readFile(CLEAN_FILE));
});

test.each([
  ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${PEAR_ROW}\r\n`],
  ['mixed line ends', `${HEADER}\r\n${PEAR_ROW}\n`],
  ['empty rows', `${HEADER}\n\n  \n${PEAR_ROW}\n,,,,,,,,\n`],
  ['an upper-case header', `${HEADER.toUpperCase()}\n${PEAR_ROW}`],
  ['a barcode without its leading zeros', CLEAN_FILE.replace('00042563', '42563')],
])('reads a file with %s like the clean file', async (_description, content) => {
  expect(await readFile(content)).toEqual(await readFile(CLEAN_FILE));
});

test.each([
  ['8,Milk,00049000006346,g,"6,1",3,3,5,', 'energy_kcal must be a number with a decimal point'],
  ['8,Milk,00049000006346,g,,3,3,5,', 'energy_kcal must not be empty'],
  ['8,Milk,00049000006346,g,61,-3,3,5,', 'protein_g must not be negative'],
  ['8,Milk,00049000006346,cup,61,3,3,5,', 'basis must be g or ml'],
  ['8,Milk,4.9E+10,g,61,3,3,5,', 'gtin14 must be digits with a valid check digit'],
  ['8,Milk,00049000006346,g', 'the row must have 9 cells, received 4'],
  [PEAR_ROW, 'source_id must be unique'],
])('names the file and row of %s', async (row, expectedReason) => {
  await expect(readFile(`${CLEAN_FILE}${row}\n`)).rejects.toThrow(
    `foods.csv, row 3: ${expectedReason}`,
  );
});

test('names the missing columns', async () => {
  await expect(readFile(CLEAN_FILE.replace('fat_g', 'lipids'))).rejects.toThrow(/row 1: .* fat_g/);
});

test('rejects a file that is not UTF-8', async () => {
  await expect(readFile(Buffer.from(CLEAN_FILE, 'latin1'))).rejects.toThrow(/foods\.csv.*utf-8/);
});

test('rejects a truncated gzip file', async () => {
  const content = gzipSync(CLEAN_FILE).subarray(0, -12);
  await expect(readFile(content, 'foods.csv.gz')).rejects.toThrow(/foods\.csv\.gz.*end of file/);
});
