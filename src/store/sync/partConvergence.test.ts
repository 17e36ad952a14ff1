import { findMeal, removeMeal, setMeal } from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { createSampleProfile } from '../../../dev/seed/sampleMember';
import {
  createTestMeal,
  createTestPlan,
  TEST_WEEK_START,
} from '../../../test/support/recipeFixtures';
import {
  clockSkewArbitrary,
  killWriteCountArbitrary,
  networkFaultsArbitrary,
} from '../../../test/support/sync/faultArbitraries';
import { InMemorySyncServer } from '../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { ManualClock, syncInOrder, TEST_DATE } from '../../../test/support/sync/syncFixtures';
import type { Undo } from '../records/recordActions';
import { selectSyncStatus } from './useSyncStatus';

const RUN_OPTIONS = { seed: 20_260_420, numRuns: 40 };

/** One part of a record, with its values encoded as integers. It is zero at first. */
interface TestPart {
  read: (device: SimulatedDevice) => Promise<number>;
  write: (device: SimulatedDevice, value: number) => Promise<Undo>;
}

async function readData<Type extends 'groceryItem' | 'mealPlan' | 'profile'>(
  device: SimulatedDevice,
  type: Type,
) {
  return (await device.actions.readRecords(type))[0]!.data;
}

function createMealPart(slot: 'lunch' | 'dinner'): TestPart {
  const meal = createTestMeal({ slot });
  return {
    read: async (device) =>
      Math.round((findMeal(await readData(device, 'mealPlan'), meal)?.servings ?? 0) * 4),
    async write(device, value) {
      const plan = await readData(device, 'mealPlan');
      const data = value ? setMeal(plan, { ...meal, servings: value / 4 }) : removeMeal(plan, meal);
      return device.actions.saveRecord('mealPlan', data, plan.date);
    },
  };
}

const PARTS: TestPart[] = [
  createMealPart('lunch'),
  createMealPart('dinner'),
  {
    read: async (device) => Number((await readData(device, 'groceryItem')).name),
    async write(device, value) {
      const item = await readData(device, 'groceryItem');
      return device.actions.saveRecord('groceryItem', { ...item, name: String(value) }, 'item');
    },
  },
  {
    read: async (device) => Number((await readData(device, 'profile')).displayName),
    write: async (device, value) =>
      device.actions.saveProfile({
        ...(await readData(device, 'profile')),
        displayName: String(value),
      }),
  },
  {
    read: async (device) => (await readData(device, 'profile')).heightCm - 100,
    write: async (device, value) =>
      device.actions.saveProfile({ ...(await readData(device, 'profile')), heightCm: 100 + value }),
  },
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  elapsedMs: fc.constantFrom(1000, 3 * millisecondsInMinute),
  killWriteCount: killWriteCountArbitrary,
  clockSkewMs: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, clockSkewArbitrary),
  command: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({ name: fc.constant('edit'), partIndex: fc.nat(PARTS.length - 1) }),
    },
    {
      weight: 4,
      arbitrary: fc.record({ name: fc.constant('sync'), faults: networkFaultsArbitrary }),
    },
    fc.record({ name: fc.constant('undo') }),
  ),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
const stepsArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });

interface PartEdit {
  partIndex: number;
  previousValue: number;
  value: number;
}

function readParts(device: SimulatedDevice) {
  return Promise.all(PARTS.map((part) => part.read(device)));
}

async function createDevices(clock: ManualClock) {
  const server = new InMemorySyncServer(clock);
  const devices = await Promise.all(
    [0, 1, 2].map(() => new SimulatedDevice(server, clock).launch()),
  );
  const profile = createSampleProfile(TEST_DATE, { displayName: '0', heightCm: 100 });
  const item = { date: TEST_WEEK_START, name: '0', aisle: 'other', isChecked: false } as const;
  await devices[0]!.actions.writeRecords([
    { type: 'mealPlan', id: TEST_WEEK_START, data: createTestPlan([]) },
    { type: 'groceryItem', id: 'item', data: item },
    { type: 'profile', id: 'profile', data: profile },
  ]);
  await syncInOrder(...devices);
  return devices;
}

/** Returns the edits that were stored, in order, and the values on which the devices converge. */
async function runSteps(steps: Step[], createValue: (stepIndex: number) => number) {
  const clock = new ManualClock();
  const devices = await createDevices(clock);
  const undoActions = new Map<SimulatedDevice, { partIndex: number; undo: Undo }>();
  const edits: PartEdit[] = [];

  for (const [stepIndex, step] of steps.entries()) {
    const { command, killWriteCount } = step;
    const device = devices[step.deviceIndex]!;
    clock.advanceBy(step.elapsedMs);
    device.clockSkewMs = step.clockSkewMs ?? device.clockSkewMs;
    device.faults = command.name === 'sync' ? [...command.faults] : [];
    const runCommand = async () => {
      if (command.name === 'sync') return device.actions.syncNow();
      if (command.name === 'undo') return undoActions.get(device)?.undo();
      const undo = await PARTS[command.partIndex]!.write(device, createValue(stepIndex));
      undoActions.set(device, { partIndex: command.partIndex, undo });
    };

    const previousValues = await readParts(device);
    await (killWriteCount === null ? runCommand() : device.killDuring(runCommand, killWriteCount));
    const values = await readParts(device);
    // An Undo that changes any other part is a fault, so only the command's own part is recorded.
    const { partIndex } = command.name === 'sync' ? {} : (undoActions.get(device) ?? {});
    if (partIndex !== undefined && values[partIndex] !== previousValues[partIndex]) {
      edits.push({
        partIndex,
        previousValue: previousValues[partIndex]!,
        value: values[partIndex]!,
      });
    }
    if (command.name === 'undo' || killWriteCount !== null) undoActions.delete(device);
    device.faults = [];
  }

  for (const device of [...devices, ...devices, ...devices]) {
    // An edit of a version that is exactly at the skew limit is accepted only after time has passed.
    clock.advanceBy(1000);
    await device.actions.syncNow();
  }
  const values = await readParts(devices[0]!);
  for (const device of devices) {
    await device.launch();
    expect(await readParts(device)).toEqual(values);
    expect(selectSyncStatus(device.state)).toMatchObject({ pendingCount: 0, failedCount: 0 });
  }
  return { edits, values };
}

test('with correct clocks, each part ends with its latest edit', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const unskewedSteps = steps.map((step) => ({ ...step, clockSkewMs: 0 }));
      // Few values, so that edits often restore an earlier one.
      const { edits, values } = await runSteps(unskewedSteps, (stepIndex) => stepIndex % 3);
      const latestValues = PARTS.map(
        (_, index) => edits.findLast(({ partIndex }) => partIndex === index)?.value ?? 0,
      );
      expect(values).toEqual(latestValues);
    }),
    RUN_OPTIONS,
  );
});

test('with skewed clocks, no part ends with a value that an edit replaced', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      // Without Undo each value is written once, so it identifies its edit.
      const stepsWithoutUndo = steps.filter(({ command }) => command.name !== 'undo');
      const { edits, values } = await runSteps(stepsWithoutUndo, (stepIndex) => stepIndex + 1);
      const lostEdits = edits.filter((edit) => values[edit.partIndex] === edit.previousValue);
      expect(lostEdits).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
