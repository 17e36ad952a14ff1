import {
  isDatedRecordType,
  isRecordType,
  listPartNames,
  MAX_RECORD_DATA_LENGTH,
  parseRecordData,
  type RecordEnvelope,
} from '@sorrel/domain';

function hasValidParts({ type, updatedAt, partUpdatedAt = {} }: RecordEnvelope): boolean {
  return Object.entries(partUpdatedAt).every(
    ([name, editedAt]) => listPartNames(type).includes(name) && editedAt <= updatedAt,
  );
}

/** Returns `record` with its parsed data, or `null` when the server must not store it. */
export function validateRecord(record: RecordEnvelope): RecordEnvelope | null {
  const { type, date, deletedAt } = record;
  if (!isRecordType(type) || isDatedRecordType(type) !== (date !== undefined)) return null;
  if (!hasValidParts(record)) return null;
  if (!record.data) return deletedAt === undefined ? null : record;
  if (deletedAt !== undefined || record.isDeletedOnAllDates) return null;
  if (record.data.date !== date) return null;
  if (JSON.stringify(record.data).length > MAX_RECORD_DATA_LENGTH) return null;

  const { data } = parseRecordData(type, record.data);
  // A field outside the schema, such as a role or a like count, is not the member's to write.
  const hasOnlySchemaFields = data && Object.keys(record.data).every((field) => field in data);
  return hasOnlySchemaFields ? { ...record, data } : null;
}
