import { type ClassCue, isClassOpen, type LiveClass } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { type CollectionReference, type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { admitMember } from './classAdmission';
import { type ClassDocument, readClass, toLiveClass } from './classDocument';

/** Admission is checked again, and presence rewritten, at this interval while a member polls. */
const PRESENCE_INTERVAL_MS = 30_000;
const PRESENCE_TIMEOUT_MS = 2 * PRESENCE_INTERVAL_MS;

interface AttendeeDocument {
  classId: string;
  uid: string;
  lastSeenAt: number;
  expiresAt: Timestamp;
}

export interface ClassRoom {
  liveClass: LiveClass;
  cues: ClassCue[];
  /** Present only while the class is live. */
  streamUrl?: string;
}

export function getAttendees(firestore: Firestore): CollectionReference<AttendeeDocument> {
  return firestore.collection('classAttendees') as CollectionReference<AttendeeDocument>;
}

export async function countAttendees(
  { firestore, services }: ServerContext,
  classId: string,
): Promise<number> {
  const presentAttendees = getAttendees(firestore)
    .where('classId', '==', classId)
    .where('lastSeenAt', '>', services.clock.now() - PRESENCE_TIMEOUT_MS);
  return (await presentAttendees.count().get()).data().count;
}

async function recordPresence(
  context: ServerContext,
  document: ClassDocument,
  uid: string,
): Promise<void> {
  const now = context.services.clock.now();
  const reference = getAttendees(context.firestore).doc(`${document.id}_${uid}`);
  const attendee = (await reference.get()).data();
  if (attendee && now - attendee.lastSeenAt < PRESENCE_INTERVAL_MS) return;
  await admitMember(context, document, uid);
  const expiresAt = Timestamp.fromMillis(now + millisecondsInDay);
  await reference.set({ classId: document.id, uid, lastSeenAt: now, expiresAt });
}

/** Admits `uid` if necessary and returns the room. A closed class has no cues and no stream. */
export async function enterRoom(
  context: ServerContext,
  classId: string,
  uid: string,
): Promise<ClassRoom> {
  const document = await readClass(context.firestore, classId);
  const liveClass = toLiveClass(context, document, uid);
  if (!isClassOpen(liveClass.status)) return { liveClass, cues: [] };
  if (uid !== document.coachId) await recordPresence(context, document, uid);
  return {
    liveClass: { ...liveClass, attendeeCount: await countAttendees(context, classId) },
    cues: document.cues,
    streamUrl: liveClass.status === 'live' ? document.streamUrl : undefined,
  };
}
