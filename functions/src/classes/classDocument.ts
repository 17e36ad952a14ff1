import {
  type ClassCue,
  type ClassInput,
  type ClassStatus,
  type CoachKind,
  getClassStatus,
  isClassOpen,
  type LiveClass,
} from '@sorrel/domain';
import type { CollectionReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';

/** A rush of RSVPs contends for one document, which needs more than the default five attempts. */
const MAX_TRANSACTION_ATTEMPTS = 20;

export interface ClassDocument extends ClassInput {
  id: string;
  coachId: string;
  coachName: string;
  coachKind: CoachKind;
  status: ClassStatus;
  rsvpUids: string[];
  /** The most recent cues, oldest first. */
  cues: ClassCue[];
  /** Counts the moves and the cancellation, and so identifies the notice of each. */
  changeCount: number;
  /** True from a move or cancellation until everyone in `rsvpUids` has been told. */
  hasPendingNotice: boolean;
  /** The `startsAt` that the last reminder was for, so that a moved class gets another. */
  remindedStartsAt?: number;
}

export function getClasses(firestore: Firestore): CollectionReference<ClassDocument> {
  return firestore.collection('classes') as CollectionReference<ClassDocument>;
}

export function queryOpenClasses(firestore: Firestore): Query<ClassDocument> {
  return getClasses(firestore).where('status', 'in', ['scheduled', 'live']);
}

export async function readClass(
  firestore: Firestore,
  classId: string,
  transaction?: Transaction,
): Promise<ClassDocument> {
  const reference = getClasses(firestore).doc(classId);
  const document = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (!document) throw new ApiError('NOT_FOUND', 'class_not_found', `no class has id ${classId}`);
  return document;
}

/** Applies `getChanges` in a transaction and returns the class as saved. */
export function updateClass(
  firestore: Firestore,
  classId: string,
  getChanges: (document: ClassDocument) => Partial<ClassDocument>,
): Promise<ClassDocument> {
  return firestore.runTransaction(
    async (transaction) => {
      const document = await readClass(firestore, classId, transaction);
      const updatedDocument = { ...document, ...getChanges(document) };
      transaction.set(getClasses(firestore).doc(classId), updatedDocument);
      return updatedDocument;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

export function assertClassOpen(document: ClassDocument, now: number): void {
  const status = getClassStatus(document, now);
  if (!isClassOpen(status)) {
    throw new ApiError('CONFLICT', 'class_closed', `class status is "${status}"`);
  }
}

export function assertHost(document: ClassDocument, uid: string): void {
  if (document.coachId !== uid) {
    throw new ApiError('FORBIDDEN', 'not_class_host', 'caller.uid is not the coachId of the class');
  }
}

/** Lists the fields one by one, so that the stream URL and other members' ids stay on the server. */
export function toLiveClass(
  { services }: ServerContext,
  document: ClassDocument,
  viewerUid: string,
): LiveClass {
  return {
    id: document.id,
    coachId: document.coachId,
    coachName: document.coachName,
    coachKind: document.coachKind,
    title: document.title,
    description: document.description,
    startsAt: document.startsAt,
    durationMin: document.durationMin,
    capacity: document.capacity,
    isFree: document.isFree,
    workoutType: document.workoutType,
    status: getClassStatus(document, services.clock.now()),
    rsvpCount: document.rsvpUids.length,
    isGoing: document.rsvpUids.includes(viewerUid),
  };
}
