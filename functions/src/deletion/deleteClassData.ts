import { getClassStatus, isClassOpen, type NoticeContent } from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { type ClassDocument, getClasses } from '../classes/classDocument';
import { getAttendees } from '../classes/classRoom';
import type { ServerContext } from '../context';
import { notifyMembers } from '../notices/notifyMembers';
import { deleteMatches, drainQuery } from '../shared/drainQuery';

/** Names neither the coach nor the class, because the notice outlives the coach's data. */
const CLASS_REMOVED_NOTICE: NoticeContent = {
  category: 'class',
  title: 'A class you saved is cancelled',
  body: 'Its coach has left Sorrel. There are more classes on the schedule.',
};

async function deleteHostedClass(context: ServerContext, document: ClassDocument): Promise<void> {
  const { firestore, services } = context;
  const isOpen = isClassOpen(getClassStatus(document, services.clock.now()));
  if (isOpen || document.hasPendingNotice) {
    const notice = { id: `class-${document.id}-removed`, content: CLASS_REMOVED_NOTICE };
    await notifyMembers(context, document.rsvpUids, notice);
  }
  await deleteMatches(getAttendees(firestore).where('classId', '==', document.id));
  await getClasses(firestore).doc(document.id).delete();
}

export async function deleteClassData(context: ServerContext, uid: string): Promise<void> {
  const classes = getClasses(context.firestore);
  await drainQuery(classes.where('rsvpUids', 'array-contains', uid), ({ ref }) =>
    ref.update({ rsvpUids: FieldValue.arrayRemove(uid) }),
  );
  await deleteMatches(getAttendees(context.firestore).where('uid', '==', uid));
  await drainQuery(classes.where('coachId', '==', uid), (snapshot) =>
    deleteHostedClass(context, snapshot.data()),
  );
}
