import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** The output that deploys with the functions. */
export const DEPLOYED_CATALOG_DIRECTORY = resolve(__dirname, '../catalog-data');
const DEFAULT_SOURCE_DIRECTORY = resolve(__dirname, '../../../shared/data');

/** Returns the directory of the extended tier's sources, or `undefined` when there is none. */
export function getCatalogSourceDirectory(): string | undefined {
  const configuredDirectory = process.env.CATALOG_SOURCE_DIRECTORY;
  if (!configuredDirectory) {
    return existsSync(DEFAULT_SOURCE_DIRECTORY) ? DEFAULT_SOURCE_DIRECTORY : undefined;
  }
  if (!existsSync(configuredDirectory)) {
    throw new Error(`CATALOG_SOURCE_DIRECTORY must exist, received "${configuredDirectory}"`);
  }
  return resolve(configuredDirectory);
}

export function getCatalogOutputDirectory(): string {
  return resolve(process.env.CATALOG_OUTPUT_DIRECTORY || DEPLOYED_CATALOG_DIRECTORY);
}
