import {
  calculateEntryNutrients,
  getRecordKey,
  isNewerVersion,
  parseRecordData,
  type RecordEnvelope,
} from '@sorrel/domain';

import { getMonth } from '@/store/records/partitionKeys';

/** An entry stores its food's nutrients for one serving, so the export adds those of the amount. */
function toExportedRecord({ type, id, updatedAt, data }: RecordEnvelope): object {
  const entry = type === 'foodEntry' ? parseRecordData(type, data).data : undefined;
  return { type, id, updatedAt, data, eatenNutrients: entry && calculateEntryNutrients(entry) };
}

/** Keeps the newest version of each record, in batches of one type and month. */
export class RecordArchive {
  private readonly batches = new Map<string, Map<string, RecordEnvelope>>();

  addRecords(records: readonly RecordEnvelope[]): void {
    for (const record of records) {
      const batchKey = `${record.type}:${getMonth(record.date ?? '')}`;
      const batch = this.batches.get(batchKey) ?? new Map<string, RecordEnvelope>();
      this.batches.set(batchKey, batch);
      const key = getRecordKey(record);
      const current = batch.get(key);
      if (!current || isNewerVersion(record, current)) batch.set(key, record);
    }
  }

  listBatchKeys(): string[] {
    return [...this.batches.keys()].sort();
  }

  /** Returns the batch's records that are not deleted, by date. */
  readBatch(batchKey: string): object[] {
    return [...(this.batches.get(batchKey) ?? [])]
      .filter(([, record]) => record.data)
      .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
      .map(([, record]) => toExportedRecord(record));
  }
}
