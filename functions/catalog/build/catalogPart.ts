import {
  buildSearchIndex,
  type CatalogSource,
  encodeFoodRow,
  type Food,
  getShardFileName,
  SEARCH_INDEX_FILE_NAME,
  type SearchDocument,
} from '@sorrel/domain';

/** One independently rebuilt directory of the catalog. */
export interface CatalogPart {
  /** Content by file name. */
  files: Map<string, string>;
  sources: CatalogSource[];
}

export interface IndexedFood {
  food: Food;
  document: SearchDocument;
}

/** Returns a search index and the shards of rows that its document indexes refer to. */
export function createTableFiles(
  rows: readonly IndexedFood[],
  rowsPerShard: number,
): Map<string, string> {
  const index = buildSearchIndex(rows.map(({ document }) => document));
  const files = new Map([[SEARCH_INDEX_FILE_NAME, JSON.stringify(index)]]);
  for (let start = 0; start < rows.length; start += rowsPerShard) {
    const lines = rows.slice(start, start + rowsPerShard).map(({ food }) => encodeFoodRow(food));
    files.set(getShardFileName(start / rowsPerShard), lines.join('\n'));
  }
  return files;
}
