import {
  copyRecordParts,
  isMergeableRecordType,
  isNewerVersion,
  listChangedPartNames,
  type RecordEnvelope,
} from '@sorrel/domain';

import { validateRecord } from './validateRecord';

/**
 * Returns `current` with the parts that `pushed` edited later, or by identity when there are none.
 * Returns `undefined` when the two cannot be merged, so that the later one wins whole.
 */
export function mergeRecordParts(
  pushed: RecordEnvelope,
  current: RecordEnvelope | undefined,
): RecordEnvelope | undefined {
  const { type } = pushed;
  if (!isMergeableRecordType(type) || !pushed.data || !current?.data) return undefined;
  if (!pushed.partUpdatedAt && !isNewerVersion(pushed, current)) return undefined;

  // A write without `partUpdatedAt` edits every part that differs.
  const partEdits = pushed.partUpdatedAt
    ? Object.entries(pushed.partUpdatedAt)
    : listChangedPartNames(type, current.data, pushed.data)?.map(
        (name) => [name, pushed.updatedAt] as const,
      );
  const laterEdits = partEdits?.filter(
    ([name, updatedAt]) => updatedAt > (current.partUpdatedAt?.[name] ?? 0),
  );
  if (!laterEdits) return undefined;
  if (laterEdits.length === 0) return current;

  const partNames = laterEdits.map(([name]) => name);
  const merged = validateRecord({
    ...pushed,
    data: copyRecordParts(type, partNames, pushed.data, current.data),
    updatedAt: Math.max(pushed.updatedAt, current.updatedAt + 1),
    partUpdatedAt: { ...current.partUpdatedAt, ...Object.fromEntries(laterEdits) },
  });
  return merged ?? undefined;
}
