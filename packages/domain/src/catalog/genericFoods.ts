import { createFoodSearcher, type FoodSearcher, type SearchIndex } from '../search';
import { decodeFoodRow } from './foodRow';

export const SEARCH_INDEX_FILE_NAME = 'search-index.json';
/** About 400 KB a file: one download request, and one short task on the phone's UI thread. */
export const GENERIC_ROWS_PER_SHARD = 2000;

export function getShardFileName(shardIndex: number): string {
  return `rows-${shardIndex}.ndjson`;
}

/** Loads the `foods` download. Each file is awaited, so that the UI can render between files. */
export async function loadGenericFoodSearcher(
  fileNames: readonly string[],
  readFile: (fileName: string) => Promise<string>,
): Promise<FoodSearcher> {
  const index = JSON.parse(await readFile(SEARCH_INDEX_FILE_NAME)) as SearchIndex;
  const shards: string[][] = [];
  while (fileNames.includes(getShardFileName(shards.length))) {
    shards.push((await readFile(getShardFileName(shards.length))).split('\n'));
  }
  return createFoodSearcher(index, (rowIndex) => {
    const shard = shards[Math.floor(rowIndex / GENERIC_ROWS_PER_SHARD)];
    const line = shard?.[rowIndex % GENERIC_ROWS_PER_SHARD];
    if (line === undefined) throw new Error(`The foods download has no row ${rowIndex}`);
    return decodeFoodRow(line);
  });
}
