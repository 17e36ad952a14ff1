import { CLASS_LIMITS, type ClassInput, getClassEndsAt } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';

import { assertCoachApproved, type CoachDocument, readCoach } from '../coaches/coachDocument';
import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { createPendingNotice, sendPendingNotice } from './classChanges';
import {
  assertClassOpen,
  assertHost,
  type ClassDocument,
  getClasses,
  queryOpenClasses,
} from './classDocument';

export const MAX_OPEN_CLASS_COUNT = 50;

function assertValidStart(startsAt: number, now: number): void {
  if (startsAt < now || startsAt > now + CLASS_LIMITS.daysAhead.max * millisecondsInDay) {
    throw new ApiError(
      'BAD_REQUEST',
      'class_start_invalid',
      `startsAt must be within the next ${CLASS_LIMITS.daysAhead.max} days, received ${startsAt}`,
    );
  }
}

function assertScheduleHasRoom(otherClasses: readonly ClassDocument[], input: ClassInput): void {
  if (otherClasses.length >= MAX_OPEN_CLASS_COUNT) {
    throw new ApiError(
      'CONFLICT',
      'too_many_classes',
      `a coach has at most ${MAX_OPEN_CLASS_COUNT} upcoming classes`,
    );
  }
  const overlappingClass = otherClasses.find(
    (other) => other.startsAt < getClassEndsAt(input) && input.startsAt < getClassEndsAt(other),
  );
  if (overlappingClass) {
    throw new ApiError('CONFLICT', 'class_overlaps', `class overlaps class ${overlappingClass.id}`);
  }
}

function getEditChanges(
  document: ClassDocument,
  input: ClassInput,
  now: number,
): Partial<ClassDocument> {
  assertClassOpen(document, now);
  const rsvpCount = document.rsvpUids.length;
  if (input.capacity !== undefined && input.capacity < rsvpCount) {
    throw new ApiError(
      'CONFLICT',
      'capacity_below_rsvps',
      `capacity must be at least ${rsvpCount}, received ${input.capacity}`,
    );
  }
  if (document.isFree && !input.isFree && rsvpCount > 0) {
    throw new ApiError(
      'CONFLICT',
      'class_must_stay_free',
      'isFree cannot become false after an RSVP',
    );
  }
  // An absent optional field in `input` removes the stored value.
  const changes = { capacity: undefined, workoutType: undefined, ...input };
  if (input.startsAt === document.startsAt) return changes;

  if (document.status === 'live') {
    throw new ApiError(
      'CONFLICT',
      'class_already_started',
      'startsAt cannot change while status is "live"',
    );
  }
  assertValidStart(input.startsAt, now);
  return { ...changes, ...createPendingNotice(document) };
}

function createClassDocument(
  id: string,
  coach: CoachDocument,
  input: ClassInput,
  now: number,
): ClassDocument {
  assertValidStart(input.startsAt, now);
  return {
    ...input,
    id,
    coachId: coach.userId,
    coachName: coach.name,
    coachKind: coach.kind,
    status: 'scheduled',
    rsvpUids: [],
    cues: [],
    changeCount: 0,
    hasPendingNotice: false,
  };
}

/** Creates or edits a class. The app chooses `classId`, so a repeated request creates one class. */
export async function saveClass(
  context: ServerContext,
  coachId: string,
  classId: string,
  input: ClassInput,
): Promise<void> {
  const { firestore } = context;
  const now = context.services.clock.now();
  const coach = await readCoach(firestore, coachId);
  assertCoachApproved(coach);
  const reference = getClasses(firestore).doc(classId);
  const schedule = queryOpenClasses(firestore)
    .where('coachId', '==', coachId)
    .orderBy('startsAt')
    .limit(MAX_OPEN_CLASS_COUNT);

  const savedDocument = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (current) assertHost(current, coachId);
    const otherClasses = (await transaction.get(schedule)).docs
      .map((snapshot) => snapshot.data())
      .filter(({ id }) => id !== classId);
    assertScheduleHasRoom(otherClasses, input);
    const document = current
      ? { ...current, ...getEditChanges(current, input, now), coachName: coach.name }
      : createClassDocument(classId, coach, input, now);
    transaction.set(reference, document);
    return document;
  });
  await sendPendingNotice(context, savedDocument);
}
