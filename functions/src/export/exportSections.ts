import type { ExportSection } from '@sorrel/domain';

import { getClasses } from '../classes/classDocument';
import { getAttendees } from '../classes/classRoom';
import { getNoticeCollection, type NoticeDocument } from '../notices/notifyMembers';
import { queryOwnedPhotos } from '../photos/photoStore';
import { queryPushTokens } from '../push/pushTokens';
import { getPurchases } from '../subscriptions/purchaseTransactions';
import { readAssignedMealPlans, readMessages, readSubscriptions } from './coachingSections';
import { COMMUNITY_READERS } from './communitySections';
import { type ExportPageReader, readExportPage } from './exportPage';

/** A photo is at most 400 KB as base64. */
const PHOTO_PAGE_SIZE = 3;

/** Each reader lists its fields, so that no credential and no other account's id is exported. */
export const READER_BY_SECTION: Record<ExportSection, ExportPageReader> = {
  ...COMMUNITY_READERS,
  subscriptions: readSubscriptions,
  messages: readMessages,
  assignedMealPlans: readAssignedMealPlans,

  purchases: ({ firestore }, uid, cursor) =>
    readExportPage(getPurchases(firestore).where('memberId', '==', uid), cursor, ({ id }) => ({
      transactionId: id,
    })),

  hostedClasses: ({ firestore }, uid, cursor) =>
    readExportPage(getClasses(firestore).where('coachId', '==', uid), cursor, (snapshot) => {
      const { rsvpUids, ...hostedClass } = snapshot.data();
      return { ...hostedClass, rsvpCount: rsvpUids.length };
    }),

  classBookings: ({ firestore }, uid, cursor) =>
    readExportPage(
      getClasses(firestore).where('rsvpUids', 'array-contains', uid),
      cursor,
      (snapshot) => {
        const { id, title, coachName, startsAt, status } = snapshot.data();
        return { classId: id, title, coachName, startsAt, status };
      },
    ),

  classVisits: ({ firestore }, uid, cursor) =>
    readExportPage(getAttendees(firestore).where('uid', '==', uid), cursor, (snapshot) => {
      const { classId, lastSeenAt } = snapshot.data();
      return { classId, lastSeenAt };
    }),

  notices: ({ firestore }, uid, cursor) =>
    readExportPage(getNoticeCollection(firestore, uid), cursor, (snapshot) => {
      const { content, createdAt, isRead } = snapshot.data() as NoticeDocument;
      return { title: content.title, body: content.body, createdAt, isRead };
    }),

  devices: ({ firestore }, uid, cursor) =>
    readExportPage(
      queryPushTokens(firestore, uid).select('platform', 'registeredAt'),
      cursor,
      (snapshot) => snapshot.data(),
    ),

  photos: ({ firestore }, uid, cursor) =>
    readExportPage(
      queryOwnedPhotos(firestore, uid).select('full'),
      cursor,
      (snapshot) => ({
        photoId: snapshot.id,
        jpegBase64: (snapshot.get('full') as Buffer).toString('base64'),
      }),
      PHOTO_PAGE_SIZE,
    ),
};
