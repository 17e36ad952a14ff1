import { createMealPlan, setMeal, toLocalDate } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedMember } from '../support/onboardedMember';
import { createTestIngredient, createTestMeal, createTestRecipe } from '../support/recipeFixtures';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function addIngredient(query: string, resultName: RegExp, grams: string) {
  await press('Add an ingredient');
  fireEvent.changeText(await screen.findByLabelText('Search ingredients'), query);
  await press(resultName);
  fireEvent.changeText(await screen.findByLabelText('Amount'), grams);
  await press('Add');
}

test('one tap plans the week, and one tap on Today logs the planned meal offline', async () => {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await press('Plan', 'tab');
  await press('Plan my week');
  await screen.findByText('Your week is ready');
  expect(screen.getAllByLabelText(/day (breakfast|lunch|dinner|snack): /)).toHaveLength(28);

  device.setOnline(false);
  await press('Today', 'tab');
  const [breakfastButton] = await screen.findAllByText('Log');
  fireEvent.press(breakfastButton!);

  expect(await screen.findByText(/^Breakfast · \d+ kcal$/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Planned · /)).toHaveLength(3);
});

test('a plan that predates a restriction is flagged on Today and in Grocery', async () => {
  const recipe = createTestRecipe({
    ingredients: [createTestIngredient('Peanuts', 100, { dietTags: ['peanut'] })],
  });
  const date = toLocalDate(sharedBackend.services.clock.now());
  const plan = setMeal(createMealPlan(date), createTestMeal({ date, recipe }));
  const user = await createOnboardedMember(sharedBackend, {
    profile: { restrictions: ['nut_free'] },
    records: [{ type: 'mealPlan', id: plan.date, data: plan }],
  });
  await renderApp({ user });
  expect(await screen.findByText('May not suit you')).toBeOnTheScreen();

  await press('Plan', 'tab');
  await press('Generate grocery list');
  await screen.findByRole('checkbox', { name: /^Peanuts/ });
  expect(screen.getByText('One meal may not suit the dietary restrictions.')).toBeOnTheScreen();
});

test('a 400 kcal recipe that is logged, then edited to 550 kcal, stays 400 kcal in the diary', async () => {
  const recipe = createTestRecipe({ ingredients: [createTestIngredient('Lentils', 400)] });
  const records = [{ type: 'ownRecipe' as const, id: recipe.id, data: recipe }];
  await renderApp({ user: await createOnboardedMember(sharedBackend, { records }) });
  await press('Plan', 'tab');
  await press('Browse recipes');
  await press(/^Stew/);
  await press('Log');
  await press(/^Log to /);

  await press('Edit recipe');
  await press(/^Lentils/);
  fireEvent.changeText(await screen.findByDisplayValue('400'), '550');
  await press('Done');
  await press('Save recipe');
  await screen.findByText('Recipe saved');
  expect(await screen.findByText('550')).toBeOnTheScreen();
  await press('Back');
  await screen.findByText(/^550 kcal · /);
  await press('Back');
  await press('Today', 'tab');

  expect(
    await screen.findByRole('button', { name: 'Stew, 1 serving, 400 kcal' }),
  ).toBeOnTheScreen();
});

test('a recipe is written with a photo and an uncounted ingredient, then planned', async () => {
  const user = await createOnboardedMember(sharedBackend);
  const device = await renderApp({ user });
  await press('Plan', 'tab');
  await press('Browse recipes');
  await press('Write a recipe');
  await press('Save recipe');
  expect(await screen.findByText('Add at least one ingredient')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Onion soup');
  device.services.images.isCameraAllowed = false;
  await press('Take a photo');
  await screen.findByText('Allow the camera in Settings, or choose a photo');
  await press('Choose a photo');
  await addIngredient('onion', /^Onions$/, '500');
  await addIngredient('House stock', /as written/, '750');
  await press('Back');
  await press('Keep editing');
  await press('Save recipe');

  expect(await screen.findByText(/^One ingredient has no nutrition data/)).toBeOnTheScreen();
  expect(screen.getByText('100')).toBeOnTheScreen();
  expect(await device.services.fileStorage.list(`recipePhotos/${user.uid}`)).toHaveLength(1);
  await press('Increase servings');
  expect(screen.getByText('1,125 g')).toBeOnTheScreen();

  await press('Add to plan');
  await press(/^Friday dinner/);
  await press('Back');
  await press('Back');
  expect(await screen.findByLabelText('Friday dinner: Onion soup, Locked')).toBeOnTheScreen();
});

test('a saved recipe is logged from the Recipes tab of Add Food', async () => {
  const recipe = createTestRecipe();
  const records = [{ type: 'savedRecipe' as const, id: recipe.id, data: { recipe } }];
  await renderApp({ user: await createOnboardedMember(sharedBackend, { records }) });
  await press('Add to Lunch');
  await press('Recipes', 'tab');
  await press('Add Stew');
  await press('Log 1 food');

  expect(await screen.findByText('Lunch · 500 kcal')).toBeOnTheScreen();
});
