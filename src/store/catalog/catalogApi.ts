import type { CatalogSource, RestaurantChain, RestaurantMenu } from '@sorrel/domain';

import { callProcedure, serverApi } from '../server/serverApi';
import { CATALOG_DIRECTORY } from './DownloadFiles';
import { readThroughFile } from './readThroughFile';

const catalogApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    catalogSources: build.query<CatalogSource[], void>(
      callProcedure(
        (api, fileStorage) => () =>
          readThroughFile(
            fileStorage,
            `${CATALOG_DIRECTORY}/sources.json`,
            async () => (await api.catalog.getManifest.query()).sources,
          ),
      ),
    ),
    restaurantChains: build.query<RestaurantChain[], void>(
      callProcedure(
        (api, fileStorage) => () =>
          readThroughFile(fileStorage, `${CATALOG_DIRECTORY}/chains.json`, () =>
            api.catalog.listChains.query(),
          ),
      ),
    ),
    restaurantMenu: build.query<RestaurantMenu, string>(
      callProcedure(
        (api, fileStorage) => (chainId) =>
          readThroughFile(fileStorage, `${CATALOG_DIRECTORY}/menus/${chainId}.json`, () =>
            api.catalog.getMenu.query(chainId),
          ),
      ),
    ),
    barcodeLookup: build.query(callProcedure((api) => api.catalog.lookupBarcode.query)),
    brandedSearch: build.query(callProcedure((api) => api.catalog.search.query)),
  }),
});

export const {
  useBrandedSearchQuery,
  useCatalogSourcesQuery,
  useLazyBarcodeLookupQuery,
  useRestaurantChainsQuery,
  useRestaurantMenuQuery,
} = catalogApi;
