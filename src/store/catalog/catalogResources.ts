import {
  type FoodSearcher,
  loadGenericFoodSearcher,
  STARTER_RECIPES_FILE_NAME,
  type StarterRecipes,
} from '@sorrel/domain';

import type { AppServices } from '@/services/AppServices';
import { useServices } from '@/services/ServicesContext';

import { CatalogResource } from './CatalogResource';

interface CatalogResources {
  foods: CatalogResource<FoodSearcher>;
  recipes: CatalogResource<StarterRecipes>;
}

/** The catalog is public data, so it belongs to the running app and outlives an account's store. */
const resourcesByServices = new WeakMap<AppServices, CatalogResources>();

function createResources({ api, fileStorage, crashReporter }: AppServices): CatalogResources {
  const sharedOptions = {
    fileStorage,
    crashReporter,
    fetchManifest: api.catalog.getManifest.query,
    fetchFile: api.catalog.getFile.query,
  };
  return {
    foods: new CatalogResource({
      ...sharedOptions,
      downloadName: 'foods',
      parseFiles: loadGenericFoodSearcher,
    }),
    recipes: new CatalogResource({
      ...sharedOptions,
      downloadName: 'recipes',
      parseFiles: async (_fileNames, readFile) =>
        JSON.parse(await readFile(STARTER_RECIPES_FILE_NAME)) as StarterRecipes,
    }),
  };
}

function getResources(services: AppServices): CatalogResources {
  const resources = resourcesByServices.get(services) ?? createResources(services);
  resourcesByServices.set(services, resources);
  return resources;
}

export function useCatalogResources(): CatalogResources {
  return getResources(useServices());
}
