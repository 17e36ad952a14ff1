import {
  createMealPlan,
  DAYS_PER_WEEK,
  listLocalDates,
  replaceMeals,
  toLocalDate,
} from '@sorrel/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createOnboardedMember } from '../support/onboardedMember';
import { createTestIngredient, createTestMeal, createTestRecipe } from '../support/recipeFixtures';
import { renderApp } from '../support/renderApp';
import { pressButton, pressByRole } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

const recipe = createTestRecipe({
  ingredients: [
    createTestIngredient('Onions', 110, { unit: { name: 'piece', grams: 110 } }),
    createTestIngredient('Rice', 100, { aisle: 'grains_pulses' }),
    createTestIngredient('Tomatoes', 200),
  ],
});

function findItem(name: string, checked: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

async function openGroceryList() {
  const emptyPlan = createMealPlan(toLocalDate(sharedBackend.services.clock.now()));
  const meals = listLocalDates(emptyPlan.date, DAYS_PER_WEEK).map((date) =>
    createTestMeal({ date, recipe }),
  );
  const records = [
    { type: 'mealPlan' as const, id: emptyPlan.date, data: replaceMeals(emptyPlan, meals) },
  ];
  await renderApp({ user: await createOnboardedMember(sharedBackend, { records }) });
  await pressByRole('tab', 'Plan');
  await screen.findByRole('button', { name: 'Monday dinner: Stew' });
  await pressButton('Generate grocery list');
}

test('regenerating keeps two ticks and sums the quantities of seven days', async () => {
  await openGroceryList();
  fireEvent.press(await findItem('Onions, 7', false));
  fireEvent.press(await findItem('Rice, 700 g', false));
  await findItem('Rice, 700 g', true);

  await pressButton('Regenerate the list');
  await screen.findByText('Your list matches your plan');
  expect(await findItem('Onions, 7', true)).toBeOnTheScreen();

  await pressByRole('tab', 'Meals');
  await pressButton('Week options');
  await pressButton('Increase household size');
  await screen.findByLabelText('household size, 2');
  await pressButton('Close');
  await pressButton('Generate grocery list');

  expect(await findItem('Onions, 14, 7 more', true)).toBeOnTheScreen();
  expect(await findItem('Rice, 1.4 kg, 700 g more', true)).toBeOnTheScreen();
  expect(await findItem('Tomatoes, 2.8 kg', false)).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getByLabelText('2 of 3 in the basket, 2 to top up')).toBeOnTheScreen();
});

test('added, edited and deleted items are shared as text', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openGroceryList();

  await pressButton('Add an item');
  fireEvent.changeText(await screen.findByLabelText('Item'), ' Kitchen roll ');
  await pressButton('Add');
  await findItem('Kitchen roll', false);
  await pressButton('Edit Tomatoes');
  await screen.findByDisplayValue('Tomatoes');
  fireEvent.changeText(screen.getByLabelText('Amount'), '1,5');
  await pressButton('Save');
  fireEvent.press(await findItem('Tomatoes, 1.5 kg', false));
  await pressButton('Edit Rice');
  await pressButton('Delete');
  await screen.findByText('Rice deleted');
  await pressButton('Regenerate the list');
  await screen.findByText('Your list matches your plan');
  await pressButton('Share the list');

  await waitFor(() => expect(shareSpy).toHaveBeenCalledTimes(1));
  expect(shareSpy.mock.calls[0]?.[0].message).toMatch(
    /^Groceries, .+\n\nFruit and vegetables\n☐ Onions, 7\n☑ Tomatoes, 1.5\skg\n\nOther\n☐ Kitchen roll$/,
  );
  expect(screen.queryByText('Update the list')).not.toBeOnTheScreen();
});
