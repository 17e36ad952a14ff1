import type { ContentSnapshot, LoggedDecision, ReportCase } from '@sorrel/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getRecipes } from '../community/documents';
import { readPublicName } from '../community/publicName';
import { type CaseDocument, hashContent, isHidingCase } from './caseDocument';
import type { DecisionDocument } from './decisionLog';
import { createRecipeSnapshot } from './reportedContent';

export function toReportCase(id: string, document: CaseDocument): ReportCase {
  return {
    id,
    targetType: document.target.type,
    subject: { id: document.subjectId, name: document.subjectName },
    versions: document.versions.map(({ content }) => content),
    reports: document.reports.map(({ reason, note, reportedAt }) => ({ reason, note, reportedAt })),
    openedAt: document.openedAt,
    isHidden: isHidingCase(document),
  };
}

/** Returns a recipe's content if it changed after the last report: a dismissal would list that. */
export async function readEditedContent(
  firestore: Firestore,
  { target, versions }: CaseDocument,
): Promise<ContentSnapshot | undefined> {
  if (target.type !== 'recipe') return undefined;
  const recipe = (await getRecipes(firestore).doc(target.id).get()).data();
  if (!recipe?.isPublished) return undefined;
  const content = createRecipeSnapshot(recipe);
  return hashContent(content) === versions.at(-1)?.contentHash ? undefined : content;
}

/** The log stores ids only, so that deleting an account leaves no name in it. */
export async function readLoggedDecisions(
  firestore: Firestore,
  snapshots: readonly QueryDocumentSnapshot[],
): Promise<LoggedDecision[]> {
  const namesByUid = new Map<string, Promise<string>>();
  async function readName(uid: string | undefined): Promise<string | undefined> {
    if (uid === undefined) return undefined;
    if (!namesByUid.has(uid)) namesByUid.set(uid, readPublicName(firestore, uid));
    return namesByUid.get(uid);
  }
  return Promise.all(
    snapshots.map(async (snapshot) => {
      const { moderatorId, subjectId, ...decision } = snapshot.data() as DecisionDocument;
      const [moderatorName, subjectName] = await Promise.all(
        [moderatorId, subjectId].map(readName),
      );
      return { ...decision, id: snapshot.id, moderatorName, subjectName };
    }),
  );
}
