import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ApiError } from './ApiError';
import { getUserReference } from './userDocument';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** The reason of the refusal; `rate_limited` by default. */
  reason?: string;
}

interface RateLimitDocument {
  count: number;
  expiresAt: Timestamp;
}

async function incrementCounter(
  { firestore, services }: ServerContext,
  reference: DocumentReference,
  { name, maxCount, windowMs, reason = 'rate_limited' }: RateLimit,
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
        reason,
        `rate limit "${name}" allows ${maxCount} requests in ${windowMs} ms`,
      );
    }
    transaction.update(reference, { count: counter.count + 1 });
  });
}

async function decrementCounter(
  { firestore }: ServerContext,
  reference: DocumentReference,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const counter = (await transaction.get(reference)).data() as RateLimitDocument | undefined;
    if (counter?.count) transaction.update(reference, { count: counter.count - 1 });
  });
}

function getAnonymousCounter(
  { firestore }: ServerContext,
  subjectHash: string,
  limit: RateLimit,
): DocumentReference {
  return firestore.collection('rateLimits').doc(`${limit.name}_${subjectHash}`);
}

function getMemberCounter(
  { firestore }: ServerContext,
  uid: string,
  limit: RateLimit,
): DocumentReference {
  return getUserReference(firestore, uid).collection('rateLimits').doc(limit.name);
}

/** Counts one request in a fixed window, and throws `rate_limited` beyond `limit.maxCount`. */
export function enforceMemberRateLimit(
  context: ServerContext,
  uid: string,
  limit: RateLimit,
): Promise<void> {
  return incrementCounter(context, getMemberCounter(context, uid, limit), limit);
}

/** Takes back one request that `enforceMemberRateLimit` counted. */
export function refundMemberRateLimit(
  context: ServerContext,
  uid: string,
  limit: RateLimit,
): Promise<void> {
  return decrementCounter(context, getMemberCounter(context, uid, limit));
}

/** As `enforceMemberRateLimit`, for a caller without an account. `subjectHash` identifies nobody. */
export function enforceAnonymousRateLimit(
  context: ServerContext,
  subjectHash: string,
  limit: RateLimit,
): Promise<void> {
  return incrementCounter(context, getAnonymousCounter(context, subjectHash, limit), limit);
}

/** Takes back one request that `enforceAnonymousRateLimit` counted. */
export function refundAnonymousRateLimit(
  context: ServerContext,
  subjectHash: string,
  limit: RateLimit,
): Promise<void> {
  return decrementCounter(context, getAnonymousCounter(context, subjectHash, limit));
}
