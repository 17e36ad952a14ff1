import type { NoticeContent } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import {
  type CollectionReference,
  type Firestore,
  GrpcStatus,
  Timestamp,
} from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { pushToMember } from '../push/pushTokens';
import { getUserReference } from '../shared/userDocument';

const NOTICE_LIFETIME_MS = 90 * millisecondsInDay;

interface Notice {
  /** Derived from the event, without any uid. A member gets one notice for each id. */
  id: string;
  content: NoticeContent;
  /** The other account that `content` names or quotes; the notice is deleted with that account. */
  sourceUid?: string;
}

export interface NoticeDocument extends Omit<Notice, 'id'> {
  createdAt: number;
  isRead: boolean;
  expiresAt: Timestamp;
}

export function getNoticeCollection(firestore: Firestore, uid: string): CollectionReference {
  return getUserReference(firestore, uid).collection('notices');
}

async function notifyMember(
  context: ServerContext,
  uid: string,
  { id, ...notice }: Notice,
): Promise<void> {
  const now = context.services.clock.now();
  const document: NoticeDocument = {
    ...notice,
    createdAt: now,
    isRead: false,
    expiresAt: Timestamp.fromMillis(now + NOTICE_LIFETIME_MS),
  };
  try {
    await getNoticeCollection(context.firestore, uid).doc(id).create(document);
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return;
    throw error;
  }
  await pushToMember(context, uid, notice.content);
}

/** Adds `notice` to each member's in-app list and pushes it. Repeating the call notifies nobody twice. */
export async function notifyMembers(
  context: ServerContext,
  uids: readonly string[],
  notice: Notice,
): Promise<void> {
  await Promise.all(uids.map((uid) => notifyMember(context, uid, notice)));
}
