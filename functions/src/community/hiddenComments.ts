import type { Firestore } from 'firebase-admin/firestore';

import { readBlockedUids } from '../blocks/blockedMembers';
import { queryBlockers } from '../blocks/blockList';
import { getComments } from './documents';

/** Firestore's limit on the combinations of the `in` filters of one query. */
const MAX_DISJUNCTION_COUNT = 30;
/** These bound the reads. Beyond either, a count is too high; the comments stay hidden. */
const MAX_BLOCKER_COUNT = 30;
const MAX_COMMENTS_PER_QUERY = 100;

interface CommentedRecipe {
  id: string;
  commentCount: number;
}

function splitIntoChunks(ids: readonly string[], chunkSize: number): string[][] {
  return Array.from({ length: Math.ceil(ids.length / chunkSize) }, (_, index) =>
    ids.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the `recipeId` of each comment on `recipeIds` that a block hides from `uid`. */
async function listHiddenCommentRecipeIds(
  firestore: Firestore,
  uid: string,
  recipeIds: readonly string[],
): Promise<string[]> {
  if (recipeIds.length === 0) return [];
  const [blockedUids, blockers] = await Promise.all([
    readBlockedUids(firestore, uid),
    queryBlockers(firestore, uid).limit(MAX_BLOCKER_COUNT).get(),
  ]);
  const authorIds = [...new Set([...blockedUids, ...blockers.docs.map(({ id }) => id)])];
  const queries = splitIntoChunks(authorIds, MAX_DISJUNCTION_COUNT).flatMap((authorChunk) =>
    splitIntoChunks(recipeIds, Math.floor(MAX_DISJUNCTION_COUNT / authorChunk.length)).map(
      (recipeChunk) =>
        getComments(firestore)
          .where('recipeId', 'in', recipeChunk)
          .where('authorId', 'in', authorChunk)
          .limit(MAX_COMMENTS_PER_QUERY),
    ),
  );
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs.map((comment) => comment.data().recipeId));
}

/** Lowers the `commentCount` of `recipes` to the comments that `uid` can see. */
export async function subtractHiddenComments<Recipe extends CommentedRecipe>(
  firestore: Firestore,
  uid: string,
  recipes: readonly Recipe[],
): Promise<Recipe[]> {
  const commentedIds = recipes.filter(({ commentCount }) => commentCount > 0).map(({ id }) => id);
  const hiddenRecipeIds = await listHiddenCommentRecipeIds(firestore, uid, commentedIds);
  return recipes.map((recipe) => ({
    ...recipe,
    commentCount: recipe.commentCount - hiddenRecipeIds.filter((id) => id === recipe.id).length,
  }));
}
