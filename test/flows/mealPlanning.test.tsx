import { createMealPlan, setMeal, toLocalDate } from '@sorrel/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedMember } from '../support/onboardedMember';
import { createTestIngredient, createTestMeal, createTestRecipe } from '../support/recipeFixtures';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

async function pressWhenEnabled(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

async function addIngredient(query: string, resultName: RegExp, grams: string) {
  await pressWhenEnabled('Add an ingredient');
  fireEvent.changeText(await screen.findByLabelText('Search ingredients'), query);
  await pressWhenEnabled(resultName);
  await pressWhenEnabled('g', 'radio');
  fireEvent.changeText(screen.getByLabelText('Amount'), grams);
  await pressWhenEnabled('Add');
}

test('one tap plans the week, and one tap on Today logs the planned meal offline', async () => {
  const device = await renderApp({ user: await createOnboardedMember(sharedBackend) });
  await pressWhenEnabled('Plan', 'tab');
  await pressWhenEnabled(/^Plan (my|the whole) week$/);
  await screen.findByText('Your week is ready');
  expect(await screen.findAllByLabelText(/day (breakfast|lunch|dinner|snack): /)).toHaveLength(28);

  device.setOnline(false);
  await pressWhenEnabled('Today', 'tab');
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

  await pressWhenEnabled('Plan', 'tab');
  await pressWhenEnabled('Generate grocery list');
  await screen.findByRole('checkbox', { name: /^Peanuts/ });
  expect(screen.getByText('One meal may not suit the dietary restrictions.')).toBeOnTheScreen();
});

test('a 400 kcal recipe that is logged, then edited to 550 kcal, stays 400 kcal in the diary', async () => {
  const recipe = createTestRecipe({ ingredients: [createTestIngredient('Lentils', 400)] });
  const records = [{ type: 'ownRecipe' as const, id: recipe.id, data: recipe }];
  await renderApp({ user: await createOnboardedMember(sharedBackend, { records }) });
  await pressWhenEnabled('Plan', 'tab');
  await pressWhenEnabled('Browse recipes');
  await pressWhenEnabled(/^Stew/);
  await pressWhenEnabled('Log');
  await pressWhenEnabled(/^Log to /);

  await pressWhenEnabled('Edit recipe');
  await pressWhenEnabled(/^Lentils/);
  fireEvent.changeText(await screen.findByDisplayValue('400'), '550');
  await pressWhenEnabled('Done');
  await pressWhenEnabled('Save recipe');
  await screen.findByText('Recipe saved');
  expect(await screen.findByText('550')).toBeOnTheScreen();
  await pressWhenEnabled('Back');
  await screen.findByRole('button', { name: /^Stew, 550 kcal/ });
  await pressWhenEnabled('Back');
  await pressWhenEnabled('Today', 'tab');

  expect(
    await screen.findByRole('button', { name: 'Stew, 1 serving, 400 kcal' }),
  ).toBeOnTheScreen();
});

test('a recipe is written with a photo and an uncounted ingredient, then planned', async () => {
  const user = await createOnboardedMember(sharedBackend);
  const device = await renderApp({ user });
  await pressWhenEnabled('Plan', 'tab');
  await pressWhenEnabled('Browse recipes');
  await pressWhenEnabled('Write a recipe');
  await pressWhenEnabled('Save recipe');
  expect(await screen.findByText('Add at least one ingredient')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Onion soup');
  device.services.images.isCameraAllowed = false;
  await pressWhenEnabled('Take a photo');
  await screen.findByText('Allow the camera in Settings, or choose a photo');
  await pressWhenEnabled('Choose a photo');
  await addIngredient('onion', /^Onions$/, '500');
  await addIngredient('House stock', /as written/, '750');
  await pressWhenEnabled('Back');
  await pressWhenEnabled('Keep editing');
  await pressWhenEnabled('Save recipe');

  expect(await screen.findByText(/^One ingredient has no nutrition data/)).toBeOnTheScreen();
  expect(screen.getByText('100')).toBeOnTheScreen();
  expect(await device.services.fileStorage.list(`recipePhotos/${user.uid}`)).toHaveLength(1);
  await pressWhenEnabled('Increase servings');
  expect(screen.getByText('1,125 g')).toBeOnTheScreen();

  await pressWhenEnabled('Add to plan');
  await pressWhenEnabled(/^Sunday dinner/);
  await pressWhenEnabled('Back');
  await pressWhenEnabled('Back');
  expect(await screen.findByLabelText('Sunday dinner: Onion soup, Locked')).toBeOnTheScreen();
});

test('a saved recipe is logged from the Recipes tab of Add Food', async () => {
  const recipe = createTestRecipe();
  const records = [{ type: 'savedRecipe' as const, id: recipe.id, data: { recipe } }];
  await renderApp({ user: await createOnboardedMember(sharedBackend, { records }) });
  await pressWhenEnabled('Add to Lunch');
  await pressWhenEnabled('Recipes', 'tab');
  await pressWhenEnabled('Add Stew');
  await pressWhenEnabled('Log 1 food');

  expect(await screen.findByText('Lunch · 500 kcal')).toBeOnTheScreen();
});
