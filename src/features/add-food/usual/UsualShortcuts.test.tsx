import { addLocalDays, type Food } from '@sorrel/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Provider } from 'react-redux';

import { AccountContext } from '@/store/account/AccountContext';

import { FakeClock } from '../../../../dev/services/FakeClock';
import { renderComponent } from '../../../../test/support/renderComponent';
import { InMemorySyncServer } from '../../../../test/support/sync/InMemorySyncServer';
import { SimulatedDevice } from '../../../../test/support/sync/SimulatedDevice';
import { createFoodEntry, TEST_DATE, TEST_FOOD } from '../../../../test/support/sync/syncFixtures';
import { UsualShortcuts } from './UsualShortcuts';

const onRender = jest.fn();
let device: SimulatedDevice;

/** Every quick add of 150 kcal has the same id. */
function createQuickAdd(name: string): Food {
  return { ...TEST_FOOD, id: 'quick:150', source: 'quick', name, nutrients: { kcal: 150 } };
}

beforeEach(async () => {
  jest.spyOn(FakeClock.prototype, 'now').mockReturnValue(new Date(`${TEST_DATE}T08:30`).getTime());
  const clock = new FakeClock();
  device = await new SimulatedDevice(new InMemorySyncServer(clock), clock).launch();
  for (const name of ['Latte', 'Toast']) {
    const entry = createFoodEntry({
      date: addLocalDays(TEST_DATE, -1),
      slot: 'breakfast',
      food: createQuickAdd(name),
      amount: { unit: 'serving', quantity: 1 },
    });
    await device.actions.saveRecord('foodEntry', entry);
  }
  renderComponent(
    <AccountContext value={device.account}>
      <Provider store={device.account.store}>
        <Profiler id="usualShortcuts" onRender={onRender}>
          <UsualShortcuts />
        </Profiler>
      </Provider>
    </AccountContext>,
  );
  await screen.findByText('Your usual breakfasts');
});
afterEach(async () => {
  jest.restoreAllMocks();
  await act(() => device.account.close());
});

async function pressTile(label: RegExp, pressCount = 1) {
  const tile = screen.getByLabelText(label);
  await act(async () => {
    for (let index = 0; index < pressCount; index += 1) fireEvent.press(tile);
  });
}

async function listBreakfastNames() {
  const range = { startDate: TEST_DATE, endDate: TEST_DATE };
  const records = await device.actions.readRecords('foodEntry', range);
  return records.flatMap(({ data }) => (data.slot === 'breakfast' ? data.food.name : [])).sort();
}

test('a double tap logs the food once', async () => {
  await pressTile(/^Log Latte to/, 2);

  expect(await listBreakfastNames()).toEqual(['Latte']);
});

test('the tile of a partly logged meal shows and logs the remaining foods', async () => {
  await pressTile(/^Log Latte to/);
  await pressTile(/^Log Latte, Toast to Breakfast, 150.kcal more$/);

  expect(await listBreakfastNames()).toEqual(['Latte', 'Toast']);
});

test('adding water does not render the tiles', async () => {
  onRender.mockClear();

  await act(() =>
    device.actions.saveRecord('waterEntry', { date: TEST_DATE, ml: 250, loggedAt: 0 }),
  );

  expect(onRender).not.toHaveBeenCalled();
});
