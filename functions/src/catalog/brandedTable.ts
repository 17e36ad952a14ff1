import {
  decodeFoodRow,
  type Food,
  findCompleteHits,
  getShardFileName,
  type SearchHit,
} from '@sorrel/domain';

import { BRANDED_ROWS_PER_SHARD } from './layout';
import { memoizeAsync } from './memoizeAsync';
import { INDEX_HEADER_FILE_NAME, INDEX_INTEGERS_FILE_NAME, unpackSearchIndex } from './packedIndex';

interface BrandedTable {
  readShard(shardIndex: number): Promise<string[]>;
  search(query: string, limit: number): Promise<SearchHit[]>;
  readFoods(hits: readonly SearchHit[]): Promise<Food[]>;
}

/** Restaurant or packaged foods. Only the search index stays in memory, once it has been used. */
export function openBrandedTable(readFile: (fileName: string) => Promise<Buffer>): BrandedTable {
  const getIndex = memoizeAsync(async () => {
    const header = await readFile(INDEX_HEADER_FILE_NAME);
    return unpackSearchIndex(header.toString(), await readFile(INDEX_INTEGERS_FILE_NAME));
  });

  async function readShard(shardIndex: number): Promise<string[]> {
    return (await readFile(getShardFileName(shardIndex))).toString().split('\n');
  }

  async function readFood(rowIndex: number): Promise<Food> {
    const lines = await readShard(Math.floor(rowIndex / BRANDED_ROWS_PER_SHARD));
    return decodeFoodRow(lines[rowIndex % BRANDED_ROWS_PER_SHARD] ?? '');
  }

  return {
    readShard,
    search: async (query, limit) => findCompleteHits(await getIndex(), query, limit),
    readFoods: (hits) => Promise.all(hits.map((hit) => readFood(hit.documentIndex))),
  };
}
