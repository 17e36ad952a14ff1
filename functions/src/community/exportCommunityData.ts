import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { readBlockedUids } from '../blocks/blockedMembers';
import { getCases } from '../moderation/caseDocument';
import { getDecisions } from '../moderation/decisionLog';
import { getSuspensions } from '../moderation/suspensions';
import { getComments, getLikes, getRecipes } from './documents';
import { readPublicName } from './publicName';

const PAGE_SIZE = 300;

/** Each section is JSON. None holds another account's id or identifies a reporter. */
type CommunityExport = Record<
  | 'publishedRecipes'
  | 'comments'
  | 'likes'
  | 'reports'
  | 'blockedPeople'
  | 'suspensions'
  | 'moderationDecisions',
  object[]
>;

async function readAllPages<Data>(query: Query<Data>): Promise<(Data & { id: string })[]> {
  const snapshots: QueryDocumentSnapshot<Data>[] = [];
  for (let page = query; ;) {
    const { docs } = await page.limit(PAGE_SIZE).get();
    snapshots.push(...docs);
    if (docs.length < PAGE_SIZE) break;
    page = query.startAfter(docs.at(-1));
  }
  return snapshots.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export async function exportCommunityData(
  firestore: Firestore,
  uid: string,
): Promise<CommunityExport> {
  const [recipes, comments, likes, cases, decisions, suspension, blockedUids] = await Promise.all([
    readAllPages(getRecipes(firestore).where('authorId', '==', uid)),
    readAllPages(getComments(firestore).where('authorId', '==', uid)),
    readAllPages(getLikes(firestore).where('memberId', '==', uid)),
    readAllPages(getCases(firestore).where('reporterIds', 'array-contains', uid)),
    readAllPages(getDecisions(firestore).where('subjectId', '==', uid)),
    getSuspensions(firestore).doc(uid).get(),
    readBlockedUids(firestore, uid),
  ]);
  return {
    publishedRecipes: recipes,
    comments,
    likes: likes.map(({ recipeId, likedAt }) => ({ recipeId, likedAt })),
    reports: cases.map(({ target, status, reports }) => ({
      targetType: target.type,
      status,
      ...reports.find(({ reporterId }) => reporterId === uid),
    })),
    blockedPeople: await Promise.all(
      blockedUids.map(async (blockedUid) => ({
        name: await readPublicName(firestore, blockedUid),
      })),
    ),
    suspensions: [suspension.data() ?? []].flat(),
    moderationDecisions: decisions.map(({ action, reason, decidedAt }) => ({
      action,
      reason,
      decidedAt,
    })),
  };
}
