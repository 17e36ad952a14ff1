import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import { queryBlockers } from '../blocks/blockList';
import type { ServerContext } from '../context';
import {
  type CaseDocument,
  deleteCasePhotos,
  getCases,
  readTargetRecipe,
  updateReviewStatus,
} from '../moderation/caseDocument';
import { getDecisions } from '../moderation/decisionLog';
import { getSuspensions } from '../moderation/suspensions';
import { deleteMatches, drainQuery } from '../shared/drainQuery';
import { deleteComment } from './comments';
import { getComments, getLikes, getRecipes } from './documents';
import { setLike } from './likes';
import { unpublishRecipes } from './publishRecipe';

function deleteCommentById(firestore: Firestore, commentId: string): Promise<void> {
  return firestore.runTransaction((transaction) =>
    deleteComment(firestore, transaction, commentId),
  );
}

/** The recipe goes last, because it is the only way to find other members' likes and comments. */
async function deleteRecipe(firestore: Firestore, recipeId: string): Promise<void> {
  for (const collection of [getLikes(firestore), getComments(firestore)] as Query[]) {
    await deleteMatches(collection.where('recipeId', '==', recipeId));
  }
  await getRecipes(firestore).doc(recipeId).delete();
}

/** Removes a member from a case, which ends if it is about them or has no other open report. */
function removeFromCase(reference: DocumentReference<CaseDocument>, uid: string): Promise<void> {
  const { firestore } = reference;
  const omitMember = (uids: string[]): string[] => uids.filter((id) => id !== uid);
  return firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (!current) return;
    const recipeSnapshot = await readTargetRecipe(firestore, transaction, current.target);
    const { subjectId, status, reports, reporterIds, dismissal } = current;
    const updatedCase: CaseDocument = {
      ...current,
      reports: reports.filter(({ reporterId }) => reporterId !== uid),
      reporterIds: omitMember(reporterIds),
      dismissal: dismissal && { ...dismissal, reporterIds: omitMember(dismissal.reporterIds) },
    };
    const remainingEntries = status === 'open' ? updatedCase.reports : updatedCase.reporterIds;
    if (subjectId === uid || remainingEntries.length === 0) {
      deleteCasePhotos(firestore, transaction, current);
      transaction.delete(reference);
    } else {
      transaction.set(reference, updatedCase);
    }
    updateReviewStatus(transaction, recipeSnapshot, updatedCase);
  });
}

/**
 * Removes every id and text of a member from the community and moderation collections. Each step
 * is atomic and keeps the counts correct, so a run that is interrupted continues when called again.
 */
export async function deleteCommunityData(context: ServerContext, uid: string): Promise<void> {
  const { firestore } = context;
  await unpublishRecipes(firestore, uid);
  await drainQuery(getRecipes(firestore).where('authorId', '==', uid).select(), ({ id }) =>
    deleteRecipe(firestore, id),
  );
  await drainQuery(getComments(firestore).where('authorId', '==', uid), ({ id }) =>
    deleteCommentById(firestore, id),
  );
  await drainQuery(getLikes(firestore).where('memberId', '==', uid), async (like) => {
    await setLike(context, uid, like.data().recipeId, false);
    // `setLike` changes nothing when the recipe no longer exists.
    await like.ref.delete();
  });
  const cases = getCases(firestore);
  await drainQuery(cases.where('subjectId', '==', uid), ({ ref }) => removeFromCase(ref, uid));
  await drainQuery(cases.where('reporterIds', 'array-contains', uid), ({ ref }) =>
    removeFromCase(ref, uid),
  );
  await drainQuery(queryBlockers(firestore, uid), ({ ref }) =>
    ref.update({ blockedUids: FieldValue.arrayRemove(uid) }),
  );
  await getSuspensions(firestore).doc(uid).delete();
  await drainQuery(getDecisions(firestore).where('subjectId', '==', uid), ({ ref }) =>
    ref.update({ subjectId: FieldValue.delete(), reason: FieldValue.delete() }),
  );
  await drainQuery(getDecisions(firestore).where('moderatorId', '==', uid), ({ ref }) =>
    ref.update({ moderatorId: FieldValue.delete() }),
  );
}
