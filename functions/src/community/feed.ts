import {
  FEED_PAGE_SIZE,
  type FeedFilter,
  type FeedSort,
  MAX_PUBLISHED_RECIPE_COUNT,
  type OwnRecipeSummary,
  type PublishedRecipe,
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
import { countHiddenComments } from './hiddenComments';
import { readLikedRecipeIds } from './likes';

const FIELD_BY_SORT = { newest: 'publishedAt', most_liked: 'likeCount' } satisfies Record<
  FeedSort,
  keyof RecipeDocument
>;

function toPublishedRecipe(
  id: string,
  document: RecipeDocument,
  readerId: string,
  likedIds: ReadonlySet<string>,
): PublishedRecipe {
  const { authorId, authorName, recipe, photoId, nutrients, hasAuthorNutrients } = document;
  const { publishedAt, likeCount, commentCount, moderationStatus, sourceRecipeId } = document;
  return {
    id,
    author: { id: authorId, name: authorName },
    recipe,
    photoId,
    nutrients,
    hasAuthorNutrients,
    publishedAt,
    likeCount,
    commentCount,
    isLiked: likedIds.has(id),
    moderationStatus,
    sourceRecipeId: authorId === readerId ? sourceRecipeId : undefined,
  };
}

function toOwnRecipeSummary(id: string, document: RecipeDocument): OwnRecipeSummary {
  const { title, illustration } = document.recipe;
  const { photoId, likeCount, commentCount, moderationStatus, sourceRecipeId, updatedAt } =
    document;
  return {
    id,
    title,
    illustration,
    photoId,
    likeCount,
    commentCount,
    moderationStatus,
    sourceRecipeId,
    updatedAt,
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
): Promise<Page<PublishedRecipe>> {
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
    items: snapshots.map((snapshot) =>
      toPublishedRecipe(snapshot.id, snapshot.data() as RecipeDocument, uid, likedIds),
    ),
    nextCursor,
  };
}

/** Unlike a list's, its `commentCount` excludes the comments that a block hides from `uid`. */
export async function readPublishedRecipe(
  firestore: Firestore,
  uid: string,
  recipeId: string,
): Promise<PublishedRecipe> {
  const [document, likedIds] = await Promise.all([
    readVisibleRecipe(firestore, uid, recipeId),
    readLikedRecipeIds(firestore, uid, [recipeId]),
  ]);
  const hiddenCount =
    document.commentCount > 0 ? await countHiddenComments(firestore, uid, recipeId) : 0;
  const commentCount = document.commentCount - hiddenCount;
  return toPublishedRecipe(recipeId, { ...document, commentCount }, uid, likedIds);
}

/** Returns the author's published recipes, hidden and removed ones included, the last updated first. */
export async function readOwnRecipes(
  firestore: Firestore,
  uid: string,
): Promise<OwnRecipeSummary[]> {
  const { docs } = await queryPublishedRecipes(firestore, uid)
    .limit(MAX_PUBLISHED_RECIPE_COUNT)
    .get();
  return docs
    .map((snapshot) => toOwnRecipeSummary(snapshot.id, snapshot.data()))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
