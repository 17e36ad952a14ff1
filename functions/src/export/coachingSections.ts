import type { ExportCursor, ExportPage } from '@sorrel/domain';
import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { getMessages } from '../chat/chatMessages';
import { getAssignedPlans, getNoteReference } from '../clients/clientDocuments';
import { getCoaches } from '../coaches/coachDocument';
import { hashParts } from '../shared/hashParts';
import { getSubscriptions, type SubscriptionDocument } from '../subscriptions/subscriptionDocument';
import { type ExportPageReader, readExportPage } from './exportPage';

type Thread = QueryDocumentSnapshot<SubscriptionDocument>;

const SUBSCRIPTION_PAGE_SIZE = 50;
/** A plan can be hundreds of kilobytes. */
const MEAL_PLAN_PAGE_SIZE = 10;

function queryThreads(firestore: Firestore, uid: string): Query<SubscriptionDocument> {
  return getSubscriptions(firestore).where('participantIds', 'array-contains', uid);
}

/** A thread id contains the other participant's uid, so the export refers to it by a hash. */
function getSubscriptionId({ id }: Thread): string {
  return hashParts(id);
}

/** The rating is the member's alone, and the note is the coach's alone. */
async function toSubscriptionItem(uid: string, thread: Thread): Promise<object> {
  const { firestore } = thread.ref;
  const { memberId, coachId, memberName, rating, sharesDiary, ...subscription } = thread.data();
  const { planTitle, priceUsd, weeks, startedAt, expiresAt, autoRenews } = subscription;
  const subscriptionId = getSubscriptionId(thread);
  const item = { subscriptionId, planTitle, priceUsd, weeks, startedAt, expiresAt, autoRenews };
  if (uid === memberId) {
    const coachName = (await getCoaches(firestore).doc(coachId).get()).data()?.name;
    return { ...item, role: 'member', coachName, sharesDiary, rating };
  }
  const note = (await getNoteReference(firestore, coachId, memberId).get()).data();
  return { ...item, role: 'coach', memberName, note };
}

/** Reads a page from one of the caller's threads, and continues with the next thread after it. */
async function readThreadPage(
  firestore: Firestore,
  uid: string,
  cursor: ExportCursor,
  readThread: (thread: Thread, threadCursor: ExportCursor) => Promise<ExportPage>,
): Promise<ExportPage> {
  const threads = queryThreads(firestore, uid).orderBy(FieldPath.documentId()).limit(2);
  const { docs } = await (cursor.threadId ? threads.startAt(cursor.threadId) : threads).get();
  const [thread, nextThread] = docs;
  if (!thread) return { items: [], nextCursor: null };
  const { items, nextCursor } = await readThread(
    thread,
    thread.id === cursor.threadId ? cursor : {},
  );
  if (nextCursor) return { items, nextCursor: { ...nextCursor, threadId: thread.id } };
  return { items, nextCursor: nextThread ? { threadId: nextThread.id } : null };
}

export const readSubscriptions: ExportPageReader = ({ firestore }, uid, cursor) =>
  readExportPage(
    queryThreads(firestore, uid),
    cursor,
    (thread) => toSubscriptionItem(uid, thread),
    SUBSCRIPTION_PAGE_SIZE,
  );

/** A member gets the whole chat. A coach gets only their own side: a client's is health data. */
export const readMessages: ExportPageReader = ({ firestore }, uid, cursor) =>
  readThreadPage(firestore, uid, cursor, (thread, threadCursor) => {
    const messages = getMessages(firestore, thread.id);
    const { memberId } = thread.data();
    const query = uid === memberId ? messages : messages.where('senderId', '==', uid);
    const subscriptionId = getSubscriptionId(thread);
    return readExportPage(query, threadCursor, (snapshot) => {
      const { senderId, at, content } = snapshot.data();
      return { subscriptionId, sender: senderId === memberId ? 'member' : 'coach', at, content };
    });
  });

export const readAssignedMealPlans: ExportPageReader = ({ firestore }, uid, cursor) =>
  readThreadPage(firestore, uid, cursor, (thread, threadCursor) =>
    readExportPage(
      getAssignedPlans(firestore, thread.id),
      threadCursor,
      (snapshot) => {
        const { planJson, assignedAt } = snapshot.data();
        const plan: unknown = JSON.parse(planJson);
        return { subscriptionId: getSubscriptionId(thread), assignedAt, plan };
      },
      MEAL_PLAN_PAGE_SIZE,
    ),
  );
