import type { Food, FoodEntry } from '@sorrel/domain';

import type { DiaryCsvLabels } from '@/features/settings/export/diaryCsv';
import type { ExportOutput } from '@/features/settings/export/ExportOutput';
import { account } from '@/locales/en/account';
import { common } from '@/locales/en/common';

export const CSV_LABELS: DiaryCsvLabels = { ...account.csv, slots: common.slots };

export class TextOutput implements ExportOutput {
  text = '';
  readonly progressValues: number[] = [];

  appendText = async (text: string): Promise<void> => {
    this.text += text;
  };

  reportProgress = async (fraction: number): Promise<void> => {
    this.progressValues.push(fraction);
  };
}

/** Returns 120 g of eggs, which is two servings and 184 kcal. */
export function createEggEntry(
  entryOverrides: Partial<FoodEntry> = {},
  foodOverrides: Partial<Food> = {},
): FoodEntry {
  return {
    date: '2026-03-14',
    slot: 'breakfast',
    food: {
      id: 'eggs',
      name: 'Eggs',
      source: 'custom',
      servingG: 60,
      portions: [],
      nutrients: { kcal: 92, protein: 7.5, fat: 6.5, carbs: 0.5 },
      ...foodOverrides,
    },
    amount: { unit: 'g', quantity: 120 },
    loggedAt: 0,
    ...entryOverrides,
  };
}
