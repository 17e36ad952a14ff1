import { createMealPlan, type MealPlan, setMeal, toLocalDate } from '@sorrel/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { loadStarterRecipes } from '../../functions/catalog/recipes/loadStarterRecipes';
import { buyPaidPlan, createTestCoach } from '../support/coaching';
import { createOnboardedMember } from '../support/onboardedMember';
import { renderApp } from '../support/renderApp';
import { simulatePress } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

const COACH_MEAL = /lunch: Coach’s lunch/;
const OWN_MEAL = /lunch: My lunch/;

function createLunchPlan(title: string): MealPlan {
  const date = toLocalDate(Date.now());
  const [recipe] = loadStarterRecipes();
  if (!recipe) throw new Error('loadStarterRecipes returned no recipe');
  return setMeal(createMealPlan(date), {
    date,
    slot: 'lunch',
    recipe: { ...recipe, title },
    servings: 1,
  });
}

const openPlanTab = async () => userEvent.press(await screen.findByRole('tab', { name: 'Plan' }));

async function openAssignedPlan() {
  const ownPlan = createLunchPlan('My lunch');
  const [coach, user] = await Promise.all([
    createTestCoach(sharedBackend),
    createOnboardedMember(sharedBackend, {
      records: [{ type: 'mealPlan', id: ownPlan.date, data: ownPlan }],
    }),
  ]);
  await buyPaidPlan(sharedBackend, user, coach);
  const plan = createLunchPlan('Coach’s lunch');
  await coach.api.assignedPlans.assign({ memberId: user.uid, messageId: randomUUID(), plan });

  const device = await renderApp({ user });
  await openPlanTab();
  await screen.findByRole('button', { name: COACH_MEAL });
  return device;
}

test("Plan opens on the coach's plan, and the member's own survives a change of household size", async () => {
  await openAssignedPlan();
  expect(screen.getByRole('radio', { name: 'From Anjali R.' })).toBeChecked();
  await userEvent.press(screen.getByRole('button', { name: 'Week options' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Increase household size' }));
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  await userEvent.press(await screen.findByRole('radio', { name: 'My own plan' }));
  expect(await screen.findByRole('button', { name: OWN_MEAL })).toBeOnTheScreen();
});

test('an assigned plan is readable offline after a restart', async () => {
  const device = await openAssignedPlan();
  device.setOnline(false);
  await device.launch();
  await openPlanTab();

  expect(await screen.findByRole('button', { name: COACH_MEAL })).toBeOnTheScreen();
});

test("Add to plan says that it changes the member's own plan, not the coach's", async () => {
  await openAssignedPlan();
  await simulatePress('button', COACH_MEAL);
  await simulatePress('button', /^View recipe/);
  await simulatePress('button', 'Add to plan');

  expect(await screen.findByText(/You’re following Anjali R.’s plan/)).toBeOnTheScreen();
});
