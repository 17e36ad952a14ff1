import type { PostResult, RecipeComment } from '@sorrel/domain';
import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  GrpcStatus,
  type Transaction,
} from 'firebase-admin/firestore';

import { omitBlockedAuthors } from '../blocks/blockList';
import type { ServerContext } from '../context';
import { getNoticeCollection, notifyMembers } from '../notices/notifyMembers';
import { ApiError } from '../shared/ApiError';
import { type Page, readPage } from '../shared/paging';
import {
  type CommentDocument,
  getComments,
  getRecipes,
  readListedRecipe,
  readVisibleRecipe,
} from './documents';
import { readPublicName } from './publicName';
import { findBlockedWord } from './wordFilter';

const COMMENT_PAGE_SIZE = 20;

interface CommentDraft {
  commentId: string;
  recipeId: string;
  text: string;
}

function toRecipeComment(id: string, document: CommentDocument): RecipeComment {
  const { authorId, authorName, text, createdAt } = document;
  return { id, author: { id: authorId, name: authorName }, text, createdAt };
}

function getCommentNoticeId(commentId: string): string {
  return `comment-${commentId}`;
}

function assertCommentAuthor({ authorId }: CommentDocument, uid: string): void {
  if (authorId === uid) return;
  throw new ApiError('FORBIDDEN', 'not_author', 'comment.authorId must equal the caller');
}

export async function readCommentPage(
  firestore: Firestore,
  uid: string,
  recipeId: string,
  cursor?: string,
): Promise<Page<RecipeComment>> {
  await readVisibleRecipe(firestore, uid, recipeId);
  const { items, nextCursor } = await readPage(
    getComments(firestore).where('recipeId', '==', recipeId),
    { sortField: 'createdAt', direction: 'desc', pageSize: COMMENT_PAGE_SIZE, cursor },
  );
  const snapshots = await omitBlockedAuthors(firestore, uid, items);
  return {
    items: snapshots.map((item) => toRecipeComment(item.id, item.data() as CommentDocument)),
    nextCursor,
  };
}

/** Returns the stored comment, which is the earlier one when the request is a retry. */
async function createComment(
  reference: DocumentReference<CommentDocument>,
  comment: CommentDocument,
): Promise<CommentDocument> {
  const { firestore } = reference;
  try {
    await firestore
      .batch()
      .create(reference, comment)
      .update(getRecipes(firestore).doc(comment.recipeId), {
        commentCount: FieldValue.increment(1),
      })
      .commit();
    return comment;
  } catch (error) {
    const isRetry = (error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS;
    const storedComment = isRetry ? (await reference.get()).data() : undefined;
    if (!storedComment) throw error;
    assertCommentAuthor(storedComment, comment.authorId);
    return storedComment;
  }
}

export async function addComment(
  context: ServerContext,
  authorId: string,
  { commentId, recipeId, text }: CommentDraft,
): Promise<PostResult<RecipeComment>> {
  const { firestore, services } = context;
  const recipe = await readListedRecipe(firestore, authorId, recipeId);
  const blockedWord = findBlockedWord([text]);
  if (blockedWord) return { blockedWord };
  const authorName = await readPublicName(firestore, authorId);
  const comment = await createComment(getComments(firestore).doc(commentId), {
    recipeId,
    authorId,
    authorName,
    text,
    createdAt: services.clock.now(),
  });
  if (recipe.authorId !== authorId && comment.recipeId === recipeId) {
    await notifyMembers(context, [recipe.authorId], {
      id: getCommentNoticeId(commentId),
      sourceUid: authorId,
      content: {
        category: 'community',
        title: `${authorName} commented on your recipe`,
        body: recipe.recipe.title,
        target: { screen: 'CommunityRecipe', params: { recipeId } },
      },
    });
  }
  return { post: toRecipeComment(commentId, comment) };
}

/** Deletes a comment with its count and its notice. With `callerId`, only its author can. */
export async function deleteComment(
  firestore: Firestore,
  transaction: Transaction,
  commentId: string,
  callerId?: string,
): Promise<void> {
  const reference = getComments(firestore).doc(commentId);
  const comment = (await transaction.get(reference)).data();
  if (!comment) return;
  if (callerId !== undefined) assertCommentAuthor(comment, callerId);
  const recipeReference = getRecipes(firestore).doc(comment.recipeId);
  const recipe = (await transaction.get(recipeReference)).data();
  transaction.delete(reference);
  if (!recipe) return;
  transaction.update(recipeReference, { commentCount: FieldValue.increment(-1) });
  transaction.delete(
    getNoticeCollection(firestore, recipe.authorId).doc(getCommentNoticeId(commentId)),
  );
}
