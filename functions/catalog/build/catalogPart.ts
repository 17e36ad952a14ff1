import {
  buildSearchIndex,
  type CatalogSource,
  encodeFoodRow,
  type Food,
  GENERIC_ROWS_PER_SHARD,
  getShardFileName,
  SEARCH_INDEX_FILE_NAME,
  type SearchDocument,
  type SearchIndex,
} from '@sorrel/domain';

import { BRANDED_ROWS_PER_SHARD } from '../../src/catalog/layout';
import {
  INDEX_HEADER_FILE_NAME,
  INDEX_INTEGERS_FILE_NAME,
  packSearchIndex,
} from '../../src/catalog/packedIndex';

/** Content by file name. */
type CatalogFiles = Map<string, string | Uint8Array>;

/** One independently rebuilt directory of the catalog. */
export interface CatalogPart {
  files: CatalogFiles;
  sources: CatalogSource[];
}

export interface IndexedFood {
  food: Food;
  document: SearchDocument;
}

export interface TableFormat {
  rowsPerShard: number;
  encodeIndex: (index: SearchIndex) => CatalogFiles;
}

/** The phone downloads text, and loads it with one native `JSON.parse`. */
export const GENERIC_TABLE_FORMAT: TableFormat = {
  rowsPerShard: GENERIC_ROWS_PER_SHARD,
  encodeIndex: (index) => new Map([[SEARCH_INDEX_FILE_NAME, JSON.stringify(index)]]),
};

export const BRANDED_TABLE_FORMAT: TableFormat = {
  rowsPerShard: BRANDED_ROWS_PER_SHARD,
  encodeIndex(index) {
    const { headerText, bytes } = packSearchIndex(index);
    return new Map<string, string | Uint8Array>([
      [INDEX_HEADER_FILE_NAME, headerText],
      [INDEX_INTEGERS_FILE_NAME, bytes],
    ]);
  },
};

/** Returns a search index and the shards of rows that its document indexes refer to. */
export function createTableFiles(
  rows: readonly IndexedFood[],
  { rowsPerShard, encodeIndex }: TableFormat,
): CatalogFiles {
  const files = encodeIndex(buildSearchIndex(rows.map(({ document }) => document)));
  for (let start = 0; start < rows.length; start += rowsPerShard) {
    const lines = rows.slice(start, start + rowsPerShard).map(({ food }) => encodeFoodRow(food));
    files.set(getShardFileName(start / rowsPerShard), lines.join('\n'));
  }
  return files;
}
