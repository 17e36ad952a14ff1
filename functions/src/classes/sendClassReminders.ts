import { canJoinClass, getClassEndsAt, JOIN_LEAD_MINUTES } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import type { ServerContext } from '../context';
import type { PushContent } from '../push/PushSender';
import { pushToMember } from '../push/pushTokens';
import { readPage } from '../shared/paging';
import { type ClassDocument, queryOpenClasses, updateClass } from './classDocument';

const PAGE_SIZE = 50;

function isReminderDue(document: ClassDocument, now: number): boolean {
  return document.remindedStartsAt !== document.startsAt && canJoinClass(document, now);
}

function createReminder(document: ClassDocument, body: string, now: number): PushContent {
  return {
    category: 'class',
    title: `${document.title} is starting`,
    body,
    target: { screen: 'ClassDetail', params: { classId: document.id } },
    timeToLiveMs: getClassEndsAt(document) - now,
  };
}

/** Marks the reminder before it pushes, so that overlapping runs send it at most once. */
async function sendReminder(context: ServerContext, classId: string, now: number): Promise<void> {
  let isDue = false;
  const document = await updateClass(context.firestore, classId, (current) => {
    isDue = isReminderDue(current, now);
    return isDue ? { remindedStartsAt: current.startsAt } : {};
  });
  if (!isDue) return;
  const { coachId, coachName, rsvpUids } = document;
  const memberReminder = createReminder(
    document,
    `${coachName}’s doors are open. Tap to join.`,
    now,
  );
  await Promise.all([
    pushToMember(context, coachId, createReminder(document, 'Doors are open. Tap to host.', now)),
    ...rsvpUids
      .filter((uid) => uid !== coachId)
      .map((uid) => pushToMember(context, uid, memberReminder)),
  ]);
}

/**
 * Reminds the host and everyone who saved a spot when the doors open. The server sends it because
 * a closed app cannot reliably withdraw a local reminder when a class is moved or cancelled.
 */
export async function sendClassReminders(context: ServerContext): Promise<void> {
  const now = context.services.clock.now();
  const openingClasses = queryOpenClasses(context.firestore)
    .where('startsAt', '>', now)
    .where('startsAt', '<=', now + JOIN_LEAD_MINUTES * millisecondsInMinute);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await readPage(openingClasses, {
      sortField: 'startsAt',
      direction: 'asc',
      pageSize: PAGE_SIZE,
      cursor,
    });
    const dueItems = items.filter((item) => isReminderDue(item.data() as ClassDocument, now));
    await Promise.all(dueItems.map(({ id }) => sendReminder(context, id, now)));
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
