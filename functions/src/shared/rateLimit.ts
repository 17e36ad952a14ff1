import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from './ApiError';
import { getUserReference } from './userDocument';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimitDocument {
  count: number;
  expiresAt: Timestamp;
}

async function incrementCounter(
  { firestore, services }: ServerContext,
  reference: DocumentReference,
  { name, maxCount, windowMs }: RateLimit,
): Promise<void> {
  const now = services.clock.now();
  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data() as RateLimitDocument | undefined;
    if (!counter || counter.expiresAt.toMillis() <= now) {
      transaction.set(reference, { count: 1, expiresAt: Timestamp.fromMillis(now + windowMs) });
      return;
    }
    if (counter.count >= maxCount) {
      throw new ApiError(
        'TOO_MANY_REQUESTS',
        'rate_limited',
        `rate limit "${name}" allows ${maxCount} requests in ${windowMs} ms`,
      );
    }
    transaction.update(reference, { count: counter.count + 1 });
  });
}

/** Counts one request in a fixed window, and throws `rate_limited` beyond `limit.maxCount`. */
export function enforceMemberRateLimit(
  context: ServerContext,
  uid: string,
  limit: RateLimit,
): Promise<void> {
  const counters = getUserReference(context.firestore, uid).collection('rateLimits');
  return incrementCounter(context, counters.doc(limit.name), limit);
}

/** As `enforceMemberRateLimit`, for a caller without an account. `subjectHash` identifies nobody. */
export function enforceAnonymousRateLimit(
  context: ServerContext,
  subjectHash: string,
  limit: RateLimit,
): Promise<void> {
  const counters = context.firestore.collection('rateLimits');
  return incrementCounter(context, counters.doc(`${limit.name}_${subjectHash}`), limit);
}
