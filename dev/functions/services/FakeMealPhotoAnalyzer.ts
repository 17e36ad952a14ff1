import type { EstimatedItem } from '@sorrel/domain';

import type {
  MealPhoto,
  MealPhotoAnalyzer,
} from '../../../functions/src/photoAnalysis/MealPhotoAnalyzer';

const SAMPLE_ITEMS: EstimatedItem[] = [
  {
    name: 'Ginger beef strips',
    grams: 120,
    kcal: 250,
    protein: 32,
    fat: 12,
    carbs: 3,
    confidence: 0.8,
  },
  { name: 'White rice', grams: 150, kcal: 195, protein: 4, fat: 0.5, carbs: 42, confidence: 0.9 },
  { name: 'Broccoli', grams: 90, kcal: 32, protein: 2, fat: 0.4, carbs: 6, confidence: 0.9 },
  { name: 'Cooking oil', grams: 10, kcal: 88, protein: 0, fat: 10, carbs: 0, confidence: 0.35 },
];

/** Returns the same meal for every photo. */
export class FakeMealPhotoAnalyzer implements MealPhotoAnalyzer {
  readonly recipient = 'the sample analyzer on this computer';
  readonly isSample = true;
  result: EstimatedItem[] | Error = SAMPLE_ITEMS;
  lastPhoto: MealPhoto | undefined;

  async analyzePhoto(photo: MealPhoto): Promise<EstimatedItem[]> {
    this.lastPhoto = photo;
    if (this.result instanceof Error) throw this.result;
    return this.result;
  }
}
