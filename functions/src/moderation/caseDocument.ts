import {
  type ContentSnapshot,
  REPORT_HIDE_THRESHOLD,
  type ReportFields,
  type ReportTarget,
} from '@sorrel/domain';
import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import { getRecipes, type RecipeDocument, writeRecipe } from '../community/documents';
import { getPhotoReference } from '../photos/photoStore';
import { hashParts } from '../shared/hashParts';

export interface StoredReport extends ReportFields {
  reporterId: string;
  reportedAt: number;
}

export interface StoredVersion {
  /** Of the original content: `content.photoId` is the id of a copy. */
  contentHash: string;
  content: ContentSnapshot;
}

/** One document for each reported target. A decision empties `reports` and `versions`. */
export interface CaseDocument {
  target: ReportTarget;
  subjectId: string;
  subjectName: string;
  status: 'open' | 'removed' | 'dismissed';
  /** At most one for each account. */
  reports: StoredReport[];
  versions: StoredVersion[];
  /** Every account that has reported the target, also before the last decision. */
  reporterIds: string[];
  /** What the last dismissal accepted. Its reporters cannot report the same content again. */
  dismissal?: { contentHashes: string[]; reporterIds: string[] };
  openedAt: number;
}

export function getCases(firestore: Firestore): CollectionReference<CaseDocument> {
  return firestore.collection('reportCases') as CollectionReference<CaseDocument>;
}

export function getCaseId(target: ReportTarget): string {
  return hashParts(target.type, target.id, target.type === 'message' ? target.threadId : '');
}

export function hashContent({ title = '', paragraphs, photoId = '' }: ContentSnapshot): string {
  return hashParts(title, photoId, ...paragraphs);
}

export function isHidingCase({ target, reports }: CaseDocument): boolean {
  return target.type === 'recipe' && reports.length >= REPORT_HIDE_THRESHOLD;
}

export async function readTargetRecipe(
  firestore: Firestore,
  transaction: Transaction,
  target: ReportTarget,
): Promise<DocumentSnapshot<RecipeDocument> | undefined> {
  if (target.type !== 'recipe') return undefined;
  return transaction.get(getRecipes(firestore).doc(target.id));
}

/** Hides or restores a recipe to match the open reports of `reportCase`. A removal is final. */
export function updateReviewStatus(
  transaction: Transaction,
  recipeSnapshot: DocumentSnapshot<RecipeDocument> | undefined,
  reportCase: CaseDocument,
): void {
  const recipe = recipeSnapshot?.data();
  if (!recipeSnapshot || !recipe || recipe.moderationStatus === 'removed') return;
  const moderationStatus = isHidingCase(reportCase) ? 'under_review' : 'clear';
  if (moderationStatus === recipe.moderationStatus) return;
  writeRecipe(transaction, recipeSnapshot.ref, { ...recipe, moderationStatus });
}

export function deleteCasePhotos(
  firestore: Firestore,
  transaction: Transaction,
  { versions }: CaseDocument,
): void {
  for (const { content } of versions) {
    if (content.photoId) transaction.delete(getPhotoReference(firestore, content.photoId));
  }
}
