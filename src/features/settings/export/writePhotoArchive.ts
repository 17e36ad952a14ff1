import { Zip, ZipPassThrough } from 'fflate';

import type { FileStorage } from '@/services/fileStorage/FileStorage';
import {
  getMealPhotoDirectory,
  getRecipePhotoDirectory,
} from '@/services/fileStorage/photoDirectories';
import type { ExportSource } from '@/store/records/exportSource';

import type { ExportOutput } from './ExportOutput';
import { listLoggedWeeks } from './listLoggedWeeks';

/** fflate writes no Zip64, so offsets end at 4 GiB. The rest is left for the headers. */
const MAX_ARCHIVE_BYTES = 4_200_000_000;

interface ArchivedPhoto {
  path: string;
  archivePath: string;
}

/** Returns "date-slot-" by file name, because a photo has no date in its name or its metadata. */
async function readMealPrefixes(
  source: ExportSource,
  output: ExportOutput,
): Promise<Map<string, string>> {
  const prefixByFileName = new Map<string, string>();
  for (const range of listLoggedWeeks(source)) {
    for (const { data } of await source.readFoodEntries(range)) {
      // Several entries can share a photo, which takes the date of the first.
      if (!data.photoFileName || prefixByFileName.has(data.photoFileName)) continue;
      prefixByFileName.set(data.photoFileName, `${data.date}-${data.slot}-`);
    }
    await output.reportProgress(0);
  }
  return prefixByFileName;
}

async function listPhotos(
  source: ExportSource,
  fileStorage: FileStorage,
  output: ExportOutput,
): Promise<ArchivedPhoto[]> {
  const mealDirectory = getMealPhotoDirectory(source.accountId);
  const recipeDirectory = getRecipePhotoDirectory(source.accountId);
  const mealFileNames = await fileStorage.list(mealDirectory);
  // The prefixes take a read of the whole diary.
  const prefixByFileName =
    mealFileNames.length > 0 ? await readMealPrefixes(source, output) : undefined;
  return [
    ...mealFileNames.map((fileName) => ({
      path: `${mealDirectory}/${fileName}`,
      archivePath: `meals/${prefixByFileName?.get(fileName) ?? ''}${fileName}`,
    })),
    ...(await fileStorage.list(recipeDirectory)).map((fileName) => ({
      path: `${recipeDirectory}/${fileName}`,
      archivePath: `recipes/${fileName}`,
    })),
  ];
}

/**
 * Writes the device's meal and recipe photos as a ZIP archive, holding one photo in memory at a
 * time, and resolves to their number. JPEG is already compressed, so the files are only stored.
 */
export async function writePhotoArchive(
  source: ExportSource,
  fileStorage: FileStorage,
  output: ExportOutput,
): Promise<number> {
  const photos = await listPhotos(source, fileStorage, output);
  const pendingChunks: Uint8Array<ArrayBuffer>[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  const flushChunks = async (): Promise<void> => {
    for (const chunk of pendingChunks.splice(0)) await output.appendBytes(chunk);
  };

  let byteCount = 0;
  for (const [photoIndex, { path, archivePath }] of photos.entries()) {
    // The clean-up of unused photos can remove a file after it was listed.
    const bytes = await fileStorage.readBytes(path);
    if (!bytes) continue;
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES) {
      throw new Error(`photos must total at most ${MAX_ARCHIVE_BYTES} bytes`);
    }
    const file = new ZipPassThrough(archivePath);
    zip.add(file);
    file.push(bytes, true);
    await flushChunks();
    await output.reportProgress((photoIndex + 1) / photos.length);
  }
  zip.end();
  await flushChunks();
  return photos.length;
}
