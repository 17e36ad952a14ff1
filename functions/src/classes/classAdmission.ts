import { canJoinClass, CLASS_LIMITS, JOIN_LEAD_MINUTES } from '@sorrel/domain';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { assertNotBlocked } from '../subscriptions/purchaseCheck';
import { hasActivePaidSubscription } from '../subscriptions/subscriptionDocument';
import { assertClassOpen, type ClassDocument, readClass, updateClass } from './classDocument';

async function assertEligible(
  context: ServerContext,
  document: ClassDocument,
  uid: string,
): Promise<void> {
  const now = context.services.clock.now();
  assertClassOpen(document, now);
  await assertNotBlocked(context.firestore, uid, document.coachId);
  if (!document.isFree && !(await hasActivePaidSubscription(context.firestore, uid, now))) {
    throw new ApiError(
      'FORBIDDEN',
      'subscription_required',
      'class.isFree is false and the member has no active paid subscription',
    );
  }
}

function addRsvp(
  { firestore, services }: ServerContext,
  classId: string,
  uid: string,
): Promise<ClassDocument> {
  return updateClass(firestore, classId, (document) => {
    assertClassOpen(document, services.clock.now());
    const { rsvpUids, capacity = CLASS_LIMITS.capacity.max } = document;
    if (rsvpUids.includes(uid)) return {};
    if (rsvpUids.length >= capacity) {
      throw new ApiError('CONFLICT', 'class_full', `class capacity of ${capacity} is reached`);
    }
    return { rsvpUids: [...rsvpUids, uid] };
  });
}

export async function saveRsvp(
  context: ServerContext,
  classId: string,
  uid: string,
): Promise<ClassDocument> {
  await assertEligible(context, await readClass(context.firestore, classId), uid);
  return addRsvp(context, classId, uid);
}

export function removeRsvp(
  { firestore }: ServerContext,
  classId: string,
  uid: string,
): Promise<ClassDocument> {
  return updateClass(firestore, classId, ({ rsvpUids }) => ({
    rsvpUids: rsvpUids.filter((rsvpUid) => rsvpUid !== uid),
  }));
}

export function assertJoinOpen(document: ClassDocument, now: number): void {
  assertClassOpen(document, now);
  if (!canJoinClass(document, now)) {
    throw new ApiError(
      'FORBIDDEN',
      'class_not_open_yet',
      `a class opens ${JOIN_LEAD_MINUTES} minutes before startsAt`,
    );
  }
}

/** Throws unless `uid` may enter the room now. Entering a class with a capacity takes a spot. */
export async function admitMember(
  context: ServerContext,
  document: ClassDocument,
  uid: string,
): Promise<void> {
  assertJoinOpen(document, context.services.clock.now());
  await assertEligible(context, document, uid);
  if (document.capacity !== undefined && !document.rsvpUids.includes(uid)) {
    await addRsvp(context, document.id, uid);
  }
}
