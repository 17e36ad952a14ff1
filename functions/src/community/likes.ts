import { FieldValue, type Firestore, GrpcStatus } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { getLikes, getRecipes } from './documents';

const NO_CHANGE_CODES: readonly unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND];

/**
 * The like and the count change in one batch, whose precondition fails on a repeat. Nothing is
 * read, so concurrent likes of one recipe take no locks and need no retries.
 */
export async function setLike(
  { firestore, services }: ServerContext,
  memberId: string,
  recipeId: string,
  isLiked: boolean,
): Promise<void> {
  const likeReference = getLikes(firestore).doc(`${recipeId}_${memberId}`);
  const batch = firestore.batch();
  if (isLiked) batch.create(likeReference, { recipeId, memberId, likedAt: services.clock.now() });
  else batch.delete(likeReference, { exists: true });
  batch.update(getRecipes(firestore).doc(recipeId), {
    likeCount: FieldValue.increment(isLiked ? 1 : -1),
  });
  try {
    await batch.commit();
  } catch (error) {
    if (!NO_CHANGE_CODES.includes((error as { code?: GrpcStatus }).code)) throw error;
  }
}

/** Returns those of at most 30 `recipeIds` that the member likes, at one read for each result. */
export async function readLikedRecipeIds(
  firestore: Firestore,
  memberId: string,
  recipeIds: readonly string[],
): Promise<Set<string>> {
  if (recipeIds.length === 0) return new Set();
  const { docs } = await getLikes(firestore)
    .where('memberId', '==', memberId)
    .where('recipeId', 'in', recipeIds)
    .limit(recipeIds.length)
    .get();
  return new Set(docs.map((snapshot) => snapshot.data().recipeId));
}
