import {
  type AnalyzedItem,
  calculateMacroKcal,
  calculateNutrients,
  type Cuisine,
  type EstimatedItem,
  fillUnknownMacros,
} from '@sorrel/domain';

import type { Catalog } from '../catalog/catalog';
import { encodeJpeg, type JpegLimits } from '../photos/encodeJpeg';
import type { MealPhotoAnalyzer } from './MealPhotoAnalyzer';

const ANALYSIS_JPEG_LIMITS: JpegLimits = { maxSidePixels: 1024, maxBytes: 500_000 };
const MAX_KCAL_RATIO = 1.75;
/** A ratio says little about foods with almost no energy, such as lettuce. */
const NEGLIGIBLE_KCAL_DIFFERENCE = 25;
const INCONSISTENT_ITEM_CONFIDENCE = 0.4;

interface MealEstimateServices {
  analyzer: MealPhotoAnalyzer;
  catalog: Pick<Catalog, 'matchGenericFood'>;
}

function isSimilarEnergy(firstKcal: number, secondKcal: number): boolean {
  const lowerKcal = Math.min(firstKcal, secondKcal);
  const higherKcal = Math.max(firstKcal, secondKcal);
  return higherKcal <= Math.max(lowerKcal * MAX_KCAL_RATIO, lowerKcal + NEGLIGIBLE_KCAL_DIFFERENCE);
}

function flagInconsistentEnergy(item: EstimatedItem): EstimatedItem {
  if (isSimilarEnergy(item.kcal, calculateMacroKcal(item))) return item;
  return { ...item, confidence: Math.min(item.confidence, INCONSISTENT_ITEM_CONFIDENCE) };
}

async function applyCatalogNutrients(
  catalog: MealEstimateServices['catalog'],
  item: EstimatedItem,
): Promise<AnalyzedItem> {
  const catalogFood = await catalog.matchGenericFood(item.name);
  const nutrients =
    catalogFood && calculateNutrients(catalogFood, { unit: 'g', quantity: item.grams });
  // A match by name with a very different energy is another form of the food: dry, not cooked.
  if (!nutrients || !isSimilarEnergy(nutrients.kcal, item.kcal)) {
    return flagInconsistentEnergy(item);
  }
  const { kcal, protein, fat, carbs } = fillUnknownMacros(nutrients);
  return { ...item, kcal, protein, fat, carbs, catalogFood };
}

/** Re-encodes `image` first, so that no metadata reaches the analyzer whatever the client sent. */
export async function estimateMeal(
  { analyzer, catalog }: MealEstimateServices,
  image: Buffer,
  cuisines: readonly Cuisine[],
): Promise<AnalyzedItem[]> {
  const jpeg = await encodeJpeg(image, ANALYSIS_JPEG_LIMITS);
  const items = await analyzer.analyzePhoto({ jpeg, cuisines });
  return Promise.all(items.map((item) => applyCatalogNutrients(catalog, item)));
}
