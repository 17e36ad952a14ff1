import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Everything private to a member is stored below this document, and is deleted with it. */
export function getUserReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}
