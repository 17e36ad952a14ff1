import type { CatalogManifest } from '@sorrel/domain';

/** The flag is an environment variable because `firebase deploy` passes its hooks no arguments. */
export function assertDeployable(
  tier: CatalogManifest['tier'],
  environment: Record<string, string | undefined>,
): void {
  if (tier === 'core' && environment.CATALOG_ALLOW_CORE !== '1') {
    throw new Error(
      'Only the core catalog was built: it has no barcodes and few restaurants. Set ' +
        'CATALOG_SOURCE_DIRECTORY (docs/food-data.md), or CATALOG_ALLOW_CORE=1 to deploy it anyway.',
    );
  }
}
