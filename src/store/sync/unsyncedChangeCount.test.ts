import { HABIT_RECORD_IDS, type HabitFields } from '@sorrel/domain';

import { FakeClock } from '../../../dev/services/FakeClock';
import { InMemorySyncServer } from '../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { selectUnsyncedChangeCount } from './useSyncStatus';

const HABIT: HabitFields = {
  date: '2027-01-14',
  templateId: 'wholeFruit',
  kind: 'fiber',
  text: 'Enjoy a whole piece of fruit',
  reason: { status: 'no_data', value: 0, goal: 0 },
  done: false,
  swappedTemplateIds: [],
};

test.each([
  [HABIT_RECORD_IDS.suggestion, 0],
  [HABIT_RECORD_IDS.response, 1],
])('counts an unsynced habit %s as %i changes', async (id, expectedCount) => {
  const clock = new FakeClock();
  const device = await new SimulatedDevice(new InMemorySyncServer(clock), clock).launch();
  await device.actions.saveRecord('habit', HABIT, id);
  const changeCount = selectUnsyncedChangeCount(device.state);
  await device.account.close();
  expect(changeCount).toBe(expectedCount);
});
