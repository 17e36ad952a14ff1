import type { Firestore, Query } from 'firebase-admin/firestore';

import { drainQuery } from '../shared/drainQuery';
import { getComments, getRecipes } from './documents';
import { readPublicName } from './publicName';

/** Each post stores its author's name, so that a page of posts reads no profile. */
export async function updateAuthorName(firestore: Firestore, uid: string): Promise<void> {
  const authorName = await readPublicName(firestore, uid);
  const collections: Query[] = [getRecipes(firestore), getComments(firestore)];
  await Promise.all(
    collections.map((posts) =>
      drainQuery(
        posts.where('authorId', '==', uid).where('authorName', '!=', authorName).select(),
        ({ ref }) => ref.update({ authorName }),
      ),
    ),
  );
}
