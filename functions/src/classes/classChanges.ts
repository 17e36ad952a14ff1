import { getClassStatus, isClassOpen, type NoticeContent } from '@sorrel/domain';

import type { ServerContext } from '../context';
import { notifyMembers } from '../notices/notifyMembers';
import { type ClassDocument, getClasses, queryOpenClasses, updateClass } from './classDocument';

const JOB_BATCH_SIZE = 200;

/** The text has no time of day, because the server does not know each member's time zone. */
function createNoticeContent({ id, title, status }: ClassDocument): NoticeContent {
  const text =
    status === 'cancelled'
      ? {
          title: `${title} is cancelled`,
          body: 'Sorry about that. There are more classes on the schedule.',
        }
      : {
          title: `${title} has moved`,
          body: 'Your spot is still saved. Open the class to see its new time.',
        };
  return { category: 'class', ...text, target: { screen: 'ClassDetail', params: { classId: id } } };
}

/** The changes that make `sendPendingNotice`, or the scheduled job after a failure, tell the RSVPs. */
export function createPendingNotice({ changeCount }: ClassDocument): Partial<ClassDocument> {
  return { changeCount: changeCount + 1, hasPendingNotice: true };
}

export async function sendPendingNotice(
  context: ServerContext,
  document: ClassDocument,
): Promise<void> {
  if (!document.hasPendingNotice) return;
  await notifyMembers(context, document.rsvpUids, {
    id: `class-${document.id}-${document.changeCount}`,
    sourceUid: document.coachId,
    content: createNoticeContent(document),
  });
  await updateClass(context.firestore, document.id, ({ changeCount }) =>
    changeCount === document.changeCount ? { hasPendingNotice: false } : {},
  );
}

/** Cancels the class unless it is already over or cancelled. */
export async function cancelClass(context: ServerContext, classId: string): Promise<void> {
  const cancelledDocument = await updateClass(context.firestore, classId, (document) =>
    isClassOpen(getClassStatus(document, context.services.clock.now()))
      ? { status: 'cancelled', ...createPendingNotice(document) }
      : {},
  );
  await sendPendingNotice(context, cancelledDocument);
}

/** For a coach who is suspended or deletes their account. */
export async function cancelCoachClasses(context: ServerContext, coachId: string): Promise<void> {
  const openClasses = queryOpenClasses(context.firestore).where('coachId', '==', coachId);
  const { docs } = await openClasses.orderBy('startsAt').limit(JOB_BATCH_SIZE).get();
  for (const { id } of docs) await cancelClass(context, id);
}

export async function sendPendingClassNotices(context: ServerContext): Promise<void> {
  const pendingClasses = getClasses(context.firestore).where('hasPendingNotice', '==', true);
  const { docs } = await pendingClasses.limit(JOB_BATCH_SIZE).get();
  for (const snapshot of docs) await sendPendingNotice(context, snapshot.data());
}

/** Stores `ended` for classes that are over, which takes them out of the schedule's query. */
export async function endOverdueClasses({ firestore, services }: ServerContext): Promise<void> {
  const now = services.clock.now();
  const startedClasses = queryOpenClasses(firestore).where('startsAt', '<', now);
  const { docs } = await startedClasses.orderBy('startsAt').limit(JOB_BATCH_SIZE).get();
  const overdueDocs = docs.filter((snapshot) => getClassStatus(snapshot.data(), now) === 'ended');
  for (const { id } of overdueDocs) {
    await updateClass(firestore, id, (document) => ({ status: getClassStatus(document, now) }));
  }
}

/** Each class holds a copy of its coach's name, so that the schedule reads no coach. */
export async function updateClassCoachName(
  { firestore }: ServerContext,
  coachId: string,
  coachName: string,
): Promise<void> {
  const openClasses = queryOpenClasses(firestore).where('coachId', '==', coachId);
  const { docs } = await openClasses.orderBy('startsAt').limit(JOB_BATCH_SIZE).get();
  const outdatedDocs = docs.filter((snapshot) => snapshot.data().coachName !== coachName);
  await Promise.all(outdatedDocs.map(({ ref }) => ref.update({ coachName })));
}
