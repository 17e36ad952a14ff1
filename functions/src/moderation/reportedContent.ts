import type { ContentSnapshot, ReportTarget } from '@sorrel/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { readChatMessage } from '../chat/chatMessages';
import { getCoaches } from '../coaches/coachDocument';
import { getComments, getRecipes, type RecipeDocument } from '../community/documents';
import { readPublicName } from '../community/publicName';
import { ApiError } from '../shared/ApiError';

const REPORTED_COMMENT_COUNT = 5;

interface ReportedContent {
  subjectId: string;
  content: ContentSnapshot;
}

export function createRecipeSnapshot({ recipe, photoId }: RecipeDocument): ContentSnapshot {
  const ingredientNames = recipe.ingredients.map(({ name }) => name).join(' · ');
  return { title: recipe.title, paragraphs: [ingredientNames, ...recipe.steps], photoId };
}

async function readLatestComments(firestore: Firestore, uid: string): Promise<string[]> {
  const { docs } = await getComments(firestore)
    .where('authorId', '==', uid)
    .orderBy('createdAt', 'desc')
    .limit(REPORTED_COMMENT_COUNT)
    .get();
  return docs.map((snapshot) => `Commented: “${snapshot.data().text}”`);
}

/** Copies what is public of a person: their name or coach profile, and their latest comments. */
async function createPersonSnapshot(firestore: Firestore, uid: string): Promise<ContentSnapshot> {
  const coach = (await getCoaches(firestore).doc(uid).get()).data();
  const comments = await readLatestComments(firestore, uid);
  if (coach?.status !== 'approved') {
    return { title: await readPublicName(firestore, uid), paragraphs: comments };
  }
  const { name, headline, bio, credentials, photoId } = coach;
  return { title: name, paragraphs: [headline, bio, credentials, ...comments], photoId };
}

async function findReportedContent(
  firestore: Firestore,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportedContent | undefined> {
  switch (target.type) {
    case 'recipe': {
      // A recipe that is already under review can still be on a reporter's screen.
      const recipe = (await getRecipes(firestore).doc(target.id).get()).data();
      if (!recipe?.isPublished || recipe.moderationStatus === 'removed') return undefined;
      return { subjectId: recipe.authorId, content: createRecipeSnapshot(recipe) };
    }
    case 'comment': {
      const comment = (await getComments(firestore).doc(target.id).get()).data();
      return comment && { subjectId: comment.authorId, content: { paragraphs: [comment.text] } };
    }
    case 'message': {
      const message = await readChatMessage(firestore, reporterId, target.threadId, target.id);
      if (message.content.type !== 'text') return undefined;
      return { subjectId: message.senderId, content: { paragraphs: [message.content.text] } };
    }
    case 'person':
      return { subjectId: target.id, content: await createPersonSnapshot(firestore, target.id) };
  }
}

/** The server reads the content itself, so that a reporter cannot attribute text to someone else. */
export async function readReportedContent(
  firestore: Firestore,
  reporterId: string,
  target: ReportTarget,
): Promise<ReportedContent> {
  const reportedContent = await findReportedContent(firestore, reporterId, target);
  if (reportedContent) return reportedContent;
  throw new ApiError('NOT_FOUND', 'not_found', `no reportable ${target.type} has id ${target.id}`);
}
