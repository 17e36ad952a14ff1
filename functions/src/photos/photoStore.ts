import type { PhotoSize } from '@sorrel/domain';
import { millisecondsInDay } from 'date-fns/constants';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../context';
import { enforceMemberRateLimit, type RateLimit } from '../shared/rateLimit';
import { encodeJpeg, type JpegLimits } from './encodeJpeg';

const UPLOAD_LIMIT: RateLimit = { name: 'photoUpload', maxCount: 40, windowMs: millisecondsInDay };
const LIMITS_BY_SIZE: Record<PhotoSize, JpegLimits> = {
  full: { maxSidePixels: 1280, maxBytes: 300_000 },
  thumbnail: { maxSidePixels: 320, maxBytes: 40_000 },
};

export function getPhotoReference(firestore: Firestore, photoId: string): DocumentReference {
  return firestore.collection('photos').doc(photoId);
}

export function queryOwnedPhotos(firestore: Firestore, ownerId: string): Query {
  return firestore.collection('photos').where('ownerId', '==', ownerId);
}

/** Stores a recipe or coach photo and returns its id, which is unguessable and never reused. */
export async function savePhoto(
  context: ServerContext,
  ownerId: string,
  base64: string,
): Promise<string> {
  await enforceMemberRateLimit(context, ownerId, UPLOAD_LIMIT);
  const full = await encodeJpeg(Buffer.from(base64, 'base64'), LIMITS_BY_SIZE.full);
  const thumbnail = await encodeJpeg(full, LIMITS_BY_SIZE.thumbnail);
  const photoId = randomUUID();
  await getPhotoReference(context.firestore, photoId).create({ ownerId, full, thumbnail });
  return photoId;
}

export async function readPhoto(
  firestore: Firestore,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  const [snapshot] = await firestore.getAll(getPhotoReference(firestore, photoId), {
    fieldMask: [size],
  });
  return snapshot?.get(size) as Buffer | undefined;
}

export async function deletePhoto(firestore: Firestore, photoId: string): Promise<void> {
  await getPhotoReference(firestore, photoId).delete();
}

/** Returns the id of a copy that outlives the original, or `undefined` if that is already gone. */
export async function copyPhoto(
  firestore: Firestore,
  transaction: Transaction,
  photoId: string,
): Promise<string | undefined> {
  const photo = (await transaction.get(getPhotoReference(firestore, photoId))).data();
  if (!photo) return undefined;
  const copyId = randomUUID();
  transaction.create(getPhotoReference(firestore, copyId), photo);
  return copyId;
}
