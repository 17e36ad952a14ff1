import type { FoodEntry } from '@sorrel/domain';
import { parse } from 'csv-parse/sync';
import { buildSync } from 'esbuild';
import { runInNewContext } from 'node:vm';

import { createExportSource } from '@/store/records/exportSource';

import { createEggEntry, CSV_LABELS, MemoryOutput } from '../../../../test/support/dataExport';
import { InMemorySyncServer } from '../../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../../test/support/sync/SimulatedDevice';
import { writeDiaryCsv } from './writeDiaryCsv';

async function exportEntries(entries: FoodEntry[], startDate?: string) {
  const device = await new SimulatedDevice(new InMemorySyncServer(Date), Date).launch();
  await device.actions.writeRecords(entries.map((data) => ({ type: 'foodEntry', data })));
  // After a restart, old months are only in storage.
  await device.actions.syncNow();
  await device.launch();
  const output = new MemoryOutput();
  await writeDiaryCsv(createExportSource(device.account), output, CSV_LABELS, startDate);
  await device.account.close();
  const rows = parse<Record<string, string>>(output.text, { columns: true, bom: true });
  return { output, rows };
}

test('exports 120 g of eggs at 184 kcal as 184 kcal', async () => {
  const { rows } = await exportEntries([createEggEntry()]);

  expect(rows).toMatchObject([{ Food: 'Eggs', 'Weight (g)': '120', 'Energy (kcal)': '184' }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps a food named %s as text', async (name) => {
  const { rows } = await exportEntries([createEggEntry({}, { name })]);

  expect(rows).toMatchObject([{ Food: `'${name}` }]);
});

test.each([
  ['Stew;=1+1', "Stew;'=1+1"],
  ['Stew\n"=1+1', `Stew\n'"=1+1`],
  ['Rice; half-cooked', 'Rice; half-cooked'],
])('keeps %j as text where a semicolon separates cells', async (name, expectedCell) => {
  const { rows } = await exportEntries([createEggEntry({}, { name })]);

  expect(rows).toMatchObject([{ Food: expectedCell }]);
});

test('keeps accents, other scripts, commas, quotes and line breaks in one cell', async () => {
  const name = 'Crème "brûlée",\nदाल';
  const { rows } = await exportEntries([createEggEntry({}, { name })]);

  expect(rows).toMatchObject([{ Food: name }]);
});

test('begins with the byte order mark that Excel needs', async () => {
  const { output } = await exportEntries([createEggEntry()]);

  expect(output.text.startsWith('\uFEFFDate,Meal,')).toBe(true);
});

test('leaves an unknown weight and nutrient empty', async () => {
  const amount = { unit: 'serving', quantity: 1.5 } as const;
  const { rows } = await exportEntries([createEggEntry({ amount }, { servingG: undefined })]);

  expect(rows).toMatchObject([
    { Amount: '1.5', Unit: 'serving', 'Weight (g)': '', 'Fiber (g)': '' },
  ]);
});

test('lists a drink by volume', async () => {
  const { rows } = await exportEntries([createEggEntry({}, { basis: 'ml' })]);

  expect(rows).toMatchObject([{ Unit: 'ml', 'Weight (g)': '', 'Volume (ml)': '120' }]);
});

test('orders the rows by date and meal, from the start date', async () => {
  const entries = [
    createEggEntry({ date: '2026-03-31', slot: 'breakfast' }),
    createEggEntry({ date: '2026-02-28', slot: 'dinner' }),
    createEggEntry({ date: '2026-02-28', slot: 'lunch' }),
    createEggEntry({ date: '2026-02-27' }),
  ];
  const { rows } = await exportEntries(entries, '2026-02-28');

  expect(rows.map((row) => `${row.Date} ${row.Meal}`)).toEqual([
    '2026-02-28 Lunch',
    '2026-02-28 Dinner',
    '2026-03-31 Breakfast',
  ]);
});

test('reports progress five times for each logged month', async () => {
  const entries = ['2022-01-01', '2026-12-31'].map((date) => createEggEntry({ date }));

  expect((await exportEntries(entries)).output.progressValues).toEqual([
    0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1,
  ]);
});

test('formats without Buffer or any other global of Node, as on Hermes', () => {
  const { outputFiles } = buildSync({
    entryPoints: [`${__dirname}/diaryCsv.ts`],
    bundle: true,
    write: false,
    globalName: 'csv',
  });
  const script = `${outputFiles[0]?.text}; csv.formatCsvHeader(labels) + csv.formatCsvRows(entries, labels)`;
  const entries = [createEggEntry({}, { name: 'Œufs' })];

  expect(runInNewContext(script, { entries, labels: CSV_LABELS })).toMatch(/^\uFEFFDate.*Œufs/s);
});
