import type { PushToken } from '@sorrel/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createHash } from 'node:crypto';

import type { ServerContext } from '../context';
import type { PushContent } from './PushSender';

const MAX_DEVICE_COUNT = 10;

type PushTokenDocument = PushToken & { uid: string; registeredAt: number };

/** Keyed by token, so that a phone's token moves to the next account that signs in on it. */
function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('pushTokens').doc(createHash('sha256').update(token).digest('hex'));
}

export function queryPushTokens(firestore: Firestore, uid: string): Query {
  return firestore.collection('pushTokens').where('uid', '==', uid);
}

function queryNewestTokens(firestore: Firestore, uid: string): Query {
  return queryPushTokens(firestore, uid).orderBy('registeredAt', 'desc').limit(MAX_DEVICE_COUNT);
}

export async function registerPushToken(
  { firestore, services }: ServerContext,
  uid: string,
  pushToken: PushToken,
): Promise<void> {
  const document: PushTokenDocument = { ...pushToken, uid, registeredAt: services.clock.now() };
  await getTokenReference(firestore, pushToken.token).set(document);
}

export async function unregisterPushToken(
  firestore: Firestore,
  uid: string,
  { token }: PushToken,
): Promise<void> {
  const reference = getTokenReference(firestore, token);
  if ((await reference.get()).get('uid') === uid) await reference.delete();
}

/** Pushes to each device of `uid`. Delivery is best effort: a failure is logged, never thrown. */
export async function pushToMember(
  { firestore, services }: ServerContext,
  uid: string,
  content: PushContent,
): Promise<void> {
  try {
    const { docs } = await queryNewestTokens(firestore, uid).get();
    // Waits for every device, because an instance can be frozen once it has responded.
    const results = await Promise.allSettled(
      docs.map(async (snapshot) => {
        const { platform, token } = snapshot.data() as PushTokenDocument;
        const result = await services.pushSenders[platform]?.sendPush(token, content);
        if (result === 'unregistered') await snapshot.ref.delete();
      }),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  } catch (error) {
    logger.error('pushToMember failed', error);
  }
}
