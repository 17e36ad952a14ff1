import {
  getRecordKey,
  isMovableRecordType,
  type PushedRecord,
  type PushResponse,
  toLocalDate,
} from '@sorrel/domain';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { splitForInFilter } from '../shared/splitForInFilter';
import { getUserReference } from '../shared/userDocument';
import { parseActivitySummary, updateActivitySummary } from './activitySummary';
import { getStoredLength, mergePushedRecords } from './mergePushedRecords';
import { getRecordCollection, toRecordDocument, toRecordEnvelope } from './recordDocuments';

/** Limit of the summed JSON length of an account's records: more than sixty years of logs. */
export const MAX_ACCOUNT_RECORDS_LENGTH = 200_000_000;
const MAX_DOCUMENTS_PER_QUERY = 1000;

/** Returns the queries for the versions that the movable ones of `records` have on any date. */
function createMovableRecordQueries(
  collection: CollectionReference,
  records: readonly PushedRecord[],
): Query[] {
  const movableRecords = records.filter(({ type }) => isMovableRecordType(type));
  const ids = [...new Set(movableRecords.map(({ id }) => id))];
  return splitForInFilter(ids).map((queryIds) =>
    collection.where('id', 'in', queryIds).limit(MAX_DOCUMENTS_PER_QUERY),
  );
}

/** Stores the newer of `records` under `users/{uid}`. Repeating a push writes nothing. */
export function pushRecords(
  { firestore, services }: ServerContext,
  uid: string,
  records: readonly PushedRecord[],
): Promise<PushResponse> {
  const userReference = getUserReference(firestore, uid);
  const collection = getRecordCollection(firestore, uid);
  const references = [...new Set(records.map(getRecordKey))].map((key) => collection.doc(key));
  const queries = createMovableRecordQueries(collection, records);

  return firestore.runTransaction(async (transaction) => {
    const [user, ...snapshots] = await transaction.getAll(userReference, ...references);
    // Covers a push whose token was verified just before the account's deletion began.
    if (user?.get('deletedAt') !== undefined) {
      throw new ApiError('UNAUTHORIZED', 'account_deleted', 'user document has deletedAt');
    }
    // These need no locks of their own: every write of a record also writes the user document.
    const queryResults = await Promise.all(queries.map((query) => query.get()));
    const storedRecords = new Map(
      [...snapshots, ...queryResults.flatMap(({ docs }) => docs)]
        .filter(({ exists }) => exists)
        .map((snapshot) => [snapshot.id, toRecordEnvelope(snapshot)]),
    );
    const serverTime = services.clock.now();
    const previousLength = (user?.get('recordsLength') as number | undefined) ?? 0;
    const { results, changes, hasUnreportedChange } = mergePushedRecords(records, storedRecords, {
      serverTime,
      isQuotaExceeded: previousLength >= MAX_ACCOUNT_RECORDS_LENGTH,
    });

    const previousSequence = (user?.get('recordSequence') as number | undefined) ?? 0;
    const cursor = previousSequence + changes.length;
    changes.forEach(({ next }, index) => {
      const document = toRecordDocument(next, previousSequence + index + 1);
      transaction.set(collection.doc(getRecordKey(next)), document);
    });
    if (changes.length > 0) {
      const summary = parseActivitySummary(user?.data());
      const activity = updateActivitySummary(summary, changes, toLocalDate(serverTime));
      const recordsLength = changes.reduce(
        (length, { previous, next }) => length + getStoredLength(next) - getStoredLength(previous),
        previousLength,
      );
      const fields = { recordSequence: cursor, recordsLength, activity };
      transaction.set(userReference, fields, { merge: true });
    }
    const previousCursor = hasUnreportedChange ? cursor : previousSequence;
    return { results, previousCursor, cursor, serverTime };
  });
}
