import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { readBrandedFoods, readSurveyFoods } from './foodDataCentral';
import { readFoodTable } from './foodTable';
import { readMenuStat } from './menustat';
import type { CatalogSources } from './sourceTypes';
import { SR28_GENERIC_SOURCE, SR28_RESTAURANT_SOURCE } from './sr28Sources';

const creditSchema = z.object({
  name: z.string().min(1),
  release: z.string().min(1),
  license: z.string().min(1),
  attribution: z.string().min(1),
});

const sourceFileSchema = z.discriminatedUnion('format', [
  creditSchema.extend({
    format: z.enum(['food-table', 'fooddata-central']),
    kind: z.enum(['generic', 'barcode']),
  }),
  creditSchema.extend({ format: z.literal('menustat'), kind: z.literal('restaurant') }),
]);

function readSourceFile(directory: string): z.infer<typeof sourceFileSchema> {
  const path = join(directory, 'source.json');
  try {
    return sourceFileSchema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`${path}: ${reason}`, { cause: error });
  }
}

/** A source without usable rows is a wrong or damaged download, and must not pass unnoticed. */
async function requireRows<Row>(directory: string, reading: Promise<Row[]>): Promise<Row[]> {
  const rows = await reading;
  if (rows.length === 0) throw new Error(`${directory} has no row with energy and all macros`);
  return rows;
}

function addSource(sources: CatalogSources, id: string, directory: string): void {
  const { format, ...credit } = readSourceFile(directory);
  const source = { description: { id, ...credit }, directory };
  if (credit.kind === 'restaurant') {
    sources.restaurant.push({
      ...source,
      readRows: () => requireRows(directory, readMenuStat(directory)),
    });
    return;
  }
  const hasBarcodes = credit.kind === 'barcode';
  const readDownload = hasBarcodes ? readBrandedFoods : readSurveyFoods;
  sources[credit.kind].push({
    ...source,
    readRows: () =>
      requireRows(
        directory,
        format === 'food-table' ? readFoodTable(directory, hasBarcodes) : readDownload(directory),
      ),
  });
}

/** Returns the core sources and one source for each subdirectory of `sourceDirectory`. */
export function listSources(sourceDirectory: string | undefined): CatalogSources {
  const sources: CatalogSources = {
    generic: [SR28_GENERIC_SOURCE],
    restaurant: [SR28_RESTAURANT_SOURCE],
    barcode: [],
  };
  if (sourceDirectory === undefined) return sources;
  for (const name of readdirSync(sourceDirectory).sort()) {
    const directory = join(sourceDirectory, name);
    if (!name.startsWith('.') && statSync(directory).isDirectory()) {
      addSource(sources, name, directory);
    }
  }
  return sources;
}
