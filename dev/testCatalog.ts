import path from 'node:path';

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './runner/paths';

export interface CatalogDirectories {
  /** Absent for the core tier. */
  sourceDirectory?: string;
  outputDirectory: string;
}

/** The core tier and five invented products, whatever other sources the machine has. */
export const TEST_CATALOG: CatalogDirectories = {
  sourceDirectory: path.join(ROOT_DIRECTORY, 'dev/test-catalog'),
  outputDirectory: path.join(CACHE_DIRECTORY, 'test-catalog'),
};
