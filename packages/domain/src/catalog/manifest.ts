import { z } from 'zod';

import type { Food } from '../foods';

/** Raise it when a released app could no longer read the downloaded files. */
export const CATALOG_FORMAT_VERSION = 1;
export const MIN_BRANDED_QUERY_LENGTH = 2;

export const catalogSourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(['generic', 'restaurant', 'barcode']),
  release: z.string(),
  license: z.string(),
  attribution: z.string(),
  foodCount: z.number(),
});
export type CatalogSource = z.infer<typeof catalogSourceSchema>;

export const catalogDownloadNameSchema = z.enum(['foods', 'recipes']);
export type CatalogDownloadName = z.infer<typeof catalogDownloadNameSchema>;

/** Files that the phone stores together. `version` is a hash of their content. */
export const catalogDownloadSchema = z.object({
  formatVersion: z.number(),
  version: z.string(),
  fileNames: z.array(z.string()),
});
export type CatalogDownload = z.infer<typeof catalogDownloadSchema>;

export interface CatalogManifest {
  tier: 'core' | 'extended';
  sources: CatalogSource[];
  downloads: Record<CatalogDownloadName, CatalogDownload>;
}

export interface RestaurantChain {
  id: string;
  name: string;
  menuYear: number;
  itemCount: number;
}

export interface RestaurantMenu {
  chain: RestaurantChain;
  categories: { name: string; foods: Food[] }[];
}

export interface BrandedSearchResults {
  restaurantFoods: Food[];
  packagedFoods: Food[];
}
