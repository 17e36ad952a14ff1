import type { CaseDecision } from '@sorrel/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import {
  type CaseDocument,
  deleteCasePhotos,
  getCases,
  isHidingCase,
  readTargetRecipe,
  updateReviewStatus,
} from './caseDocument';
import { logModerationDecision } from './decisionLog';
import { notifyOfRemoval, notifyOfRestoration } from './moderationNotices';
import { removeContent } from './removeContent';
import { suspendAccount } from './suspensions';

interface DecisionRequest {
  caseId: string;
  /** The number of versions that the moderator saw. */
  versionCount: number;
  decision: CaseDecision;
}

function assertDecidable(
  reportCase: CaseDocument | undefined,
  moderatorId: string,
  { caseId, versionCount, decision }: DecisionRequest,
): asserts reportCase is CaseDocument {
  if (reportCase?.status !== 'open') {
    throw new ApiError('CONFLICT', 'already_decided', `no open case has id ${caseId}`);
  }
  if (reportCase.subjectId === moderatorId) {
    throw new ApiError('FORBIDDEN', 'own_case', 'case.subjectId must differ from the caller');
  }
  if (reportCase.versions.length !== versionCount) {
    const message = `case has ${reportCase.versions.length} versions, received ${versionCount}`;
    throw new ApiError('CONFLICT', 'case_changed', message);
  }
  if (reportCase.target.type === 'person' && decision.action === 'remove') {
    throw new ApiError(
      'BAD_REQUEST',
      'not_removable',
      'action "remove" does not apply to a person',
    );
  }
}

async function dismissCase(
  context: ServerContext,
  transaction: Transaction,
  moderatorId: string,
  reportCase: CaseDocument,
): Promise<CaseDocument> {
  const { target, subjectId, versions, reporterIds } = reportCase;
  const recipeSnapshot = await readTargetRecipe(context.firestore, transaction, target);
  const closedCase: CaseDocument = {
    ...reportCase,
    status: 'dismissed',
    reports: [],
    versions: [],
    dismissal: { contentHashes: versions.map(({ contentHash }) => contentHash), reporterIds },
  };
  updateReviewStatus(transaction, recipeSnapshot, closedCase);
  const action = `${target.type}_dismissed` as const;
  logModerationDecision(context, { moderatorId, subjectId, action }, transaction);
  return closedCase;
}

async function upholdCase(
  context: ServerContext,
  transaction: Transaction,
  moderatorId: string,
  reportCase: CaseDocument,
  reason: string,
): Promise<CaseDocument> {
  const { target, subjectId } = reportCase;
  if (target.type !== 'person') {
    await removeContent(context.firestore, transaction, target);
    const action = `${target.type}_removed` as const;
    logModerationDecision(context, { moderatorId, subjectId, action, reason }, transaction);
  }
  return { ...reportCase, status: 'removed', reports: [], versions: [] };
}

/** Closes the case, changes its target and logs the decision at once. Returns the case as it was. */
function closeCase(
  context: ServerContext,
  moderatorId: string,
  reference: DocumentReference<CaseDocument>,
  request: DecisionRequest,
): Promise<CaseDocument> {
  const { decision } = request;
  return context.firestore.runTransaction(async (transaction) => {
    const reportCase = (await transaction.get(reference)).data();
    assertDecidable(reportCase, moderatorId, request);
    const closedCase =
      decision.action === 'dismiss'
        ? await dismissCase(context, transaction, moderatorId, reportCase)
        : await upholdCase(context, transaction, moderatorId, reportCase, decision.reason);
    deleteCasePhotos(context.firestore, transaction, reportCase);
    transaction.set(reference, closedCase);
    return reportCase;
  });
}

export async function decideCase(
  context: ServerContext,
  moderatorId: string,
  request: DecisionRequest,
): Promise<void> {
  const { caseId, decision } = request;
  const reference = getCases(context.firestore).doc(caseId);
  // Auth is outside the transaction. Suspending first leaves the case open for a retry on failure.
  if (decision.action === 'suspend') {
    const openCase = (await reference.get()).data();
    assertDecidable(openCase, moderatorId, request);
    await suspendAccount(context, moderatorId, openCase.subjectId, decision.reason);
  }
  const reportCase = await closeCase(context, moderatorId, reference, request);
  if (decision.action === 'dismiss') {
    if (isHidingCase(reportCase)) await notifyOfRestoration(context, reportCase);
  } else if (reportCase.target.type !== 'person') {
    await notifyOfRemoval(context, reportCase, decision.reason);
  }
}
