import {
  catalogDownloadNameSchema,
  gtin14Schema,
  MAX_SEARCH_QUERY_LENGTH,
  MIN_BRANDED_QUERY_LENGTH,
} from '@sorrel/domain';
import { z } from 'zod';

import { ApiError } from '../shared/ApiError';
import { createRouter, memberProcedure } from '../trpc';

const identifierSchema = z.string().min(1).max(100);
const querySchema = z.string().trim().min(MIN_BRANDED_QUERY_LENGTH).max(MAX_SEARCH_QUERY_LENGTH);

export const catalogRouter = createRouter({
  getManifest: memberProcedure.query(({ ctx }) => ctx.services.catalog.getManifest()),

  getFile: memberProcedure
    .input(
      z.object({
        downloadName: catalogDownloadNameSchema,
        version: identifierSchema,
        fileName: identifierSchema,
      }),
    )
    .query(async ({ ctx, input: { downloadName, version, fileName } }) => {
      const text = await ctx.services.catalog.readDownloadFile(downloadName, version, fileName);
      if (text !== null) return text;
      throw new ApiError(
        'NOT_FOUND',
        'catalog_file_not_found',
        `the current ${downloadName} download has no file "${fileName}" of version "${version}"`,
      );
    }),

  lookupBarcode: memberProcedure
    .input(gtin14Schema)
    .query(({ ctx, input }) => ctx.services.catalog.findProduct(input)),

  listChains: memberProcedure.query(({ ctx }) => ctx.services.catalog.listChains()),

  getMenu: memberProcedure.input(identifierSchema).query(async ({ ctx, input: chainId }) => {
    const menu = await ctx.services.catalog.findMenu(chainId);
    if (menu) return menu;
    throw new ApiError('NOT_FOUND', 'chain_not_found', `no chain has the id "${chainId}"`);
  }),

  search: memberProcedure
    .input(querySchema)
    .query(({ ctx, input }) => ctx.services.catalog.searchBrandedFoods(input)),
});
