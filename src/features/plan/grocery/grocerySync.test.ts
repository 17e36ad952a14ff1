import { generateGroceryList, setGroceryItemChecked } from '@sorrel/domain';

import {
  createTestIngredient,
  createTestMeal,
  createTestPlan,
  createTestRecipe,
} from '../../../../test/support/recipeFixtures';
import { createSyncFixture, syncInOrder } from '../../../../test/support/sync/syncFixtures';

test('rice that is ticked while a sync is in flight stays ticked and is not duplicated', async () => {
  const { phone, tablet } = await createSyncFixture();
  const recipe = createTestRecipe({ ingredients: [createTestIngredient('Rice', 100)] });
  const rice = generateGroceryList(createTestPlan([createTestMeal({ recipe })]), [])
    .entriesToSave[0]!;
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
