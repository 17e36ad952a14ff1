import type { Food, FoodEntry, RecordEnvelope } from '@sorrel/domain';

import type { DiaryCsvLabels } from '@/features/settings/export/diaryCsv';
import type { ExportOutput } from '@/features/settings/export/ExportOutput';
import { writeDataExport } from '@/features/settings/export/writeDataExport';
import { account } from '@/locales/en/account';
import { common } from '@/locales/en/common';

import type { TestUser } from './backend';

export type ExportDocument = Record<string, Record<string, unknown>[]>;

export const CSV_LABELS: DiaryCsvLabels = { ...account.csv, slots: common.slots };

export class MemoryOutput implements ExportOutput {
  text = '';
  readonly chunks: Uint8Array[] = [];
  readonly progressValues: number[] = [];

  appendText = async (text: string): Promise<void> => {
    this.text += text;
  };

  appendBytes = async (bytes: Uint8Array): Promise<void> => {
    this.chunks.push(bytes);
  };

  reportProgress = async (fraction: number): Promise<void> => {
    this.progressValues.push(fraction);
  };
}

export async function exportText(
  { api }: TestUser,
  unsyncedRecords: RecordEnvelope[] = [],
): Promise<string> {
  const output = new MemoryOutput();
  const exportApi = {
    startExport: api.account.startExport,
    getExportPage: api.account.getExportPage,
    pullRecords: api.sync.pull,
  };
  await writeDataExport(exportApi, output, unsyncedRecords, Date.now());
  return output.text;
}

export async function exportDocument(
  user: TestUser,
  unsyncedRecords?: RecordEnvelope[],
): Promise<ExportDocument> {
  return JSON.parse(await exportText(user, unsyncedRecords)) as ExportDocument;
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
