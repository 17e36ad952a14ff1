import { millisecondsInMinute } from 'date-fns/constants';
import { getUnixTime } from 'date-fns/getUnixTime';
import { importPKCS8, SignJWT } from 'jose';
import { once } from 'node:events';
import { type ClientHttp2Session, connect, type IncomingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

import type { PushSender } from './PushSender';

/** APNs refuses a provider token older than 60 minutes, and a new one more often than every 20. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * millisecondsInMinute;
const REQUEST_TIMEOUT_MS = 10_000;
const HTTP_STATUS_GONE = 410;

export interface ApnsOptions {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The content of the `.p8` file. */
  privateKey: string;
}

async function signProviderToken(options: ApnsOptions, issuedAt: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setIssuedAt(new Date(issuedAt))
    .sign(await importPKCS8(options.privateKey, 'ES256'));
}

export function createApnsSender(options: ApnsOptions, clock: { now(): number }): PushSender {
  let providerToken: { jwt: Promise<string>; issuedAt: number } | undefined;
  let session: ClientHttp2Session | undefined;

  function getProviderToken(): Promise<string> {
    const now = clock.now();
    if (!providerToken || now - providerToken.issuedAt >= PROVIDER_TOKEN_LIFETIME_MS) {
      providerToken = { jwt: signProviderToken(options, now), issuedAt: now };
    }
    return providerToken.jwt;
  }

  /** Requests share one connection, which closes when idle because an idle instance is frozen. */
  function getSession(): ClientHttp2Session {
    if (session && !session.closed && !session.destroyed) return session;
    const newSession = connect(options.url);
    // Each open request also receives the error, and rejects with it.
    newSession.on('error', () => newSession.destroy());
    newSession.setTimeout(REQUEST_TIMEOUT_MS, () => newSession.close());
    newSession.unref();
    session = newSession;
    return newSession;
  }

  return {
    async sendPush(token, { title, body, target, timeToLiveMs }) {
      const authorization = `bearer ${await getProviderToken()}`;
      const request = getSession().request(
        {
          ':method': 'POST',
          ':path': `/3/device/${token}`,
          'apns-topic': options.bundleId,
          'apns-push-type': 'alert',
          ...(timeToLiveMs !== undefined && {
            'apns-expiration': getUnixTime(clock.now() + timeToLiveMs),
          }),
          authorization,
        },
        { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) },
      );
      // expo-notifications reads a remote notification's data from the top-level `body` key.
      request.end(
        JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: target ?? {} }),
      );
      const [[headers], responseText] = await Promise.all([
        once(request, 'response') as Promise<[IncomingHttpHeaders]>,
        text(request),
      ]);
      const status = Number(headers[':status']);
      if (status === HTTP_STATUS_GONE) return 'unregistered';
      if (status !== 200) throw new Error(`APNs responded with status ${status}: ${responseText}`);
      return 'sent';
    },
  };
}
