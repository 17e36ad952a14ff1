import type { Firestore } from 'firebase-admin/firestore';

import { readBlockedUids } from '../blocks/blockedMembers';
import { queryBlockers } from '../blocks/blockList';
import { splitForInFilter } from '../shared/splitForInFilter';
import { getComments } from './documents';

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
  const queries = splitForInFilter(authorIds).map((queryAuthorIds) =>
    getComments(firestore)
      .where('recipeId', '==', recipeId)
      .where('authorId', 'in', queryAuthorIds)
      .limit(MAX_COMMENTS_PER_QUERY),
  );
  const snapshots = await Promise.all(queries.map((query) => query.count().get()));
  return snapshots.reduce((sum, snapshot) => sum + snapshot.data().count, 0);
}
