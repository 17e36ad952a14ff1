import { deleteApp, initializeApp } from 'firebase-admin/app';
import {
  FirebaseMessagingError,
  getMessaging,
  MessagingClientErrorCode,
} from 'firebase-admin/messaging';

import { createFcmSender } from './createFcmSender';

const app = initializeApp({ projectId: 'demo-push' });
const messaging = getMessaging(app);
const send = jest.spyOn(messaging, 'send');
const content = {
  category: 'class',
  title: 'Moved',
  body: 'Yoga',
  target: { screen: 'Class' },
} as const;

afterAll(() => deleteApp(app));

/** The SDK exports the error class, but its types omit the constructor. */
function createMessagingError(errorInfo: object) {
  return Reflect.construct(FirebaseMessagingError, [errorInfo]);
}

test('sends the alert with its target in the format of expo-notifications', async () => {
  send.mockResolvedValueOnce('message-id');
  await createFcmSender(messaging).sendPush('token', content);

  expect(send.mock.lastCall?.[0]).toMatchObject({
    token: 'token',
    notification: { title: 'Moved', body: 'Yoga' },
    data: { body: '{"screen":"Class"}' },
  });
});

test('sets the time to live in milliseconds', async () => {
  send.mockResolvedValueOnce('message-id');
  await createFcmSender(messaging).sendPush('token', { ...content, timeToLiveMs: 60_000 });

  expect(send.mock.lastCall?.[0]).toMatchObject({ android: { ttl: 60_000 } });
});

test('reports a token that is no longer registered', async () => {
  send.mockRejectedValueOnce(
    createMessagingError(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED),
  );

  expect(await createFcmSender(messaging).sendPush('token', content)).toBe('unregistered');
});

test('throws any other failure', async () => {
  send.mockRejectedValueOnce(createMessagingError(MessagingClientErrorCode.SERVER_UNAVAILABLE));

  await expect(createFcmSender(messaging).sendPush('token', content)).rejects.toThrow(
    'could not process',
  );
});
