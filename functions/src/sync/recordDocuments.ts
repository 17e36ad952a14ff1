import type { RecordEnvelope } from '@sorrel/domain';
import type { CollectionReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { getUserReference } from '../shared/userDocument';

/** A document of `users/{uid}/records`, whose id is the record key. */
export interface RecordDocument extends Omit<RecordEnvelope, 'data'> {
  /** The account's sequence number of the write that stored this version. */
  sequence: number;
  /** JSON text: Firestore rejects nested arrays, and would index every field of a map. */
  dataJson?: string;
}

export function getRecordCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserReference(firestore, uid).collection('records');
}

export function toRecordDocument(
  { data, ...envelope }: RecordEnvelope,
  sequence: number,
): RecordDocument {
  return { ...envelope, sequence, dataJson: data && JSON.stringify(data) };
}

export function getRecordDocument(snapshot: DocumentSnapshot): RecordDocument {
  return snapshot.data() as RecordDocument;
}

export function toRecordEnvelope(snapshot: DocumentSnapshot): RecordEnvelope {
  const { sequence: _sequence, dataJson, ...envelope } = getRecordDocument(snapshot);
  const data =
    dataJson === undefined ? undefined : (JSON.parse(dataJson) as Record<string, unknown>);
  return { ...envelope, data };
}
