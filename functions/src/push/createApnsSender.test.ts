import { millisecondsInMinute } from 'date-fns/constants';
import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Http2Session, type IncomingHttpHeaders } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createApnsSender } from './createApnsSender';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const content = {
  category: 'class',
  title: 'Moved',
  body: 'Yoga',
  target: { screen: 'Class' },
} as const;
const STATUS_BY_PATH: Record<string, number> = { '/3/device/dead': 410, '/3/device/bad': 400 };

const requests: { headers: IncomingHttpHeaders; body: unknown }[] = [];
const sessions: Http2Session[] = [];
const server = createServer(async (request, response) => {
  requests.push({ headers: request.headers, body: await json(request) });
  response.writeHead(STATUS_BY_PATH[request.url] ?? 200).end();
}).on('session', (session) => sessions.push(session));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  sessions.forEach((session) => session.destroy());
  server.close();
});

function createSender(clock: { now(): number } = Date) {
  const options = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bundleId: 'com.example.sorrel',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
  return createApnsSender(options, clock);
}

test('posts the alert and its target to the device path', async () => {
  expect(await createSender().sendPush('abc123', content)).toBe('sent');
  expect(requests.at(-1)).toMatchObject({
    headers: { ':path': '/3/device/abc123', 'apns-topic': 'com.example.sorrel' },
    body: { aps: { alert: { title: 'Moved', body: 'Yoga' } }, body: { screen: 'Class' } },
  });
});

test('sets the expiration in epoch seconds', async () => {
  const sender = createSender({ now: () => 1_800_000_000_000 });
  await sender.sendPush('abc123', { ...content, timeToLiveMs: 60_000 });

  expect(requests.at(-1)?.headers['apns-expiration']).toBe('1800000060');
});

test('signs the provider token with the key id and team id', async () => {
  await createSender().sendPush('abc123', content);

  const jwt = requests.at(-1)!.headers.authorization!.replace('bearer ', '');
  expect(await jwtVerify(jwt, publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM' },
  });
});

test.each([
  [19, 1],
  [59, 2],
])('pushes %i minutes apart use %i provider tokens', async (minuteCount, expectedTokenCount) => {
  let now = Date.now();
  const sender = createSender({ now: () => now });
  await sender.sendPush('abc123', content);
  now += minuteCount * millisecondsInMinute;
  await sender.sendPush('abc123', content);

  expect(new Set(requests.slice(-2).map(({ headers }) => headers.authorization)).size).toBe(
    expectedTokenCount,
  );
});

test('reports status 410 as an unregistered token', async () => {
  expect(await createSender().sendPush('dead', content)).toBe('unregistered');
});

test('throws any other refusal', async () => {
  await expect(createSender().sendPush('bad', content)).rejects.toThrow('status 400');
});
