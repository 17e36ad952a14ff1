import path from 'node:path';

import { getCatalogOutputDirectory } from '../functions/catalog/directories';
import { TEST_PORT_OFFSET } from './ports';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './runner/paths';

export const TEST_CATALOG_DIRECTORY = path.join(CACHE_DIRECTORY, 'test-catalog');

/**
 * Returns the catalog settings of the backend at `portOffset`. The test backend always serves the
 * core tier and five invented products, whatever other sources the machine has.
 */
export function getCatalogEnvironment(portOffset: number): Record<string, string> {
  if (portOffset !== TEST_PORT_OFFSET) {
    return { CATALOG_OUTPUT_DIRECTORY: getCatalogOutputDirectory() };
  }
  return {
    CATALOG_SOURCE_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/test-catalog'),
    CATALOG_OUTPUT_DIRECTORY: TEST_CATALOG_DIRECTORY,
  };
}
