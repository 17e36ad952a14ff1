import { millisecondsInHour } from 'date-fns/constants';
import type { Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { drainQuery } from '../shared/drainQuery';
import { enforceMemberRateLimit } from '../shared/rateLimit';
import { getComments, getRecipes } from './documents';
import { readPublicName } from './publicName';

export const RENAME_RATE_LIMIT = { name: 'rename', maxCount: 10, windowMs: millisecondsInHour };

/**
 * Each post stores its author's name, so that a page of posts reads no profile. Beyond the rate
 * limit the posts keep their name until a later call, because a refusal would stop the sync.
 */
export async function updateAuthorName(context: ServerContext, uid: string): Promise<void> {
  const { firestore } = context;
  const authorName = await readPublicName(firestore, uid);
  const collections: Query[] = [getRecipes(firestore), getComments(firestore)];
  const stalePosts = collections.map((posts) =>
    posts.where('authorId', '==', uid).where('authorName', '!=', authorName).select(),
  );
  const firstMatches = await Promise.all(stalePosts.map((query) => query.limit(1).get()));
  if (firstMatches.every(({ empty }) => empty)) return;
  try {
    await enforceMemberRateLimit(context, uid, RENAME_RATE_LIMIT);
  } catch (error) {
    if (error instanceof ApiError) return;
    throw error;
  }
  await Promise.all(
    stalePosts.map((query) => drainQuery(query, ({ ref }) => ref.update({ authorName }))),
  );
}
