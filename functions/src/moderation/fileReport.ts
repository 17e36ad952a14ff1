import type { ReportFields, ReportTarget } from '@sorrel/domain';

import { assertOtherAccount } from '../account/otherAccount';
import { readPublicName } from '../community/publicName';
import type { ServerContext } from '../context';
import { copyPhoto } from '../photos/photoStore';
import {
  type CaseDocument,
  getCaseId,
  getCases,
  hashContent,
  isHidingCase,
  readTargetRecipe,
  updateReviewStatus,
} from './caseDocument';
import { notifyOfReview } from './moderationNotices';
import { readReportedContent } from './reportedContent';

/** These keep a case below Firestore's document limit. A case at either one is already queued. */
const MAX_REPORT_COUNT = 100;
const MAX_VERSION_COUNT = 8;
const MAX_REPORTER_COUNT = 2000;

function acceptsReport(
  { target, reports, reporterIds, dismissal }: CaseDocument,
  reporterId: string,
  contentHash: string,
): boolean {
  if (reports.length >= MAX_REPORT_COUNT) return false;
  if (reports.length > 0 && reporterIds.length >= MAX_REPORTER_COUNT) return false;
  if (reports.some((report) => report.reporterId === reporterId)) return false;
  // A person's conduct can change while their profile stays the same.
  const isDismissed =
    target.type !== 'person' &&
    dismissal?.reporterIds.includes(reporterId) &&
    dismissal.contentHashes.includes(contentHash);
  return !isDismissed;
}

/** Adds a report to the target's case. A repeated report succeeds and changes nothing. */
export async function fileReport(
  context: ServerContext,
  reporterId: string,
  target: ReportTarget,
  { reason, note }: ReportFields,
): Promise<void> {
  const { firestore, auth, services } = context;
  const { subjectId, content } = await readReportedContent(firestore, reporterId, target);
  await assertOtherAccount(auth, reporterId, subjectId);
  const subjectName = await readPublicName(firestore, subjectId);
  const contentHash = hashContent(content);
  const reference = getCases(firestore).doc(getCaseId(target));
  const now = services.clock.now();
  const emptyCase = { target, subjectId, subjectName, reports: [], versions: [], reporterIds: [] };

  const savedCase = await firestore.runTransaction(async (transaction) => {
    const storedCase = (await transaction.get(reference)).data();
    const current: CaseDocument = storedCase ?? { ...emptyCase, status: 'open', openedAt: now };
    if (!acceptsReport(current, reporterId, contentHash)) return undefined;
    const recipeSnapshot = await readTargetRecipe(firestore, transaction, target);

    const versions = [...current.versions];
    const isNewVersion = !versions.some((version) => version.contentHash === contentHash);
    if (isNewVersion && versions.length < MAX_VERSION_COUNT) {
      const photoId = content.photoId && (await copyPhoto(firestore, transaction, content.photoId));
      versions.push({ contentHash, content: { ...content, photoId } });
    }
    const updatedCase: CaseDocument = {
      ...current,
      subjectName,
      status: 'open',
      reports: [...current.reports, { reporterId, reason, note, reportedAt: now }],
      versions,
      reporterIds: [...new Set([...current.reporterIds, reporterId])],
      openedAt: current.status === 'open' ? current.openedAt : now,
    };
    transaction.set(reference, updatedCase);
    updateReviewStatus(transaction, recipeSnapshot, updatedCase);
    return updatedCase;
  });
  if (savedCase && isHidingCase(savedCase)) await notifyOfReview(context, savedCase);
}
