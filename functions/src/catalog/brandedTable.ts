import {
  decodeFoodRow,
  type Food,
  getShardFileName,
  queryIndex,
  SEARCH_INDEX_FILE_NAME,
  type SearchHit,
  type SearchIndex,
} from '@sorrel/domain';

import { BRANDED_ROWS_PER_SHARD } from './layout';
import { memoizeAsync } from './memoizeAsync';

interface BrandedTable {
  readShard(shardIndex: number): Promise<string[]>;
  search(query: string, limit: number): Promise<SearchHit[]>;
  readFoods(hits: readonly SearchHit[]): Promise<Food[]>;
}

/** Restaurant or packaged foods. Only the search index stays in memory, once it has been used. */
export function openBrandedTable(readFile: (fileName: string) => Promise<string>): BrandedTable {
  const getIndex = memoizeAsync(
    async () => JSON.parse(await readFile(SEARCH_INDEX_FILE_NAME)) as SearchIndex,
  );

  async function readShard(shardIndex: number): Promise<string[]> {
    return (await readFile(getShardFileName(shardIndex))).split('\n');
  }

  async function readFood(rowIndex: number): Promise<Food> {
    const lines = await readShard(Math.floor(rowIndex / BRANDED_ROWS_PER_SHARD));
    return decodeFoodRow(lines[rowIndex % BRANDED_ROWS_PER_SHARD] ?? '');
  }

  return {
    readShard,
    search: async (query, limit) => queryIndex(await getIndex(), query, limit),
    readFoods: (hits) => Promise.all(hits.map((hit) => readFood(hit.documentIndex))),
  };
}
