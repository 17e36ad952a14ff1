import {
  getRecordKey,
  isNewerVersion,
  MAX_CLOCK_SKEW_MS,
  type PushResponse,
  type PushResult,
  type RecordEnvelope,
  toLocalDate,
} from '@sorrel/domain';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { getUserReference } from '../shared/userDocument';
import { parseActivitySummary, type RecordChange, updateActivitySummary } from './activitySummary';
import { getRecordCollection, toRecordDocument, toRecordEnvelope } from './recordDocuments';
import { validateRecord } from './validateRecord';

/** Applies the merge rule to `records` in order. `currentRecords` is updated as they are accepted. */
export function mergePushedRecords(
  records: readonly RecordEnvelope[],
  currentRecords: Map<string, RecordEnvelope>,
  serverTime: number,
): { results: PushResult[]; changes: RecordChange[] } {
  const changes: RecordChange[] = [];
  const results = records.map((record): PushResult => {
    const key = getRecordKey(record);
    const current = currentRecords.get(key);
    if (current && !isNewerVersion(record, current)) return { status: 'superseded', current };
    const next = validateRecord(record);
    if (!next) return { status: 'rejected' };
    // Lowering the timestamp here would give each retry of the same push a newer version.
    if (next.updatedAt > serverTime + MAX_CLOCK_SKEW_MS) {
      return { status: 'future_timestamp', current };
    }
    currentRecords.set(key, next);
    changes.push({ previous: current, next });
    return { status: 'accepted' };
  });
  return { results, changes };
}

/** Stores the newer of `records` under `users/{uid}`. Repeating a push writes nothing. */
export function pushRecords(
  { firestore, services }: ServerContext,
  uid: string,
  records: readonly RecordEnvelope[],
): Promise<PushResponse> {
  const userReference = getUserReference(firestore, uid);
  const collection = getRecordCollection(firestore, uid);
  const references = [...new Set(records.map(getRecordKey))].map((key) => collection.doc(key));

  return firestore.runTransaction(async (transaction) => {
    const [user, ...snapshots] = await transaction.getAll(userReference, ...references);
    // Covers a push whose token was verified just before the account's deletion began.
    if (user?.get('deletedAt') !== undefined) {
      throw new ApiError('UNAUTHORIZED', 'account_deleted', 'user document has deletedAt');
    }
    const currentRecords = new Map(
      snapshots.filter(({ exists }) => exists).map((item) => [item.id, toRecordEnvelope(item)]),
    );
    const serverTime = services.clock.now();
    const { results, changes } = mergePushedRecords(records, currentRecords, serverTime);

    const previousCursor = (user?.get('recordSequence') as number | undefined) ?? 0;
    const cursor = previousCursor + changes.length;
    changes.forEach(({ next }, index) => {
      const document = toRecordDocument(next, previousCursor + index + 1);
      transaction.set(collection.doc(getRecordKey(next)), document);
    });
    if (changes.length > 0) {
      const summary = parseActivitySummary(user?.data());
      const activity = updateActivitySummary(summary, changes, toLocalDate(serverTime));
      transaction.set(userReference, { recordSequence: cursor, activity }, { merge: true });
    }
    return { results, previousCursor, cursor, serverTime };
  });
}
