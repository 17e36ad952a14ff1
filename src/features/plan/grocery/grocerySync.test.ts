import { dismissGroceryItem, generateGroceryList, setGroceryItemChecked } from '@sorrel/domain';

import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
} from '../../../../test/support/recipeFixtures';
import { createSyncFixture, syncInOrder } from '../../../../test/support/sync/syncFixtures';

const recipe = createTestRecipe({
  ingredients: [createTestIngredient('Rice', 100), createTestIngredient('Beans', 100)],
});
const plan = createTestPlan([createTestMeal({ recipe })]);
const { entriesToSave } = generateGroceryList(plan, []);
const rice = entriesToSave[0]!;
const beans = entriesToSave[1]!;

test('rice that is ticked while a sync is in flight stays ticked and is not duplicated', async () => {
  const { phone, tablet } = await createSyncFixture();
  await phone.actions.saveRecord('groceryItem', rice.data, rice.id);
  phone.onRequestHandled = () => {
    phone.onRequestHandled = undefined;
    return phone.actions.saveRecord('groceryItem', setGroceryItemChecked(rice.data, true), rice.id);
  };

  await syncInOrder(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect(await device.actions.readRecords('groceryItem')).toMatchObject([
      { data: { name: 'Rice', isChecked: true } },
    ]);
  }
});

test('a tick on one phone and a deletion on another both survive regeneration', async () => {
  const { phone, tablet } = await createSyncFixture();
  await phone.actions.writeRecords(
    entriesToSave.map((entry) => ({ type: 'groceryItem', ...entry })),
  );
  await syncInOrder(phone, tablet);
  await phone.actions.saveRecord('groceryItem', setGroceryItemChecked(rice.data, true), rice.id);
  await tablet.actions.saveRecord('groceryItem', dismissGroceryItem(beans.data), beans.id);

  await syncInOrder(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    const records = await device.actions.readRecords('groceryItem');
    expect(records.filter(({ data }) => !data.isDismissed)).toMatchObject([
      { data: { name: 'Rice', isChecked: true } },
    ]);
    expect(generateGroceryList(plan, records)).toEqual({ entriesToSave: [], entriesToRemove: [] });
  }
});
