import type { ExportSection } from '@sorrel/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readBlockedUids } from '../blocks/blockedMembers';
import { getComments, getLikes, getRecipes } from '../community/documents';
import { readPublicName } from '../community/publicName';
import { getCases } from '../moderation/caseDocument';
import { getDecisions } from '../moderation/decisionLog';
import { type ExportPageReader, readExportPage } from './exportPage';

/** A recipe, and a case with its copy of one, can be tens of kilobytes. */
const RECIPE_PAGE_SIZE = 25;

function toItemWithId(snapshot: QueryDocumentSnapshot<object>): object {
  return { ...snapshot.data(), id: snapshot.id };
}

/** No item holds another account's id or identifies a reporter. */
export const COMMUNITY_READERS = {
  publishedRecipes: ({ firestore }, uid, cursor) =>
    readExportPage(
      getRecipes(firestore).where('authorId', '==', uid),
      cursor,
      toItemWithId,
      RECIPE_PAGE_SIZE,
    ),

  comments: ({ firestore }, uid, cursor) =>
    readExportPage(getComments(firestore).where('authorId', '==', uid), cursor, toItemWithId),

  likes: ({ firestore }, uid, cursor) =>
    readExportPage(getLikes(firestore).where('memberId', '==', uid), cursor, (snapshot) => {
      const { recipeId, likedAt } = snapshot.data();
      return { recipeId, likedAt };
    }),

  reports: ({ firestore }, uid, cursor) =>
    readExportPage(
      getCases(firestore).where('reporterIds', 'array-contains', uid),
      cursor,
      (snapshot) => {
        const { target, status, reports } = snapshot.data();
        const report = reports.find(({ reporterId }) => reporterId === uid);
        return { targetType: target.type, status, ...report };
      },
      RECIPE_PAGE_SIZE,
    ),

  moderationDecisions: ({ firestore }, uid, cursor) =>
    readExportPage(getDecisions(firestore).where('subjectId', '==', uid), cursor, (snapshot) => {
      const { action, reason, decidedAt } = snapshot.data();
      return { action, reason, decidedAt };
    }),
} satisfies Partial<Record<ExportSection, ExportPageReader>>;

/** Not paged, because `MAX_BLOCKED_COUNT` bounds the list. */
export async function readBlockedPeople(firestore: Firestore, uid: string): Promise<object[]> {
  const blockedUids = await readBlockedUids(firestore, uid);
  return Promise.all(
    blockedUids.map(async (blockedUid) => ({ name: await readPublicName(firestore, blockedUid) })),
  );
}
