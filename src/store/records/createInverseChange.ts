import {
  copyRecordParts,
  isMergeableRecordType,
  isSameJson,
  listChangedPartNames,
} from '@sorrel/domain';

import type { RecordChange } from './createRecordVersions';

/**
 * Returns the change that undoes `change`, which replaced `previousData`. Of a mergeable record it
 * restores only the parts that `change` edited, so that it keeps what has been merged in since.
 */
export function createInverseChange(
  change: RecordChange,
  previousData: RecordChange['data'],
  currentData: RecordChange['data'],
): RecordChange {
  const { type, data } = change;
  if (!isMergeableRecordType(type) || isSameJson(currentData, data)) {
    return { ...change, data: previousData };
  }
  const partNames = listChangedPartNames(type, previousData, data);
  const restoredData = partNames && copyRecordParts(type, partNames, previousData, currentData);
  return { ...change, data: restoredData ?? previousData };
}
