import { getNextUpdatedAt, isMovableRecordType, type RecordIdentity } from '@sorrel/domain';

import type { RootState } from '../createStore';
import { selectStoredRecord } from './recordSelectors';
import { getUnknownFields, type StoredRecord, toRecordBase } from './storedRecord';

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
    const content = data
      ? { data: { ...getUnknownFields(replacedRecords.find((record) => record.data)), ...data } }
      : { deletedAt: updatedAt, ...(isDeletedOnAllDates && { isDeletedOnAllDates }) };
    return {
      ...identity,
      ...content,
      updatedAt,
      deviceId,
      syncState: 'pending',
      baseUpdatedAt: findMaximum(
        replacedRecords.map((record) => toRecordBase(record).baseUpdatedAt),
      ),
      baseData: previous && toRecordBase(previous).baseData,
    };
  });
}
