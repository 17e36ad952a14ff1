import { MAX_BLOCKED_COUNT } from '@sorrel/domain';
import {
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { ApiError } from '../shared/ApiError';
import { getUserReference } from '../shared/userDocument';
import { getBlockedUids, readBlockedUids } from './blockedMembers';

/** Matches the user documents of the accounts that have blocked `uid`, and reads no field. */
export function queryBlockers(firestore: Firestore, uid: string): Query {
  return firestore.collection('users').where('blockedUids', 'array-contains', uid).select();
}

/** Filters at most 30 posts by their `authorId`. A block hides posts in both directions. */
export async function omitBlockedAuthors(
  firestore: Firestore,
  uid: string,
  posts: readonly QueryDocumentSnapshot[],
): Promise<QueryDocumentSnapshot[]> {
  if (posts.length === 0) return [];
  const getAuthorId = (post: QueryDocumentSnapshot): string => post.get('authorId') as string;
  const authorIds = [...new Set(posts.map(getAuthorId))];
  const [blockedUids, blockers] = await Promise.all([
    readBlockedUids(firestore, uid),
    queryBlockers(firestore, uid)
      .where(FieldPath.documentId(), 'in', authorIds)
      .limit(authorIds.length)
      .get(),
  ]);
  const hiddenUids = new Set([...blockedUids, ...blockers.docs.map(({ id }) => id)]);
  return posts.filter((post) => !hiddenUids.has(getAuthorId(post)));
}

export function blockMember(firestore: Firestore, uid: string, blockedUid: string): Promise<void> {
  const reference = getUserReference(firestore, uid);
  return firestore.runTransaction(async (transaction) => {
    const blockedUids = getBlockedUids(await transaction.get(reference));
    if (blockedUids.includes(blockedUid)) return;
    if (blockedUids.length >= MAX_BLOCKED_COUNT) {
      throw new ApiError('CONFLICT', 'too_many_blocks', `caller has ${blockedUids.length} blocks`);
    }
    transaction.set(reference, { blockedUids: [...blockedUids, blockedUid] }, { merge: true });
  });
}

export async function unblockMember(
  firestore: Firestore,
  uid: string,
  blockedUid: string,
): Promise<void> {
  await getUserReference(firestore, uid).set(
    { blockedUids: FieldValue.arrayRemove(blockedUid) },
    { merge: true },
  );
}
