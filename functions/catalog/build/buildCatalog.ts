import { randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';

import { CATALOG_FORMAT_VERSION, type CatalogDownload, type CatalogSource } from '@sorrel/domain';

import {
  type CatalogPartName,
  MANIFEST_FILE_NAME,
  type StoredManifest,
} from '../../src/catalog/layout';
import { listSources } from '../sources/listSources';
import type { Source } from '../sources/sourceTypes';
import { buildFoods } from './buildFoods';
import { buildProducts } from './buildProducts';
import { buildRecipes } from './buildRecipes';
import { buildRestaurants } from './buildRestaurants';
import type { CatalogPart } from './catalogPart';
import { fingerprintProjectDirectory, fingerprintSourceDirectory, hashValues } from './fingerprint';

interface BuildOptions {
  /** Absent for the core tier. */
  sourceDirectory?: string;
  outputDirectory: string;
  onPartBuild?: (partName: CatalogPartName) => void;
}

interface PartSummary {
  directoryName: string;
  download: CatalogDownload;
  sources: CatalogSource[];
}

const SUMMARY_FILE_NAME = 'summary.json';
const PROJECT_DIRECTORY = resolve(__dirname, '../../..');
const CODE_DIRECTORIES = [
  'functions/catalog/build',
  'functions/catalog/sources',
  'functions/src/catalog',
  'packages/domain/src/catalog',
  'packages/domain/src/search',
];
const CONTENT_DIRECTORIES = ['functions/catalog', 'packages/domain/src/recipes'];

function fingerprintInputs(projectDirectories: string[], sources: Source<unknown>[]): string {
  return hashValues([
    ...projectDirectories.map((path) => fingerprintProjectDirectory(join(PROJECT_DIRECTORY, path))),
    ...sources.map(({ description, directory }) =>
      directory ? description.id + fingerprintSourceDirectory(directory) : description.id,
    ),
  ]);
}

/** A directory appears complete or not at all, also when two builds write it at once. */
function writePart(outputDirectory: string, directoryName: string, part: CatalogPart): void {
  const summary: PartSummary = {
    directoryName,
    download: {
      formatVersion: CATALOG_FORMAT_VERSION,
      version: hashValues(part.files.values()),
      fileNames: [...part.files.keys()],
    },
    sources: part.sources,
  };
  const temporaryDirectory = join(outputDirectory, `.${randomUUID()}`);
  mkdirSync(temporaryDirectory, { recursive: true });
  for (const [name, content] of part.files) writeFileSync(join(temporaryDirectory, name), content);
  writeFileSync(join(temporaryDirectory, SUMMARY_FILE_NAME), JSON.stringify(summary));

  const directory = join(outputDirectory, directoryName);
  try {
    renameSync(temporaryDirectory, directory);
  } catch (error) {
    rmSync(temporaryDirectory, { recursive: true });
    if (!existsSync(directory)) throw error;
  }
}

/** Builds each part whose inputs have changed, then points the manifest at the current parts. */
export async function buildCatalog(options: BuildOptions): Promise<StoredManifest> {
  const { sourceDirectory, outputDirectory, onPartBuild } = options;

  async function ensurePart(
    name: CatalogPartName,
    fingerprint: string,
    buildPart: () => CatalogPart | Promise<CatalogPart>,
  ): Promise<PartSummary> {
    const directoryName = `${name}-${fingerprint}`;
    const summaryPath = join(outputDirectory, directoryName, SUMMARY_FILE_NAME);
    if (!existsSync(summaryPath)) {
      onPartBuild?.(name);
      writePart(outputDirectory, directoryName, await buildPart());
    }
    return JSON.parse(readFileSync(summaryPath, 'utf8')) as PartSummary;
  }

  const { generic, restaurant, barcode } = listSources(sourceDirectory);
  const allDirectories = [...CODE_DIRECTORIES, ...CONTENT_DIRECTORIES];
  const foods = await ensurePart('foods', fingerprintInputs(allDirectories, generic), () =>
    buildFoods(generic),
  );
  const recipes = await ensurePart('recipes', fingerprintInputs(allDirectories, []), buildRecipes);
  const restaurants = await ensurePart(
    'restaurants',
    fingerprintInputs(CODE_DIRECTORIES, restaurant),
    () => buildRestaurants(restaurant),
  );
  const products = await ensurePart('products', fingerprintInputs(CODE_DIRECTORIES, barcode), () =>
    buildProducts(barcode),
  );

  const isExtended = [...generic, ...restaurant, ...barcode].some(({ directory }) => directory);
  const manifest: StoredManifest = {
    tier: isExtended ? 'extended' : 'core',
    sources: [...foods.sources, ...restaurants.sources, ...products.sources],
    downloads: { foods: foods.download, recipes: recipes.download },
    directoryNames: {
      foods: foods.directoryName,
      recipes: recipes.directoryName,
      restaurants: restaurants.directoryName,
      products: products.directoryName,
    },
  };
  const temporaryPath = join(outputDirectory, `.${randomUUID()}`);
  writeFileSync(temporaryPath, JSON.stringify(manifest, null, 2));
  renameSync(temporaryPath, join(outputDirectory, MANIFEST_FILE_NAME));
  return manifest;
}

/** Removes everything in `outputDirectory` that `manifest` does not refer to. */
export function removeStaleParts(outputDirectory: string, manifest: StoredManifest): void {
  const currentNames = [MANIFEST_FILE_NAME, ...Object.values(manifest.directoryNames)];
  for (const name of readdirSync(outputDirectory)) {
    if (!currentNames.includes(name)) rmSync(join(outputDirectory, name), { recursive: true });
  }
}
