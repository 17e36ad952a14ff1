import { millisecondsInMinute } from 'date-fns/constants';
import { randomBytes } from 'node:crypto';

import type { DailySteps, StepRange } from '@sorrel/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';

import type { ServerContext } from '../context';
import { ApiError } from '../shared/ApiError';
import { getUserReference } from '../shared/userDocument';
import { type FitbitClient, FitbitFailure } from './FitbitClient';

interface AuthorizationDocument {
  state: string;
  codeVerifier: string;
  createdAt: number;
}

interface ConnectionDocument {
  refreshToken: string;
}

const AUTHORIZATION_LIFETIME_MS = 15 * millisecondsInMinute;

/** Documents in `credentials` never leave the server, not even in a data export. */
function getCredentialReference(
  { firestore }: ServerContext,
  uid: string,
  name: 'fitbit' | 'fitbitAuthorization',
): DocumentReference {
  return getUserReference(firestore, uid).collection('credentials').doc(name);
}

function requireFitbitClient({ services }: ServerContext): FitbitClient {
  if (services.fitbit) return services.fitbit;
  throw new ApiError('PRECONDITION_FAILED', 'fitbit_not_configured', 'services.fitbit is not set');
}

async function readRefreshToken(context: ServerContext, uid: string): Promise<string | undefined> {
  const snapshot = await getCredentialReference(context, uid, 'fitbit').get();
  return (snapshot.data() as ConnectionDocument | undefined)?.refreshToken;
}

/** Returns the reason of a final refusal, and throws for anything that a retry may fix. */
function getRefusalReason(error: unknown): 'access_denied' | 'account_not_linked' {
  if (!(error instanceof FitbitFailure)) throw error;
  if (error.reason !== 'unavailable') return error.reason;
  throw new ApiError('SERVICE_UNAVAILABLE', 'fitbit_unavailable', error.message);
}

export async function getFitbitStatus(
  context: ServerContext,
  uid: string,
): Promise<'not_configured' | 'disconnected' | 'connected'> {
  if (!context.services.fitbit) return 'not_configured';
  return (await readRefreshToken(context, uid)) ? 'connected' : 'disconnected';
}

/** Returns the URL of the consent screen. */
export async function startAuthorization(context: ServerContext, uid: string): Promise<string> {
  const state = randomBytes(32).toString('base64url');
  const { url, codeVerifier } = await requireFitbitClient(context).createAuthorization(state);
  const createdAt = context.services.clock.now();
  const authorization: AuthorizationDocument = { state, codeVerifier, createdAt };
  await getCredentialReference(context, uid, 'fitbitAuthorization').set(authorization);
  return url;
}

/** `state` works once, for the account that started the authorization. */
function consumeCodeVerifier(context: ServerContext, uid: string, state: string): Promise<string> {
  const reference = getCredentialReference(context, uid, 'fitbitAuthorization');
  const minCreatedAt = context.services.clock.now() - AUTHORIZATION_LIFETIME_MS;
  return context.firestore.runTransaction(async (transaction) => {
    const pending = (await transaction.get(reference)).data() as AuthorizationDocument | undefined;
    if (pending?.state !== state || pending.createdAt < minCreatedAt) {
      throw new ApiError('BAD_REQUEST', 'invalid_state', 'state matches no pending authorization');
    }
    transaction.delete(reference);
    return pending.codeVerifier;
  });
}

export async function completeAuthorization(
  context: ServerContext,
  uid: string,
  { code, state }: { code: string; state: string },
): Promise<'granted' | 'denied' | 'account_not_linked'> {
  const client = requireFitbitClient(context);
  const codeVerifier = await consumeCodeVerifier(context, uid, state);
  try {
    const connection: ConnectionDocument = {
      refreshToken: await client.exchangeCode(code, codeVerifier),
    };
    await getCredentialReference(context, uid, 'fitbit').set(connection);
    return 'granted';
  } catch (error) {
    const reason = getRefusalReason(error);
    return reason === 'access_denied' ? 'denied' : reason;
  }
}

export async function readFitbitSteps(
  context: ServerContext,
  uid: string,
  range: StepRange,
): Promise<{ status: 'granted'; days: DailySteps[] } | { status: 'denied' }> {
  const client = requireFitbitClient(context);
  const refreshToken = await readRefreshToken(context, uid);
  if (!refreshToken) return { status: 'denied' };
  try {
    return { status: 'granted', days: await client.readSteps(refreshToken, range) };
  } catch (error) {
    if (getRefusalReason(error) === 'access_denied') {
      await getCredentialReference(context, uid, 'fitbit').delete();
    }
    return { status: 'denied' };
  }
}

/** Deletes the refresh token even when Google cannot be reached to revoke it. */
export async function disconnectFitbit(context: ServerContext, uid: string): Promise<void> {
  const refreshToken = await readRefreshToken(context, uid);
  if (!refreshToken) return;
  await getCredentialReference(context, uid, 'fitbit').delete();
  await context.services.fitbit
    ?.revokeToken(refreshToken)
    .catch((error: FitbitFailure) => warn('Fitbit token was not revoked', error.message));
}
