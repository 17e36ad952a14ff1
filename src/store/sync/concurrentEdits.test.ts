import {
  dismissGroceryItem,
  type GroceryItem,
  listMeals,
  type MealPlan,
  removeMeal,
  setGroceryItemChecked,
  setMeal,
} from '@sorrel/domain';
import { millisecondsInMinute } from 'date-fns/constants';

import { createTestMeal, createTestPlan } from '../../../test/support/recipeFixtures';
import type { SimulatedDevice } from '../../../test/support/sync/SimulatedDevice';
import { createSyncFixture, syncInOrder } from '../../../test/support/sync/syncFixtures';

const DINNER = createTestMeal({ slot: 'dinner' });
const LUNCH = createTestMeal({ slot: 'lunch' });
const PLAN = createTestPlan([LUNCH, DINNER]);
const AMOUNT = { quantity: 500, unit: 'g' } as const;
const LARGER_AMOUNT = { quantity: 800, unit: 'g' } as const;
const RICE: GroceryItem = {
  date: PLAN.date,
  name: 'Rice',
  aisle: 'other',
  amount: AMOUNT,
  plannedAmount: AMOUNT,
  isChecked: false,
};
const CHECKED_RICE = setGroceryItemChecked(RICE, true);
const REGENERATED_RICE = { ...RICE, amount: LARGER_AMOUNT, plannedAmount: LARGER_AMOUNT };

function saveData(device: SimulatedDevice, data: MealPlan | GroceryItem) {
  return 'meals' in data
    ? device.actions.saveRecord('mealPlan', data, data.date)
    : device.actions.saveRecord('groceryItem', data, 'rice');
}

async function readData(device: SimulatedDevice) {
  const [plan] = await device.actions.readRecords('mealPlan');
  const [item] = await device.actions.readRecords('groceryItem');
  return { meals: plan && listMeals(plan.data), item: item?.data };
}

describe.each([
  ['the earlier edit syncs first', false],
  ['the later edit syncs first', true],
])('two offline phones edit one record, and %s', (_, isLaterFirst) => {
  /** Returns what both phones hold in the end. Without `base`, both create the record. */
  async function mergeEdits<Data extends MealPlan | GroceryItem>(
    base: Data | undefined,
    earlier: Data,
    later: Data,
  ) {
    const { phone, tablet, clock } = await createSyncFixture();
    if (base) await saveData(phone, base);
    await syncInOrder(phone, tablet);
    clock.advanceBy(millisecondsInMinute);
    await saveData(phone, earlier);
    clock.advanceBy(millisecondsInMinute);
    await saveData(tablet, later);
    await Promise.all([phone.launch(), tablet.launch()]);
    await (isLaterFirst ? syncInOrder(tablet, phone, tablet) : syncInOrder(phone, tablet, phone));
    expect(await readData(tablet)).toEqual(await readData(phone));
    return readData(phone);
  }

  test('edits of different meals are both kept', async () => {
    const largerLunch = { ...LUNCH, servings: 2 };
    const { meals } = await mergeEdits(PLAN, setMeal(PLAN, largerLunch), removeMeal(PLAN, DINNER));
    expect(meals).toEqual([largerLunch]);
  });

  test('the later edit of one meal wins', async () => {
    const [earlier, later] = [2, 0.5].map((servings) => setMeal(PLAN, { ...LUNCH, servings }));
    const { meals } = await mergeEdits(PLAN, earlier!, later!);
    expect(meals).toEqual([{ ...LUNCH, servings: 0.5 }, DINNER]);
  });

  test('two new plans of one week are combined', async () => {
    const { meals } = await mergeEdits(
      undefined,
      createTestPlan([LUNCH]),
      createTestPlan([DINNER]),
    );
    expect(meals).toEqual([LUNCH, DINNER]);
  });

  test('a tick survives a later regeneration', async () => {
    const { item } = await mergeEdits(RICE, CHECKED_RICE, REGENERATED_RICE);
    expect(item).toEqual({ ...REGENERATED_RICE, isChecked: true, checkedAmount: AMOUNT });
  });

  test('a removed tick stays removed after a later rename', async () => {
    const { item } = await mergeEdits(CHECKED_RICE, RICE, { ...CHECKED_RICE, name: 'Basmati' });
    expect(item).toEqual({ ...RICE, name: 'Basmati' });
  });

  test.each([
    ['a tick', CHECKED_RICE],
    ['a dismissal', dismissGroceryItem(RICE)],
    ['an edited amount', { ...RICE, amount: LARGER_AMOUNT }],
  ])('%s survives when the other phone generates the list later', async (_name, editedItem) => {
    expect((await mergeEdits(undefined, editedItem, RICE)).item).toEqual(editedItem);
  });
});

test('a tick that is removed after its push response was dropped stays removed', async () => {
  const { phone, tablet } = await createSyncFixture();
  await saveData(phone, RICE);
  await phone.actions.syncNow();
  await saveData(phone, CHECKED_RICE);
  phone.faults = ['dropResponse'];
  await phone.actions.syncNow();
  await saveData(phone, RICE);
  await syncInOrder(phone, tablet);
  expect((await readData(tablet)).item).toEqual(RICE);
});

test('a tick that is removed during its push is merged as a removal', async () => {
  const { phone, tablet } = await createSyncFixture();
  await saveData(phone, RICE);
  await phone.actions.syncNow();
  await saveData(phone, CHECKED_RICE);
  phone.onRequestHandled = async () => {
    phone.onRequestHandled = undefined;
    await saveData(phone, RICE);
    await tablet.actions.syncNow();
    await saveData(tablet, { ...CHECKED_RICE, name: 'Basmati' });
    await tablet.actions.syncNow();
  };
  await phone.actions.syncNow();
  expect((await readData(phone)).item).toEqual({ ...RICE, name: 'Basmati' });
});

test('a deletion wins against an earlier edit', async () => {
  const { phone, tablet, clock } = await createSyncFixture();
  await saveData(phone, RICE);
  await syncInOrder(phone, tablet);
  await saveData(phone, CHECKED_RICE);
  clock.advanceBy(millisecondsInMinute);
  await tablet.actions.deleteRecord({ type: 'groceryItem', id: 'rice', date: RICE.date });
  await syncInOrder(phone, tablet, phone);
  expect((await readData(phone)).item).toBeUndefined();
});

test('a push that is repeated after a dropped response does not undo a later edit', async () => {
  const { phone, tablet, clock } = await createSyncFixture();
  await saveData(phone, RICE);
  await phone.actions.syncNow();
  await saveData(phone, CHECKED_RICE);
  phone.faults = ['dropResponse'];
  await syncInOrder(phone, tablet);
  clock.advanceBy(millisecondsInMinute);
  await saveData(tablet, RICE);
  await syncInOrder(tablet, phone);
  expect((await readData(phone)).item).toEqual(RICE);
});

test.each([
  ['an edit', createTestPlan([])],
  ['a new plan', undefined],
])('Undo of %s keeps the meal that the other phone has added since', async (_name, plan) => {
  const { phone, tablet } = await createSyncFixture();
  if (plan) await saveData(phone, plan);
  await syncInOrder(phone, tablet);
  const undo = await saveData(phone, createTestPlan([LUNCH]));
  await saveData(tablet, createTestPlan([DINNER]));
  await syncInOrder(tablet, phone);
  await undo();
  await syncInOrder(phone, tablet);
  expect((await readData(tablet)).meals).toEqual([DINNER]);
});
