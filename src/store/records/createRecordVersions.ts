import {
  getNextUpdatedAt,
  isMergeableRecordType,
  isMovableRecordType,
  listChangedPartNames,
  type RecordIdentity,
} from '@sorrel/domain';

import type { RootState } from '../createStore';
import { selectStoredRecord } from './recordSelectors';
import { getUnknownFields, type StoredRecord } from './storedRecord';

/** The new content of a record; `data` is absent for a deletion. */
export type RecordChange = RecordIdentity & Pick<StoredRecord, 'data'>;

/** Returns the other half of a move: the change of the same record on its other date. */
function findMovePartner(
  change: RecordChange,
  changes: readonly RecordChange[],
): RecordChange | undefined {
  if (!isMovableRecordType(change.type)) return undefined;
  return changes.find(
    ({ type, id, date }) => type === change.type && id === change.id && date !== change.date,
  );
}

function findMaximum(values: readonly (number | undefined)[]): number | undefined {
  const numbers = values.filter((value) => value !== undefined);
  return numbers.length > 0 ? Math.max(...numbers) : undefined;
}

function getLastSyncedUpdatedAt(record: StoredRecord): number | undefined {
  return record.syncState === 'synced' ? record.updatedAt : record.baseUpdatedAt;
}

/** Returns the unsynced part edits after `change`, or `undefined` when it is a whole write. */
function createPartUpdatedAt(
  { type, data }: RecordChange,
  previous: StoredRecord | undefined,
  updatedAt: number,
): StoredRecord['partUpdatedAt'] {
  if (!isMergeableRecordType(type)) return undefined;
  const earlierEdits = !previous || previous.syncState === 'synced' ? {} : previous.partUpdatedAt;
  const partNames = earlierEdits && listChangedPartNames(type, previous?.data, data);
  if (!partNames) return undefined;
  return { ...earlierEdits, ...Object.fromEntries(partNames.map((name) => [name, updatedAt])) };
}

/**
 * Returns the pending version that each of `changes` creates. Both halves of a move get the same
 * timestamps, so that a concurrent edit wins against both or against neither.
 */
export function createRecordVersions(
  state: RootState,
  changes: readonly RecordChange[],
  deviceId: string,
  deviceTime: number,
): StoredRecord[] {
  return changes.map((change) => {
    const { data, ...identity } = change;
    const movePartner = findMovePartner(change, changes);
    const previous = selectStoredRecord(state, identity);
    const replacedRecords = [
      previous,
      movePartner && selectStoredRecord(state, movePartner),
    ].filter((record) => record !== undefined);
    const updatedAt = getNextUpdatedAt(
      deviceTime + state.sync.clockLagMs,
      findMaximum(replacedRecords.map((record) => record.updatedAt)),
    );
    const isDeletedOnAllDates = isMovableRecordType(identity.type) && !movePartner;
    const isOrderedAcrossDates =
      isMovableRecordType(identity.type) &&
      replacedRecords.every(
        (record) => record.syncState === 'synced' || record.isOrderedAcrossDates,
      );
    const content = data
      ? { data: { ...getUnknownFields(replacedRecords.find((record) => record.data)), ...data } }
      : { deletedAt: updatedAt, ...(isDeletedOnAllDates && { isDeletedOnAllDates }) };
    return {
      ...identity,
      ...content,
      updatedAt,
      deviceId,
      syncState: 'pending',
      baseUpdatedAt: findMaximum(replacedRecords.map(getLastSyncedUpdatedAt)),
      partUpdatedAt: createPartUpdatedAt(change, previous, updatedAt),
      ...(isOrderedAcrossDates && { isOrderedAcrossDates }),
    };
  });
}
