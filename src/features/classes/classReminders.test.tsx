import type { LiveClass } from '@sorrel/domain';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { AppServices } from '@/services/AppServices';

import { createFakeServices } from '../../../dev/services/createFakeServices';
import { refreshClassReminders } from './classReminders';

async function createPhoneWithReminder() {
  const fakes = createFakeServices();
  await fakes.push.requestPermission();
  const startsAt = fakes.clock.now() + millisecondsInHour;
  const liveClass = { id: 'flow', title: 'Flow', coachName: 'Hana', startsAt } as LiveClass;
  const query = jest.fn().mockResolvedValue([liveClass]);
  const services = {
    ...fakes,
    api: { classes: { listGoing: { query } } },
  } as unknown as AppServices;
  await refreshClassReminders(services);
  return { services, push: fakes.push, query, liveClass };
}

test('a moved class has one reminder, at its new time', async () => {
  const { services, push, query, liveClass } = await createPhoneWithReminder();
  const startsAt = liveClass.startsAt + millisecondsInHour;
  query.mockResolvedValue([{ ...liveClass, startsAt }]);
  await refreshClassReminders(services);

  expect(push.pendingNotifications).toMatchObject([
    { trigger: { timestamp: startsAt - 10 * millisecondsInMinute } },
  ]);
});

test('a cancelled class loses its reminder', async () => {
  const { services, push, query } = await createPhoneWithReminder();
  query.mockResolvedValue([]);
  await refreshClassReminders(services);

  expect(push.pendingNotifications).toEqual([]);
});

test('a failed request keeps the reminder', async () => {
  const { services, push, query } = await createPhoneWithReminder();
  query.mockRejectedValue(new Error('request timed out'));
  await expect(refreshClassReminders(services)).rejects.toThrow('request timed out');

  expect(push.pendingNotifications).toHaveLength(1);
});
