import type { Firestore } from 'firebase-admin/firestore';

import { readBlockedUids } from '../blocks/blockedMembers';
import { queryBlockers } from '../blocks/blockList';
import { getComments } from './documents';

/** Firestore's limit on the values of an `in` filter. */
const MAX_IN_VALUE_COUNT = 30;
/** These bound the reads. Beyond either, the count is too low; the comments stay hidden. */
const MAX_BLOCKER_COUNT = 30;
const MAX_COMMENTS_PER_QUERY = 1000;

/** Counts the comments on `recipeId` that a block in either direction hides from `uid`. */
export async function countHiddenComments(
  firestore: Firestore,
  uid: string,
  recipeId: string,
): Promise<number> {
  const [blockedUids, blockers] = await Promise.all([
    readBlockedUids(firestore, uid),
    queryBlockers(firestore, uid).limit(MAX_BLOCKER_COUNT).get(),
  ]);
  const authorIds = [...new Set([...blockedUids, ...blockers.docs.map(({ id }) => id)])];
  const queries = [];
  for (let index = 0; index < authorIds.length; index += MAX_IN_VALUE_COUNT) {
    queries.push(
      getComments(firestore)
        .where('recipeId', '==', recipeId)
        .where('authorId', 'in', authorIds.slice(index, index + MAX_IN_VALUE_COUNT))
        .limit(MAX_COMMENTS_PER_QUERY),
    );
  }
  const snapshots = await Promise.all(queries.map((query) => query.count().get()));
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}
