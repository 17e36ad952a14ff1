import { parseArgs } from 'node:util';

import { assertDeployable } from './build/assertDeployable';
import { buildCatalog, removeStaleParts } from './build/buildCatalog';
import {
  DEPLOYED_CATALOG_DIRECTORY,
  getCatalogOutputDirectory,
  getCatalogSourceDirectory,
} from './directories';

async function runBuild(): Promise<void> {
  const { values: flags } = parseArgs({
    options: { core: { type: 'boolean' }, release: { type: 'boolean' } },
  });
  const outputDirectory = flags.release ? DEPLOYED_CATALOG_DIRECTORY : getCatalogOutputDirectory();
  const manifest = await buildCatalog({
    sourceDirectory: flags.core ? undefined : getCatalogSourceDirectory(),
    outputDirectory,
    onPartBuild: (partName) => console.log(`Building the catalog's ${partName}`),
  });
  // Other checkouts may still read the older parts of a shared output directory.
  if (outputDirectory === DEPLOYED_CATALOG_DIRECTORY) removeStaleParts(outputDirectory, manifest);

  if (flags.release) assertDeployable(manifest.tier, process.env);
  const foodCount = manifest.sources.reduce((sum, source) => sum + source.foodCount, 0);
  const sourceIds = manifest.sources.map(({ id }) => id).join(', ');
  console.log(`Catalog of ${foodCount} foods (${sourceIds}) is up to date in ${outputDirectory}`);
}

runBuild().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
