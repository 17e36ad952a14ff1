import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import {
  clockSkewArbitrary,
  networkFaultsArbitrary,
} from '../../../test/support/sync/faultArbitraries';
import { InMemorySyncServer } from '../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { createFoodEntry, ManualClock, syncInOrder } from '../../../test/support/sync/syncFixtures';
import { selectDailyTotals } from '../records/recordSelectors';
import { selectSyncStatus } from './useSyncStatus';

const DATES = ['2026-03-31', '2026-04-01', '2026-04-20'];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(0, 0, 1000, 3 * millisecondsInMinute),
  command: fc.oneof(
    fc.record({ name: fc.constant('create'), date: fc.constantFrom(...DATES) }),
    { weight: 2, arbitrary: fc.record({ name: fc.constant('edit'), recordIndex: fc.nat(3) }) },
    {
      weight: 2,
      arbitrary: fc.record({
        name: fc.constant('move'),
        recordIndex: fc.nat(3),
        date: fc.constantFrom(...DATES),
      }),
    },
    fc.record({ name: fc.constant('delete'), recordIndex: fc.nat(3) }),
    {
      weight: 4,
      arbitrary: fc.record({
        name: fc.constant('sync'),
        faults: networkFaultsArbitrary,
      }),
    },
    fc.record({ name: fc.constant('setClock'), skewMs: clockSkewArbitrary }),
    fc.record({ name: fc.constant('restart') }),
  ),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each write has its step index as `loggedAt`, which identifies the version that survives. */
async function runSteps(steps: Step[]) {
  const clock = new ManualClock();
  const server = new InMemorySyncServer(clock);
  const devices = await Promise.all(
    [0, 1, 2].map(() => new SimulatedDevice(server, clock).launch()),
  );
  const createdIds = new Set<string>();
  const deletedIds = new Set<string>();
  const replacedVersions = new Set<number>();

  for (const [stepIndex, { deviceIndex, elapsedMs, command }] of steps.entries()) {
    const device = devices[deviceIndex]!;
    clock.advanceBy(elapsedMs);
    if (command.name === 'create') {
      const data = createFoodEntry({ date: command.date, loggedAt: stepIndex });
      await device.actions.saveRecord('foodEntry', data, `entry-${stepIndex}`);
      createdIds.add(`entry-${stepIndex}`);
    } else if (command.name === 'sync') {
      device.faults = [...command.faults];
      await device.actions.syncNow();
      device.faults = [];
    } else if (command.name === 'setClock') {
      device.clockSkewMs = command.skewMs;
    } else if (command.name === 'restart') {
      await device.launch();
    } else {
      const records = await device.actions.readRecords('foodEntry');
      const record = records[command.recordIndex % records.length];
      if (!record) continue;
      replacedVersions.add(record.data.loggedAt);
      if (command.name === 'delete') deletedIds.add(record.id);
      const date = command.name === 'move' ? command.date : record.data.date;
      await (command.name === 'delete'
        ? device.actions.deleteRecord(record)
        : device.actions.updateRecord(record, { date, loggedAt: stepIndex }));
    }
  }

  clock.advanceBy(millisecondsInMinute);
  await syncInOrder(...devices, ...devices);
  return { devices, createdIds, deletedIds, replacedVersions };
}

test('three devices converge through moves, dropped messages, skewed clocks and restarts', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { devices, createdIds, deletedIds, replacedVersions } = await runSteps(steps);
      const records = await devices[0]!.actions.readRecords('foodEntry');
      const ids = records.map(({ id }) => id);

      for (const device of devices) {
        await device.launch();
        await device.account.loader.loadMonthTotals(['2026-03', '2026-04']);
        const totals = selectDailyTotals(device.state, {
          startDate: DATES[0]!,
          endDate: DATES[2]!,
        });
        expect(totals.reduce((sum, { entryCount }) => sum + entryCount, 0)).toBe(records.length);
        expect(await device.actions.readRecords('foodEntry')).toEqual(records);
        expect(selectSyncStatus(device.state)).toMatchObject({ pendingCount: 0, failedCount: 0 });
      }
      const lostIds = [...createdIds].filter((id) => !deletedIds.has(id) && !ids.includes(id));
      expect(lostIds).toEqual([]);
      expect(new Set(ids).size).toBe(ids.length);
      expect(records.filter(({ data }) => replacedVersions.has(data.loggedAt))).toEqual([]);
    }),
    { seed: 20_260_420, numRuns: 150 },
  );
});
