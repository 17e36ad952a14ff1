import {
  getRecordKey,
  limitBatchLength,
  type LocalDate,
  parseRecordData,
  PROFILE_RECORD_ID,
  type ProfileFields,
  PULL_PAGE_SIZE,
  type RecordData,
  type RecordEnvelope,
  type RecordPage,
  type RecordType,
} from '@sorrel/domain';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';

import { getRecordCollection, getRecordDocument, toRecordEnvelope } from './recordDocuments';

const DEFAULT_RECORD_LIMIT = 1000;

interface RecordQueryOptions {
  startDate?: LocalDate;
  /** Inclusive. */
  endDate?: LocalDate;
  /** Limit of documents read, tombstones included. */
  limit?: number;
}

interface ServerRecord<Type extends RecordType> {
  type: Type;
  id: string;
  data: RecordData<Type>;
  updatedAt: number;
}

/** Returns the next records after `cursor` in the order of their writes, tombstones included. */
async function listRecordPage(
  firestore: Firestore,
  uid: string,
  cursor: number,
): Promise<RecordPage> {
  const { docs } = await getRecordCollection(firestore, uid)
    .where('sequence', '>', cursor)
    .orderBy('sequence')
    .limit(PULL_PAGE_SIZE)
    .get();
  const page = limitBatchLength(docs, (item) => getRecordDocument(item).dataJson?.length ?? 0);
  const lastSnapshot = page.at(-1);
  return {
    records: page.map(toRecordEnvelope),
    cursor: lastSnapshot ? getRecordDocument(lastSnapshot).sequence : cursor,
    hasMore: docs.length === PULL_PAGE_SIZE || page.length < docs.length,
  };
}

/** Document ids begin with `type:date:`, so a range of ids needs no composite index. */
async function readEnvelopes(
  firestore: Firestore,
  uid: string,
  type: RecordType,
  { startDate = '', endDate = '', limit = DEFAULT_RECORD_LIMIT }: RecordQueryOptions = {},
): Promise<RecordEnvelope[]> {
  const { docs } = await getRecordCollection(firestore, uid)
    .orderBy(FieldPath.documentId())
    .startAt(`${type}:${startDate}`)
    .endBefore(`${type}:${endDate}~`)
    .limit(limit)
    .get();
  return docs.map(toRecordEnvelope);
}

/** As `listRecordPage`. A long history begins with what a new device needs in order to open. */
export async function pullRecords(
  firestore: Firestore,
  uid: string,
  cursor: number,
): Promise<RecordPage> {
  const page = await listRecordPage(firestore, uid, cursor);
  if (cursor > 0 || !page.hasMore) return page;
  const startUpRecords = await Promise.all([
    readEnvelopes(firestore, uid, 'profile', { limit: 1 }),
    readEnvelopes(firestore, uid, 'targetPeriod'),
  ]);
  return { ...page, records: [...page.records, ...startUpRecords.flat()] };
}

/** Returns a member's records in ascending order of date. The caller checks the right to see them. */
export async function readMemberRecords<Type extends RecordType>(
  firestore: Firestore,
  uid: string,
  type: Type,
  options?: RecordQueryOptions,
): Promise<ServerRecord<Type>[]> {
  const envelopes = await readEnvelopes(firestore, uid, type, options);
  return envelopes.flatMap(({ id, updatedAt, data: storedData }) => {
    const { data } = parseRecordData(type, storedData);
    return data ? [{ type, id, data, updatedAt }] : [];
  });
}

export async function readMemberProfile(
  firestore: Firestore,
  uid: string,
): Promise<ProfileFields | undefined> {
  const key = getRecordKey({ type: 'profile', id: PROFILE_RECORD_ID });
  const snapshot = await getRecordCollection(firestore, uid).doc(key).get();
  if (!snapshot.exists) return undefined;
  return parseRecordData('profile', toRecordEnvelope(snapshot).data).data;
}
