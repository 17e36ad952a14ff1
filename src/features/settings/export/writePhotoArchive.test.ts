import type { FoodEntry } from '@sorrel/domain';
import { strFromU8, unzipSync } from 'fflate';

import { createExportSource } from '@/store/records/exportSource';

import { InMemoryFileStorage } from '../../../../dev/services/InMemoryFileStorage';
import { createEggEntry, MemoryOutput } from '../../../../test/support/dataExport';
import { InMemorySyncServer } from '../../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../../test/support/sync/SimulatedDevice';
import { writePhotoArchive } from './writePhotoArchive';

/** Stores each path of `createPaths` with its own file name as the content. */
async function exportPhotos(
  createPaths: (accountId: string) => string[],
  entries: FoodEntry[] = [],
) {
  const device = await new SimulatedDevice(new InMemorySyncServer(Date), Date).launch();
  await device.actions.writeRecords(entries.map((data) => ({ type: 'foodEntry', data })));
  const source = createExportSource(device.account);
  const fileStorage = new InMemoryFileStorage();
  for (const path of createPaths(source.accountId)) {
    await fileStorage.importFile(path, `data:image/jpeg;base64,${btoa(path.split('/').at(-1)!)}`);
  }
  const output = new MemoryOutput();
  await writePhotoArchive(source, fileStorage, output);
  await device.account.close();
  const files = Object.entries(unzipSync(Buffer.concat(output.chunks)));
  return Object.fromEntries(files.map(([archivePath, bytes]) => [archivePath, strFromU8(bytes)]));
}

test('archives meal and recipe photos unchanged', async () => {
  expect(await exportPhotos((id) => [`photos/${id}/a.jpg`, `recipePhotos/${id}/b.jpg`])).toEqual({
    'meals/a.jpg': 'a.jpg',
    'recipes/b.jpg': 'b.jpg',
  });
});

test('names a meal photo after the date and slot of its first entry', async () => {
  const entries = ['2026-03-14', '2026-04-02'].map((date) =>
    createEggEntry({ date, photoFileName: 'a.jpg' }),
  );

  expect(await exportPhotos((id) => [`photos/${id}/a.jpg`], entries)).toEqual({
    'meals/2026-03-14-breakfast-a.jpg': 'a.jpg',
  });
});

test('omits the photos of another account', async () => {
  expect(await exportPhotos(() => ['photos/other-account/a.jpg'])).toEqual({});
});
