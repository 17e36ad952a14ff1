import { dailyTotalSchema, targetPeriodSchema } from '@sorrel/domain';
import { z } from 'zod';

import type { Month, PartitionKey } from '../records/partitionKeys';
import { storedRecordSchema } from '../records/storedRecord';

export const FORMAT_VERSION = 1;
export const STORAGE_RETRY_DELAY_MS = 2000;

export const MANIFEST_KEY = 'manifest';
export const RECORDS_KEY_PREFIX = 'records/';
const TOTALS_KEY_PREFIX = 'totals/';

export const chunkSchema = z.array(storedRecordSchema).readonly();

export const manifestSchema = z.object({
  deviceId: z.string(),
  cursor: z.int(),
  hasPulledAll: z.boolean(),
  lastSyncedAt: z.number().nullable(),
  clockLagMs: z.number().default(0),
  /** The partitions that have unsynced records, or whose totals may be out of date. */
  openPartitionKeys: z.array(z.string()),
  /** Unsynced records that are being written to several partitions. */
  journal: chunkSchema.default([]),
  isLossPossible: z.boolean().default(false),
  loggedDayMasks: z.record(z.string(), z.int()),
  recentTargetPeriods: z.array(targetPeriodSchema).default([]),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const monthTotalsSchema = z.array(dailyTotalSchema);

export function getChunkKey(partitionKey: PartitionKey, chunkIndex: number): string {
  return `${RECORDS_KEY_PREFIX}${partitionKey}#${chunkIndex}`;
}

export function getPartitionKeyOfChunk(chunkKey: string): PartitionKey {
  return chunkKey.slice(RECORDS_KEY_PREFIX.length, chunkKey.lastIndexOf('#'));
}

export function getMonthTotalsKey(month: Month): string {
  return `${TOTALS_KEY_PREFIX}${month}`;
}

export function getDeviceStateKey(key: string): string {
  return `device/${key}`;
}
