import type { CatalogDownloadName, CatalogManifest } from '@sorrel/domain';

/** The names and shapes of the files that the catalog build writes and the functions read. */

export const MANIFEST_FILE_NAME = 'manifest.json';
export const CHAINS_FILE_NAME = 'chains.json';
/** The first barcode of each shard of the products, which are sorted by barcode. */
export const SHARD_BARCODES_FILE_NAME = 'shard-barcodes.json';
/** About 40 KB a file, so that a request reads little more than the rows that it returns. */
export const BRANDED_ROWS_PER_SHARD = 256;

export type CatalogPartName = CatalogDownloadName | 'restaurants' | 'products';

export interface StoredManifest extends CatalogManifest {
  directoryNames: Record<CatalogPartName, string>;
}

export function getMenuFileName(chainId: string): string {
  return `menu-${chainId}.json`;
}
