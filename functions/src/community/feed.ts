import {
  FEED_PAGE_SIZE,
  type FeedFilter,
  type FeedSort,
  MAX_PUBLISHED_RECIPE_COUNT,
  type OwnRecipeSummary,
  type PublishedRecipe,
  type RecipeSummary,
} from '@sorrel/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { omitBlockedAuthors } from '../blocks/blockList';
import { type Page, readPage } from '../shared/paging';
import {
  getRecipes,
  queryPublishedRecipes,
  readVisibleRecipe,
  type RecipeDocument,
} from './documents';
import { readLikedRecipeIds } from './likes';

const FIELD_BY_SORT = { newest: 'publishedAt', most_liked: 'likeCount' } satisfies Record<
  FeedSort,
  keyof RecipeDocument
>;

function toRecipeSummary(id: string, document: RecipeDocument): Omit<RecipeSummary, 'isLiked'> {
  const { title, cuisine, illustration, minutes } = document.recipe;
  const { photoId, nutrients, publishedAt, likeCount, commentCount, moderationStatus } = document;
  return {
    id,
    author: { id: document.authorId, name: document.authorName },
    title,
    cuisine,
    illustration,
    minutes,
    photoId,
    nutrients,
    publishedAt,
    likeCount,
    commentCount,
    moderationStatus,
  };
}

/** Every filter is an equality with its own index, and Firestore merges those that a query uses. */
function queryFeed(firestore: Firestore, { cuisine, restrictions = [] }: FeedFilter): Query {
  let query: Query = getRecipes(firestore).where('isListed', '==', true);
  if (cuisine) query = query.where('cuisine', '==', cuisine);
  for (const restriction of new Set(restrictions)) {
    query = query.where(`suitability.${restriction}`, '==', true);
  }
  return query;
}

/** A page is shorter than `FEED_PAGE_SIZE`, or empty, where it would hold blocked authors. */
export async function readFeedPage(
  firestore: Firestore,
  uid: string,
  filter: FeedFilter,
  cursor?: string,
): Promise<Page<RecipeSummary>> {
  const { items, nextCursor } = await readPage(queryFeed(firestore, filter), {
    sortField: FIELD_BY_SORT[filter.sort],
    direction: 'desc',
    pageSize: FEED_PAGE_SIZE,
    cursor,
  });
  const snapshots = await omitBlockedAuthors(firestore, uid, items);
  const likedIds = await readLikedRecipeIds(
    firestore,
    uid,
    snapshots.map(({ id }) => id),
  );
  return {
    items: snapshots.map((snapshot) => ({
      ...toRecipeSummary(snapshot.id, snapshot.data() as RecipeDocument),
      isLiked: likedIds.has(snapshot.id),
    })),
    nextCursor,
  };
}

export async function readPublishedRecipe(
  firestore: Firestore,
  uid: string,
  recipeId: string,
): Promise<PublishedRecipe> {
  const [document, likedIds] = await Promise.all([
    readVisibleRecipe(firestore, uid, recipeId),
    readLikedRecipeIds(firestore, uid, [recipeId]),
  ]);
  return {
    ...toRecipeSummary(recipeId, document),
    isLiked: likedIds.has(recipeId),
    recipe: document.recipe,
    hasAuthorNutrients: document.hasAuthorNutrients,
    sourceRecipeId: document.authorId === uid ? document.sourceRecipeId : undefined,
  };
}

/** Returns the author's published recipes, hidden and removed ones included, newest first. */
export async function readOwnRecipes(
  firestore: Firestore,
  uid: string,
): Promise<OwnRecipeSummary[]> {
  const { docs } = await queryPublishedRecipes(firestore, uid)
    .limit(MAX_PUBLISHED_RECIPE_COUNT)
    .get();
  return docs
    .map((snapshot) => {
      const document = snapshot.data();
      const { sourceRecipeId, updatedAt } = document;
      return { ...toRecipeSummary(snapshot.id, document), sourceRecipeId, updatedAt };
    })
    .sort((first, second) => second.publishedAt - first.publishedAt);
}
