import * as Notifications from 'expo-notifications';

import { createExpoPushService } from './createExpoPushService';

const native = jest.mocked(Notifications);
const push = createExpoPushService();

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (status, expectedPermission) => {
  native.getPermissionsAsync.mockResolvedValue(status as never);
  expect(await push.getPermission()).toBe(expectedPermission);
});

test('schedules 20:00 as a daily trigger on the Android channel', async () => {
  const trigger = { type: 'daily', hour: 20, minute: 0 } as const;
  await push.send({ id: 'reminder:water:0', title: 'Water', body: '', data: {}, trigger });
  expect(native.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
    identifier: 'reminder:water:0',
    trigger: { ...trigger, channelId: native.setNotificationChannelAsync.mock.lastCall?.[0] },
  });
});

test('reports a notification in the open app unless it is hidden', async () => {
  const service = createExpoPushService();
  const listener = jest.fn();
  service.subscribeToDeliveries(listener);
  service.hideInForeground((data) => data === 'hidden');
  const handler = native.setNotificationHandler.mock.lastCall?.[0];
  for (const data of ['hidden', 'shown']) {
    await handler?.handleNotification({ request: { content: { data } } } as never);
  }
  expect(listener.mock.calls).toEqual([['shown']]);
});
