import {
  type CodePurpose,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_DELAY_MS,
} from '@sorrel/domain';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { type DocumentReference, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createHmac, randomInt } from 'node:crypto';

import type { RequestContext, ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import {
  enforceAnonymousRateLimit,
  type RateLimit,
  refundAnonymousRateLimit,
} from '../shared/rateLimit';
import { createCodeMail } from './codeMail';

const MAX_ATTEMPT_COUNT = 5;
const IP_LIMIT: RateLimit = { name: 'codeByIp', maxCount: 60, windowMs: millisecondsInHour };
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'codeByHour', maxCount: 5, windowMs: millisecondsInHour },
  { name: 'codeByDay', maxCount: 12, windowMs: millisecondsInDay },
];

interface CodeDocument {
  codeHash: string;
  attemptCount: number;
  issuedAt: number;
  expiresAt: Timestamp;
}

interface CodeSubject {
  email: string;
  purpose: CodePurpose;
}

/** Keyed, because an unkeyed hash of six digits or of an address can be reversed by enumeration. */
function calculateHash({ services }: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', services.signInCodeKey).update(parts.join('\n')).digest('hex');
}

function getCodeReference(
  context: ServerContext,
  { email, purpose }: CodeSubject,
): DocumentReference {
  return context.firestore.collection('signInCodes').doc(calculateHash(context, purpose, email));
}

async function enforceIssueLimits(context: RequestContext, subject: CodeSubject): Promise<void> {
  const previous = (await getCodeReference(context, subject).get()).data() as
    CodeDocument | undefined;
  if (previous && context.services.clock.now() - previous.issuedAt < SIGN_IN_CODE_RESEND_DELAY_MS) {
    throw new ApiError(
      'TOO_MANY_REQUESTS',
      'code_already_sent',
      `previous code was issued less than ${SIGN_IN_CODE_RESEND_DELAY_MS} ms ago`,
    );
  }
  if (context.clientIp) {
    await enforceAnonymousRateLimit(context, calculateHash(context, context.clientIp), IP_LIMIT);
  }
  for (const limit of ADDRESS_LIMITS) {
    await enforceAnonymousRateLimit(context, calculateHash(context, subject.email), limit);
  }
}

async function sendCode(
  context: ServerContext,
  { email, purpose }: CodeSubject,
  code: string,
): Promise<void> {
  try {
    await context.services.mailer.sendMail(createCodeMail(email, purpose, code));
  } catch (error) {
    // The error's message can quote the recipient, so only its code is logged.
    logger.error('sendMail failed', { code: (error as NodeJS.ErrnoException).code });
    // Retries during an outage must not lock the address out after it.
    for (const limit of ADDRESS_LIMITS) {
      await refundAnonymousRateLimit(context, calculateHash(context, email), limit);
    }
    throw new ApiError(
      'SERVICE_UNAVAILABLE',
      'mail_unavailable',
      'SMTP server did not accept the mail',
    );
  }
}

/** Never reads the account, so neither the response nor its timing reveals whether one exists. */
export async function issueCode(context: RequestContext, subject: CodeSubject): Promise<void> {
  await enforceIssueLimits(context, subject);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  // Stored after it is sent, so that a failed send keeps the previous code and allows no guess.
  await sendCode(context, subject, code);
  const now = context.services.clock.now();
  const reference = getCodeReference(context, subject);
  await reference.set({
    codeHash: calculateHash(context, reference.id, code),
    attemptCount: 0,
    issuedAt: now,
    expiresAt: Timestamp.fromMillis(now + SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute),
  } satisfies CodeDocument);
}

/** Deletes the code when it matches, and throws otherwise. Racing attempts are all counted. */
export async function consumeCode(
  context: ServerContext,
  subject: CodeSubject,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, subject);
  // The refusal is returned, because throwing would roll back the attempt count.
  const refusalReason = await context.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as CodeDocument | undefined;
    if (!stored || stored.expiresAt.toMillis() <= context.services.clock.now())
      return 'code_expired';
    if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'code_attempts_exceeded';
    if (stored.codeHash !== calculateHash(context, reference.id, code)) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return 'code_incorrect';
    }
    transaction.delete(reference);
    return undefined;
  });
  if (refusalReason) {
    throw new ApiError('BAD_REQUEST', refusalReason, `code was rejected with ${refusalReason}`);
  }
}
